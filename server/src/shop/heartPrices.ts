import { gatesAboveHeartCap } from '@gym/core/shop/offers';
import type { ItemKind } from '@gym/core/shop/schemas';
import { and, eq } from 'drizzle-orm';

import type { Db } from '../db/database';
import { isCurrent } from '../paths/revisions';
import { pathRevisions } from '../paths/tables';
import { readItems } from './items';

export interface HeartPrice {
  kind: ItemKind | 'gate';
  title: string | null;
  hearts: number;
}

/**
 * The active items and the gates, of drafts too, that cost more than
 * `maxHearts`. With the studio row locked, no other can be saved meanwhile.
 */
export async function heartPricesAbove(
  db: Db,
  studioId: string,
  maxHearts: number
): Promise<HeartPrice[]> {
  const items = await readItems(db, studioId);
  const paths = await db
    .select({ stages: pathRevisions.stages })
    .from(pathRevisions)
    .where(and(eq(pathRevisions.studioId, studioId), isCurrent));
  const stages = paths.flatMap((path) => path.stages);
  return [
    ...items
      .filter((item) => item.active && item.priceHearts > maxHearts)
      .map(({ kind, title, priceHearts }) => ({
        kind,
        title,
        hearts: priceHearts,
      })),
    ...gatesAboveHeartCap(stages, maxHearts).map((gate) => ({
      kind: 'gate' as const,
      title: gate.title,
      hearts: gate.unlockCostHearts ?? 0,
    })),
  ];
}
