import type { ReplyOf } from '@gym/core/api/endpoint';
import type {
  getMemberHistory,
  MemberAttendance,
  SeriesFill,
} from '@gym/core/sessions/attendanceApi';
import { SESSION_LIMITS } from '@gym/core/sessions/limits';
import { addDays, DAY_MS, dayOf, instantOn } from '@gym/core/time/days';
import {
  and,
  desc,
  eq,
  gte,
  isNull,
  lt,
  lte,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';

import { users } from '../accounts/tables';
import type { Db } from '../db/database';
import { memberships } from '../studios/tables';
import { foldedName } from './names';
import { readPage, type Slice } from './paging';
import { isAmong, timeZoneOf } from './rows';
import { isRunning, readSeries } from './series';
import { participations, sessions } from './tables';
import { placesTaken } from './views';

interface MemberPage {
  members: MemberAttendance[];
  total: number;
  nextCursor: string | null;
}

export async function readMembers(
  db: Db,
  studioId: string,
  {
    where,
    order = foldedName,
    cursor,
  }: { where?: SQL; order?: SQL; cursor?: string }
): Promise<MemberPage> {
  const { rows, nextCursor } = await readPage(cursor, ({ limit, offset }) =>
    db
      .select({
        membershipId: memberships.id,
        displayName: users.displayName,
        sessionsCredited: memberships.sessionsCredited,
        lastActiveDay: memberships.lastActiveDay,
        joinedAt: memberships.joinedAt,
        total: sql<number>`(count(*) over ())::int`,
      })
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(and(eq(memberships.studioId, studioId), memberships.active, where))
      .orderBy(order, memberships.id)
      .limit(limit)
      .offset(offset)
  );
  return {
    members: rows.map((row) => ({
      ...row,
      memberSince: row.joinedAt.toISOString(),
    })),
    total: rows[0]?.total ?? 0,
    nextCursor,
  };
}

/** Someone who never trained counts once they have been a member that long. */
export async function readInactive(
  db: Db,
  studioId: string,
  now: number,
  cursor?: string
): Promise<MemberPage> {
  const timeZone = await timeZoneOf(db, studioId);
  const lastDay = addDays(dayOf(now, timeZone), -SESSION_LIMITS.inactiveDays);
  const joinedBy = new Date(instantOn(addDays(lastDay, 1), '00:00', timeZone));
  const { role, lastActiveDay, joinedAt } = memberships;
  return readMembers(db, studioId, {
    where: and(
      eq(role, 'member'),
      or(
        lte(lastActiveDay, lastDay),
        and(isNull(lastActiveDay), lt(joinedAt, joinedBy))
      )
    ),
    order: sql`${lastActiveDay} desc nulls last`,
    cursor,
  });
}

export async function readVisits(
  db: Db,
  membershipId: string,
  { limit, offset }: Slice
): Promise<ReplyOf<typeof getMemberHistory>['visits']> {
  const rows = await db
    .select({
      sessionId: sessions.id,
      title: sessions.title,
      startsAt: sessions.startsAt,
      presentMs: participations.presentMs,
      mark: participations.mark,
      credited: sql<boolean>`${participations.creditedAt} is not null`,
    })
    .from(participations)
    .innerJoin(sessions, eq(sessions.id, participations.sessionId))
    .where(
      and(
        eq(participations.membershipId, membershipId),
        eq(sessions.status, 'ended')
      )
    )
    .orderBy(desc(sessions.startsAt), sessions.id)
    .limit(limit)
    .offset(offset);
  return rows.map((row) => ({ ...row, startsAt: row.startsAt.toISOString() }));
}

function sum(numbers: number[]): number {
  return numbers.reduce((total, each) => total + each, 0);
}

export async function readSeriesFill(
  db: Db,
  studioId: string,
  now: number,
  slice: Slice
): Promise<SeriesFill[]> {
  const today = dayOf(now, await timeZoneOf(db, studioId));
  const running = await readSeries(db, studioId, isRunning(today), slice);
  const held = await db
    .select({
      seriesId: sessions.seriesId,
      capacity: sessions.capacity,
      taken: placesTaken,
    })
    .from(sessions)
    .where(
      and(
        eq(sessions.studioId, studioId),
        isAmong(sessions.seriesId, running),
        eq(sessions.status, 'ended'),
        gte(
          sessions.startsAt,
          new Date(now - SESSION_LIMITS.recentDays * DAY_MS)
        )
      )
    )
    .orderBy(sessions.startsAt);

  return running.map((each) => {
    const own = held.filter(({ seriesId }) => seriesId === each.id);
    const attendances = own.map(({ taken }) => taken);
    const limited = own.filter(({ capacity }) => capacity !== null);
    const places = sum(limited.map(({ capacity }) => capacity ?? 0));
    return {
      ...each,
      seriesId: each.id,
      attendances,
      average: sum(attendances) / Math.max(1, own.length),
      fill:
        places === 0 ? null : sum(limited.map(({ taken }) => taken)) / places,
    };
  });
}
