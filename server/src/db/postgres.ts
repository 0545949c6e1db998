import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';

import { MIGRATIONS_DIR } from '../packageFiles';
import { type Database, type Db, DRIZZLE_OPTIONS } from './database';
import { DatabaseDown } from './errors';
import { PostgresListener } from './postgresListener';

const APPLICATION_NAME = 'gym-gamification';
// Not the pid, which is the same in every container.
const PROCESS_ID = randomUUID();
const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 10_000;

function ignore(): void {}

/** Several processes may start at once; the lock ends with the connection. */
async function migrateAlone(config: pg.ClientConfig): Promise<void> {
  const client = new pg.Client(config).on('error', ignore);
  await client.connect().catch((cause: unknown) => {
    throw new DatabaseDown('No connection to PostgreSQL', { cause });
  });
  try {
    const db = drizzle(client);
    await db.execute(sql`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(db, { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    await client.end();
  }
}

/**
 * Replaces Drizzle's own, which never returns a connection whose BEGIN failed,
 * so that a database restart would drain the pool. Keeping one Drizzle instance
 * per connection also lets `prepared` statements outlive a transaction.
 */
function pooledTransactions(pool: pg.Pool): Db['transaction'] {
  const byClient = new WeakMap<pg.PoolClient, Db>();
  return async (work, config) => {
    const client = await pool.connect().catch((cause: unknown) => {
      throw new DatabaseDown('No connection to PostgreSQL', { cause });
    });
    const db = byClient.get(client) ?? (drizzle(client, DRIZZLE_OPTIONS) as Db);
    byClient.set(client, db);
    try {
      return await db.transaction(work, config);
    } finally {
      client.release();
    }
  };
}

export async function openPostgres(
  url: string,
  log: FastifyBaseLogger
): Promise<Database> {
  const config = {
    connectionString: url,
    application_name: `${APPLICATION_NAME} ${PROCESS_ID}`,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    options: '-c TimeZone=UTC -c DateStyle=ISO',
  };
  await migrateAlone(config);

  const pool = new pg.Pool({ ...config, max: POOL_SIZE });
  // Unheard, these would end the process. A query that they hit fails anyway.
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));

  const db = drizzle(pool, DRIZZLE_OPTIONS) as Db;
  db.transaction = pooledTransactions(pool);
  const listener = new PostgresListener(config, log);
  await listener.connect();
  return {
    db,
    listen: (...subscription) => listener.listen(...subscription),
    close: async () => {
      await listener.close();
      await pool.end();
    },
  };
}

/** Whether another of our processes is connected. Each one always listens. */
export async function isServed(db: Db): Promise<boolean> {
  const { rows } = await db.execute(sql`
    select 1 from pg_stat_activity
    where datname = current_database()
      and starts_with(application_name, ${APPLICATION_NAME})
      and application_name <> current_setting('application_name')`);
  return rows.length > 0;
}
