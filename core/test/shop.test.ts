import { describe, expect, test } from 'vitest';

import { DEFAULT_REWARD_CONFIG } from '../src/rewards/config';
import { newStanding, type Standing } from '../src/rewards/standing';
import { NO_STREAK } from '../src/rewards/streak';
import { SHOP_LIMITS } from '../src/shop/limits';
import {
  bestOffer,
  cheaperSkip,
  effortToEarn,
  gateOffers,
  itemOffers,
  skippableGates,
} from '../src/shop/offers';
import { applyPurchase } from '../src/shop/purchase';
import { costOf, rescuePlans } from '../src/shop/rescue';
import type { Order, ShopItem } from '../src/shop/schemas';
import { aGate, aPath, aStage } from './support/paths';

const anItem = (changes: Partial<ShopItem>): ShopItem => ({
  id: changes.kind ?? 'perk',
  kind: 'perk',
  priceStars: 3,
  priceHearts: 0,
  active: true,
  title: null,
  description: null,
  stock: null,
  ...changes,
});
const skip = anItem({ kind: 'gateSkip' });
const freeze = anItem({ kind: 'streakFreeze', priceStars: 2, priceHearts: 2 });

const first = aGate({ unlockCostStars: 5, unlockCostHearts: 2 });
const second = aGate({ unlockCostStars: 0 });
const earnedOnly = aGate();
const behindEarned = aGate({ unlockCostStars: 1 });
const plain = aStage({ unlockCostStars: 3 });
const paths = [
  aPath([aStage(), plain, first, second]),
  aPath([aStage(), earnedOnly, behindEarned]),
];
const firstOpen = { [paths[0]!.id]: { [first.id]: 'available' as const } };
const rules = {
  timeZone: 'UTC',
  rewardConfig: DEFAULT_REWARD_CONFIG,
  badges: [],
  paths,
};

function judge(
  item: ShopItem | null,
  order: Partial<Order>,
  held: Partial<Standing> = {}
) {
  return (
    applyPurchase(
      { standing: { ...newStanding(0), ...held }, entries: [] },
      { shopItemId: item?.id, currency: 'stars', price: 3, ...order },
      { rules, items: item ? [item] : [], now: 0 }
    ).refusal ?? 'ok'
  );
}

describe('refusals', () => {
  test('of a gate skip come in order, as each fault is mended', () => {
    const open = { progress: firstOpen };
    const gone = { ...skip, stock: 0 };
    const wrong = { targetStageId: first.id, price: 1 };
    const unskippable = { targetStageId: earnedOnly.id };
    expect([
      judge({ ...gone, active: false }, wrong, open),
      judge(gone, { ...wrong, currency: 'hearts' }, open),
      judge(gone, wrong, open),
      judge(gone, { ...unskippable, price: 1 }),
      judge(gone, unskippable, { stars: 2, hearts: 5 }),
      judge(gone, unskippable, { stars: 3 }),
      judge(gone, { targetStageId: first.id }, { stars: 3 }),
      judge(skip, { targetStageId: first.id }, { stars: 3 }),
    ]).toEqual([
      'item_unavailable',
      'item_unavailable',
      'already_unlocked',
      'price_changed',
      'insufficient_stars',
      'gate_not_skippable',
      'sold_out',
      'ok',
    ]);
  });

  test('of a refill put the balance before full hearts, and those before the stock', () => {
    const refill = anItem({ kind: 'heartRefill', stock: 0 });
    expect([
      judge(refill, {}, { hearts: 5 }),
      judge(refill, {}, { hearts: 5, stars: 3 }),
      judge(refill, {}, { hearts: 4, stars: 3 }),
    ]).toEqual(['insufficient_stars', 'hearts_full', 'sold_out']);
  });

  test('name the currency that is short, and any other price, also a higher one', () => {
    const rich = { stars: 9, hearts: 1 };
    expect(judge(freeze, { currency: 'hearts', price: 2 }, rich)).toBe(
      'insufficient_hearts'
    );
    expect(judge(freeze, { price: 3 }, rich)).toBe('price_changed');
  });

  test('keep a price of 0 from making an item free in that currency', () => {
    expect(judge(anItem({}), { currency: 'hearts', price: 0 })).toBe(
      'item_unavailable'
    );
  });

  test('end the hoarding of free freezes', () => {
    const freezes = Array(SHOP_LIMITS.freezesHeld).fill(0);
    const free = { ...freeze, priceStars: 0, priceHearts: 0 };
    expect(
      judge(free, { price: 0 }, { streak: { ...NO_STREAK, freezes } })
    ).toBe('limit_reached');
  });
});

describe("a gate's own cost", () => {
  const pay = (
    { id }: { id: string },
    order: Partial<Order>,
    held?: Partial<Standing>
  ) => judge(null, { targetStageId: id, ...order }, { stars: 9, ...held });

  test('is free at 0 and not offered at null', () => {
    const held = { progress: firstOpen, stars: 0 };
    expect(pay(second, { price: 0 }, held)).toBe('ok');
    expect(pay(second, { price: 0, currency: 'hearts' }, held)).toBe(
      'item_unavailable'
    );
    expect(pay(earnedOnly, {})).toBe('item_unavailable');
  });

  test('can be paid only at the first locked gate', () => {
    expect(pay(first, { price: 5 })).toBe('ok');
    expect(pay(second, { price: 0 })).toBe('gate_not_skippable');
    expect(pay(behindEarned, { price: 1 })).toBe('gate_not_skippable');
    expect(pay(plain, {})).toBe('gate_not_skippable');
    expect(skippableGates(paths, newStanding(0))).toMatchObject([
      { stage: first },
    ]);
  });
});

describe('offers', () => {
  test('for a gate are its own costs and the skips on sale', () => {
    const items = [skip, freeze, { ...skip, id: 'off', active: false }];
    expect(gateOffers(first, items)).toEqual([
      { currency: 'stars', price: 5 },
      { currency: 'hearts', price: 2 },
      { currency: 'stars', price: 3, shopItemId: skip.id },
    ]);
    expect(gateOffers(earnedOnly, items)).toEqual([]);
  });

  test('for something free are one', () => {
    expect(itemOffers(anItem({ priceStars: 0 }))).toHaveLength(1);
  });

  test('tell when the skip is the cheaper way', () => {
    expect(cheaperSkip(first, [skip])?.price).toBe(3);
    expect(cheaperSkip({ unlockCostStars: 3 }, [skip])).toBeUndefined();
    expect(cheaperSkip({ unlockCostHearts: 5 }, [skip])).toBeUndefined();
  });

  test('propose what is affordable, else what is nearest', () => {
    const offers = gateOffers(first, [skip]);
    expect(bestOffer(offers, { stars: 9, hearts: 0 })?.price).toBe(3);
    expect(bestOffer(offers, { stars: 0, hearts: 1 })?.currency).toBe('hearts');
  });

  test('say how to earn the rest', () => {
    const config = { ...DEFAULT_REWARD_CONFIG, starsPerStage: 2 };
    expect(effortToEarn('stars', 3, config)).toEqual({
      stages: 2,
      sessions: null,
    });
    expect(effortToEarn('hearts', 3, config)).toEqual({
      stages: null,
      sessions: 3,
    });
  });
});

test('a streak rescue mixes currencies only when it must, and is never partial', () => {
  const costs = (stars: number, hearts: number, items = [freeze]) =>
    rescuePlans(2, items, { stars, hearts }).map(costOf);
  expect(costs(4, 4)).toEqual([
    { stars: 4, hearts: 0 },
    { stars: 0, hearts: 4 },
  ]);
  expect(costs(3, 2)).toEqual([{ stars: 2, hearts: 2 }]);
  expect(costs(3, 1)).toEqual([]);
  expect(costs(2, 5, [{ ...freeze, priceHearts: 0 }])).toEqual([]);
  expect(costs(9, 5, [{ ...freeze, stock: 1 }])).toEqual([]);
});
