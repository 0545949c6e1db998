import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';

import { unpackArchive, writeArchive } from '../backup/archive';
import { loadDatabase, refuseUnlessEmpty } from '../backup/load';
import { newStaging, removeStaging } from '../backup/staging';
import { copyVideos } from '../backup/videos';
import { isServed } from '../db/postgres';
import { createLog } from '../log';
import { OperatorError } from '../operatorError';
import { readSettings, type Settings } from '../settings';
import { databaseFolder, folderMaker, seededMarker } from './dataFolder';
import { runJob } from './jobs';
import { openStorage } from './storage';

function settingsFor(isDemo: boolean, dataDir: string): Settings {
  return readSettings(isDemo ? 'demo' : 'serve', {
    ...process.env,
    DATA_DIR: dataDir,
  });
}

/** A forgotten setting must not end in an empty backup that looks fine. */
async function settingsOfUsedFolder(): Promise<Settings> {
  const { dataDir } = readSettings('serve', process.env);
  const maker = await folderMaker(dataDir);
  if (!maker) {
    throw new OperatorError(
      `DATA_DIR ${dataDir} has never been served. Use the server's settings.`
    );
  }
  const settings = settingsFor(maker === 'demo', dataDir);
  if (!settings.databaseUrl && !existsSync(databaseFolder(settings))) {
    throw new OperatorError(
      `DATABASE_URL is not set, and ${dataDir} holds no database. Use the server's settings.`
    );
  }
  return settings;
}

export async function backup(file: string): Promise<void> {
  const settings = await settingsOfUsedFolder();
  const staging = await runJob(settings, { kind: 'dump' });
  try {
    await writeArchive(file, staging);
  } finally {
    await removeStaging(staging);
  }
  console.log(`Backed up to ${file}.`);
}

export async function appointAdmin(
  email: string,
  studio: string | undefined
): Promise<void> {
  const settings = await settingsOfUsedFolder();
  const name = await runJob(settings, { kind: 'grantAdmin', email, studio });
  console.log(`${email} is now an admin of ${JSON.stringify(name)}.`);
}

export async function restore(file: string): Promise<void> {
  if (!existsSync(file)) throw new OperatorError(`${file} does not exist.`);
  const { dataDir, databaseUrl } = readSettings('serve', process.env);
  const staging = await newStaging(dataDir);
  try {
    const manifest = await unpackArchive(file, staging);
    if (manifest.isDemo && databaseUrl) {
      throw new OperatorError(
        "This is a demo's backup, and anyone could sign in there. It can only be restored as a demo, without DATABASE_URL."
      );
    }
    const settings = settingsFor(manifest.isDemo, dataDir);
    const { db, close } = await openStorage(settings, createLog('warn'));
    try {
      if (await isServed(db)) {
        throw new OperatorError('A server is using this database. Stop it.');
      }
      await refuseUnlessEmpty(db);
      // Videos first: should the rows fail, the restore can simply be repeated.
      await copyVideos(staging, dataDir);
      await loadDatabase(db, staging, manifest);
      if (manifest.isDemo) await writeFile(seededMarker(settings), '');
    } finally {
      await close();
    }
  } finally {
    await removeStaging(staging);
  }
  console.log(`Restored ${file}.`);
}
