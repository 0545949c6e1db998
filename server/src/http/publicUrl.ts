import type { FastifyRequest } from 'fastify';

import type { Context } from '../context';

/** PUBLIC_URL, else the address under which this caller reached the server. */
export function publicUrlOf(ctx: Context, request: FastifyRequest): string {
  return ctx.settings.publicUrl ?? `${request.protocol}://${request.host}`;
}
