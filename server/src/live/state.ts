import type { TimerReading } from '@gym/core/sessions/events';
import type { Participant } from '@gym/core/sessions/schemas';
import { elapsedAt } from '@gym/core/sessions/timer';
import { toIso } from '@gym/core/time/days';
import { and, eq, isNotNull, sql } from 'drizzle-orm';

import { users } from '../accounts/tables';
import { type Db, prepared } from '../db/database';
import { timerOfRow } from '../sessions/rows';
import { participations, type SessionRow, sessions } from '../sessions/tables';
import { memberships } from '../studios/tables';

export type LiveState = Pick<
  SessionRow,
  'studioId' | 'status' | 'exercise' | 'timerRunningSince' | 'timerBankedMs'
>;

const selectState = prepared((db) => {
  const { studioId, status, exercise, timerRunningSince, timerBankedMs } =
    sessions;
  return db
    .select({ studioId, status, exercise, timerRunningSince, timerBankedMs })
    .from(sessions)
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('select_live_state');
});

export async function readLiveState(
  db: Db,
  sessionId: string
): Promise<LiveState | undefined> {
  return (await selectState(db).execute({ sessionId }))[0];
}

export async function readParticipants(
  db: Db,
  sessionId: string
): Promise<Participant[]> {
  const rows = await db
    .select({
      membershipId: participations.membershipId,
      displayName: users.displayName,
      joinedAt: sql`${participations.joinedAt}`.mapWith(
        participations.joinedAt
      ),
    })
    .from(participations)
    .innerJoin(memberships, eq(memberships.id, participations.membershipId))
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(participations.sessionId, sessionId),
        isNotNull(participations.presentSince),
        memberships.active
      )
    )
    .orderBy(participations.joinedAt, participations.membershipId);
  return rows.map((row) => ({ ...row, joinedAt: row.joinedAt.toISOString() }));
}

export function timerReadingOf(state: LiveState, now: number): TimerReading {
  const timer = timerOfRow(state);
  return {
    running: timer.runningSince !== null,
    elapsedMs: elapsedAt(timer, now),
    serverTime: toIso(now),
  };
}
