import type { FastifyBaseLogger } from 'fastify';

import type { Database } from '../db/database';
import { DatabaseDown } from '../db/errors';
import { type FolderLock, lockFolder } from '../db/folderLock';
import { openPostgres } from '../db/postgres';
import { OperatorError } from '../operatorError';
import type { Settings } from '../settings';
import { claimDataFolder, databaseFolder } from './dataFolder';

export interface Storage extends Database {
  /** Only the embedded database needs one. */
  lock?: FolderLock;
}

/** Opens the data folder and the database that the settings name. */
export async function openStorage(
  settings: Settings,
  log: FastifyBaseLogger,
  onceLocked?: () => Promise<void>
): Promise<Storage> {
  await claimDataFolder(settings);
  if (settings.databaseUrl) {
    return openPostgres(settings.databaseUrl, log).catch((error: unknown) => {
      if (!(error instanceof DatabaseDown)) throw error;
      const { message, code } = error.cause as NodeJS.ErrnoException;
      throw new OperatorError(`DATABASE_URL: ${message || code}`);
    });
  }

  const lock = await lockFolder(settings.dataDir);
  await onceLocked?.();
  // Loaded late: a server on PostgreSQL should not pay for it in memory.
  const { openEmbedded } = await import('../db/embedded');
  const database = await openEmbedded(databaseFolder(settings), log);
  return {
    ...database,
    lock,
    close: async () => {
      await database.close();
      await lock.release();
    },
  };
}
