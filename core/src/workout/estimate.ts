import { type Reading, spansOf, type TimerOptions, type Timing } from './timer';

const SEC_PER_REP = 3;
const USUAL_REPS = 10;

/** A timed exercise needs a countdown, unless the rest before it was one. */
export function needsGetReady(timing: Timing, previous?: Timing): boolean {
  return timing.mode === 'timed' && !previous?.restSec;
}

/** Timed sets stay as they are; rep sets are reckoned at a steady pace. */
function paced(timing: Timing): Timing {
  if (timing.mode === 'timed') return timing;
  const workSec = (timing.reps ?? USUAL_REPS) * SEC_PER_REP;
  return { ...timing, mode: 'timed', workSec };
}

/** With a reading, only what is left from there. */
export function exerciseSeconds(
  timing: Timing,
  options?: TimerOptions,
  { index, spentMs }: Pick<Reading, 'index' | 'spentMs'> = {
    index: 0,
    spentMs: 0,
  }
): number {
  const spans = spansOf(paced(timing), options).slice(index, -1);
  const totalMs = spans.reduce((sum, { lengthMs }) => sum + lengthMs, 0);
  // A draft may still lack its work time.
  if (totalMs === Infinity) return 0;
  return (totalMs - Math.min(spentMs, spans[0]?.lengthMs ?? 0)) / 1000;
}

/** How long the player takes over these exercises, when they follow `before`. */
export function stageSeconds(exercises: Timing[], before?: Timing): number {
  return exercises.reduce(
    (sum, timing, index) =>
      sum +
      exerciseSeconds(timing, {
        getReady: needsGetReady(timing, exercises[index - 1] ?? before),
        restAfter: index < exercises.length - 1,
      }),
    0
  );
}

/** For "about 4 min": rounded, and never 0 for a stage with exercises. */
export function stageMinutes(exercises: Timing[]): number {
  const atLeast = Math.min(1, exercises.length);
  return Math.max(atLeast, Math.round(stageSeconds(exercises) / 60));
}
