/**
 * The workout timer: a pure function of the exercise, the time elapsed and the
 * member's taps. Nothing counts ticks, so a late or missed one changes nothing.
 */
import type { ExerciseInput } from '../paths/schemas';

export const READY_MS = 5000;
export const NUDGE_MS = 15_000;

export type Timing = Pick<
  ExerciseInput,
  'mode' | 'sets' | 'workSec' | 'restSec' | 'reps'
>;

export type Phase = 'ready' | 'work' | 'rest' | 'done';

/** What the member's taps made of a phase's length, in ms, by phase index. */
export type Taps = Record<number, number>;

export interface TimerOptions {
  /** Count down to the first set. */
  getReady?: boolean;
  /** Rest after the last set too, because another exercise follows. */
  restAfter?: boolean;
  taps?: Taps;
}

export interface Span {
  index: number;
  phase: Phase;
  /** From 1. A rest carries the number of the set before it. */
  set: number;
  startMs: number;
  /** Infinity while only a tap can end it, and for `done`. */
  lengthMs: number;
}

export interface Reading extends Span {
  /** Time spent in this phase. */
  spentMs: number;
  /** As a countdown shows it, rounded up. Null where nothing counts down. */
  secondsLeft: number | null;
  /** When the last set ended, once it has. */
  finishedMs: number | null;
}

/** Every phase of an exercise, in order, ending with `done`. */
export function spansOf(
  { mode, sets, workSec, restSec }: Timing,
  { getReady, restAfter, taps = {} }: TimerOptions = {}
): Span[] {
  const spans: Span[] = [];
  let startMs = 0;
  const add = (phase: Phase, set: number, plannedMs: number): void => {
    const index = spans.length;
    const lengthMs = taps[index] ?? plannedMs;
    spans.push({ index, phase, set, startMs, lengthMs });
    startMs += lengthMs;
  };

  if (getReady) add('ready', 1, READY_MS);
  for (let set = 1; set <= sets; set += 1) {
    add('work', set, mode === 'timed' && workSec ? workSec * 1000 : Infinity);
    if (restSec && (set < sets || restAfter)) add('rest', set, restSec * 1000);
  }
  add('done', sets, Infinity);
  return spans;
}

/** Without taps, as in a class, a rep exercise is one open phase that counts up. */
export function readTimer(
  timing: Timing,
  elapsedMs: number,
  options?: TimerOptions
): Reading {
  const at = Math.max(0, elapsedMs);
  const spans = spansOf(timing, options);
  const span = spans.reduce((found, next) =>
    next.startMs <= at ? next : found
  );
  const lastSet = spans.reduce((found, next) =>
    next.phase === 'work' ? next : found
  );
  const spentMs = at - span.startMs;
  const leftMs = span.lengthMs - spentMs;
  return {
    ...span,
    spentMs,
    secondsLeft: leftMs === Infinity ? null : Math.ceil(leftMs / 1000),
    finishedMs:
      span.index > lastSet.index ? lastSet.startMs + lastSet.lengthMs : null,
  };
}

/** Done, or skip: the phase ends at this reading. */
export function withPhaseEnded(taps: Taps, reading: Reading): Taps {
  return reading.phase === 'done'
    ? taps
    : { ...taps, [reading.index]: reading.spentMs };
}

/** More or less time. Taking more than is left ends the phase, and no more. */
export function withNudge(taps: Taps, reading: Reading, byMs: number): Taps {
  if (reading.secondsLeft === null) return taps;
  const lengthMs = Math.max(reading.spentMs, reading.lengthMs + byMs);
  return { ...taps, [reading.index]: lengthMs };
}

/** How long the digits stay as they are: when to read the timer next. */
export function msUntilChange({ lengthMs, spentMs }: Reading): number {
  return lengthMs === Infinity
    ? 1000 - (spentMs % 1000)
    : (lengthMs - spentMs) % 1000 || 1000;
}
