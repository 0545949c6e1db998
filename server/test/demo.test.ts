import { verifyCode } from '@gym/core/accounts/api';
import { getHome, sendCompletions } from '@gym/core/rewards/api';
import { stageSeconds } from '@gym/core/workout/estimate';
import { beforeAll, expect, test } from 'vitest';

import { DEMO_STUDIO_ID, NEWCOMER, REGULAR } from '../src/demo/accounts';
import { seedDemo } from '../src/demo/seed';
import { startTestServer } from './support/server';
import { aRun } from './support/training';

const server = await startTestServer({ settings: { mode: 'demo' } });
const params = { studioId: DEMO_STUDIO_ID };
const signIn = ({ email }) =>
  server.api(null, verifyCode, { body: { email, code: '000000' } });

beforeAll(() => seedDemo(server.ctx), 120_000);

test("the newcomer's first stage takes about a minute, and pays 85 XP and a star", async () => {
  const newcomer = await signIn(NEWCOMER);
  const [path] = (await server.api(newcomer, getHome, { params })).paths;
  expect(Math.round(stageSeconds(path!.stages[0]!.exercises) / 60)).toBe(1);
  const body = { completions: aRun(path!, 0, server.clock.now()) };
  const { membership } = await server.api(newcomer, sendCompletions, {
    params,
    body,
  });
  expect(membership).toMatchObject({ xp: 85, stars: 1 });
});

test('the regular is midway up the first of two paths, on a streak', async () => {
  const { paths, membership } = await server.api(
    await signIn(REGULAR),
    getHome,
    { params }
  );
  expect(paths).toHaveLength(2);
  expect(
    paths[0]!.stages.findIndex(({ status }) => status === 'available')
  ).toBe(5);
  expect(membership.streakDays).toBeGreaterThanOrEqual(3);
});
