import { fileURLToPath } from 'node:url';

import { getPath, listPaths } from '@gym/core/builder/api';
import { savePath } from '@gym/core/paths/api';
import type { PathInput } from '@gym/core/paths/schemas';
import { getHome, sendCompletions } from '@gym/core/rewards/api';
import type { Page } from '@playwright/test';

import { anExercise, aPath, aRun, aStage } from '../core/test/support/paths';
import { expectAccessible } from './support/accessibility';
import type { Api, Owner } from './support/api';
import { signInAs } from './support/signInAs';
import { expect, test } from './support/test';

const LAPTOP = { width: 1280, height: 800 };
const CLIP = fileURLToPath(
  new URL('../server/clips/squat.mp4', import.meta.url)
);

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });
const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

function pathsOf(api: Api, owner: Owner) {
  const params = { studioId: owner.studioId };
  return {
    save: async (body: PathInput) =>
      (
        await api.call(owner, savePath, {
          params: { ...params, pathId: body.id },
          body,
        })
      ).path,
    read: async (pathId: string) =>
      (await api.call(owner, getPath, { params: { ...params, pathId } })).path,
    list: async () => (await api.call(owner, listPaths, { params })).paths,
  };
}

test('acceptance 2: an admin builds and publishes two stages and a gate, and a member sees only the first open', async ({
  page,
  api,
  openPhone,
}) => {
  const owner = await api.newStudio();
  await signInAs(page, owner, 'admin/paths');
  await button(page, 'New path').click();

  await button(page, 'Publish').click();
  await expect(shown(page, 'Please fill this in.')).toBeVisible();
  await expect(
    shown(page, 'A published stage needs an exercise.')
  ).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Path title').fill('Winter strength');
  await button(page, 'Show me').click();

  await button(page, 'Add exercises').click();
  await button(page, /bodyweight basics/).click();
  await page.getByRole('checkbox', { name: 'Squat', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Plank', exact: true }).click();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await button(page, /^Squat/).click();
  await button(page, /Tabata/).click();
  await button(page, /^Plank/).click();
  await field(page, 'Work').fill('1,5');
  await expect(shown(page, 'From 0:05 to 60:00.')).toBeVisible();
  await field(page, 'Work').fill('1:30');
  await expectAccessible(page);
  await button(page, 'Back to the path').click();
  await expect(button(page, /^Stage 1/)).toContainText(
    '2 exercises · 9 min · 70 XP'
  );

  await button(page, 'Add stage').click();
  await button(page, 'Add exercises').click();
  await field(page, 'Search or name an exercise').fill('Sled push');
  await button(page, 'Create “Sled push”').click();
  await button(page, 'Done').click();
  await button(page, 'Back to the path').click();

  await button(page, 'Add gate').click();
  await expect(field(page, 'Stars')).toHaveValue('3');
  await field(page, 'Level needed').fill('3');
  await field(page, 'Stars').fill('5');
  await expect(shown(page, /gate skip is cheaper.*3 stars/)).toBeVisible();
  await button(page, 'Back to the path').click();
  await button(page, 'Publish').click();
  await expect(shown(page, 'Members can start now.')).toBeVisible();

  const paths = pathsOf(api, owner);
  expect((await paths.read((await paths.list())[0]!.id)).stages).toMatchObject([
    {
      exercises: [
        { name: 'Squat', mode: 'timed', sets: 8, workSec: 20, restSec: 10 },
        { name: 'Plank', workSec: 90, unit: 'sec' },
      ],
    },
    { exercises: [{ name: 'Sled push' }] },
    { kind: 'gate', minLevel: 3, unlockCostStars: 5 },
  ]);
  const phone = await openPhone(await api.newMember(owner));
  for (const name of [
    /^Stage 1, Available/,
    /^Stage 2, Locked/,
    /^Gate 1, Locked/,
  ]) {
    await expect(phone.getByLabel(name)).toBeVisible();
  }
});

test('a new studio publishes a starter path with an uploaded video, which a member then plays', async ({
  page,
  api,
  openPhone,
}) => {
  const owner = await api.newStudio();
  await signInAs(page, owner);

  await button(page, 'Add a first path').click();
  await expect(shown(page, 'Cardio Climb')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Use as a draft: Strong Start').click();
  await button(page, /^First steps/).click();
  await button(page, /^March in place/).click();
  await button(page, 'Video and instructions').click();
  await expect(field(page, 'Instructions')).toHaveValue(/^Stand tall/);

  await field(page, 'Name').fill('squat');
  await button(page, 'Save').click();
  await expect(
    shown(page, 'already has an exercise of this name')
  ).toBeVisible();
  await field(page, 'Name').fill('Warm-up march');
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Add a video').click();
  await (await choosing).setFiles(CLIP);
  await expect(page.locator('video')).toBeVisible({ timeout: 30_000 });
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, /^Warm-up march.*Has a video/)).toBeVisible();
  await button(page, 'Back to the path').click();
  await button(page, 'Publish').click();
  await expect(shown(page, 'Members can start now.')).toBeVisible();

  const phone = await openPhone(await api.newMember(owner));
  await phone.getByLabel(/^First steps, Available/).click();
  await button(phone, 'Start').click();
  await expect(shown(phone, 'Warm-up march').first()).toBeVisible();
  await expect
    .poll(() =>
      phone
        .locator('video')
        .last()
        .evaluate((video: HTMLVideoElement) => video.currentTime)
    )
    .toBeGreaterThan(0);
});

test('unsaved edits survive a reload, a failed save and a save by another admin', async ({
  page,
  api,
}) => {
  const owner = await api.newStudio();
  const paths = pathsOf(api, owner);
  const path = await paths.save(
    aPath(['Legs', 'Arms', 'Core'].map((title) => aStage({ title })))
  );
  await page.setViewportSize(LAPTOP);
  await signInAs(page, owner, `admin/paths/${path.id}`);

  for (const undo of ['Undo', 'Undo the last change']) {
    await button(page, 'Options for Arms').click();
    await button(page, 'Remove').click();
    await expect(shown(page, 'Removed: Arms')).toBeVisible();
    await expect(button(page, /^Arms/)).toBeHidden();
    await button(page, undo).click();
    await expect(button(page, /^Arms/)).toBeVisible();
  }
  await field(page, 'Stage title').fill('Strong legs');
  await button(page, 'Reorder').first().click();
  await button(page, 'Move Core up').click();
  await button(page, 'Done').click();
  await page.reload();
  await expect(field(page, 'Stage title')).toHaveValue('Strong legs');

  const pathCalls = `**/studios/*/paths/${path.id}`;
  await page.route(pathCalls, (route) => route.abort());
  await button(page, 'Save').click();
  await expect(shown(page, 'No connection to the server.')).toBeVisible();
  await page.unroute(pathCalls);
  // The other admin gets in just before this save arrives.
  await page.route(pathCalls, async (route) => {
    if (route.request().method() === 'PUT')
      await paths.save({ ...path, title: 'Theirs' });
    await route.continue();
  });
  await button(page, 'Save').click();
  await expect(
    shown(page, 'Another admin saved this path first.')
  ).toBeVisible();
  await page.unroute(pathCalls);
  await expect(field(page, 'Stage title')).toHaveValue('Strong legs');
  await expectAccessible(page);
  expect((await paths.read(path.id)).title).toBe('Theirs');

  await button(page, 'Replace their version').click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Replace their version' })
    .click();
  await expect(button(page, 'Saved')).toBeVisible();
  expect(await paths.read(path.id)).toMatchObject({
    revision: 3,
    stages: [{ title: 'Strong legs' }, { title: 'Core' }, { title: 'Arms' }],
  });
});

test('paths are previewed, charted, copied, reordered and deleted from their list', async ({
  page,
  api,
  server,
}) => {
  const owner = await api.newStudio();
  const params = { studioId: owner.studioId };
  const paths = pathsOf(api, owner);
  const arms = aStage({ title: 'Arms', exercises: [anExercise()] });
  const path = await paths.save(
    aPath([aStage({ title: 'Legs' }), arms], { title: 'Basics' })
  );
  await api.call(await api.newMember(owner), sendCompletions, {
    params,
    body: { completions: aRun(path, 0, server.now()) },
  });
  await signInAs(page, owner, 'admin/paths');
  const choose = async (item: string) => {
    await button(page, 'Options for Basics').click();
    await button(page, item).click();
  };

  await choose('Preview as a member');
  await expect(shown(page, 'Nothing is recorded.')).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Arms, Locked/).click();
  await button(page, 'Start').click();
  await button(page, 'Done').click();
  await expect(shown(page, 'End of the preview')).toBeVisible();
  expect(await api.call(owner, getHome, { params })).toMatchObject({
    membership: { xp: 0 },
    openRuns: [],
  });

  await page.goto('/app/admin/paths');
  await choose('Member progress');
  await expect(
    page.getByRole('img', { name: 'Arms: 1 reached, 0 finished' })
  ).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();

  await choose('Duplicate');
  await button(page, 'Save').click();
  await expect(button(page, 'Saved')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Reorder').click();
  await button(page, 'Move Basics down').click();
  await expect
    .poll(paths.list)
    .toMatchObject([
      { title: 'Basics (copy)', published: false },
      { title: 'Basics' },
    ]);
  await button(page, 'Done').click();
  await expectAccessible(page);

  await choose('Delete path');
  await expect(page.getByRole('alertdialog')).toContainText(
    '1 member is on this path.'
  );
  await button(page, 'Delete').click();
  await expect.poll(paths.list).toHaveLength(1);
});
