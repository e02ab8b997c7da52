import { scene, type Tour } from '../tour';
import type { Trader } from '../trader';
import { at, openMetaTrader } from './steps';

async function fillInTrade(t: Trader, [instrument, direction, result, pnl, chart]: string[]) {
  await t.type('Instrument', instrument);
  await t.press(direction, 'radio');
  await t.press(result, 'radio');
  await t.type(/^P&L/, pnl);
  await t.press('Add screenshots');
  await t.press(new RegExp(`^${chart},`), 'checkbox');
  await t.press('Add');
}

async function tick(t: Trader, ...items: RegExp[]) {
  for (const item of items) await t.press(item, 'checkbox');
}

export const lockCycle: Tour = {
  name: 'the lock cycle',
  address: { locale: 'en-GB' },
  scenes: [
    scene('home-locked', 'Check in before you trade', (t) => t.loadSample()),
    scene('checklist', '2 left to tick', async (t) => {
      await t.press('Complete checklist to unlock');
      await tick(t, /max trades/, /first loss/, /news/);
    }),
    scene('checklist-done', 'All ticked', (t) => tick(t, /has a stop/, /I risk/)),
    scene('log-trade', 'Trade 1 of 3', async (t) => {
      await t.press('Submit and unlock');
      await t.press('Log trade');
    }),
    scene('toast-trade-logged', 'Trade logged', async (t) => {
      await fillInTrade(t, ['NQ', 'Long', 'Win', '240', 'Chart 1']);
      await t.press('Save');
    }),
    scene('home-open', 'Session open', (t) => t.play(at('10:42'))),
    scene('end-my-day', 'End and lock', (t) => t.press('End my day')),
    scene('log-trade-locks', 'Save and lock', async (t) => {
      await t.press('Close');
      await t.press('Log trade');
      await fillInTrade(t, ['EURUSD', 'Short', 'Loss', '85.50', 'Chart 2']);
    }),
    scene('leave-guard', 'Discard your changes?', (t) => t.press('Back')),
    scene('toast-session-closed', 'Done for today', async (t) => {
      await t.press('Keep editing');
      await t.press('Save and lock');
    }),
    scene('home-closed', '09:12:44', (t) => t.play(at('14:47:16'))),
    scene('open-position', 'Reach it another way', (t) => t.press('Position still open?')),
    scene('log-trade-late', 'This is a late trade.', async (t) => {
      await t.press('Back');
      await t.press('Log a late trade');
    }),
    scene('overlay', 'MetaTrader 5 is locked', openMetaTrader),
    scene('overlay-compact', 'Write in Messages', (t) => t.press('Split screen')),
    scene('home-closed-broken', 'logged after the close', (t) =>
      t.play({ do: 'trade', result: 'breakeven' }),
    ),
    scene('overlay-before-checklist', 'Checklist first', async (t) => {
      await t.play({ do: 'wait', until: '2027-01-08T08:19-05:00' });
      await openMetaTrader(t);
    }),
  ],
};
