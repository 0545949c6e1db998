import { Refusal } from '@gym/core/api/refusals';

import type { Context } from '../context';

/**
 * Counts each user's calls per minute of the clock. It is kept in memory, so per
 * process, because a write on every call would cost more than it protects.
 */
export function createCallBudget(ctx: Context): (userId: string) => void {
  const calls = new Map<string, number>();
  let countedMinute = 0;
  return (userId) => {
    const minute = Math.floor(ctx.now() / 60_000);
    if (minute !== countedMinute) {
      calls.clear();
      countedMinute = minute;
    }
    const count = (calls.get(userId) ?? 0) + 1;
    if (count > ctx.settings.rateLimitPerMin) throw new Refusal('rate_limited');
    calls.set(userId, count);
  };
}
