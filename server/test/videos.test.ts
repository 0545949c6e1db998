import { randomBytes, randomUUID } from 'node:crypto';

import { getVideo } from '@gym/core/media/api';
import { expect, test } from 'vitest';

import { storeClip } from '../src/media/storeClip';
import { HOUR, MINUTE } from './support/clock';
import { startTestServer } from './support/server';

const server = await startTestServer();
const mp4 = randomBytes(5000);

async function storedVideo() {
  const studio = await server.newStudio();
  const key = await storeClip(server.ctx, studio.id, mp4);
  const link = () => server.api(studio.member, getVideo, { params: { key } });
  return { studio, key, link, url: (await link()).url };
}

const get = (url: string, range?: string) =>
  server.app.inject({ url, headers: range ? { range } : {} });

test('a signed address gives the whole video without a token', async () => {
  const reply = await get((await storedVideo()).url);
  expect(reply.statusCode).toBe(200);
  expect(reply.headers).toMatchObject({
    'content-type': 'video/mp4',
    'accept-ranges': 'bytes',
  });
  expect(reply.rawPayload).toEqual(mp4);
});

test('the first two bytes, which iOS asks for, come with the full length', async () => {
  const reply = await get((await storedVideo()).url, 'bytes=0-1');
  expect(reply.statusCode).toBe(206);
  expect(reply.headers['content-range']).toBe('bytes 0-1/5000');
  expect(reply.rawPayload).toEqual(mp4.subarray(0, 2));
});

test('a range may be open-ended, but not beyond the end', async () => {
  const { url } = await storedVideo();
  expect((await get(url, 'bytes=4990-')).rawPayload).toEqual(mp4.subarray(-10));
  const beyond = await get(url, 'bytes=5000-');
  expect(beyond.statusCode).toBe(416);
  expect(beyond.headers['content-range']).toBe('bytes */5000');
});

test("only the studio's people get an address", async () => {
  const { studio, key } = await storedVideo();
  const { admin: outsider } = await server.newStudio();
  const statuses = [
    await server.call(null, 'GET', `/videos/${key}`),
    await server.call(outsider, 'GET', `/videos/${key}`),
    await server.call(studio.member, 'GET', `/videos/${randomUUID()}`),
  ].map(({ status }) => status);
  expect(statuses).toEqual([401, 404, 404]);
});

test('an address holds for one video and for its own lifetime', async () => {
  const { key, url } = await storedVideo();
  const other = await storedVideo();
  for (const changed of [
    url.replace(key, other.key),
    url.replace('expires=', 'expires=9'),
    url.slice(0, -1),
  ]) {
    expect((await get(changed)).statusCode).toBe(404);
  }
});

test('an address stays the same for a while, and ends within the hour', async () => {
  const { link, url } = await storedVideo();
  server.clock.advance(MINUTE);
  expect((await link()).url).toBe(url);
  server.clock.advance(HOUR - MINUTE);
  expect((await get(url)).statusCode).toBe(404);
  expect((await get((await link()).url)).statusCode).toBe(200);
});

test('another process honours an address', async () => {
  const { url } = await storedVideo();
  const second = await server.secondApp();
  expect((await second.app.inject({ url })).statusCode).toBe(200);
});
