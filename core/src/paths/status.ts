import { levelOf, xpForLevel } from '../rewards/levels';
import type { PathInput, StageInput, StageStatus } from './schemas';

/** What a member has reached on one path, by stage id. It only ever grows. */
export type PathProgress = Record<string, 'available' | 'completed'>;

/** Everything that decides a status. A `Standing` is one. */
export interface Climber {
  xp: number;
  progress: Record<string, PathProgress>;
}

export interface EntryState<S extends StageInput = StageInput> {
  stage: S;
  status: StageStatus;
  /** Entries still to complete: the one before a stage, all before a gate. */
  entriesMissing: number;
  /** XP still to earn for a gate's level. */
  xpMissing: number;
}

/** The state of each entry of a path for one member, in order. */
export function entryStates<S extends StageInput>(
  path: { id: string; stages: S[] },
  { xp, progress }: Climber
): EntryState<S>[] {
  const reached = progress[path.id] ?? {};
  let earlierOpen = 0;
  let previousOpen = 0;

  return path.stages.map((stage) => {
    const isGate = stage.kind === 'gate';
    const minLevel = (isGate && stage.minLevel) || 1;
    const entriesMissing = isGate ? earlierOpen : previousOpen;
    const xpMissing = levelOf(xp) < minLevel ? xpForLevel(minLevel) - xp : 0;
    const earned = entriesMissing === 0 && xpMissing === 0;
    const status = reached[stage.id] ?? (earned ? 'available' : 'locked');

    previousOpen = status === 'completed' ? 0 : 1;
    earlierOpen += previousOpen;
    return { stage, status, entriesMissing, xpMissing };
  });
}

/** The gate that paying can open now: the first locked one, if it has a cost. */
export function buyableGate<S extends StageInput>(
  states: EntryState<S>[]
): S | undefined {
  const gate = states.find(
    ({ stage, status }) => stage.kind === 'gate' && status === 'locked'
  )?.stage;
  return (gate?.unlockCostStars ?? gate?.unlockCostHearts) == null
    ? undefined
    : gate;
}

export function withStageStatus<C extends Climber>(
  climber: C,
  pathId: string,
  stageId: string,
  status: PathProgress[string]
): C {
  const reached = { ...climber.progress[pathId], [stageId]: status };
  return { ...climber, progress: { ...climber.progress, [pathId]: reached } };
}

/** Writes down what is available now, so that no later edit can lock it again. */
export function withReachedStages<C extends Climber>(
  climber: C,
  paths: PathInput[]
): C {
  let result = climber;
  for (const path of paths) {
    for (const { stage, status } of entryStates(path, result)) {
      if (status === 'available' && !result.progress[path.id]?.[stage.id]) {
        result = withStageStatus(result, path.id, stage.id, status);
      }
    }
  }
  return result;
}
