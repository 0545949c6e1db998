import type { Phase, Reading } from './timer';

/** The start of a phase, or one of the last three seconds before the next. */
export type Cue = Phase | 'count';

const COUNT_FROM_SEC = 3;

/** A phase that began longer ago began while nobody was listening. */
export const FRESH_MS = 1500;

/**
 * What to sound on going from one reading to the next. It is never more than
 * one cue, so waking up plays no burst of missed ones.
 */
export function cueBetween(before: Reading | null, now: Reading): Cue | null {
  if (before?.index !== now.index || now.spentMs < before.spentMs - FRESH_MS) {
    return now.spentMs < FRESH_MS ? now.phase : null;
  }
  const { secondsLeft } = now;
  const counts = secondsLeft !== null && secondsLeft <= COUNT_FROM_SEC;
  return counts && secondsLeft !== before.secondsLeft ? 'count' : null;
}
