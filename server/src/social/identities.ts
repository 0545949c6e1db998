import type { SignedIn } from '@gym/core/accounts/schemas';
import { and, eq, isNull } from 'drizzle-orm';

import { users } from '../accounts/tables';
import { findOrCreateUser, signIn } from '../accounts/users';
import type { Context } from '../context';
import { takeTurn } from '../db/database';
import type { Identity } from './idToken';
import { socialIdentities } from './tables';

/** A new identity joins the account with its vouched address, or gets its own. */
export function signInIdentity(
  ctx: Context,
  { issuer, subject, email }: Identity
): Promise<SignedIn> {
  const now = ctx.now();
  return ctx.db.transaction(async (tx) => {
    await takeTurn(tx, `identity ${issuer} ${subject}`);
    const [known] = await tx
      .select({ user: users })
      .from(socialIdentities)
      .innerJoin(users, eq(users.id, socialIdentities.userId))
      .where(
        and(
          eq(socialIdentities.issuer, issuer),
          eq(socialIdentities.subject, subject),
          isNull(users.deletionRequestedAt)
        )
      )
      // Or a deletion under way would miss the new token.
      .for('share');
    if (known) return signIn(tx, known.user, now);

    const user = await findOrCreateUser(tx, { email }, now);
    await tx
      .insert(socialIdentities)
      .values({ issuer, subject, userId: user.id })
      .onConflictDoUpdate({
        target: [socialIdentities.issuer, socialIdentities.subject],
        set: { userId: user.id },
      });
    return signIn(tx, user, now);
  });
}
