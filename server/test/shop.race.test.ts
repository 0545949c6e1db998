import { randomUUID } from 'node:crypto';

import { totalOf } from '@gym/core/rewards/ledger';
import { handOverVoucher, refundVoucher } from '@gym/core/shop/voucherApi';
import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { bumpRules } from '../src/rewards/rulebook';
import { studios } from '../src/studios/tables';
import { startTestServer } from './support/server';
import { outcomeOf, shoppingIn } from './support/shop';
import { aGate, aPath, aStage } from './support/training';

const server = await startTestServer();
const second = await server.secondApp();

type Shop = ReturnType<typeof shoppingIn>;

async function openShop() {
  const studio = await server.newStudio();
  const tills = [shoppingIn(server, studio), shoppingIn(second, studio)];
  return {
    ...tills[0]!,
    studio,
    /** Fifty calls at once, to two servers. Counts each outcome. */
    async rush(call: (till: Shop, n: number) => Promise<unknown>) {
      const outcomes = await Promise.all(
        Array.from({ length: 50 }, (_, n) => outcomeOf(call(tills[n % 2]!, n)))
      );
      const counts: Record<string, number> = {};
      for (const outcome of outcomes)
        counts[outcome] = (counts[outcome] ?? 0) + 1;
      return counts;
    },
  };
}

test('fifty purchases at once never overdraw a balance', async () => {
  const shop = await openShop();
  await shop.give({ stars: 21 });
  expect(await shop.rush((till) => till.buy('streakFreeze'))).toEqual({
    ok: 10,
    insufficient_stars: 40,
  });
  expect((await shop.home()).membership).toMatchObject({
    stars: 1,
    streakFreezes: 10,
  });
  expect(totalOf(await shop.ledger()).stars).toBe(1);
});

test('fifty members at once never oversell a perk', async () => {
  const shop = await openShop();
  await shop.stock({ stock: 7 });
  const buyers = await Promise.all(
    Array.from({ length: 50 }, () => shop.studio.join())
  );
  await Promise.all(buyers.map((who) => shop.give({ stars: 1 }, who)));

  expect(await shop.rush((till, n) => till.buy('perk', {}, buyers[n]))).toEqual(
    { ok: 7, sold_out: 43 }
  );
  expect((await shop.item('perk')).stock).toBe(0);
  const homes = await Promise.all(buyers.map((who) => shop.home(who)));
  expect(totalOf(homes.map((home) => home.membership)).stars).toBe(43);
});

test('fifty payments at once for a gate, by cost and by skip, charge once', async () => {
  const shop = await openShop();
  const gate = aGate({ unlockCostStars: 3 });
  await shop.save(aPath([aStage(), gate]));
  await shop.give({ stars: 200 });
  const ways = [{ shopItemId: null }, {}, {}];
  expect(
    await shop.rush((till, n) =>
      till.buy('gateSkip', { targetStageId: gate.id, ...ways[n % 3] })
    )
  ).toEqual({ ok: 1, already_unlocked: 49 });
  expect((await shop.home()).membership.stars).toBe(197);
});

test('one purchase sent fifty times at once charges once', async () => {
  const shop = await openShop();
  await shop.stock({ stock: 5 });
  await shop.give({ stars: 9 });
  const id = randomUUID();
  expect(await shop.rush((till) => till.buy('perk', { id }))).toEqual({
    ok: 50,
  });
  expect((await shop.home()).membership.stars).toBe(8);
  expect((await shop.item('perk')).stock).toBe(4);
});

test('purchases lose none of the rewards that arrive among them', async () => {
  const shop = await openShop();
  const path = await shop.save();
  await shop.give({ stars: 50 });
  expect(
    await shop.rush((till, n) =>
      n < 25 ? till.buy('streakFreeze') : till.play(path, 0)
    )
  ).toEqual({ ok: 50 });
  const expected = { xp: 85 + 24 * 40, stars: 1, hearts: 0 };
  expect((await shop.home()).membership).toMatchObject({
    ...expected,
    streakFreezes: 25,
  });
  expect(totalOf(await shop.ledger())).toEqual(expected);
});

test('a voucher is handed over or refunded, never both or twice', async () => {
  const shop = await openShop();
  await shop.stock({ stock: 1 });
  await shop.give({ stars: 1 });
  const { code } = (await shop.buy('perk')).purchase.voucher!;
  const request = { params: { ...shop.studio.params, code } };
  let winner = '';
  expect(
    await shop.rush(async (_, n) => {
      const endpoint = n < 45 ? refundVoucher : handOverVoucher;
      const app = n % 2 ? server : second;
      winner = (await app.api(shop.studio.admin, endpoint, request)).voucher
        .status;
    })
  ).toEqual({ ok: 1, voucher_closed: 49 });
  const restored = winner === 'refunded' ? 1 : 0;
  expect((await shop.home()).membership.stars).toBe(restored);
  expect((await shop.item('perk')).stock).toBe(restored);
});

test('a heart price waits for a cap that is being lowered, and is refused', async () => {
  const shop = await openShop();
  const gated = aPath([aStage(), aGate({ unlockCostHearts: 4 })]);
  const waiting = sql`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;

  const saves = await second.db.transaction(async (tx) => {
    const { id, rewardConfig } = await bumpRules(tx, shop.studio.id);
    const started = [shop.stock({ priceHearts: 4 }), shop.save(gated)].map(
      outcomeOf
    );
    await expect
      .poll(async () => (await server.db.execute(waiting)).rows, {
        timeout: 5000,
      })
      .toHaveLength(2);
    await tx
      .update(studios)
      .set({ rewardConfig: { ...rewardConfig, maxHearts: 3 } })
      .where(eq(studios.id, id));
    return started;
  });
  expect(await Promise.all(saves)).toEqual([
    'heart_price_too_high',
    'heart_price_too_high',
  ]);
});
