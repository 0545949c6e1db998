import { eq } from 'drizzle-orm';

import { tokens, users } from '../accounts/tables';
import type { Context } from '../context';
import { reviewConnections } from '../live/signals';
import { releaseSessionsOf } from '../sessions/release';
import { socialIdentities } from '../social/tables';
import { memberships, studios } from '../studios/tables';
import { handOver } from './succession';

/** Shuts the account at once. The due work erases it, however large it is. */
export async function requestDeletion(
  ctx: Context,
  userId: string,
  successorIds: string[]
): Promise<void> {
  await ctx.db.transaction(async (tx) => {
    // Without its address, signing in again makes a new account.
    await tx
      .update(users)
      .set({ email: null, deletionRequestedAt: new Date(ctx.now()) })
      .where(eq(users.id, userId));

    const theirs = eq(memberships.userId, userId);
    const held = await tx
      .select({ id: memberships.id, studioId: memberships.studioId })
      .from(memberships)
      .where(theirs)
      .orderBy(memberships.studioId);
    for (const { id, studioId } of held) {
      await releaseSessionsOf(tx, id);
      // Two admins who leave together must not each count on the other.
      await tx
        .select({ id: studios.id })
        .from(studios)
        .where(eq(studios.id, studioId))
        .for('no key update');
    }
    await handOver(tx, userId, successorIds);
    await tx.update(memberships).set({ active: false }).where(theirs);

    await tx.delete(tokens).where(eq(tokens.userId, userId));
    await tx
      .delete(socialIdentities)
      .where(eq(socialIdentities.userId, userId));
    await reviewConnections(tx, userId);
  });
}
