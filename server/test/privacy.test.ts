import { getMe } from '@gym/core/accounts/api';
import { deleteMe, listHandovers } from '@gym/core/privacy/api';
import { joinStudio } from '@gym/core/studios/api';
import * as settings from '@gym/core/studios/settingsApi';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { findOrCreateUser } from '../src/accounts/users';
import { listTables } from '../src/backup/catalog';
import { socialIdentities } from '../src/social/tables';
import { studioWithClasses } from './support/classes';
import { DAY, MINUTE } from './support/clock';
import { startTestServer } from './support/server';
import { openSocket } from './support/socket';
import { trainingIn } from './support/training';

const server = await startTestServer();

const leave = (who, successorIds?: string) =>
  server.api(who, deleteMe, { query: successorIds ? { successorIds } : {} });
const roleOf = async (who) =>
  (await server.api(who, getMe, {})).memberships[0]!.role;

async function tablesMentioning(traces: string[]) {
  const found = [];
  for (const { name } of await listTables(server.db)) {
    const { rows } = await server.db.execute(
      sql`select t::text from ${sql.identifier(name)} t`
    );
    const text = JSON.stringify(rows);
    if (traces.some((trace) => text.includes(trace))) found.push(name);
  }
  return found;
}

/** An admin who has trained, attended a class and used a social sign-in. */
async function personWithHistory(name: string) {
  const gym = await studioWithClasses(server);
  const person = await gym.join(name, 'admin');
  const training = trainingIn(server, gym);
  await training.play(await training.save(), 0, person);
  const session = await gym.startNow();
  await gym.act(person, 'join', session);
  server.clock.advance(30 * MINUTE);
  await gym.act(gym.trainer, 'end', session);
  await server.db
    .insert(socialIdentities)
    .values({ issuer: 'sample', subject: name, userId: person.userId });
  return { gym, person };
}

describe('deleting my data', () => {
  it('signs out at once, then leaves no id, name or address in any table', async () => {
    const { gym, person } = await personWithHistory('Zenobia');
    const traces = [
      person.userId,
      person.membershipId,
      person.email,
      'Zenobia',
    ];
    expect(await tablesMentioning(traces)).toEqual(
      expect.arrayContaining(['ledger_entries', 'participations', 'runs'])
    );
    const socket = await openSocket(server, person);

    await leave(person);
    expect((await server.call(person, 'GET', '/me')).status).toBe(401);
    expect(await socket.closed).toBe(4401);
    await server.runDueWork();
    expect(await tablesMentioning(traces)).toEqual([]);
    expect(await roleOf(gym.trainer)).toBe('trainer');
  });

  it('frees the address for a new account before erasure', async () => {
    const { member } = await server.newStudio();
    await leave(member);
    const again = await findOrCreateUser(server.db, { email: member.email }, 0);
    expect(again.id).not.toBe(member.userId);
  });

  it("flags a trainer's coming sessions for an admin", async () => {
    const gym = await studioWithClasses(server);
    const { id } = await gym.schedule({ startsAt: server.clock.iso(DAY) });
    await leave(gym.trainer);
    const tasks = await gym.call(gym.admin, 'GET', '/session-tasks');
    expect(tasks.needTrainer).toMatchObject([{ id, needsTrainer: true }]);
  });

  it("hands a sole admin's studio to the one they name", async () => {
    const { admin, trainer, member } = await server.newStudio();
    const { handovers } = await server.api(admin, listHandovers, {});
    expect(handovers).toMatchObject([
      { candidates: [{ role: 'trainer' }, { role: 'member' }] },
    ]);
    await leave(admin, member.membershipId);
    expect(await roleOf(member)).toBe('admin');
    expect(await roleOf(trainer)).toBe('trainer');
  });

  it('else to the longest-serving trainer, and never to an outsider or a member', async () => {
    const studio = await server.newStudio();
    const { member: outsider } = await server.newStudio();
    server.clock.advance(MINUTE);
    const junior = await studio.join('Jo', 'trainer');

    await leave(studio.admin, outsider.membershipId);
    expect(await roleOf(studio.trainer)).toBe('admin');
    expect(await roleOf(junior)).toBe('trainer');
    expect(await roleOf(outsider)).toBe('member');
    await leave(junior);
    await leave(studio.trainer);
    expect(await roleOf(studio.member)).toBe('member');
  });
});

it("downloads a person's own data and nobody else's", async () => {
  const { gym, person } = await personWithHistory('Dora');
  const { body } = await server.call(person, 'GET', '/me/export');
  expect(body.user).toMatchObject({ email: person.email, displayName: 'Dora' });
  expect(body.socialIdentities).toMatchObject([{ subject: 'Dora' }]);
  for (const part of ['ledger', 'runs', 'exerciseLogs', 'sessions']) {
    expect(body.memberships[0][part].length).toBeGreaterThan(0);
  }
  expect(JSON.stringify(body)).not.toContain(gym.trainer.membershipId);
});

describe('studio settings', () => {
  it('shows members the new name, language and time zone', async () => {
    const { admin, member, params } = await server.newStudio();
    const body = {
      name: 'Salle Nord',
      defaultLocale: 'fr',
      timeZone: 'America/Toronto',
    } as const;
    await server.api(admin, settings.updateStudioSettings, { params, body });
    const { memberships } = await server.api(member, getMe, {});
    expect(memberships[0]!.studio).toMatchObject(body);
  });

  it('lets only the new code in after regeneration', async () => {
    const { admin, code, params } = await server.newStudio();
    const { studio } = await server.api(admin, settings.regenerateStudioCode, {
      params,
    });
    const newcomer = await server.signUp();
    const join = (code) => server.api(newcomer, joinStudio, { body: { code } });
    await expect(join(code)).rejects.toMatchObject({ status: 404 });
    expect((await join(studio.code)).studio.id).toBe(studio.id);
  });
});
