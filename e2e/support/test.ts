import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from '@playwright/test';

import { type Api, apiAt } from './api';
import { type Server, startServer } from './server';
import { signInAs } from './signInAs';

interface Fixtures {
  api: Api;
  pageErrors: Error[];
  /** Another person's phone: a browser of its own, signed in. */
  openPhone: (
    person: { token: string },
    path?: string,
    options?: BrowserContextOptions
  ) => Promise<Page>;
}

export const test = base.extend<Fixtures, { server: Server }>({
  server: [
    // Playwright reads a fixture's needs from this pattern.

    async ({}, use) => {
      const server = await startServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 240_000 },
  ],

  baseURL: async ({ server }, use) => {
    await use(server.url);
    await server.resetClock();
  },

  api: ({ server }, use) => use(apiAt(server.url)),

  pageErrors: [
    async ({ context }, use) => {
      const errors: Error[] = [];
      context.on('weberror', (thrown) => errors.push(thrown.error()));
      await use(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  openPhone: async ({ browser, pageErrors }, use) => {
    const phones: BrowserContext[] = [];
    await use(async (person, path, options) => {
      const phone = await browser.newContext(options);
      phones.push(phone);
      phone.on('weberror', (thrown) => pageErrors.push(thrown.error()));
      const page = await phone.newPage();
      await signInAs(page, person, path);
      return page;
    });
    await Promise.all(phones.map((phone) => phone.close()));
  },
});

export { expect };
