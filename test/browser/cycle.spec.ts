import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';

const HOUR = 60 * 60 * 1000;

/** Only taps and typing, as a trader would use the phone; the simulator just lets time pass. */
function traderOn(page: Page) {
  const control = (role, name) => page.getByRole(role, { name, exact: true });
  const press = (name, role = 'button') => control(role, name).click();
  const sees = (text) =>
    expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  const overlay = page.getByRole('region', { name: 'Block Overlay' });

  return {
    control,
    press,
    sees,
    overlay,
    waitHours: (hours) => page.evaluate((ms) => window.phone.wait(ms), hours * HOUR),
    async launch(label) {
      await press('Launcher');
      await press(label);
    },
    async setUp() {
      await press('Set my rules');
      await press('Continue');
      await control('textbox', 'Your own rule').fill('No trades around news');
      await press('Continue');
      await press('Agree and turn on');
      await control('switch', 'Use Dawnlatch').check();
      await press('Previous screen');
      await press('Continue');
      await press(/^MetaTrader 5/, 'checkbox');
      await press('Save');
    },
    async checkIn() {
      await press('Complete checklist to unlock');
      await expect(control('button', 'Submit and unlock')).toBeDisabled();
      for (const item of await page.getByRole('checkbox').all()) await item.click();
      await press('Submit and unlock');
    },
    async log(result, pnl, save = 'Save') {
      await press('Log trade');
      await control('textbox', 'Instrument').fill('NQ');
      await press(result, 'radio');
      await control('textbox', /^P&L/).fill(pnl);
      await press(save);
    },
  };
}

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
  await expect(trader.overlay).toContainText('Complete your morning checklist to unlock it.');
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
