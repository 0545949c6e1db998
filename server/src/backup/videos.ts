import { existsSync } from 'node:fs';
import { copyFile, link, mkdir, readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { syncPath } from '../db/syncPath';

/** A second name for the file, or a copy if the folders are on two disks. */
async function duplicate(from: string, to: string): Promise<void> {
  try {
    await link(from, to).catch(() => copyFile(from, to));
    syncPath(to);
  } catch (error) {
    // The server may have deleted it since it was listed.
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
  }
}

/**
 * Between a data folder and a staging folder. Subfolders are left out: they hold
 * files that are still being written.
 */
export async function copyVideos(
  fromDir: string,
  toDir: string,
  { keepExisting = false } = {}
): Promise<void> {
  const [from, to] = [join(fromDir, 'videos'), join(toDir, 'videos')];
  if (!existsSync(from)) return;
  await mkdir(to, { recursive: true });
  for (const entry of await readdir(from, { withFileTypes: true })) {
    const target = join(to, entry.name);
    if (!entry.isFile() || (keepExisting && existsSync(target))) continue;
    await duplicate(join(from, entry.name), target);
  }
}
