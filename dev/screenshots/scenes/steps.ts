import { METATRADER, TRADINGVIEW } from '../../../test/phone/apps';
import type { Step } from '../../replay/caseFile';
import type { Trader } from '../trader';

export const onboard = (settings = {}): Step => ({
  do: 'onboard',
  apps: [METATRADER, TRADINGVIEW],
  rules: ['I checked today’s news calendar', 'Every entry has a stop before I take it'],
  ...settings,
});

/** Waits until this time on the day that every tour starts. */
export const at = (time: string): Step => ({ do: 'wait', until: `2027-01-07T${time}-05:00` });

export const CHECKLIST: Step = { do: 'checklist' };
export const WIN: Step = { do: 'trade', result: 'win', pnl: '240' };
export const LOSS: Step = { do: 'trade', result: 'loss', pnl: '85.50' };
export const OPEN_METATRADER: Step = { do: 'launch', app: METATRADER };

export async function openMetaTrader(t: Trader) {
  await t.press('Launcher');
  await t.press('MetaTrader 5');
}
