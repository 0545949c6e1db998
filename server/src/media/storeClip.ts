import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import type { Context } from '../context';
import { clipFile, makeVideoFolder } from './files';
import { videos } from './tables';

/** Keeps an MP4 of ours that needs no conversion, and gives its key. */
export async function storeClip(
  { db, settings }: Context,
  studioId: string,
  mp4: Uint8Array
): Promise<string> {
  const key = randomUUID();
  await makeVideoFolder(settings);
  await writeFile(clipFile(settings, key), mp4);
  await db
    .insert(videos)
    .values({ key, studioId, status: 'ready', bytes: mp4.length });
  return key;
}
