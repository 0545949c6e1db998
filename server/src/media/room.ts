import { randomUUID } from 'node:crypto';
import { statfs } from 'node:fs/promises';

import { LIMITS } from '@gym/core/api/limits';
import { Refusal, type RefusalCode } from '@gym/core/api/refusals';
import { eq, type SQL, sql } from 'drizzle-orm';

import type { Context } from '../context';
import { type Db, onlyRow, takeTurn } from '../db/database';
import { removeSpareVideos } from './cleanup';
import { videoFolder } from './files';
import { newLease } from './lease';
import { videos } from './tables';

const GB = 1024 ** 3;
/** A request is longer than its file, by the multipart headers. */
const ENVELOPE_BYTES = 16 * 1024;

interface Bound {
  bytes: number;
  /** The answer to a file that is larger. */
  refusal: RefusalCode;
}

export interface Room extends Bound {
  key: string;
  leaseId: string;
}

async function bytesOf(db: Db, which: SQL): Promise<number> {
  const total = sql`coalesce(sum(${videos.bytes}), 0)`.mapWith(Number);
  return onlyRow(await db.select({ total }).from(videos).where(which)).total;
}

async function quotaLeft(
  { db, settings }: Context,
  studioId: string
): Promise<number> {
  const used = await bytesOf(db, eq(videos.studioId, studioId));
  return Math.floor(settings.videoQuotaGb * GB) - used;
}

async function diskLeft({ db, settings }: Context): Promise<number> {
  const { bavail, bsize } = await statfs(videoFolder(settings));
  const promised = await bytesOf(db, eq(videos.status, 'uploading'));
  return bavail * bsize - promised - LIMITS.freeDiskBytes;
}

/**
 * Holds room for an upload before its first byte is read, so that parallel ones
 * cannot pass a limit together. `requestBytes` is what the sender announced.
 */
export async function reserveRoom(
  ctx: Context,
  studioId: string,
  requestBytes: number | undefined
): Promise<Room> {
  const atMost = requestBytes ?? LIMITS.videoBytes;
  const atLeast = Math.max(1, (requestBytes ?? 0) - ENVELOPE_BYTES);
  if (atLeast > LIMITS.videoBytes) throw new Refusal('too_large');
  if (atMost > (await quotaLeft(ctx, studioId))) {
    await removeSpareVideos(ctx, studioId);
  }

  return ctx.db.transaction(async (db) => {
    await takeTurn(db, 'video uploads');
    const inTurn = { ...ctx, db };
    const bounds: Bound[] = [
      { bytes: LIMITS.videoBytes, refusal: 'too_large' },
      {
        bytes: await quotaLeft(inTurn, studioId),
        refusal: 'video_quota_reached',
      },
      { bytes: await diskLeft(inTurn), refusal: 'disk_full' },
    ];
    const tightest = bounds.reduce((a, b) => (b.bytes < a.bytes ? b : a));
    if (atLeast > tightest.bytes) throw new Refusal(tightest.refusal);

    const upload = {
      ...newLease(ctx),
      key: randomUUID(),
      bytes: Math.min(atMost, tightest.bytes),
    };
    await db.insert(videos).values({
      ...upload,
      studioId,
      status: 'uploading',
      uploadedAt: new Date(ctx.now()),
    });
    return { ...upload, refusal: tightest.refusal };
  });
}
