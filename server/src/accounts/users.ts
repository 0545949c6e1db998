import { randomUUID } from 'node:crypto';

import type { SignedIn } from '@gym/core/accounts/schemas';
import type { Locale } from '@gym/core/api/fields';

import { type Db, onlyRow } from '../db/database';
import { users } from './tables';
import { issueToken } from './tokens';

export type UserRow = typeof users.$inferSelect;

interface NewUser {
  email: string | null;
  displayName?: string;
  locale?: Locale;
}

/** The account with this address, made if new. A null address is always new. */
export async function findOrCreateUser(
  db: Db,
  user: NewUser,
  now: number
): Promise<UserRow> {
  return onlyRow(
    await db
      .insert(users)
      .values({ ...user, id: randomUUID(), createdAt: new Date(now) })
      .onConflictDoUpdate({ target: users.email, set: { email: user.email } })
      .returning()
  );
}

export async function signIn(
  db: Db,
  { id, displayName, locale }: UserRow,
  now: number
): Promise<SignedIn> {
  const token = await issueToken(db, id, now);
  return { token, user: { id, displayName, locale } };
}
