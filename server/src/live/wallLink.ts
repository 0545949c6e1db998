import { randomBytes } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { digest } from '../accounts/digest';
import type { Db } from '../db/database';
import { wallLinks } from '../sessions/tables';
import { signal } from './signals';

export type WallLink = typeof wallLinks.$inferSelect;

export async function wallLinkOf(
  db: Db,
  studioId: string
): Promise<WallLink | undefined> {
  return (
    await db.select().from(wallLinks).where(eq(wallLinks.studioId, studioId))
  )[0];
}

export async function findWallLink(
  db: Db,
  token: string
): Promise<WallLink | undefined> {
  return (
    await db
      .select()
      .from(wallLinks)
      .where(eq(wallLinks.tokenHash, digest(token)))
  )[0];
}

/** Returns the new token, of which only a hash is kept. */
export async function replaceWallLink(
  db: Db,
  studioId: string,
  now: number
): Promise<string> {
  const token = randomBytes(24).toString('base64url');
  const link = { studioId, tokenHash: digest(token), createdAt: new Date(now) };
  await db
    .insert(wallLinks)
    .values(link)
    .onConflictDoUpdate({ target: wallLinks.studioId, set: link });
  await signal(db, { kind: 'wallLink', studioId });
  return token;
}

export async function dropWallLink(db: Db, studioId: string): Promise<void> {
  await db.delete(wallLinks).where(eq(wallLinks.studioId, studioId));
  await signal(db, { kind: 'wallLink', studioId });
}
