import { Refusal } from '@gym/core/api/refusals';

import type { Context } from '../context';
import { settleCredit } from './credit';
import { inTimetable } from './ending';
import { activeAmong } from './joining';
import {
  blankParticipation,
  readParticipations,
  saveParticipations,
} from './participations';
import { type Actor, lockOwnSession, writeSession } from './rows';
import type { ParticipationRow } from './tables';

export interface Mark {
  membershipId: string;
  present: boolean;
}

/** All marks apply, or none. After the end they pay or take back at once. */
export function mark(
  ctx: Context,
  actor: Actor,
  sessionId: string,
  marks: Mark[],
  { answersPrompt = false } = {}
): Promise<void> {
  return inTimetable(ctx, actor.studioId, async (tx, now) => {
    const session = await lockOwnSession(tx, actor, sessionId);
    if (session.status === 'cancelled') throw new Refusal('session_not_open');

    const wanted = new Map(
      marks.map((each) => [each.membershipId, each.present])
    );
    const ids = [...wanted.keys()];
    if ((await activeAmong(tx, actor.studioId, ids)).size < ids.length) {
      throw new Refusal('not_found', 'no such member');
    }
    if (session.trainerId && wanted.has(session.trainerId)) {
      throw new Refusal('invalid_input', 'the leading trainer earns no credit');
    }

    const known = await readParticipations(tx, sessionId, ids);
    let rows = [...wanted].map(([id, present]): ParticipationRow => ({
      ...(known.find((row) => row.membershipId === id) ??
        blankParticipation(session, id)),
      mark: present,
    }));
    const { endedAt } = session;
    if (endedAt) {
      rows = await settleCredit(tx, { ...session, endedAt }, rows, now);
      if (answersPrompt) await writeSession(tx, session, { rollCalled: true });
    }
    await saveParticipations(tx, session, rows);
  });
}
