import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { expect, test } from 'vitest';

import {
  anExercise,
  aPath,
  aRun,
  aStage,
} from '../../../core/test/support/paths';
import { openStudio } from './support/client';
import { newInstallation } from './support/command';

const MB = 1024 * 1024;

// A refusal that first took in all that was sent would end this process.
const site = await newInstallation('PostgreSQL', {
  NODE_OPTIONS: '--max-old-space-size=96',
});
const server = await site.serve();
const { admin, id, url, path } = await openStudio(site);

const many = (length, make) => Array.from({ length }, () => make());
const stageOf = (exercises) => aStage({ exercises });
const save = (draft) => admin.call('PUT', `${url}/paths/${draft.id}`, draft);
const refused = (status, code) => ({ status, body: { code } });

test.each([
  ['201 entries', many(201, aStage)],
  ['2,050 exercises', many(41, () => stageOf(many(50, anExercise)))],
  ['51 exercises in a stage', [stageOf(many(51, anExercise))]],
  ['51 sets', [stageOf([anExercise({ sets: 51 })])]],
  ['a title of 121 characters', [aStage({ title: 'x'.repeat(121) })]],
  ['300,000 empty entries', many(300_000, () => ({}))],
])('a path with %s', async (_name, stages) => {
  expect(await save(aPath(stages))).toMatchObject(
    refused(400, 'invalid_input')
  );
});

test('the largest path is saved', async () => {
  const largest = aPath(many(200, () => stageOf(many(10, anExercise))));
  expect((await save(largest)).status).toBe(200);
});

test.each([
  [201, aRun(path, 0, Date.now())[0]],
  [500_000, 0],
])('%i completions in one call', async (count, item) => {
  const completions = many(count, () => item);
  expect(
    await admin.call('POST', `${url}/completions`, { completions })
  ).toMatchObject(refused(400, 'invalid_input'));
});

test('the 101st path and the 501st series', async () => {
  const studio = await openStudio(site);
  const addPath = (draft = aPath()) =>
    studio.admin.call('PUT', `${studio.url}/paths/${draft.id}`, draft);
  const addSeries = () =>
    studio.admin.call('POST', `${studio.url}/series`, {
      title: 'Yoga',
      weekdays: [1],
      localTime: '18:00',
      firstDate: new Date().toISOString().slice(0, 10),
      durationMin: 60,
    });
  for (const [add, room] of [
    [addPath, 99],
    [addSeries, 500],
  ] as const) {
    for (let n = 0; n < room; n++) expect((await add()).status).toBe(200);
    expect(await add()).toMatchObject(refused(409, 'limit_reached'));
  }
});

/** Announces a body and sends none of it: the answer cannot wait for it. */
async function announce(method, route, type, bytes) {
  const call = request(site.url + route, {
    method,
    headers: {
      authorization: `Bearer ${admin.token}`,
      'content-type': type,
      'content-length': bytes,
    },
  });
  call.flushHeaders();
  const [reply] = await once(call, 'response');
  const body = await json(reply);
  call.on('error', () => {}).destroy();
  return { status: reply.statusCode, body };
}

test('a JSON body over 1 MB and a video over 500 MB', async () => {
  const form = 'multipart/form-data; boundary=x';
  expect([
    await announce('PATCH', '/me', 'application/json', MB + 1),
    await announce('POST', `/videos?studioId=${id}`, form, 501 * MB),
  ]).toMatchObject([refused(413, 'too_large'), refused(413, 'too_large')]);
});

test('a socket message over 16 kB, and more than 20 a second', async () => {
  const wordy = await admin.connect();
  wordy.send({ type: 'ping', sentAt: 0, padding: 'x'.repeat(16 * 1024) });
  expect(await wordy.closed).toBe(1009);

  const hasty = await admin.connect();
  for (let n = 0; n < 50_000; n++) hasty.send({ type: 'ping', sentAt: n });
  await expect
    .poll(() => hasty.events.some(({ code }) => code === 'rate_limited'), {
      timeout: 20_000,
    })
    .toBe(true);
});

test.runIf(process.platform === 'linux')(
  'through all of that the server stayed up, and small',
  async () => {
    await admin.ok('GET', '/health');
    const status = await readFile(`/proc/${server.child.pid}/status`, 'utf8');
    const peakKb = Number(/VmHWM:\s*(\d+)/.exec(status)![1]);
    expect(peakKb).toBeLessThan(250 * 1024);
    expect(server.output()).not.toContain('"level":50');
  }
);
