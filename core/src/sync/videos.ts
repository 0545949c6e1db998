import type { Exercise, Path } from '../paths/schemas';
import { entryStates } from '../paths/status';
import { nextUp } from './nextUp';
import type { Training } from './predict';

const ENTRIES_AHEAD = 3;
const PATHS_AHEAD = 3;

export function videoKeysOf(parts: { exercises: Exercise[] }[]): string[] {
  const keys = parts.flatMap(({ exercises }) =>
    exercises.flatMap(({ videoKey }) => videoKey ?? [])
  );
  return [...new Set(keys)];
}

/** Every video that the member could still be shown. */
export function videosInUse({ rules, openRuns }: Training): string[] {
  return videoKeysOf([
    ...openRuns,
    ...rules.paths.flatMap(({ stages }) => stages),
  ]);
}

/** The videos of the next few stages, most urgent first. */
export function videosAhead(
  training: Training,
  exceptPathIds: string[]
): string[] {
  const { rules, standing, openRuns } = training;
  const currentId = nextUp(training)?.pathId;
  const entriesAhead = (path: Path): Path['stages'] =>
    entryStates(path, standing)
      .filter(({ status }) => status !== 'completed')
      .slice(0, ENTRIES_AHEAD)
      .map(({ stage }) => stage);
  const ahead = [
    ...rules.paths.filter(({ id }) => id === currentId),
    ...rules.paths.filter(({ id }) => id !== currentId),
  ]
    .filter(({ id }) => !exceptPathIds.includes(id))
    .map(entriesAhead)
    .filter((stages) => stages.length > 0)
    .slice(0, PATHS_AHEAD);
  return videoKeysOf([
    ...openRuns.filter(({ pathId }) => !exceptPathIds.includes(pathId)),
    ...ahead.flat(),
  ]);
}
