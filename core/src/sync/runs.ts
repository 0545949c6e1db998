import type { OpenRun } from '../rewards/api';
import type { Badge } from '../rewards/badges';
import type { Measure } from '../rewards/bests';
import type { Reward } from '../rewards/ledger';
import { type NewBest, newBestOf } from './bests';
import type { Training } from './predict';

export function openRunOf(
  { openRuns }: Pick<Training, 'openRuns'>,
  pathId: string,
  stageId: string
): OpenRun | undefined {
  return openRuns.find(
    (run) => run.pathId === pathId && run.stageId === stageId
  );
}

export interface Recap {
  rewards: Reward[];
  badges: Badge[];
  bests: NewBest[];
  /** By exercise id. */
  values: Record<string, Measure | null>;
}

/** What this phone recorded in a run, whether or not the server has it yet. */
export function recapOf(training: Training, runId: string): Recap {
  const logs = training.logs.filter((log) => log.runId === runId);
  const badgeIds = logs.flatMap((log) => log.badgeIds);
  return {
    rewards: logs.flatMap((log) => log.rewards),
    badges: training.rules.badges.filter(({ id }) => badgeIds.includes(id)),
    bests: logs.flatMap((log) => newBestOf(log) ?? []),
    values: Object.fromEntries(
      logs.map((log) => [log.exerciseId, log.measure])
    ),
  };
}
