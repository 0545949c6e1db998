import * as z from 'zod';

import { id, locale } from '../api/fields';

export const email = z.string().trim().toLowerCase().max(254).check(z.email());

/** Mail apps and keyboards add spaces to a copied code. */
export const signInCode = z
  .string()
  .max(32)
  .overwrite((typed) => typed.replace(/\s/g, ''));

export const user = z.object({
  id,
  /** Null until the person has chosen one. */
  displayName: z.string().nullable(),
  locale: locale.nullable(),
});
export type User = z.output<typeof user>;

export const signedIn = z.object({ token: z.string(), user });
export type SignedIn = z.output<typeof signedIn>;
