import { Refusal } from '@gym/core/api/refusals';
import { CLOSE_UNAUTHENTICATED, LIVE_PATH } from '@gym/core/sessions/events';
import {
  createWallLink,
  getWallLink,
  revokeWallLink,
  WALL_PAGE,
} from '@gym/core/sessions/wallApi';
import { toIso } from '@gym/core/time/days';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Context } from '../context';
import { requireUser, tokenOf } from '../http/access';
import { publicUrlOf } from '../http/publicUrl';
import { route } from '../http/route';
import { repeat } from '../repeat';
import type { Join } from '../sessions/door';
import { Hub } from './hub';
import { CLOSE_OVER_LIMIT, type Line, Peer } from './peer';
import { LIVE_CHANNEL, type Signal } from './signals';
import { createVenue, type Venue, Visitor } from './visitor';
import {
  dropWallLink,
  findWallLink,
  replaceWallLink,
  type WallLink,
  wallLinkOf,
} from './wallLink';

const ROUND_MS = 30_000;
const SOCKETS_PER_PERSON = 20;
const SCREENS_PER_STUDIO = 50;

function wallTokenOf({ headers }: FastifyRequest): string | undefined {
  return /^wall, *(\S+)$/.exec(headers['sec-websocket-protocol'] ?? '')?.[1];
}

function seatPerson(
  venue: Venue,
  line: Line,
  request: FastifyRequest,
  userId: string
): void {
  const visitor = new Visitor(venue, line, tokenOf(request), userId);
  const open = venue.hub.socketsOf(userId).filter(([peer]) => peer.isOpen);
  // The oldest is most likely one that a phone lost without saying so.
  if (open.length >= SOCKETS_PER_PERSON) open[0]?.[0].close(CLOSE_OVER_LIMIT);
  venue.hub.add(visitor.peer, visitor);
}

function seatScreen(
  { ctx, hub }: Venue,
  line: Line,
  request: FastifyRequest,
  link: WallLink
): void {
  const { studioId, tokenHash } = link;
  const audience = hub.audienceOf(studioId);
  if (audience.screenCount >= SCREENS_PER_STUDIO)
    return line.socket.close(CLOSE_OVER_LIMIT);

  const peer = new Peer(ctx, line, () =>
    Promise.reject(new Refusal('forbidden', 'a wall screen only watches'))
  );
  hub.add(peer, { userId: null, studioIds: new Set([studioId]) });
  audience.addScreen(peer, { tokenHash, publicUrl: publicUrlOf(ctx, request) });
}

function registerSocket(app: FastifyInstance, venue: Venue): void {
  const { ctx } = venue;
  const wallLinks = new WeakMap<FastifyRequest, WallLink | undefined>();
  app.get(
    LIVE_PATH,
    {
      websocket: true,
      schema: { hide: true },
      // Checked below instead, since a wall screen is no user.
      config: { access: 'public' },
      preValidation: async (request) => {
        const wallToken = wallTokenOf(request);
        if (wallToken)
          wallLinks.set(request, await findWallLink(ctx.db, wallToken));
        else request.caller = await requireUser(ctx, tokenOf(request));
      },
    },
    (socket, request) => {
      const line = { socket, transport: request.raw.socket };
      const link = wallLinks.get(request);
      if (request.caller)
        seatPerson(venue, line, request, request.caller.userId);
      else if (link) seatScreen(venue, line, request, link);
      // A browser can read a close code, but not why a handshake failed.
      else socket.close(CLOSE_UNAUTHENTICATED);
    }
  );
}

function registerWallLink(app: FastifyInstance, ctx: Context): void {
  route(app, getWallLink, async ({ params }) => {
    const link = await wallLinkOf(ctx.db, params.studioId);
    return { createdAt: link?.createdAt.toISOString() ?? null };
  });

  route(app, createWallLink, async ({ params, request }) => {
    const now = ctx.now();
    const token = await replaceWallLink(ctx.db, params.studioId, now);
    return {
      url: `${publicUrlOf(ctx, request)}${WALL_PAGE}#${token}`,
      token,
      createdAt: toIso(now),
    };
  });

  route(app, revokeWallLink, ({ params }) =>
    dropWallLink(ctx.db, params.studioId)
  );
}

export async function registerLive(
  app: FastifyInstance,
  ctx: Context,
  join: Join
): Promise<void> {
  const hub = new Hub(ctx);
  const unlisten = await ctx.listen(
    LIVE_CHANNEL,
    (payload) => hub.hear(JSON.parse(payload) as Signal),
    () => void hub.recover()
  );
  const stopRounds = repeat(ROUND_MS, () => hub.makeRound());
  app.addHook('onClose', async () => {
    hub.stop();
    await stopRounds();
    await unlisten();
  });

  registerSocket(app, createVenue(ctx, hub, join));
  registerWallLink(app, ctx);
}
