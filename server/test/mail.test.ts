import { requestCode, verifyCode } from '@gym/core/accounts/api';
import { expect, test } from 'vitest';

import { smtpMailer } from '../src/accounts/mailer';
import { startMailServer } from './support/mailServer';
import { startTestServer } from './support/server';

const mail = await startMailServer();
const { api, logs } = await startTestServer({
  mailer: smtpMailer(mail.url, 'Gym <hello@gym.example>'),
});

const ask = (email, locale?) =>
  api(null, requestCode, { body: { email, locale } });
const verify = (email, code) =>
  api(null, verifyCode, { body: { email, code } });

test.each([
  ['de', 'zehn Minuten'],
  ['en', 'ten minutes'],
  ['fr', 'ne sert qu’une fois'],
  ['it', 'dieci minuti'],
])('the %s mail holds the code as its only figure', async (locale, words) => {
  const email = `${locale}@example.com`;
  await ask(email, locale);

  const { head, body, code } = mail.inbox.at(-1)!;
  expect(head).toContain('From: Gym <hello@gym.example>');
  expect(head).toContain('Content-Type: text/plain');
  expect(body).toContain(words);
  expect(body.match(/\d+/g)).toEqual([code]);
  await verify(email, code);
});

test('an address that the mail server refuses is bad input, and is not logged', async () => {
  await expect(ask('zoe@nowhere.example')).rejects.toMatchObject({
    code: 'invalid_input',
  });
  expect(logs.join()).toContain('is unknown');
  expect(logs.join()).not.toContain('zoe@');
});

test('while mail is down, asking costs neither the last code nor the allowance', async () => {
  const email = 'patient@example.com';
  await ask(email);
  await mail.stop();
  for (let n = 0; n < 6; n++) {
    await expect(ask(email)).rejects.toMatchObject({
      status: 503,
      code: 'unavailable',
    });
  }
  await verify(email, mail.codeFor(email));

  const recovered = await startMailServer(mail.port);
  await ask(email);
  await verify(email, recovered.codeFor(email));
});
