import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { LARGE_TEXT, showOn, SMALL, USUAL, walk } from '../../dev/screenshots/tour';
import { TOURS } from '../../dev/screenshots/tours';
import { expect, test } from './fixtures';
import { layoutFaults } from './layoutFaults';

/** A dialog, or else the Block Overlay, or else the app. The simulated phone is not judged. */
const IN_FRONT = [
  '[role=dialog]',
  '[aria-label="Block Overlay"]',
  'body:not(:has([role=dialog])) #app:not([inert])',
].join();

const measure = (page: Page) => page.locator(IN_FRONT).evaluate(layoutFaults);

async function axeFaults(page: Page, onlyRule?: string) {
  // Legacy mode stays in the page, which is quicker and enough without frames.
  const axe = new AxeBuilder({ page }).include(IN_FRONT).setLegacyMode();
  axe.options({ resultTypes: ['violations'], ...(onlyRule && { runOnly: [onlyRule] }) });
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id} in ${nodes[0].html}`);
}

for (const tour of TOURS) {
  test(`${tour.name}: every scene is accessible and fits`, async ({ page }) => {
    test.slow();
    for await (const scene of walk(page, tour)) {
      await showOn(page, { ...SMALL, scheme: 'dark' });
      const small = [...(await measure(page)), ...(await axeFaults(page, 'color-contrast'))];
      expect.soft(small, `${scene}, small and dark`).toEqual([]);
      await showOn(page, { ...USUAL, scheme: 'light' });
      expect.soft([...(await measure(page)), ...(await axeFaults(page))], scene).toEqual([]);
    }
  });

  test(`${tour.name}: every scene fits a small phone with large text`, async ({ page }) => {
    test.slow();
    for await (const scene of walk(page, tour, LARGE_TEXT)) {
      await showOn(page, { ...SMALL, scheme: 'light' });
      expect.soft(await measure(page), scene).toEqual([]);
    }
  });
}

test('each kind of fault is caught when it is planted', async ({ page }) => {
  await page.setContent(`
    <div id="app" style="width: 60px">
      <button style="width: 47px; height: 48px">Go</button>
      <p style="overflow-wrap: anywhere">+1,234,567.89</p>
      <p style="color: #ccc">Unbreakable</p>
      <p style="margin-top: 100vh">Lost</p>
    </div>`);
  expect(await measure(page)).toEqual([
    '“Go” is a target of 47 by 48',
    '“+1,234,567.89” breaks across lines',
    '“Unbreakable” overflows sideways',
    '“Lost” is below the screen, and does not scroll',
  ]);
  expect(await axeFaults(page)).toEqual([expect.stringContaining('color-contrast')]);
});
