import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { unpackArchive } from '../src/backup/archive';
import { loadDatabase } from '../src/backup/load';
import { copyVideos } from '../src/backup/videos';
import { scratchFolder } from './support/cleanup';
import { DAY } from './support/clock';
import { startTestServer } from './support/server';

const FIXTURES = join(import.meta.dirname, 'fixtures');
const releases = readdirSync(FIXTURES)
  .filter((name) => name.endsWith('.tar.gz'))
  .map((name) => name.replace('.tar.gz', ''));

test.each(releases)('a studio of release %s carries on', async (release) => {
  const stored = join(FIXTURES, release);
  const facts = JSON.parse(readFileSync(`${stored}.json`, 'utf8'));
  const { url, email } = facts;
  const server = await startTestServer({ now: facts.now });
  const { call, clock } = server;
  const folder = await scratchFolder();
  const manifest = await unpackArchive(`${stored}.tar.gz`, folder);
  await copyVideos(folder, server.ctx.settings.dataDir);
  await loadDatabase(server.db, folder, manifest);
  await server.runDueWork();

  await call(null, 'POST', '/auth/code/request', { email });
  const { body: member } = await call(null, 'POST', '/auth/code/verify', {
    email,
    code: server.mails[0].code,
  });
  const get = async (path) => (await call(member, 'GET', path)).body;
  const post = async (path, body) =>
    (await call(member, 'POST', `${url}/${path}`, body)).body;

  const home = await get(`${url}/home`);
  expect(home.membership).toMatchObject(facts.membership);
  expect(home.openRuns).toMatchObject([{ id: facts.sent.runId }]);
  const { entries } = await get(`${url}/ledger`);
  expect(entries.reverse()).toMatchObject(facts.ledger);
  const week = `from=${clock.iso(-DAY)}&to=${clock.iso(6 * DAY)}`;
  expect((await get(`${url}/sessions?${week}`)).sessions).toMatchObject([
    { title: 'Circuit', status: 'ended' },
    { title: 'Yoga', status: 'scheduled' },
  ]);
  const video = new URL((await get(`/videos/${facts.videoKey}`)).url);
  expect(await get(video.pathname + video.search)).toBe('sample clip');

  // A phone repeats what it had sent before the upgrade, then goes on.
  await post('purchases', facts.purchase);
  const completions = [facts.sent, ...facts.unsent];
  expect(await post('completions', { completions })).toMatchObject({
    results: ['duplicate', 'applied', 'applied'].map((status) => ({ status })),
    membership: {
      xp: facts.membership.xp + 70,
      stars: facts.membership.stars + 1,
    },
  });
});
