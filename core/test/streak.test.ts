import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  type Account,
  creditSession,
  post,
  type Rulebook,
} from '../src/rewards/account';
import { DEFAULT_REWARD_CONFIG } from '../src/rewards/config';
import { withScored } from '../src/rewards/scores';
import { newStanding } from '../src/rewards/standing';
import {
  NO_STREAK,
  type Streak,
  streakDaysOf,
  streakToday,
  streakWeek,
  withActiveDay,
  withFreeze,
} from '../src/rewards/streak';
import { addDays, DAY_MS } from '../src/time/days';

// Day 4 is a Sunday.
const day = (n: number) => addDays('2027-01-06', n);
const noon = (n: number) => Date.parse(day(n)) + DAY_MS / 2;

function train(streak: Streak, n: number, bonusPerDay = 5) {
  return withActiveDay(streak, {
    day: day(n),
    at: noon(n),
    bonusPerDay,
    bonusCap: 50,
  });
}
const trainOn = (streak: Streak, ...days: number[]) =>
  days.reduce((sum, n) => train(sum, n).streak, streak);
const buyOn = (streak: Streak, ...days: number[]) =>
  days.reduce((sum, n) => withFreeze(sum, noon(n) + 1), streak);
const summary = (streak: Streak) => [
  streakDaysOf(streak),
  streak.freezes.length,
];

const fourDays = trainOn(NO_STREAK, 1, 2, 3, 4);

test('the count rises first and the bonus follows, up to the cap, once a day', () => {
  let streak = NO_STREAK;
  const paid = Array.from({ length: 12 }, (_, n) => {
    const result = train(streak, n);
    streak = result.streak;
    return result.bonuses[0]!.xp;
  });
  expect(paid).toEqual([5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 50, 50]);
  expect(train(streak, 11).bonuses).toEqual([]);
});

describe('freezes', () => {
  test.each([
    ['a missed day without one resets', [], 6, [1, 0]],
    ['one covers one day', [4], 6, [5, 0]],
    ['two cover two days', [4, 4], 7, [5, 0]],
    ['one is kept when two days were missed', [4], 7, [1, 1]],
    ['one bought after the activity does not count', [6], 6, [1, 1]],
  ])('%s', (_, bought, next, expected) => {
    expect(summary(trainOn(buyOn(fourDays, ...bought), next))).toEqual(
      expected
    );
  });

  test('Home shows 0 once they cannot cover the gap, and offers a rescue for three days', () => {
    const held = buyOn(fourDays, 4);
    const shown = [4, 5, 6, 7, 8, 9].map((n) => streakToday(held, day(n)));
    expect(shown.map(({ count }) => count)).toEqual([4, 4, 4, 0, 0, 0]);
    expect(shown.map((today) => today.freezesToRescue)).toEqual([
      0, 0, 0, 1, 2, 0,
    ]);
    expect(shown.map((today) => today.doneToday)).toEqual([
      true,
      ...Array(5).fill(false),
    ]);
  });

  test('the week tells active, covered, missed and due days apart', () => {
    const streak = trainOn(buyOn(fourDays, 4), 6, 8);
    expect(streakWeek(streak, day(9)).map(({ mark }) => mark)).toEqual([
      'covered',
      'active',
      'missed',
      'active',
      'due',
      'ahead',
      'ahead',
    ]);
  });
});

describe('a late day', () => {
  test('Monday arrives after Tuesday: streak 6, and Tuesday is topped up', () => {
    const { streak, bonuses } = train(trainOn(fourDays, 6), 5);
    expect(streakDaysOf(streak)).toBe(6);
    expect(bonuses).toEqual([
      { xp: 25, at: noon(5) },
      { xp: 25, at: noon(6) },
    ]);
  });

  test("a top-up uses its own day's rates", () => {
    const { bonuses } = train(trainOn(fourDays, 6), 5, 1);
    expect(bonuses.map(({ xp }) => xp)).toEqual([5, 25]);
  });

  test('gives back the freeze that was not needed', () => {
    expect(summary(trainOn(buyOn(fourDays, 4), 6, 5))).toEqual([6, 1]);
  });

  test('leaves a freeze on a gap that still needs it, however late it was bought', () => {
    expect(summary(trainOn(buyOn(fourDays, 7, 7, 7), 8, 6))).toEqual([6, 1]);
  });

  test('does not take a spent freeze for an earlier gap', () => {
    const before = trainOn(buyOn(fourDays, 4), 7, 9);
    expect(summary(before)).toEqual([2, 0]);
    expect(summary(trainOn(before, 6))).toEqual([3, 0]);
  });

  test('never shortens a streak, and no freeze is made or lost', () => {
    const step = fc.record({ buy: fc.boolean(), n: fc.nat(25) });
    fc.assert(
      fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
        let streak = NO_STREAK;
        for (const { buy, n } of steps) {
          const next = buy ? buyOn(streak, n) : trainOn(streak, n);
          for (const old of streak.days) {
            const now = next.days.find((active) => active.day === old.day)!;
            expect(now.count).toBeGreaterThanOrEqual(old.count);
          }
          streak = next;
        }
        const spent = streak.days.flatMap(({ cover }) => cover);
        expect(spent.length + streak.freezes.length).toBe(
          steps.filter(({ buy }) => buy).length
        );
      }),
      { seed: 3, numRuns: 100 }
    );
  });

  test('still joins two years of streak, of which only a window is kept', () => {
    const days = Array.from({ length: 730 }, (_, n) => n).filter(
      (n) => n !== 700
    );
    const streak = trainOn(NO_STREAK, ...days);
    expect(streak.days.length).toBeLessThan(40);
    expect(trainOn(streak, 700)).toMatchObject({ best: 730 });
  });
});

describe('the account', () => {
  const rules: Rulebook = {
    timeZone: 'Europe/Berlin',
    rewardConfig: DEFAULT_REWARD_CONFIG,
    badges: [],
    paths: [],
  };
  const fresh: Account = { standing: newStanding(0), entries: [] };
  const attend = (account: Account) =>
    creditSession(account, rules, { at: noon(1), now: noon(1) });

  test('a first class pays 40 + 5 XP and a heart', () => {
    expect(attend(fresh).standing).toMatchObject({
      xp: 45,
      hearts: 1,
      stars: 0,
      sessionsCredited: 1,
    });
  });

  test('the ledger holds what was really moved, cut at zero and at the cap', () => {
    const full = post(fresh, rules, {
      reason: 'adjustment',
      hearts: 9,
      stars: -2,
      at: 0,
    });
    expect(full.entries).toMatchObject([{ hearts: 5, stars: 0 }]);
    expect(attend(full).entries[1]).toMatchObject({
      reason: 'session',
      xp: 40,
      hearts: 0,
    });
  });

  test("weekly XP goes by the date of the work, in the studio's zone", () => {
    const entries = [
      '2027-01-10T22:59Z',
      '2027-01-10T23:00Z',
      '2027-01-09T10:00Z',
      '2027-01-12T10:00Z',
    ].map((at) => ({
      reason: 'stage' as const,
      xp: 10,
      stars: 0,
      hearts: 0,
      at: Date.parse(at),
    }));
    const none = {
      xpReachedAt: null,
      weekStart: null,
      weekXp: 0,
      weekReachedAt: null,
    };
    expect(
      entries.reduce(
        (sum, entry) => withScored(sum, entry, rules.timeZone),
        none
      )
    ).toMatchObject({
      weekStart: '2027-01-11',
      weekXp: 20,
    });
  });
});
