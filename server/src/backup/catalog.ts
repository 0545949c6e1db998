import { type SQL, sql } from 'drizzle-orm';

import type { Db } from '../db/database';

/*
 * Backups ask the database what it holds, rather than the Drizzle schema, so
 * that a new table cannot be forgotten and an old backup needs no old code.
 */

export interface Table {
  name: string;
  columns: string[];
}

export function columnList({ columns }: Table): SQL {
  return sql.join(
    columns.map((column) => sql.identifier(column)),
    sql`, `
  );
}

export async function listTables(db: Db): Promise<Table[]> {
  const { rows } = await db.execute<{ name: string; columns: string[] }>(sql`
    select table_name::text as name,
      array_agg(column_name::text order by ordinal_position) as columns
    from information_schema.columns
    join information_schema.tables using (table_schema, table_name)
    where table_schema = 'public' and table_type = 'BASE TABLE'
      and is_generated = 'NEVER'
    group by table_name order by table_name`);
  return rows;
}

/** Rows can then arrive in any order. Adding the keys back checks them all. */
export async function withoutForeignKeys(
  tx: Db,
  work: () => Promise<void>
): Promise<void> {
  const { rows: keys } = await tx.execute<{ remove: string; add: string }>(sql`
    select format('alter table %s drop constraint %I',
        conrelid::regclass, conname) as remove,
      format('alter table %s add constraint %I %s',
        conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint
    where contype = 'f' and connamespace = 'public'::regnamespace`);
  for (const key of keys) await tx.execute(sql.raw(key.remove));
  await work();
  for (const key of keys) await tx.execute(sql.raw(key.add));
}

/** Makes every counter go on after the highest value that its column holds. */
export async function catchUpSequences(tx: Db): Promise<void> {
  const { rows } = await tx.execute<{ statement: string }>(sql`
    select format('select setval(%L, max(%I)) from %I',
      pg_get_serial_sequence(quote_ident(table_name), column_name),
      column_name, table_name) as statement
    from information_schema.columns
    where table_schema = 'public'
      and (is_identity = 'YES' or column_default like 'nextval(%')`);
  for (const { statement } of rows) await tx.execute(sql.raw(statement));
}
