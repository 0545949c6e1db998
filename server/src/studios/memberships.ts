import { levelOf } from '@gym/core/rewards/levels';
import type { Membership, Studio } from '@gym/core/studios/schemas';
import { and, eq } from 'drizzle-orm';

import type { Db } from '../db/database';
import { memberships, studios } from './tables';

export type MembershipRow = typeof memberships.$inferSelect;

export function toMembership(row: Omit<Membership, 'level'>): Membership {
  return {
    id: row.id,
    studioId: row.studioId,
    role: row.role,
    xp: row.xp,
    level: levelOf(row.xp),
    stars: row.stars,
    hearts: row.hearts,
    streakDays: row.streakDays,
    streakFreezes: row.streakFreezes,
  };
}

export async function listMemberships(
  db: Db,
  userId: string
): Promise<(Membership & { studio: Studio })[]> {
  const rows = await db
    .select({ membership: memberships, studio: studios })
    .from(memberships)
    .innerJoin(studios, eq(studios.id, memberships.studioId))
    .where(and(eq(memberships.userId, userId), memberships.active))
    .orderBy(memberships.joinedAt, memberships.id);
  return rows.map(({ membership, studio }) => ({
    ...toMembership(membership),
    studio,
  }));
}
