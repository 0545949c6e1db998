import type { ReplyOf } from '@gym/core/api/endpoint';
import { type getProvider, signInWithProvider } from '@gym/core/social/api';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';

import { signIn } from '../../store/accountActions';
import { newId } from '../../utils/newId';
import { call } from '../api/call';
import { returnAddress } from './returnAddress';

/** OpenID Connect's code flow with PKCE. Does nothing if the person backs out. */
export async function signInAt(
  provider: string,
  { clientId, ...endpoints }: ReplyOf<typeof getProvider>
): Promise<void> {
  const nonce = newId();
  const client = { clientId, redirectUri: returnAddress() };
  const request = new AuthRequest({
    ...client,
    scopes: ['openid', 'email'],
    extraParams: { nonce },
  });
  const result = await request.promptAsync(endpoints);
  if (result.type === 'error') throw result.error;
  if (result.type !== 'success') return;

  const { idToken = '' } = await exchangeCodeAsync(
    {
      ...client,
      code: result.params.code ?? '',
      extraParams: { code_verifier: request.codeVerifier ?? '' },
    },
    endpoints
  );
  await signIn(
    await call(signInWithProvider, {
      body: { provider, token: idToken, nonce },
    })
  );
}
