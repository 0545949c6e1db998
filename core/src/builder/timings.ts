import type { ExerciseInput, Unit } from '../paths/schemas';

export type ExerciseTiming = Pick<
  ExerciseInput,
  'mode' | 'sets' | 'workSec' | 'restSec' | 'reps'
>;

export function timed(
  sets: number,
  workSec: number | null,
  restSec: number | null
): ExerciseTiming {
  return { mode: 'timed', sets, workSec, restSec, reps: null };
}

export function counted(
  sets: number,
  reps: number | null,
  restSec: number | null
): ExerciseTiming {
  return { mode: 'reps', sets, workSec: null, restSec, reps };
}

export const TIMING_PRESETS = {
  tabata: timed(8, 20, 10),
  fortyTwenty: timed(3, 40, 20),
  threeByTen: counted(3, 10, 60),
} as const;

/** Only the fields that its mode uses, each of them present. */
export function timingOf(exercise: ExerciseTiming): ExerciseTiming {
  const { mode, sets, restSec = null, workSec = null, reps = null } = exercise;
  return mode === 'timed'
    ? timed(sets, workSec, restSec)
    : counted(sets, reps, restSec);
}

export function withMode(
  timing: ExerciseTiming,
  mode: ExerciseTiming['mode']
): ExerciseTiming {
  const { workSec, reps } = timing;
  return timingOf({
    ...timing,
    mode,
    workSec: workSec ?? 30,
    reps: reps ?? 10,
  });
}

/** What an exercise starts with when it is added in one tap. */
export function proposedTiming(unit?: Unit | null): ExerciseTiming {
  return unit === 'sec' ? timed(3, 30, 20) : TIMING_PRESETS.threeByTen;
}
