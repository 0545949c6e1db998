export const MEDIA_REFUSALS = {
  video_processing: 409,
  video_failed: 409,
  video_quota_reached: 409,
  disk_full: 409,
  ffmpeg_missing: 409,
} as const;
