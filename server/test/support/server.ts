import { randomUUID } from 'node:crypto';

import type { Endpoint, ReplyOf, RequestOf } from '@gym/core/api/endpoint';
import type { Role } from '@gym/core/studios/schemas';
import { eq } from 'drizzle-orm';

import type { CodeMail } from '../../src/accounts/codeMail';
import type { Mailer } from '../../src/accounts/mailer';
import { findOrCreateUser, signIn } from '../../src/accounts/users';
import { buildApp } from '../../src/app';
import { createContext } from '../../src/context';
import { runDueWork } from '../../src/dueWork';
import { createLog } from '../../src/log';
import { readSettings, type Settings } from '../../src/settings';
import { createStudio, joinStudio } from '../../src/studios/studios';
import { memberships } from '../../src/studios/tables';
import { cleanUp, scratchFolder } from './cleanup';
import { type Clock, createClock } from './clock';
import { testDatabase } from './database';
import { urlOf } from './urls';

export interface Person {
  token: string;
  userId: string;
  email: string;
  displayName: string;
}

export interface Member extends Person {
  membershipId: string;
  studioId: string;
}

type Who = { token: string } | string | null;

interface Options {
  /** Where the clock starts. */
  now?: string;
  settings?: Partial<Settings>;
  mailer?: Mailer;
  webAppDir?: string;
  /** Even when PostgreSQL is at hand. */
  embedded?: boolean;
}

interface Shared extends Options {
  settings: Settings;
  clock: Clock;
  connect: Awaited<ReturnType<typeof testDatabase>>;
}

async function startApp(shared: Shared) {
  const { clock, settings } = shared;
  const mails: CodeMail[] = [];
  const logs: string[] = [];
  const log = createLog('debug', {
    write(line) {
      logs.push(line);
      if (JSON.parse(line).msg === 'internal') console.error(line);
    },
  });
  const database = await shared.connect(log);
  const mailer = shared.mailer ?? (async (mail) => void mails.push(mail));
  const now = clock.now;
  const ctx = createContext(database, { settings, log, mailer, now });
  const { db } = ctx;
  const app = await buildApp(ctx, shared.webAppDir);

  let closing: Promise<void> | undefined;
  const close = () => (closing ??= app.close().then(database.close));
  cleanUp(close);

  async function call(
    who: Who,
    method: Endpoint['method'],
    url: string,
    body?: object
  ) {
    const token = typeof who === 'string' ? who : who?.token;
    const reply = await app.inject({
      method,
      url,
      headers: token ? { authorization: `Bearer ${token}` } : {},
      payload: body,
    });
    const isJson = String(reply.headers['content-type']).includes('json');
    return {
      status: reply.statusCode,
      headers: reply.headers,
      body: isJson ? reply.json() : reply.body,
    };
  }

  /** A typed call that must succeed. A refusal rejects with its `code`. */
  async function api<E extends Endpoint>(
    who: Who,
    endpoint: E,
    request = {} as RequestOf<E>
  ): Promise<ReplyOf<E>> {
    const parts: { params?: object; query?: object; body?: object } = request;
    const url = urlOf(endpoint.path, parts);
    const { status, body } = await call(who, endpoint.method, url, parts.body);
    if (status < 300) return body;
    const message = `${endpoint.method} ${url}: ${body.code} (${body.message})`;
    throw Object.assign(new Error(message), { status, code: body.code });
  }

  async function signUp(displayName = 'Sam'): Promise<Person> {
    const email = `${randomUUID()}@example.com`;
    const user = await findOrCreateUser(db, { email, displayName }, now());
    const { token } = await signIn(db, user, now());
    return { token, userId: user.id, email, displayName };
  }

  async function newStudio({ timeZone = 'Europe/Berlin' } = {}) {
    const founder = await signUp('Ada');
    const { studio, membership } = await createStudio(ctx, founder.userId, {
      name: 'Test studio',
      defaultLocale: 'en',
      timeZone,
    });
    const { id, code } = studio;

    async function join(name?: string, role: Role = 'member'): Promise<Member> {
      const person = await signUp(name);
      const entry = await joinStudio(ctx, person.userId, code);
      const membershipId = entry.membership.id;
      await db
        .update(memberships)
        .set({ role })
        .where(eq(memberships.id, membershipId));
      return { ...person, membershipId, studioId: id };
    }

    return {
      id,
      code,
      url: `/studios/${id}`,
      params: { studioId: id },
      admin: { ...founder, membershipId: membership.id, studioId: id },
      trainer: await join('Tom', 'trainer'),
      member: await join('Mia'),
      join,
    };
  }

  let address: Promise<string> | undefined;
  return {
    app,
    ctx,
    db,
    clock,
    mails,
    logs,
    call,
    api,
    signUp,
    newStudio,
    close,
    runDueWork: () => runDueWork(ctx),
    /** Opens a real port, and gives its http:// address. */
    listen: () => (address ??= app.listen({ host: '127.0.0.1', port: 0 })),
    /** Another process, as it were: same database, folder and clock. */
    secondApp: () => startApp(shared),
  };
}

export type TestServer = Awaited<ReturnType<typeof startApp>>;
export type TestStudio = Awaited<ReturnType<TestServer['newStudio']>>;

/** The real app on a new database. It closes with its test, or its file. */
export async function startTestServer(options: Options = {}) {
  const defaults = readSettings('serve', {
    DATA_DIR: await scratchFolder(),
    // The clock stands still, so the minute would never end.
    RATE_LIMIT_PER_MIN: '1000000',
  });
  return startApp({
    ...options,
    settings: { ...defaults, ...options.settings },
    clock: createClock(options.now),
    connect: await testDatabase(options.embedded),
  });
}
