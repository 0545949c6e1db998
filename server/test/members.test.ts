import { randomUUID } from 'node:crypto';

import {
  adjustBalance,
  changeRole,
  getMember,
  getMemberLedger,
  listMembers,
  reinstateMember,
  removeMember,
} from '@gym/core/members/api';
import { getHome } from '@gym/core/rewards/api';
import { expect, test } from 'vitest';

import { startTestServer } from './support/server';

const { api, newStudio } = await startTestServer();
const about = ({ studioId, membershipId }) => ({
  params: { studioId, membershipId },
});
const adjust = (admin, person, body) =>
  api(admin, adjustBalance, {
    ...about(person),
    body: { id: randomUUID(), note: 'Thanks', ...body },
  });

test('the last admin stays until there is another', async () => {
  const { admin, trainer } = await newStudio();
  const stepDown = () =>
    api(admin, changeRole, { ...about(admin), body: { role: 'member' } });
  const refusal = { code: 'last_admin' };
  await expect(stepDown()).rejects.toMatchObject(refusal);
  await expect(api(admin, removeMember, about(admin))).rejects.toMatchObject(
    refusal
  );
  await api(admin, changeRole, { ...about(trainer), body: { role: 'admin' } });
  expect((await stepDown()).membership.role).toBe('member');
});

test('a removed member is found by name and returns with all they had', async () => {
  const { admin, params, join } = await newStudio();
  const zoe = await join('Zoé');
  await adjust(admin, zoe, { stars: 7 });
  await api(admin, removeMember, about(zoe));
  await expect(api(zoe, getHome, { params })).rejects.toMatchObject({
    status: 404,
  });
  const { members } = await api(admin, listMembers, {
    params,
    query: { search: ' ZOE' },
  });
  expect(members).toMatchObject([{ displayName: 'Zoé', active: false }]);
  await api(admin, reinstateMember, about(zoe));
  expect((await api(zoe, getHome, { params })).membership.stars).toBe(7);
});

test('an adjustment counts once, stops at zero and has a limit', async () => {
  const { admin, member } = await newStudio();
  const body = { id: randomUUID(), xp: 100, stars: -5 };
  await adjust(admin, member, body);
  await adjust(admin, member, body);
  expect((await api(admin, getMember, about(member))).member).toMatchObject({
    xp: 100,
    level: 2,
    stars: 0,
  });
  const { entries } = await api(admin, getMemberLedger, {
    ...about(member),
    query: {},
  });
  expect(entries).toMatchObject([{ reason: 'adjustment', label: 'Thanks' }]);
  await expect(adjust(admin, member, { xp: 100_001 })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test("another studio's member is out of reach", async () => {
  const { admin } = await newStudio();
  const { member } = await newStudio();
  const stranger = { ...member, studioId: admin.studioId };
  const missing = { code: 'not_found' };
  await expect(adjust(admin, stranger, { xp: 1 })).rejects.toMatchObject(
    missing
  );
  await expect(api(admin, removeMember, about(stranger))).rejects.toMatchObject(
    missing
  );
});
