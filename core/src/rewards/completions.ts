import * as z from 'zod';

import { id, instant } from '../api/fields';
import { type PathInput, unit } from '../paths/schemas';
import {
  entryStates,
  withReachedStages,
  withStageStatus,
} from '../paths/status';
import { dayOf } from '../time/days';
import {
  type Account,
  countActiveDay,
  post,
  type Posting,
  type Rulebook,
  settle,
  withStanding,
} from './account';
import { isRunOpen, type Run, type Standing } from './standing';

export const completion = z.object({
  id,
  runId: id,
  pathId: id,
  revision: z.int32(),
  stageId: id,
  /** Null passes a gate that has no exercises. */
  exerciseId: id.nullable(),
  completedAt: instant,
  /** Unbounded here: a value out of range is dropped, and the work counts. */
  value: z.number().nullish(),
  unit: unit.nullish(),
});
export type Completion = z.output<typeof completion>;

export const completionRefusal = z.enum([
  'stage_locked',
  'not_found',
  'invalid_input',
]);
export type CompletionRefusal = z.output<typeof completionRefusal>;

export interface Judge {
  rules: Rulebook;
  now: number;
  /** A published revision that this member may have had. */
  findRevision: (pathId: string, revision: number) => PathInput | undefined;
}

export type Verdict =
  | { refusal: CompletionRefusal }
  | { refusal?: undefined; account: Account; run: Run; at: number };

function beginRun(
  standing: Standing,
  work: Completion,
  path: PathInput | undefined
): Run | CompletionRefusal {
  const entry =
    path &&
    entryStates(path, standing).find(({ stage }) => stage.id === work.stageId);
  if (!entry) return 'not_found';
  if (entry.status === 'locked') return 'stage_locked';
  return {
    id: work.runId,
    pathId: work.pathId,
    revision: work.revision,
    stageId: work.stageId,
    exerciseIds: entry.stage.exercises.map((exercise) => exercise.id),
    completedExerciseIds: [],
    lastAt: 0,
  };
}

function misfit(run: Run, work: Completion): CompletionRefusal | undefined {
  if (run.pathId !== work.pathId || run.stageId !== work.stageId) {
    return 'invalid_input';
  }
  if (work.exerciseId === null) {
    return run.exerciseIds.length > 0 ? 'invalid_input' : undefined;
  }
  return run.exerciseIds.includes(work.exerciseId) ? undefined : 'not_found';
}

/** A repeat pays half the XP, within the day's cap, and nothing else. */
function payRepeat(
  account: Account,
  rules: Rulebook,
  { reason, xp = 0, at, label }: Posting
): Account {
  const day = dayOf(at, rules.timeZone);
  const { repeatXp } = account.standing;
  const paid = repeatXp[day] ?? 0;
  const room = (rules.rewardConfig.repeatXpDailyCap ?? Infinity) - paid;
  const half = Math.max(0, Math.min(Math.floor(xp / 2), room));
  const counted = withStanding(account, {
    repeatXp: { ...repeatXp, [day]: paid + half },
  });
  return post(counted, rules, { reason, xp: half, at, label });
}

function withCompleted(
  account: Account,
  run: Run,
  path: PathInput | undefined
): Account {
  const { pathId, stageId } = run;
  const done = withStageStatus(account.standing, pathId, stageId, 'completed');
  return { ...account, standing: withReachedStages(done, path ? [path] : []) };
}

/** `run` already holds the exercise. */
function payExercise(
  before: Account,
  { run, exerciseId, at }: { run: Run; exerciseId: string; at: number },
  path: PathInput | undefined,
  { rules, now }: Judge
): Account {
  const { xpPerExercise, xpPerStage, starsPerStage } = rules.rewardConfig;
  const { progress, runs } = before.standing;
  const isRepeat = progress[run.pathId]?.[run.stageId] === 'completed';
  const pay = isRepeat ? payRepeat : post;
  const stage = path?.stages.find((entry) => entry.id === run.stageId);

  let account = withStanding(before, { runs: { ...runs, [run.id]: run } });
  account = pay(account, rules, {
    reason: 'exercise',
    xp: xpPerExercise,
    at,
    label: stage?.exercises.find((each) => each.id === exerciseId)?.name,
  });
  if (isRunOpen(run)) return account;

  account = pay(account, rules, {
    reason: 'stage',
    xp: xpPerStage,
    stars: starsPerStage,
    at: run.lastAt,
    label: stage?.title,
  });
  if (!isRepeat) {
    const stagesCompleted = account.standing.stagesCompleted + 1;
    account = withStanding(withCompleted(account, run, path), {
      stagesCompleted,
    });
  }
  return countActiveDay(account, rules, { at: run.lastAt, now });
}

/**
 * Judges one finished exercise, the same way on the phone and on the server.
 * Within a run an exercise pays once, however often it is sent.
 */
export function applyCompletion(
  account: Account,
  work: Completion,
  judge: Judge
): Verdict {
  const { standing } = account;
  const known = standing.runs[work.runId];
  const path = judge.findRevision(work.pathId, (known ?? work).revision);
  const run = known ?? beginRun(standing, work, path);
  if (typeof run === 'string') return { refusal: run };
  const refusal = misfit(run, work);
  if (refusal) return { refusal };

  const { exerciseId } = work;
  const doneAt = Math.min(Date.parse(work.completedAt), judge.now);
  const at = Math.max(doneAt, standing.joinedAt);
  if (exerciseId === null) {
    const passed = settle(withCompleted(account, run, path), judge.rules);
    return { account: passed, run, at };
  }
  if (run.completedExerciseIds.includes(exerciseId)) {
    return { account, run, at };
  }

  const advanced = {
    ...run,
    completedExerciseIds: [...run.completedExerciseIds, exerciseId],
    lastAt: Math.max(run.lastAt, at),
  };
  const step = { run: advanced, exerciseId, at };
  const paid = payExercise(account, step, path, judge);
  return { account: paid, run: advanced, at };
}
