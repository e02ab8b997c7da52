import type { Step } from '../../replay/caseFile';
import { scene, type Tour } from '../tour';
import { CHECKLIST, onboard } from './steps';

const filled = (length: number, words: string) => ''.padEnd(length, words);

const APP = { packageId: 'com.example.broker', label: 'International Brokers Professional Trader' };
const RULE = filled(120, 'I wait for confirmation on the higher timeframe. ');
const AMOUNT = '9999999999.9999';

const trade = (result: string, pnl: string): Step => ({
  do: 'trade',
  instrument: filled(30, 'W'),
  note: filled(1000, 'Waited for the retest, and sized down before the news. '),
  result,
  pnl,
});

export const extremes: Tour = {
  name: 'the longest text and the largest amounts',
  scenes: [
    scene('longest-checklist', RULE, async (t) => {
      await t.page.evaluate((app) => window.phone.install(app), APP);
      const limits = { maxTrades: 50, firstLoss: false, lossLimit: AMOUNT, maxLosses: 50 };
      await t.play(onboard({ ...limits, apps: [APP.packageId], rules: [RULE] }));
      await t.press('Complete checklist to unlock');
    }),
    scene('longest-home', 'Anything to log?', (t) =>
      t.play(
        CHECKLIST,
        trade('loss', AMOUNT),
        { do: 'launch', app: APP.packageId },
        { do: 'wait', until: '2027-09-29T10:00-04:00' },
        CHECKLIST,
        trade('breakeven', '-125000.50'),
        trade('win', AMOUNT),
        trade('win', AMOUNT),
        { do: 'launch', app: APP.packageId },
      ),
    ),
    scene('longest-journal', /^Long\s·\s/, (t) => t.press('Journal', 'tab')),
    scene('longest-trade', 'Waited for the retest', (t) => t.press(/, Long, /)),
    scene('longest-trade-edit', '1000 / 1000', (t) => t.press('Edit trade')),
    scene('longest-history', 'Win rate', async (t) => {
      await t.restart();
      await t.press('History', 'tab');
      await t.page.getByRole('img', { name: /^Chart/ }).click({ position: { x: 20, y: 20 } });
    }),
    scene('longest-journal-day', APP.label, (t) => t.press(/^Thu 7 Jan/)),
    scene('longest-streak', '1 day with a P&L', async (t) => {
      await t.press('History', 'tab');
      await t.press(/-day streak$/);
    }),
    scene('longest-rules', 'More rules', async (t) => {
      await t.press('Back');
      await t.openSetting('Rules');
    }),
    scene('longest-limits', 'Saves as', (t) => t.press(/^Loss and profit/)),
    scene('longest-overlay', `${APP.label} is locked`, async (t) => {
      await t.play({ do: 'endDay' });
      await t.page.evaluate((app) => window.phone.launch(app), APP.packageId);
    }),
  ],
};
