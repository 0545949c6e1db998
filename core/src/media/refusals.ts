export const MEDIA_REFUSALS = {
  video_processing: 409,
} as const;
