import { describe, expect, it } from 'vitest';

import { createSession } from '../src/sessions/api';
import {
  autoEndAt,
  isOpenToJoin,
  joinOffer,
  realStart,
  type SessionTimes,
} from '../src/sessions/lifecycle';
import { earnsCredit, neededMs } from '../src/sessions/presence';
import { occurrences, overlaps, rematchDays } from '../src/sessions/recurrence';
import type { Session } from '../src/sessions/schemas';
import {
  clockOffset,
  elapsedAt,
  pauseTimer,
  RESET_TIMER,
  startTimer,
  timerFromReading,
} from '../src/sessions/timer';
import { MINUTE_MS, toIso } from '../src/time/days';

const START = Date.parse('2027-03-22T17:00:00Z');
const minute = (count: number) => START + count * MINUTE_MS;
const scheduled: SessionTimes = {
  status: 'scheduled',
  startsAt: START,
  durationMin: 60,
  startedAt: null,
};
const live: SessionTimes = { ...scheduled, status: 'live', startedAt: START };
const presentFrom = (at: number) => ({
  joinedAt: at,
  presentSince: at,
  presentMs: 0,
  mark: null,
});

describe('the life of a session', () => {
  it('opens 10 minutes before the start and closes at the planned end', () => {
    const moments = [minute(-10) - 1, minute(-10), minute(60) - 1, minute(60)];
    expect(moments.map((at) => isOpenToJoin(scheduled, at))).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });

  it('runs for 3 hours from the earlier of the press and the planned start', () => {
    const endAfter = (pressedAt: number) =>
      autoEndAt({ ...live, startedAt: realStart(START, pressedAt) });
    expect(endAfter(minute(15))).toBe(minute(180));
    expect(endAfter(minute(-20))).toBe(minute(160));
  });

  it('offers a reminder, a place or "full", and the trainer none of them', () => {
    const base = {
      status: 'scheduled',
      startsAt: toIso(START),
      durationMin: 60,
      startedAt: null,
      trainerId: 'trainer',
      capacity: 1,
      taken: 0,
      own: null,
    } as Session;
    const full = { ...base, taken: 1 };
    const ticked = { joined: false, holdsPlace: true, credited: false };

    expect(joinOffer(base, 'me', minute(-11))).toBe('remind');
    expect(joinOffer(base, 'me', START)).toBe('join');
    expect(joinOffer(full, 'me', START)).toBe('full');
    expect(joinOffer({ ...full, own: ticked }, 'me', START)).toBe('join');
    expect(joinOffer(full, 'trainer', START)).toBe('lead');
    expect(joinOffer(base, 'me', minute(60))).toBe('ended');
  });

  it('lasts 5 to 180 minutes, and 60 when spontaneous', () => {
    const accepts = (durationMin: number) =>
      createSession.body.safeParse({
        title: 'HIIT',
        startsAt: toIso(START),
        durationMin,
      }).success;
    expect([4, 5, 180, 181].map(accepts)).toEqual([false, true, true, false]);
    expect(
      createSession.body.parse({ title: 'HIIT', spontaneous: true })
    ).toMatchObject({ durationMin: 60 });
  });
});

describe('credit', () => {
  it('needs half of the shorter of the planned and the real length', () => {
    expect(neededMs(live, minute(40))).toBe(20 * MINUTE_MS);
    expect(neededMs(live, minute(180))).toBe(30 * MINUTE_MS);
    expect(earnsCredit(presentFrom(minute(20)), live, minute(40))).toBe(true);
    expect(earnsCredit(presentFrom(minute(20) + 1), live, minute(40))).toBe(
      false
    );
  });

  it('follows the mark over the clock, and only the mark without a start', () => {
    const throughout = presentFrom(START);
    expect(earnsCredit({ ...throughout, mark: false }, live, minute(60))).toBe(
      false
    );
    expect(earnsCredit(throughout, scheduled, minute(60))).toBe(false);
    expect(
      earnsCredit({ ...throughout, mark: true }, scheduled, minute(60))
    ).toBe(true);
  });
});

describe('the class timer', () => {
  it('adds up its runs, and a second Start changes nothing', () => {
    const paused = pauseTimer(startTimer(RESET_TIMER, 1000), 6000);
    const again = startTimer(startTimer(paused, 10_000), 11_000);
    expect(elapsedAt(paused, 99_000)).toBe(5000);
    expect(elapsedAt(again, 12_000)).toBe(7000);
  });

  it('shows the right second on a phone whose clock is 90 s fast', () => {
    const phoneNow = START + 90_000;
    const offset = clockOffset(phoneNow - 100, START, phoneNow + 100);
    const timer = timerFromReading({
      running: true,
      elapsedMs: 20_000,
      serverTime: toIso(START),
    });
    expect(elapsedAt(timer, phoneNow + 1000 + offset)).toBe(21_000);
  });
});

describe('a weekly series', () => {
  const mondays = {
    weekdays: [1],
    localTime: '18:00',
    firstDate: '2027-03-22',
    lastDate: '2027-04-05',
  };
  const startsOf = (rule: typeof mondays, now = 0) =>
    occurrences(rule, 'Europe/Berlin', {
      from: '2027-01-01',
      through: '2027-12-31',
      now,
    }).map(({ startsAt }) => toIso(startsAt).slice(5, 16));

  it('keeps its wall-clock time across the clock change, up to its last date', () => {
    expect(startsOf(mondays)).toEqual([
      '03-22T17:00',
      '03-29T16:00',
      '04-05T16:00',
    ]);
  });

  it('has no session in the past', () => {
    expect(startsOf(mondays, START + 1)).toHaveLength(2);
  });

  it('runs once in an hour that the clock skips', () => {
    expect(startsOf({ ...mondays, weekdays: [7], localTime: '02:30' })).toEqual(
      ['03-28T01:30', '04-04T00:30']
    );
  });

  it('moves each session to its own week when the weekday changes', () => {
    const saturdays = ['2027-03-27', '2027-04-03'];
    const earlierMondays = ['2027-03-22', '2027-03-29', '2027-04-05'];
    expect([...rematchDays(saturdays, earlierMondays, -5).values()]).toEqual([
      '2027-03-22',
      '2027-03-29',
    ]);
  });

  it('clashes only with a class that it really overlaps', () => {
    const hour = { startsAt: START, durationMin: 60 };
    expect(overlaps(hour, { ...hour, startsAt: minute(59) })).toBe(true);
    expect(overlaps(hour, { ...hour, startsAt: minute(60) })).toBe(false);
  });
});
