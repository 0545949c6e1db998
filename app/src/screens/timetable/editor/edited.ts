import { exerciseDraftOf } from '@gym/core/builder/draft';
import type { ExerciseInput } from '@gym/core/paths/schemas';
import { type ClassDraft, localTimeOf } from '@gym/core/sessions/classDraft';
import type { Series, Session } from '@gym/core/sessions/schemas';
import { dayOf, HOUR_MS, weekdayOf } from '@gym/core/time/days';

const USUAL_DURATION_MIN = 60;

/** What the form opened with: a session, a series, or neither for a new one. */
export interface Edited {
  session?: Session;
  series?: Series;
  plan?: ExerciseInput[];
}

interface Defaults {
  now: number;
  timeZone: string;
  membershipId: string;
  startsWeekly: boolean;
}

export function draftFrom(
  { session, series, plan = [] }: Edited,
  { now, timeZone, membershipId, startsWeekly }: Defaults
): ClassDraft {
  const facts = session ?? series;
  const start = session
    ? Date.parse(session.startsAt)
    : Math.ceil(now / HOUR_MS) * HOUR_MS;
  const day = dayOf(start, timeZone);
  const time = localTimeOf(start, timeZone);
  const trainerId = facts ? facts.trainerId : membershipId;

  return {
    title: facts?.title ?? '',
    durationMin: facts?.durationMin ?? USUAL_DURATION_MIN,
    capacity: facts?.capacity ?? null,
    trainerId: trainerId && !facts?.needsTrainer ? trainerId : '',
    plan: plan.map(exerciseDraftOf),
    weekdays: series?.weekdays ?? [weekdayOf(day)],
    localTime: series?.localTime ?? time,
    firstDate: series?.firstDate ?? day,
    lastDate: series?.lastDate ?? null,
    weekly: facts ? !!series : startsWeekly,
    scope: 'one',
  };
}
