import { Refusal } from '@gym/core/api/refusals';
import { type Account, catchUp } from '@gym/core/rewards/account';
import type { Scores } from '@gym/core/rewards/scores';
import type { Standing } from '@gym/core/rewards/standing';
import { NO_STREAK } from '@gym/core/rewards/streak';
import type { Role } from '@gym/core/studios/schemas';
import { DAY_MS, toIso } from '@gym/core/time/days';
import { placeholder, type SQL, sql } from 'drizzle-orm';

import type { Db } from '../db/database';
import { statement } from '../db/statement';
import { readReplacedOutlines } from '../paths/revisions';
import { rulebookOf, type StudioRulebook } from './rulebook';

const OPEN_RUNS_SHOWN = 100;

interface AccountRow {
  id: string;
  studioId: string;
  role: Role;
  version: number;
  joinedRulesVersion: number;
  seenRulesVersion: number;
  rulesVersion: number;
  scores: Scores;
  standing: Standing;
  /** Those of the asked completion ids that were applied before. */
  appliedIds: string[];
}

export interface LoadedAccount {
  /** As stored. */
  row: AccountRow;
  /** Brought up to today's rules. */
  account: Account;
  rules: StudioRulebook;
}

/** The part of a member's history that a request needs. */
export interface Needs {
  completionIds?: string[];
  runIds?: string[];
  openRuns?: boolean;
  /** The earliest date of the work at hand. */
  since?: number;
}

function millis(column: string): SQL {
  return sql.raw(`(date_part('epoch', ${column}) * 1000)::bigint`);
}

// One statement, so one snapshot and one round trip.
const selectAccount = statement<{ account: AccountRow }>(
  'select_account',
  sql`select json_build_object(
    'id', m.id, 'studioId', m.studio_id, 'role', m.role, 'version', m.version,
    'joinedRulesVersion', m.joined_rules_version,
    'seenRulesVersion', m.seen_rules_version,
    'rulesVersion', (select rules_version from studios where id = m.studio_id),
    'scores', json_build_object(
      'xpReachedAt', ${millis('m.xp_reached_at')}, 'weekStart', m.week_start,
      'weekXp', m.week_xp, 'weekReachedAt', ${millis('m.week_reached_at')}),
    'appliedIds', array(
      select id from completion_ids
      where membership_id = m.id and id = any(${placeholder('completionIds')}::uuid[])),
    'standing', json_build_object(
      'joinedAt', ${millis('m.joined_at')},
      'xp', m.xp, 'stars', m.stars, 'hearts', m.hearts,
      'stagesCompleted', m.stages_completed,
      'sessionsCredited', m.sessions_credited,
      'streak', coalesce(
        (select streak from streaks where membership_id = m.id),
        ${sql.raw(`'${JSON.stringify(NO_STREAK)}'`)}),
      'badgeIds', array(
        select badge_id from earned_badges where membership_id = m.id),
      'progress', (
        select coalesce(json_object_agg(path_id, stages), '{}')
        from path_progress where membership_id = m.id),
      'repeatXp', (
        select coalesce(json_object_agg(day, xp), '{}') from repeat_days
        where membership_id = m.id and day >= ${placeholder('sinceDay')}::date),
      'runs', (
        select coalesce(json_object_agg(id, json_build_object(
          'id', id, 'pathId', path_id, 'revision', revision,
          'stageId', stage_id, 'exerciseIds', exercise_ids,
          'completedExerciseIds', completed_exercise_ids,
          'lastAt', ${millis('last_at')})), '{}')
        from (
          select * from runs
          where membership_id = m.id and id = any(${placeholder('runIds')}::uuid[])
          union all (
            select * from runs
            where ${placeholder('openRuns')}::boolean
              and membership_id = m.id and completed_at is null
            order by last_at desc limit ${sql.raw(String(OPEN_RUNS_SHOWN))})
        ) as wanted))
    ) as account
  from memberships m where m.id = ${placeholder('membershipId')}`
);

export async function loadAccount(
  db: Db,
  membershipId: string,
  now: number,
  { completionIds = [], runIds = [], openRuns = false, since = now }: Needs = {}
): Promise<LoadedAccount> {
  // A day's margin, since the studio's date may lie behind the UTC date.
  const sinceDay = toIso(Math.max(0, since - DAY_MS)).slice(0, 10);
  const values = { membershipId, completionIds, runIds, openRuns, sinceDay };
  const row = (await selectAccount(db, values))[0]?.account;
  if (!row) throw new Refusal('not_found');

  const rules = await rulebookOf(db, row.studioId, row.rulesVersion);
  const account = { standing: row.standing, entries: [] };
  if (row.seenRulesVersion === rules.version) return { row, account, rules };

  const seen = Math.max(row.seenRulesVersion, row.joinedRulesVersion);
  const replaced =
    seen < rules.version
      ? await readReplacedOutlines(db, row.studioId, seen)
      : [];
  return { row, account: catchUp(account, rules, { replaced, now }), rules };
}
