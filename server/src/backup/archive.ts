import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import * as tar from 'tar';

import { syncPath } from '../db/syncPath';
import { OperatorError } from '../operatorError';
import { type Manifest, manifest, MANIFEST_FILE, VIDEOS } from './manifest';

async function videosIn(folder: string): Promise<string[]> {
  if (!existsSync(join(folder, VIDEOS))) return [];
  const entries = await fs.readdir(join(folder, VIDEOS), {
    withFileTypes: true,
  });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => join(VIDEOS, entry.name));
}

/** A second name for a file, or a copy if the folders are on different disks. */
async function duplicate(from: string, to: string): Promise<void> {
  await fs.mkdir(dirname(to), { recursive: true });
  await fs.link(from, to).catch(() => fs.copyFile(from, to));
}

/** Adds the videos to the staged rows. `file` appears only once it is whole. */
export async function writeArchive(
  file: string,
  staging: string,
  dataDir: string
): Promise<void> {
  // Staged first, so that a video deleted during the long packing still packs.
  for (const video of await videosIn(dataDir)) {
    await duplicate(join(dataDir, video), join(staging, video)).catch(
      (error: NodeJS.ErrnoException) => {
        if (error.code !== 'ENOENT') throw error;
      }
    );
  }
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
    await pipeline(
      createReadStream(file),
      tar.extract({
        cwd: staging,
        strict: true,
        preserveOwner: false,
        filter: (_path, entry) => 'type' in entry && entry.type === 'File',
      })
    );
    const json = await fs.readFile(join(staging, MANIFEST_FILE), 'utf8');
    return manifest.parse(JSON.parse(json));
  } catch (error) {
    const { code = 'unknown format' } = error as NodeJS.ErrnoException;
    throw new OperatorError(`${file} cannot be read as a backup (${code}).`);
  }
}

export async function placeVideos(
  staging: string,
  dataDir: string
): Promise<void> {
  for (const video of await videosIn(staging)) {
    await duplicate(join(staging, video), join(dataDir, video));
    syncPath(join(dataDir, video));
  }
}
