import { randomUUID } from 'node:crypto';

import type { ParsedRequestOf } from '@gym/core/api/endpoint';
import { Refusal } from '@gym/core/api/refusals';
import type {
  ChangeScope,
  createSession,
  updateSession,
} from '@gym/core/sessions/api';
import { isOverdue, isUnfinished } from '@gym/core/sessions/lifecycle';
import { shiftedRule } from '@gym/core/sessions/recurrence';
import { RESET_TIMER } from '@gym/core/sessions/timer';
import { eq } from 'drizzle-orm';

import type { Context } from '../context';
import type { Db } from '../db/database';
import {
  changedFields,
  type ClassFields,
  isRetry,
  newFields,
} from './classFields';
import { cancelSessions, changeTimetable } from './ending';
import { moveSession } from './placing';
import { dropParticipant } from './release';
import {
  type Actor,
  findSession,
  lockOwnSession,
  timerColumns,
  timesOfRow,
  writeSession,
} from './rows';
import { findOwnSeries, reviseSeries, splitSeries, stopSeries } from './series';
import { participations, type SessionRow, sessions } from './tables';

export function addSession(
  ctx: Context,
  actor: Actor,
  input: ParsedRequestOf<typeof createSession>['body']
): Promise<string> {
  const { studioId } = actor;
  const id = input.id ?? randomUUID();
  return changeTimetable(ctx, studioId, async (tx, now) => {
    if (await isRetry(tx, sessions, studioId, id)) return id;
    await tx.insert(sessions).values({
      id,
      studioId,
      ...(await newFields(tx, actor, input)),
      ...(input.spontaneous
        ? {
            status: 'live',
            spontaneous: true,
            startsAt: new Date(now),
            startedAt: new Date(now),
          }
        : { status: 'scheduled', startsAt: new Date(input.startsAt) }),
    });
    return id;
  });
}

async function changeFollowing(
  tx: Db,
  actor: Actor,
  row: SessionRow,
  now: number,
  { fields, movedTo }: { fields: Partial<ClassFields>; movedTo?: number }
): Promise<void> {
  if (!row.seriesId || !row.seriesDay) return;
  const pattern = await findOwnSeries(tx, actor, row.seriesId);
  const from = row.seriesDay;
  if (movedTo === undefined)
    return reviseSeries(tx, pattern, now, { fields }, { from });

  const shift = shiftedRule(pattern, pattern.timeZone, from, movedTo);
  if (!shift || movedTo < now) {
    throw new Refusal('invalid_input', 'the series cannot move to that day');
  }
  const { rule, shiftDays } = shift;
  const rest = await splitSeries(tx, pattern, rule.firstDate, now);
  await reviseSeries(
    tx,
    rest,
    now,
    { fields, rule },
    { from, shiftDays, pivotId: row.id }
  );
}

export function changeSession(
  ctx: Context,
  actor: Actor,
  sessionId: string,
  input: ParsedRequestOf<typeof updateSession>['body']
): Promise<void> {
  return changeTimetable(ctx, actor.studioId, async (tx, now) => {
    const fields = await changedFields(tx, actor, input);
    const row = await lockOwnSession(tx, actor, sessionId);
    const asked = input.startsAt ? Date.parse(input.startsAt) : undefined;
    const movedTo = asked === row.startsAt.getTime() ? undefined : asked;
    if (!isUnfinished(row.status) || (movedTo !== undefined && row.startedAt)) {
      throw new Refusal('session_not_open', 'too late for this change');
    }

    await writeSession(tx, row, fields);
    if (fields.trainerId)
      await dropParticipant(tx, fields.trainerId, eq(sessions.id, row.id));
    if (input.scope === 'following')
      await changeFollowing(tx, actor, row, now, { fields, movedTo });
    if (movedTo !== undefined) {
      await moveSession(
        tx,
        await findSession(tx, actor.studioId, sessionId),
        movedTo,
        now
      );
    }
  });
}

export function cancel(
  ctx: Context,
  actor: Actor,
  sessionId: string,
  scope: ChangeScope = 'one'
): Promise<void> {
  return changeTimetable(ctx, actor.studioId, async (tx) => {
    const row = await lockOwnSession(tx, actor, sessionId);
    if (row.status === 'ended')
      throw new Refusal('session_not_open', 'the session has ended');
    await cancelSessions(tx, eq(sessions.id, row.id));
    if (scope === 'following' && row.seriesId && row.seriesDay) {
      await stopSeries(
        tx,
        await findOwnSeries(tx, actor, row.seriesId),
        row.seriesDay
      );
    }
  });
}

export function restore(
  ctx: Context,
  actor: Actor,
  sessionId: string
): Promise<void> {
  return changeTimetable(ctx, actor.studioId, async (tx, now) => {
    const row = await lockOwnSession(tx, actor, sessionId);
    if (isUnfinished(row.status)) return;
    const restored = await writeSession(tx, row, {
      status: 'scheduled',
      closureId: null,
      startedAt: null,
      exercise: null,
      ...timerColumns(RESET_TIMER),
    });
    if (row.status === 'ended' || isOverdue(timesOfRow(restored), now)) {
      throw new Refusal('session_not_open', 'its time is over');
    }
    await tx.delete(participations).where(eq(participations.sessionId, row.id));
  });
}
