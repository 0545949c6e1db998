import { extname } from 'node:path';

import serveFiles from '@fastify/static';
import { Refusal } from '@gym/core/api/refusals';
import type { FastifyInstance } from 'fastify';

const PAGE = { config: { access: 'public' }, schema: { hide: true } } as const;

// Expo names these after their content, so they never change.
const FINGERPRINTED = /[.-][0-9a-f]{32}[.@]/;

export function registerWebApp(app: FastifyInstance, root: string): void {
  void app.register(async (web) => {
    await web.register(serveFiles, {
      root,
      serve: false,
      preCompressed: true,
      cacheControl: false,
    });
    web.get('/', PAGE, (_request, reply) => reply.redirect('/app/'));
    web.get('/app', PAGE, (_request, reply) => reply.redirect('/app/'));
    web.get<{ Params: { '*': string } }>('/app/*', PAGE, (request, reply) => {
      const path = request.params['*'];
      if (/\0|\.\./.test(path)) throw new Refusal('not_found');
      // A path without an extension is one of the app's screens.
      const file = extname(path) ? path : 'index.html';
      const caching = FINGERPRINTED.test(file)
        ? 'public, max-age=31536000, immutable'
        : 'no-cache';
      return reply
        .header('cache-control', caching)
        .header('vary', 'accept-encoding')
        .sendFile(file);
    });
  });
}
