import { randomUUID } from 'node:crypto';

import { hasRole, ROLES } from '@gym/core/studios/schemas';
import { eq } from 'drizzle-orm';
import Fastify from 'fastify';
import { expect, test } from 'vitest';

import { guardRoutes } from '../src/http/access';
import { refuse } from '../src/http/refusals';
import { memberships } from '../src/studios/tables';
import { MINUTE } from './support/clock';
import { startTestServer } from './support/server';

const { app, call, ctx, db, newStudio } = await startTestServer();
const studio = await newStudio();
const { admin: outsider } = await newStudio();
const removed = await studio.join('Rex', 'admin');
await db
  .update(memberships)
  .set({ active: false })
  .where(eq(memberships.id, removed.membershipId));

const closed = app.endpoints.filter(({ access }) => access !== 'public');

async function codeFor(who, { method, path }) {
  const url = path
    .replace(':studioId', studio.id)
    .replace(/:\w+/g, randomUUID());
  const { body } = await call(who, method, `${url}?studioId=${studio.id}`);
  return body.code;
}

test.each(closed)('$method $path needs: $access', async (endpoint) => {
  expect(await codeFor(null, endpoint)).toBe('unauthenticated');
  expect(await codeFor('made-up', endpoint)).toBe('unauthenticated');
  const { access } = endpoint;
  if (access === 'user' || access === 'public') return;

  expect(await codeFor(outsider, endpoint)).toBe('not_found');
  expect(await codeFor(removed, endpoint)).toBe('not_found');
  for (const role of ROLES.filter((held) => !hasRole(held, access))) {
    expect(await codeFor(studio[role], endpoint)).toBe('forbidden');
  }
});

test('everything under a studio asks for a role in it', () => {
  const unguarded = app.endpoints.filter(
    ({ path, access }) =>
      path.includes(':studioId') && ['public', 'user'].includes(access)
  );
  expect(unguarded).toEqual([]);
});

test('a route that says nothing about access is closed', async () => {
  const bare = Fastify().setErrorHandler(refuse);
  guardRoutes(bare, ctx);
  bare.get('/forgotten', () => 'secret');
  expect((await bare.inject('/forgotten')).statusCode).toBe(401);
});

test("a stranger's body is never parsed", async () => {
  const reply = await app.inject({
    method: 'PATCH',
    url: '/me',
    headers: { 'content-type': 'application/json' },
    payload: '{broken',
  });
  expect(reply.statusCode).toBe(401);
});

test('each user has their own calls per minute', async () => {
  const { call, clock, signUp } = await startTestServer({
    settings: { rateLimitPerMin: 3 },
  });
  const [busy, calm] = [await signUp(), await signUp()];
  const status = async (who) => (await call(who, 'GET', '/me')).status;

  for (let n = 0; n < 3; n++) expect(await status(busy)).toBe(200);
  expect(await status(busy)).toBe(429);
  expect(await status(calm)).toBe(200);
  clock.advance(MINUTE);
  expect(await status(busy)).toBe(200);
});
