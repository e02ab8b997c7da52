import { expect, test } from './fixtures';

const THREE_DAYS = [
  { do: 'onboard', apps: ['net.metaquotes.metatrader5'] },
  ...[
    ['11', 'win', '240'],
    ['12', 'loss', '85.50'],
    ['13', 'win', '10'],
  ].flatMap(([date, result, pnl]) => [
    { do: 'wait', until: `2027-01-${date}T09:00-05:00` },
    { do: 'checklist' },
    { do: 'trade', result, pnl },
  ]),
];

test('the chart shows the value under the finger, until it is tapped again', async ({
  page,
  openPreview,
}) => {
  await openPreview();
  await page.evaluate((steps) => window.phone.play(steps), THREE_DAYS);
  await page.getByRole('tab', { name: 'History' }).click();
  const card = page.getByRole('group', { name: 'Results' });
  const chart = card.getByRole('img', { name: /^Chart/ });
  const [first, second] = [{ position: { x: 20, y: 90 } }, { position: { x: 150, y: 90 } }];

  await chart.hover(first);
  await page.mouse.down();
  await expect(card).toContainText(/Mon 11 Jan\+240\.00.*Running total\+240\.00/);
  await chart.hover(second);
  await page.mouse.up();
  await expect(card).toContainText(/Tue 12 Jan−85\.50.*Running total\+154\.50/);

  await chart.click(second);
  await expect(card).toContainText('3 trading days+164.50');
});

test('the panel’s sample months fill History and the streak', async ({ page, openPreview }) => {
  await openPreview();
  await page.getByRole('button', { name: 'Simulator controls' }).click();
  await page.getByRole('button', { name: 'Load sample data' }).click();
  await page.keyboard.press('Escape');

  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByText('Net P&L · 14 trading days')).toBeVisible();
  await expect(page.getByRole('button', { name: '11-day streak' })).toBeVisible();
});
