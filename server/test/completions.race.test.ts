import { randomUUID } from 'node:crypto';

import { totalOf } from '@gym/core/rewards/ledger';
import { expect, test } from 'vitest';

import { startTestServer } from './support/server';
import { aRun, trainingIn } from './support/training';

const server = await startTestServer();
const second = await server.secondApp();

test('one run sent forty times at once to two servers pays once', async () => {
  const studio = await server.newStudio();
  const gyms = [trainingIn(server, studio), trainingIn(second, studio)];
  const run = aRun(await gyms[0]!.save(), 0, server.clock.now());
  await Promise.all(
    Array.from({ length: 40 }, (_, n) => {
      const work = run[n % 3]!;
      return gyms[n % 2]!.send([n % 4 ? work : { ...work, id: randomUUID() }]);
    })
  );
  expect((await gyms[0]!.home()).membership).toMatchObject({
    xp: 85,
    stars: 1,
  });
  expect(await gyms[0]!.ledger()).toHaveLength(5);
});

test('twenty different runs at once are all paid, one of them in full', async () => {
  const gym = trainingIn(server, await server.newStudio());
  const path = await gym.save();
  await Promise.all(Array.from({ length: 20 }, () => gym.play(path, 0)));
  const expected = { xp: 85 + 19 * 40, stars: 1, hearts: 0 };
  expect((await gym.home()).membership).toMatchObject(expected);
  expect(totalOf(await gym.ledger())).toEqual(expected);
});

test('of ten saves over one revision, one wins', async () => {
  const gym = trainingIn(server, await server.newStudio());
  const path = await gym.save();
  const saves = await Promise.allSettled(
    Array.from({ length: 10 }, () => gym.save(path))
  );
  expect(
    saves
      .map((save) => (save.status === 'rejected' ? save.reason.code : 'saved'))
      .sort()
  ).toEqual(['saved', ...Array(9).fill('stale_revision')]);
});
