import { randomUUID } from 'node:crypto';

import {
  addStarterBadges,
  listBadges,
  retireBadge,
  saveBadge,
} from '@gym/core/badges/api';
import { adjustBalance } from '@gym/core/members/api';
import { getHome } from '@gym/core/rewards/api';
import { expect, test } from 'vitest';

import { startTestServer } from './support/server';

const { api, app, newStudio } = await startTestServer();
const PNG_HEADER = Buffer.from('89504e470d0a1a0a0000000d', 'hex');

async function save({ admin, params }, fields = {}, badgeId = randomUUID()) {
  const body = { name: 'Two', ruleType: 'level', threshold: 2, ...fields };
  return (await api(admin, saveBadge, { params: { ...params, badgeId }, body }))
    .badge;
}

test('a new badge goes at once to those who qualify, and stays theirs', async () => {
  const studio = await newStudio();
  const { admin, member, params } = studio;
  await api(admin, adjustBalance, {
    params: { ...params, membershipId: member.membershipId },
    body: { id: randomUUID(), note: 'Welcome', xp: 100 },
  });
  const { id } = await save(studio);
  await api(admin, retireBadge, { params: { ...params, badgeId: id } });
  const held = async (who) =>
    (await api(who, getHome, { params })).standing.badgeIds;
  expect(await held(member)).toEqual([id]);
  expect(await held(admin)).toEqual([]);
  expect((await api(member, getHome, { params })).badges).toMatchObject([
    { id },
  ]);
});

test('the starter set is added once', async () => {
  const { admin, params } = await newStudio();
  await api(admin, addStarterBadges, { params });
  await api(admin, addStarterBadges, { params });
  expect((await api(admin, listBadges, { params })).badges).toHaveLength(8);
});

test('an image is served until an icon replaces it', async () => {
  const studio = await newStudio();
  const { id, icon } = await save(studio, {
    image: PNG_HEADER.toString('base64'),
  });
  await save(studio, { name: 'Renamed' }, id);
  const served = await app.inject(icon);
  expect(served.headers['content-type']).toBe('image/png');
  expect(served.rawPayload).toEqual(PNG_HEADER);
  await save(studio, { icon: 'flame' }, id);
  expect((await app.inject(icon)).statusCode).toBe(404);
  await expect(
    save(studio, { image: btoa('plain text') })
  ).rejects.toMatchObject({ code: 'invalid_input' });
});

test("another studio's badge cannot be changed", async () => {
  const { id } = await save(await newStudio());
  await expect(save(await newStudio(), {}, id)).rejects.toMatchObject({
    code: 'not_found',
  });
});
