import { getActivity, getLeaderboard } from '@gym/core/people/api';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { route } from '../http/route';
import { rulebookOf } from '../rewards/rulebook';
import { readActivity } from './activity';
import { readLeaderboard } from './leaderboard';

export function registerPeople(app: FastifyInstance, ctx: Context): void {
  route(app, getLeaderboard, async ({ caller, query }) => {
    const { timeZone } = await rulebookOf(ctx.db, caller.studioId);
    const request = { ...query, ...caller, timeZone };
    return readLeaderboard(ctx.db, request, ctx.now());
  });
  route(app, getActivity, async ({ caller: { studioId, membershipId } }) => {
    const { timeZone } = await rulebookOf(ctx.db, studioId);
    return {
      weeks: await readActivity(ctx.db, membershipId, timeZone, ctx.now()),
    };
  });
}
