import { IANAZone } from 'luxon';
import * as z from 'zod';

import { id, locale } from '../api/fields';

/** From least to most rights. */
export const ROLES = ['member', 'trainer', 'admin'] as const;
export const role = z.enum(ROLES);
export type Role = z.output<typeof role>;

export function hasRole(held: Role, needed: Role): boolean {
  return ROLES.indexOf(held) >= ROLES.indexOf(needed);
}

export const timeZone = z
  .string()
  .trim()
  .max(64)
  .refine((name) => IANAZone.isValidZone(name), 'unknown_time_zone');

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
