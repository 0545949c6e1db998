import { randomUUID } from 'node:crypto';

import { post } from '@gym/core/rewards/account';
import type { Amounts } from '@gym/core/rewards/ledger';
import { getShop, makePurchase, saveShopItem } from '@gym/core/shop/api';
import type { ItemInput, ItemKind, Order } from '@gym/core/shop/schemas';

import { changeAccount } from '../../src/rewards/accountStore';
import type { Member, TestServer, TestStudio } from './server';
import { trainingIn } from './training';

/** The refusal's code, or 'ok'. */
export const outcomeOf = (call: Promise<unknown>): Promise<string> =>
  call.then(
    () => 'ok',
    (error) => error.code ?? Promise.reject(error)
  );

/** Short ways to stock the shop and to buy, as the studio's member by default. */
export function shoppingIn(server: TestServer, studio: TestStudio) {
  const { params } = studio;
  const items = async (who: Member = studio.admin) =>
    (await server.api(who, getShop, { params })).items;
  const item = async (kind: ItemKind) =>
    (await items()).find((each) => each.kind === kind)!;
  const order = (body: Order & { id?: string }, who: Member = studio.member) =>
    server.api(who, makePurchase, {
      params,
      body: { id: randomUUID(), ...body },
    });

  return {
    ...trainingIn(server, studio),
    items,
    item,
    order,
    /** Buys the first item of a kind, for its price in stars. */
    async buy(
      kind: ItemKind,
      changes: Partial<Order> & { id?: string } = {},
      who?: Member
    ) {
      const { id: shopItemId, priceStars: price } = await item(kind);
      return order({ shopItemId, currency: 'stars', price, ...changes }, who);
    },
    /** A perk for one star, unless told otherwise. */
    async stock(changes: Partial<ItemInput> & { id?: string } = {}) {
      const body = {
        kind: 'perk',
        title: 'Shake',
        priceStars: 1,
        priceHearts: 0,
        active: true,
        ...changes,
      } as const;
      const itemId = changes.id ?? randomUUID();
      const request = { params: { ...params, itemId }, body };
      return (await server.api(studio.admin, saveShopItem, request)).item;
    },
    async give(amounts: Partial<Amounts>, who: Member = studio.member) {
      const at = server.clock.now();
      await server.db.transaction((tx) =>
        changeAccount(tx, who.membershipId, at, ({ account, rules }) =>
          post(account, rules, { reason: 'adjustment', at, ...amounts })
        )
      );
    },
  };
}
