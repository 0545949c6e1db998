import { deleteMe, exportMe, listHandovers } from '@gym/core/privacy/api';
import type { FastifyInstance } from 'fastify';

import { HOUR_MS, spendAttempt } from '../accounts/attempts';
import type { Context } from '../context';
import { route } from '../http/route';
import { requestDeletion } from './deletion';
import { personalData } from './personalData';
import { handoversOf } from './succession';

/** An export reads a whole history, unlike any other call. */
const EXPORTS_PER_USER = { max: 10, windowMs: HOUR_MS };

export function registerPrivacy(app: FastifyInstance, ctx: Context): void {
  route(app, listHandovers, async ({ caller }) => ({
    handovers: await handoversOf(ctx.db, caller.userId),
  }));

  route(app, deleteMe, ({ caller, query }) =>
    requestDeletion(ctx, caller.userId, query.successorIds?.split(',') ?? [])
  );

  route(app, exportMe, async ({ caller: { userId }, reply }) => {
    await spendAttempt(ctx, [{ key: `export ${userId}`, ...EXPORTS_PER_USER }]);
    const data = await personalData(ctx.db, userId);
    const exportedAt = new Date(ctx.now());
    return reply
      .type('application/json')
      .header('content-disposition', 'attachment; filename="my-data.json"')
      .send(JSON.stringify({ exportedAt, ...data }, null, 2));
  });
}
