import { Refusal } from '@gym/core/api/refusals';
import type { Member } from '@gym/core/members/api';
import { and, eq, ne } from 'drizzle-orm';

import type { Db } from '../db/database';
import { reviewConnections } from '../live/signals';
import { releaseLeadOf, releaseSessionsOf } from '../sessions/release';
import { lockTimetable } from '../sessions/rows';
import { memberships } from '../studios/tables';
import { findMember, type MemberKey, readMembers } from './roster';

type Rights = Pick<Member, 'role' | 'active'>;

function isActingAdmin({ role, active }: Rights): boolean {
  return active && role === 'admin';
}

/** A change of role, a removal or a reinstatement. */
export function changeRights(
  db: Db,
  key: MemberKey,
  change: Partial<Rights>
): Promise<Member> {
  return db.transaction(async (tx) => {
    // First in the lock order; it also keeps two admins from demoting each other.
    await lockTimetable(tx, key.studioId);
    const before = await findMember(tx, key);
    const after = { ...before, ...change };

    if (isActingAdmin(before) && !isActingAdmin(after)) {
      const otherAdmins = await readMembers(
        tx,
        key.studioId,
        and(
          eq(memberships.role, 'admin'),
          memberships.active,
          ne(memberships.id, before.id)
        )
      );
      if (otherAdmins.length === 0) throw new Refusal('last_admin');
    }

    if (!after.active) await releaseSessionsOf(tx, before.id);
    else if (after.role === 'member') await releaseLeadOf(tx, before.id);
    const changed = await tx
      .update(memberships)
      .set(change)
      .where(eq(memberships.id, before.id))
      .returning({ userId: memberships.userId });
    for (const { userId } of changed) await reviewConnections(tx, userId);
    return after;
  });
}
