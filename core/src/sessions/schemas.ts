import * as z from 'zod';

import { day, id, instant, studioParams, title } from '../api/fields';
import { LIMITS } from '../api/limits';
import { exercise, exerciseInput } from '../paths/schemas';
import { type Day, daysBetween } from '../time/days';
import { SESSION_LIMITS } from './limits';

export const sessionParams = studioParams.extend({ sessionId: id });

export const offsetCursor = z
  .string()
  .regex(/^\d{1,7}$/)
  .optional();

export const durationMin = z
  .int()
  .min(SESSION_LIMITS.minDurationMin)
  .max(SESSION_LIMITS.maxDurationMin);

export const capacity = z.int().min(1).max(SESSION_LIMITS.capacity);

export const localTime = z.iso.time({ precision: -1 });

export const weekdays = z
  .array(z.int().min(1).max(7))
  .min(1)
  .max(7)
  .overwrite((days) => [...new Set(days)].sort());

// Catches a mistyped year, and keeps date arithmetic within four digits.
const THIS_CENTURY = /^20/;
export const timetableDay = day.regex(THIS_CENTURY);
export const timetableInstant = instant.regex(THIS_CENTURY);

export function spansAtMost(first: Day, last: Day, days: number): boolean {
  return first <= last && daysBetween(first, last) < days;
}

export const planInput = z
  .array(exerciseInput)
  .max(LIMITS.exercisesPerStage)
  .refine(
    (plan) => new Set(plan.map((entry) => entry.id)).size === plan.length,
    'duplicate_id'
  );

/** What a single session and a series have in common. */
export const classInput = z.object({
  title,
  durationMin,
  capacity: capacity.nullish(),
  /** At creation, the caller unless given. */
  trainerId: id.optional(),
  plan: planInput.optional(),
});
export type ClassInput = z.output<typeof classInput>;

export const recurrenceInput = z.object({
  weekdays,
  localTime,
  firstDate: timetableDay,
  lastDate: timetableDay.nullish(),
});

export const sessionStatus = z.enum([
  'scheduled',
  'live',
  'ended',
  'cancelled',
]);
export type SessionStatus = z.output<typeof sessionStatus>;

const classFacts = z.object({
  id,
  title: z.string(),
  durationMin: z.int(),
  capacity: z.int().nullable(),
  trainerId: id.nullable(),
  trainerName: z.string().nullable(),
  /** Its trainer has gone, and an admin has to name another. */
  needsTrainer: z.boolean(),
  exerciseNames: z.array(z.string()),
});

export const session = classFacts.extend({
  studioId: id,
  seriesId: id.nullable(),
  startsAt: instant,
  status: sessionStatus,
  spontaneous: z.boolean(),
  /** The real start. Null if nobody has pressed Start. */
  startedAt: instant.nullable(),
  endedAt: instant.nullable(),
  /** The places in use; after the end, how many were credited. */
  taken: z.int(),
  /** The caller's part. Null if they never joined and were not marked. */
  own: z
    .object({
      joined: z.boolean(),
      holdsPlace: z.boolean(),
      credited: z.boolean(),
    })
    .nullable(),
});
export type Session = z.output<typeof session>;

export const sessionReply = z.object({ session });

export const plan = z.array(exercise);

export const series = classFacts.extend({
  weekdays: z.array(z.int()),
  localTime: z.string(),
  firstDate: day,
  lastDate: day.nullable(),
});
export type Series = z.output<typeof series>;

/** Days on which the studio holds no classes. */
export const closure = z.object({ id, firstDate: day, lastDate: day });
export type Closure = z.output<typeof closure>;

export const person = z.object({
  membershipId: id,
  displayName: z.string().nullable(),
});

export const participant = person.extend({ joinedAt: instant });
export type Participant = z.output<typeof participant>;

export const attendee = person.extend({
  joinedAt: instant.nullable(),
  /** Null while they are in the session. */
  leftAt: instant.nullable(),
  presentMs: z.int(),
  mark: z.boolean().nullable(),
  /** Has been credited; before the end, would be if it ended now. */
  earnsCredit: z.boolean(),
});
export type Attendee = z.output<typeof attendee>;
