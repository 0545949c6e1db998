import { randomUUID } from 'node:crypto';

import type {
  ExerciseInput,
  PathInput,
  StageInput,
} from '../../src/paths/schemas';
import type { Completion } from '../../src/rewards/completions';
import { completionsOf } from '../../src/rewards/playThrough';

export function anExercise(
  overrides: Partial<ExerciseInput> = {}
): ExerciseInput {
  const id = randomUUID();
  return { id, name: 'Squat', mode: 'reps', sets: 1, reps: 10, ...overrides };
}

/** Three exercises, so 80 XP under the default rewards. */
export function aStage(overrides: Partial<StageInput> = {}): StageInput {
  const exercises = ['Squat', 'Push-up', 'Lunge'].map((name) =>
    anExercise({ name })
  );
  return {
    id: randomUUID(),
    kind: 'stage',
    title: 'Stage',
    exercises,
    ...overrides,
  };
}

export function aGate(overrides: Partial<StageInput> = {}): StageInput {
  return aStage({ kind: 'gate', title: 'Gate', exercises: [], ...overrides });
}

export function aPath(
  stages: StageInput[] = [aStage(), aStage()],
  overrides: Partial<PathInput> = {}
): PathInput {
  const id = randomUUID();
  return {
    id,
    revision: 0,
    title: 'Path',
    published: true,
    stages,
    ...overrides,
  };
}

/** The completions of one new run through the entry at `index`. */
export function aRun(
  path: PathInput,
  index: number,
  at: number | string
): Completion[] {
  const stage = path.stages[index]!;
  const play = { path, stage, runId: randomUUID(), at: new Date(at).getTime() };
  return completionsOf(play).map((work) => ({ ...work, id: randomUUID() }));
}
