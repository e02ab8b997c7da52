import { CHECKLIST, onboard, WIN } from '../../dev/screenshots/scenes/steps';
import { traderOn } from '../../dev/screenshots/trader';
import { expect, test } from './fixtures';

test('a double tap on Continue skips no step', async ({ page, openPreview }) => {
  await openPreview();
  await traderOn(page).press('Set my rules');
  await page.getByRole('button', { name: 'Continue' }).dblclick();
  await expect(page.getByRole('heading', { name: 'Build your checklist' })).toBeVisible();
});

test('Back works beneath a toast', async ({ page, openPreview }) => {
  await openPreview();
  const trader = traderOn(page);
  await trader.play(onboard(), CHECKLIST, WIN);
  for (const name of [/^NQ, Long/, 'Edit trade', 'Save']) await trader.press(name);
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });

  await page.getByRole('button', { name: 'Back' }).click({ force: true });
  await expect(page.getByRole('button', { name: 'Log trade' })).toBeVisible();
});

test('on a tablet, content and the tabs keep to a column', async ({ page, openPreview }) => {
  await openPreview();
  await traderOn(page).play(onboard(), CHECKLIST);
  await page.setViewportSize({ width: 740, height: 800 });

  for (const part of [page.getByRole('button', { name: 'Log trade' }), page.getByRole('tablist')])
    await expect.poll(() => part.boundingBox()).toMatchObject({ x: 94, width: 552 });
});
