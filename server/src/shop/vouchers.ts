import { LIMITS } from '@gym/core/api/limits';
import type { DeskVoucher } from '@gym/core/shop/schemas';
import { typedVoucherCode, type VoucherQuery } from '@gym/core/shop/voucherApi';
import { and, desc, eq, isNull, ne, or, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { type Db, onlyRow } from '../db/database';
import { freeCode } from '../studios/codes';
import { memberships } from '../studios/tables';
import { purchases, vouchers } from './tables';

export type StoredVoucher = DeskVoucher & { shopItemId: string | null };

const closers = alias(memberships, 'closers');
const closerUsers = alias(users, 'closer_users');

export const isVoucherOfPurchase = and(
  eq(purchases.membershipId, vouchers.membershipId),
  eq(purchases.id, vouchers.purchaseId)
);

export function hasCode(studioId: string, code: string): SQL | undefined {
  return and(eq(vouchers.studioId, studioId), eq(vouchers.code, code));
}

export async function issueVoucher(
  tx: Db,
  sale: Omit<typeof vouchers.$inferInsert, 'code' | 'status'>
): Promise<void> {
  const code = await freeCode(tx, 'voucher', (candidate) =>
    tx.$count(vouchers, hasCode(sale.studioId, candidate))
  );
  await tx.insert(vouchers).values({ ...sale, code, status: 'open' });
}

/** Newest first. A removed member's vouchers rest until they are reinstated. */
export async function readVouchers(
  db: Db,
  where: SQL | undefined,
  limit = 1
): Promise<StoredVoucher[]> {
  const rows = await db
    .select({
      code: vouchers.code,
      status: vouchers.status,
      createdAt: vouchers.createdAt,
      closedAt: vouchers.closedAt,
      membershipId: vouchers.membershipId,
      shopItemId: purchases.shopItemId,
      title: purchases.title,
      currency: purchases.currency,
      price: purchases.price,
      displayName: users.displayName,
      closedByName: closerUsers.displayName,
    })
    .from(vouchers)
    .innerJoin(purchases, isVoucherOfPurchase)
    .innerJoin(memberships, eq(memberships.id, vouchers.membershipId))
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(closers, eq(closers.id, vouchers.closedBy))
    .leftJoin(
      closerUsers,
      and(
        eq(closerUsers.id, closers.userId),
        isNull(closerUsers.deletionRequestedAt)
      )
    )
    .where(and(where, eq(memberships.active, true)))
    .orderBy(desc(vouchers.createdAt), desc(vouchers.code))
    .limit(limit);
  return rows.map((row) => ({
    ...row,
    title: row.title ?? '',
    displayName: row.displayName ?? '',
    createdAt: row.createdAt.toISOString(),
    closedAt: row.closedAt?.toISOString() ?? null,
  }));
}

export async function voucherOfPurchase(
  db: Db,
  membershipId: string,
  purchaseId: string
): Promise<StoredVoucher> {
  const where = and(
    eq(vouchers.membershipId, membershipId),
    eq(vouchers.purchaseId, purchaseId)
  );
  return onlyRow(await readVouchers(db, where));
}

function matches(search: string): SQL | undefined {
  const code = typedVoucherCode.safeParse(search).data;
  return or(
    code ? eq(vouchers.code, code) : undefined,
    sql`starts_with(${vouchers.code}, ${search.toUpperCase()})`,
    sql`strpos(lower(${users.displayName}), lower(${search})) > 0`,
    sql`strpos(lower(${purchases.title}), lower(${search})) > 0`
  );
}

function comesAfter(studioId: string, code: string): SQL {
  const last = sql`select created_at, code from vouchers
    where studio_id = ${studioId} and code = ${code}`;
  return sql`(${vouchers.createdAt}, ${vouchers.code}) < (${last})`;
}

/** One page of a studio's vouchers, or of one member's. */
export async function listVouchers(
  db: Db,
  { studioId, membershipId }: { studioId: string; membershipId?: string },
  { cursor, state, search }: VoucherQuery
): Promise<{ vouchers: DeskVoucher[]; nextCursor: string | null }> {
  const where = and(
    eq(vouchers.studioId, studioId),
    membershipId ? eq(vouchers.membershipId, membershipId) : undefined,
    state && (state === 'open' ? eq : ne)(vouchers.status, 'open'),
    search ? matches(search) : undefined,
    cursor ? comesAfter(studioId, cursor) : undefined
  );
  const rows = await readVouchers(db, where, LIMITS.page + 1);
  const page = rows.slice(0, LIMITS.page);
  const last = rows.length > page.length ? page.at(-1) : undefined;
  return { vouchers: page, nextCursor: last?.code ?? null };
}
