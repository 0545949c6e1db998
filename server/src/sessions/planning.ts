/** What the console looks up while a trainer plans. */
import type { ParsedRequestOf, ReplyOf } from '@gym/core/api/endpoint';
import { LIMITS } from '@gym/core/api/limits';
import { SESSION_LIMITS } from '@gym/core/sessions/limits';
import {
  horizonOf,
  occurrences,
  overlaps,
} from '@gym/core/sessions/recurrence';
import type { Session } from '@gym/core/sessions/schemas';
import type {
  findClashes,
  getSessionTasks,
  listTrainers,
} from '@gym/core/sessions/timetableApi';
import { DAY_MS, dayOf, MINUTE_MS } from '@gym/core/time/days';
import { and, desc, eq, gt, gte, inArray, isNull, or, sql } from 'drizzle-orm';

import { users } from '../accounts/tables';
import type { Db } from '../db/database';
import { memberships } from '../studios/tables';
import { isActiveStaff } from './classFields';
import { foldedName } from './names';
import { type Actor, timesOfRow, timeZoneOf, unfinished } from './rows';
import { sessions } from './tables';
import { readSessions, startingBetween } from './views';

const LONGEST_MS = SESSION_LIMITS.maxDurationMin * MINUTE_MS;

type ClashQuery = ParsedRequestOf<typeof findClashes>['body'];

function startsOf(
  when: ClashQuery['when'],
  timeZone: string,
  now: number
): number[] {
  if ('startsAt' in when) return [Date.parse(when.startsAt)];
  const from = dayOf(now, timeZone);
  const span = { from, through: horizonOf(when.firstDate, from), now };
  const rule = { ...when, lastDate: when.lastDate ?? null };
  return occurrences(rule, timeZone, span).map(({ startsAt }) => startsAt);
}

export async function readClashes(
  db: Db,
  studioId: string,
  now: number,
  { trainerId, durationMin, when, exceptSessionId, exceptSeriesId }: ClashQuery
): Promise<ReplyOf<typeof findClashes>['clashes']> {
  const starts = startsOf(when, await timeZoneOf(db, studioId), now);
  if (starts.length === 0) return [];
  const nearby = await db
    .select()
    .from(sessions)
    .where(
      and(
        eq(sessions.studioId, studioId),
        eq(sessions.trainerId, trainerId),
        unfinished,
        startingBetween(
          Math.min(...starts) - LONGEST_MS,
          Math.max(...starts) + LONGEST_MS
        )
      )
    )
    .orderBy(sessions.startsAt);
  return nearby
    .filter(
      (row) => row.id !== exceptSessionId && row.seriesId !== exceptSeriesId
    )
    .filter((row) =>
      starts.some((startsAt) =>
        overlaps(timesOfRow(row), { startsAt, durationMin })
      )
    )
    .slice(0, LIMITS.page)
    .map((row) => ({ ...row, startsAt: row.startsAt.toISOString() }));
}

export function readTrainers(
  db: Db,
  studioId: string
): Promise<ReplyOf<typeof listTrainers>['trainers']> {
  return db
    .select({
      membershipId: memberships.id,
      displayName: users.displayName,
      role: memberships.role,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.studioId, studioId), isActiveStaff))
    .orderBy(foldedName, memberships.id)
    .limit(LIMITS.page);
}

export function readEarlierPlans(
  db: Db,
  viewer: Actor,
  now: number
): Promise<Session[]> {
  const recentMs = SESSION_LIMITS.recentDays * DAY_MS;
  // For each title the latest that has begun, else the one that comes next.
  const nearest = db
    .selectDistinctOn([sessions.title], { id: sessions.id })
    .from(sessions)
    .where(
      and(
        eq(sessions.studioId, viewer.studioId),
        startingBetween(now - recentMs, now + recentMs),
        sql`${sessions.plan} <> '[]'`
      )
    )
    .orderBy(
      sessions.title,
      gt(sessions.startsAt, new Date(now)),
      sql`abs(date_part('epoch', ${sessions.startsAt}) - ${now / 1000})`
    );
  return readSessions(db, viewer, now, {
    where: inArray(sessions.id, nearest),
    order: desc(sessions.startsAt),
    limit: LIMITS.page,
  });
}

function readUnled(db: Db, admin: Actor, now: number): Promise<Session[]> {
  const group = sql`coalesce(${sessions.seriesId}, ${sessions.id})`;
  const nextOfEach = db
    .selectDistinctOn([group], { id: sessions.id })
    .from(sessions)
    .where(
      and(
        eq(sessions.studioId, admin.studioId),
        isNull(sessions.trainerId),
        unfinished
      )
    )
    .orderBy(group, sessions.startsAt);
  return readSessions(db, admin, now, {
    where: inArray(sessions.id, nextOfEach),
    limit: LIMITS.page,
  });
}

export async function readTasks(
  db: Db,
  viewer: Actor,
  now: number
): Promise<ReplyOf<typeof getSessionTasks>> {
  const isAdmin = viewer.role === 'admin';
  const needRollCall = await readSessions(db, viewer, now, {
    where: and(
      eq(sessions.status, 'ended'),
      isNull(sessions.startedAt),
      eq(sessions.rollCalled, false),
      gte(
        sessions.startsAt,
        new Date(now - SESSION_LIMITS.rollCallPromptDays * DAY_MS)
      ),
      or(
        eq(sessions.trainerId, viewer.membershipId),
        isAdmin ? isNull(sessions.trainerId) : undefined
      )
    ),
    order: desc(sessions.startsAt),
    limit: LIMITS.page,
  });
  return {
    needRollCall,
    needTrainer: isAdmin ? await readUnled(db, viewer, now) : [],
  };
}
