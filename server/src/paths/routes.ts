import { Refusal } from '@gym/core/api/refusals';
import { deletePath, savePath } from '@gym/core/paths/api';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { route } from '../http/route';
import { removePath, writePath } from './writePath';

export function registerPaths(app: FastifyInstance, ctx: Context): void {
  route(app, savePath, async ({ params, body }) => {
    if (body.id !== params.pathId) {
      throw new Refusal('invalid_input', 'body.id: differs from the address');
    }
    return { path: await writePath(ctx.db, params.studioId, body) };
  });
  route(app, deletePath, ({ params }) =>
    removePath(ctx.db, params.studioId, params.pathId)
  );
}
