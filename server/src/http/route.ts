import type {
  Endpoint,
  ParsedRequestOf,
  ReplyOf,
} from '@gym/core/api/endpoint';
import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  RouteShorthandOptions,
} from 'fastify';

import type { MemberCaller, UserCaller } from './access';
import { refusalBody } from './refusals';

declare module 'fastify' {
  interface FastifyInstance {
    /** Every call registered through `route`. */
    endpoints: Endpoint[];
  }
}

type CallerOf<E extends Endpoint> = E['access'] extends 'public'
  ? null
  : E['access'] extends 'user'
    ? UserCaller
    : MemberCaller;

export type Call<E extends Endpoint> = ParsedRequestOf<E> & {
  caller: CallerOf<E>;
  request: FastifyRequest;
  reply: FastifyReply;
};

type Handler<E extends Endpoint> = (
  call: Call<E>
) => ReplyOf<E> extends undefined ? unknown : ReplyOf<E> | Promise<ReplyOf<E>>;

/**
 * Serves an endpoint. The reply is cut down to its schema. Without one the
 * answer is 204, unless the handler returns `reply.send(...)`.
 */
export function route<E extends Endpoint>(
  app: FastifyInstance,
  endpoint: E,
  handler: Handler<E>,
  options: RouteShorthandOptions = {}
): void {
  const { access, params, query, body, reply: replySchema } = endpoint;
  app.endpoints.push(endpoint);
  app.route({
    ...options,
    method: endpoint.method,
    url: endpoint.path,
    config: { ...options.config, access },
    schema: {
      summary: endpoint.summary,
      description: `Access: ${access}`,
      security: access === 'public' ? [] : [{ bearer: [] }],
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      response: {
        ...(replySchema && { 200: replySchema }),
        '4xx': refusalBody,
      },
      ...options.schema,
    },
    handler: async (request, reply) => {
      const result = await handler({
        params: request.params,
        query: request.query,
        body: request.body,
        caller: request.caller,
        request,
        reply,
      } as unknown as Call<E>);
      if (replySchema) return result;
      return reply.raw.headersSent || reply.raw.destroyed
        ? reply
        : reply.code(204).send();
    },
  });
}
