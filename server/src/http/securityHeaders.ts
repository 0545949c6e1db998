import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

import type { Settings } from '../settings';

const SELF = "'self'";

export function addSecurityHeaders(
  app: FastifyInstance,
  { publicUrl, oidcProviders }: Settings
): void {
  const ours = publicUrl ? [SELF, new URL(publicUrl).origin] : [SELF];
  // A provider's token endpoint may be on another host than its issuer.
  const providers = oidcProviders.flatMap(({ issuer }) => [
    new URL(issuer).origin,
    'https:',
  ]);
  const setHeaders = helmet({
    contentSecurityPolicy: {
      // The defaults upgrade requests to HTTPS, which breaks `demo --lan`.
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        baseUri: [SELF],
        formAction: [SELF],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
        // react-native-web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [...ours, 'data:', 'blob:'],
        mediaSrc: [...ours, 'data:', 'blob:'],
        connectSrc: [...new Set([...ours, ...providers]), 'data:', 'blob:'],
      },
    },
    // A provider's sign-in window reports back through `window.opener`.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    xFrameOptions: { action: 'deny' },
    strictTransportSecurity: publicUrl?.startsWith('https:')
      ? { includeSubDomains: false }
      : false,
  });
  app.addHook('onRequest', (request, reply, done) => {
    // Replies are personal unless their route says otherwise.
    reply.header('cache-control', 'no-store');
    setHeaders(request.raw, reply.raw, () => done());
  });
}
