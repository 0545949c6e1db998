import type { RefusalCode } from '../api/refusals';
import { buyableGate, entryStates, withStageStatus } from '../paths/status';
import {
  type Account,
  post,
  type Rulebook,
  withStanding,
} from '../rewards/account';
import type { Standing } from '../rewards/standing';
import { withFreeze } from '../rewards/streak';
import { SHOP_LIMITS } from './limits';
import { type GateOnPath, gatePrices, itemPrices } from './offers';
import type { Order, ShopItem, Voucher } from './schemas';

interface Target extends GateOnPath {
  isBuyable: boolean;
}

/** What an order names: an item, a gate, or a skip and its gate. */
interface Goods {
  item?: ShopItem;
  gate?: Target;
}

export interface Counter {
  rules: Rulebook;
  items: ShopItem[];
  now: number;
}

export type PurchaseVerdict =
  | { refusal: RefusalCode }
  | ({ refusal?: undefined; account: Account } & Goods);

function findTarget(
  stageId: string,
  standing: Standing,
  rules: Rulebook
): Target | undefined {
  const path = rules.paths.find(({ stages }) =>
    stages.some((stage) => stage.id === stageId)
  );
  if (!path) return undefined;
  const states = entryStates(path, standing);
  const state = states.find(({ stage }) => stage.id === stageId);
  const isBuyable = buyableGate(states)?.id === stageId;
  return state && { ...state, path, isBuyable };
}

function findGoods(
  { shopItemId, targetStageId }: Order,
  standing: Standing,
  { rules, items }: Counter
): Goods | RefusalCode {
  const item = items.find(({ id }) => id === shopItemId);
  if (shopItemId && !item) return 'not_found';
  if (item && item.kind !== 'gateSkip') return { item };
  if (!targetStageId) return 'invalid_input';
  const gate = findTarget(targetStageId, standing, rules);
  return gate ? { item, gate } : 'not_found';
}

/** The order of these checks is part of the API. */
function objection(
  { currency, price }: Order,
  { item, gate }: Goods,
  standing: Standing,
  rules: Rulebook
): RefusalCode | undefined {
  const prices = item ? itemPrices(item) : gatePrices(gate?.stage ?? {});
  if (item?.active === false || prices[currency] === null) {
    return 'item_unavailable';
  }
  if (gate && gate.status !== 'locked') return 'already_unlocked';
  if (prices[currency] !== price) return 'price_changed';
  if (standing[currency] < price) return `insufficient_${currency}`;
  if (gate && !gate.isBuyable) return 'gate_not_skippable';
  if (
    item?.kind === 'heartRefill' &&
    standing.hearts >= rules.rewardConfig.maxHearts
  ) {
    return 'hearts_full';
  }
  if (item?.stock === 0) return 'sold_out';
  if (
    item?.kind === 'streakFreeze' &&
    standing.streak.freezes.length >= SHOP_LIMITS.freezesHeld
  ) {
    return 'limit_reached';
  }
  return undefined;
}

function deliver(
  account: Account,
  { item, gate }: Goods,
  now: number
): Account {
  const { standing } = account;
  if (gate) {
    const { path, stage } = gate;
    const opened = withStageStatus(standing, path.id, stage.id, 'available');
    return { ...account, standing: opened };
  }
  return item?.kind === 'streakFreeze'
    ? withStanding(account, { streak: withFreeze(standing.streak, now) })
    : account;
}

/** Judges an order, the same way for the phone's preview and on the server. */
export function applyPurchase(
  account: Account,
  order: Order,
  counter: Counter
): PurchaseVerdict {
  const { rules, now } = counter;
  const goods = findGoods(order, account.standing, counter);
  if (typeof goods === 'string') return { refusal: goods };
  const refusal = objection(order, goods, account.standing, rules);
  if (refusal) return { refusal };

  const { item, gate } = goods;
  const paid = post(account, rules, {
    reason: 'purchase',
    at: now,
    // A kind stands in for a missing title, and the app translates it.
    label: gate?.stage.title ?? item?.title ?? item?.kind,
    [order.currency]: -order.price,
    ...(item?.kind === 'heartRefill' && {
      hearts: rules.rewardConfig.maxHearts,
    }),
  });
  return { ...goods, account: deliver(paid, goods, now) };
}

/** Hearts come back only as far as the cap has room. */
export function applyRefund(
  account: Account,
  { currency, price, title }: Pick<Voucher, 'currency' | 'price' | 'title'>,
  { rules, now }: Pick<Counter, 'rules' | 'now'>
): Account {
  const refund = { reason: 'refund', at: now, label: title } as const;
  return post(account, rules, { ...refund, [currency]: price });
}
