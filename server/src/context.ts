import type { FastifyBaseLogger } from 'fastify';

import type { Mailer } from './accounts/mailer';
import type { Database, Db } from './db/database';
import type { Settings } from './settings';

/** Everything from outside that the server's functions may use. */
export interface Context {
  db: Db;
  listen: Database['listen'];
  /** The only source of time, in epoch milliseconds. */
  now: () => number;
  settings: Settings;
  log: FastifyBaseLogger;
  mailer: Mailer;
}

export function createContext(
  database: Database,
  parts: Pick<Context, 'settings' | 'log' | 'mailer'> & Partial<Context>
): Context {
  const { db, listen } = database;
  return { db, listen, now: () => Date.now(), ...parts };
}
