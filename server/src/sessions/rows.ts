import { Refusal } from '@gym/core/api/refusals';
import { mayControl, type SessionTimes } from '@gym/core/sessions/lifecycle';
import type { ClassTimer } from '@gym/core/sessions/timer';
import { and, type Column, eq, inArray, type SQL, sql } from 'drizzle-orm';

import { type Db, onlyRow, prepared, takeTurn } from '../db/database';
import type { MemberCaller } from '../http/access';
import { studios } from '../studios/tables';
import { type SessionRow, sessions } from './tables';

export type Actor = Omit<MemberCaller, 'userId'>;

export const unfinished = inArray(sessions.status, ['scheduled', 'live']);

/**
 * Every write to a studio's series, sessions and participations takes this
 * lock first, then the studio row, session rows and memberships, in that order.
 * Only the class timer and the exercise go without it, holding just their row.
 */
export function lockTimetable(tx: Db, studioId: string): Promise<void> {
  return takeTurn(tx, `timetable ${studioId}`);
}

export function timesOfRow(
  row: Pick<SessionRow, keyof SessionTimes>
): SessionTimes {
  return {
    status: row.status,
    startsAt: row.startsAt.getTime(),
    durationMin: row.durationMin,
    startedAt: row.startedAt?.getTime() ?? null,
  };
}

type TimerColumns = Pick<SessionRow, 'timerRunningSince' | 'timerBankedMs'>;

export function timerOfRow(row: TimerColumns): ClassTimer {
  return {
    runningSince: row.timerRunningSince?.getTime() ?? null,
    bankedMs: row.timerBankedMs,
  };
}

export function timerColumns({
  runningSince,
  bankedMs,
}: ClassTimer): TimerColumns {
  return {
    timerRunningSince: runningSince === null ? null : new Date(runningSince),
    timerBankedMs: bankedMs,
  };
}

const isAskedFor = and(
  eq(sessions.id, sql.placeholder('sessionId')),
  eq(sessions.studioId, sql.placeholder('studioId'))
);

const selectSession = prepared((db) =>
  db.select().from(sessions).where(isAskedFor).prepare('select_session')
);

const lockSession = prepared((db) =>
  db
    .select()
    .from(sessions)
    .where(isAskedFor)
    .for('no key update')
    .prepare('lock_session')
);

export async function findSession(
  db: Db,
  studioId: string,
  sessionId: string,
  { lock = false } = {}
): Promise<SessionRow> {
  const query = lock ? lockSession(db) : selectSession(db);
  const [row] = await query.execute({ studioId, sessionId });
  if (!row) throw new Refusal('not_found');
  return row;
}

export function assertControls(actor: Actor, trainerId: string | null): void {
  if (!mayControl(trainerId, { id: actor.membershipId, role: actor.role })) {
    throw new Refusal('forbidden', 'only its trainer or an admin may do this');
  }
}

/** Locks a session that the actor may control. */
export async function lockOwnSession(
  tx: Db,
  actor: Actor,
  sessionId: string
): Promise<SessionRow> {
  const row = await findSession(tx, actor.studioId, sessionId, { lock: true });
  assertControls(actor, row.trainerId);
  return row;
}

export async function writeSession(
  tx: Db,
  row: SessionRow,
  change: Partial<SessionRow>
): Promise<SessionRow> {
  await tx
    .update(sessions)
    .set({ ...change, studioId: row.studioId })
    .where(eq(sessions.id, row.id));
  return { ...row, ...change };
}

export async function timeZoneOf(db: Db, studioId: string): Promise<string> {
  const rows = await db
    .select({ timeZone: studios.timeZone })
    .from(studios)
    .where(eq(studios.id, studioId));
  return onlyRow(rows).timeZone;
}

/** Unlike `inArray`, one parameter however many rows there are. */
export function isAmong(column: Column, rows: { id: string }[]): SQL {
  return sql`${column} = any(${sql.param(rows.map(({ id }) => id))}::uuid[])`;
}
