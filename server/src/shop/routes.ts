import {
  deleteShopItem,
  getEconomy,
  getShop,
  makePurchase,
  saveShopItem,
} from '@gym/core/shop/api';
import {
  findVouchers,
  handOverVoucher,
  listOwnVouchers,
  refundVoucher,
} from '@gym/core/shop/voucherApi';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { route } from '../http/route';
import { handOver, refund } from './desk';
import { readEconomy } from './economy';
import { readItems, removeItem, writeItem } from './items';
import { buy } from './purchases';
import { listVouchers } from './vouchers';

export function registerShop(app: FastifyInstance, ctx: Context): void {
  route(app, getShop, async ({ caller }) => {
    const items = await readItems(ctx.db, caller.studioId);
    const seesAll = caller.role === 'admin';
    return { items: items.filter(({ active }) => active || seesAll) };
  });
  route(app, saveShopItem, async ({ params, body }) => ({
    item: await writeItem(ctx.db, params.studioId, params.itemId, body),
  }));
  route(app, deleteShopItem, ({ params }) =>
    removeItem(ctx.db, params.studioId, params.itemId)
  );
  route(app, makePurchase, ({ caller, body }) =>
    buy(ctx.db, caller.membershipId, body, ctx.now())
  );
  route(app, getEconomy, ({ caller }) =>
    readEconomy(ctx.db, caller.studioId, ctx.now())
  );

  route(app, listOwnVouchers, ({ caller, query }) =>
    listVouchers(ctx.db, caller, query)
  );
  route(app, findVouchers, ({ caller, query }) =>
    listVouchers(ctx.db, { studioId: caller.studioId }, query)
  );
  route(app, handOverVoucher, async ({ caller, params }) => ({
    voucher: await handOver(ctx.db, caller, params.code, ctx.now()),
  }));
  route(app, refundVoucher, async ({ caller, params }) => ({
    voucher: await refund(ctx.db, caller, params.code, ctx.now()),
  }));
}
