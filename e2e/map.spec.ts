import { deletePath } from '@gym/core/paths/api';

import { expectAccessible } from './support/accessibility';
import {
  aGate,
  anExercise,
  aPath,
  aRun,
  aStage,
  entry,
  pathScene,
  shownXp,
} from './support/pathScene';
import { finishSet, leaveReward, startStage } from './support/playStage';
import { signInAs } from './support/signInAs';
import { expect, test } from './support/test';

test("a map of 200 entries opens at the member's place, draws in part and is accessible", async ({
  page,
  api,
  server,
}) => {
  const gym = await pathScene(api);
  const stages = Array.from({ length: 200 }, (_, index) =>
    index === 152
      ? aGate({
          title: 'Summit',
          minLevel: 20,
          unlockCostStars: 3,
          unlockCostHearts: 2,
        })
      : aStage({ title: `Step ${index + 1}`, exercises: [anExercise()] })
  );
  const path = await gym.save(aPath(stages));
  await gym.save(aPath([aStage()], { title: 'Mobility' }));
  await gym.send(
    stages.slice(0, 150).flatMap((_, index) => aRun(path, index, server.now()))
  );

  await signInAs(page, gym.member);
  await expect(entry(page, 'Step 151, Available')).toBeInViewport();
  await expect(
    page.getByRole('radio', { name: 'Path, 150 of 200 completed' })
  ).toBeChecked();
  await expect(entry(page, 'Summit, Locked')).toContainText(
    '2 stages to go · 9,995 XP to level 20'
  );
  await expectAccessible(page);
  await entry(page, 'Summit, Locked').scrollIntoViewIfNeeded();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Show 149 earlier stages' }).click();
  await expect(entry(page, 'Step 1, Completed')).toBeInViewport();
  await entry(page, 'Step 1, Completed').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    await expect(entry(page, 'Step 200, Locked')).toBeInViewport({
      timeout: 300,
    });
  }).toPass({ intervals: [0] });
  await expect.poll(() => entry(page, 'Step').count()).toBeLessThan(60);
});

test('an edit in the middle of a stage, and a deletion, cost the member nothing', async ({
  page,
  api,
  server,
}) => {
  const gym = await pathScene(api);
  const [first, second] = [aStage({ title: 'One' }), aStage({ title: 'Two' })];
  const path = await gym.save(aPath([first, second]));
  await signInAs(page, gym.member);
  await entry(page, 'One, Available').click();
  await startStage(page);
  await finishSet(page);

  const exercises = [anExercise({ name: 'Burpee' })];
  const edited = await gym.save({
    ...path,
    stages: [{ ...first, title: 'Renamed', exercises }, second],
  });
  await finishSet(page);
  await finishSet(page);
  await leaveReward(page);
  await expect(entry(page, 'Renamed, Completed')).toBeVisible();
  await expect(shownXp(page, 85)).toBeVisible();

  await gym.send(aRun(edited, 1, server.now()).slice(0, 2));
  await api.call(gym.admin, deletePath, {
    params: { ...gym.params, pathId: path.id },
  });
  await page.reload();
  await expect(
    page.getByText('Your studio has no challenges yet.')
  ).toBeVisible();
  await expectAccessible(page);
  await entry(page, 'Continue: Two').click();
  await startStage(page);
  await finishSet(page);
  await leaveReward(page);
  await expect(shownXp(page, 165)).toBeVisible();
  await expect.poll(gym.paidXp).toBe(165);
});
