import { mkdir, open, rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { Settings } from '../settings';

export function videoFolder({ dataDir }: Settings): string {
  return join(dataDir, 'videos');
}

/** Files still being written. Backups leave it out. */
export function draftFolder(settings: Settings): string {
  return join(videoFolder(settings), 'drafts');
}

export async function makeFolders(settings: Settings): Promise<void> {
  await mkdir(draftFolder(settings), { recursive: true, mode: 0o700 });
}

/** The converted video, the only file that is ever served. */
export function clipName(key: string): string {
  return `${key}.mp4`;
}

export function clipFile(settings: Settings, key: string): string {
  return join(videoFolder(settings), clipName(key));
}

/** The upload as it came, kept until it is converted. */
export function sourceFile(settings: Settings, key: string): string {
  return join(videoFolder(settings), `${key}.source`);
}

export async function removeFiles(...files: string[]): Promise<void> {
  await Promise.all(files.map((file) => rm(file, { force: true })));
}

/** Gets a draft safely onto the disk, and gives its size. */
export async function flushDraft(draft: string): Promise<number> {
  const handle = await open(draft, 'r+');
  try {
    await handle.sync();
    return (await handle.stat()).size;
  } finally {
    await handle.close();
  }
}
