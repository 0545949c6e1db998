import type { Page } from '@playwright/test';

/** Leaves in the browser what signing in does, then opens /app/<path>. */
export async function signInAs(
  page: Page,
  { token }: { token: string },
  path = ''
) {
  await page.goto('/health');
  await page.evaluate(async (token) => {
    const me = await fetch('/me', {
      headers: { authorization: `Bearer ${token}` },
    });
    const account = { ...(await me.json()), studioId: null };
    localStorage.setItem('gym.token', token);
    await new Promise((stored) => {
      const opening = indexedDB.open('keyval-store');
      opening.onupgradeneeded = () =>
        opening.result.createObjectStore('keyval');
      opening.onsuccess = () => {
        const writing = opening.result.transaction('keyval', 'readwrite');
        writing.objectStore('keyval').put(account, 'device/account');
        writing.oncomplete = stored;
      };
    });
  }, token);
  await page.goto(`/app/${path.replace(/^\/(app\/)?/, '')}`);
}
