import { type Day, dayOf, mondayOf } from '../time/days';
import type { LedgerEntry } from './ledger';

/** Running figures that let a leaderboard be read without summing history. */
export interface Scores {
  xpReachedAt: number | null;
  /** The latest week with XP. Late work of an earlier week no longer shows. */
  weekStart: Day | null;
  weekXp: number;
  weekReachedAt: number | null;
}

export function withScored(
  scores: Scores,
  { xp, at }: LedgerEntry,
  timeZone: string
): Scores {
  if (xp === 0) return scores;
  const xpReachedAt = Math.max(scores.xpReachedAt ?? at, at);
  const weekStart = mondayOf(dayOf(at, timeZone));
  if (scores.weekStart && weekStart < scores.weekStart) {
    return { ...scores, xpReachedAt };
  }
  const earlier = weekStart === scores.weekStart ? scores : undefined;
  return {
    xpReachedAt,
    weekStart,
    weekXp: Math.max(0, (earlier?.weekXp ?? 0) + xp),
    weekReachedAt: Math.max(earlier?.weekReachedAt ?? at, at),
  };
}
