import * as z from 'zod';

import { endpoint } from '../api/endpoint';
import { day, id, studioParams } from '../api/fields';
import { offsetCursor } from '../sessions/schemas';

export const BOARDS = ['xp', 'week', 'activity'] as const;
export type Board = (typeof BOARDS)[number];

/** How far back the activity board counts credited sessions. */
export const ACTIVITY_DAYS = 30;
export const CHART_WEEKS = 6;

export const placing = z.object({
  membershipId: id,
  displayName: z.string(),
  score: z.int(),
  /** Null for staff, who are not ranked. */
  rank: z.int().nullable(),
});
export type Placing = z.output<typeof placing>;

export const getLeaderboard = endpoint({
  method: 'GET',
  path: '/studios/:studioId/leaderboard',
  access: 'member',
  summary: 'Members by score; a tie goes to whoever got there first',
  params: studioParams,
  query: z.object({
    board: z.enum(BOARDS).default('xp'),
    cursor: offsetCursor,
  }),
  reply: z.object({
    rows: z.array(placing),
    own: placing,
    nextCursor: z.string().nullable(),
  }),
});

export const activeWeek = z.object({ monday: day, workouts: z.int() });
export type ActiveWeek = z.output<typeof activeWeek>;

export const getActivity = endpoint({
  method: 'GET',
  path: '/studios/:studioId/activity',
  access: 'member',
  summary: "The caller's finished stages and sessions per week, oldest first",
  params: studioParams,
  reply: z.object({ weeks: z.array(activeWeek) }),
});
