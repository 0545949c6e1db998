import type { Badge } from '@gym/core/rewards/badges';
import { xpForLevel } from '@gym/core/rewards/levels';
import { toIso } from '@gym/core/time/days';
import { sql } from 'drizzle-orm';

import type { Db } from '../db/database';
import { memberships } from '../studios/tables';

const SCORES = {
  level: memberships.xp,
  streak: memberships.bestStreak,
  sessions: memberships.sessionsCredited,
  stages: memberships.stagesCompleted,
};

/** One statement, however large the studio. */
export async function awardToQualified(
  tx: Db,
  studioId: string,
  { id, ruleType, threshold }: Badge,
  now: number
): Promise<void> {
  const needed = ruleType === 'level' ? xpForLevel(threshold) : threshold;
  await tx.execute(sql`
    insert into earned_badges (membership_id, badge_id, earned_at)
    select id, ${id}::uuid, ${toIso(now)}::timestamptz from memberships
    where studio_id = ${studioId} and ${SCORES[ruleType]} >= ${needed}::bigint
    on conflict do nothing`);
}
