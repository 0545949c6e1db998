import type { SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';

import type { Db } from './database';

export type Statement<Row> = (
  db: Db,
  values: Record<string, unknown>
) => Promise<Row[]>;

/**
 * SQL that is built once and planned once per connection. Unlike a query
 * builder's `prepare`, it also runs inside a transaction.
 */
export function statement<Row>(name: string, source: SQL): Statement<Row> {
  const query = new PgDialect({ casing: 'snake_case' }).sqlToQuery(source);
  return async (db, values) => {
    const prepared = db._.session.prepareQuery(query, undefined, name, false);
    return ((await prepared.execute(values)) as { rows: Row[] }).rows;
  };
}
