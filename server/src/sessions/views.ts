import { Refusal } from '@gym/core/api/refusals';
import {
  isUnfinished,
  joinOpensAt,
  statusAt,
} from '@gym/core/sessions/lifecycle';
import type { Session } from '@gym/core/sessions/schemas';
import { and, asc, eq, gte, lt, type SQL, sql } from 'drizzle-orm';

import type { Db } from '../db/database';
import { liveOrStartingBy } from './ending';
import { type Actor, timesOfRow } from './rows';
import { participations, type series, sessions } from './tables';

type ClassTable = typeof sessions | typeof series;

export function trainerNameOf({ trainerId }: ClassTable): SQL<string | null> {
  return sql`(
    select u.display_name from memberships m join users u on u.id = m.user_id
    where m.id = ${trainerId} and u.deletion_requested_at is null)`;
}

export function exerciseNamesOf({ plan }: ClassTable): SQL<string[]> {
  return sql`jsonb_path_query_array(${plan}, '$[*].name')`;
}

export const placesTaken = sql<number>`(
  select count(*)::int from participations p
  where p.session_id = sessions.id and (p.holds_place or p.credited_at is not null))`;

export interface Listing {
  where: SQL | undefined;
  order?: SQL;
  limit?: number;
  offset?: number;
}

/** Sessions of the viewer's studio, as that person sees them. */
export async function readSessions(
  db: Db,
  viewer: Actor,
  now: number,
  { where, order = asc(sessions.startsAt), limit = -1, offset = 0 }: Listing
): Promise<Session[]> {
  const rows = await db
    .select({
      id: sessions.id,
      studioId: sessions.studioId,
      seriesId: sessions.seriesId,
      title: sessions.title,
      startsAt: sessions.startsAt,
      durationMin: sessions.durationMin,
      capacity: sessions.capacity,
      status: sessions.status,
      spontaneous: sessions.spontaneous,
      startedAt: sessions.startedAt,
      endedAt: sessions.endedAt,
      trainerId: sessions.trainerId,
      trainerName: trainerNameOf(sessions),
      exerciseNames: exerciseNamesOf(sessions),
      taken: placesTaken,
      own: {
        holdsPlace: participations.holdsPlace,
        presentSince: participations.presentSince,
        creditedAt: participations.creditedAt,
      },
    })
    .from(sessions)
    .leftJoin(
      participations,
      and(
        eq(participations.sessionId, sessions.id),
        eq(participations.membershipId, viewer.membershipId)
      )
    )
    .where(and(eq(sessions.studioId, viewer.studioId), where))
    .orderBy(order, sessions.id)
    .limit(limit)
    .offset(offset);

  return rows.map(({ own, ...row }) => {
    const status = statusAt(timesOfRow(row), now);
    return {
      ...row,
      status,
      needsTrainer: row.trainerId === null && isUnfinished(status),
      startsAt: row.startsAt.toISOString(),
      startedAt: row.startedAt?.toISOString() ?? null,
      endedAt: row.endedAt?.toISOString() ?? null,
      own: own && {
        joined: own.presentSince !== null && isUnfinished(status),
        holdsPlace: own.holdsPlace,
        credited: own.creditedAt !== null,
      },
    };
  });
}

export async function readSession(
  db: Db,
  viewer: Actor,
  now: number,
  sessionId: string
): Promise<Session> {
  const [session] = await readSessions(db, viewer, now, {
    where: eq(sessions.id, sessionId),
  });
  if (!session) throw new Refusal('not_found');
  return session;
}

export function startingBetween(from: number, to: number): SQL | undefined {
  return and(
    gte(sessions.startsAt, new Date(from)),
    lt(sessions.startsAt, new Date(to))
  );
}

export async function readOpenSessions(
  db: Db,
  viewer: Actor,
  now: number
): Promise<Session[]> {
  const lead = now - joinOpensAt(now);
  const begun = await readSessions(db, viewer, now, {
    where: liveOrStartingBy(now + lead),
  });
  return begun.filter(({ status }) => isUnfinished(status));
}
