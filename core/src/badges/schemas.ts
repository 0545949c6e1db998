import * as z from 'zod';

import { title } from '../api/fields';
import { badgeRule } from '../rewards/badges';

export const BADGE_LIMITS = {
  perStudio: 100,
  threshold: 10_000,
  /** 600 kB, as base64. */
  imageChars: 800_000,
} as const;

export const BADGE_ICONS = [
  'ribbon',
  'trophy',
  'medal',
  'flame',
  'barbell',
  'people',
  'flag',
  'rocket',
  'flash',
  'diamond',
] as const;
export const badgeIcon = z.enum(BADGE_ICONS);

// How each format begins in base64.
const IMAGE_TYPES = {
  iVBORw0KGg: 'image/png',
  '/9j/': 'image/jpeg',
  UklGR: 'image/webp',
};

export function imageTypeOf(base64: string): string | undefined {
  return Object.entries(IMAGE_TYPES).find(([start]) =>
    base64.startsWith(start)
  )?.[1];
}

export const badgeImage = z
  .base64()
  .max(BADGE_LIMITS.imageChars)
  .refine((base64) => imageTypeOf(base64) !== undefined);

/** `image` goes before `icon`; with neither, a badge keeps its look. */
export const badgeInput = z.object({
  name: title,
  ruleType: badgeRule,
  threshold: z.int().min(1).max(BADGE_LIMITS.threshold),
  icon: badgeIcon.optional(),
  image: badgeImage.optional(),
});
export type BadgeInput = z.output<typeof badgeInput>;
