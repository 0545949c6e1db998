import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { type DestinationStream, pino } from 'pino';

const MAIL_ADDRESS = /[^\s<>"'(),;:]{1,64}@[^\s<>"'(),;:]+/g;

/**
 * Drizzle puts a query's parameters into its message, and PostgreSQL quotes
 * values in its own. Of those, only the SQL and the error code are kept.
 */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint } = error as { code?: string; constraint?: string };
  let message = error.message.replace(MAIL_ADDRESS, '[address]');
  if (error instanceof DrizzleQueryError) message = error.query;
  if ('severity' in error) message = message.replace(/["“].*/s, '…');

  // The stack begins with the unscrubbed message.
  const frames = error.stack?.replace(error.message, '').match(/^ +at .+$/gm);
  return {
    type: error.constructor.name,
    message,
    code,
    constraint,
    stack: frames?.join('\n'),
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

/** Logs hold no personal data: no IP addresses, URLs, bodies or tokens. */
export function createLog(
  level: string,
  destination?: DestinationStream
): FastifyBaseLogger {
  return pino(
    {
      level,
      base: { pid: process.pid },
      serializers: {
        err: describeError,
        req: (request: FastifyRequest) => ({
          method: request.method,
          route: request.routeOptions.url,
        }),
      },
      hooks: {
        // Given no text, pino would use the error's message as it stands.
        logMethod(args, write) {
          const [first, text] = args;
          if (typeof first === 'string') write.apply(this, args);
          else write.call(this, first, text ?? 'event');
        },
      },
    },
    destination
  );
}
