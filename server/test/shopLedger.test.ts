import { randomUUID } from 'node:crypto';

import { getStanding } from '@gym/core/rewards/api';
import { totalOf } from '@gym/core/rewards/ledger';
import { itemPrices } from '@gym/core/shop/offers';
import { CURRENCIES, ITEM_KINDS, type Order } from '@gym/core/shop/schemas';
import { refundVoucher } from '@gym/core/shop/voucherApi';
import { DAY_MS } from '@gym/core/time/days';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { startTestServer } from './support/server';
import { outcomeOf, shoppingIn } from './support/shop';
import { aGate, aPath, aRun, aStage } from './support/training';

const server = await startTestServer();
const PERK_STOCK = 2;
const seen = { freezesSpent: 0, lateDays: 0 };

const step = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      do: fc.constant('train' as const),
      entry: fc.nat(3),
      daysLate: fc.nat(3),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      do: fc.constant('buy' as const),
      kind: fc.constantFrom(...ITEM_KINDS, 'streakFreeze' as const),
      currency: fc.constantFrom(...CURRENCIES),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      do: fc.constant('wait' as const),
      days: fc.integer({ min: 1, max: 3 }),
    }),
  },
  fc.record({
    do: fc.constant('earn' as const),
    stars: fc.nat(6),
    hearts: fc.nat(4),
  }),
  fc.record({ do: fc.constantFrom('resend' as const, 'refund' as const) })
);

type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

/** Lives through the steps, checking the books after each. */
async function live(steps: Step[]) {
  server.clock.set('2027-01-11T09:00:00Z');
  const studio = await server.newStudio();
  const { admin, member, params } = studio;
  const shop = shoppingIn(server, studio);
  const gate = aGate({ minLevel: 9, unlockCostStars: 4 });
  const path = await shop.save(aPath([aStage(), aStage(), gate, aStage()]));
  await shop.stock({ priceStars: 2, priceHearts: 1, stock: PERK_STOCK });
  await shop.give({ stars: 6, hearts: 2 });

  const bought: (Order & { id: string })[] = [];
  const openCodes: string[] = [];
  let freezesBought = 0;

  for (const next of steps) {
    if (next.do === 'wait') server.clock.advance(next.days * DAY_MS);
    if (next.do === 'earn')
      await shop.give({ stars: next.stars, hearts: next.hearts });
    if (next.do === 'train') {
      const at = server.clock.now() - next.daysLate * DAY_MS;
      const { results } = await shop.send(aRun(path, next.entry, at));
      if (next.daysLate > 0 && results[0]!.status === 'applied')
        seen.lateDays++;
    }
    if (next.do === 'buy') {
      const item = await shop.item(next.kind);
      const order = {
        id: randomUUID(),
        shopItemId: item.id,
        targetStageId: gate.id,
        currency: next.currency,
        price: itemPrices(item)[next.currency] ?? 0,
      };
      const outcome = await outcomeOf(
        shop.order(order).then(({ purchase }) => {
          bought.push(order);
          if (purchase.voucher) openCodes.push(purchase.voucher.code);
          if (next.kind === 'streakFreeze') freezesBought++;
        })
      );
      expect(outcome).not.toBe('internal');
    }
    if (next.do === 'resend' && bought.length > 0) {
      expect((await shop.order(bought.at(-1)!)).repeated).toBe(true);
    }
    if (next.do === 'refund' && openCodes.length > 0) {
      await server.api(admin, refundVoucher, {
        params: { ...params, code: openCodes.pop()! },
      });
    }

    const { standing } = await server.api(member, getStanding, { params });
    const ledger = await shop.ledger();
    expect(standing).toMatchObject(totalOf(ledger));
    expect(Math.min(standing.stars, standing.hearts)).toBeGreaterThanOrEqual(0);
    expect(standing.hearts).toBeLessThanOrEqual(5);
    expect(ledger.filter(({ reason }) => reason === 'purchase')).toHaveLength(
      bought.length
    );
    const spent = standing.streak.days.flatMap((day) => day.cover).length;
    expect(standing.streak.freezes.length + spent).toBe(freezesBought);
    seen.freezesSpent += Math.sign(spent);
  }
  expect((await shop.item('perk')).stock).toBe(PERK_STOCK - openCodes.length);
}

test('purchases, refunds, freezes and late days leave balances equal to the ledger', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 25 }), live),
    { seed: 20270111, numRuns: 15 }
  );
  // Or the seed would have missed what this test is about.
  expect(seen.freezesSpent).toBeGreaterThan(0);
  expect(seen.lateDays).toBeGreaterThan(0);
}, 60_000);
