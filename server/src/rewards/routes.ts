import {
  getBests,
  getHome,
  getLedger,
  getStanding,
  sendCompletions,
} from '@gym/core/rewards/api';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { route } from '../http/route';
import { readBests } from './bests';
import { readHome, readStanding } from './home';
import { readLedger } from './ledgerPage';
import { recordCompletions } from './recordCompletions';

export function registerRewards(app: FastifyInstance, ctx: Context): void {
  route(app, getHome, ({ caller }) =>
    readHome(ctx.db, caller.membershipId, ctx.now())
  );
  route(app, getStanding, ({ caller }) =>
    readStanding(ctx.db, caller.membershipId, ctx.now())
  );
  route(app, sendCompletions, ({ caller, body }) =>
    recordCompletions(ctx.db, caller.membershipId, body.completions, ctx.now())
  );
  route(app, getLedger, ({ caller, query }) =>
    readLedger(ctx.db, caller.membershipId, query.cursor)
  );
  route(app, getBests, async ({ caller }) => ({
    bests: await readBests(ctx.db, caller.membershipId),
  }));
}
