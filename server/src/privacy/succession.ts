import { defaultSuccessor, type Handover } from '@gym/core/privacy/api';
import { and, desc, eq, inArray, ne, notExists } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import type { Db } from '../db/database';
import { memberships, studios } from '../studios/tables';

const MAX_CANDIDATES = 20;
const others = alias(memberships, 'others');

export async function handoversOf(db: Db, userId: string): Promise<Handover[]> {
  const otherAdmins = db
    .select({ id: others.id })
    .from(others)
    .where(
      and(
        eq(others.studioId, studios.id),
        eq(others.role, 'admin'),
        ne(others.userId, userId),
        others.active
      )
    );
  const runAlone = await db
    .select({ studioId: studios.id, studioName: studios.name })
    .from(memberships)
    .innerJoin(studios, eq(studios.id, memberships.studioId))
    .where(
      and(
        eq(memberships.userId, userId),
        eq(memberships.role, 'admin'),
        memberships.active,
        notExists(otherAdmins)
      )
    )
    .orderBy(studios.name);

  const handovers: Handover[] = [];
  for (const studio of runAlone) {
    const candidates = await db
      .select({
        membershipId: memberships.id,
        displayName: users.displayName,
        role: memberships.role,
      })
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(
        and(
          eq(memberships.studioId, studio.studioId),
          ne(memberships.userId, userId),
          memberships.active
        )
      )
      .orderBy(
        desc(eq(memberships.role, 'trainer')),
        memberships.joinedAt,
        memberships.id
      )
      .limit(MAX_CANDIDATES);
    handovers.push({ ...studio, candidates });
  }
  return handovers;
}

/** Gives each studio that this person runs alone a new admin, if it can. */
export async function handOver(
  tx: Db,
  userId: string,
  namedIds: string[]
): Promise<void> {
  const successorIds = (await handoversOf(tx, userId)).flatMap(
    (handover) =>
      handover.candidates.find((each) => namedIds.includes(each.membershipId))
        ?.membershipId ??
      defaultSuccessor(handover) ??
      []
  );
  await tx
    .update(memberships)
    .set({ role: 'admin' })
    .where(inArray(memberships.id, successorIds));
}
