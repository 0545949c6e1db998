import websocket from '@fastify/websocket';
import { LIMITS } from '@gym/core/api/limits';
import { Refusal } from '@gym/core/api/refusals';
import { LIVE_PROTOCOLS } from '@gym/core/sessions/events';
import Fastify, { type FastifyInstance, LogController } from 'fastify';

import { registerAccounts } from './accounts/routes';
import { registerBadges } from './badges/routes';
import type { Context } from './context';
import { guardRoutes } from './http/access';
import { speakJson } from './http/json';
import { refuse } from './http/refusals';
import { addSecurityHeaders } from './http/securityHeaders';
import { registerService } from './http/service';
import { registerWebApp } from './http/webApp';
import { registerLibrary } from './library/routes';
import { registerMedia } from './media/routes';
import { registerMembers } from './members/routes';
import { WEB_APP_DIR } from './packageFiles';
import { registerPaths } from './paths/routes';
import { registerPeople } from './people/routes';
import { registerPrivacy } from './privacy/routes';
import { registerRewards } from './rewards/routes';
import { registerSessions } from './sessions/routes';
import { registerShop } from './shop/routes';
import { registerSocial } from './social/routes';
import { registerStudios } from './studios/routes';
import { registerTuning } from './tuning/routes';

type Subject = (app: FastifyInstance, ctx: Context) => void | Promise<void>;

const SUBJECTS: Subject[] = [
  registerAccounts,
  registerSocial,
  registerStudios,
  registerPaths,
  registerLibrary,
  registerRewards,
  registerTuning,
  registerBadges,
  registerMembers,
  registerShop,
  registerSessions,
  registerMedia,
  registerPeople,
  registerPrivacy,
];

/** The whole server, ready but not listening. */
export async function buildApp(
  ctx: Context,
  webAppDir = WEB_APP_DIR
): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: ctx.log,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.jsonBodyBytes,
    trustProxy: ctx.settings.trustProxy,
    frameworkErrors: refuse,
  });
  app.decorate('endpoints', []);
  app.setErrorHandler(refuse);
  app.setNotFoundHandler((request, reply) =>
    refuse(new Refusal('not_found'), request, reply)
  );
  speakJson(app);

  // Before the guard, or the socket of a refused handshake would stay open.
  await app.register(websocket, {
    errorHandler(err, socket) {
      // A bad frame is the sender's fault, and ws has closed the socket for it.
      if ('code' in err && String(err.code).startsWith('WS_ERR_')) return;
      ctx.log.error({ err }, 'A socket failed');
      socket.terminate();
    },
    options: {
      maxPayload: LIMITS.socketMessageBytes,
      handleProtocols: (offered) =>
        Object.values(LIVE_PROTOCOLS).find((name) => offered.has(name)) ??
        false,
    },
  });
  addSecurityHeaders(app, ctx.settings);
  guardRoutes(app, ctx);

  await registerService(app, ctx);
  registerWebApp(app, webAppDir);
  for (const register of SUBJECTS) {
    // Each in its own scope, so that a plugin or parser stays with its subject.
    void app.register(async (scope) => register(scope, ctx));
  }
  await app.ready();
  return app;
}
