import { expectAccessible } from './support/accessibility';
import { button, publishStages } from './support/playStage';
import { signInAs } from './support/signInAs';
import { expect, test } from './support/test';

test('acceptance 8 and 9: a member joins a spontaneous session from the calendar, and follows its exercise', async ({
  page,
  api,
  openPhone,
}) => {
  const studio = await api.newStudio();
  await publishStages(api, studio, {
    Basics: [{ name: 'Plank', mode: 'timed', workSec: 45 }],
  });
  const member = await openPhone(
    await api.newMember(studio, 'Mia'),
    'calendar'
  );
  await expect(member.getByText('No sessions this week')).toBeVisible();

  await signInAs(page, studio, 'trainer');
  await button(page, 'Start session now').click();
  await button(member, /^Join/).click();
  await expect(page.getByText('Mia', { exact: true })).toBeVisible();

  await button(page, 'Pick exercise').click();
  await button(page, /^Plank/).click();
  await expect(member.getByText('Plank').first()).toBeVisible();
  await expect(member.getByRole('timer')).toContainText('45');
  await button(page, 'Start timer').click();
  await expect(member.getByRole('timer')).not.toContainText('45');
  await expectAccessible(member);
});
