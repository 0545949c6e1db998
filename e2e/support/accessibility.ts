import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** `within` is a CSS selector, for a sheet or a card on another's screen. */
export async function expectAccessible(page: Page, within = 'html') {
  await page.evaluate(axe.source);
  const violations = () =>
    page.evaluate(
      async ({ within, runOnly }) => {
        const results = await (
          window as unknown as { axe: typeof axe }
        ).axe.run(within, {
          runOnly,
        });
        return results.violations.flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`)
        );
      },
      { within, runOnly: WCAG_AA }
    );
  // Polled, because text that is still fading in has too little contrast.
  await expect.poll(violations).toEqual([]);
}
