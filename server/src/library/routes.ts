import {
  addMovements,
  lookUpMovements,
  searchMovements,
  updateMovement,
} from '@gym/core/library/api';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { route } from '../http/route';
import {
  addToLibrary,
  changeMovement,
  findByNames,
  searchLibrary,
} from './movements';

export function registerLibrary(app: FastifyInstance, ctx: Context): void {
  route(app, searchMovements, ({ params, query }) =>
    searchLibrary(ctx.db, params.studioId, query)
  );
  route(app, lookUpMovements, async ({ params, body }) => ({
    movements: await findByNames(ctx.db, params.studioId, body.names),
  }));
  route(app, addMovements, async ({ params, body }) => ({
    movements: await addToLibrary(ctx.db, params.studioId, body.movements),
  }));
  route(app, updateMovement, async ({ params, body }) => ({
    movement: await changeMovement(ctx.db, params, body),
  }));
}
