import type { Currency, ItemKind, VoucherStatus } from '@gym/core/shop/schemas';
import {
  boolean,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from '../db/columns';
import { memberships, studios } from '../studios/tables';

export const shopItems = pgTable(
  'shop_items',
  {
    id: uuid().primaryKey(),
    studioId: uuid()
      .notNull()
      .references(() => studios.id, { onDelete: 'cascade' }),
    kind: text().$type<ItemKind>().notNull(),
    priceStars: integer().notNull(),
    priceHearts: integer().notNull(),
    active: boolean().notNull(),
    title: text(),
    description: text(),
    stock: integer(),
  },
  (table) => [index().on(table.studioId)]
);

/** A receipt keeps what was sold, whatever becomes of the item later. */
export const purchases = pgTable(
  'purchases',
  {
    membershipId: uuid()
      .notNull()
      .references(() => memberships.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    studioId: uuid().notNull(),
    shopItemId: uuid(),
    kind: text().$type<ItemKind>(),
    title: text(),
    targetStageId: uuid(),
    currency: text().$type<Currency>().notNull(),
    price: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.membershipId, table.id] }),
    index().on(table.studioId, table.createdAt),
  ]
);

export const vouchers = pgTable(
  'vouchers',
  {
    studioId: uuid().notNull(),
    code: text().notNull(),
    membershipId: uuid().notNull(),
    purchaseId: uuid().notNull(),
    status: text().$type<VoucherStatus>().notNull(),
    createdAt: instant().notNull(),
    closedAt: instant(),
    closedBy: uuid().references(() => memberships.id, { onDelete: 'set null' }),
  },
  (table) => [
    primaryKey({ columns: [table.studioId, table.code] }),
    foreignKey({
      name: 'vouchers_purchase_fk',
      columns: [table.membershipId, table.purchaseId],
      foreignColumns: [purchases.membershipId, purchases.id],
    }).onDelete('cascade'),
    unique().on(table.membershipId, table.purchaseId),
    index().on(table.studioId, table.createdAt, table.code),
    index().on(table.closedBy),
  ]
);
