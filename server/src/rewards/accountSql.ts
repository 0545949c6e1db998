import { placeholder, sql } from 'drizzle-orm';

import { type Statement, statement } from '../db/statement';

/**
 * Each insert reads its rows from a JSON array `r`, and is joined to `m`, the
 * updated membership: if that update finds another version, nothing is written.
 */
const INSERTS = {
  ledger: {
    fields: `n int, reason text, xp int, stars int, hearts int, at timestamptz, label text`,
    into: `ledger_entries (membership_id, id, studio_id, reason, xp, stars, hearts, at, label)`,
    select: `(select coalesce(max(id), 0) from ledger_entries where membership_id = m.id) + n,
      m.studio_id, reason, xp, stars, hearts, at, label`,
    onConflict: '',
  },
  completionIds: {
    fields: `id uuid`,
    into: `completion_ids (membership_id, id)`,
    select: `r.id`,
    onConflict: '',
  },
  runs: {
    fields: `id uuid, "pathId" uuid, revision int, "stageId" uuid, "exerciseIds" jsonb,
      "completedExerciseIds" jsonb, "lastAt" timestamptz, "completedAt" timestamptz`,
    into: `runs (membership_id, id, path_id, revision, stage_id, exercise_ids,
      completed_exercise_ids, last_at, completed_at)`,
    select: `r.*`,
    onConflict: `on conflict (membership_id, id) do update set
      completed_exercise_ids = excluded.completed_exercise_ids,
      last_at = excluded.last_at, completed_at = excluded.completed_at`,
  },
  logs: {
    fields: `"runId" uuid, "exerciseId" uuid, "movementId" uuid, value float8, unit text,
      "loggedAt" timestamptz`,
    into: `exercise_logs (membership_id, run_id, exercise_id, movement_id, value, unit, logged_at)`,
    select: `r.*`,
    onConflict: `on conflict (membership_id, run_id, exercise_id) do update set
      value = excluded.value, unit = excluded.unit`,
  },
  progress: {
    fields: `key uuid, value jsonb`,
    into: `path_progress (membership_id, path_id, stages)`,
    select: `r.*`,
    onConflict: `on conflict (membership_id, path_id) do update set stages = excluded.stages`,
  },
  repeatDays: {
    fields: `key date, value int`,
    into: `repeat_days (membership_id, day, xp)`,
    select: `r.*`,
    onConflict: `on conflict (membership_id, day) do update set xp = excluded.xp`,
  },
  streak: {
    fields: `streak jsonb`,
    into: `streaks (membership_id, streak)`,
    select: `r.*`,
    onConflict: `on conflict (membership_id) do update set streak = excluded.streak`,
  },
  badges: {
    fields: `"badgeId" uuid, "earnedAt" timestamptz`,
    into: `earned_badges (membership_id, badge_id, earned_at)`,
    select: `r.*`,
    onConflict: `on conflict do nothing`,
  },
};

export type AccountPart = keyof typeof INSERTS;

const UPDATE_MEMBERSHIP = sql`update memberships set
  version = version + 1,
  seen_rules_version = ${placeholder('seenRulesVersion')},
  xp = ${placeholder('xp')},
  stars = ${placeholder('stars')},
  hearts = ${placeholder('hearts')},
  streak_days = ${placeholder('streakDays')},
  streak_freezes = ${placeholder('streakFreezes')},
  best_streak = ${placeholder('bestStreak')},
  last_active_day = ${placeholder('lastActiveDay')},
  stages_completed = ${placeholder('stagesCompleted')},
  sessions_credited = ${placeholder('sessionsCredited')},
  xp_reached_at = ${placeholder('xpReachedAt')}::timestamptz,
  week_start = ${placeholder('weekStart')},
  week_xp = ${placeholder('weekXp')},
  week_reached_at = ${placeholder('weekReachedAt')}::timestamptz
  where id = ${placeholder('id')} and version = ${placeholder('version')}
  returning id, studio_id`;

const statements = new Map<string, Statement<{ id: string }>>();

/** One atomic statement that opens only the tables that have rows to take. */
export function writeAccountSql(
  parts: AccountPart[]
): Statement<{ id: string }> {
  const key = parts.join();
  const known = statements.get(key);
  if (known) return known;

  const inserts = parts.map((part) => {
    const { fields, into, select, onConflict } = INSERTS[part];
    return sql`, ${sql.identifier(`write_${part}`)} as (
      insert into ${sql.raw(into)} select m.id, ${sql.raw(select)}
      from m, json_to_recordset(${placeholder(part)}::text::json) as r(${sql.raw(fields)})
      ${sql.raw(onConflict)})`;
  });
  const built = statement<{ id: string }>(
    `write_account_${statements.size}`,
    sql`with m as (${UPDATE_MEMBERSHIP}) ${sql.join(inserts)} select id from m`
  );
  statements.set(key, built);
  return built;
}
