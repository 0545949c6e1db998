import { and, eq } from 'drizzle-orm';

import type { Context } from '../context';
import { takeTurn } from '../db/database';
import { repeat } from '../repeat';
import { convertVideo, hasFfmpeg } from './ffmpeg';
import { clipFile, removeFiles, sourceFile } from './files';
import { heldBy, isLeased, newLease, NO_LEASE, underLease } from './lease';
import { videos } from './tables';

const TIME_LIMIT_MS = 30 * 60_000;
const POLL_MS = 10_000;
/** A signal meant for the server also ends ffmpeg, so one failure proves little. */
const MAX_ATTEMPTS = 3;

const QUEUED = eq(videos.status, 'processing');

interface Job {
  key: string;
  leaseId: string;
  /** Before this one. */
  attempts: number;
}

/** The oldest waiting video, unless any process is converting one. */
function claimNext(ctx: Context): Promise<Job | undefined> {
  return ctx.db.transaction(async (tx) => {
    await takeTurn(tx, 'video conversion');
    if (await tx.$count(videos, and(QUEUED, isLeased(ctx)))) return undefined;
    const [next] = await tx
      .select({ key: videos.key, attempts: videos.attempts })
      .from(videos)
      .where(QUEUED)
      .orderBy(videos.uploadedAt)
      .limit(1)
      .for('no key update');
    if (!next) return undefined;
    const lease = newLease(ctx);
    // Counted up front: a video that kills the process must not do so for ever.
    await tx
      .update(videos)
      .set({ ...lease, attempts: next.attempts + 1 })
      .where(eq(videos.key, next.key));
    return { ...next, leaseId: lease.leaseId };
  });
}

async function giveUp(ctx: Context, { key, leaseId }: Job): Promise<void> {
  const held = await ctx.db
    .update(videos)
    .set({ ...NO_LEASE, status: 'failed', bytes: 0 })
    .where(heldBy(leaseId))
    .returning({ key: videos.key });
  if (held.length > 0) await removeFiles(sourceFile(ctx.settings, key));
}

async function runJob(
  ctx: Context,
  job: Job,
  stopping: AbortSignal,
  timeLimitMs: number
): Promise<void> {
  if (job.attempts >= MAX_ATTEMPTS) return giveUp(ctx, job);
  const source = sourceFile(ctx.settings, job.key);
  const overdue = AbortSignal.timeout(timeLimitMs);
  try {
    await underLease(ctx, job.leaseId, async ({ draft, lost, keep }) => {
      await convertVideo(
        source,
        draft,
        AbortSignal.any([stopping, overdue, lost])
      );
      const kept = await keep(clipFile(ctx.settings, job.key), 'ready');
      if (kept) await removeFiles(source);
    });
  } catch (err) {
    if (!stopping.aborted) {
      ctx.log.warn({ err }, `video ${job.key} was not converted`);
    }
    if (overdue.aborted) return giveUp(ctx, job);
    await ctx.db
      .update(videos)
      .set({ ...NO_LEASE, ...(stopping.aborted && { attempts: job.attempts }) })
      .where(heldBy(job.leaseId));
  }
}

export interface Converter {
  /** Resolves when this process has nothing more to convert. */
  wake: () => Promise<void>;
  /** A conversion under way goes back into the queue. */
  stop: () => Promise<void>;
}

/** Works through the queue that all processes share, in the background. */
export function startConverter(
  ctx: Context,
  timeLimitMs = TIME_LIMIT_MS
): Converter {
  const stopper = new AbortController();
  const stopping = stopper.signal;

  async function drain(): Promise<void> {
    if (stopping.aborted || !(await ctx.db.$count(videos, QUEUED))) return;
    if (!(await hasFfmpeg())) return;
    while (!stopping.aborted) {
      const job = await claimNext(ctx);
      if (!job) return;
      await runJob(ctx, job, stopping, timeLimitMs);
    }
  }

  let rounds = Promise.resolve();
  const wake = (): Promise<void> =>
    (rounds = rounds.then(drain).catch((err: unknown) => {
      ctx.log.error({ err }, 'the video queue could not be worked on');
    }));

  const stopPolling = repeat(POLL_MS, wake);
  void wake();
  return {
    wake,
    async stop() {
      stopper.abort();
      await stopPolling();
      await rounds;
    },
  };
}
