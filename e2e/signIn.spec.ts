import { randomUUID } from 'node:crypto';

import { revokeToken } from '@gym/core/accounts/api';

import { expectAccessible } from './support/accessibility';
import { signInAs } from './support/signInAs';
import { expect, test } from './support/test';

test('acceptance 1: a new person joins a studio by its code', async ({
  page,
  api,
}) => {
  const { code } = await api.newStudio();
  await page.goto('/');
  await page.getByLabel('Email').fill(` ${randomUUID()}@Example.com `);
  await expectAccessible(page);

  await page.route('**/auth/code/request', (route) => route.abort(), {
    times: 1,
  });
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByRole('alert')).toContainText('No connection');
  await page.getByRole('button', { name: 'Try again' }).click();

  await page.getByLabel('6-digit code').fill('123456');
  await expect(page.getByRole('alert')).toContainText('wrong or has expired');
  await page.getByLabel('6-digit code').fill('000 000');

  await page.getByLabel('Display name').fill('Zoë');
  await page.getByRole('button', { name: 'Continue' }).click();

  const join = page.getByRole('button', { name: 'Join studio' });
  await page.getByLabel('Studio code').fill('ABC');
  await join.click();
  await expect(page.getByRole('alert')).toContainText('6 letters or digits');
  await page.getByLabel('Studio code').fill('000000');
  await join.click();
  await expect(page.getByRole('alert')).toContainText(
    'No studio has this code'
  );
  await expectAccessible(page);
  await page
    .getByLabel('Studio code')
    .fill(`${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase());
  await join.click();

  await expect(page.getByRole('tab')).toHaveCount(5);
  await expect(
    page.getByText('Your studio has no challenges yet.')
  ).toBeVisible();
  await expect(page.getByText(/\b0 XP/).first()).toBeVisible();
  await expect(page.getByText(/Level 1\b/).first()).toBeVisible();
});

test('an owner creates a studio, whose screens survive a reload until the token dies', async ({
  page,
  api,
}) => {
  const owner = await api.newPerson();
  await signInAs(page, owner);
  await page.getByRole('radio', { name: /Create studio/ }).click();
  await expect(page.getByRole('textbox', { name: 'Time zone' })).toHaveValue(
    'Europe/Berlin'
  );
  await page.getByLabel('Studio name').fill('Nordwand');
  await page.getByRole('textbox', { name: 'Time zone' }).fill('zürich');
  await page.getByRole('button', { name: 'Europe/Zurich' }).click();
  await page.getByRole('button', { name: 'Create studio' }).click();
  await page.getByRole('tab', { name: 'Trainer console' }).click();
  await expect(page).toHaveURL(/\/app\/trainer$/);

  await page.goto('/app/admin');
  await expect(
    page.getByRole('heading', { name: 'Studio admin' })
  ).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(
    page.getByRole('tab', { name: 'Home', selected: true })
  ).toBeVisible();

  await api.call(owner, revokeToken, {});
  await page.reload();
  await expect(page.getByLabel('Email')).toBeVisible();
});

test('a member is kept out of staff screens, and can join a second studio', async ({
  page,
  api,
}) => {
  const member = await api.newMember(await api.newStudio());
  await signInAs(page, member, 'admin');
  await expect(
    page.getByRole('tab', { name: 'Home', selected: true })
  ).toBeVisible();

  await page.goto('/app/studios/add');
  await page
    .getByLabel('Studio code')
    .fill((await api.newStudio('Nordwand')).code);
  await page.getByRole('button', { name: 'Join studio' }).click();
  await expect(
    page.getByRole('tab', { name: 'Home', selected: true })
  ).toBeVisible();
  await expect(page.getByText('Nordwand')).toBeVisible();
});
