import { randomUUID } from 'node:crypto';

import { STARTER_ITEMS } from '@gym/core/shop/starterItems';

import type { Db } from '../db/database';
import { shopItems } from './tables';

export async function stockNewShop(tx: Db, studioId: string): Promise<void> {
  await tx
    .insert(shopItems)
    .values(
      STARTER_ITEMS.map((item) => ({ ...item, id: randomUUID(), studioId }))
    );
}
