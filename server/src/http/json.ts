import { Refusal } from '@gym/core/api/refusals';
import type { FastifyInstance } from 'fastify';
import type * as z from 'zod';

/** Twice what the largest path holds. */
const MAX_LIST_ITEMS = 5000;

/**
 * zod reports on every item before it looks at a list's length, so a megabyte
 * of empty items would cost seconds and hundreds of megabytes.
 */
function hasTooManyItems(input: unknown): boolean {
  const pending = [input];
  let items = 0;
  while (pending.length > 0) {
    const value = pending.pop();
    if (Array.isArray(value)) items += value.length;
    if (items > MAX_LIST_ITEMS) return true;
    if (typeof value !== 'object' || value === null) continue;
    for (const child of Object.values(value)) {
      if (typeof child === 'object') pending.push(child);
    }
  }
  return false;
}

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
    if (hasTooManyItems(input)) {
      return { error: new Refusal('invalid_input', 'a list is too long') };
    }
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
