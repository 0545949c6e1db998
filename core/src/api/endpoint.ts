import type * as z from 'zod';

/**
 * Who may call. The studio roles are minimums, checked against the studio in
 * the `studioId` parameter (of the path, else of the query).
 */
export type Access = 'public' | 'user' | 'member' | 'trainer' | 'admin';

/** One HTTP call, declared once for the server's route and the app's client. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: Access;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Absent: the reply is 204, or is not JSON. */
  reply?: z.ZodType;
}

type Part = 'params' | 'query' | 'body';

/** What a caller passes. */
export type RequestOf<E extends Endpoint> = {
  [P in Part & keyof E]: z.input<E[P]>;
};

/** What a handler gets, after validation. */
export type ParsedRequestOf<E extends Endpoint> = {
  [P in Part & keyof E]: z.output<E[P]>;
};

export type ReplyOf<E extends Endpoint> = E extends { reply: z.ZodType }
  ? z.output<E['reply']>
  : undefined;

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}
