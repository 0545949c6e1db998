import { Refusal } from '@gym/core/api/refusals';
import { SHOP_LIMITS } from '@gym/core/shop/limits';
import {
  ITEM_KINDS,
  type ItemInput,
  type ShopItem,
} from '@gym/core/shop/schemas';
import { and, eq, ne, type SQL } from 'drizzle-orm';

import { type Db, onlyRow } from '../db/database';
import { studios } from '../studios/tables';
import { shopItems } from './tables';

export function isItem(studioId: string, itemId: string): SQL | undefined {
  return and(eq(shopItems.studioId, studioId), eq(shopItems.id, itemId));
}

/** Inactive ones included: by kind, then by title. */
export async function readItems(db: Db, studioId: string): Promise<ShopItem[]> {
  const items = await db
    .select()
    .from(shopItems)
    .where(eq(shopItems.studioId, studioId))
    .orderBy(shopItems.title, shopItems.id);
  return ITEM_KINDS.flatMap((kind) =>
    items.filter((item) => item.kind === kind)
  );
}

export function writeItem(
  db: Db,
  studioId: string,
  itemId: string,
  input: ItemInput
): Promise<ShopItem> {
  return db.transaction(async (tx) => {
    // The lock that a change of maxHearts takes, so neither slips past the other.
    const { rewardConfig } = onlyRow(
      await tx
        .select()
        .from(studios)
        .where(eq(studios.id, studioId))
        .for('no key update')
    );
    if (input.priceHearts > rewardConfig.maxHearts) {
      throw new Refusal('heart_price_too_high');
    }
    const isOwn = eq(shopItems.studioId, studioId);
    const others = and(isOwn, ne(shopItems.id, itemId));
    if ((await tx.$count(shopItems, others)) >= SHOP_LIMITS.itemsPerStudio) {
      throw new Refusal('limit_reached', 'too many shop items');
    }

    const fields = {
      ...input,
      title: input.title ?? null,
      description: input.description || null,
    };
    const [item] = await tx
      .insert(shopItems)
      .values({ ...fields, id: itemId, studioId })
      .onConflictDoUpdate({
        target: shopItems.id,
        set: fields,
        setWhere: isOwn,
      })
      .returning();
    if (!item) throw new Refusal('not_found');
    return item;
  });
}

export async function removeItem(
  db: Db,
  studioId: string,
  itemId: string
): Promise<void> {
  const removed = await db
    .delete(shopItems)
    .where(isItem(studioId, itemId))
    .returning({ id: shopItems.id });
  if (removed.length === 0) throw new Refusal('not_found');
}
