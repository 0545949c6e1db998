import type { Exercise, StageStatus } from '@gym/core/paths/schemas';
import { entryStates } from '@gym/core/paths/status';
import { type Amounts, totalOf } from '@gym/core/rewards/ledger';
import { playThrough } from '@gym/core/rewards/playThrough';
import type { Training } from '@gym/core/sync/predict';
import { openRunOf } from '@gym/core/sync/runs';

export interface Briefing {
  title: string;
  pathTitle: string;
  exercises: Exercise[];
  doneIds: string[];
  pays: Amounts;
  status: StageStatus | 'begun';
}

/** An open run comes first: it outlives edits to its stage, and its removal. */
export function briefingOf(
  training: Training,
  { pathId, stageId }: { pathId: string; stageId: string },
  now: number
): Briefing | null {
  const { standing, rules } = training;
  const run = openRunOf(training, pathId, stageId);
  const path = rules.paths.find(({ id }) => id === pathId);
  const entry =
    path &&
    entryStates(path, standing).find(({ stage }) => stage.id === stageId);
  const facts = run
    ? { ...run, title: run.stageTitle, status: 'begun' as const }
    : entry && { ...entry.stage, pathTitle: path.title, status: entry.status };
  if (!facts) return null;

  // Alone on its path a stage is open, so a locked one also shows its pay.
  const { title, pathTitle, exercises, status } = facts;
  const stage = { id: stageId, kind: 'stage' as const, title, exercises };
  const { entries } = playThrough({ standing, entries: [] }, rules, {
    path: { id: pathId, revision: 0, title, published: true, stages: [stage] },
    stage,
    runId: run?.id ?? '',
    at: now,
  });
  const doneIds = run?.completedExerciseIds ?? [];
  return {
    title,
    pathTitle,
    exercises,
    doneIds,
    status,
    pays: totalOf(entries),
  };
}
