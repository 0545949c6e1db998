import { Refusal, type RefusalCode } from '@gym/core/api/refusals';
import { isFull, isOpenToJoin } from '@gym/core/sessions/lifecycle';
import { and, eq, inArray, isNotNull, ne } from 'drizzle-orm';

import type { Context } from '../context';
import type { Db } from '../db/database';
import { signalSession } from '../live/signals';
import { memberships } from '../studios/tables';
import { inTimetable } from './ending';
import {
  blankParticipation,
  departed,
  readParticipations,
  saveParticipations,
} from './participations';
import { type Actor, findSession, timesOfRow } from './rows';
import {
  type ParticipationRow,
  participations,
  type SessionRow,
} from './tables';

/** Read under the timetable's lock, it cannot miss a removal under way. */
export async function activeAmong(
  tx: Db,
  studioId: string,
  membershipIds: string[]
): Promise<Set<string>> {
  const rows = await tx
    .select({ id: memberships.id })
    .from(memberships)
    .where(
      and(
        inArray(memberships.id, membershipIds),
        eq(memberships.studioId, studioId),
        memberships.active
      )
    );
  return new Set(rows.map(({ id }) => id));
}

async function depart(
  tx: Db,
  session: SessionRow,
  rows: ParticipationRow[],
  now: number
): Promise<void> {
  await saveParticipations(
    tx,
    session,
    rows.map((row) => departed(row, session, now))
  );
  await signalSession(tx, session, 'participants');
}

async function leaveOthers(
  tx: Db,
  joined: SessionRow,
  membershipIds: string[],
  now: number
): Promise<void> {
  const elsewhere = await tx
    .select()
    .from(participations)
    .where(
      and(
        inArray(participations.membershipId, membershipIds),
        isNotNull(participations.presentSince),
        ne(participations.sessionId, joined.id)
      )
    );
  for (const otherId of new Set(elsewhere.map((row) => row.sessionId))) {
    const other = await findSession(tx, joined.studioId, otherId);
    await depart(
      tx,
      other,
      elsewhere.filter((row) => row.sessionId === otherId),
      now
    );
  }
}

/** Lets people in, first come first served, and returns who was turned away. */
export function joinTogether(
  ctx: Context,
  { studioId, sessionId }: { studioId: string; sessionId: string },
  membershipIds: string[]
): Promise<Map<string, RefusalCode>> {
  return inTimetable(ctx, studioId, async (tx, now) => {
    const session = await findSession(tx, studioId, sessionId);
    if (!isOpenToJoin(timesOfRow(session), now))
      throw new Refusal('session_not_open');

    const active = await activeAmong(tx, studioId, membershipIds);
    const known = await readParticipations(tx, sessionId, membershipIds);
    let taken = await tx.$count(
      participations,
      and(eq(participations.sessionId, sessionId), participations.holdsPlace)
    );
    const refused = new Map<string, RefusalCode>();
    const entering: ParticipationRow[] = [];
    for (const id of new Set(membershipIds)) {
      const row =
        known.find((each) => each.membershipId === id) ??
        blankParticipation(session, id);
      if (id === session.trainerId || row.presentSince) continue;
      if (!active.has(id)) {
        refused.set(id, 'not_found');
      } else if (!row.holdsPlace && isFull(session.capacity, taken)) {
        refused.set(id, 'session_full');
      } else {
        if (!row.holdsPlace) taken += 1;
        const presentSince = new Date(now);
        entering.push({
          ...row,
          joinedAt: row.joinedAt ?? presentSince,
          presentSince,
          leftAt: null,
        });
      }
    }

    if (entering.length > 0) {
      await leaveOthers(
        tx,
        session,
        entering.map((row) => row.membershipId),
        now
      );
      await saveParticipations(tx, session, entering);
      await signalSession(tx, session, 'participants');
    }
    return refused;
  });
}

export function leave(
  ctx: Context,
  actor: Actor,
  sessionId: string
): Promise<void> {
  return inTimetable(ctx, actor.studioId, async (tx, now) => {
    const session = await findSession(tx, actor.studioId, sessionId);
    const own = await readParticipations(tx, sessionId, [actor.membershipId]);
    if (own[0]?.presentSince) await depart(tx, session, own, now);
  });
}
