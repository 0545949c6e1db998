import { OAuth2Server } from 'oauth2-mock-server';

import { apiAt } from './support/api';
import { startServer } from './support/server';
import { expect, test } from './support/test';

const provider = new OAuth2Server();

const withProvider = test.extend({
  server: [
    async ({}, use) => {
      await provider.issuer.keys.generate('RS256');
      await provider.start(0, '127.0.0.1');
      const issuer = `http://127.0.0.1:${provider.address().port}`;
      provider.issuer.url = issuer;
      const server = await startServer({
        OIDC_PROVIDERS: JSON.stringify([
          { id: 'club', name: 'Club ID', issuer, clientId: 'gym' },
        ]),
      });
      await use(server);
      await Promise.all([server.stop(), provider.stop()]);
    },
    { scope: 'worker', timeout: 240_000 },
  ],
});

withProvider(
  'a member signs in to their account through a provider',
  async ({ page, context, server }) => {
    const api = apiAt(server.url);
    const { email } = await api.newMember(await api.newStudio(), 'Zoë');
    provider.service.on('beforeTokenSigning', ({ payload }) => {
      Object.assign(payload, { email, email_verified: true });
    });
    const contacted = new Set<string>();
    context.on('request', (request) =>
      contacted.add(new URL(request.url()).origin)
    );

    await page.goto('/');
    const button = page.getByRole('button', { name: 'Continue with Club ID' });
    await expect(button).toBeVisible();
    expect([...contacted]).toEqual([server.url]);

    provider.service.once('beforeAuthorizeRedirect', ({ url }) => {
      url.searchParams.set('state', 'of-another-attempt');
    });
    await button.click();
    await expect(page.getByRole('alert')).toContainText('Club ID didn’t work');

    await button.click();
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
    await expect(page.getByText(/Zoë/).first()).toBeVisible();
    await expect.poll(() => context.pages().length).toBe(1);
  }
);
