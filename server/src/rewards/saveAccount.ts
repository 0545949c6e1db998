import type { Unit } from '@gym/core/paths/schemas';
import type { Account } from '@gym/core/rewards/account';
import { withScored } from '@gym/core/rewards/scores';
import { isRunOpen, type Standing } from '@gym/core/rewards/standing';
import { streakDaysOf } from '@gym/core/rewards/streak';
import { toIso } from '@gym/core/time/days';

import type { Db } from '../db/database';
import { type AccountPart, writeAccountSql } from './accountSql';
import type { LoadedAccount } from './loadAccount';

export interface ExerciseLog {
  runId: string;
  exerciseId: string;
  movementId: string;
  value?: number;
  unit?: Unit;
  loggedAt: string;
}

export interface AccountChange {
  account: Account;
  completionIds?: string[];
  logs?: ExerciseLog[];
}

function changed<V>(
  before: Record<string, V>,
  after: Record<string, V>
): { key: string; value: V }[] {
  return Object.entries(after)
    .filter(([key, value]) => before[key] !== value)
    .map(([key, value]) => ({ key, value }));
}

function rowsToWrite(
  before: Standing,
  { account, completionIds = [], logs = [] }: AccountChange,
  now: number
): Record<AccountPart, object[]> {
  const { standing: after, entries } = account;
  return {
    ledger: entries.map((entry, index) => ({
      ...entry,
      n: index + 1,
      at: toIso(entry.at),
    })),
    completionIds: completionIds.map((id) => ({ id })),
    runs: changed(before.runs, after.runs).map(({ value: run }) => ({
      ...run,
      lastAt: toIso(run.lastAt),
      completedAt: isRunOpen(run) ? null : toIso(run.lastAt),
    })),
    logs,
    progress: changed(before.progress, after.progress),
    repeatDays: changed(before.repeatXp, after.repeatXp),
    streak: before.streak === after.streak ? [] : [{ streak: after.streak }],
    badges: after.badgeIds
      .slice(before.badgeIds.length)
      .map((badgeId) => ({ badgeId, earnedAt: toIso(now) })),
  };
}

/** Writes all or nothing. False means that the account changed since it was loaded. */
export async function saveAccount(
  db: Db,
  { row, rules }: LoadedAccount,
  change: AccountChange,
  now: number
): Promise<boolean> {
  const { standing, entries } = change.account;
  const parts = Object.entries(rowsToWrite(row.standing, change, now))
    .filter(([, rows]) => rows.length > 0)
    .map(
      ([part, rows]) => [part as AccountPart, JSON.stringify(rows)] as const
    );
  const isUntouched =
    standing === row.standing && row.seenRulesVersion === rules.version;
  if (isUntouched && parts.length === 0) return true;

  const scores = entries.reduce(
    (sum, entry) => withScored(sum, entry, rules.timeZone),
    row.scores
  );
  const write = writeAccountSql(parts.map(([part]) => part));
  const written = await write(db, {
    id: row.id,
    version: row.version,
    seenRulesVersion: rules.version,
    xp: standing.xp,
    stars: standing.stars,
    hearts: standing.hearts,
    streakDays: streakDaysOf(standing.streak),
    streakFreezes: standing.streak.freezes.length,
    bestStreak: standing.streak.best,
    lastActiveDay: standing.streak.days.at(-1)?.day ?? null,
    stagesCompleted: standing.stagesCompleted,
    sessionsCredited: standing.sessionsCredited,
    xpReachedAt: scores.xpReachedAt && toIso(scores.xpReachedAt),
    weekStart: scores.weekStart,
    weekXp: scores.weekXp,
    weekReachedAt: scores.weekReachedAt && toIso(scores.weekReachedAt),
    ...Object.fromEntries(parts),
  });
  return written.length > 0;
}
