import { createWriteStream } from 'node:fs';
import * as fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import * as tar from 'tar';

import { syncPath } from '../db/syncPath';
import { OperatorError } from '../operatorError';
import { type Manifest, manifest, MANIFEST_FILE } from './manifest';

/** `file` appears only once it is whole. */
export async function writeArchive(
  file: string,
  staging: string
): Promise<void> {
  const partial = `${file}.${process.pid}.partial`;
  try {
    await pipeline(
      tar.create(
        { cwd: staging, gzip: { level: 1 }, portable: true, strict: true },
        await fs.readdir(staging)
      ),
      createWriteStream(partial, { mode: 0o600, flush: true })
    );
    await fs.rename(partial, file);
    syncPath(dirname(file));
  } catch (error) {
    await fs.rm(partial, { force: true });
    const { code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`${file} cannot be written (${code}).`);
  }
}

export async function unpackArchive(
  file: string,
  staging: string
): Promise<Manifest> {
  try {
    // Synchronous, or it would go on writing after it has reported an error.
    tar.extract({
      file,
      sync: true,
      cwd: staging,
      strict: true,
      preserveOwner: false,
      filter: (_path, entry) => 'type' in entry && entry.type === 'File',
    });
    const json = await fs.readFile(join(staging, MANIFEST_FILE), 'utf8');
    return manifest.parse(JSON.parse(json));
  } catch (error) {
    const { code = 'unknown format' } = error as NodeJS.ErrnoException;
    throw new OperatorError(`${file} cannot be read as a backup (${code}).`);
  }
}
