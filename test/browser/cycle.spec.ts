import { expect, test } from './fixtures';
import { HOUR, traderOn } from './trader';

const FRESH_INSTALL = {
  start: '2027-01-11T09:00:00-05:00',
  locale: 'en-GB',
  service: 'off',
  clock: 'stopped',
};

test('from a fresh install to the next morning', async ({ page, openPreview }) => {
  await openPreview(FRESH_INSTALL);
  const trader = traderOn(page);
  await trader.setUp();
  await trader.checkIn();
  await trader.sees('No trades around news');
  await trader.launch('MetaTrader 5');
  await expect(trader.control('button', 'Buy')).toBeVisible();

  await trader.launch('Dawnlatch');
  await trader.log('Win', '240');
  await trader.sees('1 / 3');
  await trader.waitHours(1);
  await trader.log('Loss', '85.50', 'Save and lock');
  await trader.sees('14:00:00');
  await trader.launch('MetaTrader 5');
  await expect(trader.overlay).toContainText('Your first loss ended the day at 10:00.');
  await trader.press('Back to the app');

  await trader.waitHours(23);
  await trader.sees('Tuesday 12 January');
  await trader.launch('MetaTrader 5');
  await expect(trader.overlay).toContainText('opens as soon as your morning checklist is done.');
  await trader.press('Back to the app');
  await trader.checkIn();
  await trader.sees('0 / 3');
  await trader.launch('MetaTrader 5');
  await expect(trader.control('button', 'Buy')).toBeVisible();
});

test('a prop-firm scalper’s week ends each day on a different limit', async ({
  page,
  openPreview,
}) => {
  await openPreview(FRESH_INSTALL);
  const trader = traderOn(page);
  await trader.setUp();
  await trader.press('Settings', 'tab');
  await trader.press(/^Rules/);
  await trader.press(/^First loss/, 'switch');
  await trader.press(/^Strict/);
  await trader.press(/^Strict/, 'switch');
  await trader.press('Back');
  await trader.press(/^Loss and profit/);
  for (const name of [/^Daily loss/, /^Max losses/, /^Profit target/]) {
    await trader.press(name, 'switch');
  }
  await trader.control('textbox', 'Daily loss limit amount').fill('500');
  await trader.control('textbox', 'Number allowed').fill('2');
  await trader.control('textbox', 'Profit target amount').fill('1,000');
  await trader.press('Back');
  await trader.press('Save');
  await trader.press('Home', 'tab');

  async function tradeADay(trades: string[], reason: string) {
    await trader.checkIn();
    for (const [index, pnl] of trades.entries()) {
      const save = index === trades.length - 1 ? 'Save and lock' : 'Save';
      await trader.log(pnl.startsWith('-') ? 'Loss' : 'Win', pnl, save);
    }
    await trader.sees(reason);
    await trader.waitHours(24);
  }
  await tradeADay(['600', '450.25'], 'You reached your profit target');
  await tradeADay(['100', '-600'], 'You reached your daily loss limit');
  await tradeADay(['-50', '-60'], 'You reached your max losses');
  await tradeADay(['80', '-40', '90'], 'You reached your max trades');

  await trader.checkIn();
  await trader.launch('MetaTrader 5');
  await trader.launch('Dawnlatch');
  await trader.sees('Anything to log?');
  await trader.log('Win', '200');
  await trader.press('End my day');
  await page.getByRole('dialog').getByRole('button', { name: /^End/ }).click();
  await trader.sees('15:00:00');

  await trader.press('Launcher');
  await page.evaluate((ms) => window.phone.setClock(window.phone.now() + ms), 48 * HOUR);
  await trader.press('Dawnlatch');
  await trader.waitHours(1);
  await trader.sees('14:00:00');
  await trader.sees('5-day streak');

  await trader.press('History', 'tab');
  await trader.press('Week', 'radio');
  await trader.sees('+770.25');
});
