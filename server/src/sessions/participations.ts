import { isUnfinished } from '@gym/core/sessions/lifecycle';
import {
  holdsPlace,
  type Presence,
  presentMsAt,
} from '@gym/core/sessions/presence';
import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { Db } from '../db/database';
import { timesOfRow } from './rows';
import {
  type ParticipationRow,
  participations,
  type SessionRow,
} from './tables';

const ROWS_PER_INSERT = 500;

const EVERY_COLUMN = Object.fromEntries(
  Object.keys(getTableColumns(participations)).map((name) => [
    name,
    sql.raw(`excluded.${toSnakeCase(name)}`),
  ])
);

export function blankParticipation(
  session: SessionRow,
  membershipId: string
): ParticipationRow {
  return {
    sessionId: session.id,
    studioId: session.studioId,
    membershipId,
    joinedAt: null,
    leftAt: null,
    presentSince: null,
    presentMs: 0,
    mark: null,
    holdsPlace: false,
    creditedAt: null,
    granted: null,
    takenBack: null,
  };
}

export function presenceOf(row: ParticipationRow): Presence {
  return {
    joinedAt: row.joinedAt?.getTime() ?? null,
    presentSince: row.presentSince?.getTime() ?? null,
    presentMs: row.presentMs,
    mark: row.mark,
  };
}

/** Closes the open stretch, if there is one. */
export function departed(
  row: ParticipationRow,
  session: SessionRow,
  at: number
): ParticipationRow {
  if (!row.presentSince) return row;
  return {
    ...row,
    presentMs: presentMsAt(presenceOf(row), timesOfRow(session), at),
    presentSince: null,
    leftAt: new Date(at),
  };
}

export function readParticipations(
  db: Db,
  sessionId: string,
  membershipIds?: string[]
): Promise<ParticipationRow[]> {
  return db
    .select()
    .from(participations)
    .where(
      and(
        eq(participations.sessionId, sessionId),
        membershipIds && inArray(participations.membershipId, membershipIds)
      )
    );
}

export async function saveParticipations(
  tx: Db,
  session: SessionRow,
  rows: ParticipationRow[]
): Promise<void> {
  const hasPlaces = isUnfinished(session.status);
  for (let from = 0; from < rows.length; from += ROWS_PER_INSERT) {
    await tx
      .insert(participations)
      .values(
        rows.slice(from, from + ROWS_PER_INSERT).map((row) => ({
          ...row,
          holdsPlace: hasPlaces && holdsPlace(presenceOf(row)),
        }))
      )
      .onConflictDoUpdate({
        target: [participations.sessionId, participations.membershipId],
        set: EVERY_COLUMN,
      });
  }
}
