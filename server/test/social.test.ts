import { randomUUID } from 'node:crypto';

import { getMe, getSignInOptions } from '@gym/core/accounts/api';
import { getProvider, signInWithProvider } from '@gym/core/social/api';
import { eq } from 'drizzle-orm';
import {
  decodeJwt,
  decodeProtectedHeader,
  generateKeyPair,
  SignJWT,
  UnsecuredJWT,
} from 'jose';
import { OAuth2Server } from 'oauth2-mock-server';
import { expect, onTestFinished, test, vi } from 'vitest';

import { users } from '../src/accounts/tables';
import { cleanUp } from './support/cleanup';
import { startTestServer } from './support/server';

async function startProvider(id: string) {
  const mock = new OAuth2Server();
  await mock.issuer.keys.generate('RS256');
  await mock.start(0, '127.0.0.1');
  cleanUp(() => mock.listening && mock.stop());
  const { port } = mock.address();
  const issuer = (mock.issuer.url = `http://127.0.0.1:${port}`);
  return {
    mock,
    port,
    setting: { id, name: `${id} ID`, issuer, clientId: 'gym' },
  };
}

const club = await startProvider('club');
const city = await startProvider('city');
const server = await startTestServer({
  settings: { oidcProviders: [club.setting, city.setting] },
});
const nowSec = server.clock.now() / 1000;
const nonce = 'made-by-the-app';
const REFUSED = { status: 400, code: 'invalid_code' };

function idToken(claims: object = {}, from = club) {
  return from.mock.issuer.buildToken({
    scopesOrTransform(_header, payload) {
      const times = { iat: nowSec, nbf: nowSec, exp: nowSec + 300 };
      Object.assign(
        payload,
        times,
        { sub: randomUUID(), jti: randomUUID(), aud: 'gym', nonce },
        claims
      );
    },
  });
}

const present = (token: string, provider = 'club', to = server) =>
  to.api(null, signInWithProvider, { body: { provider, token, nonce } });

async function userIdOf(claims: object, from = club) {
  return (await present(await idToken(claims, from), from.setting.id)).user.id;
}

test('the sign-in screen learns the providers, and where to go for one', async () => {
  expect((await server.api(null, getSignInOptions)).providers).toEqual([
    { id: 'club', name: 'club ID' },
    { id: 'city', name: 'city ID' },
  ]);
  expect(
    await server.api(null, getProvider, { params: { provider: 'club' } })
  ).toEqual({
    clientId: 'gym',
    authorizationEndpoint: `${club.setting.issuer}/authorize`,
    tokenEndpoint: `${club.setting.issuer}/token`,
  });
});

test('a new person is signed in, and still has to choose a name', async () => {
  const { token, user } = await present(await idToken({ name: 'Full Name' }));
  expect((await server.api(token, getMe)).user).toEqual({
    id: user.id,
    displayName: null,
    locale: null,
  });
});

test('a person is their issuer and subject, whatever becomes of their address', async () => {
  const sub = randomUUID();
  const someoneElse = await server.signUp();
  const first = await userIdOf({ sub });
  expect(
    await userIdOf({ sub, email: someoneElse.email, email_verified: true })
  ).toBe(first);
  expect(await userIdOf({ sub }, city)).not.toBe(first);
});

test.each([
  [true, true],
  ['true', true],
  [false, false],
  ['false', false],
  [undefined, false],
])(
  'email_verified %j links to the account with that address: %s',
  async (email_verified, links) => {
    const { email, userId } = await server.signUp();
    const found = await userIdOf({
      email: email.toUpperCase(),
      email_verified,
    });
    expect(found === userId).toBe(links);
  }
);

test('an address that nobody vouched for is not reserved either', async () => {
  const email = 'later@example.com';
  await userIdOf({ email, email_verified: false });
  expect(await server.db.$count(users, eq(users.email, email))).toBe(0);
});

test.each([
  ['another audience', { aud: 'another-app' }],
  [
    'another authorised party',
    { aud: ['gym', 'another-app'], azp: 'another-app' },
  ],
  ['another issuer', { iss: city.setting.issuer }],
  ['an expiry in the past', { iat: nowSec - 360, exp: nowSec - 60 }],
  ['no expiry', { exp: undefined }],
  ['another nonce', { nonce: 'another' }],
  ['no nonce', { nonce: undefined }],
  ['no subject', { sub: undefined }],
])('a token with %s is refused', async (_name, claims) => {
  await expect(present(await idToken(claims))).rejects.toMatchObject(REFUSED);
});

test('a token that the provider did not sign is refused', async () => {
  const real = await idToken();
  const { kid } = decodeProtectedHeader(real);
  const claims = decodeJwt(real);
  const { privateKey } = await generateKeyPair('RS256');
  for (const token of [
    'no token at all',
    new UnsecuredJWT(claims).encode(),
    await new SignJWT(claims)
      .setProtectedHeader({ alg: 'RS256', kid })
      .sign(privateKey),
    await new SignJWT(claims)
      .setProtectedHeader({ alg: 'HS256', kid })
      .sign(Buffer.from('gym')),
    await idToken({ iss: club.setting.issuer }, city),
  ]) {
    await expect(present(token)).rejects.toMatchObject(REFUSED);
  }
});

test('a token works once', async () => {
  const token = await idToken();
  await present(token);
  await expect(present(token)).rejects.toMatchObject(REFUSED);
});

test('an issuer that is not configured is never contacted', async () => {
  const stranger = await startProvider('stranger');
  const token = await idToken({}, stranger);
  const fetched = vi.spyOn(globalThis, 'fetch');
  onTestFinished(() => fetched.mockRestore());
  await expect(present(token)).rejects.toMatchObject(REFUSED);
  await expect(present(token, 'stranger')).rejects.toMatchObject({
    code: 'invalid_input',
  });
  expect(fetched.mock.calls.join()).not.toContain(stranger.setting.issuer);
});

test('signing in after "Delete my data" makes a new account', async () => {
  const claims = {
    sub: randomUUID(),
    email: 'gone@example.com',
    email_verified: true,
  };
  const { user } = await present(await idToken(claims));
  await server.db
    .update(users)
    .set({ email: null, deletionRequestedAt: new Date(server.clock.now()) })
    .where(eq(users.id, user.id));
  const second = await userIdOf(claims);
  expect(second).not.toBe(user.id);
  expect(await userIdOf(claims)).toBe(second);
});

test('a provider that is down is told from a bad token, and is asked again', async () => {
  const flaky = await startProvider('flaky');
  const own = await startTestServer({
    settings: { oidcProviders: [flaky.setting] },
  });
  const token = await idToken({}, flaky);
  await flaky.mock.stop();
  await expect(present(token, 'flaky', own)).rejects.toMatchObject({
    code: 'unavailable',
  });
  await flaky.mock.start(flaky.port, '127.0.0.1');
  flaky.mock.issuer.url = flaky.setting.issuer;
  expect((await present(token, 'flaky', own)).token).toBeTruthy();
});
