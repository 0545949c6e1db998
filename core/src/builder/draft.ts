/** Edits to a path. Each returns a new value and shares what it did not change. */
import { LIMITS } from '../api/limits';
import { movementKey } from '../paths/movements';
import {
  type ExerciseInput,
  type PathInput,
  pathInput,
  type StageInput,
} from '../paths/schemas';
import { timingOf } from './timings';

export const PROPOSED_GATE_STARS = 3;

interface Part {
  id: string;
}

export function moved<T>(items: T[], from: number, to: number): T[] {
  const rest = [...items];
  const taken = rest.splice(from, 1);
  rest.splice(Math.max(0, to), 0, ...taken);
  return rest;
}

export function inserted<T>(items: T[], index: number, item: T): T[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

export function without<T extends Part>(items: T[], id: string): T[] {
  return items.filter((item) => item.id !== id);
}

export function patched<T extends Part>(
  items: T[],
  id: string,
  change: Partial<T>
): T[] {
  return items.map((item) => (item.id === id ? { ...item, ...change } : item));
}

/**
 * An exercise without what the library owns. A video key that came along would
 * be saved as the entry's video, and undo a change made since it was read.
 */
export function exerciseDraftOf(exercise: ExerciseInput): ExerciseInput {
  return { id: exercise.id, name: exercise.name, ...timingOf(exercise) };
}

function withExercises(
  path: PathInput,
  change: (exercise: ExerciseInput) => ExerciseInput
): PathInput {
  const stages = path.stages.map((stage) => ({
    ...stage,
    exercises: stage.exercises.map(change),
  }));
  return { ...path, stages };
}

export function draftOf(path: PathInput): PathInput {
  return withExercises(path, exerciseDraftOf);
}

/** Follows a library entry's new name; the old one would create a second entry. */
export function withRenamedMovement(
  path: PathInput,
  from: string,
  to: string
): PathInput {
  return withExercises(path, (exercise) =>
    movementKey(exercise.name) === movementKey(from)
      ? { ...exercise, name: to }
      : exercise
  );
}

/** Follows renamings made on another device, which the saved path shows. */
export function withNamesOf(path: PathInput, saved: PathInput): PathInput {
  const exercises = saved.stages.flatMap((stage) => stage.exercises);
  const names = new Map(exercises.map(({ id, name }) => [id, name]));
  return withExercises(path, (exercise) => ({
    ...exercise,
    name: names.get(exercise.id) ?? exercise.name,
  }));
}

/** Whether saving `draft` would give `saved`, apart from the revision. */
export function isSavedAs(draft: PathInput, saved: PathInput): boolean {
  const content = (path: PathInput): string =>
    JSON.stringify(pathInput.safeParse({ ...draftOf(path), revision: 0 }).data);
  return content(draft) === content(saved);
}

export function copyOfEntry(
  entry: StageInput,
  newId: () => string
): StageInput {
  const exercises = entry.exercises.map((exercise) => ({
    ...exerciseDraftOf(exercise),
    id: newId(),
  }));
  return { ...entry, id: newId(), exercises };
}

export function copyOfPath(
  path: PathInput,
  title: string,
  newId: () => string
): PathInput {
  return {
    id: newId(),
    revision: 0,
    title: title.slice(0, LIMITS.titleChars).replace(/\p{Cs}$/u, ''),
    published: false,
    stages: path.stages.map((entry) => copyOfEntry(entry, newId)),
  };
}
