import { randomUUID } from 'node:crypto';

import { clientEvent } from '@gym/core/sessions/events';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { listTables } from '../../src/backup/catalog';
import { DEMO_STUDIO_ID as studioId } from '../../src/demo/accounts';
import { describeDemo } from '../../src/demo/describe';
import { seedDemo } from '../../src/demo/seed';
import { requireMember } from '../../src/http/access';
import { vouchers as voucherTable } from '../../src/shop/tables';
import { grantAdmin } from '../../src/studios/grantAdmin';
import { startTestServer } from '../support/server';
import { openSocket } from '../support/socket';
import { ROUNDS } from './support/command';
import { brokenInputs, validInputs } from './support/inputs';

const sampling = {
  numRuns: 25 * ROUNDS,
  seed: Number(process.env.FAULT_SEED ?? 1),
};

/** Fields that are not named after their table. */
const TABLE_OF = {
  key: 'videos',
  videoKey: 'videos',
  itemId: 'shop_items',
  trainerId: 'memberships',
  successorId: 'memberships',
};

// Unlike the others this runs in process, to see every route and its schemas.
describe.each(['embedded', 'PostgreSQL'])('on %s', async (database) => {
  const server = await startTestServer({ embedded: database === 'embedded' });
  const { app, ctx, db, clock, logs } = server;
  await seedDemo(ctx);
  const { studioCode } = await describeDemo(db);

  async function newAdmin() {
    const person = await server.signUp();
    await grantAdmin(ctx, person.email, studioId);
    return person.token;
  }

  /** The latest rows of every table, among them a class that is live. */
  async function worldNow() {
    const admin = await newAdmin();
    const url = `/studios/${studioId}`;
    const live = { title: 'Circuit', spontaneous: true };
    const { session } = (
      await server.call(admin, 'POST', `${url}/sessions`, live)
    ).body;
    const ids: Record<string, string[]> = {};
    for (const { name, columns } of await listTables(db)) {
      const key = columns.find((column) => ['id', 'key'].includes(column));
      if (!key) continue;
      const { rows } = await db.execute<{ id: string }>(sql`
        select ${sql.identifier(key)}::text as id from ${sql.identifier(name)}
        order by ctid desc limit 6`);
      ids[name] = rows.map(({ id }) => id);
    }
    const home = await server.call(admin, 'GET', `${url}/home`);
    const stages = home.body.paths.flatMap((it) => it.stages.slice(0, 4));
    const vouchers = await db.select().from(voucherTable).limit(3);
    const named = {
      studioId: [studioId],
      sessionId: [...ids.sessions.slice(1, 3), session.id],
      code: [studioCode, ...vouchers.map(({ code }) => code)],
      timeZone: ['Europe/Berlin', 'Pacific/Kiritimati', 'UTC'],
      stageId: stages.map(({ id }) => id),
      targetStageId: stages.map(({ id }) => id),
      exerciseId: stages.flatMap((it) => it.exercises).map(({ id }) => id),
    };
    function known(field: string) {
      if (field in named) return named[field];
      if (field === 'id') return Object.values(ids).flat();
      if (field in TABLE_OF) return ids[TABLE_OF[field]];
      const stem = /^(\w+)Ids?$/.exec(field)?.[1].replace(/[A-Z]/g, '_$&');
      const pattern = new RegExp(`(^|_)${stem}s?$`, 'i');
      return ids[Object.keys(ids).find((name) => pattern.test(name))!] ?? [];
    }
    return { now: clock.now(), known };
  }

  const failures = () => logs.splice(0).filter((it) => /"level":50/.test(it));

  test('no socket event, valid or broken, fails on the server', async () => {
    const token = await newAdmin();
    const valid = validInputs(clientEvent, await worldNow());
    const messages = fc.sample(fc.oneof(valid, valid, brokenInputs(valid, 0)), {
      ...sampling,
      numRuns: 4 * sampling.numRuns,
    });
    const heard = [];
    // Fifteen to a socket, to stay under its messages per second.
    while (messages.length > 0) {
      const socket = await openSocket(server, { token });
      messages.splice(0, 15).forEach((message) => socket.send(message ?? ''));
      // Commands are answered in turn, so this one's refusal comes last.
      const last = randomUUID();
      socket.send({ type: 'studio.watch', studioId: last });
      await socket.next('error', (event) => event.studioId === last);
      heard.push(...socket.received);
    }
    expect(heard.some(({ type }) => type === 'timer')).toBe(true);
    expect(heard.filter(({ code }) => code === 'internal')).toEqual([]);
    expect(failures()).toEqual([]);
  });

  // Deletions come last, so that the others still find something to work on.
  const endpoints = app.endpoints.toSorted(
    (a, b) => Number(a.method === 'DELETE') - Number(b.method === 'DELETE')
  );

  test.each(endpoints)('$method $path never gives a 5xx', async (endpoint) => {
    const world = await worldNow();
    const valid = fc.record({
      params: validInputs(endpoint.params, world),
      query: validInputs(endpoint.query, world),
      body: validInputs(endpoint.body, world),
    });
    const requests = fc.oneof(valid, valid, brokenInputs(valid, 2));
    const numRuns = endpoint.body || endpoint.query ? sampling.numRuns : 15;
    let token = await newAdmin();

    for (const { params, query, body } of fc.sample(requests, {
      ...sampling,
      numRuns,
    })) {
      const text = (value) =>
        encodeURIComponent(
          (typeof value === 'string'
            ? value
            : `${JSON.stringify(value)}`
          ).toWellFormed()
        );
      const path = endpoint.path.replace(/:(\w+)/g, (_, it) =>
        text(params?.[it])
      );
      const search = Object.entries(query ?? {}).map((pair) =>
        pair.map(text).join('=')
      );
      // A resource that is saved whole names itself in its body as well.
      const ownId = Object.values(params ?? {}).at(-1);
      const isWhole = endpoint.method === 'PUT' && body?.['id'];
      const reply = await app.inject({
        method: endpoint.method,
        url: `${path}?${search.join('&')}`,
        headers: {
          authorization: `Bearer ${token}`,
          'content-type': 'application/json',
        },
        payload: JSON.stringify(isWhole ? { ...body, id: ownId } : body),
      });
      const story = `${reply.raw.req.url} ${JSON.stringify(body)} ${failures()}`;
      expect(reply.statusCode, story).toBeLessThan(500);
      // The call may have signed its caller out, or taken their rights.
      await requireMember(ctx, token, studioId, 'admin').catch(async () => {
        token = await newAdmin();
      });
    }
  });

  test('the work that falls due copes with all that was accepted', async () => {
    for (const days of [0, 1, 30]) {
      clock.advance(days * 86_400_000);
      await expect(server.runDueWork()).resolves.toBeUndefined();
    }
  });
});
