import { Refusal } from '@gym/core/api/refusals';
import type { Receipt } from '@gym/core/shop/api';
import { applyPurchase } from '@gym/core/shop/purchase';
import type { Order } from '@gym/core/shop/schemas';
import { and, eq, gt, isNull, or, sql } from 'drizzle-orm';

import { type Db, onlyRow } from '../db/database';
import { changeAccount } from '../rewards/accountStore';
import { isItem } from './items';
import { purchases, shopItems } from './tables';
import { issueVoucher, voucherOfPurchase } from './vouchers';

/** The item was read without a lock, so this update has the last word. */
async function takeFromStock(
  tx: Db,
  studioId: string,
  itemId: string
): Promise<void> {
  const isLeft = or(isNull(shopItems.stock), gt(shopItems.stock, 0));
  const taken = await tx
    .update(shopItems)
    .set({ stock: sql`${shopItems.stock} - 1` })
    .where(and(isItem(studioId, itemId), isLeft))
    .returning({ id: shopItems.id });
  if (taken.length === 0) throw new Refusal('sold_out');
}

/** Locks the membership, then the item. A refusal rolls everything back. */
export function buy(
  db: Db,
  membershipId: string,
  order: Order & { id: string },
  now: number
): Promise<Receipt> {
  return db.transaction(async (tx) => {
    const isThisPurchase = and(
      eq(purchases.membershipId, membershipId),
      eq(purchases.id, order.id)
    );
    let repeated = false;

    const { membership } = await changeAccount(
      tx,
      membershipId,
      now,
      async ({ account, rules, membership: { studioId } }) => {
        repeated = (await tx.$count(purchases, isThisPurchase)) > 0;
        if (repeated) return account;

        const items = order.shopItemId
          ? await tx
              .select()
              .from(shopItems)
              .where(isItem(studioId, order.shopItemId))
          : [];
        const verdict = applyPurchase(account, order, { rules, items, now });
        if (verdict.refusal) throw new Refusal(verdict.refusal);

        const { item, gate } = verdict;
        if (item && item.stock !== null) {
          await takeFromStock(tx, studioId, item.id);
        }
        const sale = { studioId, membershipId, createdAt: new Date(now) };
        await tx.insert(purchases).values({
          ...order,
          ...sale,
          kind: item?.kind,
          title: item?.title,
          targetStageId: gate?.stage.id,
        });
        if (item?.kind === 'perk') {
          await issueVoucher(tx, { ...sale, purchaseId: order.id });
        }
        return verdict.account;
      }
    );

    const row = onlyRow(
      await tx.select().from(purchases).where(isThisPurchase)
    );
    const voucher =
      row.kind === 'perk'
        ? await voucherOfPurchase(tx, membershipId, order.id)
        : null;
    const createdAt = row.createdAt.toISOString();
    return { purchase: { ...row, createdAt, voucher }, repeated, membership };
  });
}
