import type { Path } from '@gym/core/paths/schemas';
import type { CompletionResult } from '@gym/core/rewards/api';
import { measureOf } from '@gym/core/rewards/bests';
import {
  applyCompletion,
  type Completion,
} from '@gym/core/rewards/completions';
import type { Membership } from '@gym/core/studios/schemas';
import { toIso } from '@gym/core/time/days';

import type { Db } from '../db/database';
import { revisionFinder } from '../paths/revisions';
import { type AccountView, updateAccount } from './accountStore';
import type { AccountChange, ExerciseLog } from './saveAccount';

/** A malformed item keeps only its id. */
type Item = Completion | { id: string };

function isWellFormed(item: Item): item is Completion {
  return 'runId' in item;
}

function logOf(
  work: Completion,
  path: Path | undefined,
  loggedAt: string
): ExerciseLog | undefined {
  const exercise = path?.stages
    .find((stage) => stage.id === work.stageId)
    ?.exercises.find(({ id }) => id === work.exerciseId);
  if (!exercise) return undefined;
  const { id: exerciseId, movementId, unit } = exercise;
  const measure = measureOf(work, unit);
  return { runId: work.runId, exerciseId, movementId, loggedAt, ...measure };
}

async function judgeAll(
  db: Db,
  { row, rules, account: start }: AccountView,
  items: Item[],
  now: number
): Promise<AccountChange & { results: CompletionResult[] }> {
  const findRevision = await revisionFinder(db, row, rules.paths, [
    ...Object.values(start.standing.runs),
    ...items.filter(isWellFormed),
  ]);
  const applied = new Set(row.appliedIds);
  const logs = new Map<string, ExerciseLog>();
  let account = start;

  const results = items.map((item): CompletionResult => {
    const { id } = item;
    if (applied.has(id)) return { id, status: 'duplicate', rewards: [] };
    if (!isWellFormed(item)) {
      return { id, status: 'refused', code: 'invalid_input', rewards: [] };
    }
    const verdict = applyCompletion(account, item, {
      rules,
      now,
      findRevision,
    });
    if (verdict.refusal) {
      return { id, status: 'refused', code: verdict.refusal, rewards: [] };
    }

    const logKey = `${item.runId} ${item.exerciseId}`;
    const log = logOf(
      item,
      findRevision(item.pathId, verdict.run.revision),
      logs.get(logKey)?.loggedAt ?? toIso(verdict.at)
    );
    if (log) logs.set(logKey, log);
    const rewards = verdict.account.entries.slice(account.entries.length);
    account = verdict.account;
    applied.add(id);
    return { id, status: 'applied', rewards };
  });

  const completionIds = [...applied].slice(row.appliedIds.length);
  return { account, results, completionIds, logs: [...logs.values()] };
}

export async function recordCompletions(
  db: Db,
  membershipId: string,
  items: Item[],
  now: number
): Promise<{ results: CompletionResult[]; membership: Membership }> {
  const work = items.filter(isWellFormed);
  const needs = {
    completionIds: work.map(({ id }) => id),
    runIds: work.map(({ runId }) => runId),
    since: Math.min(now, ...work.map((each) => Date.parse(each.completedAt))),
  };
  const { results, membership } = await updateAccount(
    db,
    { membershipId, now, needs },
    (current, tx) => judgeAll(tx, current, items, now)
  );
  return { results, membership };
}
