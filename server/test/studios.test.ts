import { randomUUID } from 'node:crypto';

import { getMe } from '@gym/core/accounts/api';
import { createStudio, joinStudio } from '@gym/core/studios/api';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { memberships } from '../src/studios/tables';
import { MINUTE } from './support/clock';
import { startTestServer } from './support/server';

const { api, call, clock, db, newStudio, signUp } = await startTestServer();

const details = {
  name: ' Kraftwerk ',
  defaultLocale: 'de',
  timeZone: 'Europe/Zurich',
} as const;

const join = (who, code) => api(who, joinStudio, { body: { code } });

test('the creator is the admin, and a retry makes no second studio', async () => {
  const owner = await signUp();
  const body = { ...details, id: randomUUID() };
  const first = await api(owner, createStudio, { body });

  expect(first.studio.name).toBe('Kraftwerk');
  expect(first.studio.code).toMatch(/^[^01OIL]{6}$/);
  expect(first.membership).toMatchObject({ role: 'admin', xp: 0, level: 1 });
  expect(await api(owner, createStudio, { body })).toEqual(first);
  expect((await api(owner, getMe)).memberships).toHaveLength(1);
});

test("another studio's id gives no way in", async () => {
  const { id, member } = await newStudio();
  await expect(
    api(member, createStudio, { body: { ...details, id } })
  ).rejects.toMatchObject({ code: 'invalid_input' });
});

test('a person creates at most three studios', async () => {
  const owner = await signUp();
  for (let n = 0; n < 3; n++) await api(owner, createStudio, { body: details });
  await expect(
    api(owner, createStudio, { body: details })
  ).rejects.toMatchObject({ status: 409, code: 'limit_reached' });
});

test('an unknown time zone is refused by name', async () => {
  const { status, body } = await call(await signUp(), 'POST', '/studios', {
    ...details,
    timeZone: 'Europe/Atlantis',
  });
  expect(status).toBe(400);
  expect(body.message).toContain('timeZone');
});

test('a code works as people type it, and only once per person', async () => {
  const { id, code } = await newStudio();
  const person = await signUp();
  const typed = ` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase();
  const entry = await join(person, typed);

  expect(entry.membership).toMatchObject({
    studioId: id,
    role: 'member',
    xp: 0,
    level: 1,
    stars: 0,
    hearts: 0,
  });
  expect(await join(person, code)).toEqual(entry);
});

test('members are not told the code or the settings of a studio', async () => {
  const { member } = await newStudio();
  const [{ studio }] = (await api(member, getMe)).memberships;
  expect(Object.keys(studio).sort()).toEqual([
    'defaultLocale',
    'id',
    'name',
    'timeZone',
  ]);
});

test('a removed member cannot return with the code', async () => {
  const { code, member } = await newStudio();
  await db
    .update(memberships)
    .set({ active: false })
    .where(eq(memberships.id, member.membershipId));

  await expect(join(member, code)).rejects.toMatchObject({
    code: 'membership_removed',
  });
  expect((await api(member, getMe)).memberships).toEqual([]);
});

test('after ten wrong guesses even the right code has to wait', async () => {
  const { code } = await newStudio();
  const guesser = await signUp();
  for (let n = 0; n < 10; n++) {
    await expect(join(guesser, `00000${n}`)).rejects.toMatchObject({
      code: 'not_found',
    });
  }
  await expect(join(guesser, code)).rejects.toMatchObject({ status: 429 });
  await join(await signUp(), code);

  clock.advance(15 * MINUTE);
  await join(guesser, code);
});
