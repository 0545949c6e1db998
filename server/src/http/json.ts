import { Refusal } from '@gym/core/api/refusals';
import type { FastifyInstance } from 'fastify';
import type * as z from 'zod';

/** Requests and replies both pass through their endpoint's zod schemas. */
export function speakJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    // Many clients declare JSON on every call, also on those without a body.
    (request, text, done) =>
      text === '' ? done(null, undefined) : void parse(request, text, done)
  );

  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input) => {
    const { data, error } = schema.safeParse(input);
    const [issue] = error?.issues ?? [];
    if (!issue) return { value: data };
    const field = [httpPart, ...issue.path].join('.');
    const message = `${field}: ${issue.message}`;
    return { error: new Refusal('invalid_input', message) };
  });

  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (reply) =>
        JSON.stringify(schema.parse(reply))
  );
}
