import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import {
  and,
  eq,
  inArray,
  isNotNull,
  isNull,
  lt,
  not,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';

import type { Context } from '../context';
import { movements } from '../library/tables';
import { clipFile, draftFolder, removeFiles, sourceFile } from './files';
import { isLeased } from './lease';
import { videos } from './tables';

const HOUR_MS = 3_600_000;
/** An unsaved form on an admin's phone may still hold the key. */
const KEEP_UNUSED_MS = 7 * 24 * HOUR_MS;

const IN_USE = sql`exists (select 1 from ${movements} where ${movements.videoKey} = ${videos.key})`;

async function removeUnused(
  ctx: Context,
  which: SQL | undefined
): Promise<void> {
  const { settings } = ctx;
  const idle = or(isNull(videos.leaseId), not(isLeased(ctx)));
  await ctx.db.transaction(async (tx) => {
    const candidates = await tx
      .select({ key: videos.key })
      .from(videos)
      .where(and(which, idle, not(IN_USE)))
      .limit(100)
      .for('update', { skipLocked: true });
    if (candidates.length === 0) return;
    // Asked again under the lock, in case one was put to use just now.
    const keys = candidates.map(({ key }) => key);
    const removed = await tx
      .delete(videos)
      .where(and(inArray(videos.key, keys), not(IN_USE)))
      .returning({ key: videos.key });
    for (const { key } of removed) {
      await removeFiles(clipFile(settings, key), sourceFile(settings, key));
    }
  });
}

/** When a studio runs out of room, what it does not use goes early. */
export function removeSpareVideos(
  ctx: Context,
  studioId: string
): Promise<void> {
  const settled = lt(videos.uploadedAt, new Date(ctx.now() - HOUR_MS));
  return removeUnused(ctx, and(eq(videos.studioId, studioId), settled));
}

export async function removeExpiredVideos(ctx: Context): Promise<void> {
  const now = ctx.now();
  await ctx.db
    .update(videos)
    .set({ unusedSince: null })
    .where(and(isNotNull(videos.unusedSince), IN_USE));
  await ctx.db
    .update(videos)
    .set({ unusedSince: new Date(now) })
    .where(and(isNull(videos.unusedSince), not(IN_USE)));
  await removeUnused(
    ctx,
    or(
      lt(videos.unusedSince, new Date(now - KEEP_UNUSED_MS)),
      isNull(videos.studioId),
      eq(videos.status, 'uploading')
    )
  );
}

/** What a process was writing when it died. */
export async function removeAbandonedDrafts(ctx: Context): Promise<void> {
  const folder = draftFolder(ctx.settings);
  // Listed first: a lease is always older than its draft.
  const drafts = await readdir(folder);
  if (drafts.length === 0) return;
  const leases = await ctx.db
    .select({ leaseId: videos.leaseId })
    .from(videos)
    .where(isLeased(ctx));
  const held = new Set(leases.map(({ leaseId }) => leaseId));
  const abandoned = drafts.filter((name) => !held.has(name));
  await removeFiles(...abandoned.map((name) => join(folder, name)));
}
