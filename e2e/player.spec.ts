import { randomUUID } from 'node:crypto';

import { getBests, getHome, sendCompletions } from '@gym/core/rewards/api';
import { completionsOf } from '@gym/core/rewards/playThrough';
import { DAY_MS } from '@gym/core/time/days';
import type { Page } from '@playwright/test';

import { expectAccessible } from './support/accessibility';
import type { Api, Member } from './support/api';
import {
  button,
  finishSet,
  leaveReward,
  publishStages,
  startStage,
} from './support/playStage';
import { signInAs } from './support/signInAs';
import { expect, test } from './support/test';

const THREE = [{ name: 'Squat' }, { name: 'Push-up' }, { name: 'Lunge' }];

const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });

async function membershipOf(api: Api, member: Member) {
  const params = { studioId: member.studioId };
  return (await api.call(member, getHome, { params })).membership;
}

test('acceptance 3: three exercises pay 85 XP and a star, and open stage 2, even if the app is killed midway', async ({
  page,
  api,
}) => {
  const studio = await api.newStudio();
  const member = await api.newMember(studio);
  await publishStages(api, studio, { Basics: THREE, Strength: THREE });
  await signInAs(page, member);

  await button(page, /^Basics, Available/).click();
  await expect(page.getByText('+85', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await startStage(page);
  await expectAccessible(page);

  await button(page, 'Add a value').click();
  await page.getByRole('textbox', { name: 'Weight' }).fill(' 65,5 ');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByText('65.5 kg')).toBeVisible();
  await finishSet(page);
  await finishSet(page);
  await expect.poll(() => membershipOf(api, member)).toMatchObject({ xp: 20 });

  await page.reload();
  await startStage(page);
  await expect(heading(page, 'Lunge')).toBeVisible();
  await finishSet(page);

  await expect(page.getByText('+85 XP', { exact: true })).toBeVisible();
  for (const part of ['+30', '+50', '+5', '+1']) {
    await expect(page.getByText(part, { exact: true })).toBeVisible();
  }
  await expect(page.getByTestId('sparks')).toBeAttached();
  await expectAccessible(page);
  await leaveReward(page);

  await expect(button(page, /^Strength, Available/)).toBeVisible();
  await expect
    .poll(() => membershipOf(api, member))
    .toMatchObject({ xp: 85, stars: 1, streakDays: 1 });
  const { bests } = await api.call(member, getBests, {
    params: { studioId: studio.studioId },
  });
  expect(bests).toMatchObject([{ name: 'Squat', value: 65.5, unit: 'kg' }]);
});

test('acceptance 6: after a missed day without a freeze, a streak of 4 starts again at 1', async ({
  page,
  api,
  server,
}) => {
  const studio = await api.newStudio();
  const member = await api.newMember(studio);
  const path = await publishStages(api, studio, {
    Basics: [{ name: 'Squat' }],
  });
  const stage = path.stages[0]!;
  // From midday, so that a change of the clocks cannot cost a day.
  await server.moveClock(1.5 * DAY_MS - (server.now() % DAY_MS));
  for (let day = 0; day < 4; day++) {
    const work = completionsOf({
      path,
      stage,
      runId: randomUUID(),
      at: server.now(),
    });
    await api.call(member, sendCompletions, {
      params: { studioId: studio.studioId },
      body: {
        completions: work.map((each) => ({ ...each, id: randomUUID() })),
      },
    });
    await server.moveClock(DAY_MS);
  }
  expect(await membershipOf(api, member)).toMatchObject({
    streakDays: 4,
    streakFreezes: 0,
  });
  await server.moveClock(DAY_MS);

  await signInAs(page, member, `stage/${path.id}/${stage.id}`);
  await startStage(page);
  await finishSet(page);
  // Half of 10 + 50 for a repeat, and the first day's bonus.
  await expect(page.getByText('+35 XP', { exact: true })).toBeVisible();
  await leaveReward(page);

  await expect(page.getByText('1-day streak')).toBeVisible();
  await expect
    .poll(() => membershipOf(api, member))
    .toMatchObject({ streakDays: 1 });
});

test('a timed stage plays hands-free on a small phone, announced, and still under reduced motion', async ({
  page,
  api,
}) => {
  const studio = await api.newStudio();
  const member = await api.newMember(studio);
  const timed = { mode: 'timed', workSec: 5 } as const;
  const path = await publishStages(api, studio, {
    Intervals: [
      { ...timed, name: 'High knees', sets: 2, restSec: 5 },
      { ...timed, name: 'Plank' },
    ],
  });
  await page.setViewportSize({ width: 320, height: 568 });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.clock.install();
  await signInAs(page, member, `stage/${path.id}/${path.stages[0]!.id}`);
  await expect(page.getByText('0:30')).toBeVisible();
  await startStage(page);

  await expect(page.getByRole('tab')).toHaveCount(0);
  for (const part of [
    page.getByRole('timer'),
    button(page, 'Skip'),
    button(page, 'Leave the workout'),
  ]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }

  const announced = page.locator('[aria-live=assertive]');
  const heard: string[] = [];
  while (!(await heading(page, 'Path complete!').isVisible())) {
    heard.push(...(await announced.allTextContents()));
    await page.clock.fastForward(1000);
  }
  expect([...new Set(heard)].slice(0, 6)).toEqual([
    'Get ready: High knees',
    'Go!',
    'Rest.',
    'Last set. Go!',
    'Rest. Next up: Plank',
    'Plank. Go!',
  ]);
  await expect(announced).toHaveText('Path complete! +75 XP');
  await expect(page.getByTestId('sparks')).toHaveCount(0);
  await expect
    .poll(() => membershipOf(api, member))
    .toMatchObject({ xp: 75, stars: 1 });
});
