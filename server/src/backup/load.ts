import { open } from 'node:fs/promises';

import { sql } from 'drizzle-orm';
import { type MigrationMeta, readMigrationFiles } from 'drizzle-orm/migrator';

import type { Db } from '../db/database';
import { OperatorError } from '../operatorError';
import { MIGRATIONS_DIR } from '../packageFiles';
import {
  catchUpSequences,
  columnList,
  listTables,
  withoutForeignKeys,
} from './catalog';
import { type Manifest, rowsFile } from './manifest';

const BATCH_CHARS = 1_000_000;

/** A server fills these merely by running, so they are nobody's data. */
const HOUSEKEEPING = ['attempts', 'sign_in_codes', 'signing_keys'];

export async function refuseUnlessEmpty(db: Db): Promise<void> {
  for (const { name } of await listTables(db)) {
    if (HOUSEKEEPING.includes(name)) continue;
    const { rows } = await db.execute(
      sql`select 1 from ${sql.identifier(name)} limit 1`
    );
    if (rows.length > 0) {
      throw new OperatorError(
        `The database holds data (in "${name}"), so nothing was restored. Restore into an empty database or a new DATA_DIR.`
      );
    }
  }
}

async function migrate(tx: Db, migrations: MigrationMeta[]): Promise<void> {
  for (const statement of migrations.flatMap((migration) => migration.sql)) {
    await tx.execute(sql.raw(statement));
  }
}

async function loadTable(
  tx: Db,
  table: Manifest['tables'][number],
  folder: string
): Promise<void> {
  const name = sql.identifier(table.name);
  const columns = columnList(table);
  let batch = '';
  async function flush(): Promise<void> {
    const rows = `[${batch.slice(1)}]`;
    batch = '';
    await tx.execute(sql`
      insert into ${name} (${columns}) overriding system value
      select ${columns}
      from jsonb_populate_recordset(null::${name}, ${rows}::text::jsonb)`);
  }

  const file = await open(rowsFile(folder, table.name));
  for await (const line of file.readLines()) {
    batch += `,${line}`;
    if (batch.length > BATCH_CHARS) await flush();
  }
  await flush();
  if ((await tx.$count(sql`${name}`)) !== table.rows) {
    throw new OperatorError(`The backup lacks rows of "${table.name}".`);
  }
}

/**
 * Fills an empty database, all or nothing. The tables are rebuilt as they were
 * when the backup was made, and take the later migrations with the rows in them.
 */
export async function loadDatabase(
  db: Db,
  folder: string,
  manifest: Manifest,
  migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR })
): Promise<void> {
  if (manifest.migrations > migrations.length) {
    throw new OperatorError('This backup was made by a later release.');
  }
  await db.transaction(async (tx) => {
    const tables = sql.join(
      (await listTables(tx)).map(({ name }) => sql.identifier(name)),
      sql`, `
    );
    await tx.execute(sql`lock table ${tables}`);
    await refuseUnlessEmpty(tx);
    await tx.execute(sql`drop table ${tables}`);

    await migrate(tx, migrations.slice(0, manifest.migrations));
    await withoutForeignKeys(tx, async () => {
      for (const table of manifest.tables) await loadTable(tx, table, folder);
    });
    await catchUpSequences(tx);
    await migrate(tx, migrations.slice(manifest.migrations));
    for (const { name } of await listTables(tx)) {
      await tx.execute(sql`analyze ${sql.identifier(name)}`);
    }
  });
}
