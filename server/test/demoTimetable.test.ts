import { expect, test } from 'vitest';

import { seedTimetable } from '../src/demo/timetable';
import { studioWithClasses } from './support/classes';
import { DAY } from './support/clock';
import { startTestServer } from './support/server';

test('the sample timetable has a past with attendance, a live class and a future', async () => {
  const server = await startTestServer();
  const gym = await studioWithClasses(server);
  for (let count = 0; count < 15; count += 1) await gym.join();
  server.clock.advance(30 * DAY);
  await seedTimetable(server.ctx, gym.id);

  const { sessions } = await gym.call(gym.admin, 'GET', '/attendance/sessions');
  expect(
    sessions.filter(({ taken }: { taken: number }) => taken > 0).length
  ).toBeGreaterThan(25);
  expect(
    (await gym.call(gym.member, 'GET', '/open-sessions')).sessions
  ).toMatchObject([{ status: 'live', taken: 5 }]);
  expect((await gym.calendar()).length).toBeGreaterThan(8 * 11);
  expect(await gym.call(gym.trainer, 'GET', '/session-tasks')).toEqual({
    needRollCall: [],
    needTrainer: [],
  });
});
