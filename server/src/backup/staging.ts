import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';

const ABANDONED_MS = 6 * 3_600_000;

export function removeStaging(folder: string): Promise<void> {
  return rm(folder, { recursive: true, force: true });
}

/** In the data folder, because it is private and on the videos' disk. */
export async function newStaging(dataDir: string): Promise<string> {
  const parent = join(dataDir, 'staging');
  await mkdir(parent, { recursive: true, mode: 0o700 });
  const folder = await mkdtemp(join(parent, 'backup-'));

  // A command that was killed leaves personal data here.
  const { mtimeMs: now } = await stat(folder);
  for (const name of await readdir(parent)) {
    const { mtimeMs } = await stat(join(parent, name));
    if (now - mtimeMs > ABANDONED_MS) await removeStaging(join(parent, name));
  }
  return folder;
}
