import { randomBytes } from 'node:crypto';

import { Refusal } from '@gym/core/api/refusals';
import type { Role } from '@gym/core/studios/schemas';
import { and, eq, sql } from 'drizzle-orm';

import type { Context } from '../context';
import { type Db, prepared } from '../db/database';
import { memberships } from '../studios/tables';
import { digest } from './digest';
import { tokens } from './tables';

const DAY_MS = 86_400_000;
export const TOKEN_IDLE_MS = 180 * DAY_MS;

interface Bearer {
  userId: string;
  membership: { membershipId: string; studioId: string; role: Role } | null;
}

/** base64url, because a token must pass as a WebSocket subprotocol. */
export async function issueToken(
  db: Db,
  userId: string,
  now: number
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insert(tokens)
    .values({ hash: digest(token), userId, lastUsedAt: new Date(now) });
  return token;
}

export async function dropToken(db: Db, token: string): Promise<void> {
  await db.delete(tokens).where(eq(tokens.hash, digest(token)));
}

const bearerQuery = prepared((db) =>
  db
    .select({
      userId: tokens.userId,
      lastUsedAt: tokens.lastUsedAt,
      membership: {
        membershipId: memberships.id,
        studioId: memberships.studioId,
        role: memberships.role,
      },
    })
    .from(tokens)
    .leftJoin(
      memberships,
      and(
        eq(memberships.userId, tokens.userId),
        eq(memberships.studioId, sql.placeholder('studioId')),
        memberships.active
      )
    )
    .where(eq(tokens.hash, sql.placeholder('hash')))
    .prepare('find_bearer')
);

/** Whose token this is, with their active membership in the studio if any. */
export async function findBearer(
  ctx: Context,
  token: string | undefined,
  studioId: string | null
): Promise<Bearer> {
  if (!token) throw new Refusal('unauthenticated');
  const hash = digest(token);
  const [bearer] = await bearerQuery(ctx.db).execute({ hash, studioId });
  if (!bearer) throw new Refusal('unauthenticated');

  const idleMs = ctx.now() - bearer.lastUsedAt.getTime();
  if (idleMs >= TOKEN_IDLE_MS) throw new Refusal('unauthenticated');
  // Recorded once a day, so that reading stays free of writes.
  if (idleMs >= DAY_MS) {
    await ctx.db
      .update(tokens)
      .set({ lastUsedAt: new Date(ctx.now()) })
      .where(eq(tokens.hash, hash));
  }
  return bearer;
}
