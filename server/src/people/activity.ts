import { type ActiveWeek, CHART_WEEKS } from '@gym/core/people/api';
import { addDays, dayOf, instantOn, mondayOf } from '@gym/core/time/days';
import { and, eq, gte } from 'drizzle-orm';

import type { Db } from '../db/database';
import { runs } from '../rewards/tables';
import { participations } from '../sessions/tables';

export async function readActivity(
  db: Db,
  membershipId: string,
  timeZone: string,
  now: number
): Promise<ActiveWeek[]> {
  const weekOf = (at: number): string => mondayOf(dayOf(at, timeZone));
  const firstMonday = addDays(weekOf(now), -7 * (CHART_WEEKS - 1));
  const since = new Date(instantOn(firstMonday, '00:00', timeZone));
  const stages = db
    .select({ at: runs.completedAt })
    .from(runs)
    .where(
      and(eq(runs.membershipId, membershipId), gte(runs.completedAt, since))
    );
  const sessions = db
    .select({ at: participations.creditedAt })
    .from(participations)
    .where(
      and(
        eq(participations.membershipId, membershipId),
        gte(participations.creditedAt, since)
      )
    );
  const worked = (await stages.unionAll(sessions)).map(({ at }) =>
    weekOf(Number(at))
  );
  return Array.from({ length: CHART_WEEKS }, (_, index) => {
    const monday = addDays(firstMonday, 7 * index);
    return { monday, workouts: worked.filter((of) => of === monday).length };
  });
}
