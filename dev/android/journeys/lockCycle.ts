import assert from 'node:assert/strict';

import { METATRADER, TRADINGVIEW } from '../../../test/phone/apps';
import { type Journey, step } from '../runtime/journey';
import { fillInTrade, openChecklist } from './actions';

const OWN_RULE = 'I skip the first five minutes';
const A_DAY = 24 * 3_600_000;

export const lockCycle: Journey = {
  name: 'The lock cycle',
  steps: [
    step('set the limits and a rule', async (t) => {
      t.phone.switchService(false);
      await t.start();
      await t.press('Set my rules');
      await t.press('Continue');
      await t.type('Your own rule', OWN_RULE);
      await t.press('Add rule');
      await t.press('Continue');
    }),
    step('switch the blocker on and protect an app', async (t) => {
      await t.press('Agree and turn on');
      assert.equal(t.phone.settingsPage(), 'accessibility');
      await t.whileAway(() => t.phone.switchService(true));
      await t.press('Continue');
      await t.press('MetaTrader 5', 'checkbox');
      await t.press('Save');
      assert(await t.isCovered(METATRADER), 'MetaTrader is usable before the checklist.');
      assert(!(await t.isCovered(TRADINGVIEW)), 'An app that was not chosen is covered.');
    }),
    step('unlock with the checklist', async (t) => {
      await openChecklist(t);
      t.see(OWN_RULE);
      for (const item of t.namesOf('checkbox')) await t.press(item, 'checkbox');
      await t.press('Submit and unlock');
      t.see('Session open');
      assert(!(await t.isCovered(METATRADER)), 'MetaTrader is covered in an open session.');
    }),
    step('lock with a loss', async (t) => {
      await fillInTrade(t, 'EURUSD', 'Loss', '85.50');
      await t.press('Save and lock');
      t.see('Done for today');
      assert(await t.isCovered(METATRADER), 'MetaTrader is usable after the loss.');
    }),
    step('stay locked after the phone restarts', async (t) => {
      t.phone.reboot();
      await t.start();
      t.see('Done for today');
      assert(await t.isCovered(METATRADER), 'MetaTrader is usable after the restart.');
    }),
    step('find the checklist the next day', async (t) => {
      await t.whileAway(() => t.phone.wait(A_DAY));
      await openChecklist(t);
      t.see(OWN_RULE);
    }),
  ],
};
