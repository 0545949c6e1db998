import * as z from 'zod';

import { id, locale } from '../api/fields';

/** From least to most rights. */
export const ROLES = ['member', 'trainer', 'admin'] as const;
export const role = z.enum(ROLES);
export type Role = z.output<typeof role>;

export function hasRole(held: Role, needed: Role): boolean {
  return ROLES.indexOf(held) >= ROLES.indexOf(needed);
}

// Not through luxon, which the app's first screen would then have to load.
function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return name !== '';
  } catch {
    return false;
  }
}

export const timeZone = z
  .string()
  .trim()
  .max(64)
  .refine(isTimeZone, 'unknown_time_zone');

/** As people type it: any case, with spaces or a dash. */
export const typedStudioCode = z
  .string()
  .max(32)
  .overwrite((typed) => typed.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase())
  .regex(/^[A-Z0-9]{6}$/, 'studio_code');

export const studio = z.object({
  id,
  name: z.string(),
  defaultLocale: locale,
  timeZone: z.string(),
});
export type Studio = z.output<typeof studio>;

export const membership = z.object({
  id,
  studioId: id,
  role,
  xp: z.int(),
  level: z.int(),
  stars: z.int(),
  hearts: z.int(),
  streakDays: z.int(),
  streakFreezes: z.int(),
});
export type Membership = z.output<typeof membership>;
