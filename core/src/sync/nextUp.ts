import type { Exercise, Path } from '../paths/schemas';
import { entryStates } from '../paths/status';
import type { Training } from './predict';

/** Something that the member can play now. */
export interface NextUp {
  pathId: string;
  stageId: string;
  pathTitle: string;
  stageTitle: string;
  exercises: Exercise[];
  /** How many of them an open run holds. */
  done: number;
}

function availableIn(path: Path, { standing }: Training): NextUp[] {
  return entryStates(path, standing)
    .filter(({ status }) => status === 'available')
    .map(({ stage }) => ({
      pathId: path.id,
      stageId: stage.id,
      pathTitle: path.title,
      stageTitle: stage.title,
      exercises: stage.exercises,
      done: 0,
    }));
}

/**
 * Work under way first, then the path last trained on this phone, then the
 * other paths that the member has begun, then the rest in the studio's order.
 */
export function nextUp(training: Training): NextUp | undefined {
  const [run] = training.openRuns;
  if (run) return { ...run, done: run.completedExerciseIds.length };

  const { rules, standing, logs } = training;
  const isBegun = ({ id }: Path): boolean =>
    Object.values(standing.progress[id] ?? {}).includes('completed');
  return [
    ...rules.paths.filter(({ id }) => id === logs.at(-1)?.pathId),
    ...rules.paths.filter(isBegun),
    ...rules.paths,
  ].flatMap((path) => availableIn(path, training))[0];
}
