import { randomUUID } from 'node:crypto';

import { savePath } from '@gym/core/paths/api';
import type { ExerciseInput } from '@gym/core/paths/schemas';
import { expect, type Page } from '@playwright/test';

import type { Api } from './api';

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Publishes a path with these stages. An exercise is one set of 10 reps unless it says otherwise. */
export async function publishStages(
  api: Api,
  admin: { token: string; studioId: string },
  stages: Record<string, (Partial<ExerciseInput> & { name: string })[]>
) {
  const id = randomUUID();
  const { path } = await api.call(admin, savePath, {
    params: { studioId: admin.studioId, pathId: id },
    body: {
      id,
      revision: 0,
      title: 'Foundations',
      published: true,
      stages: Object.entries(stages).map(([title, exercises]) => ({
        id: randomUUID(),
        kind: 'stage' as const,
        title,
        exercises: exercises.map((exercise) => ({
          id: randomUUID(),
          mode: 'reps' as const,
          sets: 1,
          reps: 10,
          ...exercise,
        })),
      })),
    },
  });
  return path;
}

/** From a stage's overview into its timer. */
export async function startStage(page: Page) {
  await button(page, /^(Start|Continue|Train again)$/).click();
  await expect(page.getByRole('timer')).toBeVisible();
}

/** Ends a rep set, or skips a timed phase. */
export async function finishSet(page: Page) {
  await button(page, /^(Done|Skip)$/).click();
}

/** Through every page of the reward, back to the map. */
export async function leaveReward(page: Page) {
  const last = button(page, 'Back to the map');
  await expect(page.getByRole('heading', { name: /complete!$/ })).toBeVisible();
  while (!(await last.isVisible())) await button(page, 'Continue').click();
  await last.click();
}
