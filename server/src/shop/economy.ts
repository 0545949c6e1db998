import { LIMITS } from '@gym/core/api/limits';
import type { Economy } from '@gym/core/shop/api';
import { SHOP_LIMITS } from '@gym/core/shop/limits';
import type { Balances } from '@gym/core/shop/offers';
import type { Currency, ItemKind } from '@gym/core/shop/schemas';
import {
  addDays,
  dayOf,
  instantOn,
  mondayOf,
  toIso,
} from '@gym/core/time/days';
import {
  and,
  count,
  desc,
  eq,
  ne,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';

import { type Db, onlyRow } from '../db/database';
import { rulebookOf } from '../rewards/rulebook';
import { ledgerEntries } from '../rewards/tables';
import { memberships } from '../studios/tables';
import { purchases, vouchers } from './tables';
import { isVoucherOfPurchase } from './vouchers';

const NOTHING: Balances = { stars: 0, hearts: 0 };

function sums(
  amountOf: (currency: Currency) => SQLWrapper
): Record<Currency, SQL<number>> {
  const sum = (currency: Currency): SQL<number> =>
    sql`coalesce(sum(${amountOf(currency)}), 0)`.mapWith(Number);
  return { stars: sum('stars'), hearts: sum('hearts') };
}

// Whatever came in, less the class credit that was taken back.
const EARNED = sums((currency) => {
  const amount = ledgerEntries[currency];
  return sql`case when ${amount} > 0 or ${ledgerEntries.reason} = 'sessionReversal' then ${amount} end`;
});

const SPENT = sums(
  (currency) =>
    sql`case when ${purchases.currency} = ${currency} then ${purchases.price} end`
);

function newest<T>(column: SQLWrapper): SQL<T | null> {
  return sql`(array_agg(${column} order by ${purchases.createdAt} desc))[1]`;
}

export async function readEconomy(
  db: Db,
  studioId: string,
  now: number
): Promise<Economy> {
  const { timeZone } = await rulebookOf(db, studioId);
  const thisMonday = mondayOf(dayOf(now, timeZone));
  const length = SHOP_LIMITS.overviewWeeks;
  const mondays = Array.from({ length }, (_, index) =>
    addDays(thisMonday, 7 * (index + 1 - length))
  );
  const starts = mondays.map((day) => toIso(instantOn(day, '00:00', timeZone)));
  const since = sql`${starts[0]}::timestamptz`;
  const weekOf = (at: SQLWrapper): SQL.Aliased<number> =>
    sql<number>`width_bucket(${at}, ${sql.param(starts)}::timestamptz[]) - 1`.as(
      'week'
    );
  const isSale = and(
    eq(purchases.studioId, studioId),
    sql`${purchases.createdAt} >= ${since}`,
    sql`${vouchers.status} is distinct from 'refunded'`
  );

  const earned = await db
    .select({ week: weekOf(ledgerEntries.at), amounts: EARNED })
    .from(ledgerEntries)
    .where(
      and(
        eq(ledgerEntries.studioId, studioId),
        sql`${ledgerEntries.at} >= ${since}`,
        sql`(stars <> 0 or hearts <> 0)`,
        ne(ledgerEntries.reason, 'refund')
      )
    )
    .groupBy(sql`week`);
  const spent = await db
    .select({ week: weekOf(purchases.createdAt), amounts: SPENT })
    .from(purchases)
    .leftJoin(vouchers, isVoucherOfPurchase)
    .where(isSale)
    .groupBy(sql`week`);
  const sales = await db
    .select({
      shopItemId: purchases.shopItemId,
      kind: newest<ItemKind>(purchases.kind),
      title: newest<string>(purchases.title),
      count: count(),
      spent: SPENT,
    })
    .from(purchases)
    .leftJoin(vouchers, isVoucherOfPurchase)
    .where(isSale)
    .groupBy(purchases.shopItemId)
    .orderBy(desc(count()), purchases.shopItemId)
    .limit(LIMITS.page);
  const held = await db
    .select(sums((currency) => memberships[currency]))
    .from(memberships)
    .where(
      and(eq(memberships.studioId, studioId), eq(memberships.active, true))
    );

  return {
    weeks: mondays.map((monday, index) => ({
      monday,
      earned: earned.find(({ week }) => week === index)?.amounts ?? NOTHING,
      spent: spent.find(({ week }) => week === index)?.amounts ?? NOTHING,
    })),
    sales,
    held: onlyRow(held),
  };
}
