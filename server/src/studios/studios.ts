import { randomUUID } from 'node:crypto';

import { LIMITS } from '@gym/core/api/limits';
import { Refusal } from '@gym/core/api/refusals';
import { DEFAULT_REWARD_CONFIG } from '@gym/core/rewards/config';
import type { Membership, Role, Studio } from '@gym/core/studios/schemas';
import { and, eq, isNull } from 'drizzle-orm';

import { users } from '../accounts/tables';
import type { Context } from '../context';
import { type Db, onlyRow } from '../db/database';
import { stockNewShop } from '../shop/starterItems';
import { freeStudioCode } from './codes';
import { toMembership } from './memberships';
import { memberships, studios } from './tables';

export type StudioRow = typeof studios.$inferSelect;

interface Entry {
  studio: StudioRow;
  membership: Membership;
}

/** Keeps one person's calls apart, also from the deletion of their account. */
async function lockUser(tx: Db, userId: string): Promise<void> {
  const [user] = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.deletionRequestedAt)))
    .for('no key update');
  if (!user) throw new Refusal('unauthenticated');
}

/** Entering again changes nothing, so a retry is safe. */
async function enter(
  tx: Db,
  studio: StudioRow,
  joiner: { userId: string; role: Role; joinedAt: Date }
): Promise<Entry> {
  await tx
    .insert(memberships)
    .values({
      ...joiner,
      id: randomUUID(),
      studioId: studio.id,
      joinedRulesVersion: studio.rulesVersion,
    })
    .onConflictDoNothing();
  const row = onlyRow(
    await tx
      .select()
      .from(memberships)
      .where(
        and(
          eq(memberships.userId, joiner.userId),
          eq(memberships.studioId, studio.id)
        )
      )
  );
  if (!row.active) throw new Refusal('membership_removed');
  return { studio, membership: toMembership(row) };
}

export function createStudio(
  ctx: Context,
  userId: string,
  { id = randomUUID(), ...details }: Omit<Studio, 'id'> & { id?: string }
): Promise<Entry> {
  const createdAt = new Date(ctx.now());
  const founder = { userId, role: 'admin', joinedAt: createdAt } as const;
  return ctx.db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const own = await tx
      .select()
      .from(studios)
      .where(eq(studios.createdBy, userId));
    const earlier = own.find((studio) => studio.id === id);
    if (earlier) return enter(tx, earlier, founder);
    if (own.length >= LIMITS.studiosPerCreator) {
      const message = `a person creates at most ${LIMITS.studiosPerCreator} studios`;
      throw new Refusal('limit_reached', message);
    }

    const [studio] = await tx
      .insert(studios)
      .values({
        ...details,
        id,
        code: await freeStudioCode(tx),
        rewardConfig: DEFAULT_REWARD_CONFIG,
        createdBy: userId,
        createdAt,
      })
      .onConflictDoNothing()
      .returning();
    if (!studio) throw new Refusal('invalid_input', 'body.id: is taken');
    await stockNewShop(tx, studio.id);
    return enter(tx, studio, founder);
  });
}

export function joinStudio(
  ctx: Pick<Context, 'db' | 'now'>,
  userId: string,
  code: string
): Promise<Entry> {
  const joinedAt = new Date(ctx.now());
  return ctx.db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const [studio] = await tx
      .select()
      .from(studios)
      .where(eq(studios.code, code));
    if (!studio) throw new Refusal('not_found', 'no studio has this code');
    return enter(tx, studio, { userId, role: 'member', joinedAt });
  });
}
