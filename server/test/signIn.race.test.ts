import { expect, test } from 'vitest';

import { signInCodes } from '../src/accounts/tables';
import { openPostgres } from '../src/db/postgres';
import { emptyPostgres } from './support/database';
import { startTestServer } from './support/server';

const first = await startTestServer();
const second = await first.secondApp();

/** Sends a call 20 times at once, over two processes, and counts successes. */
async function successes(who, url, body) {
  const replies = await Promise.all(
    Array.from({ length: 20 }, (_, n) =>
      (n % 2 ? first : second).call(who, 'POST', url, body)
    )
  );
  expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
  return replies.filter(({ status }) => status < 300).length;
}

async function ask(email) {
  await first.call(null, 'POST', '/auth/code/request', { email });
  return first.mails.at(-1)!.code;
}

test('parallel guesses at a code still get five tries', async () => {
  const email = 'guessed@example.com';
  await ask(email);
  await successes(null, '/auth/code/verify', { email, code: 'wrong' });
  expect(await first.db.select().from(signInCodes)).toMatchObject([
    { tries: 5 },
  ]);
});

test('parallel requests still get five codes', async () => {
  const email = 'flooded@example.com';
  expect(await successes(null, '/auth/code/request', { email })).toBe(5);
});

test('a code sent in parallel works once', async () => {
  const email = 'once@example.com';
  const code = await ask(email);
  expect(await successes(null, '/auth/code/verify', { email, code })).toBe(1);
});

test('parallel calls still create three studios', async () => {
  const studio = { name: 'Gym', defaultLocale: 'en', timeZone: 'UTC' };
  expect(await successes(await first.signUp(), '/studios', studio)).toBe(3);
});

test('four processes can migrate a new database at once', async () => {
  const url = await emptyPostgres();
  const databases = await Promise.all(
    [1, 2, 3, 4].map(() => openPostgres(url, first.ctx.log))
  );
  for (const { db, close } of databases) {
    expect(await db.$count(signInCodes)).toBe(0);
    await close();
  }
});
