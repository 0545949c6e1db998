/**
 * Uploading and converting outlast any transaction, and processes can die. So
 * the process at work on a video holds a lease on its row and renews it. It
 * writes only to a draft named after the lease, and may keep the draft only
 * while the row still names that lease. What a dead process leaves is free for
 * the others once its lease has run out.
 */
import { randomUUID } from 'node:crypto';
import { rename } from 'node:fs/promises';
import { join } from 'node:path';

import { eq, gt, type SQL } from 'drizzle-orm';

import type { Context } from '../context';
import { repeat } from '../repeat';
import { draftFolder, flushDraft, removeFiles } from './files';
import { type VideoRow, videos } from './tables';

const LEASE_MS = 30_000;
const RENEW_MS = 5_000;

export const NO_LEASE = { leaseId: null, leaseEndsAt: null };

export function newLease(ctx: Context): { leaseId: string; leaseEndsAt: Date } {
  return { leaseId: randomUUID(), leaseEndsAt: new Date(ctx.now() + LEASE_MS) };
}

export function isLeased(ctx: Context): SQL {
  return gt(videos.leaseEndsAt, new Date(ctx.now()));
}

export function heldBy(leaseId: string): SQL {
  return eq(videos.leaseId, leaseId);
}

interface Work {
  draft: string;
  /** Aborts if another process has taken the video over. */
  lost: AbortSignal;
  /** Moves the draft to `file` and ends the lease. False if it was lost. */
  keep: (file: string, status: VideoRow['status']) => Promise<boolean>;
}

/** Renews the lease during `work`, and leaves no draft behind. */
export async function underLease<Result>(
  ctx: Context,
  leaseId: string,
  work: (work: Work) => Promise<Result>
): Promise<Result> {
  const draft = join(draftFolder(ctx.settings), leaseId);
  const loss = new AbortController();

  async function renew(): Promise<void> {
    const held = await ctx.db
      .update(videos)
      .set({ leaseEndsAt: newLease(ctx).leaseEndsAt })
      .where(heldBy(leaseId))
      .returning({ key: videos.key });
    if (held.length === 0) loss.abort();
  }

  const keep: Work['keep'] = async (file, status) => {
    const bytes = await flushDraft(draft);
    return ctx.db.transaction(async (tx) => {
      const held = await tx
        .update(videos)
        .set({ ...NO_LEASE, status, bytes })
        .where(heldBy(leaseId))
        .returning({ key: videos.key });
      if (held.length > 0) await rename(draft, file);
      return held.length > 0;
    });
  };

  const stopRenewing = repeat(RENEW_MS, () =>
    renew().catch((err: unknown) => ctx.log.warn({ err }, 'lease not renewed'))
  );
  try {
    return await work({ draft, lost: loss.signal, keep });
  } finally {
    await stopRenewing();
    await removeFiles(draft);
  }
}
