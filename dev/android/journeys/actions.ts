import type { Trader } from '../runtime/trader';

export async function openSetting(t: Trader, title: string) {
  await t.press('Settings', 'tab');
  await t.press(new RegExp(`^${title}`));
}

export const openChecklist = (t: Trader) => t.press('Complete checklist to unlock');

/** From Home, up to the form's Save. */
export async function fillInTrade(t: Trader, instrument: string, result: string, pnl: string) {
  await t.press('Log trade');
  await t.type('Instrument', instrument);
  await t.press('Long', 'radio');
  await t.press(result, 'radio');
  await t.type(/^P&L/, pnl);
}
