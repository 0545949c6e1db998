import * as z from 'zod';

import { id, instant, price, text, title } from '../api/fields';
import { SHOP_LIMITS } from './limits';

export const CURRENCIES = ['stars', 'hearts'] as const;
export const currency = z.enum(CURRENCIES);
export type Currency = z.output<typeof currency>;

/** In the order of the shop's shelves. */
export const ITEM_KINDS = [
  'gateSkip',
  'streakFreeze',
  'heartRefill',
  'perk',
] as const;
export const itemKind = z.enum(ITEM_KINDS);
export type ItemKind = z.output<typeof itemKind>;

/** A price of 0 means that the currency is not accepted; both 0 means free. */
export const itemInput = z
  .object({
    kind: itemKind,
    priceStars: price,
    priceHearts: price,
    active: z.boolean(),
    title: title.nullish(),
    description: text(SHOP_LIMITS.descriptionChars).nullish(),
    /** Null is unlimited. Left out, it stays, so an edit undoes no sale. */
    stock: z.int().min(0).max(SHOP_LIMITS.stock).nullish(),
  })
  .refine((item) => item.kind !== 'perk' || item.title != null, {
    path: ['title'],
    error: 'required',
  })
  .refine((item) => item.kind !== 'heartRefill' || item.priceHearts === 0, {
    path: ['priceHearts'],
    error: 'a heart refill costs stars only',
  });
export type ItemInput = z.output<typeof itemInput>;

export const shopItem = z.object({
  id,
  kind: itemKind,
  priceStars: z.int(),
  priceHearts: z.int(),
  active: z.boolean(),
  title: z.string().nullable(),
  description: z.string().nullable(),
  stock: z.int().nullable(),
});
export type ShopItem = z.output<typeof shopItem>;

export const order = z.object({
  currency,
  /** The price that the member saw. */
  price,
  /** Absent: the target gate's own cost is paid. */
  shopItemId: id.nullish(),
  targetStageId: id.nullish(),
});
export type Order = z.output<typeof order>;

export const voucherStatus = z.enum(['open', 'handedOver', 'refunded']);
export type VoucherStatus = z.output<typeof voucherStatus>;

export const voucher = z.object({
  /** Short enough to read out, and unique within the studio. */
  code: z.string(),
  title: z.string(),
  currency,
  price: z.int(),
  status: voucherStatus,
  createdAt: instant,
  closedAt: instant.nullable(),
});
export type Voucher = z.output<typeof voucher>;

export const deskVoucher = voucher.extend({
  membershipId: id,
  displayName: z.string(),
  closedByName: z.string().nullable(),
});
export type DeskVoucher = z.output<typeof deskVoucher>;
