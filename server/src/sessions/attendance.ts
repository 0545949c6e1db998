import type { RollCallRow } from '@gym/core/sessions/attendanceApi';
import { autoEndAt } from '@gym/core/sessions/lifecycle';
import { SESSION_LIMITS } from '@gym/core/sessions/limits';
import {
  earnsCredit,
  neededMs,
  presentMsAt,
} from '@gym/core/sessions/presence';
import type { Attendee } from '@gym/core/sessions/schemas';
import { DAY_MS } from '@gym/core/time/days';
import {
  and,
  between,
  count,
  desc,
  eq,
  inArray,
  isNotNull,
  isNull,
  ne,
  type SQL,
  sql,
} from 'drizzle-orm';

import { users } from '../accounts/tables';
import type { Db } from '../db/database';
import { memberships } from '../studios/tables';
import { foldedName, nameContains } from './names';
import type { Slice } from './paging';
import { blankParticipation, presenceOf } from './participations';
import { timesOfRow } from './rows';
import {
  type ParticipationRow,
  participations,
  series,
  type SessionRow,
  sessions,
} from './tables';

const VISITS_OF_A_REGULAR = 2;

/** Its end, or the end that it would have if the trainer ended it now. */
function judgedAt(session: SessionRow, now: number): number {
  return (
    session.endedAt?.getTime() ?? Math.min(now, autoEndAt(timesOfRow(session)))
  );
}

function toAttendee(
  session: SessionRow,
  row: ParticipationRow,
  displayName: string | null,
  now: number
): Attendee {
  const judged = [
    presenceOf(row),
    timesOfRow(session),
    judgedAt(session, now),
  ] as const;
  return {
    membershipId: row.membershipId,
    displayName,
    joinedAt: row.joinedAt?.toISOString() ?? null,
    leftAt: row.leftAt?.toISOString() ?? null,
    presentMs: presentMsAt(...judged),
    mark: row.mark,
    earnsCredit: session.endedAt
      ? row.creditedAt !== null
      : earnsCredit(...judged),
  };
}

export async function readAttendance(
  db: Db,
  session: SessionRow,
  now: number
): Promise<{ neededMs: number; attendees: Attendee[] }> {
  const rows = await db
    .select({ row: participations, displayName: users.displayName })
    .from(participations)
    .innerJoin(memberships, eq(memberships.id, participations.membershipId))
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(participations.sessionId, session.id), memberships.active))
    .orderBy(foldedName, memberships.id);
  return {
    neededMs: neededMs(timesOfRow(session), judgedAt(session, now)),
    attendees: rows.map(({ row, displayName }) =>
      toAttendee(session, row, displayName, now)
    ),
  };
}

function isTicked(session: SessionRow, attendee: Attendee): boolean {
  const joined = attendee.joinedAt !== null;
  if (attendee.mark !== null || attendee.earnsCredit)
    return attendee.earnsCredit;
  if (!session.endedAt) return joined && attendee.leftAt === null;
  // The prompt for a session that nobody started proposes all who joined.
  return joined && !session.startedAt && !session.rollCalled;
}

/** By series, or else by title, so that a spontaneous "HIIT" knows its people. */
function isSameClass(db: Db, { studioId, seriesId, title }: SessionRow): SQL {
  if (!seriesId) return eq(sessions.title, title);
  const origin = db
    .select({ id: series.originId })
    .from(series)
    .where(eq(series.id, seriesId));
  const related = db
    .select({ id: series.id })
    .from(series)
    .where(and(eq(series.studioId, studioId), eq(series.originId, origin)));
  return inArray(sessions.seriesId, related);
}

export async function readRollCall(
  db: Db,
  session: SessionRow,
  now: number,
  { search, limit, offset }: Slice & { search?: string }
): Promise<RollCallRow[]> {
  const startsAt = session.startsAt.getTime();
  const since = new Date(startsAt - SESSION_LIMITS.recentDays * DAY_MS);
  const earlier = db
    .select({
      membershipId: participations.membershipId,
      visits: count().as('visits'),
    })
    .from(sessions)
    .innerJoin(participations, eq(participations.sessionId, sessions.id))
    .where(
      and(
        eq(sessions.studioId, session.studioId),
        between(sessions.startsAt, since, new Date(startsAt - 1)),
        isSameClass(db, session),
        isNotNull(participations.creditedAt)
      )
    )
    .groupBy(participations.membershipId)
    .as('earlier');
  const visits = sql<number>`coalesce(${earlier.visits}, 0)::int`;

  const rows = await db
    .select({
      id: memberships.id,
      displayName: users.displayName,
      visits,
      known: participations,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(earlier, eq(earlier.membershipId, memberships.id))
    .leftJoin(
      participations,
      and(
        eq(participations.sessionId, session.id),
        eq(participations.membershipId, memberships.id)
      )
    )
    .where(
      and(
        eq(memberships.studioId, session.studioId),
        memberships.active,
        session.trainerId ? ne(memberships.id, session.trainerId) : undefined,
        nameContains(search)
      )
    )
    .orderBy(
      isNull(participations.joinedAt),
      desc(visits),
      foldedName,
      memberships.id
    )
    .limit(limit)
    .offset(offset);

  return rows.map(({ id, displayName, visits, known }) => {
    const attendee = toAttendee(
      session,
      known ?? blankParticipation(session, id),
      displayName,
      now
    );
    return {
      ...attendee,
      regular: visits >= VISITS_OF_A_REGULAR,
      ticked: isTicked(session, attendee),
    };
  });
}
