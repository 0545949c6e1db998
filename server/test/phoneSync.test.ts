import { randomUUID } from 'node:crypto';

import { deletePath } from '@gym/core/paths/api';
import { entryStates } from '@gym/core/paths/status';
import { BADGE_RULES } from '@gym/core/rewards/badges';
import {
  DEFAULT_REWARD_CONFIG,
  type RewardConfig,
} from '@gym/core/rewards/config';
import { totalOf } from '@gym/core/rewards/ledger';
import { nextUp } from '@gym/core/sync/nextUp';
import type { Training } from '@gym/core/sync/predict';
import { recapOf } from '@gym/core/sync/runs';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { badges } from '../src/badges/tables';
import { bumpRules } from '../src/rewards/rulebook';
import { studios } from '../src/studios/tables';
import { HOUR, MINUTE } from './support/clock';
import { phoneIn } from './support/phone';
import { startTestServer } from './support/server';
import { shoppingIn } from './support/shop';
import { aGate, anExercise, aPath, aStage } from './support/training';

const server = await startTestServer();
const { clock } = server;

async function setUp(stages = [aStage(), aStage()]) {
  // Shortly before the clocks go forward.
  clock.set('2027-03-24T09:00:00Z');
  const studio = await server.newStudio();
  const gym = shoppingIn(server, studio);
  const path = await gym.save(aPath(stages));
  const tune = (change: Partial<RewardConfig>) =>
    server.db.transaction(async (tx) => {
      await bumpRules(tx, studio.id);
      await tx
        .update(studios)
        .set({ rewardConfig: { ...DEFAULT_REWARD_CONFIG, ...change } })
        .where(eq(studios.id, studio.id));
    });
  return { studio, gym, path, tune, phone: await phoneIn(server, studio) };
}

/** All that a member can see. */
function seen({ standing, openRuns, bests }: Training) {
  const { runs, repeatXp, badgeIds, ...rest } = standing;
  return {
    ...rest,
    badgeIds: badgeIds.toSorted(),
    openRuns: Object.fromEntries(openRuns.map((run) => [run.id, run])),
    bests: Object.fromEntries(bests.map((best) => [best.name, best])),
  };
}

const kg = fc.option(fc.constantFrom(0, 20, 42.5, 80, 800, 100_001));
const step = fc.oneof(
  {
    weight: 8,
    arbitrary: fc.record({
      does: fc.constant('train'),
      pick: fc.nat(),
      values: fc.array(kg, { minLength: 1, maxLength: 4 }),
      corrected: fc.option(fc.record({ kg }), { freq: 2 }),
      syncsFirst: fc.boolean(),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      does: fc.constant('wait'),
      hours: fc.constantFrom(1, 14, 24, 24, 48, 72),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      does: fc.constantFrom('sync', 'loseReply', 'edit', 'buyFreeze'),
    }),
  }
);
const settings = fc.record({
  xpPerExercise: fc.nat(25),
  xpPerStage: fc.nat(99),
  starsPerStage: fc.nat(3),
  streakBonusPerDay: fc.nat(20),
  streakBonusCap: fc.nat(60),
  repeatXpDailyCap: fc.option(fc.nat(90), { freq: 2 }),
});

test("the phone's prediction equals the server's answer", async () => {
  const steps = fc.array(step, { minLength: 12, maxLength: 24 });
  const property = fc.asyncProperty(settings, steps, async (config, script) => {
    const { studio, gym, phone, tune, ...made } = await setUp([
      aStage(),
      aStage(),
      aGate({ minLevel: 2 }),
      aStage(),
      aGate({ minLevel: 3, exercises: [anExercise()] }),
      aStage(),
    ]);
    let { path } = made;
    await server.db.insert(badges).values(
      BADGE_RULES.map((ruleType) => ({
        id: randomUUID(),
        studioId: studio.id,
        name: ruleType,
        icon: 'star',
        ruleType,
        threshold: 2,
      }))
    );
    await tune(config);
    await phone.sync();

    async function syncAndCompare() {
      const predicted = seen(phone.shows());
      await phone.sync();
      expect(phone.queue()).toEqual([]);
      expect(phone.shows().notices).toEqual([]);
      expect(seen(phone.shows())).toEqual(predicted);
    }

    for (const next of script) {
      if (next.does === 'train') {
        const { rules, standing } = phone.shows();
        const known = rules.paths[0]!;
        const open = entryStates(known, standing).filter(
          ({ status }) => status !== 'locked'
        ).length;
        // Mostly the newest stage, sometimes a repeat.
        const run = phone.start(
          known,
          next.pick % 2 ? open - 1 : next.pick % open
        );
        const left = run.exerciseIds.slice(run.completedExerciseIds.length);
        if (left.length === 0) phone.record(run, null);
        const done = left.slice(0, next.values.length);
        done.forEach((id, index) => {
          clock.advance(MINUTE);
          phone.record(run, id, next.values[index]);
        });
        if (next.corrected && done.length > 0) {
          if (next.syncsFirst) await syncAndCompare();
          phone.record(run, done.at(-1)!, next.corrected.kg);
        }
      } else if (next.does === 'wait') {
        clock.advance(next.hours * HOUR);
      } else if (next.does === 'loseReply') {
        await phone.send();
      } else if (next.does === 'edit') {
        const stages = path.stages.map((stage) => ({
          ...stage,
          exercises: stage.exercises.map(({ name }) => anExercise({ name })),
        }));
        path = await gym.save({ ...path, stages });
      } else {
        await syncAndCompare();
        if (next.does === 'buyFreeze') {
          await gym.give({ stars: 2 });
          await gym.buy('streakFreeze');
          await phone.sync();
        }
      }
    }
    await syncAndCompare();
    expect(phone.shows().standing).toMatchObject(totalOf(await gym.ledger()));
  });
  await fc.assert(property, {
    seed: 20270324,
    numRuns: 25,
    endOnFailure: true,
  });
});

describe('without signal', () => {
  test('stages and an earned gate follow each other, and a lost reply pays once', async () => {
    const stages = [aStage(), aStage(), aGate({ minLevel: 2 }), aStage()];
    const { gym, path, phone } = await setUp(stages);
    const [first] = stages.map((_, index) => phone.play(path, index));
    expect(phone.shows()).toMatchObject({
      standing: { xp: 245, stars: 3 },
      waiting: 10,
    });
    expect(
      recapOf(phone.shows(), first!.id).rewards.map(({ xp }) => xp)
    ).toEqual([10, 10, 10, 50, 5]);

    await phone.send();
    await phone.sync();
    expect(phone.shows()).toMatchObject({ standing: { xp: 245 }, waiting: 0 });
    expect((await gym.home()).membership).toMatchObject({ xp: 245, stars: 3 });
  });

  test('a correction after the run has ended pays nothing and moves the best', async () => {
    const { path, phone } = await setUp([
      aStage({ exercises: [anExercise()] }),
    ]);
    const squat = path.stages[0]!.exercises[0]!.id;
    phone.record(phone.start(path, 0), squat, 90);
    clock.advance(MINUTE);
    const run = phone.start(path, 0);
    expect(phone.record(run, squat, 800).best).toMatchObject({ previous: 90 });
    await phone.sync();
    const { xp } = phone.shows().standing;

    expect(phone.record(run, squat, 80)).toMatchObject({
      rewards: [],
      best: null,
    });
    expect(phone.shows()).toMatchObject({
      standing: { xp },
      openRuns: [],
      bests: [{ value: 90, lastValue: 80 }],
    });
  });

  test('work on a stage that was locked after all waits, and counts when it opens', async () => {
    const gate = aGate({
      minLevel: 2,
      title: 'Summit',
      exercises: [anExercise()],
    });
    const { path, phone, tune, gym } = await setUp([aStage(), aStage(), gate]);
    await tune({ xpPerExercise: 1, xpPerStage: 1 });
    [0, 1, 2].forEach((index) => phone.play(path, index));
    phone.play(path, 0);

    await phone.sync();
    expect(phone.shows()).toMatchObject({
      standing: { xp: 13 },
      waiting: 0,
      notices: [{ code: 'stage_locked', stageTitle: 'Summit' }],
    });
    expect(await phone.send()).toEqual([]);

    await gym.give({ xp: 100 });
    await phone.sync();
    expect(phone.shows()).toMatchObject({ standing: { xp: 115 }, notices: [] });
    expect(await phone.sync()).toMatchObject([{ status: 'applied' }]);
    expect(await gym.statuses()).toEqual(Array(3).fill('completed'));
    expect(phone.queue()).toEqual([]);
  });

  test('a refused run is explained once and does not hold up the rest', async () => {
    const { path, phone } = await setUp();
    const run = phone.start(path, 0);
    const unknown = { ...run, id: randomUUID(), revision: 99 };
    run.exerciseIds.forEach((id) => phone.record(unknown, id));
    phone.play(path, 0);

    await phone.sync();
    expect(phone.queue()).toEqual([]);
    expect(phone.shows()).toMatchObject({
      standing: { xp: 85 },
      notices: [{ code: 'not_found', runId: unknown.id }],
    });
  });
});

describe('when the path changes under a member', () => {
  test('in the first exercise, the run keeps the revision it began with', async () => {
    const { gym, path, phone } = await setUp();
    const run = phone.start(path, 0);
    const [first, ...rest] = path.stages;
    const exercises = [anExercise({ name: 'Burpee' })];
    await gym.save({ ...path, stages: [{ ...first!, exercises }, ...rest] });
    await phone.sync();

    expect(phone.play(path, 0)).toEqual(run);
    expect(phone.shows().standing.xp).toBe(85);
    await phone.sync();
    expect(phone.shows().standing.xp).toBe(85);
  });

  test('a deleted path can be finished, also on another phone', async () => {
    const { studio, path, phone } = await setUp();
    const run = phone.start(path, 0);
    phone.record(run, run.exerciseIds[0]!);
    const params = { ...studio.params, pathId: path.id };
    await server.api(studio.admin, deletePath, { params });
    await phone.sync();

    const other = await phoneIn(server, studio);
    expect(nextUp(other.shows())).toMatchObject({
      stageTitle: 'Stage',
      done: 1,
    });
    other.play(path, 0);
    expect(other.shows().standing).toMatchObject({ xp: 85, stars: 1 });
    await other.sync();
    expect(other.shows()).toMatchObject({ standing: { xp: 85 }, openRuns: [] });
  });
});
