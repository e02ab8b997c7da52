import type { Page } from '@playwright/test';

import type { Fault } from '../../test/phone/faults';
import type { Step } from '../replay/caseFile';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** What a scene is written in: a trader's taps, and what befalls their phone. */
export function traderOn(page: Page) {
  const find = (role: Role, name: Name) => page.getByRole(role, { name, exact: true }).first();
  const press = (name: Name, role: Role = 'button') => find(role, name).click();
  /** Ends with a cold start, on Home. */
  const play = (...steps: Step[]) => page.evaluate((all) => window.phone.play(all), steps);

  return {
    page,
    press,
    play,
    type: (name: Name, text: string) => find('textbox', name).fill(text),
    loadSample: (days?: number) =>
      page.evaluate((count) => window.phone.loadSample({ days: count }), days),
    async openSetting(title: string) {
      await press('Settings', 'tab');
      await press(new RegExp(`^${title}`));
    },
    /** Lasts until `restart`. */
    suffer: (fault: Fault) =>
      page.evaluate((each) => void window.phone.faults.inject({ times: Infinity, ...each }), fault),
    async restart() {
      await page.evaluate(() => window.phone.faults.clear());
      await play();
    },
  };
}

export type Trader = ReturnType<typeof traderOn>;
