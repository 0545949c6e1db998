import swagger from '@fastify/swagger';
import { endpoint } from '@gym/core/api/endpoint';
import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';

import { version } from '../../../package.json';
import type { Context } from '../context';
import { route } from './route';

const getHealth = endpoint({
  method: 'GET',
  path: '/health',
  access: 'public',
  summary: 'Succeeds when the database answers',
  reply: z.object({ status: z.literal('ok') }),
});

/** The calls about the server itself. OpenAPI lists the routes added after. */
export async function registerService(
  app: FastifyInstance,
  ctx: Context
): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Gym Gamification', version },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: jsonSchemaTransform,
  });
  app.get(
    '/openapi.json',
    { config: { access: 'public' }, schema: { hide: true } },
    async () => app.swagger()
  );

  route(app, getHealth, async () => {
    await ctx.db.execute(sql`select 1`);
    return { status: 'ok' as const };
  });
}
