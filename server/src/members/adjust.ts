import type { AdjustmentInput } from '@gym/core/members/api';
import { post } from '@gym/core/rewards/account';
import type { Membership } from '@gym/core/studios/schemas';

import type { Db } from '../db/database';
import { changeAccount } from '../rewards/accountStore';
import { findMember, type MemberKey } from './roster';
import { adjustmentIds } from './tables';

export function adjust(
  db: Db,
  key: MemberKey,
  { id, note, xp, stars, hearts }: AdjustmentInput & { id: string },
  now: number
): Promise<Membership> {
  return db.transaction(async (tx) => {
    const { id: membershipId } = await findMember(tx, key);
    const { membership } = await changeAccount(
      tx,
      membershipId,
      now,
      async ({ account, rules }) => {
        const fresh = await tx
          .insert(adjustmentIds)
          .values({ membershipId, id })
          .onConflictDoNothing()
          .returning();
        if (fresh.length === 0) return account;
        return post(account, rules, {
          reason: 'adjustment',
          xp: xp ?? 0,
          stars: stars ?? 0,
          hearts: hearts ?? 0,
          at: now,
          label: note,
        });
      }
    );
    return membership;
  });
}
