import { Refusal } from '@gym/core/api/refusals';
import {
  exportAttendance,
  getAttendance,
  getMemberHistory,
  getRollCall,
  listInactiveMembers,
  listMemberAttendance,
  listPastSessions,
  listSeriesFill,
  markAttendance,
  saveRollCall,
} from '@gym/core/sessions/attendanceApi';
import { and, desc, eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { route } from '../http/route';
import { memberships } from '../studios/tables';
import { readAttendance, readRollCall } from './attendance';
import { attendanceCsv } from './csv';
import { endOverdueOf } from './ending';
import { mark } from './marking';
import { nameContains } from './names';
import { readPage } from './paging';
import {
  readInactive,
  readMembers,
  readSeriesFill,
  readVisits,
} from './reports';
import { findSession } from './rows';
import { type SessionRow, sessions } from './tables';
import { readSessions } from './views';

export function registerAttendance(app: FastifyInstance, ctx: Context): void {
  const { db } = ctx;

  async function upToDate(params: {
    studioId: string;
    sessionId: string;
  }): Promise<SessionRow> {
    await endOverdueOf(db, params.studioId, ctx.now());
    return findSession(db, params.studioId, params.sessionId);
  }

  route(app, getAttendance, async ({ params }) =>
    readAttendance(db, await upToDate(params), ctx.now())
  );

  route(app, getRollCall, async ({ params, query: { cursor, search } }) => {
    const session = await upToDate(params);
    return readPage(cursor, (slice) =>
      readRollCall(db, session, ctx.now(), { ...slice, search })
    );
  });

  route(
    app,
    markAttendance,
    ({ caller, params: { sessionId, membershipId }, body }) =>
      mark(ctx, caller, sessionId, [{ membershipId, ...body }])
  );

  route(app, saveRollCall, ({ caller, params, body }) =>
    mark(ctx, caller, params.sessionId, body.marks, { answersPrompt: true })
  );

  route(
    app,
    listPastSessions,
    async ({ caller, query: { cursor, seriesId } }) => {
      const where = and(
        eq(sessions.status, 'ended'),
        seriesId ? eq(sessions.seriesId, seriesId) : undefined
      );
      const { rows, nextCursor } = await readPage(cursor, (slice) =>
        readSessions(db, caller, ctx.now(), {
          ...slice,
          where,
          order: desc(sessions.startsAt),
        })
      );
      return { sessions: rows, nextCursor };
    }
  );

  route(app, listMemberAttendance, ({ params, query: { cursor, search } }) =>
    readMembers(db, params.studioId, { where: nameContains(search), cursor })
  );

  route(app, listInactiveMembers, ({ params, query }) =>
    readInactive(db, params.studioId, ctx.now(), query.cursor)
  );

  route(
    app,
    getMemberHistory,
    async ({ params: { studioId, membershipId }, query }) => {
      const where = eq(memberships.id, membershipId);
      const [member] = (await readMembers(db, studioId, { where })).members;
      if (!member) throw new Refusal('not_found');
      const { rows, nextCursor } = await readPage(query.cursor, (slice) =>
        readVisits(db, membershipId, slice)
      );
      return { member, visits: rows, nextCursor };
    }
  );

  route(app, listSeriesFill, async ({ params, query }) => {
    const { rows, nextCursor } = await readPage(query.cursor, (slice) =>
      readSeriesFill(db, params.studioId, ctx.now(), slice)
    );
    return { series: rows, nextCursor };
  });

  route(app, exportAttendance, ({ params, query }) =>
    attendanceCsv(db, params.studioId, query)
  );
}
