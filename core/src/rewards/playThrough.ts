import type { PathInput, StageInput } from '../paths/schemas';
import { toIso } from '../time/days';
import type { Account, Rulebook } from './account';
import { applyCompletion, type Completion } from './completions';

interface Play {
  path: PathInput;
  stage: StageInput;
  runId: string;
  at: number;
}

/** The completions of one whole run, still without ids of their own. */
export function completionsOf({
  path,
  stage,
  runId,
  at,
}: Play): Omit<Completion, 'id'>[] {
  const exerciseIds = stage.exercises.map((exercise) => exercise.id);
  return (exerciseIds.length > 0 ? exerciseIds : [null]).map((exerciseId) => ({
    runId,
    pathId: path.id,
    revision: path.revision,
    stageId: stage.id,
    exerciseId,
    completedAt: toIso(at),
  }));
}

/** The account as it would be after finishing a stage: for previews and forecasts. */
export function playThrough(
  start: Account,
  rules: Rulebook,
  play: Play
): Account {
  const judge = { rules, now: play.at, findRevision: () => play.path };
  return completionsOf(play).reduce((account, work) => {
    const verdict = applyCompletion(account, { ...work, id: '' }, judge);
    return verdict.refusal ? account : verdict.account;
  }, start);
}
