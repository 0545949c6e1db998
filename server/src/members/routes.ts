import {
  adjustBalance,
  changeRole,
  getMember,
  getMemberLedger,
  listMembers,
  reinstateMember,
  removeMember,
} from '@gym/core/members/api';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { route } from '../http/route';
import { readLedger } from '../rewards/ledgerPage';
import { nameContains } from '../sessions/names';
import { readPage } from '../sessions/paging';
import { adjust } from './adjust';
import { changeRights } from './rights';
import { findMember, readDetails, readMembers } from './roster';

export function registerMembers(app: FastifyInstance, ctx: Context): void {
  route(app, listMembers, async ({ caller, query }) => {
    const { rows, nextCursor } = await readPage(query.cursor, (slice) =>
      readMembers(ctx.db, caller.studioId, nameContains(query.search), slice)
    );
    return { members: rows, nextCursor };
  });
  route(app, getMember, ({ params }) => readDetails(ctx.db, params, ctx.now()));
  route(app, getMemberLedger, async ({ params, query }) => {
    const member = await findMember(ctx.db, params);
    return readLedger(ctx.db, member.id, query.cursor);
  });
  route(app, changeRole, async ({ params, body }) => ({
    membership: await changeRights(ctx.db, params, { role: body.role }),
  }));
  route(app, removeMember, async ({ params }) => {
    await changeRights(ctx.db, params, { active: false });
  });
  route(app, reinstateMember, async ({ params }) => ({
    membership: await changeRights(ctx.db, params, { active: true }),
  }));
  route(app, adjustBalance, async ({ params, body }) => ({
    membership: await adjust(ctx.db, params, body, ctx.now()),
  }));
}
