import * as z from 'zod';

import { id } from '../api/fields';
import { levelOf } from './levels';
import type { Standing } from './standing';

export const BADGE_RULES = ['level', 'streak', 'sessions', 'stages'] as const;
export const badgeRule = z.enum(BADGE_RULES);
export type BadgeRule = z.output<typeof badgeRule>;

export const badge = z.object({
  id,
  name: z.string(),
  /** The name of a built-in icon, or the address of a picked image. */
  icon: z.string(),
  ruleType: badgeRule,
  threshold: z.int(),
});
export type Badge = z.output<typeof badge>;

/** The figure that a badge's threshold is held against. */
export function badgeScore(standing: Standing, ruleType: BadgeRule): number {
  switch (ruleType) {
    case 'level':
      return levelOf(standing.xp);
    case 'streak':
      return standing.streak.best;
    case 'sessions':
      return standing.sessionsCredited;
    case 'stages':
      return standing.stagesCompleted;
  }
}

export function withEarnedBadges(
  standing: Standing,
  badges: Badge[]
): Standing {
  const earned = badges
    .filter((each) => badgeScore(standing, each.ruleType) >= each.threshold)
    .map((each) => each.id)
    .filter((badgeId) => !standing.badgeIds.includes(badgeId));
  return earned.length === 0
    ? standing
    : { ...standing, badgeIds: [...standing.badgeIds, ...earned] };
}
