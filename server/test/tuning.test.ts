import {
  getHeartLosses,
  getRewardConfig,
  listSettingChanges,
  updateRewardConfig,
} from '@gym/core/tuning/api';
import { forecast } from '@gym/core/tuning/forecast';
import { simulate } from '@gym/core/tuning/simulation';
import { expect, test } from 'vitest';

import { studioWithClasses } from './support/classes';
import { startTestServer } from './support/server';
import { outcomeOf, shoppingIn } from './support/shop';
import { aGate, aPath, aStage } from './support/training';

const server = await startTestServer();

async function openGym() {
  const gym = await studioWithClasses(server);
  const { params, admin } = gym;
  const tune = (body: object, who = admin) =>
    server.api(who, updateRewardConfig, { params, body });
  return { gym, params, admin, tune, shop: shoppingIn(server, gym) };
}

test('a change keeps the other settings and is recorded; a refused one does neither', async () => {
  const { gym, params, admin, tune } = await openGym();
  await tune({ xpPerStage: 10_000, xpPerExercise: 10 });
  expect([
    await outcomeOf(tune({ xpPerStage: 10_001 })),
    await outcomeOf(tune({ xpPerStage: 1 }, gym.trainer)),
    await outcomeOf(tune({ xpPerStage: 1, maxHearts: 1 })),
  ]).toEqual(['invalid_input', 'forbidden', 'heart_price_in_use']);

  const { rewardConfig } = await server.api(admin, getRewardConfig, { params });
  expect(rewardConfig).toMatchObject({ xpPerStage: 10_000, maxHearts: 5 });
  const { changes } = await server.api(admin, listSettingChanges, {
    params,
    query: {},
  });
  expect(changes).toMatchObject([
    {
      setting: 'xpPerStage',
      before: 50,
      after: 10_000,
      changedBy: admin.displayName,
    },
  ]);
});

test('a lower heart cap names who loses hearts, then cuts them in the ledger', async () => {
  const { gym, params, admin, tune, shop } = await openGym();
  await shop.give({ hearts: 5 });
  expect(
    await server.api(admin, getHeartLosses, { params, query: { maxHearts: 3 } })
  ).toMatchObject({
    total: 1,
    members: [{ id: gym.member.membershipId, lost: 2 }],
  });
  await tune({ maxHearts: 3 });
  await tune({ maxHearts: 5 });
  expect((await shop.ledger()).at(-1)).toMatchObject({
    reason: 'heartCap',
    hearts: -2,
  });
});

test.each([
  { frequency: 'threeTimes', activity: 'stages' },
  { frequency: 'fiveTimes', activity: 'mixed' },
] as const)(
  'the forecast equals what the server pays in twelve weeks of %o',
  async (habit) => {
    const { gym, tune, shop } = await openGym();
    await tune({ xpPerExercise: 7, starsPerStage: 2, repeatXpDailyCap: 30 });
    const path = await shop.save(
      aPath([
        aStage(),
        aStage(),
        aGate({ minLevel: 4 }),
        aStage(),
        aGate({ minLevel: 90 }),
      ])
    );
    const perk = await shop.stock({ priceStars: 999 });
    const { studio, rewardConfig, badges } = await shop.home();
    const rules = {
      timeZone: studio.timeZone,
      rewardConfig,
      badges,
      paths: [path],
    };

    const paid = [];
    let opensIn;
    for (const { week, at, isClass, played } of simulate(rules, habit)) {
      server.clock.set(at);
      if (isClass) {
        const session = await gym.startNow();
        await gym.act(gym.member, 'join', session);
        gym.minutesPass(45);
        await gym.act(gym.trainer, 'end', session);
      }
      for (const { stage } of played) {
        await shop.play(
          path,
          path.stages.findIndex(({ id }) => id === stage.id)
        );
      }
      const { membership, paths } = await shop.home();
      const { xp, level, stars, hearts } = membership;
      paid[week - 1] = { xp, level, stars, hearts };
      if (paths[0]!.stages[2]!.status !== 'locked') opensIn ??= week;
    }

    const expected = forecast(rules, await shop.items(), habit);
    expect(paid).toHaveLength(12);
    expect(paid.at(-1)!.stars).toBe(6);
    expect(expected.weeks).toEqual(paid);
    expect(expected.gates.map((gate) => gate.opensIn)).toEqual([opensIn, null]);
    expect(expected.slowGates).toEqual([expected.gates[1]]);
    expect(expected.unreachableItems).toEqual([perk]);
  },
  60_000
);
