import { cueBetween } from '@gym/core/workout/cues';
import {
  msUntilChange,
  type Reading,
  readTimer,
  type Timing,
  withNudge,
  withPhaseEnded,
} from '@gym/core/workout/timer';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

const intervals: Timing = { mode: 'timed', sets: 3, workSec: 30, restSec: 10 };
const squats: Timing = { mode: 'reps', sets: 2, reps: 8, restSec: 60 };

describe('the workout timer', () => {
  it('wakes in the right set at the right second, with no burst of cues', () => {
    const asleep = readTimer(intervals, 5000);
    const awake = readTimer(intervals, 95_000);
    expect(awake).toMatchObject({ phase: 'work', set: 3, secondsLeft: 15 });
    expect(cueBetween(asleep, awake)).toBeNull();
  });

  it('ends on the first tick at or after its end, however slow the ticks', () => {
    const long: Timing = { mode: 'timed', sets: 1, workSec: 600 };
    let elapsed = 0;
    while (readTimer(long, elapsed).phase !== 'done') elapsed += 1013;
    expect(elapsed).toBe(Math.ceil(600_000 / 1013) * 1013);
    expect(readTimer(long, 599_999).secondsLeft).toBe(1);
    expect(readTimer(long, 600_000).finishedMs).toBe(600_000);
  });

  it('sounds 3-2-1 and each phase once', () => {
    const short: Timing = { mode: 'timed', sets: 2, workSec: 5, restSec: 5 };
    const heard = [];
    let before: Reading | null = null;
    for (let elapsed = 0; elapsed < 25_000; elapsed += 130) {
      const now = readTimer(short, elapsed, { getReady: true });
      heard.push(cueBetween(before, now));
      before = now;
    }
    const counted = ['ready', 'work', 'rest', 'work'].flatMap((phase) => [
      phase,
      ...Array(3).fill('count'),
    ]);
    expect(heard.filter(Boolean)).toEqual([...counted, 'done']);
  });

  it('holds a rep set until Done, then times the rest', () => {
    const lifting = readTimer(squats, 200_000);
    expect(lifting).toMatchObject({ set: 1, secondsLeft: null });
    expect(lifting.spentMs).toBe(200_000);

    const taps = withPhaseEnded({}, lifting);
    expect(readTimer(squats, 220_000, { taps })).toMatchObject({
      phase: 'rest',
      secondsLeft: 40,
      finishedMs: null,
    });
  });

  it('gives or takes 15 s from one phase only', () => {
    const resting = readTimer(intervals, 32_000);
    const more = withNudge({}, resting, 15_000);
    expect(readTimer(intervals, 32_000, { taps: more }).secondsLeft).toBe(23);

    const less = withNudge({}, resting, -15_000);
    expect(readTimer(intervals, 32_000, { taps: less })).toMatchObject({
      phase: 'work',
      set: 2,
      secondsLeft: 30,
    });
  });

  it('asks to be read again exactly when the digits change', () => {
    const digits = (elapsed: number) => {
      const { index, secondsLeft } = readTimer(intervals, elapsed);
      return [index, secondsLeft];
    };
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 109_999 }), (elapsed) => {
        const wait = msUntilChange(readTimer(intervals, elapsed));
        expect(digits(elapsed + wait - 1)).toEqual(digits(elapsed));
        expect(digits(elapsed + wait)).not.toEqual(digits(elapsed));
      }),
      { seed: 7 }
    );
  });
});
