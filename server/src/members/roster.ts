import { Refusal } from '@gym/core/api/refusals';
import type { Member, MemberDetails } from '@gym/core/members/api';
import { entryStates } from '@gym/core/paths/status';
import { and, desc, eq, isNull, type SQL } from 'drizzle-orm';

import { users } from '../accounts/tables';
import type { Db } from '../db/database';
import { readAccount } from '../rewards/accountStore';
import { foldedName } from '../sessions/names';
import type { Slice } from '../sessions/paging';
import { toMembership } from '../studios/memberships';
import { memberships } from '../studios/tables';

export interface MemberKey {
  studioId: string;
  membershipId: string;
}

/** Leaves out those who asked for their data to be deleted. */
export async function readMembers(
  db: Db,
  studioId: string,
  filter: SQL | undefined,
  { limit, offset }: Slice = { limit: 1, offset: 0 }
): Promise<Member[]> {
  const rows = await db
    .select({ row: memberships, displayName: users.displayName })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(memberships.studioId, studioId),
        isNull(users.deletionRequestedAt),
        filter
      )
    )
    .orderBy(desc(memberships.active), foldedName, memberships.id)
    .limit(limit)
    .offset(offset);
  return rows.map(({ row, displayName }) => ({
    ...toMembership(row),
    displayName,
    active: row.active,
    joinedAt: row.joinedAt.toISOString(),
  }));
}

export async function findMember(
  db: Db,
  { studioId, membershipId }: MemberKey
): Promise<Member> {
  const [found] = await readMembers(
    db,
    studioId,
    eq(memberships.id, membershipId)
  );
  if (!found) throw new Refusal('not_found');
  return found;
}

export async function readDetails(
  db: Db,
  key: MemberKey,
  now: number
): Promise<MemberDetails> {
  const member = await findMember(db, key);
  const { account, rules, membership } = await readAccount(db, member.id, now);
  const paths = rules.paths.map((path) => {
    const stages = entryStates(path, account.standing).filter(
      ({ stage }) => stage.kind !== 'gate'
    );
    return {
      id: path.id,
      title: path.title,
      stages: stages.length,
      completed: stages.filter(({ status }) => status === 'completed').length,
    };
  });
  return { member: { ...member, ...membership }, paths };
}
