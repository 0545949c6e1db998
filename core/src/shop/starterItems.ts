import type { ItemInput } from './schemas';

/** What a new studio's shop holds. */
export const STARTER_ITEMS: ItemInput[] = [
  { kind: 'gateSkip', priceStars: 3, priceHearts: 0, active: true },
  { kind: 'streakFreeze', priceStars: 2, priceHearts: 2, active: true },
  { kind: 'heartRefill', priceStars: 3, priceHearts: 0, active: true },
];
