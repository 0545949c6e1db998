import { eq, isNotNull } from 'drizzle-orm';

import { users } from '../accounts/tables';
import type { Context } from '../context';

/** Everything about a person cascades from their row, or loses its link to it. */
export async function runPrivacyDue({ db }: Context): Promise<void> {
  const leaving = await db
    .select({ id: users.id })
    .from(users)
    .where(isNotNull(users.deletionRequestedAt));
  for (const { id } of leaving) await db.delete(users).where(eq(users.id, id));
}
