import { Refusal } from '@gym/core/api/refusals';
import { applyRefund } from '@gym/core/shop/purchase';
import type { DeskVoucher, VoucherStatus } from '@gym/core/shop/schemas';
import { and, eq, sql } from 'drizzle-orm';

import type { Db } from '../db/database';
import { changeAccount } from '../rewards/accountStore';
import { isItem } from './items';
import { shopItems, vouchers } from './tables';
import { hasCode, readVouchers, type StoredVoucher } from './vouchers';

interface Staff {
  studioId: string;
  membershipId: string;
}

async function findVoucher(
  db: Db,
  studioId: string,
  code: string
): Promise<StoredVoucher> {
  const [voucher] = await readVouchers(db, hasCode(studioId, code));
  if (!voucher) throw new Refusal('not_found');
  return voucher;
}

/** Of all who try at once, one closes it. */
async function close(
  db: Db,
  staff: Staff,
  { code, status, now }: { code: string; status: VoucherStatus; now: number }
): Promise<void> {
  const closed = await db
    .update(vouchers)
    .set({ status, closedAt: new Date(now), closedBy: staff.membershipId })
    .where(and(hasCode(staff.studioId, code), eq(vouchers.status, 'open')))
    .returning({ code: vouchers.code });
  if (closed.length === 0) throw new Refusal('voucher_closed');
}

export async function handOver(
  db: Db,
  staff: Staff,
  code: string,
  now: number
): Promise<DeskVoucher> {
  await findVoucher(db, staff.studioId, code);
  await close(db, staff, { code, status: 'handedOver', now });
  return findVoucher(db, staff.studioId, code);
}

/** Locks the membership before the item, as a purchase does. */
export function refund(
  db: Db,
  admin: Staff,
  code: string,
  now: number
): Promise<DeskVoucher> {
  return db.transaction(async (tx) => {
    const voucher = await findVoucher(tx, admin.studioId, code);
    await changeAccount(tx, voucher.membershipId, now, ({ account, rules }) =>
      applyRefund(account, voucher, { rules, now })
    );
    await close(tx, admin, { code, status: 'refunded', now });
    if (voucher.shopItemId) {
      await tx
        .update(shopItems)
        .set({ stock: sql`${shopItems.stock} + 1` })
        .where(isItem(admin.studioId, voucher.shopItemId));
    }
    return findVoucher(tx, admin.studioId, code);
  });
}
