import { randomBytes } from 'node:crypto';
import { statfs } from 'node:fs/promises';
import { request } from 'node:http';

import { LIMITS } from '@gym/core/api/limits';
import { expect, test, vi } from 'vitest';

import { storeClip } from '../src/media/storeClip';
import { videos as videoTable } from '../src/media/tables';
import { HOUR } from './support/clock';
import { startTestServer } from './support/server';
import { formWith, makeClip, videosOn } from './support/videos';

vi.mock('node:fs/promises', async (original) => {
  const real = await original<typeof import('node:fs/promises')>();
  return { ...real, statfs: vi.fn(real.statfs) };
});

const MB = 1024 ** 2;
const clip = await makeClip('clip.mp4', '-f lavfi -i testsrc2=d=0.4');
const padded = (bytes: number) => Buffer.concat([clip], bytes);

async function setUp(videoQuotaGb = 5) {
  const server = await startTestServer({ settings: { videoQuotaGb } });
  const studio = await server.newStudio();
  const videos = videosOn(server);

  async function expectNothingKept() {
    await expect.poll(() => server.db.$count(videoTable)).toBe(0);
    expect(await videos.files()).toEqual([]);
    expect(server.logs.join()).not.toContain('"internal"');
  }

  /** Announces `bytes`, and sends only the beginning. */
  async function beginUpload(bytes: number) {
    const url = `${await server.listen()}/videos?studioId=${studio.id}`;
    const upload = request(url, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${studio.admin.token}`,
        'content-type': 'multipart/form-data; boundary=b',
        'content-length': bytes,
      },
    }).on('error', () => {});
    upload.write(
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
    );
    upload.write(clip);
    return upload;
  }

  return { server, ...studio, videos, expectNothingKept, beginUpload };
}

test('only an admin uploads, and only the converted file is kept', async () => {
  const { admin, trainer, videos } = await setUp();
  expect((await videos.upload(trainer, clip)).code).toBe('forbidden');
  const { key } = await videos.upload(admin, clip, '../../notes.txt');
  await videos.reaches(admin, key, 'ready');
  await expect.poll(videos.files).toEqual([`${key}.mp4`]);
});

test('what is no video is refused, whatever it is called', async () => {
  const { admin, videos, expectNothingKept } = await setUp();
  const files = [
    Buffer.alloc(0),
    randomBytes(100_000),
    clip.subarray(0, 2000),
    await makeClip('photo.png', '-f lavfi -i testsrc2 -frames:v 1'),
    await makeClip('still.mp4', '-f lavfi -i testsrc2 -frames:v 1'),
    await makeClip('song.m4a', '-f lavfi -i sine=d=1'),
    await makeClip(
      'cover.m4a',
      '-f lavfi -i sine=d=1 -f lavfi -i color=d=0.04 -map 0 -map 1 -c:v png -disposition:v attached_pic'
    ),
  ];
  for (const file of files) {
    expect(await videos.upload(admin, file)).toMatchObject({
      status: 400,
      code: 'invalid_input',
    });
  }
  await expectNothingKept();
});

test("a playlist cannot bring in another studio's video", async () => {
  const { server, admin, videos } = await setUp();
  const segment = await makeClip('clip.ts', '-f lavfi -i testsrc2=d=0.4');
  const theirs = await storeClip(
    server.ctx,
    (await server.newStudio()).id,
    segment
  );
  for (const playlist of [
    `#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n../${theirs}.mp4\n#EXT-X-ENDLIST\n`,
    `ffconcat version 1.0\nfile ${theirs}.mp4\n`,
  ]) {
    const reply = await videos.upload(admin, Buffer.from(playlist), 'a.m3u8');
    expect(reply.code).toBe('invalid_input');
  }
});

test('a malformed request is refused', async () => {
  const { admin, videos, expectNothingKept } = await setUp();
  const typed = (type: string, body: string) => ({
    headers: { 'content-type': type },
    body,
  });
  for (const malformed of [
    {},
    { body: new FormData() },
    { body: formWith(padded(MB), 'clip.mp4', 'video') },
    typed('application/json', '{}'),
    typed('multipart/form-data', 'no boundary'),
    typed(
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut off'
    ),
  ]) {
    expect((await videos.post(admin, malformed)).status).toBe(400);
  }
  await expectNothingKept();
});

test('more than ten minutes is refused', async () => {
  const { admin, videos, expectNothingKept } = await setUp();
  const long = await makeClip(
    'long.mp4',
    '-f lavfi -i color=s=16x16:r=1:d=610'
  );
  expect((await videos.upload(admin, long)).code).toBe('too_large');
  await expectNothingKept();
});

test('a file announced as too large is refused before it is sent', async () => {
  const { beginUpload, expectNothingKept } = await setUp();
  const upload = await beginUpload(LIMITS.videoBytes + MB);
  const status = await new Promise((resolve) =>
    upload.on('response', ({ statusCode }) => resolve(statusCode))
  );
  upload.destroy();
  expect(status).toBe(413);
  await expectNothingKept();
});

test('an upload stops at the quota, also if it hides its size', async () => {
  const { admin, videos, expectNothingKept } = await setUp(1 / 1024);
  const announced = await videos.upload(admin, padded(8 * MB));
  const { body, headers } = new Response(formWith(padded(8 * MB)));
  const hidden = await videos.post(admin, {
    body,
    headers: Object.fromEntries(headers),
    duplex: 'half',
  });
  const barely = await videos.upload(admin, padded(MB + 1));
  for (const { code } of [announced, hidden, barely]) {
    expect(code).toBe('video_quota_reached');
  }
  await expectNothingKept();
  expect((await videos.upload(admin, padded(MB))).status).toBe(200);
});

test('an upload under way holds its room, and a cancelled one frees it', async () => {
  const { admin, videos, beginUpload, expectNothingKept } = await setUp(
    1 / 1024
  );
  const upload = await beginUpload(MB);
  await expect.poll(videos.files).toHaveLength(1);
  expect((await videos.upload(admin, clip)).code).toBe('video_quota_reached');
  upload.destroy();
  await expectNothingKept();
  expect((await videos.upload(admin, clip)).status).toBe(200);
});

test('at the quota, a video that no exercise shows makes room', async () => {
  const { server, id, admin, videos } = await setUp(1 / 1024);
  const spare = await storeClip(server.ctx, id, padded(MB));
  expect((await videos.upload(admin, clip)).code).toBe('video_quota_reached');
  server.clock.advance(2 * HOUR);
  expect((await videos.upload(admin, clip)).status).toBe(200);
  expect(await videos.stateOf(admin, spare)).toBe('not_found');
});

test('an upload never takes the last 2 GB of the disk', async () => {
  const { admin, videos, expectNothingKept } = await setUp();
  const disk = { bsize: 1, bavail: LIMITS.freeDiskBytes + MB };
  vi.mocked(statfs).mockResolvedValueOnce(disk as never);
  expect((await videos.upload(admin, padded(2 * MB))).code).toBe('disk_full');
  await expectNothingKept();
});
