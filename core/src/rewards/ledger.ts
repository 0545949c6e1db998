import * as z from 'zod';

export const ledgerReason = z.enum([
  'exercise',
  'stage',
  'session',
  'streak',
  'purchase',
  'refund',
  'adjustment',
  'sessionReversal',
  'heartCap',
]);
export type LedgerReason = z.output<typeof ledgerReason>;

export const amounts = z.object({
  xp: z.int(),
  stars: z.int(),
  hearts: z.int(),
});
export type Amounts = z.output<typeof amounts>;

export const reward = amounts.extend({ reason: ledgerReason });
export type Reward = z.output<typeof reward>;

export interface LedgerEntry extends Reward {
  /** When the work was done, not when it arrived. */
  at: number;
  /** The exercise, stage, session or item, or an admin's note. */
  label?: string;
}

export function totalOf(entries: Amounts[]): Amounts {
  return entries.reduce(
    (sum, { xp, stars, hearts }) => ({
      xp: sum.xp + xp,
      stars: sum.stars + stars,
      hearts: sum.hearts + hearts,
    }),
    { xp: 0, stars: 0, hearts: 0 }
  );
}
