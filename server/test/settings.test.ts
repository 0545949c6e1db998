import { chmod, mkdir, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { claimDataFolder } from '../src/cli/dataFolder';
import { readSettings } from '../src/settings';
import { scratchFolder } from './support/cleanup';

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://gym:secret@db/gym'],
  ['SMTP_URL', 'gym:secret@mail.example'],
  ['MAIL_FROM', 'nobody'],
  ['PUBLIC_URL', 'gym.example'],
  ['TRUST_PROXY', 'maybe'],
  ['RATE_LIMIT_PER_MIN', '-1'],
  ['VIDEO_QUOTA_GB', '5GB'],
  ['PRIVACY_URL', 'javascript:alert(1)'],
  ['OIDC_PROVIDERS', '[{'],
  ['OIDC_PROVIDERS', '[{"id":"club"}]'],
])('%s=%s is refused by name, without its value', (name, value) => {
  const read = () => readSettings('serve', { [name]: value });
  expect(read).toThrow(new RegExp(`^${name}`));
  expect(read).not.toThrow(value);
});

test('an empty setting is an absent one', () => {
  expect(readSettings('serve', { PORT: '', DATABASE_URL: ' ' })).toMatchObject({
    port: 3000,
    databaseUrl: undefined,
    rateLimitPerMin: 600,
    videoQuotaGb: 5,
  });
});

test('the demo stays on loopback and off a real database', () => {
  const env = { HOST: '0.0.0.0', DATABASE_URL: 'postgres://db/gym' };
  expect(readSettings('demo', env)).toMatchObject({
    host: '127.0.0.1',
    databaseUrl: undefined,
    dataDir: expect.stringMatching(/demo-data$/),
  });
  expect(readSettings('lan', env).databaseUrl).toBeUndefined();
  expect(readSettings('lan', {}).host).toBe('0.0.0.0');
});

test.each([
  ['serve', 'demo'],
  ['serve', 'lan'],
  ['demo', 'serve'],
] as const)("%s's folder is private, and %s refuses it", async (own, other) => {
  const DATA_DIR = join(await scratchFolder(), 'data');
  const claim = (mode) => claimDataFolder(readSettings(mode, { DATA_DIR }));
  await claim(own);
  await claim(own);
  expect((await stat(DATA_DIR)).mode & 0o777).toBe(0o700);
  await expect(claim(other)).rejects.toThrow(`made by "${own}"`);
});

test('the demo refuses a database whose origin is unknown', async () => {
  const DATA_DIR = await scratchFolder();
  await mkdir(join(DATA_DIR, 'database'));
  await expect(
    claimDataFolder(readSettings('demo', { DATA_DIR }))
  ).rejects.toThrow('Choose another folder');
});

test('a folder that everyone shares is not taken over', async () => {
  const DATA_DIR = await scratchFolder();
  await chmod(DATA_DIR, 0o1777);
  await mkdir(join(DATA_DIR, 'theirs'));
  await expect(
    claimDataFolder(readSettings('serve', { DATA_DIR }))
  ).rejects.toThrow('shared');
});
