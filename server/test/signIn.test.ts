import { randomUUID } from 'node:crypto';

import {
  getMe,
  getSignInOptions,
  requestCode,
  revokeToken,
  updateMe,
  verifyCode,
} from '@gym/core/accounts/api';
import { describe, expect, test } from 'vitest';

import { networkOf } from '../src/accounts/attempts';
import { attempts, signInCodes, tokens } from '../src/accounts/tables';
import { DAY, HOUR, MINUTE } from './support/clock';
import { startTestServer } from './support/server';

const server = await startTestServer();
const { api, call, clock, db, mails, signUp } = server;

const newAddress = () => `${randomUUID()}@example.com`;
const invalidCode = { status: 400, code: 'invalid_code' };
const limited = { status: 429, code: 'rate_limited' };

async function ask(email, through = server) {
  await through.api(null, requestCode, { body: { email } });
  return through.mails.at(-1)!.code;
}
const verify = (email, code) =>
  api(null, verifyCode, { body: { email, code } });

describe('codes', () => {
  test('a code signs in once, and the name is not made from the address', async () => {
    const email = newAddress();
    const code = await ask(email);
    expect(code).toMatch(/^\d{6}$/);

    const { token, user } = await verify(email, code);
    expect(user.displayName).toBeNull();
    expect(await api(token, getMe)).toEqual({ user, memberships: [] });
    await expect(verify(email, code)).rejects.toMatchObject(invalidCode);
  });

  test('letter case and stray spaces lead to the same account', async () => {
    const { email, userId } = await signUp();
    const code = await ask(` ${email.toUpperCase()} `);
    const { user } = await verify(email, ` ${code.replace(/.../, '$& ')} `);
    expect(user.id).toBe(userId);
  });

  test('asking tells nothing about the address, and gives no token', async () => {
    for (const email of [(await signUp()).email, newAddress()]) {
      expect(
        await call(null, 'POST', '/auth/code/request', { email })
      ).toMatchObject({ status: 204, body: '' });
    }
  });

  test("without a language in the request, the mail is in the user's", async () => {
    const person = await signUp();
    await api(person, updateMe, { body: { locale: 'it' } });
    await ask(person.email);
    expect(mails.at(-1)!.locale).toBe('it');
  });

  test('a code lasts ten minutes', async () => {
    const [early, late] = [newAddress(), newAddress()];
    const codes = [await ask(early), await ask(late)];
    clock.advance(10 * MINUTE - 1);
    await verify(early, codes[0]);
    clock.advance(1);
    await expect(verify(late, codes[1])).rejects.toMatchObject(invalidCode);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries the right one gives %i', async (wrong, status) => {
    const email = newAddress();
    const code = await ask(email);
    for (let n = 0; n < wrong; n++) {
      await expect(verify(email, 'wrong')).rejects.toMatchObject(invalidCode);
    }
    expect(
      await call(null, 'POST', '/auth/code/verify', { email, code })
    ).toMatchObject({ status });
  });

  test("one address's code is no use for another", async () => {
    const [mine, theirs] = [newAddress(), newAddress()];
    await ask(theirs);
    await expect(verify(theirs, await ask(mine))).rejects.toMatchObject(
      invalidCode
    );
  });

  test('five codes an hour and ten a day, whichever process is asked', async () => {
    const email = newAddress();
    const other = await server.secondApp();
    for (let hour = 0; hour < 2; hour++) {
      for (let n = 0; n < 5; n++) await ask(email, n % 2 ? other : server);
      await expect(ask(email, other)).rejects.toMatchObject(limited);
      clock.advance(HOUR);
    }
    await expect(ask(email)).rejects.toMatchObject(limited);
    clock.advance(22 * HOUR);
    await ask(email);
  });

  test("200 people on one gym's Wi-Fi all get in", async () => {
    const { code } = await server.newStudio();
    for (let n = 0; n < 200; n++) {
      const email = newAddress();
      const { token } = await verify(email, await ask(email));
      const joined = await call(token, 'POST', '/studios/join', { code });
      expect(joined.status).toBe(200);
    }
  });

  test('the addresses of one IPv6 subscriber count as one', () => {
    expect(networkOf('2001:db8::1')).toBe(networkOf('2001:db8:0:0:a:b:c:d'));
    expect(networkOf('2001:db8::1')).not.toBe(networkOf('2001:db8:0:1::1'));
    expect(networkOf('::ffff:192.0.2.1')).not.toBe(
      networkOf('::ffff:192.0.2.2')
    );
  });

  test.each([
    ['serve', false],
    ['lan', false],
    ['demo', true],
  ] as const)('in %s mode, 000000 signs in: %s', async (mode, works) => {
    const { api, call } = await startTestServer({ settings: { mode } });
    const body = { email: newAddress(), code: '000000' };
    await call(null, 'POST', '/auth/code/request', body);

    const { status } = await call(null, 'POST', '/auth/code/verify', body);
    expect(status).toBe(works ? 200 : 400);
    expect((await api(null, getSignInOptions)).demo !== null).toBe(works);
  });
});

describe('tokens', () => {
  test('signing out ends that token only', async () => {
    const phone = await signUp();
    const laptop = await verify(phone.email, await ask(phone.email));
    await api(phone, revokeToken);
    await expect(api(phone, getMe)).rejects.toMatchObject({ status: 401 });
    await api(laptop, getMe);
  });

  test('neither a token nor a code or its address is stored as it is', async () => {
    const { token, email } = await signUp();
    const code = await ask(email);
    const stored = JSON.stringify([
      await db.select().from(tokens),
      await db.select().from(signInCodes),
      await db.select().from(attempts),
    ]);
    for (const secret of [token, email, `"${code}"`, '127.0.0.1']) {
      expect(stored).not.toContain(secret);
    }
  });

  test('a token lasts while it is used, and expires after 180 idle days', async () => {
    const person = await signUp();
    for (let visit = 0; visit < 2; visit++) {
      clock.advance(179 * DAY);
      await api(person, getMe);
    }
    clock.advance(180 * DAY);
    await expect(api(person, getMe)).rejects.toMatchObject({ status: 401 });

    await server.runDueWork();
    for (const table of [tokens, signInCodes, attempts]) {
      expect(await db.$count(table)).toBe(0);
    }
  });
});

test('a change to the profile leaves the other field alone', async () => {
  const person = await signUp('Sam');
  await api(person, updateMe, { body: { locale: 'fr' } });
  await api(person, updateMe, { body: { displayName: ' <b>Zoë</b> ' } });
  expect((await api(person, updateMe, { body: {} })).user).toMatchObject({
    displayName: '<b>Zoë</b>',
    locale: 'fr',
  });
});
