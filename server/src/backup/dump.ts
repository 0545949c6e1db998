import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { sql } from 'drizzle-orm';

import type { Db } from '../db/database';
import type { Settings } from '../settings';
import { columnList, listTables, type Table } from './catalog';
import { type Manifest, MANIFEST_FILE, rowsFile } from './manifest';
import { newStaging, removeStaging } from './staging';
import { copyVideos } from './videos';

async function dumpTable(tx: Db, table: Table, file: string): Promise<number> {
  let count = 0;
  async function* pages(): AsyncGenerator<string> {
    for (;;) {
      const { rows } = await tx.execute<{ json: string }>(
        sql`fetch 200 from dump`
      );
      if (rows.length === 0) return;
      count += rows.length;
      yield rows.map(({ json }) => `${json}\n`).join('');
    }
  }
  await tx.execute(sql`
    declare dump no scroll cursor for
    select to_jsonb(stored_row)::text as json
    from (select ${columnList(table)} from ${sql.identifier(table.name)}) stored_row`);
  await writeFile(file, pages());
  await tx.execute(sql`close dump`);
  return count;
}

async function dumpTables(
  tx: Db,
  folder: string
): Promise<Pick<Manifest, 'migrations' | 'tables'>> {
  await mkdir(join(folder, 'tables'));
  const tables = [];
  for (const table of await listTables(tx)) {
    const rows = await dumpTable(tx, table, rowsFile(folder, table.name));
    tables.push({ ...table, rows });
  }
  const migrations = await tx.$count(sql`drizzle.__drizzle_migrations`);
  return { migrations, tables };
}

/** Puts every row, all from one snapshot, and the videos in a new staging folder. */
export async function dumpDatabase(
  db: Db,
  { dataDir, mode }: Settings
): Promise<string> {
  const folder = await newStaging(dataDir);
  try {
    // Before and after, because files come and go while the rows are read.
    await copyVideos(dataDir, folder);
    const manifest: Manifest = {
      format: 1,
      isDemo: mode !== 'serve',
      ...(await db.transaction((tx) => dumpTables(tx, folder), {
        isolationLevel: 'repeatable read',
        accessMode: 'read only',
      })),
    };
    await copyVideos(dataDir, folder, { keepExisting: true });
    await writeFile(join(folder, MANIFEST_FILE), JSON.stringify(manifest));
    return folder;
  } catch (error) {
    await removeStaging(folder);
    throw error;
  }
}
