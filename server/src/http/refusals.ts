import { Refusal, REFUSAL_STATUS } from '@gym/core/api/refusals';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';

import { isDatabaseDown } from '../db/errors';

const MESSAGE_CHARS = 300;

export const refusalBody = z.object({ code: z.string(), message: z.string() });

/** What a caller is told about an error. Never its own message, if unforeseen. */
export function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (isDatabaseDown(error)) {
    return new Refusal('unavailable', 'the database does not answer');
  }
  const { statusCode = 500, message } = (error ?? {}) as FastifyError;
  if (statusCode >= 500) return new Refusal('internal');
  if (statusCode === 404) return new Refusal('not_found');
  if (statusCode === 413) return new Refusal('too_large');
  return new Refusal('invalid_input', message.slice(0, MESSAGE_CHARS));
}

export function refuse(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply
): FastifyReply {
  const { code, message } = toRefusal(error);
  const status = REFUSAL_STATUS[code];
  if (status >= 500) request.log.error({ err: error, req: request }, message);
  return reply
    .code(status)
    .header('cache-control', 'no-store')
    .type('application/json; charset=utf-8')
    .send({ code, message });
}
