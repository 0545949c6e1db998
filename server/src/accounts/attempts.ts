import { randomUUID } from 'node:crypto';

import { Refusal } from '@gym/core/api/refusals';
import { and, eq, gt, inArray } from 'drizzle-orm';

import type { Context } from '../context';
import { takeTurn } from '../db/database';
import { digest } from './digest';
import { attempts } from './tables';

export const HOUR_MS = 3_600_000;

export interface Allowance {
  /** What is limited, and for whom. It is stored only as a hash. */
  key: string;
  max: number;
  windowMs: number;
}

/** An IPv6 subscriber has a whole /64 to choose addresses from. */
export function networkOf(ip: string): string {
  if (!ip.includes(':') || ip.includes('.')) return ip;
  const [head = [], tail = []] = ip
    .split('::')
    .map((half) => half.split(':').filter(Boolean));
  const gap = Array<string>(Math.max(0, 8 - head.length - tail.length));
  return [...head, ...gap.fill('0'), ...tail].slice(0, 4).join(':');
}

/**
 * Counts one attempt against all the allowances, or refuses and counts none.
 * Counting comes before the attempt, so parallel ones cannot slip past; the
 * returned function takes back one that turns out not to count.
 */
export async function spendAttempt(
  ctx: Context,
  allowances: Allowance[]
): Promise<() => Promise<void>> {
  const now = ctx.now();
  const rows = allowances.map(({ key, max, windowMs }) => ({
    id: randomUUID(),
    keyHash: digest(`${windowMs} ${key}`),
    expiresAt: new Date(now + windowMs),
    max,
  }));
  await ctx.db.transaction(async (tx) => {
    for (const { keyHash, max } of rows) {
      await takeTurn(tx, keyHash);
      const spent = await tx.$count(
        attempts,
        and(
          eq(attempts.keyHash, keyHash),
          gt(attempts.expiresAt, new Date(now))
        )
      );
      if (spent >= max) throw new Refusal('rate_limited');
    }
    await tx.insert(attempts).values(rows);
  });
  return async () => {
    const ids = rows.map((row) => row.id);
    await ctx.db.delete(attempts).where(inArray(attempts.id, ids));
  };
}
