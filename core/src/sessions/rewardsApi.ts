import * as z from 'zod';

import { endpoint } from '../api/endpoint';
import { id, instant, studioParams } from '../api/fields';
import { LIMITS } from '../api/limits';
import { reward } from '../rewards/ledger';

/** What one class paid, as it was at that moment. */
export const classPayout = z.object({
  rewards: z.array(reward),
  xpBefore: z.int(),
  streakDays: z.int(),
  badgeIds: z.array(id),
});
export type ClassPayout = z.output<typeof classPayout>;

export const classReward = classPayout.extend({
  sessionId: id,
  title: z.string(),
  startsAt: instant,
});
export type ClassReward = z.output<typeof classReward>;

export const listClassRewards = endpoint({
  method: 'GET',
  path: '/studios/:studioId/class-rewards',
  access: 'member',
  summary: 'Class credit that the caller has not been shown yet, oldest first',
  params: studioParams,
  reply: z.object({ classRewards: z.array(classReward) }),
});

export const acknowledgeClassRewards = endpoint({
  method: 'POST',
  path: '/studios/:studioId/class-rewards/seen',
  access: 'member',
  summary: 'Record that these rewards were shown',
  params: studioParams,
  body: z.object({ sessionIds: z.array(id).max(LIMITS.page) }),
});
