import {
  cancelSession,
  createSession,
  endSession,
  getSession,
  joinSession,
  leaveSession,
  listOpenSessions,
  listSessions,
  restoreSession,
  startSession,
  updateSession,
} from '@gym/core/sessions/api';
import {
  acknowledgeClassRewards,
  listClassRewards,
} from '@gym/core/sessions/rewardsApi';
import type { Session } from '@gym/core/sessions/schemas';
import { toIso } from '@gym/core/time/days';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { route } from '../http/route';
import { describeExercises } from '../library/link';
import { registerLive } from '../live/routes';
import { registerAttendance } from './attendanceRoutes';
import { markRewardsSeen, readUnseenRewards } from './classRewards';
import { createDoor } from './door';
import { endOverdueOf } from './ending';
import { leave } from './joining';
import { end, start } from './leading';
import { type Actor, findSession } from './rows';
import { addSession, cancel, changeSession, restore } from './scheduling';
import { registerTimetable } from './timetableRoutes';
import {
  readOpenSessions,
  readSession,
  readSessions,
  startingBetween,
} from './views';

export async function registerSessions(
  app: FastifyInstance,
  ctx: Context
): Promise<void> {
  const { db } = ctx;
  const join = createDoor(ctx);
  const show = async (
    viewer: Actor,
    id: string
  ): Promise<{ session: Session }> => ({
    session: await readSession(db, viewer, ctx.now(), id),
  });

  route(app, listSessions, async ({ caller, query: { from, to } }) => ({
    sessions: await readSessions(db, caller, ctx.now(), {
      where: startingBetween(Date.parse(from), Date.parse(to)),
    }),
  }));

  route(app, listOpenSessions, async ({ caller }) => ({
    sessions: await readOpenSessions(db, caller, ctx.now()),
    serverTime: toIso(ctx.now()),
  }));

  route(
    app,
    getSession,
    async ({ caller, params: { studioId, sessionId } }) => {
      const { plan } = await findSession(db, studioId, sessionId);
      return {
        ...(await show(caller, sessionId)),
        plan: await describeExercises(db, studioId, plan),
      };
    }
  );

  route(app, createSession, async ({ caller, body }) =>
    show(caller, await addSession(ctx, caller, body))
  );

  route(app, updateSession, async ({ caller, params: { sessionId }, body }) => {
    await changeSession(ctx, caller, sessionId, body);
    return show(caller, sessionId);
  });

  route(
    app,
    cancelSession,
    async ({ caller, params: { sessionId }, query }) => {
      await cancel(ctx, caller, sessionId, query.scope);
      return show(caller, sessionId);
    }
  );

  for (const [endpoint, act] of [
    [restoreSession, restore],
    [startSession, start],
    [endSession, end],
    [leaveSession, leave],
  ] as const) {
    route(app, endpoint, async ({ caller, params: { sessionId } }) => {
      await act(ctx, caller, sessionId);
      return show(caller, sessionId);
    });
  }

  route(app, joinSession, async ({ caller, params: { sessionId } }) => {
    await join(caller, sessionId);
    return show(caller, sessionId);
  });

  route(app, listClassRewards, async ({ caller }) => {
    await endOverdueOf(db, caller.studioId, ctx.now());
    return { classRewards: await readUnseenRewards(db, caller.membershipId) };
  });

  route(app, acknowledgeClassRewards, ({ caller, body }) =>
    markRewardsSeen(db, caller.membershipId, body.sessionIds)
  );

  registerTimetable(app, ctx);
  registerAttendance(app, ctx);
  await registerLive(app, ctx, join);
}
