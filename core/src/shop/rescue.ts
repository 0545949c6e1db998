import { type Balances, cheapest, type Offer, offersOfKind } from './offers';
import type { ShopItem } from './schemas';

/** One offer for each freeze to buy. */
export type RescuePlan = Offer[];

export function costOf(plan: RescuePlan): Balances {
  const cost = { stars: 0, hearts: 0 };
  for (const { currency, price } of plan) cost[currency] += price;
  return cost;
}

/**
 * The affordable ways to buy `count` freezes: all in one currency, or, where
 * neither is enough by itself, some in each.
 */
export function rescuePlans(
  count: number,
  items: ShopItem[],
  balances: Balances
): RescuePlan[] {
  const inStock = items.filter(({ stock }) => (stock ?? count) >= count);
  const offers = offersOfKind(inStock, 'streakFreeze');
  const free = offers.find(({ price }) => price === 0);
  const repeat = (offer: Offer | undefined, times: number): Offer[] =>
    offer ? Array<Offer>(times).fill(offer) : [];
  if (free) return [repeat(free, count)];

  const affordable = Array.from({ length: count + 1 }, (_, withHearts) => [
    ...repeat(cheapest(offers, 'stars'), count - withHearts),
    ...repeat(cheapest(offers, 'hearts'), withHearts),
  ]).filter((plan) => {
    const { stars, hearts } = costOf(plan);
    return (
      plan.length === count &&
      stars <= balances.stars &&
      hearts <= balances.hearts
    );
  });
  const unmixed = affordable.filter((plan) => new Set(plan).size === 1);
  return unmixed.length > 0 ? unmixed : affordable.slice(0, 1);
}
