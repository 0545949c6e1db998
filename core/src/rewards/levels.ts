const LEVELS_PER_RANK = 5;

/** The last rank has no upper end. */
export const RANKS = [
  'rookie',
  'mover',
  'athlete',
  'contender',
  'champion',
  'legend',
] as const;
export type Rank = (typeof RANKS)[number];

export interface LevelProgress {
  level: number;
  xpIntoLevel: number;
  xpToNext: number;
  fraction: number;
}

export function xpForLevel(level: number): number {
  return 50 * level * (level - 1);
}

export function levelOf(xp: number): number {
  return Math.floor((1 + Math.sqrt(1 + xp / 12.5)) / 2);
}

export function rankOf(level: number): Rank {
  return RANKS[Math.floor((level - 1) / LEVELS_PER_RANK)] ?? 'legend';
}

export function levelProgress(xp: number): LevelProgress {
  const level = levelOf(xp);
  const xpIntoLevel = xp - xpForLevel(level);
  const xpToNext = xpForLevel(level + 1) - xp;
  const fraction = xpIntoLevel / (xpIntoLevel + xpToNext);
  return { level, xpIntoLevel, xpToNext, fraction };
}
