import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';

import { movements } from '../src/library/tables';
import { clipFile, draftFolder } from '../src/media/files';
import { reserveRoom } from '../src/media/room';
import { storeClip } from '../src/media/storeClip';
import { videos as videoTable } from '../src/media/tables';
import { scratchFolder } from './support/cleanup';
import { DAY, MINUTE } from './support/clock';
import { startTestServer } from './support/server';
import { videosOn } from './support/videos';

async function setUp() {
  const server = await startTestServer();
  async function wait(ms: number) {
    await server.runDueWork();
    server.clock.advance(ms);
    await server.runDueWork();
  }
  return {
    server,
    studio: await server.newStudio(),
    videos: videosOn(server),
    wait,
  };
}

test('a video goes a week after its last use', async () => {
  const { server, studio, videos, wait } = await setUp();
  const store = () => storeClip(server.ctx, studio.id, Buffer.from('video'));
  const [shown, neverSaved] = [await store(), await store()];
  await wait(6 * DAY);
  expect(await videos.stateOf(studio.admin, neverSaved)).toBe('ready');

  const id = randomUUID();
  await server.db.insert(movements).values({
    id,
    studioId: studio.id,
    name: 'Squat',
    nameKey: 'squat',
    videoKey: shown,
  });
  await wait(30 * DAY);
  expect(await videos.files()).toEqual([`${shown}.mp4`]);

  await server.db
    .update(movements)
    .set({ videoKey: null })
    .where(eq(movements.id, id));
  await wait(6 * DAY);
  expect(await videos.files()).toHaveLength(1);
  await wait(2 * DAY);
  expect(await videos.files()).toEqual([]);
  expect(await videos.stateOf(studio.admin, shown)).toBe('not_found');
});

test('an upload whose process died leaves no file and frees its room', async () => {
  const { server, studio, videos, wait } = await setUp();
  const { leaseId } = await reserveRoom(server.ctx, studio.id, 1000);
  await writeFile(join(draftFolder(server.ctx.settings), leaseId), 'half');
  await wait(1000);
  expect(await videos.files()).toHaveLength(1);
  await wait(MINUTE);
  expect(await videos.files()).toEqual([]);
  expect(await server.db.$count(videoTable)).toBe(0);
});

test('a server started on the wrong database deletes no video', async () => {
  const { server, videos, wait } = await setUp();
  await writeFile(clipFile(server.ctx.settings, randomUUID()), 'video');
  await wait(30 * DAY);
  expect(await videos.files()).toHaveLength(1);
});

test('without ffmpeg, an upload says what to install', async () => {
  const { studio, videos } = await setUp();
  vi.stubEnv('PATH', await scratchFolder());
  onTestFinished(() => void vi.unstubAllEnvs());
  expect(await videos.upload(studio.admin, Buffer.from('video'))).toMatchObject(
    {
      status: 409,
      code: 'ffmpeg_missing',
      message: expect.stringContaining('install ffmpeg'),
    }
  );
  expect(await videos.files()).toEqual([]);
});
