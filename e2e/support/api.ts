import { randomUUID } from 'node:crypto';

import { updateMe, verifyCode } from '@gym/core/accounts/api';
import type { Endpoint, ReplyOf, RequestOf } from '@gym/core/api/endpoint';
import { type RequestParts, requestPath } from '@gym/core/api/requestPath';
import { createStudio, joinStudio } from '@gym/core/studios/api';

export type Api = ReturnType<typeof apiAt>;
export type Person = Awaited<ReturnType<Api['signIn']>>;
export type Member = Awaited<ReturnType<Api['newMember']>>;
export type Owner = Awaited<ReturnType<Api['newStudio']>>;

/** Sets the scene for a test through the server's own calls. */
export function apiAt(url: string) {
  async function call<E extends Endpoint>(
    person: { token: string } | null,
    endpoint: E,
    input: RequestOf<E>
  ): Promise<ReplyOf<E>> {
    const { body } = input as RequestParts;
    const response = await fetch(url + requestPath(endpoint, input), {
      method: endpoint.method,
      headers: {
        ...(person && { authorization: `Bearer ${person.token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    if (!response.ok)
      throw new Error(`${endpoint.path}: ${await response.text()}`);
    return (endpoint.reply && (await response.json())) as ReplyOf<E>;
  }

  async function signIn(email: string) {
    return {
      email,
      ...(await call(null, verifyCode, { body: { email, code: '000000' } })),
    };
  }

  async function newPerson(displayName = 'Mia Keller') {
    const person = await signIn(`${randomUUID()}@example.com`);
    return {
      ...person,
      ...(await call(person, updateMe, { body: { displayName } })),
    };
  }

  async function newStudio(
    name = 'Basement Barbell',
    timeZone = 'Europe/Berlin'
  ) {
    const admin = await newPerson('Ada Brandt');
    const { studio, membership } = await call(admin, createStudio, {
      body: { name, defaultLocale: 'en', timeZone },
    });
    return {
      ...admin,
      studioId: studio.id,
      code: studio.code,
      membershipId: membership.id,
    };
  }

  async function newMember({ code }: { code: string }, name?: string) {
    const person = await newPerson(name);
    const { studio, membership } = await call(person, joinStudio, {
      body: { code },
    });
    return { ...person, studioId: studio.id, membershipId: membership.id };
  }

  return { call, signIn, newPerson, newStudio, newMember };
}
