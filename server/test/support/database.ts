import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { PGlite } from '@electric-sql/pglite';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';

import type { Database } from '../../src/db/database';
import { adoptPglite } from '../../src/db/embedded';
import { openPostgres } from '../../src/db/postgres';
import { cleanUp } from './cleanup';
import { EMPTY_CLUSTER } from './emptyCluster';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(statement: string) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The address of a new database without tables. */
export async function emptyPostgres() {
  const name = `gym_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name}`);
  cleanUp(() => administer(`drop database ${name} with (force)`));
  const url = new URL(POSTGRES_URL!);
  url.pathname = name;
  return url.href;
}

/** Makes a new database, and returns how a server connects to it. */
export async function testDatabase(
  embedded = false
): Promise<(log: FastifyBaseLogger) => Promise<Database>> {
  if (POSTGRES_URL && !embedded) {
    const url = await emptyPostgres();
    return (log) => openPostgres(url, log);
  }
  const loadDataDir = new Blob([await readFile(EMPTY_CLUSTER)]);
  const shared = await adoptPglite(await PGlite.create({ loadDataDir }));
  cleanUp(shared.close);
  return async () => ({ ...shared, close: async () => {} });
}
