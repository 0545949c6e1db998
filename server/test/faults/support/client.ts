import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { expect } from 'vitest';
import { WebSocket } from 'ws';

import { aPath } from '../../../../core/test/support/paths';
import { cleanUp } from '../../support/cleanup';
import type { Installation } from './command';

/** Calls over the network, to whichever server `site` has at the time. */
export function clientOf(site: { url: string }, token?: string) {
  async function call(method: string, path: string, body?: object) {
    const isForm = body instanceof FormData;
    const reply = await fetch(site.url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(!isForm && { 'content-type': 'application/json' }),
      },
      body: isForm ? body : body && JSON.stringify(body),
    });
    const text = await reply.text();
    return { status: reply.status, body: text ? JSON.parse(text) : undefined };
  }

  async function ok(...request: Parameters<typeof call>) {
    const { status, body } = await call(...request);
    expect(status, `${request[1]}: ${JSON.stringify(body)}`).toBeLessThan(300);
    return body;
  }

  async function connect() {
    const url = `${site.url.replace('http', 'ws')}/live`;
    const socket = new WebSocket(url, ['bearer', token!]);
    const events: { type: string; code?: string }[] = [];
    socket.on('message', (data) => events.push(JSON.parse(String(data))));
    const closed = new Promise<number>((done) => socket.on('close', done));
    await once(socket, 'open');
    socket.on('error', () => {});
    cleanUp(() => socket.terminate());
    const send = (event: object) => socket.send(JSON.stringify(event));
    return { socket, events, closed, send };
  }

  return { token, call, ok, connect };
}

export async function signUp(site: Installation, displayName = 'Sam') {
  const email = `${randomUUID()}@example.com`;
  await clientOf(site).ok('POST', '/auth/code/request', { email });
  const { token } = await clientOf(site).ok('POST', '/auth/code/verify', {
    email,
    code: site.mail.codeFor(email),
  });
  const client = clientOf(site, token);
  await client.ok('PATCH', '/me', { displayName });
  return { ...client, email };
}

/** A studio with one published path, made through the API. */
export async function openStudio(site: Installation) {
  const admin = await signUp(site, 'Ada');
  const { studio } = await admin.ok('POST', '/studios', {
    name: 'Kraftwerk',
    defaultLocale: 'de',
    timeZone: 'Europe/Berlin',
  });
  const { id, code } = studio;
  const url = `/studios/${id}`;
  const draft = aPath();
  const { path } = await admin.ok('PUT', `${url}/paths/${draft.id}`, draft);

  async function join(name?: string) {
    const person = await signUp(site, name);
    const { membership } = await person.ok('POST', '/studios/join', { code });
    return { ...person, membershipId: membership.id };
  }
  return { id, code, url, admin, path, join };
}

export type Studio = Awaited<ReturnType<typeof openStudio>>;

export function fileForm(bytes: Uint8Array) {
  const form = new FormData();
  form.set('file', new Blob([bytes], { type: 'video/mp4' }), 'clip.mp4');
  return form;
}
