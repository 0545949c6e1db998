import type { Badge } from '@gym/core/rewards/badges';
import {
  type LedgerReason,
  type Reward,
  totalOf,
} from '@gym/core/rewards/ledger';
import { levelOf, type Rank, rankOf } from '@gym/core/rewards/levels';
import type { NewBest } from '@gym/core/sync/bests';

export interface Celebration {
  /** `path` is a stage that was the last one open on its path. */
  kind: 'stage' | 'path' | 'class';
  title: string;
  rewards: Reward[];
  xpBefore: number;
  streakDays: number;
  badges: Badge[];
  bests?: NewBest[];
}

const ITEMISED = [
  'exercise',
  'stage',
  'session',
  'streak',
] as const satisfies LedgerReason[];

export interface RewardLine {
  reason: (typeof ITEMISED)[number];
  count: number;
  xp: number;
}

export function linesOf(rewards: Reward[]): RewardLine[] {
  return ITEMISED.map((reason) => {
    const paid = rewards.filter((reward) => reward.reason === reason);
    return { reason, count: paid.length, xp: totalOf(paid).xp };
  }).filter(({ xp }) => xp > 0);
}

export type Moment =
  | { kind: 'best'; best: NewBest; previous: number }
  | { kind: 'badge'; badge: Badge }
  | { kind: 'level'; xp: number }
  | { kind: 'rank'; rank: Rank; level: number };

/** What earns a page of its own, building up to the rarest. */
export function momentsOf({
  rewards,
  xpBefore,
  badges,
  bests = [],
}: Celebration): Moment[] {
  const xp = xpBefore + totalOf(rewards).xp;
  const levelBefore = levelOf(xpBefore);
  const level = levelOf(xp);
  const rank = rankOf(level);

  // A first value beats nothing, and was cheered when it was logged.
  const moments: Moment[] = bests.flatMap((best) =>
    best.previous === null
      ? []
      : { kind: 'best', best, previous: best.previous }
  );
  for (const badge of badges) moments.push({ kind: 'badge', badge });
  if (level > levelBefore) moments.push({ kind: 'level', xp });
  if (rank !== rankOf(levelBefore)) moments.push({ kind: 'rank', rank, level });
  return moments;
}
