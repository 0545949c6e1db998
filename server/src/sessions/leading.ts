import { Refusal } from '@gym/core/api/refusals';
import { realStart, statusAt } from '@gym/core/sessions/lifecycle';
import { pauseTimer, RESET_TIMER, startTimer } from '@gym/core/sessions/timer';
import { eq } from 'drizzle-orm';

import type { Context } from '../context';
import type { Db } from '../db/database';
import { describeExercises } from '../library/link';
import { signalSession } from '../live/signals';
import { findExercise } from '../paths/revisions';
import { changeTimetable, finishSession, inTimetable } from './ending';
import { dropParticipant } from './release';
import {
  type Actor,
  lockOwnSession,
  timerColumns,
  timerOfRow,
  timesOfRow,
  writeSession,
} from './rows';
import { type SessionRow, sessions } from './tables';

/** Pressing Start again changes nothing. An admin who starts an unled session leads it. */
export function start(
  ctx: Context,
  actor: Actor,
  sessionId: string
): Promise<void> {
  return changeTimetable(ctx, actor.studioId, async (tx, now) => {
    const row = await lockOwnSession(tx, actor, sessionId);
    const status = statusAt(timesOfRow(row), now);
    if (status === 'live') return;
    if (status !== 'scheduled') throw new Refusal('session_not_open');

    const trainerId = row.trainerId ?? actor.membershipId;
    const startedAt = new Date(realStart(row.startsAt.getTime(), now));
    await dropParticipant(tx, trainerId, eq(sessions.id, row.id));
    await writeSession(tx, row, { status: 'live', startedAt, trainerId });
  });
}

export function end(
  ctx: Context,
  actor: Actor,
  sessionId: string
): Promise<void> {
  return inTimetable(ctx, actor.studioId, async (tx, now) => {
    const row = await lockOwnSession(tx, actor, sessionId);
    if (row.status === 'ended') return;
    if (row.status !== 'live')
      throw new Refusal('session_not_open', 'the session is not live');
    await finishSession(tx, row, now, now);
  });
}

function whileLive(
  ctx: Context,
  actor: Actor,
  sessionId: string,
  work: (tx: Db, row: SessionRow, now: number) => Promise<void>
): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const row = await lockOwnSession(tx, actor, sessionId);
    const now = ctx.now();
    if (statusAt(timesOfRow(row), now) !== 'live') {
      throw new Refusal('session_not_open', 'the session is not live');
    }
    await work(tx, row, now);
  });
}

export function setExercise(
  ctx: Context,
  actor: Actor,
  sessionId: string,
  exerciseId: string
): Promise<void> {
  return whileLive(ctx, actor, sessionId, async (tx, row) => {
    const planned = row.plan.find(({ id }) => id === exerciseId);
    const [exercise] = planned
      ? await describeExercises(tx, row.studioId, [planned])
      : [await findExercise(tx, row.studioId, exerciseId)];
    if (!exercise) throw new Refusal('not_found', 'no such exercise');

    await writeSession(tx, row, { exercise, ...timerColumns(RESET_TIMER) });
    await signalSession(tx, row, 'exercise', 'timer');
  });
}

export function setTimerRunning(
  ctx: Context,
  actor: Actor,
  sessionId: string,
  running: boolean
): Promise<void> {
  return whileLive(ctx, actor, sessionId, async (tx, row, now) => {
    const timer = (running ? startTimer : pauseTimer)(timerOfRow(row), now);
    await writeSession(tx, row, timerColumns(timer));
    await signalSession(tx, row, 'timer');
  });
}
