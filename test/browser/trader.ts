import type { Page } from '@playwright/test';

import { expect } from './fixtures';

export const HOUR = 60 * 60 * 1000;

/** Only taps and typing, as a trader would use the phone; the simulator just lets time pass. */
export function traderOn(page: Page) {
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
      await expect(control('button', /^Submit/)).toBeDisabled();
      for (const item of await page.getByRole('checkbox').all()) await item.click();
      await press(/^Submit/);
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
