import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { Refusal } from '@gym/core/api/refusals';
import { VIDEO_FIELD } from '@gym/core/media/api';
import type { FastifyRequest } from 'fastify';

import type { Context } from '../context';
import { hasFfmpeg, inspectVideo, INSTALL_FFMPEG } from './ffmpeg';
import { sourceFile } from './files';
import { heldBy, underLease } from './lease';
import { reserveRoom, type Room } from './room';
import { videos } from './tables';

/** A phone that loses its signal does not hang up, and would hold its room. */
const SILENCE_MS = 120_000;

async function streamToDisk(
  request: FastifyRequest,
  room: Room,
  draft: string
): Promise<void> {
  const part = await request.file({ limits: { fileSize: room.bytes } });
  if (part?.fieldname !== VIDEO_FIELD) {
    throw new Refusal('invalid_input', `the field "${VIDEO_FIELD}" is missing`);
  }
  // The parser would cut an oversize file short and carry on.
  part.file.once('limit', () => part.file.destroy(new Refusal(room.refusal)));
  await pipeline(part.file, createWriteStream(draft, { mode: 0o600 }));
  if (part.file.truncated) throw new Refusal(room.refusal);
}

/** Tells a broken request and a full disk from a fault of ours. */
function explain(error: unknown): never {
  const { code, syscall } = error as NodeJS.ErrnoException;
  if (code === 'ENOSPC' || code === 'EDQUOT') throw new Refusal('disk_full');
  if (error instanceof Refusal || syscall) throw error;
  throw new Refusal('invalid_input', 'send one whole file, as multipart');
}

/** Takes a video in and queues it, or leaves nothing behind. Gives its key. */
export async function receiveVideo(
  ctx: Context,
  studioId: string,
  request: FastifyRequest
): Promise<string> {
  if (!(await hasFfmpeg())) throw new Refusal('ffmpeg_missing', INSTALL_FFMPEG);
  const announced = Number(request.headers['content-length']) || undefined;
  const room = await reserveRoom(ctx, studioId, announced);
  try {
    await underLease(ctx, room.leaseId, async ({ draft, keep }) => {
      if (request.raw.destroyed) throw new Refusal('invalid_input');
      request.raw.socket.setTimeout?.(SILENCE_MS);
      await streamToDisk(request, room, draft).catch(explain);
      await inspectVideo(draft);
      const kept = await keep(sourceFile(ctx.settings, room.key), 'processing');
      if (!kept) throw new Refusal('unavailable');
    });
    return room.key;
  } catch (error) {
    await ctx.db.delete(videos).where(heldBy(room.leaseId));
    throw error;
  } finally {
    // Browsers read a refusal only after they have sent everything.
    request.raw.unpipe().resume();
  }
}
