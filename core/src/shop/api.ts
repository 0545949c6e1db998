import * as z from 'zod';

import { endpoint } from '../api/endpoint';
import { day, id, instant, studioParams } from '../api/fields';
import { membership } from '../studios/schemas';
import {
  currency,
  itemInput,
  itemKind,
  order,
  shopItem,
  voucher,
} from './schemas';

const itemParams = studioParams.extend({ itemId: id });

export const getShop = endpoint({
  method: 'GET',
  path: '/studios/:studioId/shop',
  access: 'member',
  summary: "The studio's shop items; admins also get the inactive ones",
  params: studioParams,
  reply: z.object({ items: z.array(shopItem) }),
});

export const saveShopItem = endpoint({
  method: 'PUT',
  path: '/studios/:studioId/shop/:itemId',
  access: 'admin',
  summary: 'Create or change a shop item',
  params: itemParams,
  body: itemInput,
  reply: z.object({ item: shopItem }),
});

export const deleteShopItem = endpoint({
  method: 'DELETE',
  path: '/studios/:studioId/shop/:itemId',
  access: 'admin',
  summary: 'Delete a shop item; vouchers for it stay valid',
  params: itemParams,
});

const receipt = z.object({
  purchase: z.object({
    id,
    shopItemId: id.nullable(),
    targetStageId: id.nullable(),
    currency,
    price: z.int(),
    createdAt: instant,
    voucher: voucher.nullable(),
  }),
  /** This id was bought before, and nothing was charged now. */
  repeated: z.boolean(),
  membership,
});
export type Receipt = z.output<typeof receipt>;

export const makePurchase = endpoint({
  method: 'POST',
  path: '/studios/:studioId/purchases',
  access: 'member',
  summary: 'Buy an item or open a gate; the same id again charges nothing',
  params: studioParams,
  body: order.extend({ id }),
  reply: receipt,
});

const perCurrency = z.object({ stars: z.int(), hearts: z.int() });

const economy = z.object({
  /** Oldest first. Refunded purchases are left out. */
  weeks: z.array(
    z.object({ monday: day, earned: perCurrency, spent: perCurrency })
  ),
  /** Over those weeks, most bought first. Gates at their own cost are one row. */
  sales: z.array(
    z.object({
      shopItemId: id.nullable(),
      kind: itemKind.nullable(),
      title: z.string().nullable(),
      count: z.int(),
      spent: perCurrency,
    })
  ),
  /** What the studio's people hold now. */
  held: perCurrency,
});
export type Economy = z.output<typeof economy>;

export const getEconomy = endpoint({
  method: 'GET',
  path: '/studios/:studioId/economy',
  access: 'admin',
  summary: 'Stars and hearts earned and spent per week, and what sells',
  params: studioParams,
  reply: economy,
});
