import { savePath } from '@gym/core/paths/api';
import type { StageInput } from '@gym/core/paths/schemas';
import { getStanding, sendCompletions } from '@gym/core/rewards/api';
import { getShop, saveShopItem } from '@gym/core/shop/api';
import { DAY_MS } from '@gym/core/time/days';
import type { Page } from '@playwright/test';

import {
  aGate,
  anExercise,
  aPath,
  aRun,
  aStage,
} from '../core/test/support/paths';
import { expectAccessible } from './support/accessibility';
import type { Api } from './support/api';
import type { Server } from './support/server';
import { signInAs } from './support/signInAs';
import { expect, test } from './support/test';

const stagesOf = (count: number) =>
  Array.from({ length: count }, () => aStage());
const ironGate = () =>
  aGate({
    title: 'Iron gate',
    minLevel: 3,
    unlockCostStars: 4,
    unlockCostHearts: 2,
  });

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name });
const answer = (page: Page, name: string) =>
  page.getByRole('alertdialog').getByRole('button', { name }).click();

/** A studio at noon, so that no midnight or clock change falls into a test. */
async function openStudio(api: Api, server: Server, stages: StageInput[]) {
  await server.moveClock(DAY_MS * 1.5 - (server.now() % DAY_MS));
  const admin = await api.newStudio();
  const member = await api.newMember(admin);
  const params = { studioId: admin.studioId };
  const body = aPath(stages);
  const { path } = await api.call(admin, savePath, {
    params: { ...params, pathId: body.id },
    body,
  });
  const play = (index: number, exercises?: number) =>
    api.call(member, sendCompletions, {
      params,
      body: {
        completions: aRun(path, index, server.now()).slice(0, exercises),
      },
    });
  return {
    admin,
    member,
    params,
    play,
    balances: async () =>
      (await api.call(member, getStanding, { params })).membership,
    /** A streak of 4 and 4 stars. It ends on the day after. */
    async trainFourDays() {
      for (const index of [0, 1, 2, 3]) {
        await play(index);
        await server.moveClock(DAY_MS);
      }
    },
  };
}

test('acceptance 4: at 150 XP a level-3 gate stays locked and offers its cost', async ({
  page,
  api,
  server,
}) => {
  const short = aStage({ exercises: [anExercise()] });
  const gate = { ...ironGate(), unlockCostStars: 2 };
  const gym = await openStudio(api, server, [aStage(), short, gate, aStage()]);
  await gym.play(0);
  await gym.play(1);
  await gym.play(0, 1);
  expect(await gym.balances()).toMatchObject({ xp: 150, stars: 2 });

  await signInAs(page, gym.member);
  await button(page, /(?=.*Iron gate).*Locked/).click();
  const sheet = page.getByRole('dialog', { name: 'Iron gate' });
  await expect(sheet.getByText('150 XP to go')).toBeVisible();
  await expect(sheet.getByRole('radio')).toHaveText([
    /2 starsYou have 2 stars/,
    /2 heartsYou have 0 hearts/,
    /3 starsGate skip/,
  ]);
  await expect(button(page, 'Go to Shop')).toBeInViewport();
  await expectAccessible(page, '[role="dialog"]');

  await sheet.getByRole('radio', { name: /2 hearts/ }).click();
  await expect(
    sheet.getByText('2 hearts to go. Take 2 classes.')
  ).toBeVisible();
  await button(page, 'Unlock for 2 hearts').click();
  await expect(sheet.getByRole('alert')).toContainText('Not enough hearts');

  await sheet.getByRole('radio', { name: /^2 stars/ }).click();
  await button(page, 'Unlock for 2 stars').click();
  await expect(sheet).toBeHidden();
  await expect(button(page, /(?=.*Iron gate).*Available/)).toBeVisible();
  expect((await gym.balances()).stars).toBe(0);
});

test('acceptance 5: a 3-star gate skip is refused with 2 stars, and bought with 3', async ({
  page,
  api,
  server,
}) => {
  const gym = await openStudio(api, server, [...stagesOf(3), ironGate()]);
  await gym.play(0);
  await gym.play(1);
  await signInAs(page, gym.member, 'shop');
  const skip = page.getByRole('group', { name: 'Gate skip' });
  await expect(skip).toContainText('1 star to go. Finish a new stage.');
  await skip.getByRole('button').click();
  await expect(skip.getByRole('alert')).toContainText('Not enough stars');
  await expect(page.getByRole('img', { name: '2 stars' })).toBeVisible();
  expect((await gym.balances()).stars).toBe(2);
  await expectAccessible(page);

  await page.context().setOffline(true);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await expect(skip.getByRole('button')).toBeDisabled();
  await gym.play(2);
  await page.context().setOffline(false);
  await expect(page.getByRole('img', { name: '3 stars' })).toBeVisible();
  await expect(skip.getByRole('alert')).toBeHidden();

  await skip.getByRole('button').click();
  await expect(page.getByRole('radio', { name: /Iron gate/ })).toBeChecked();
  await button(page, 'Buy for 3 stars').click();
  await button(page, 'Go to the map').click();
  await expect(button(page, /(?=.*Iron gate).*Available/)).toBeVisible();
});

test('acceptance 7: a freeze, charged once despite a lost reply, covers a missed day', async ({
  page,
  api,
  server,
}) => {
  const gym = await openStudio(api, server, stagesOf(5));
  await gym.trainFourDays();
  await signInAs(page, gym.member, 'shop');
  await page.route(
    '**/purchases',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 }
  );
  await button(page, 'Buy Streak freeze: 2 stars').click();
  await button(page, 'Buy for 2 stars').click();
  await expect(page.getByRole('alert')).toContainText('won’t be charged twice');
  await button(page, 'Buy for 2 stars').click();
  await expect(page.getByText('you paid only once')).toBeVisible();
  await expectAccessible(page);
  expect(await gym.balances()).toMatchObject({
    stars: 2,
    streakDays: 4,
    streakFreezes: 1,
  });

  await server.moveClock(DAY_MS);
  await gym.play(4);
  await page.goto('/app/');
  await expect(page.getByText('5-day streak')).toBeVisible();
  expect(await gym.balances()).toMatchObject({
    streakDays: 5,
    streakFreezes: 0,
  });
});

test('Home offers to rescue a streak after two missed days', async ({
  page,
  api,
  server,
}) => {
  const gym = await openStudio(api, server, stagesOf(5));
  await gym.trainFourDays();
  await server.moveClock(2 * DAY_MS);
  await signInAs(page, gym.member);
  await expect(page.getByText('Save your 4-day streak')).toBeVisible();
  await expectAccessible(page, '[aria-label="Save your 4-day streak"]');

  await button(page, 'Save it: 4 stars').click();
  await answer(page, 'Save it: 4 stars');
  await expect(page.getByText('Streak saved.')).toBeVisible();
  await expect(page.getByText('4-day streak', { exact: true })).toBeVisible();
  await expect(button(page, /Save it/)).toBeHidden();
  expect((await gym.play(4)).membership).toMatchObject({
    stars: 1,
    streakDays: 5,
    streakFreezes: 0,
  });
});

test('a perk goes from the admin to a voucher to the desk', async ({
  page,
  api,
  server,
  openPhone,
}) => {
  const gym = await openStudio(api, server, stagesOf(4));
  await gym.trainFourDays();
  const office = await openPhone(gym.admin, 'admin/shop');
  await button(office, 'Add a perk or boost').click();
  await office.getByLabel('Title').fill('Protein shake');
  await office.getByLabel('Price in stars').fill('1');
  await office.getByLabel('Price in hearts').fill('6');
  await office.getByLabel('Stock').fill('2');
  await button(office, 'Save').click();
  await expect(office.getByText(/At most 5/)).toBeVisible();
  await expectAccessible(office);
  await office.getByLabel('Price in hearts').fill('0');
  await button(office, 'Save').click();
  await expect(button(office, /Protein shake.*1 star · 2 left/)).toBeVisible();
  await expectAccessible(office);

  await signInAs(page, gym.member, 'shop');
  const shake = page.getByRole('group', { name: 'Protein shake' });
  await shake.getByRole('button').click();
  const { items } = await api.call(gym.admin, getShop, { params: gym.params });
  const perk = items.at(-1)!;
  await api.call(gym.admin, saveShopItem, {
    params: { ...gym.params, itemId: perk.id },
    body: { ...perk, priceStars: 2 },
  });
  await button(page, 'Buy for 1 star').click();
  await expect(shake.getByRole('alert')).toContainText('The price has changed');
  for (const left of ['1 left', 'Sold out']) {
    await button(page, 'Buy Protein shake: 2 stars').click();
    await button(page, 'Buy for 2 stars').click();
    await button(page, 'Done').click();
    await expect(shake).toContainText(left);
  }
  await button(page, /2 vouchers to show/).click();
  const codes = page.getByRole('img', { name: /^Code/ });
  await expect(codes).toHaveCount(2);
  await expectAccessible(page);

  await office.goto('/app/desk');
  await expect(button(office, 'Hand over')).toHaveCount(2);
  await expectAccessible(office);
  await office
    .getByLabel('Name or code')
    .fill((await codes.first().innerText()).toLowerCase());
  await expect(button(office, 'Hand over')).toHaveCount(1);
  await button(office, 'Hand over').click();
  await answer(office, 'Hand over');
  await expect(office.getByText(/Handed over .* Ada Brandt/)).toBeVisible();
  await office.getByLabel('Name or code').fill('keller');
  await button(office, 'Refund').click();
  await answer(office, 'Refund');
  await expect(office.getByText('Refunded to Mia Keller')).toBeVisible();

  await page.getByRole('radio', { name: 'History' }).click();
  await expect(page.getByText(/^Refund · /)).toBeVisible();
  await expectAccessible(page);
  await office.goto('/app/admin/shop/overview');
  await expect(office.getByText('1×')).toBeVisible();
  await expectAccessible(office);
  expect((await gym.balances()).stars).toBe(2);
});
