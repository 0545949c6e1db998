import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { startConverter } from '../src/media/converter';
import { draftFolder, sourceFile } from '../src/media/files';
import { newLease } from '../src/media/lease';
import { type VideoRow, videos as videoTable } from '../src/media/tables';
import { MINUTE } from './support/clock';
import { startTestServer } from './support/server';
import { makeClip, videosOn } from './support/videos';

const clip = await makeClip('clip.mp4', '-f lavfi -i testsrc2=d=0.4');
const slowClip = await makeClip(
  'slow.mp4',
  '-f lavfi -i testsrc2=s=1280x720:d=8 -preset ultrafast'
);

async function setUp() {
  const server = await startTestServer();
  const { id, admin } = await server.newStudio();
  const { ctx } = server;

  /** Leaves a video in the queue as an earlier process would have. */
  async function queue(bytes: Buffer, row: Partial<VideoRow> = {}) {
    const key = randomUUID();
    await writeFile(sourceFile(ctx.settings, key), bytes);
    await ctx.db
      .insert(videoTable)
      .values({ key, studioId: id, status: 'processing', ...row });
    return key;
  }

  async function workOnQueue(timeLimitMs?: number) {
    const converter = startConverter(ctx, timeLimitMs);
    await converter.wake();
    await converter.stop();
  }

  return { server, admin, videos: videosOn(server), queue, workOnQueue };
}

test('a conversion cut short by a restart is resumed', async () => {
  const { server, admin, videos } = await setUp();
  const { key } = await videos.upload(admin, slowClip);
  await expect
    .poll(videos.files, { timeout: 30_000, interval: 10 })
    .toHaveLength(2);
  expect(await videos.stateOf(admin, key)).toBe('video_processing');
  await server.app.close();
  expect(await videos.files()).toEqual([`${key}.source`]);

  await videosOn(await server.secondApp()).reaches(admin, key, 'ready');
});

test('nothing is converted beside a video that another process holds', async () => {
  const { server, admin, videos, queue, workOnQueue } = await setUp();
  const lease = newLease(server.ctx);
  const held = await queue(clip, { ...lease, attempts: 1 });
  await writeFile(
    join(draftFolder(server.ctx.settings), lease.leaseId),
    'half'
  );
  const { key } = await videos.upload(admin, clip);
  await workOnQueue();
  await server.runDueWork();
  expect(await videos.stateOf(admin, key)).toBe('video_processing');
  expect(await videos.files()).toHaveLength(3);

  // That process has died, so it does not renew its lease.
  server.clock.advance(MINUTE);
  await workOnQueue();
  await server.runDueWork();
  await expect
    .poll(videos.files, { timeout: 30_000 })
    .toEqual([`${held}.mp4`, `${key}.mp4`].sort());
});

test('two processes share the queue, one video at a time', async () => {
  const { server, admin, videos } = await setUp();
  const other = videosOn(await server.secondApp());
  const uploads = await Promise.all(
    [videos, other, videos, other].map((side) => side.upload(admin, clip))
  );
  let rows: VideoRow[];
  do {
    rows = await server.db.select().from(videoTable);
    expect(rows.filter((row) => row.leaseId).length).toBeLessThan(2);
    await new Promise((resolve) => setTimeout(resolve, 10));
  } while (rows.some((row) => row.status === 'processing'));
  expect(rows.map((row) => row.attempts)).toEqual([1, 1, 1, 1]);
  for (const { key } of uploads) await other.reaches(admin, key, 'ready');
});

test('a damaged video fails, says so, and does not hold up the next', async () => {
  const { admin, videos } = await setUp();
  const damaged = Buffer.from(clip).fill(
    0,
    clip.indexOf('mdat') + 4,
    clip.indexOf('moov') - 4
  );
  const first = await videos.upload(admin, damaged);
  const second = await videos.upload(admin, clip);
  await videos.reaches(admin, first.key, 'video_failed');
  await videos.reaches(admin, second.key, 'ready');
  await expect.poll(videos.files).toEqual([`${second.key}.mp4`]);
});

test('a conversion fails at the time limit', async () => {
  const { server, videos, queue, workOnQueue } = await setUp();
  await server.app.close();
  await queue(slowClip);
  await workOnQueue(100);
  expect(await server.db.select().from(videoTable)).toMatchObject([
    { status: 'failed', attempts: 1, bytes: 0 },
  ]);
  expect(await videos.files()).toEqual([]);
});

test('a video under which three processes died is not tried again', async () => {
  const { admin, videos, queue, workOnQueue } = await setUp();
  const key = await queue(clip, { attempts: 3 });
  await workOnQueue();
  await videos.reaches(admin, key, 'video_failed');
});
