import { existsSync, readdirSync, statSync } from 'node:fs';
import { chmod, mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { OperatorError } from '../operatorError';
import type { Settings } from '../settings';

const MARKER = 'made-by';
const STICKY = 0o1000;

export function databaseFolder({ dataDir }: Settings): string {
  return join(dataDir, 'database');
}

/** Present once the demo's sample studio is whole. */
export function seededMarker({ dataDir }: Settings): string {
  return join(dataDir, 'seeded');
}

export async function folderMaker(dataDir: string): Promise<string | null> {
  const marker = join(dataDir, MARKER);
  if (!existsSync(marker)) return null;
  return (await readFile(marker, 'utf8')).trim() || null;
}

/** Such as /tmp, which making it owner-only would take from everyone else. */
function isShared(folder: string): boolean {
  if (!existsSync(folder)) return false;
  return (
    (statSync(folder).mode & STICKY) !== 0 && readdirSync(folder).length > 0
  );
}

/**
 * Anyone can sign in to the demo, so it must never open a real studio's data,
 * and its accounts must never become real ones.
 */
export async function claimDataFolder(settings: Settings): Promise<void> {
  const { dataDir, mode } = settings;
  const command = mode === 'serve' ? 'serve' : 'demo';
  const marked = await folderMaker(dataDir);
  const maker =
    marked ?? (existsSync(databaseFolder(settings)) ? 'serve' : command);
  if (maker !== command) {
    throw new OperatorError(
      `DATA_DIR ${dataDir} was made by "${maker}", so "${command}" will not use it. Choose another folder.`
    );
  }
  if (!marked && isShared(dataDir)) {
    throw new OperatorError(
      `DATA_DIR ${dataDir} is shared with other users. Name a folder inside it.`
    );
  }
  try {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    await chmod(dataDir, 0o700);
    if (!marked) await writeFile(join(dataDir, MARKER), `${command}\n`);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`DATA_DIR ${dataDir} cannot be written (${code}).`);
  }
}
