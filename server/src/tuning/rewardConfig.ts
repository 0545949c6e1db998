import { LIMITS } from '@gym/core/api/limits';
import { Refusal } from '@gym/core/api/refusals';
import type { RewardConfig } from '@gym/core/rewards/config';
import { type HeartLosses, rewardSetting } from '@gym/core/tuning/api';
import { and, desc, eq, gt, type SQL } from 'drizzle-orm';

import { users } from '../accounts/tables';
import type { Db } from '../db/database';
import { changeAccount } from '../rewards/accountStore';
import { bumpRules } from '../rewards/rulebook';
import { heartPricesAbove } from '../shop/heartPrices';
import { memberships, studios } from '../studios/tables';
import { recordChanges } from './changes';

function holdsMore(studioId: string, maxHearts: number): SQL | undefined {
  return and(
    eq(memberships.studioId, studioId),
    gt(memberships.hearts, maxHearts)
  );
}

async function requireCapAbovePrices(
  db: Db,
  studioId: string,
  maxHearts: number
): Promise<void> {
  const prices = await heartPricesAbove(db, studioId, maxHearts);
  if (prices.length > 0) throw new Refusal('heart_price_in_use');
}

/** Refuses a cap that could not be saved, so that nobody confirms it in vain. */
export async function readHeartLosses(
  db: Db,
  studioId: string,
  maxHearts: number
): Promise<HeartLosses> {
  await requireCapAbovePrices(db, studioId, maxHearts);
  const affected = and(
    holdsMore(studioId, maxHearts),
    eq(memberships.active, true)
  );
  const rows = await db
    .select({
      id: memberships.id,
      displayName: users.displayName,
      hearts: memberships.hearts,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(affected)
    .orderBy(desc(memberships.hearts), memberships.id)
    .limit(LIMITS.page);
  return {
    total: await db.$count(memberships, affected),
    members: rows.map(({ hearts, ...member }) => ({
      ...member,
      lost: hearts - maxHearts,
    })),
  };
}

async function cutHearts(
  tx: Db,
  studioId: string,
  maxHearts: number,
  now: number
): Promise<void> {
  const holders = await tx
    .select({ id: memberships.id })
    .from(memberships)
    .where(holdsMore(studioId, maxHearts))
    .orderBy(memberships.id);
  // Loading an account catches it up with the new cap, and records the cut.
  for (const { id } of holders) {
    await changeAccount(tx, id, now, ({ account }) => account);
  }
}

export function changeRewardConfig(
  db: Db,
  { studioId, membershipId }: { studioId: string; membershipId: string },
  patch: Partial<RewardConfig>,
  now: number
): Promise<RewardConfig> {
  return db.transaction(async (tx) => {
    const before = (await bumpRules(tx, studioId)).rewardConfig;
    const after = { ...before, ...patch };
    await tx
      .update(studios)
      .set({ rewardConfig: after })
      .where(eq(studios.id, studioId));
    if (after.maxHearts < before.maxHearts) {
      await requireCapAbovePrices(tx, studioId, after.maxHearts);
      await cutHearts(tx, studioId, after.maxHearts, now);
    }
    const changes = rewardSetting.options
      .filter((setting) => before[setting] !== after[setting])
      .map((setting) => ({
        setting,
        before: before[setting],
        after: after[setting],
        changedBy: membershipId,
        at: new Date(now),
      }));
    await recordChanges(tx, studioId, changes);
    return after;
  });
}
