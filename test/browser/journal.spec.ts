import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';

test.use({ hasTouch: true });

const button = (page: Page, name) => page.getByRole('button', { name, exact: true });
const cards = (page: Page) => page.getByRole('button', { name: /, (Long|Short), / });

/** Moves each finger across the middle of the screen, from one x to another. */
async function slideFingers(page: Page, ...fingers: [from: number, to: number][]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(([from, to], id) => ({
        id,
        x: from + ((to - from) * step) / 10,
        y: 420,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('screenshots are picked, swiped and pinched, and a missing one has a placeholder', async ({
  page,
  openPreview,
}) => {
  await openPreview({ persist: 'off' });
  await page.evaluate(() => window.phone.play([{ do: 'onboard', apps: [] }, { do: 'checklist' }]));
  await button(page, 'Log trade').click();
  await page.getByRole('textbox', { name: 'Instrument' }).fill('NQ');
  await page.getByRole('radio', { name: 'Win' }).click();
  await button(page, 'Add screenshots').click();
  for (const name of ['Chart 1,', 'Chart 2,']) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Add').click();
  await button(page, 'Save').click();

  await cards(page).click();
  await expect(button(page, 'Open screenshot 2')).toBeVisible();
  await expect(page.getByText('Trade logged')).toBeHidden();
  await button(page, 'Open screenshot 1').click();
  await expect(page.getByRole('img', { name: 'Screenshot 1' })).toBeVisible();
  await slideFingers(page, [340, 40]);
  await expect(page.getByText('Screenshot 2 of 2')).toBeVisible();
  const picture = page.getByRole('img', { name: 'Screenshot 2' });
  await expect.poll(() => picture.boundingBox()).toMatchObject({ x: 0, width: 390, height: 260 });
  await slideFingers(page, [170, 60], [220, 330]);
  await expect.poll(async () => (await picture.boundingBox())?.width).toBeGreaterThan(600);

  await page.evaluate(() =>
    window.phone.withoutScreens(async () => window.phone.pictures.files.clear()),
  );
  await cards(page).click();
  await expect(page.getByText('Screenshot missing')).toHaveCount(2);
});

test('a long journal pages to its first trade with few rows mounted', async ({
  page,
  openPreview,
}) => {
  await openPreview({ persist: 'off' });
  await page.evaluate(() => window.phone.loadSample({ days: 60, trades: 160 }));
  await page.evaluate(() =>
    window.phone.database.query(
      "UPDATE trades SET instrument = 'OLDEST' WHERE id = (SELECT id FROM trades ORDER BY sessionDate, position)",
    ),
  );
  await page.getByRole('tab', { name: 'Journal' }).click();
  await cards(page).first().hover();

  let mostMounted = 0;
  await expect(async () => {
    await page.mouse.wheel(0, 700);
    mostMounted = Math.max(mostMounted, await cards(page).count());
    expect(await button(page, /^OLDEST, /).count()).toBe(1);
  }).toPass({ intervals: [50] });
  expect(mostMounted).toBeLessThan(30);
});

test('on a small phone at the largest text, an error and a chosen loss are in sight', async ({
  page,
  openPreview,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPreview({ persist: 'off', textScale: 2 });
  await page.evaluate(() =>
    window.phone.play([
      { do: 'onboard', apps: ['net.metaquotes.metatrader5'] },
      { do: 'checklist' },
      { do: 'trade', result: 'win' },
    ]),
  );
  await button(page, 'Log trade').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Choose win, loss or breakeven.')).toBeInViewport({ ratio: 1 });

  const loss = page.getByRole('radio', { name: 'Loss' });
  await loss.click();
  await expect(button(page, 'Save and lock')).toBeVisible();
  await expect(page.getByRole('radiogroup', { name: 'Result' })).toBeInViewport({ ratio: 1 });
});
