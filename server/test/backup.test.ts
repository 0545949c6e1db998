import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, test } from 'vitest';

import { users } from '../src/accounts/tables';
import { dumpDatabase } from '../src/backup/dump';
import { loadDatabase } from '../src/backup/load';
import { MANIFEST_FILE, rowsFile } from '../src/backup/manifest';
import { seedDemo } from '../src/demo/seed';
import { MIGRATIONS_DIR } from '../src/packageFiles';
import { startTestServer } from './support/server';

async function dump({ db, ctx }) {
  const folder = await dumpDatabase(db, ctx.settings);
  const manifest = JSON.parse(
    await readFile(join(folder, MANIFEST_FILE), 'utf8')
  );
  const rows = {};
  for (const { name } of manifest.tables) {
    const lines = await readFile(rowsFile(folder, name), 'utf8');
    rows[name] = lines.split('\n').sort();
  }
  return { folder, manifest, rows };
}

const source = await startTestServer();
await seedDemo(source.ctx);
await source.signUp('line\u2028break "quoted" \\N 🏋️');
const { folder, manifest, rows } = await dump(source);
const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });

test('every row of the sample studio comes back as it was, with its keys', async () => {
  const target = await startTestServer();
  await loadDatabase(target.db, folder, manifest);
  expect((await dump(target)).rows).toEqual(rows);

  const keys = ({ db }) => db.$count(sql`pg_constraint`, sql`contype = 'f'`);
  expect(await keys(target)).toBe(await keys(source));
});

test("a later release's migrations run on the restored rows", async () => {
  const { db } = await startTestServer();
  const later = {
    ...migrations[0],
    sql: ['alter table users rename display_name to nickname'],
  };
  await loadDatabase(db, folder, manifest, [...migrations, later]);
  expect(await db.$count(users, sql`nickname like 'line%'`)).toBe(1);
});

test('a backup from a later release, or with rows missing, changes nothing', async () => {
  const { db, signUp } = await startTestServer();
  const fromLater = { ...manifest, migrations: migrations.length + 1 };
  await expect(loadDatabase(db, folder, fromLater)).rejects.toThrow('later');

  const damaged = await dump(source);
  await writeFile(rowsFile(damaged.folder, 'users'), '');
  await expect(loadDatabase(db, damaged.folder, manifest)).rejects.toThrow(
    'lacks rows'
  );
  await signUp();
  expect(await db.$count(users)).toBe(1);
});
