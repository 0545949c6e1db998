import { randomUUID } from 'node:crypto';

import type { ParsedRequestOf } from '@gym/core/api/endpoint';
import { LIMITS } from '@gym/core/api/limits';
import { Refusal } from '@gym/core/api/refusals';
import type { Recurrence } from '@gym/core/sessions/recurrence';
import type { Series } from '@gym/core/sessions/schemas';
import type {
  createSeries,
  updateSeries,
} from '@gym/core/sessions/timetableApi';
import { addDays, type Day, dayOf } from '@gym/core/time/days';
import {
  and,
  eq,
  gte,
  inArray,
  isNull,
  lt,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';

import type { Context } from '../context';
import type { Db } from '../db/database';
import {
  changedFields,
  type ClassFields,
  isRetry,
  newFields,
  onlyGiven,
} from './classFields';
import { cancelSessions, changeTimetable } from './ending';
import { extendSeries, placeAgain, type Replacement } from './placing';
import { dropParticipant } from './release';
import { type Actor, assertControls, timeZoneOf } from './rows';
import { series, type SeriesRow, sessions } from './tables';
import { exerciseNamesOf, trainerNameOf } from './views';

export function isRunning(today: Day): SQL | undefined {
  return or(
    isNull(series.lastDate),
    and(gte(series.lastDate, today), gte(series.lastDate, series.firstDate))
  );
}

export async function findSeries(
  db: Db,
  studioId: string,
  seriesId: string
): Promise<SeriesRow> {
  const [row] = await db
    .select()
    .from(series)
    .where(and(eq(series.id, seriesId), eq(series.studioId, studioId)));
  if (!row) throw new Refusal('not_found');
  return row;
}

export async function findOwnSeries(
  db: Db,
  actor: Actor,
  seriesId: string
): Promise<SeriesRow> {
  const row = await findSeries(db, actor.studioId, seriesId);
  assertControls(actor, row.trainerId);
  return row;
}

export const BY_WEEKDAY = [
  sql`${series.weekdays}[1]`,
  series.localTime,
  series.id,
];

export async function readSeries(
  db: Db,
  studioId: string,
  where: SQL | undefined,
  { limit, offset } = { limit: 1, offset: 0 }
): Promise<Series[]> {
  const { id, title, durationMin, capacity, trainerId } = series;
  const { weekdays, localTime, firstDate, lastDate } = series;
  const rows = await db
    .select({
      ...{ id, title, durationMin, capacity, trainerId },
      ...{ weekdays, localTime, firstDate, lastDate },
      trainerName: trainerNameOf(series),
      exerciseNames: exerciseNamesOf(series),
    })
    .from(series)
    .where(and(eq(series.studioId, studioId), where))
    .orderBy(...BY_WEEKDAY)
    .limit(limit)
    .offset(offset);
  return rows.map((row) => ({ ...row, needsTrainer: row.trainerId === null }));
}

async function assertRoomForSeries(
  tx: Db,
  studioId: string,
  today: Day
): Promise<void> {
  const running = await tx.$count(
    series,
    and(eq(series.studioId, studioId), isRunning(today))
  );
  if (running > LIMITS.seriesPerStudio) {
    throw new Refusal(
      'limit_reached',
      `a studio has at most ${LIMITS.seriesPerStudio} series`
    );
  }
}

export function addSeries(
  ctx: Context,
  actor: Actor,
  { id = randomUUID(), ...input }: ParsedRequestOf<typeof createSeries>['body']
): Promise<string> {
  const { studioId } = actor;
  return changeTimetable(ctx, studioId, async (tx, now) => {
    if (await isRetry(tx, series, studioId, id)) return id;
    const timeZone = await timeZoneOf(tx, studioId);
    const { weekdays, localTime, firstDate, lastDate = null } = input;
    const row = {
      ...(await newFields(tx, actor, input)),
      ...{ id, studioId, weekdays, localTime, firstDate, lastDate, timeZone },
      originId: id,
      placedThrough: addDays(firstDate, -1),
    };
    await tx.insert(series).values(row);
    await assertRoomForSeries(tx, studioId, dayOf(now, timeZone));
    await extendSeries(tx, row, now);
    return id;
  });
}

function comingFrom(row: SeriesRow, from: Day, now: number): SQL | undefined {
  return and(
    eq(sessions.seriesId, row.id),
    gte(sessions.seriesDay, from),
    gte(sessions.startsAt, new Date(now)),
    inArray(sessions.status, ['scheduled', 'cancelled'])
  );
}

export interface Revision {
  fields?: Partial<ClassFields>;
  rule?: Partial<Recurrence & { timeZone: string }>;
}

/** Changes the pattern for sessions yet to be made, and the coming ones. */
export async function reviseSeries(
  tx: Db,
  row: SeriesRow,
  now: number,
  { fields = {}, rule = {} }: Revision,
  scope: Omit<Replacement, 'retime'> = { from: dayOf(now, row.timeZone) }
): Promise<void> {
  const revised = { ...row, ...fields, ...rule };
  await tx.update(series).set(revised).where(eq(series.id, row.id));

  if (Object.keys(fields).length > 0) {
    const coming = comingFrom(row, scope.from, now);
    await tx.update(sessions).set(fields).where(coming);
    if (fields.trainerId) await dropParticipant(tx, fields.trainerId, coming);
  }
  if (Object.keys(rule).length > 0) {
    const retime =
      revised.localTime !== row.localTime || revised.timeZone !== row.timeZone;
    await placeAgain(tx, revised, now, { ...scope, retime });
  }
}

/**
 * A series has one rule. So before another applies from `day` on, the sessions
 * still to come before that day are left to the old series, and the rest go to
 * a new one. Returns the series that now holds `day`.
 */
export async function splitSeries(
  tx: Db,
  row: SeriesRow,
  day: Day,
  now: number
): Promise<SeriesRow> {
  const today = dayOf(now, row.timeZone);
  const earlier = and(comingFrom(row, today, now), lt(sessions.seriesDay, day));
  if ((await tx.$count(sessions, earlier)) === 0) return row;

  const rest = { ...row, id: randomUUID(), firstDate: day };
  await tx.insert(series).values(rest);
  await tx
    .update(series)
    .set({ lastDate: addDays(day, -1) })
    .where(eq(series.id, row.id));
  await tx
    .update(sessions)
    .set({ seriesId: rest.id })
    .where(and(eq(sessions.seriesId, row.id), gte(sessions.seriesDay, day)));
  await assertRoomForSeries(tx, row.studioId, today);
  return rest;
}

export function changeSeries(
  ctx: Context,
  actor: Actor,
  seriesId: string,
  input: ParsedRequestOf<typeof updateSeries>['body']
): Promise<void> {
  return changeTimetable(ctx, actor.studioId, async (tx, now) => {
    const row = await findOwnSeries(tx, actor, seriesId);
    const { weekdays, localTime, firstDate, lastDate } = input;
    const rule = onlyGiven({ weekdays, localTime, firstDate, lastDate });
    const span = { ...row, ...rule };
    if (span.lastDate && span.lastDate < span.firstDate) {
      throw new Refusal('invalid_input', 'lastDate is before firstDate');
    }
    const fields = await changedFields(tx, actor, input);
    await reviseSeries(tx, row, now, { fields, rule });
    await assertRoomForSeries(tx, row.studioId, dayOf(now, row.timeZone));
  });
}

/** Ends a series before `from`, and cancels what it had scheduled from there. */
export async function stopSeries(
  tx: Db,
  row: SeriesRow,
  from: Day
): Promise<void> {
  const following = and(
    eq(sessions.seriesId, row.id),
    gte(sessions.seriesDay, from)
  );
  await cancelSessions(tx, and(following, eq(sessions.status, 'scheduled')));
  // Lifting a holiday must not bring these back.
  await tx.update(sessions).set({ closureId: null }).where(following);
  if (!row.lastDate || row.lastDate >= from) {
    await tx
      .update(series)
      .set({ lastDate: addDays(from, -1) })
      .where(eq(series.id, row.id));
  }
}

export function removeSeries(
  ctx: Context,
  actor: Actor,
  seriesId: string
): Promise<void> {
  return changeTimetable(ctx, actor.studioId, async (tx, now) => {
    const row = await findOwnSeries(tx, actor, seriesId);
    await stopSeries(tx, row, dayOf(now, row.timeZone));
  });
}
