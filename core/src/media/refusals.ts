export const MEDIA_REFUSALS = {
  not_a_video: 400,
  video_too_long: 413,
  video_processing: 409,
  video_failed: 409,
  video_quota_reached: 409,
  disk_full: 409,
  ffmpeg_missing: 409,
} as const;
