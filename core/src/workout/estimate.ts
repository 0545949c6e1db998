import { READY_MS, spansOf, type Timing } from './timer';

const SEC_PER_REP = 3;
const USUAL_REPS = 10;

/** A timed exercise needs a countdown, unless the rest before it was one. */
export function needsGetReady(timing: Timing, previous?: Timing): boolean {
  return timing.mode === 'timed' && !previous?.restSec;
}

/** Exact for timed sets; rep sets are reckoned at a steady pace. */
export function exerciseSeconds(timing: Timing, restAfter = false): number {
  const workSec =
    timing.mode === 'reps'
      ? (timing.reps ?? USUAL_REPS) * SEC_PER_REP
      : (timing.workSec ?? 0);
  const spans = spansOf({ ...timing, mode: 'timed', workSec }, { restAfter });
  const endMs = spans.at(-1)?.startMs ?? 0;
  // A draft may still lack its work time.
  return endMs === Infinity ? 0 : endMs / 1000;
}

/** How long the player takes over these exercises. */
export function stageSeconds(exercises: Timing[]): number {
  return exercises.reduce(
    (sum, timing, index) =>
      sum +
      (needsGetReady(timing, exercises[index - 1]) ? READY_MS / 1000 : 0) +
      exerciseSeconds(timing, index < exercises.length - 1),
    0
  );
}

/** For "about 4 min": rounded, and never 0 for a stage with exercises. */
export function stageMinutes(exercises: Timing[]): number {
  const atLeast = Math.min(1, exercises.length);
  return Math.max(atLeast, Math.round(stageSeconds(exercises) / 60));
}
