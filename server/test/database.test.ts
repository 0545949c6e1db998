import fs from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { sql } from 'drizzle-orm';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { publish } from '../src/db/database';
import { openEmbedded, UPKEEP_INTERVAL_MS } from '../src/db/embedded';
import { lockFolder } from '../src/db/folderLock';
import { createLog } from '../src/log';
import { cleanUp, scratchFolder } from './support/cleanup';
import { POSTGRES_URL } from './support/database';
import { startTestServer } from './support/server';

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

test('another process hears what is published, once it is committed', async () => {
  const { db, secondApp } = await startTestServer();
  const heard: string[] = [];
  await (await secondApp()).ctx.listen('news', (text) => heard.push(text));

  await expect(
    db.transaction(async (tx) => {
      await publish(tx, 'news', 'undone');
      tx.rollback();
    })
  ).rejects.toThrow();
  await db.transaction((tx) => publish(tx, 'news', 'done'));
  await expect.poll(() => heard).toEqual(['done']);
});

describe.skipIf(POSTGRES_URL)('the embedded database', () => {
  test('syncs every commit, and vacuums and checkpoints by itself', async () => {
    const folder = join(await scratchFolder(), 'database');
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const { db, close } = await openEmbedded(folder, createLog('error'));
    cleanUp(close);
    const ask = async (query) =>
      (await db.execute(sql.raw(`select (${query})::text as it`))).rows[0].it;

    await db.execute(sql`create table churn (n int)`);
    const fsync = vi.spyOn(fs, 'fsyncSync');
    for (let commits = 1; commits <= 5; commits++) {
      await db.execute(sql`insert into churn select generate_series(1, 5000)`);
      expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(commits);
    }

    await db.execute(sql`delete from churn`);
    const checkpoint = 'select checkpoint_lsn from pg_control_checkpoint()';
    const before = await ask(checkpoint);
    expect(await ask("pg_relation_size('churn')")).not.toBe('0');
    vi.advanceTimersByTime(UPKEEP_INTERVAL_MS);
    await expect
      .poll(() => ask(checkpoint), { timeout: 30_000 })
      .not.toBe(before);
    expect(await ask("pg_relation_size('churn')")).toBe('0');
  });

  test('a folder has one holder at a time, however long its path', async () => {
    const folder = join(await scratchFolder(), 'long-'.repeat(30));
    await mkdir(folder);
    const lock = await lockFolder(folder);
    await expect(lockFolder(folder)).rejects.toThrow('in use');
    await lock.release();

    const rivals = await Promise.allSettled(
      [1, 2, 3, 4].map(() => lockFolder(folder))
    );
    const holders = rivals.filter((rival) => rival.status === 'fulfilled');
    expect(holders.length).toBeLessThanOrEqual(1);
    await holders[0]?.value.release();
    await (await lockFolder(folder)).release();
  });
});
