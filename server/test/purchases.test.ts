import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@gym/core/time/days';
import { describe, expect, test } from 'vitest';

import { startTestServer } from './support/server';
import { outcomeOf, shoppingIn } from './support/shop';
import { aGate, aPath, aStage } from './support/training';

const server = await startTestServer();

async function openShop() {
  const studio = await server.newStudio();
  return { studio, ...shoppingIn(server, studio) };
}

/** A stage, a gate for 4 stars or 2 hearts, a stage, and a gate for 1 star. */
async function shopWithGates() {
  const shop = await openShop();
  const near = aGate({ minLevel: 3, unlockCostStars: 4, unlockCostHearts: 2 });
  const far = aGate({ unlockCostStars: 1 });
  const path = await shop.save(aPath([aStage(), near, aStage(), far]));
  return { ...shop, path, near: near.id, far: far.id };
}

describe('a purchase', () => {
  test('acceptance 5: a 3-star gate skip is refused with 2 stars, which stay', async () => {
    const shop = await shopWithGates();
    await shop.give({ stars: 2 });
    await expect(
      shop.buy('gateSkip', { targetStageId: shop.near })
    ).rejects.toMatchObject({ status: 409, code: 'insufficient_stars' });
    expect((await shop.home()).membership.stars).toBe(2);
    expect(await shop.ledger()).toHaveLength(1);
    expect((await shop.statuses())[1]).toBe('locked');
  });

  test('sent again after a lost reply gives the first receipt and charges once', async () => {
    const shop = await openShop();
    await shop.give({ stars: 5 });
    const id = randomUUID();
    const first = await shop.buy('streakFreeze', { id });
    server.clock.advance(HOUR_MS);
    await shop.stock({ ...(await shop.item('streakFreeze')), active: false });
    const second = await shop.buy('streakFreeze', { id });

    expect(second.purchase).toEqual(first.purchase);
    expect([first.repeated, second.repeated]).toEqual([false, true]);
    expect(second.membership).toMatchObject({ stars: 3, streakFreezes: 1 });
    expect((await shop.ledger()).slice(1)).toMatchObject([
      { reason: 'purchase', stars: -2, hearts: 0, label: 'streakFreeze' },
    ]);
  });

  test('keeps its id free after a refusal, and ids count per member', async () => {
    const shop = await openShop();
    const { trainer } = shop.studio;
    const id = randomUUID();
    expect(await outcomeOf(shop.buy('streakFreeze', { id }))).toBe(
      'insufficient_stars'
    );
    for (const who of [shop.studio.member, trainer]) {
      await shop.give({ stars: 2 }, who);
      const { membership } = await shop.buy('streakFreeze', { id }, who);
      expect(membership).toMatchObject({ stars: 0, streakFreezes: 1 });
    }
  });

  test('takes only the currency that the member picked', async () => {
    const shop = await openShop();
    await shop.give({ stars: 5, hearts: 3 });
    const receipt = await shop.buy('streakFreeze', { currency: 'hearts' });
    expect(receipt.membership).toMatchObject({ stars: 5, hearts: 1 });
  });

  test('of a free item needs no balance and leaves no ledger entry', async () => {
    const shop = await openShop();
    await shop.stock({ priceStars: 0 });
    for (const currency of ['stars', 'hearts'] as const) {
      const { purchase } = await shop.buy('perk', { currency });
      expect(purchase.voucher).toMatchObject({ status: 'open', price: 0 });
    }
    expect(await shop.ledger()).toEqual([]);
  });

  test('of a heart refill fills to the cap, and is refused when full', async () => {
    const shop = await openShop();
    await shop.give({ stars: 6, hearts: 1 });
    const { membership } = await shop.buy('heartRefill');
    expect(membership).toMatchObject({ stars: 3, hearts: 5 });
    expect((await shop.ledger()).at(-1)).toMatchObject({
      stars: -3,
      hearts: 4,
    });
    expect(await outcomeOf(shop.buy('heartRefill'))).toBe('hearts_full');
  });

  test("cannot name another studio's item or gate, nor a draft's gate", async () => {
    const [shop, other] = [await openShop(), await shopWithGates()];
    await shop.give({ stars: 9 });
    const draft = aGate({ unlockCostStars: 1 });
    await shop.save(aPath([aStage(), draft], { published: false }));
    const shopItemId = (await other.item('streakFreeze')).id;
    for (const changes of [
      { shopItemId },
      { targetStageId: other.near },
      { targetStageId: draft.id },
    ]) {
      expect(await outcomeOf(shop.buy('gateSkip', changes))).toBe('not_found');
    }
    expect(await outcomeOf(shop.buy('gateSkip'))).toBe('invalid_input');
  });
});

describe('a gate', () => {
  test('opens at its own cost, waiving the stages and the level', async () => {
    const shop = await shopWithGates();
    await shop.give({ hearts: 4 });
    const pay = () =>
      shop.order({ targetStageId: shop.near, currency: 'hearts', price: 2 });
    expect((await pay()).membership.hearts).toBe(2);
    expect(await outcomeOf(pay())).toBe('already_unlocked');

    await shop.play(shop.path, 1);
    await shop.play(shop.path, 2);
    expect(await shop.statuses()).toEqual([
      'available',
      'completed',
      'completed',
      'locked',
    ]);
    await shop.play(shop.path, 0);
    expect((await shop.statuses())[3]).toBe('available');
  });

  test('opens with the skip, one gate after the other', async () => {
    const shop = await shopWithGates();
    await shop.give({ stars: 6 });
    const skip = (targetStageId: string) =>
      outcomeOf(shop.buy('gateSkip', { targetStageId }));
    expect(await skip(shop.far)).toBe('gate_not_skippable');
    expect(await skip(shop.near)).toBe('ok');
    expect(await skip(shop.far)).toBe('ok');
    expect((await shop.home()).membership.stars).toBe(0);
  });

  test('stays open when the path is edited afterwards', async () => {
    const shop = await shopWithGates();
    await shop.give({ stars: 3 });
    await shop.buy('gateSkip', { targetStageId: shop.near });
    const stages = shop.path.stages.map((each) => ({ ...each, minLevel: 50 }));
    await shop.save({ ...shop.path, stages });
    expect((await shop.statuses())[1]).toBe('available');
  });
});
