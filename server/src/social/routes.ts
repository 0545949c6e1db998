import { Refusal } from '@gym/core/api/refusals';
import { getProvider, signInWithProvider } from '@gym/core/social/api';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { route } from '../http/route';
import { providerDirectory } from './discovery';
import { signInIdentity } from './identities';
import { redeemIdToken } from './idToken';

export function registerSocial(app: FastifyInstance, ctx: Context): void {
  const findProvider = providerDirectory(ctx);

  route(app, getProvider, async ({ params }) => {
    const provider = await findProvider(params.provider);
    if (!provider) throw new Refusal('not_found');
    return provider;
  });

  route(app, signInWithProvider, async ({ body }) => {
    const provider = await findProvider(body.provider);
    if (!provider) throw new Refusal('invalid_input', 'body.provider: unknown');
    return signInIdentity(ctx, await redeemIdToken(ctx, provider, body));
  });
}
