import type { Access } from '@gym/core/api/endpoint';
import { id } from '@gym/core/api/fields';
import { Refusal } from '@gym/core/api/refusals';
import { hasRole, type Role } from '@gym/core/studios/schemas';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { findBearer } from '../accounts/tokens';
import type { Context } from '../context';
import { createCallBudget } from './callBudget';

export interface UserCaller {
  userId: string;
}

export interface MemberCaller extends UserCaller {
  membershipId: string;
  studioId: string;
  role: Role;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    caller: UserCaller | MemberCaller | null;
  }
}

/** Browsers cannot set a header on a WebSocket, so they send a subprotocol. */
export function tokenOf({ headers }: FastifyRequest): string | undefined {
  return (/^bearer +(\S+)$/i.exec(headers.authorization ?? '') ??
    /^bearer, *(\S+)$/.exec(headers['sec-websocket-protocol'] ?? ''))?.[1];
}

export async function requireUser(
  ctx: Context,
  token: string | undefined
): Promise<UserCaller> {
  const { userId } = await findBearer(ctx, token, null);
  return { userId };
}

function admit(
  { userId, membership }: Awaited<ReturnType<typeof findBearer>>,
  needed: Role
): MemberCaller {
  // To an outsider, a studio is no different from one that does not exist.
  if (!membership) throw new Refusal('not_found');
  if (!hasRole(membership.role, needed)) throw new Refusal('forbidden');
  return { userId, ...membership };
}

/** For calls that learn their studio from a session or a video. */
export async function requireMember(
  ctx: Context,
  token: string | undefined,
  studioId: string,
  needed: Role = 'member'
): Promise<MemberCaller> {
  return admit(await findBearer(ctx, token, studioId), needed);
}

function namedStudio({ params, query }: FastifyRequest): unknown {
  type Named = { studioId?: unknown };
  return (params as Named).studioId ?? (query as Named).studioId;
}

/**
 * Checks every request before its body is read. A route that does not say who
 * may call it needs a signed-in user.
 */
export function guardRoutes(app: FastifyInstance, ctx: Context): void {
  const spendCall = createCallBudget(ctx);
  app.decorateRequest('caller', null);
  app.addHook('onRequest', async (request) => {
    const { access = 'user' } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;

    const named = access === 'user' ? undefined : namedStudio(request);
    const studioId = named ? (id.safeParse(named).data ?? null) : null;
    const bearer = await findBearer(ctx, tokenOf(request), studioId);
    spendCall(bearer.userId);
    if (access === 'user') request.caller = { userId: bearer.userId };
    else if (named) request.caller = admit(bearer, access);
    else throw new Refusal('invalid_input', 'studioId is missing');
  });
}
