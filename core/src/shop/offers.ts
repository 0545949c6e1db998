/** What things cost, for the screens and for the judgement of a purchase. */
import type { PathInput, StageInput } from '../paths/schemas';
import {
  buyableGate,
  type Climber,
  type EntryState,
  entryStates,
} from '../paths/status';
import type { RewardConfig } from '../rewards/config';
import { CURRENCIES, type Currency, type ShopItem } from './schemas';

/** One way to pay. Without an item it is a gate's own cost. */
export interface Offer {
  currency: Currency;
  price: number;
  shopItemId?: string;
}

export type Balances = Record<Currency, number>;

/** Null where the currency is not accepted. */
type Prices = Record<Currency, number | null>;

type GateCosts = Pick<StageInput, 'unlockCostStars' | 'unlockCostHearts'>;

export function itemPrices({ priceStars, priceHearts }: ShopItem): Prices {
  return priceStars === 0 && priceHearts === 0
    ? { stars: 0, hearts: 0 }
    : { stars: priceStars || null, hearts: priceHearts || null };
}

export function gatePrices(gate: GateCosts): Prices {
  return {
    stars: gate.unlockCostStars ?? null,
    hearts: gate.unlockCostHearts ?? null,
  };
}

function offersAt(prices: Prices, shopItemId?: string): Offer[] {
  const offers = CURRENCIES.flatMap((currency) => {
    const price = prices[currency];
    return price === null ? [] : [{ currency, price, shopItemId }];
  });
  const free = offers.find(({ price }) => price === 0);
  return free ? [free] : offers;
}

/** Something free has a single offer, and an inactive item none. */
export function itemOffers(item: ShopItem): Offer[] {
  return item.active ? offersAt(itemPrices(item), item.id) : [];
}

export function offersOfKind(
  items: ShopItem[],
  kind: ShopItem['kind']
): Offer[] {
  return items
    .filter((item) => item.kind === kind && item.stock !== 0)
    .flatMap(itemOffers);
}

/** The gate's own costs, then the shop's skips. None for a gate without a cost. */
export function gateOffers(gate: GateCosts, items: ShopItem[]): Offer[] {
  const own = offersAt(gatePrices(gate));
  return own.length > 0 ? [...own, ...offersOfKind(items, 'gateSkip')] : [];
}

export function cheapest(
  offers: Offer[],
  currency: Currency
): Offer | undefined {
  return offers
    .filter((offer) => offer.currency === currency || offer.price === 0)
    .sort((a, b) => a.price - b.price)[0];
}

/** A skip from the shop that undercuts one of the gate's own costs. */
export function cheaperSkip(
  gate: GateCosts,
  items: ShopItem[]
): Offer | undefined {
  const offers = gateOffers(gate, items);
  return CURRENCIES.filter((currency) => gatePrices(gate)[currency] !== null)
    .map((currency) => cheapest(offers, currency))
    .find((offer) => offer?.shopItemId);
}

export function shortfall(offer: Offer, balances: Balances): number {
  return Math.max(0, offer.price - balances[offer.currency]);
}

/** The one to propose: the cheapest within reach, else the nearest. */
export function bestOffer(
  offers: Offer[],
  balances: Balances
): Offer | undefined {
  return [...offers].sort(
    (a, b) =>
      shortfall(a, balances) - shortfall(b, balances) || a.price - b.price
  )[0];
}

/** How many new stages, or else classes, earn an amount. Null if they pay none. */
export function effortToEarn(
  currency: Currency,
  amount: number,
  config: RewardConfig
): { stages: number | null; sessions: number | null } {
  const times = (rate: number): number | null =>
    rate > 0 ? Math.ceil(amount / rate) : null;
  return currency === 'stars'
    ? {
        stages: times(config.starsPerStage),
        sessions: times(config.starsPerSession),
      }
    : { stages: null, sessions: times(config.heartsPerSession) };
}

export interface GateOnPath extends EntryState {
  path: PathInput;
}

/** The gates that paying can open now, at most one on each path. */
export function skippableGates(
  paths: PathInput[],
  climber: Climber
): GateOnPath[] {
  return paths.flatMap((path) => {
    const states = entryStates(path, climber);
    const gate = buyableGate(states);
    return states
      .filter(({ stage }) => stage === gate)
      .map((state) => ({ ...state, path }));
  });
}

/** The gates whose heart cost no member could ever hold. */
export function gatesAboveHeartCap<S extends Omit<StageInput, 'exercises'>>(
  stages: S[],
  maxHearts: number
): S[] {
  return stages.filter(
    (stage) =>
      stage.kind === 'gate' && (stage.unlockCostHearts ?? 0) > maxHearts
  );
}
