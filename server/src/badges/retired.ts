import type { Badge } from '@gym/core/rewards/badges';
import { inArray } from 'drizzle-orm';

import type { Db } from '../db/database';
import { badges } from './tables';

/** The badges on offer, and after them the retired ones that a member holds. */
export async function withRetiredBadges(
  db: Db,
  offered: Badge[],
  heldIds: string[]
): Promise<Badge[]> {
  const retiredIds = heldIds.filter(
    (held) => !offered.some(({ id }) => id === held)
  );
  if (retiredIds.length === 0) return offered;
  const retired = await db
    .select()
    .from(badges)
    .where(inArray(badges.id, retiredIds))
    .orderBy(badges.ruleType, badges.threshold);
  return [...offered, ...retired];
}
