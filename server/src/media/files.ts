import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { Settings } from '../settings';

export function videoFolder({ dataDir }: Settings): string {
  return join(dataDir, 'videos');
}

export async function makeVideoFolder(settings: Settings): Promise<void> {
  await mkdir(videoFolder(settings), { recursive: true, mode: 0o700 });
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
