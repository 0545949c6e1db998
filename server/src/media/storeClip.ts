import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import type { Context } from '../context';
import { clipFile, makeFolders } from './files';
import { videos } from './tables';

/** Keeps an MP4 of ours that needs no conversion, and gives its key. */
export async function storeClip(
  { db, now, settings }: Context,
  studioId: string,
  mp4: Uint8Array
): Promise<string> {
  const key = randomUUID();
  await db.insert(videos).values({
    key,
    studioId,
    status: 'ready',
    bytes: mp4.length,
    uploadedAt: new Date(now()),
  });
  await makeFolders(settings);
  await writeFile(clipFile(settings, key), mp4);
  return key;
}
