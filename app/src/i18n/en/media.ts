export const media = {
  label: 'Video',
  add: 'Add a video',
  replace: 'Replace video',
  remove: 'Remove video',
  cancel: 'Cancel upload',
  hint: 'It loops without sound, so a few clean reps are enough. Up to %{minutes} minutes and %{megabytes}\u00a0MB.',
  uploading: 'Uploading: %{percent}%',
  stay: 'Stay on this screen until it’s done.',
  converting: 'Preparing the video',
  convertingHint: 'You can save now. Members see it as soon as it’s ready.',
  notAVideo: 'That file isn’t a video we can read. Choose an MP4, MOV or WebM.',
  tooLarge:
    'That video is too large. Trim it to %{minutes} minutes and %{megabytes}\u00a0MB at most.',
  gone: 'This video is no longer on the server. Replace or remove it.',
  refusals: {
    video_processing: 'The video is still being prepared.',
    video_failed:
      'This video couldn’t be converted, so members don’t see it. Replace it with another or a shorter one.',
    video_quota_reached:
      'Your studio has no room for this video. Choose a shorter one, or remove videos from other exercises.',
    disk_full: 'The server is running out of space. Tell whoever runs it.',
    ffmpeg_missing:
      'Videos need ffmpeg on the server. Install it there (apt install ffmpeg, or brew install ffmpeg), then try again.',
  },
};
