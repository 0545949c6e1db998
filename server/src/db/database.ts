import { sql } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** All that both drivers agree on. To count changed rows, use `returning`. */
interface Rows extends PgQueryResultHKT {
  type: Record<'rows', this['row'][]>;
}

/**
 * The database or a transaction on it. Inside a transaction use only `tx`: the
 * embedded database has one connection, and would wait for itself for good.
 */
export type Db = PgDatabase<Rows>;

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export interface Database {
  db: Db;
  /**
   * Hears what any process publishes on a lower-case channel, until the
   * returned function is called. Whatever is published while the connection is
   * down is lost, so `onReconnect` should reload.
   */
  listen: (
    channel: string,
    onPayload: (payload: string) => void,
    onReconnect?: () => void
  ) => Promise<() => Promise<void>>;
  close: () => Promise<void>;
}

/** In a transaction it is sent on commit. Keep it under 8,000 bytes. */
export async function publish(
  db: Db,
  channel: string,
  payload: string
): Promise<void> {
  await db.execute(sql`select pg_notify(${channel}, ${payload})`);
}

/** Makes transactions with the same key take turns, across processes. */
export async function takeTurn(tx: Db, key: string): Promise<void> {
  await tx.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`
  );
}

/** Builds a statement once per connection, also for use in transactions. */
export function prepared<Statement>(
  build: (db: Db) => Statement
): (db: Db) => Statement {
  const bySession = new WeakMap<object, Statement>();
  return (db) => {
    let statement = bySession.get(db._.session);
    if (!statement) {
      statement = build(db);
      bySession.set(db._.session, statement);
    }
    return statement;
  };
}

/** The row of a query that cannot come back empty. */
export function onlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('The query returned no row');
  return row;
}
