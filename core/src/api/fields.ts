import * as z from 'zod';

import { LIMITS } from './limits';

/** Lower-cased, because ids are compared as text outside the database. */
export const id = z.guid().toLowerCase();

export const instant = z.iso.datetime({ offset: true });

export const day = z.iso.date();

// PostgreSQL cannot store NUL or half a surrogate pair.
const STORABLE = /^[^\0\p{Cs}]*$/u;

export function text(maxChars: number): z.ZodString {
  return z.string().trim().max(maxChars).regex(STORABLE);
}

export const title = text(LIMITS.titleChars).min(1);

export const price = z.int().min(0).max(LIMITS.price);

export const LOCALES = ['de', 'en', 'fr', 'it'] as const;
export const locale = z.enum(LOCALES);
export type Locale = z.output<typeof locale>;

export const studioParams = z.object({ studioId: id });
