import { deleteShopItem } from '@gym/core/shop/api';
import {
  findVouchers,
  handOverVoucher,
  listOwnVouchers,
  refundVoucher,
  type VoucherQuery,
} from '@gym/core/shop/voucherApi';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { users } from '../src/accounts/tables';
import { memberships } from '../src/studios/tables';
import { type Member, startTestServer } from './support/server';
import { outcomeOf, shoppingIn } from './support/shop';

const server = await startTestServer();

/** Mia has bought the last shake for 3 stars, and has 2 stars and 2 hearts. */
async function openDesk() {
  const studio = await server.newStudio();
  const { params } = studio;
  const shop = shoppingIn(server, studio);
  const perk = await shop.stock({ priceStars: 3, priceHearts: 2, stock: 1 });
  await shop.give({ stars: 5, hearts: 2 });
  const { code } = (await shop.buy('perk')).purchase.voucher!;
  return {
    ...shop,
    studio,
    perk,
    code,
    handOver: (who: Member = studio.trainer) =>
      server.api(who, handOverVoucher, { params: { ...params, code } }),
    refund: (who: Member = studio.admin, which = code) =>
      server.api(who, refundVoucher, { params: { ...params, code: which } }),
    find: (query: VoucherQuery = {}) =>
      server.api(studio.trainer, findVouchers, { params, query }),
    own: async (who: Member = studio.member) =>
      (await server.api(who, listOwnVouchers, { params, query: {} })).vouchers,
  };
}

test('a perk gives its buyer a voucher and lowers the stock', async () => {
  const desk = await openDesk();
  expect(await desk.own()).toMatchObject([
    { code: desk.code, title: 'Shake', status: 'open', price: 3 },
  ]);
  expect(await desk.own(desk.studio.trainer)).toEqual([]);
  expect(
    await outcomeOf(desk.buy('perk', { currency: 'hearts', price: 2 }))
  ).toBe('sold_out');
});

test('staff hand a voucher over once, after which it cannot be refunded', async () => {
  const desk = await openDesk();
  expect(await outcomeOf(desk.handOver(desk.studio.member))).toBe('forbidden');
  expect((await desk.handOver()).voucher).toMatchObject({
    status: 'handedOver',
    displayName: 'Mia',
    closedByName: 'Tom',
    closedAt: server.clock.iso(),
  });
  expect(await outcomeOf(desk.handOver())).toBe('voucher_closed');
  expect(await outcomeOf(desk.refund())).toBe('voucher_closed');
  expect((await desk.home()).membership.stars).toBe(2);
  expect((await desk.find({ state: 'open' })).vouchers).toEqual([]);
  expect((await desk.find({ state: 'closed' })).vouchers).toHaveLength(1);
});

test('a refund restores the price paid and the stock, once', async () => {
  const desk = await openDesk();
  await desk.stock({ id: desk.perk.id, title: 'Smoothie', priceStars: 9 });
  expect(await outcomeOf(desk.refund(desk.studio.trainer))).toBe('forbidden');
  await desk.refund();
  expect(await outcomeOf(desk.refund())).toBe('voucher_closed');
  expect(await outcomeOf(desk.handOver())).toBe('voucher_closed');
  expect((await desk.home()).membership.stars).toBe(5);
  expect((await desk.item('perk')).stock).toBe(1);
  expect((await desk.ledger()).at(-1)).toMatchObject({
    reason: 'refund',
    stars: 3,
    label: 'Shake',
  });
});

test('refunded hearts stop at the cap', async () => {
  const desk = await openDesk();
  await desk.stock({ ...desk.perk, stock: null });
  const { purchase } = await desk.buy('perk', { currency: 'hearts', price: 2 });
  await desk.give({ hearts: 4 });
  await desk.refund(desk.studio.admin, purchase.voucher!.code);
  expect((await desk.ledger()).at(-1)).toMatchObject({ hearts: 1 });
  expect((await desk.item('perk')).stock).toBeNull();
});

test('a voucher outlives its item and the person who handed it over', async () => {
  const desk = await openDesk();
  const { admin, trainer, params } = desk.studio;
  await server.api(admin, deleteShopItem, {
    params: { ...params, itemId: desk.perk.id },
  });
  await desk.handOver();
  await server.db.delete(users).where(eq(users.id, trainer.userId));
  expect(await desk.own()).toMatchObject([
    { title: 'Shake', status: 'handedOver' },
  ]);
});

test('the desk finds a voucher by name, perk or code as people type them', async () => {
  const desk = await openDesk();
  const typed = desk.code.toLowerCase();
  const hits = async (search: string) =>
    (await desk.find({ search })).vouchers.length;
  for (const search of [
    ' mIA ',
    'shak',
    typed.slice(0, 3),
    `${typed.slice(0, 3)} ${typed.slice(3)}`,
  ]) {
    expect(await hits(search)).toBe(1);
  }
  for (const search of ['Zoë', '%', '_']) expect(await hits(search)).toBe(0);
});

test("the desk knows neither another studio's nor a removed member's voucher", async () => {
  const [desk, other] = [await openDesk(), await openDesk()];
  expect(await outcomeOf(desk.refund(desk.studio.admin, other.code))).toBe(
    'not_found'
  );
  await server.db
    .update(memberships)
    .set({ active: false })
    .where(eq(memberships.id, desk.studio.member.membershipId));
  expect((await desk.find()).vouchers).toEqual([]);
  expect(await outcomeOf(desk.handOver())).toBe('not_found');
});

test('vouchers bought in the same instant come in pages without overlap', async () => {
  const desk = await openDesk();
  const { id: shopItemId } = await desk.stock({ priceStars: 0 });
  for (let n = 0; n < 100; n++) {
    await desk.order({ shopItemId, currency: 'stars', price: 0 });
  }
  const first = await desk.find();
  const second = await desk.find({ cursor: first.nextCursor! });
  const codes = [...first.vouchers, ...second.vouchers].map(({ code }) => code);
  expect([codes.length, new Set(codes).size]).toEqual([101, 101]);
  expect(second.nextCursor).toBeNull();
});
