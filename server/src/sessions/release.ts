import { and, eq, inArray, ne, type SQL } from 'drizzle-orm';

import type { Db } from '../db/database';
import {
  reviewConnections,
  signalSession,
  signalTimetable,
} from '../live/signals';
import { memberships } from '../studios/tables';
import { lockTimetable, unfinished } from './rows';
import { participations, series, sessions } from './tables';

/** Takes a person out of the unfinished sessions that `which` selects. */
export async function dropParticipant(
  tx: Db,
  membershipId: string,
  which?: SQL
): Promise<void> {
  const dropped = await tx
    .delete(participations)
    .where(
      and(
        eq(participations.membershipId, membershipId),
        inArray(
          participations.sessionId,
          tx
            .select({ id: sessions.id })
            .from(sessions)
            .where(and(unfinished, which))
        )
      )
    )
    .returning({
      id: participations.sessionId,
      studioId: participations.studioId,
    });
  for (const session of dropped)
    await signalSession(tx, session, 'participants');
}

/**
 * For a trainer who becomes a member: what they would still lead waits for an
 * admin. Call it before locking the studio or the membership.
 */
export async function releaseLeadOf(
  tx: Db,
  membershipId: string
): Promise<void> {
  const [person] = await tx
    .select({ studioId: memberships.studioId, userId: memberships.userId })
    .from(memberships)
    .where(eq(memberships.id, membershipId));
  if (!person) return;

  await lockTimetable(tx, person.studioId);
  await tx
    .update(series)
    .set({ trainerId: null })
    .where(eq(series.trainerId, membershipId));
  const released = await tx
    .update(sessions)
    .set({ trainerId: null })
    .where(
      and(eq(sessions.trainerId, membershipId), ne(sessions.status, 'ended'))
    )
    .returning({ id: sessions.id });
  if (released.length > 0) await signalTimetable(tx, person.studioId);
  await reviewConnections(tx, person.userId);
}

/** For a person who is removed or deletes their data. Call it just as early. */
export async function releaseSessionsOf(
  tx: Db,
  membershipId: string
): Promise<void> {
  await releaseLeadOf(tx, membershipId);
  await dropParticipant(tx, membershipId);
}
