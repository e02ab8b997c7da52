import type { Page } from '@playwright/test';

import { METATRADER } from '../phone/apps';
import { expect, test } from './fixtures';

const button = (within, name: string) => within.getByRole('button', { name, exact: true });
const overlay = (within) => within.getByRole('region', { name: 'Block Overlay' });

const closeTheDay = (page: Page) =>
  page.evaluate(
    (app) =>
      window.phone.play([
        { do: 'onboard', apps: [app] },
        { do: 'checklist' },
        { do: 'trade', result: 'loss' },
      ]),
    METATRADER,
  );

async function launch(within, label: string) {
  await button(within, 'Launcher').click();
  await button(within, label).click();
}

test('a locked app gets the overlay, full and compact, whose button opens Home', async ({
  page,
  openPreview,
}) => {
  await openPreview();
  await closeTheDay(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await launch(page, 'MetaTrader 5');
  await expect(overlay(page)).toContainText('MetaTrader 5 is locked');
  await expect(button(page, 'Buy')).toBeHidden();

  const timer = overlay(page).getByRole('timer');
  await expect(timer).toHaveText(/^14:5\d:\d\d$/);
  await expect(timer).not.toHaveText(await timer.innerText());

  await button(page, 'Split screen').click();
  await expect(overlay(page)).toHaveAttribute('data-form', 'compact');
  await page.getByLabel('Write in Messages').click();

  await button(page, 'Back to the app').click();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test("the system's Back reaches the app's navigation, then leaves it", async ({
  page,
  openPreview,
}) => {
  await openPreview();
  await closeTheDay(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Previous screen').click();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await button(page, 'Previous screen').click();
  await expect(button(page, 'MetaTrader 5')).toBeVisible();
});

test('the switch in accessibility settings starts the blocker', async ({ page, openPreview }) => {
  await openPreview({ service: 'off' });
  await closeTheDay(page);
  await launch(page, 'MetaTrader 5');
  await expect(button(page, 'Buy')).toBeVisible();
  await launch(page, 'Settings');
  await button(page, 'Accessibility').click();
  await page.getByRole('switch', { name: 'Use Dawnlatch' }).check();
  await launch(page, 'MetaTrader 5');
  await expect(overlay(page)).toBeVisible();
});

test('data survives a reload, until the phone starts afresh', async ({ page, openPreview }) => {
  await openPreview({ clock: 'stopped' });
  await closeTheDay(page);
  await button(page, 'Simulator controls').click();
  await button(page, 'One hour').click();
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  expect(
    await page.evaluate(() => window.phone.database.query('SELECT verdict FROM day_sessions')),
  ).toEqual([{ verdict: 'clean' }]);
  await launch(page, 'MetaTrader 5');
  await expect(overlay(page).getByRole('timer')).toHaveText('14:00:00');

  await button(page, 'Simulator controls').click();
  await Promise.all([page.waitForEvent('load'), button(page, 'Start afresh').click()]);
  await launch(page, 'MetaTrader 5');
  await expect(button(page, 'Buy')).toBeVisible();
});

test('the text scale, the insets and the colour scheme reach the app', async ({
  page,
  openPreview,
}) => {
  const label = page.getByRole('tab', { name: 'Settings' }).getByText('Settings');
  const style = () =>
    label.evaluate((element) => {
      const { fontSize, color } = getComputedStyle(element);
      return { size: parseFloat(fontSize), color };
    });

  await openPreview({ scheme: 'light' });
  await closeTheDay(page);
  const normal = await style();
  const tabs = await page
    .getByRole('tablist')
    .evaluate((bar) => bar.getBoundingClientRect().bottom);
  expect(tabs).toBeLessThanOrEqual((await button(page, 'Launcher').boundingBox()).y);

  await openPreview({ textScale: 1.25 });
  expect(await style()).toEqual({ ...normal, size: normal.size * 1.25 });
  await page.evaluate(() => window.phone.setColorScheme('dark'));
  await expect(label).not.toHaveCSS('color', normal.color);
});

test('on a wide page, the panel drives the phone beside it', async ({ page, openPreview }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await openPreview({ clock: 'stopped' });
  await closeTheDay(page);
  const screen = page.frameLocator('iframe');
  const timer = overlay(screen).getByRole('timer');

  await button(page, 'Reboot').click();
  await button(screen, 'MetaTrader 5').click();
  await page.getByLabel('Phone clock').fill('2027-01-07T21:30');
  await button(page, 'Set clock').click();
  await expect(timer).toHaveText('02:30:00');

  await button(page, 'To the next reset').click();
  await expect(overlay(screen)).toContainText('checklist');
  await page.getByLabel('Phone time zone').selectOption('Asia/Tokyo');
  await expect(page.getByText('Fri 8 Jan, 2:00 PM')).toBeVisible();
});

test('a bad address says what is wrong with it', async ({ page }) => {
  await page.goto('/?zone=Atlantis');
  await expect(page.getByRole('alert')).toContainText('America/New_York');
});

test('a console error and a request to another origin are both caught', async ({
  page,
  openPreview,
  problems,
  baseURL,
}) => {
  // The preview's own server under its other name, which makes it another origin.
  const elsewhere = String(baseURL).replace('127.0.0.1', 'localhost');
  await openPreview();
  await page.evaluate(() => console.error('planted'));
  await page.evaluate((url) => fetch(url).catch(String), elsewhere);
  await expect.poll(() => problems.join()).toContain('Failed to load resource');
  expect(problems.splice(0)).toEqual(
    expect.arrayContaining(['Console error: planted', `Request to ${elsewhere}/`]),
  );
});
