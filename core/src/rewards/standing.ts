import * as z from 'zod';

import { id } from '../api/fields';
import { NO_STREAK, streak } from './streak';

/** One pass through a stage. It keeps the revision that it began with. */
export const run = z.object({
  id,
  pathId: id,
  revision: z.int(),
  stageId: id,
  exerciseIds: z.array(z.string()),
  completedExerciseIds: z.array(z.string()),
  /** When its latest exercise was done. */
  lastAt: z.number(),
});
export type Run = z.output<typeof run>;

export function isRunOpen({ exerciseIds, completedExerciseIds }: Run): boolean {
  return completedExerciseIds.length < exerciseIds.length;
}

/**
 * All that the rules know of one member. Times are epoch milliseconds. `runs`
 * and `repeatXp` hold only the part that the work at hand needs.
 */
export const standing = z.object({
  joinedAt: z.number(),
  xp: z.int(),
  stars: z.int(),
  hearts: z.int(),
  stagesCompleted: z.int(),
  sessionsCredited: z.int(),
  streak,
  progress: z.record(
    z.string(),
    z.record(z.string(), z.enum(['available', 'completed']))
  ),
  runs: z.record(z.string(), run),
  /** XP paid for repeats, by studio day. */
  repeatXp: z.record(z.string(), z.int()),
  badgeIds: z.array(z.string()),
});
export type Standing = z.output<typeof standing>;

export function newStanding(joinedAt: number): Standing {
  return {
    joinedAt,
    xp: 0,
    stars: 0,
    hearts: 0,
    stagesCompleted: 0,
    sessionsCredited: 0,
    streak: NO_STREAK,
    progress: {},
    runs: {},
    repeatXp: {},
    badgeIds: [],
  };
}
