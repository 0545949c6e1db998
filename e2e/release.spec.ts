import { appendFileSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import { signInAs } from './support/signInAs';
import { expect, test } from './support/test';

const WORKER = 'dist/web/sw.js';

test.use({ serviceWorkers: 'allow' });

test('the web app starts offline on any screen, and takes a new release', async ({
  page,
  context,
  api,
}) => {
  await signInAs(page, await api.newStudio());
  await expect
    .poll(() => page.evaluate(() => !!navigator.serviceWorker.controller), {
      timeout: 30_000,
    })
    .toBe(true);

  await context.setOffline(true);
  await page.goto('/app/admin');
  await expect(
    page.getByRole('heading', { name: 'Studio admin' })
  ).toBeVisible();
  await expect(
    page.getByRole('status').getByText('You’re offline')
  ).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByText('You’re offline')).toHaveCount(0);

  // The server would prefer the compressed copies to the changed file.
  for (const copy of ['br', 'gz']) rmSync(`${WORKER}.${copy}`, { force: true });
  const built = readFileSync(WORKER);
  try {
    appendFileSync(WORKER, '\n// The next release');
    await page.evaluate(
      async () => void (await (await navigator.serviceWorker.ready).update())
    );
    await Promise.all([
      page.waitForEvent('load'),
      page.getByRole('button', { name: 'Reload' }).click(),
    ]);
  } finally {
    writeFileSync(WORKER, built);
  }
  await expect(
    page.getByRole('heading', { name: 'Studio admin' })
  ).toBeVisible();
});
