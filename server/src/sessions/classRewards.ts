import { LIMITS } from '@gym/core/api/limits';
import type { ClassReward } from '@gym/core/sessions/rewardsApi';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';

import type { Db } from '../db/database';
import {
  participations,
  sessions,
  unseenClassRewards as unseen,
} from './tables';

/** One that was taken back stays hidden until it is restored. */
export async function readUnseenRewards(
  db: Db,
  membershipId: string
): Promise<ClassReward[]> {
  const rows = await db
    .select({
      sessionId: sessions.id,
      title: sessions.title,
      startsAt: sessions.startsAt,
      payout: unseen.payout,
    })
    .from(unseen)
    .innerJoin(sessions, eq(sessions.id, unseen.sessionId))
    .innerJoin(
      participations,
      and(
        eq(participations.sessionId, unseen.sessionId),
        eq(participations.membershipId, unseen.membershipId)
      )
    )
    .where(
      and(
        eq(unseen.membershipId, membershipId),
        isNotNull(participations.creditedAt)
      )
    )
    .orderBy(sessions.startsAt)
    .limit(LIMITS.page);
  return rows.map(({ payout, startsAt, ...session }) => ({
    ...session,
    ...payout,
    startsAt: startsAt.toISOString(),
  }));
}

export async function markRewardsSeen(
  db: Db,
  membershipId: string,
  sessionIds: string[]
): Promise<void> {
  await db
    .delete(unseen)
    .where(
      and(
        eq(unseen.membershipId, membershipId),
        inArray(unseen.sessionId, sessionIds)
      )
    );
}
