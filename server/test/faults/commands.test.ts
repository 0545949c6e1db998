import { join } from 'node:path';

import { describe, expect, test } from 'vitest';

import { scratchFolder } from '../support/cleanup';
import { startMailServer } from '../support/mailServer';
import { clientOf, openStudio, signUp } from './support/client';
import { newInstallation, runCommand, startServer } from './support/command';

const refusal = (words: string) => ({
  status: 1,
  // One that the operator can act on, without a stack.
  output: expect.stringMatching(new RegExp(`^(?![^]*\\n +at )[^]*${words}`)),
});

describe('serve', () => {
  test.each([
    ['SMTP_URL', undefined],
    ['PORT', 'http'],
    ['DATA_DIR', '/dev/null/data'],
  ])('names %s when it cannot start', async (name, value) => {
    const { env } = await newInstallation('embedded', { [name]: value });
    expect(await runCommand(['serve'], env)).toEqual(refusal(name));
  });

  test('names a database that does not exist and a port that is taken', async () => {
    const { env, mail } = await newInstallation('PostgreSQL');
    const DATABASE_URL = `${env.DATABASE_URL}_mistyped`;
    expect(await runCommand(['serve'], { ...env, DATABASE_URL })).toEqual(
      refusal('DATABASE_URL')
    );
    const PORT = String(mail.port);
    expect(await runCommand(['serve'], { ...env, PORT })).toEqual(
      refusal(`PORT ${PORT} is in use`)
    );
  });

  test('a second server on the same folder is refused, and the first goes on', async () => {
    const site = await newInstallation('embedded');
    await site.serve();
    expect(await runCommand(['serve'], site.env)).toEqual(refusal('in use'));
    expect(await runCommand(['demo'], site.env)).toEqual(refusal('"serve"'));
    await openStudio(site);
  });

  test('while mail is down members train on, and nobody is named in the log', async () => {
    const site = await newInstallation('PostgreSQL');
    const server = await site.serve();
    const { admin, url } = await openStudio(site);

    await site.mail.stop();
    expect(
      await admin.call('POST', '/auth/code/request', { email: admin.email })
    ).toMatchObject({ status: 503, body: { code: 'unavailable' } });
    await admin.ok('GET', `${url}/home`);

    site.mail = await startMailServer(site.mail.port);
    await signUp(site);
    expect(server.output()).toContain('did not take a sign-in code');
    expect(server.output()).not.toContain(admin.email);
  });
});

test('the demo keeps its data, and with --lan takes only the codes that it prints', async () => {
  const env = {
    DATA_DIR: join(await scratchFolder(), 'demo'),
    HOST: '127.0.0.1',
  };
  const email = 'visitor@example.com';
  const verify = (server, code) =>
    clientOf(server).call('POST', '/auth/code/verify', { email, code });

  const demo = await startServer(['demo'], env);
  const options = await clientOf(demo).ok('GET', '/auth/options');
  const { token } = (await verify(demo, '000000')).body;
  const code = options.demo.studioCode;
  await clientOf(demo, token).ok('POST', '/studios/join', { code });
  expect((await demo.stop()).output).toContain(`Studio code: ${code}`);

  const lan = await startServer(['demo', '--lan'], env);
  const me = await clientOf(lan, token).ok('GET', '/me');
  expect(me.memberships).toHaveLength(1);
  expect((await clientOf(lan).ok('GET', '/auth/options')).demo).toBeNull();
  await clientOf(lan).ok('POST', '/auth/code/request', { email });
  expect((await verify(lan, '000000')).status).toBe(400);
  await expect.poll(lan.output).toContain(`${email}: `);
  const [, printed] = /visitor@example.com: (\d{6})/.exec(lan.output())!;
  expect((await verify(lan, printed)).status).toBe(200);
});
