import { randomUUID } from 'node:crypto';

import { deleteShopItem, getEconomy } from '@gym/core/shop/api';
import { SHOP_LIMITS } from '@gym/core/shop/limits';
import { refundVoucher } from '@gym/core/shop/voucherApi';
import { expect, test } from 'vitest';

import { heartPricesAbove } from '../src/shop/heartPrices';
import { shopItems } from '../src/shop/tables';
import { startTestServer } from './support/server';
import { outcomeOf, shoppingIn } from './support/shop';
import { aGate, aPath, aStage } from './support/training';

const server = await startTestServer();

async function openShop() {
  const studio = await server.newStudio();
  return { studio, ...shoppingIn(server, studio) };
}

test("a new studio's shop holds a skip, a freeze and a refill", async () => {
  const shop = await openShop();
  expect(await shop.items(shop.studio.member)).toMatchObject([
    { kind: 'gateSkip', priceStars: 3, priceHearts: 0, active: true },
    { kind: 'streakFreeze', priceStars: 2, priceHearts: 2, active: true },
    { kind: 'heartRefill', priceStars: 3, priceHearts: 0, active: true },
  ]);
  expect((await shop.home()).membership).toMatchObject({ stars: 0, hearts: 0 });
});

test('only admins see an inactive item', async () => {
  const shop = await openShop();
  await shop.stock({ active: false });
  expect(await shop.items()).toHaveLength(4);
  expect(await shop.items(shop.studio.trainer)).toHaveLength(3);
});

test.each([
  { priceStars: 1000 },
  { priceStars: -1 },
  { priceStars: 1.5 },
  { stock: -1 },
  { title: null },
  { title: '  ' },
  { kind: 'heartRefill', priceHearts: 1 },
] as const)('an item with %o is refused', async (changes) => {
  const shop = await openShop();
  expect(await outcomeOf(shop.stock(changes))).toBe('invalid_input');
});

test('a heart price above the cap is refused, for items and for gates', async () => {
  const shop = await openShop();
  const gated = (unlockCostHearts: number) =>
    aPath([aStage(), aGate({ unlockCostHearts })], { published: false });
  expect([
    await outcomeOf(shop.stock({ priceHearts: 6 })),
    await outcomeOf(shop.save(gated(6))),
  ]).toEqual(['heart_price_too_high', 'heart_price_too_high']);

  await shop.stock({ priceHearts: 5 });
  await shop.stock({ priceHearts: 5, active: false });
  await shop.save(gated(4));
  expect(await heartPricesAbove(server.db, shop.studio.id, 2)).toEqual([
    { kind: 'perk', title: 'Shake', hearts: 5 },
    { kind: 'gate', title: 'Gate', hearts: 4 },
  ]);
});

test('an edit that leaves the stock out undoes no sale', async () => {
  const shop = await openShop();
  const { id } = await shop.stock({ priceStars: 0, stock: 5 });
  await shop.buy('perk');
  expect(await shop.stock({ id, priceStars: 7 })).toMatchObject({ stock: 4 });
  expect(await shop.stock({ id, stock: null })).toMatchObject({ stock: null });
});

test("another studio's item can be neither changed nor deleted", async () => {
  const [shop, other] = [await openShop(), await openShop()];
  const perk = await other.stock();
  const params = { ...shop.studio.params, itemId: perk.id };
  expect([
    await outcomeOf(shop.stock({ id: perk.id, title: 'Mine' })),
    await outcomeOf(server.api(shop.studio.admin, deleteShopItem, { params })),
  ]).toEqual(['not_found', 'not_found']);
  expect(await other.item('perk')).toEqual(perk);
});

test('a full shop takes edits, and a new item after a deletion', async () => {
  const shop = await openShop();
  const { admin, params } = shop.studio;
  const perk = await shop.stock();
  await server.db.insert(shopItems).values(
    Array.from({ length: SHOP_LIMITS.itemsPerStudio - 4 }, () => ({
      ...perk,
      ...params,
      id: randomUUID(),
    }))
  );
  expect(await outcomeOf(shop.stock())).toBe('limit_reached');
  expect(await outcomeOf(shop.stock(perk))).toBe('ok');
  await server.api(admin, deleteShopItem, {
    params: { ...params, itemId: perk.id },
  });
  expect(await outcomeOf(shop.stock())).toBe('ok');
});

test("the overview sums the studio's weeks, without refunded purchases", async () => {
  const shop = await openShop();
  const { admin, params } = shop.studio;
  await shop.stock({ priceStars: 4 });
  await (await openShop()).give({ stars: 99 });

  server.clock.set('2027-01-17T22:59:00Z');
  await shop.play(await shop.save(), 0);
  await shop.give({ stars: 19, hearts: 2 });
  const { code } = (await shop.buy('perk')).purchase.voucher!;
  await shop.buy('streakFreeze');
  server.clock.set('2027-01-17T23:00:00Z');
  await server.api(admin, refundVoucher, { params: { ...params, code } });
  await shop.buy('streakFreeze', { currency: 'hearts' });
  await shop.buy('heartRefill');

  const { weeks, sales, held } = await server.api(admin, getEconomy, {
    params,
  });
  expect(weeks).toHaveLength(12);
  expect(weeks.slice(-2)).toEqual([
    {
      monday: '2027-01-11',
      earned: { stars: 20, hearts: 2 },
      spent: { stars: 2, hearts: 0 },
    },
    {
      monday: '2027-01-18',
      earned: { stars: 0, hearts: 5 },
      spent: { stars: 3, hearts: 2 },
    },
  ]);
  expect(sales).toMatchObject([
    { kind: 'streakFreeze', count: 2, spent: { stars: 2, hearts: 2 } },
    { kind: 'heartRefill', count: 1, spent: { stars: 3, hearts: 0 } },
  ]);
  expect(held).toEqual({ stars: 15, hearts: 5 });
});
