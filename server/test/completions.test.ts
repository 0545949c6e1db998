import { randomUUID } from 'node:crypto';

import { getBests } from '@gym/core/rewards/api';
import type { RewardConfig } from '@gym/core/rewards/config';
import { totalOf } from '@gym/core/rewards/ledger';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { bumpRules } from '../src/rewards/rulebook';
import { exerciseLogs } from '../src/rewards/tables';
import { studios } from '../src/studios/tables';
import { DAY } from './support/clock';
import { startTestServer } from './support/server';
import { aGate, aPath, aRun, aStage, trainingIn } from './support/training';

const server = await startTestServer();
const { clock } = server;

async function setUp(stages = [aStage(), aStage()]) {
  clock.set('2027-01-08T09:00:00Z');
  const studio = await server.newStudio();
  const gym = trainingIn(server, studio);
  const tune = (change: Partial<RewardConfig>) =>
    server.db.transaction(async (tx) => {
      const { rewardConfig } = await bumpRules(tx, studio.id);
      await tx
        .update(studios)
        .set({ rewardConfig: { ...rewardConfig, ...change } })
        .where(eq(studios.id, studio.id));
    });
  const bests = async () =>
    (await server.api(studio.member, getBests, { params: studio.params }))
      .bests;
  return { ...gym, studio, tune, bests, path: await gym.save(aPath(stages)) };
}

describe('rewards', () => {
  test('a first run pays 85 XP and a star, a repeat that day 40 XP', async () => {
    const { path, play, statuses } = await setUp();
    const first = await play(path, 0);
    expect(first.membership).toMatchObject({
      xp: 85,
      stars: 1,
      streakDays: 1,
      level: 1,
    });
    expect(first.results.at(-1)!.rewards).toEqual([
      { reason: 'exercise', xp: 10, stars: 0, hearts: 0 },
      { reason: 'stage', xp: 50, stars: 1, hearts: 0 },
      { reason: 'streak', xp: 5, stars: 0, hearts: 0 },
    ]);
    expect(await statuses()).toEqual(['completed', 'available']);
    expect((await play(path, 0)).membership).toMatchObject({
      xp: 125,
      stars: 1,
      level: 2,
    });
  });

  test('each half is rounded down by itself, under the settings at arrival', async () => {
    const { path, play, send, tune } = await setUp();
    await play(path, 0);
    const queued = aRun(path, 0, clock.now());
    await tune({ xpPerExercise: 15, xpPerStage: 25 });
    expect((await send(queued)).membership.xp).toBe(85 + 33);
  });

  test('the repeat cap holds per studio day, across calls and for late work', async () => {
    const { path, play, send, tune } = await setUp();
    await tune({ repeatXpDailyCap: 50 });
    await play(path, 0);
    await play(path, 0);
    const late = aRun(path, 0, clock.now());
    clock.advance(5 * DAY);
    expect((await send(late)).membership.xp).toBe(85 + 50);
    expect((await play(path, 0)).membership.xp).toBe(85 + 50 + 40 + 5);
  });

  test('an exercise sent six times in one run, with fresh ids, pays once', async () => {
    const { path, send } = await setUp();
    const [first] = aRun(path, 0, clock.now());
    const copy = () => ({ ...first!, id: randomUUID() });
    await send([copy(), copy(), copy()]);
    expect((await send([copy(), copy(), copy()])).membership.xp).toBe(10);
  });

  test('a retry is a duplicate, also within one call and in upper case', async () => {
    const { path, send } = await setUp();
    const run = aRun(path, 0, clock.now());
    const once = await send([...run, run[0]!]);
    expect(once.results.map((result) => result.status)).toEqual([
      'applied',
      'applied',
      'applied',
      'duplicate',
    ]);
    const again = await send(
      run.map((work) => ({ ...work, id: work.id.toUpperCase() }))
    );
    expect(again.results.map((result) => result.status)).toEqual(
      Array(3).fill('duplicate')
    );
    expect(again.membership.xp).toBe(85);
  });

  test('ids count within one membership', async () => {
    const { path, send, studio } = await setUp();
    const run = aRun(path, 0, clock.now());
    await send(run);
    expect((await send(run, studio.trainer)).membership.xp).toBe(85);
  });

  test('a refused item neither stops the rest nor uses up its id', async () => {
    const { path, send } = await setUp();
    const early = aRun(path, 1, clock.now());
    const run = aRun(path, 0, clock.now());
    const vary = (change: object) => ({
      ...run[0]!,
      id: randomUUID(),
      ...change,
    });
    const { results } = await send([
      early[0]!,
      vary({ completedAt: 'yesterday' }),
      vary({ exerciseId: randomUUID() }),
      vary({ exerciseId: null }),
      vary({ revision: 7 }),
      ...run,
      vary({ stageId: path.stages[1]!.id }),
    ]);
    expect(results.map((result) => result.code ?? result.status)).toEqual([
      'stage_locked',
      'invalid_input',
      'not_found',
      'invalid_input',
      'not_found',
      'applied',
      'applied',
      'applied',
      'invalid_input',
    ]);
    expect((await send(early)).membership).toMatchObject({ xp: 165, stars: 2 });
  });

  test('an open run shows on Home, and half a stage is no streak day', async () => {
    const { path, send, home } = await setUp();
    const run = aRun(path, 0, clock.now());
    await send(run.slice(0, 2));
    const midway = await home();
    expect(midway.membership).toMatchObject({ xp: 20, streakDays: 0 });
    expect(midway.openRuns).toMatchObject([
      {
        id: run[0]!.runId,
        exercises: path.stages[0]!.exercises,
        completedExerciseIds: [run[0]!.exerciseId, run[1]!.exerciseId],
      },
    ]);
    await send(run.slice(2));
    expect(await home()).toMatchObject({
      openRuns: [],
      membership: { xp: 85, stars: 1 },
    });
  });

  test('an empty gate waits for its level, and passing it pays nothing', async () => {
    const { path, play, statuses } = await setUp([
      aStage(),
      aGate({ minLevel: 2 }),
      aStage(),
    ]);
    await play(path, 0);
    expect((await play(path, 1)).results[0]!.code).toBe('stage_locked');
    await play(path, 0);
    clock.advance(DAY);
    expect((await play(path, 1)).membership).toMatchObject({
      xp: 125,
      stars: 1,
      streakDays: 1,
    });
    expect(await statuses()).toEqual(['completed', 'completed', 'available']);
  });
});

describe('values', () => {
  test('800 kg corrected to 80 kg: one log, 10 XP, best 80 kg', async () => {
    const { path, send, bests, studio } = await setUp();
    const [work] = aRun(path, 0, clock.now());
    const log = (value?: number) =>
      send([{ ...work!, id: randomUUID(), value, unit: 'kg' }]);
    await log(800);
    expect((await log(80)).membership.xp).toBe(10);
    expect(await bests()).toMatchObject([
      { name: 'Squat', value: 80, unit: 'kg' },
    ]);
    const own = eq(exerciseLogs.membershipId, studio.member.membershipId);
    expect(await server.db.$count(exerciseLogs, own)).toBe(1);
    await log(undefined);
    expect(await bests()).toEqual([]);
  });

  test.each([-1, 100_001])(
    '%d is dropped, and the work counts',
    async (value) => {
      const { path, send, bests } = await setUp();
      const [work] = aRun(path, 0, clock.now());
      expect(
        (await send([{ ...work!, value, unit: 'kg' }])).membership.xp
      ).toBe(10);
      expect(await bests()).toEqual([]);
    }
  );

  test('exercises of one name share a best per unit', async () => {
    const second = aStage();
    second.exercises[0]!.name = ' SQUAT ';
    const { path, send, bests } = await setUp([aStage(), second]);
    const lift = (index: number, value: number, unit: 'kg' | 'reps') => {
      const [first, ...rest] = aRun(path, index, clock.now());
      clock.advance(DAY);
      return send([{ ...first!, value, unit }, ...rest]);
    };
    await lift(0, 60, 'kg');
    await lift(1, 42.5, 'kg');
    await lift(1, 12, 'reps');
    expect(await bests()).toMatchObject([
      {
        unit: 'kg',
        value: 60,
        lastValue: 42.5,
        achievedAt: '2027-01-08T09:00:00.000Z',
      },
      { unit: 'reps', value: 12 },
    ]);
  });
});

describe('time', () => {
  test('work is dated between joining and now', async () => {
    const { path, send, ledger } = await setUp();
    const joined = clock.iso();
    clock.advance(DAY);
    const [first, second] = aRun(path, 0, clock.now());
    await send([
      { ...first!, completedAt: '0001-01-01T00:00:00Z' },
      { ...second!, completedAt: '9999-01-01T00:00:00Z' },
    ]);
    expect((await ledger()).map((entry) => entry.at)).toEqual([
      joined,
      clock.iso(),
    ]);
  });

  test("a New York evening counts for the studio's next day", async () => {
    const { path, play, send, home } = await setUp();
    for (let day = 0; day < 4; day++) {
      await play(path, 0);
      clock.advance(DAY);
    }
    const completedAt = '2027-01-11T19:30:00-05:00';
    const run = aRun(path, 0, 0).map((work) => ({ ...work, completedAt }));
    expect((await send(run)).membership.streakDays).toBe(5);
    expect((await home()).standing.streak.days.at(-1)!.day).toBe('2027-01-12');
  });

  test('work over 30 days late pays, but leaves the streak alone', async () => {
    const { path, send } = await setUp();
    const run = aRun(path, 0, clock.now());
    clock.advance(31 * DAY);
    expect((await send(run)).membership).toMatchObject({
      xp: 80,
      stars: 1,
      streakDays: 0,
    });
  });
});

test('the ledger comes in pages that add up to the balances', async () => {
  const { path, send, ledger } = await setUp();
  const queue = Array.from({ length: 66 }, () => aRun(path, 0, clock.now()));
  const { membership } = await send(queue.flat());
  const entries = await ledger();
  expect(entries).toHaveLength(66 * 4 + 1);
  expect(totalOf(entries)).toEqual({ xp: membership.xp, stars: 1, hearts: 0 });
  expect(membership.xp).toBe(85 + 65 * 40);
});

test('any order and duplication of whole runs gives the same totals, equal to the ledger', async () => {
  const { path, send, ledger, studio } = await setUp();
  const start = clock.now();
  const runDays = fc.array(fc.nat(12), { minLength: 1, maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(
      runDays,
      fc.infiniteStream(fc.nat()),
      async (days, dice) => {
        clock.set(new Date(start).toISOString());
        const [orderly, erratic] = [await studio.join(), await studio.join()];
        clock.advance(13 * DAY);
        const runs = days
          .sort((a, b) => a - b)
          .map((day) => aRun(path, 0, start + day * DAY));
        const expected = (await send(runs.flat(), orderly)).membership;

        const shuffled = [...runs, ...runs]
          .map((run) => ({ run, place: dice.next().value }))
          .sort((a, b) => a.place - b.place);
        let actual;
        for (const { run, place } of shuffled) {
          const resent = run.map((work) =>
            place % 2 ? work : { ...work, id: randomUUID() }
          );
          actual = (await send(resent, erratic)).membership;
        }
        expect(actual).toEqual({ ...expected, id: erratic.membershipId });
        expect(actual).toMatchObject(totalOf(await ledger(erratic)));
      }
    ),
    { seed: 11, numRuns: 15 }
  );
}, 30_000);
