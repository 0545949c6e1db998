import * as z from 'zod';

import { signedIn } from '../accounts/schemas';
import { endpoint } from '../api/endpoint';

const provider = z.string().max(40);

/** So that the app contacts a provider only once the person has chosen it. */
export const getProvider = endpoint({
  method: 'GET',
  path: '/auth/social/:provider',
  access: 'public',
  summary: 'Where to sign in with a configured OpenID provider',
  params: z.object({ provider }),
  reply: z.object({
    clientId: z.string(),
    authorizationEndpoint: z.string(),
    tokenEndpoint: z.string(),
  }),
});

/** An ID token works once. One that does not hold is `invalid_code`. */
export const signInWithProvider = endpoint({
  method: 'POST',
  path: '/auth/social',
  access: 'public',
  summary: "Exchange an OpenID provider's ID token for a token",
  body: z.object({
    provider,
    token: z.string().max(16_384),
    nonce: z.string().min(1).max(255),
  }),
  reply: signedIn,
});
