import { randomBytes } from 'node:crypto';
import * as fs from 'node:fs/promises';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { aRun } from '../../../core/test/support/paths';
import { scratchFolder } from '../support/cleanup';
import { clientOf, openStudio, signUp } from './support/client';
import { newInstallation, runCommand } from './support/command';

const fails = (words: string) => ({
  status: 1,
  output: expect.stringContaining(words),
});

test('a studio moves from the embedded database to PostgreSQL and back', async () => {
  const file = join(await scratchFolder(), 'studio.tar.gz');
  let site = await newInstallation('embedded');
  await site.serve();
  const { url, path, join: joinStudio } = await openStudio(site);
  const { token } = await joinStudio('<b>Zoë</b> "\\N"');
  const video = randomBytes(300_000);
  const videoIn = ({ env }) => join(env.DATA_DIR, 'videos', 'clip.mp4');
  await fs.mkdir(join(site.env.DATA_DIR, 'videos'), { recursive: true });
  await fs.writeFile(videoIn(site), video);

  async function trainAndLook(stage?: number) {
    const member = clientOf(site, token);
    if (stage !== undefined) {
      const completions = aRun(path, stage, Date.now());
      await member.ok('POST', `${url}/completions`, { completions });
    }
    const { serverTime, ...home } = await member.ok('GET', `${url}/home`);
    const ledger = await member.ok('GET', `${url}/ledger`);
    return { home, ledger, me: await member.ok('GET', '/me') };
  }

  for (const [stage, database] of ['PostgreSQL', 'embedded'].entries()) {
    const before = await trainAndLook(stage);
    expect(before.home.membership.stars).toBe(stage + 1);
    expect((await runCommand(['backup', file], site.env)).status).toBe(0);
    expect((await fs.stat(file)).mode & 0o777).toBe(0o600);
    expect(await fs.readdir(join(site.env.DATA_DIR, 'staging'))).toEqual([]);
    expect(await runCommand(['restore', file], site.env)).toEqual(
      fails('Stop')
    );

    site = await newInstallation(database as 'embedded');
    expect(await runCommand(['restore', file], site.env)).toMatchObject({
      status: 0,
    });
    expect(await runCommand(['restore', file], site.env)).toEqual(
      fails('holds data')
    );
    expect(video.equals(await fs.readFile(videoIn(site)))).toBe(true);
    await site.serve();
    expect(await trainAndLook()).toEqual(before);
  }
});

test('a damaged backup restores nothing, and a wrong folder is not backed up', async () => {
  const folder = await scratchFolder();
  const [whole, cut, other] = ['whole', 'cut', 'other'].map((name) =>
    join(folder, name)
  );
  const source = await newInstallation('PostgreSQL');
  expect(await runCommand(['backup', whole], source.env)).toEqual(
    fails('never been served')
  );
  await source.serve();
  await openStudio(source);
  const forgetful = { ...source.env, DATABASE_URL: undefined };
  expect(await runCommand(['backup', whole], forgetful)).toEqual(
    fails('DATABASE_URL is not set')
  );
  await runCommand(['backup', whole], source.env);
  await fs.writeFile(cut, (await fs.readFile(whole)).subarray(0, -300));
  await fs.writeFile(other, 'not a backup');

  // A target that has only been started once counts as empty.
  const target = await newInstallation('PostgreSQL');
  await (await target.serve()).stop();
  for (const file of [cut, other]) {
    expect(await runCommand(['restore', file], target.env)).toEqual(
      fails('cannot be read as a backup')
    );
  }
  expect(await runCommand(['restore', whole], target.env)).toMatchObject({
    status: 0,
  });
});

test('grant-admin works with the server running and stopped', async () => {
  const site = await newInstallation('embedded');
  const server = await site.serve();
  const studio = await openStudio(site);
  const [member, stranger] = [await studio.join(), await signUp(site)];
  const grant = (...args) => runCommand(['grant-admin', ...args], site.env);

  expect(await grant('nobody@example.com')).toEqual(fails('sign in'));
  expect(await grant(stranger.email)).toEqual(fails('Name the studio'));
  expect(await grant(stranger.email, '000000')).toEqual(fails('No studio'));
  expect((await grant(member.email.toUpperCase())).status).toBe(0);
  await server.stop();
  expect((await grant(stranger.email, studio.code)).status).toBe(0);

  await site.serve();
  for (const person of [member, stranger]) {
    const { memberships } = await person.ok('GET', '/me');
    expect(memberships).toMatchObject([{ studioId: studio.id, role: 'admin' }]);
  }
});
