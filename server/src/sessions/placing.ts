/** Turns a series' rule into sessions, at first and after every change to it. */
import { randomUUID } from 'node:crypto';

import { isOpenToJoin } from '@gym/core/sessions/lifecycle';
import {
  horizonOf,
  laterDay,
  type Occurrence,
  occurrences,
  rematchDays,
} from '@gym/core/sessions/recurrence';
import { addDays, type Day, dayOf } from '@gym/core/time/days';
import { and, eq, exists, gte, inArray, not } from 'drizzle-orm';

import type { Db } from '../db/database';
import { signalSession } from '../live/signals';
import { cancelSessions } from './ending';
import { timesOfRow, writeSession } from './rows';
import {
  closures,
  participations,
  series,
  type SeriesRow,
  type SessionRow,
  sessions,
} from './tables';

type DayStatus = Pick<SessionRow, 'status' | 'closureId'>;

/** Tells whether a session of a series is held on a day, or falls on a holiday. */
async function holidayCheck(
  tx: Db,
  studioId: string,
  from: Day
): Promise<(day: Day) => DayStatus> {
  const holidays = await tx
    .select()
    .from(closures)
    .where(and(eq(closures.studioId, studioId), gte(closures.lastDate, from)));
  return (day) => {
    const holiday = holidays.find(
      ({ firstDate, lastDate }) => firstDate <= day && day <= lastDate
    );
    return {
      status: holiday ? 'cancelled' : 'scheduled',
      closureId: holiday?.id ?? null,
    };
  };
}

async function insertOccurrences(
  tx: Db,
  row: SeriesRow,
  wanted: Occurrence[]
): Promise<void> {
  if (!wanted[0]) return;
  const { studioId, trainerId, title, durationMin, capacity, plan } = row;
  const statusOn = await holidayCheck(tx, studioId, wanted[0].day);
  await tx
    .insert(sessions)
    .values(
      wanted.map(({ day, startsAt }) => ({
        ...{ studioId, trainerId, title, durationMin, capacity, plan },
        ...statusOn(day),
        id: randomUUID(),
        seriesId: row.id,
        seriesDay: day,
        startsAt: new Date(startsAt),
      }))
    )
    .onConflictDoNothing();
}

/** Adds the sessions that have come within the horizon. */
export async function extendSeries(
  tx: Db,
  row: SeriesRow,
  now: number
): Promise<void> {
  const today = dayOf(now, row.timeZone);
  const from = laterDay(today, addDays(row.placedThrough, 1));
  const through = horizonOf(row.firstDate, today);
  await insertOccurrences(
    tx,
    row,
    occurrences(row, row.timeZone, { from, through, now })
  );
  await tx
    .update(series)
    .set({ placedThrough: through })
    .where(eq(series.id, row.id));
}

/** One that somebody has joined is cancelled instead, so that they learn of it. */
async function withdraw(tx: Db, ids: string[]): Promise<void> {
  const anyone = tx
    .select()
    .from(participations)
    .where(eq(participations.sessionId, sessions.id));
  await tx
    .delete(sessions)
    .where(and(inArray(sessions.id, ids), not(exists(anyone))));
  await cancelSessions(tx, inArray(sessions.id, ids));
}

export interface Replacement {
  /** Sessions on earlier days of the series stay as they are. */
  from: Day;
  /** Also sessions that keep their day get the rule's time. */
  retime: boolean;
  shiftDays?: number;
  /** A session that may move although its time has come. */
  pivotId?: string;
}

/** Moves, adds and withdraws a series' coming sessions to fit its changed rule. */
export async function placeAgain(
  tx: Db,
  row: SeriesRow,
  now: number,
  { from, retime, shiftDays = 0, pivotId }: Replacement
): Promise<void> {
  const today = dayOf(now, row.timeZone);
  const firstDay = laterDay(today, addDays(from, Math.min(0, shiftDays)));
  const through = horizonOf(row.firstDate, today);
  const earliest = pivotId && from < firstDay ? from : firstDay;
  const all = (await tx
    .select()
    .from(sessions)
    .where(
      and(eq(sessions.seriesId, row.id), gte(sessions.seriesDay, earliest))
    )
    .orderBy(sessions.seriesDay)) as (SessionRow & { seriesDay: Day })[];
  const movable = all.filter(
    (each) =>
      each.seriesDay >= from &&
      each.startedAt === null &&
      each.status !== 'ended' &&
      (each.id === pivotId ||
        (each.seriesDay >= today && each.startsAt.getTime() >= now))
  );
  const fixedDays = new Set(
    all.filter((each) => !movable.includes(each)).map((each) => each.seriesDay)
  );
  const wanted = new Map(
    occurrences(row, row.timeZone, { from: firstDay, through, now: 0 })
      .filter(({ day }) => !fixedDays.has(day))
      .map((occurrence) => [occurrence.day, occurrence])
  );
  const places = rematchDays(
    movable.map((each) => each.seriesDay),
    [...wanted.keys()],
    shiftDays
  );

  const statusOn = await holidayCheck(tx, row.studioId, firstDay);
  const placeless: string[] = [];
  for (const session of movable) {
    const place = wanted.get(places.get(session.seriesDay) ?? '');
    if (!place) {
      if (session.status === 'scheduled' || session.closureId)
        placeless.push(session.id);
      continue;
    }
    wanted.delete(place.day);
    const changesDay = place.day !== session.seriesDay;
    // Today's class stays put if its new time has already passed.
    if (!(changesDay || retime) || place.startsAt < now) continue;
    const followsHolidays =
      changesDay && (session.status === 'scheduled' || session.closureId);
    await moveSession(tx, session, place.startsAt, now, {
      seriesDay: place.day,
      ...(followsHolidays && statusOn(place.day)),
    });
  }

  await withdraw(tx, placeless);
  await insertOccurrences(
    tx,
    row,
    [...wanted.values()].filter(({ startsAt }) => startsAt >= now)
  );
  await tx
    .update(series)
    .set({ placedThrough: through })
    .where(eq(series.id, row.id));
}

/** Whoever had joined stays in only if the new time is open to join as well. */
export async function moveSession(
  tx: Db,
  row: SessionRow,
  startsAt: number,
  now: number,
  change: Partial<SessionRow> = {}
): Promise<void> {
  const moved = await writeSession(tx, row, {
    ...change,
    startsAt: new Date(startsAt),
  });
  if (!isOpenToJoin(timesOfRow(row), now)) return;

  const ofSession = eq(participations.sessionId, row.id);
  if (isOpenToJoin(timesOfRow(moved), now) || startsAt < now) {
    await tx.update(participations).set({ presentMs: 0 }).where(ofSession);
  } else {
    await tx.delete(participations).where(ofSession);
    await signalSession(tx, row, 'participants');
  }
}
