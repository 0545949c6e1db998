import { Refusal } from '@gym/core/api/refusals';
import { createRemoteJWKSet, type JWTVerifyGetKey } from 'jose';
import { LRUCache } from 'lru-cache';
import * as z from 'zod';

import type { Context } from '../context';
import type { OidcProvider } from '../settings';

const TIMEOUT_MS = 5000;
const KEEP_MS = 3_600_000;

export interface Discovered {
  /** As the provider spells it in its tokens. */
  issuer: string;
  authorizationEndpoint: string;
  tokenEndpoint: string;
  keys: JWTVerifyGetKey;
}

const bare = (url: string): string => url.replace(/\/$/, '');

async function discover(configured: string): Promise<Discovered> {
  const reply = await fetch(
    `${bare(configured)}/.well-known/openid-configuration`,
    {
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    }
  );
  const address = z.url({
    protocol: configured.startsWith('https:') ? /^https$/ : /^https?$/,
  });
  const document = z
    .object({
      issuer: z.literal([bare(configured), `${bare(configured)}/`]),
      authorization_endpoint: address,
      token_endpoint: address,
      jwks_uri: address,
    })
    .parse(await reply.json());
  return {
    issuer: document.issuer,
    authorizationEndpoint: document.authorization_endpoint,
    tokenEndpoint: document.token_endpoint,
    keys: createRemoteJWKSet(new URL(document.jwks_uri), {
      timeoutDuration: TIMEOUT_MS,
    }),
  };
}

export function providerDown(ctx: Context, err: unknown): Refusal {
  ctx.log.error({ err }, 'An OpenID provider did not answer as expected');
  return new Refusal('unavailable', 'the provider does not answer');
}

/**
 * Looks providers up by their id in the settings. No address in a request or a
 * token is ever contacted: only a configured issuer, and the keys that it names.
 */
export function providerDirectory(
  ctx: Context
): (id: string) => Promise<(OidcProvider & Discovered) | undefined> {
  const { oidcProviders } = ctx.settings;
  const cache = new LRUCache<string, Discovered>({
    max: oidcProviders.length + 1,
    ttl: KEEP_MS,
    fetchMethod: (issuer) => discover(issuer),
  });
  return async (id) => {
    const provider = oidcProviders.find((candidate) => candidate.id === id);
    if (!provider) return undefined;
    const discovered = await cache
      .forceFetch(provider.issuer)
      .catch((err: unknown) => {
        throw providerDown(ctx, err);
      });
    return { ...provider, ...discovered };
  };
}
