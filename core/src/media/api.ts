import * as z from 'zod';

import { endpoint } from '../api/endpoint';
import { id, instant, studioParams } from '../api/fields';

const videoParams = z.object({ key: id });

/** The multipart field that holds the upload. */
export const VIDEO_FIELD = 'file';

export const uploadVideo = endpoint({
  method: 'POST',
  path: '/videos',
  access: 'admin',
  summary: `Upload a video as the multipart field "${VIDEO_FIELD}"`,
  query: studioParams,
  reply: z.object({ videoKey: id }),
});

/** Refused with `video_processing` until converted, or with `video_failed`. */
export const getVideo = endpoint({
  method: 'GET',
  path: '/videos/:key',
  access: 'user',
  summary: "A short-lived address of a video, for its studio's people",
  params: videoParams,
  reply: z.object({ url: z.string(), expiresAt: instant, bytes: z.int() }),
});

export const streamVideo = endpoint({
  method: 'GET',
  path: '/videos/:key/stream',
  access: 'public',
  summary: 'The MP4 behind a signed address, with byte ranges',
  params: videoParams,
  query: z.object({ expires: z.string(), signature: z.string() }),
});
