import { readFile } from 'node:fs/promises';

import { getVideo, VIDEO_FIELD } from '@gym/core/media/api';
import type { Page } from '@playwright/test';

import {
  aGate,
  anExercise,
  aPath,
  aStage,
  entry,
  pathScene,
  shownXp,
} from './support/pathScene';
import { finishSet, leaveReward, startStage } from './support/playStage';
import { signInAs } from './support/signInAs';
import { expect, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

const CLIP = new URL('../server/clips/squat.mp4', import.meta.url);

async function untilInstalled(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}

async function play(page: Page, titleAndState: string, exercises: number) {
  await entry(page, titleAndState).click();
  await startStage(page);
  for (let done = 0; done < exercises; done += 1) await finishSet(page);
}

test('acceptance 10: a stage completed offline syncs, and its rewards appear once', async ({
  page,
  context,
  api,
}) => {
  const gym = await pathScene(api);
  await gym.save(aPath([aStage({ title: 'One' }), aStage({ title: 'Two' })]));
  await signInAs(page, gym.member);
  await expect(entry(page, 'One, Available')).toBeVisible();
  await untilInstalled(page);

  await context.setOffline(true);
  await play(page, 'One, Available', 3);
  await leaveReward(page);
  await expect(shownXp(page, 85)).toBeVisible();
  await expect(entry(page, 'Two, Available')).toBeVisible();
  await expect(page.getByText('3 exercises waiting to sync')).toBeVisible();
  expect(await gym.paidXp()).toBe(0);

  // The first try reaches the server, and its reply is lost on the way back.
  await context.route(
    '**/completions',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 }
  );
  let tries = 0;
  page.on('request', (sent) => (tries += +sent.url().endsWith('/completions')));
  await context.setOffline(false);
  await expect(page.getByText(/waiting to sync/i)).toHaveCount(0);
  expect(tries).toBeGreaterThan(1);
  await expect(shownXp(page, 85)).toBeVisible();
  await expect(page.getByRole('button', { name: '1 star' })).toBeVisible();
  expect(await gym.payments()).toEqual([10, 10, 10, 50, 5]);
});

test('started offline, two stages and a gate play with their video, survive a kill and are paid once', async ({
  page,
  context,
  api,
  server,
}) => {
  const gym = await pathScene(api);
  const body = new FormData();
  body.set(VIDEO_FIELD, new Blob([await readFile(CLIP)]), 'squat.mp4');
  const upload = await fetch(
    `${server.url}/videos?studioId=${gym.admin.studioId}`,
    {
      method: 'POST',
      headers: { authorization: `Bearer ${gym.admin.token}` },
      body,
    }
  );
  const { videoKey } = await upload.json();
  await expect(() =>
    api.call(gym.admin, getVideo, { params: { key: videoKey } })
  ).toPass();
  const twoExercises = () => [
    anExercise({ videoKey }),
    anExercise({ name: 'Lunge' }),
  ];
  await gym.save(
    aPath([
      aStage({ title: 'One', exercises: twoExercises() }),
      aStage({ title: 'Two', exercises: twoExercises() }),
      aGate({ title: 'Summit', minLevel: 2 }),
    ])
  );

  await signInAs(page, gym.member);
  await expect(page.getByText('Ready offline')).toBeVisible();
  await page.getByRole('button', { name: 'Free up space' }).click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Free up space' })
    .click();
  await expect(page.getByText('0 of 1 videos offline')).toBeVisible();
  await page.getByRole('button', { name: /^Download the videos/ }).click();
  await expect(page.getByText('Ready offline')).toBeVisible();
  await untilInstalled(page);

  let phone = page;
  async function restart() {
    await phone.close();
    phone = await context.newPage();
    await phone.goto('/app/');
  }

  await context.setOffline(true);
  await restart();
  await play(phone, 'One, Available', 0);
  await phone.waitForFunction(
    () => document.querySelector('video')?.currentTime
  );
  await finishSet(phone);
  await finishSet(phone);
  await leaveReward(phone);
  await play(phone, 'Two, Available', 1);
  await expect(phone.getByText('Exercise 2 of 2')).toBeVisible();

  await restart();
  await expect(shownXp(phone, 85)).toBeVisible();
  await play(phone, 'Two, In progress', 1);
  await leaveReward(phone);
  await entry(phone, 'Summit, Available').click();
  await expect(phone.getByText('Path completed!')).toBeInViewport();
  expect(await gym.paidXp()).toBe(0);

  await context.setOffline(false);
  await expect(phone.getByText(/waiting to sync/i)).toHaveCount(0);
  await restart();
  await expect(shownXp(phone, 145)).toBeVisible();
  expect(await gym.payments()).toEqual([10, 10, 50, 5, 10, 10, 50]);
});

test("two tabs keep each other's queue", async ({ page, context, api }) => {
  const gym = await pathScene(api);
  const oneStage = (title: string) =>
    aPath([aStage({ title, exercises: [anExercise()] })], { title });
  await gym.save(oneStage('Legs'));
  await gym.save(oneStage('Arms'));
  await signInAs(page, gym.member);
  await expect(entry(page, 'Legs, Available')).toBeVisible();
  await untilInstalled(page);

  await context.setOffline(true);
  const other = await context.newPage();
  await other.goto('/app/');
  await other.getByRole('radio', { name: /^Arms/ }).click();
  await Promise.all([
    play(page, 'Legs, Available', 1),
    play(other, 'Arms, Available', 1),
  ]);
  for (const tab of [page, other]) {
    await leaveReward(tab);
    await expect(tab.getByText('2 exercises waiting to sync')).toBeVisible();
  }

  await context.setOffline(false);
  for (const tab of [page, other]) {
    await expect(tab.getByText(/waiting to sync/i)).toHaveCount(0);
    await expect(shownXp(tab, 125)).toBeVisible();
  }
  expect(await gym.payments()).toEqual([10, 50, 5, 10, 50]);
});
