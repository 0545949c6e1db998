import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { users } from '../src/accounts/tables';
import { scratchFolder } from './support/cleanup';
import { startTestServer } from './support/server';

const SCRIPT = `js/index-${'a1'.repeat(16)}.js`;
const webAppDir = await scratchFolder();
await mkdir(join(webAppDir, 'js'));
await writeFile(join(webAppDir, 'index.html'), '<p>page</p>');
await writeFile(join(webAppDir, 'sw.js'), 'worker');
await writeFile(join(webAppDir, SCRIPT), 'script');
await writeFile(join(webAppDir, `${SCRIPT}.gz`), gzipSync('script'));

const { app, call, ctx, db, logs, signUp } = await startTestServer({
  webAppDir,
});
const person = await signUp();

describe('refusals', () => {
  const send = (method, url, payload, type = 'application/json') =>
    app.inject({
      method,
      url,
      payload,
      headers: {
        authorization: `Bearer ${person.token}`,
        'content-type': type,
      },
    });

  test.each([
    ['broken JSON', '{"displayName":', 400, 'invalid_input'],
    ['no body', '', 400, 'invalid_input'],
    ['a NUL in a name', '{"displayName":"a\\u0000"}', 400, 'invalid_input'],
    ['a prototype', '{"__proto__":{"a":1}}', 400, 'invalid_input'],
    ['over 1 MB', `"${'x'.repeat(1024 * 1024)}"`, 413, 'too_large'],
  ])('%s', async (_name, payload, status, code) => {
    const reply = await send('PATCH', '/me', payload);
    expect(reply.statusCode).toBe(status);
    expect(reply.json()).toEqual({ code, message: expect.any(String) });
  });

  test('another content type, an unknown path, a malformed one', async () => {
    const form = await send('PATCH', '/me', 'a=b', 'text/plain');
    expect(form.json().code).toBe('invalid_input');
    expect((await call(null, 'GET', '/nothing')).body.code).toBe('not_found');
    expect((await call(null, 'GET', '/app/%zz')).body.code).toBe(
      'invalid_input'
    );
  });

  test('a call without a body may still declare JSON', async () => {
    const { token } = await signUp();
    const reply = await app.inject({
      method: 'POST',
      url: '/auth/sign-out',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
      },
    });
    expect(reply.statusCode).toBe(204);
  });
});

test('a failed query is logged without its values', async () => {
  const email = person.email;
  for (const query of [
    db.insert(users).values({
      id: crypto.randomUUID(),
      email,
      displayName: 'Zoë',
      createdAt: new Date(),
    }),
    db.execute(sql`select ${'Zoë\n    at home'}::uuid`),
  ]) {
    await query.catch((err) => {
      ctx.log.error({ err });
      ctx.log.error(err);
    });
  }
  const logged = logs.join();
  expect(logged).toContain('users_email_unique');
  expect(logged).toContain('22P02');
  for (const personal of [email, 'Zoë', 'at home', person.token, '127.0.0.1']) {
    expect(logged).not.toContain(personal);
  }
});

test('OpenAPI describes every call, with its schemas', async () => {
  const { paths } = (await call(null, 'GET', '/openapi.json')).body;
  for (const { method, path, body, reply } of app.endpoints) {
    const operation =
      paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    if (body) expect(operation.requestBody, path).toBeDefined();
    if (reply) expect(operation.responses[200].content, path).toBeDefined();
  }
});

describe('the web app', () => {
  test("the root leads to it, and a screen's address gets the page", async () => {
    expect((await app.inject('/')).headers.location).toBe('/app/');
    for (const url of ['/app/', '/app/join/ABC234']) {
      expect((await app.inject(url)).body).toBe('<p>page</p>');
    }
  });

  test.each([
    '/app/js/of-an-old-release.js',
    '/app/%2e%2e%2fsecret.txt',
    '/app/a%00.js',
  ])('%s is not found, and that is not cached', async (url) => {
    const { statusCode, headers } = await app.inject(url);
    expect(statusCode).toBe(404);
    expect(headers['cache-control']).toBe('no-store');
  });

  test('scripts come compressed and for good; a new release shows at once', async () => {
    const script = await app.inject({
      url: `/app/${SCRIPT}`,
      headers: { 'accept-encoding': 'gzip' },
    });
    expect(script.headers).toMatchObject({
      'content-encoding': 'gzip',
      'content-type': expect.stringContaining('javascript'),
      'cache-control': expect.stringContaining('immutable'),
      vary: expect.stringMatching(/accept-encoding/i),
    });
    for (const url of ['/app/', '/app/sw.js']) {
      expect((await app.inject(url)).headers['cache-control']).toBe('no-cache');
    }
  });
});

describe('security headers', () => {
  test('over plain HTTP nothing asks for HTTPS or reaches another host', async () => {
    const { headers } = await app.inject('/app/');
    expect(headers['x-content-type-options']).toBe('nosniff');
    expect(headers['strict-transport-security']).toBeUndefined();
    expect(headers['content-security-policy']).toContain("default-src 'self'");
    expect(headers['content-security-policy']).not.toMatch(/upgrade|http/);
  });

  test('with HTTPS and a provider, both are accounted for', async () => {
    const issuer = 'https://id.example/realms/gym';
    const { app } = await startTestServer({
      webAppDir,
      settings: {
        publicUrl: 'https://gym.example',
        oidcProviders: [{ id: 'club', name: 'Club', issuer, clientId: 'app' }],
      },
    });
    const { headers } = await app.inject('/app/');
    expect(headers['strict-transport-security']).toContain('max-age');
    expect(headers['content-security-policy']).toMatch(
      /connect-src[^;]* https:\/\/id\.example /
    );
  });
});
