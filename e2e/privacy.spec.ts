import { button } from './support/playStage';
import { signInAs } from './support/signInAs';
import { expect, test } from './support/test';

test('acceptance 12: deleting their data signs a member out and takes them off the leaderboard', async ({
  page,
  api,
  openPhone,
}) => {
  const studio = await api.newStudio();
  const member = await api.newMember(studio, 'Mia');
  const other = await openPhone(
    await api.newMember(studio, 'Noah'),
    'leaderboard'
  );
  await expect(other.getByText('Mia', { exact: true })).toBeVisible();

  await signInAs(page, member, 'profile');
  await button(page, /^Delete my data/).click();
  await button(page, 'Delete my data').click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: /^Delete/ })
    .click();
  await expect(page.getByLabel('Email')).toBeVisible();

  await other.reload();
  await expect(other.getByText(/Noah/).first()).toBeVisible();
  await expect(other.getByText('Mia', { exact: true })).toBeHidden();
});
