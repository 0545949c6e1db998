import { autoEndAt, isOverdue } from '@gym/core/sessions/lifecycle';
import { pauseTimer } from '@gym/core/sessions/timer';
import { and, eq, lte, or, type SQL } from 'drizzle-orm';

import type { Context } from '../context';
import type { Db } from '../db/database';
import { signalTimetable } from '../live/signals';
import { settleCredit } from './credit';
import {
  departed,
  readParticipations,
  saveParticipations,
} from './participations';
import {
  findSession,
  isAmong,
  lockTimetable,
  timerColumns,
  timerOfRow,
  timesOfRow,
  unfinished,
  writeSession,
} from './rows';
import { participations, type SessionRow, sessions } from './tables';

/** Live, or scheduled to start by `moment`. */
export function liveOrStartingBy(moment: number): SQL | undefined {
  return or(
    eq(sessions.status, 'live'),
    and(
      eq(sessions.status, 'scheduled'),
      lte(sessions.startsAt, new Date(moment))
    )
  );
}

/** Ends a locked, unfinished session as of `endAt`, and pays its credit. */
export async function finishSession(
  tx: Db,
  row: SessionRow,
  endAt: number,
  now: number
): Promise<void> {
  const endedAt = new Date(endAt);
  const timer = timerColumns(pauseTimer(timerOfRow(row), endAt));
  const ended = await writeSession(tx, row, {
    status: 'ended',
    endedAt,
    ...timer,
  });
  const atTheEnd = await readParticipations(tx, row.id);
  const settled = await settleCredit(tx, { ...ended, endedAt }, atTheEnd, now);
  await saveParticipations(
    tx,
    ended,
    settled.map((each) => departed(each, ended, endAt))
  );
  await signalTimetable(tx, row.studioId);
}

/** Cancels the unfinished sessions among `which`. */
export async function cancelSessions(
  tx: Db,
  which: SQL | undefined,
  closureId: string | null = null
): Promise<void> {
  const cancelled = await tx
    .update(sessions)
    .set({ status: 'cancelled', closureId, timerRunningSince: null })
    .where(and(which, unfinished))
    .returning({ id: sessions.id });
  await tx
    .update(participations)
    .set({ presentSince: null, presentMs: 0, mark: null, holdsPlace: false })
    .where(isAmong(participations.sessionId, cancelled));
}

export async function findOverdue(
  db: Db,
  now: number,
  studioId?: string
): Promise<{ id: string; studioId: string }[]> {
  const { id, status, startsAt, durationMin, startedAt } = sessions;
  const begun = await db
    .select({
      id,
      studioId: sessions.studioId,
      status,
      startsAt,
      durationMin,
      startedAt,
    })
    .from(sessions)
    .where(
      and(
        liveOrStartingBy(now),
        studioId ? eq(sessions.studioId, studioId) : undefined
      )
    )
    .orderBy(startsAt);
  return begun.filter((row) => isOverdue(timesOfRow(row), now));
}

export function endIfOverdue(
  db: Db,
  { id, studioId }: { id: string; studioId: string },
  now: number
): Promise<void> {
  return db.transaction(async (tx) => {
    await lockTimetable(tx, studioId);
    const row = await findSession(tx, studioId, id, { lock: true });
    const times = timesOfRow(row);
    if (isOverdue(times, now))
      await finishSession(tx, row, autoEndAt(times), now);
  });
}

/** So that no answer depends on when the due work last ran. */
export async function endOverdueOf(
  db: Db,
  studioId: string,
  now: number
): Promise<void> {
  for (const session of await findOverdue(db, now, studioId)) {
    await endIfOverdue(db, session, now);
  }
}

/** A transaction that has a studio's timetable to itself, and up to date. */
export async function inTimetable<Result>(
  ctx: Context,
  studioId: string,
  work: (tx: Db, now: number) => Promise<Result>
): Promise<Result> {
  const now = ctx.now();
  await endOverdueOf(ctx.db, studioId, now);
  return ctx.db.transaction(async (tx) => {
    await lockTimetable(tx, studioId);
    return work(tx, now);
  });
}

/** The same, for changes that the studio's open calendars should show. */
export function changeTimetable<Result>(
  ctx: Context,
  studioId: string,
  work: (tx: Db, now: number) => Promise<Result>
): Promise<Result> {
  return inTimetable(ctx, studioId, async (tx, now) => {
    await signalTimetable(tx, studioId);
    return work(tx, now);
  });
}
