import { Refusal } from '@gym/core/api/refusals';
import {
  getPath,
  getPathReach,
  listPaths,
  orderPaths,
} from '@gym/core/builder/api';
import { deletePath, savePath } from '@gym/core/paths/api';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { route } from '../http/route';
import {
  putPathsInOrder,
  readPath,
  readReach,
  summarisePaths,
} from './overview';
import { removePath, writePath } from './writePath';

export function registerPaths(app: FastifyInstance, ctx: Context): void {
  route(app, listPaths, async ({ params }) => ({
    paths: await summarisePaths(ctx.db, params.studioId),
  }));
  route(app, getPath, async ({ params }) => ({
    path: await readPath(ctx.db, params.studioId, params.pathId),
  }));
  route(app, getPathReach, ({ params }) =>
    readReach(ctx.db, params.studioId, params.pathId)
  );
  route(app, orderPaths, ({ params, body }) =>
    putPathsInOrder(ctx.db, params.studioId, body.pathIds)
  );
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
