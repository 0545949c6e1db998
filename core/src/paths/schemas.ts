import * as z from 'zod';

import { id, price, title } from '../api/fields';
import { LIMITS } from '../api/limits';

export const UNITS = ['kg', 'reps', 'sec'] as const;
export const unit = z.enum(UNITS);
export type Unit = z.output<typeof unit>;

const timerSec = z.int().min(LIMITS.minTimerSec).max(LIMITS.maxTimerSec);

const exerciseFields = z.object({
  id,
  name: title,
  mode: z.enum(['timed', 'reps']),
  sets: z.int().min(1).max(LIMITS.sets),
  workSec: timerSec.nullish(),
  restSec: timerSec.nullish(),
  reps: z.int().min(1).max(LIMITS.reps).nullish(),
  /** When saved, it becomes the video of the library entry, for every use. */
  videoKey: id.nullish(),
});

export const exerciseInput = exerciseFields.refine(
  ({ mode, workSec }) => mode === 'reps' || workSec != null,
  { path: ['workSec'], error: 'required' }
);
export type ExerciseInput = z.output<typeof exerciseInput>;

/** An exercise together with what its library entry (a movement) adds. */
export const exercise = exerciseFields.extend({
  movementId: id,
  instructions: z.string().nullable(),
  unit: unit.nullable(),
  lowerIsBetter: z.boolean(),
});
export type Exercise = z.output<typeof exercise>;

export const stageInput = z.object({
  id,
  kind: z.enum(['stage', 'gate']),
  title,
  minLevel: z.int().min(0).max(LIMITS.gateLevel).nullish(),
  unlockCostStars: price.nullish(),
  unlockCostHearts: price.nullish(),
  exercises: z.array(exerciseInput).max(LIMITS.exercisesPerStage),
});
export type StageInput = z.output<typeof stageInput>;

export const stage = stageInput.extend({ exercises: z.array(exercise) });
export type Stage = z.output<typeof stage>;

const pathFields = z.object({
  id,
  /** When saving: the revision being replaced, 0 for a new path. */
  revision: z.int32().min(0),
  title,
  published: z.boolean(),
  stages: z.array(stageInput).max(LIMITS.entriesPerPath),
});
export type PathInput = z.output<typeof pathFields>;

/** The ids of a path's stages and exercises. */
export function partIdsOf({ stages }: Pick<PathInput, 'stages'>): string[] {
  return stages.flatMap((entry) => [
    entry.id,
    ...entry.exercises.map((item) => item.id),
  ]);
}

export const pathInput = pathFields.superRefine((draft, context) => {
  const report = (message: string, ...path: (string | number)[]): void =>
    context.addIssue({ code: 'custom', message, path: ['stages', ...path] });

  const ids = partIdsOf(draft);
  if (new Set(ids).size < ids.length) report('duplicate_id');
  if (ids.length - draft.stages.length > LIMITS.exercisesPerPath) {
    report('too_many_exercises');
  }
  if (!draft.published) return;

  if (draft.stages.length === 0) report('needs_stage');
  if (draft.stages[0]?.kind === 'gate') report('starts_with_gate', 0, 'kind');
  draft.stages.forEach(({ kind, exercises }, index) => {
    if (kind === 'stage' && exercises.length === 0) {
      report('needs_exercise', index, 'exercises');
    }
  });
});

export const path = pathFields.extend({ stages: z.array(stage) });
export type Path = z.output<typeof path>;

export const stageStatus = z.enum(['locked', 'available', 'completed']);
export type StageStatus = z.output<typeof stageStatus>;
