import { TRADINGVIEW } from '../../../test/phone/apps';
import { scene, type Tour } from '../tour';
import { CHECKLIST, LOSS, onboard, OPEN_METATRADER, WIN } from './steps';

const EVERY_LIMIT = { lossLimit: '500', maxLosses: 2, profitTarget: '1000', strict: true };

export const rules: Tour = {
  name: 'rules and protected apps',
  scenes: [
    scene('rules', 'changes apply today', async (t) => {
      await t.play(onboard());
      await t.openSetting('Rules');
    }),
    scene('rules-trader-type', 'which rules are suggested', (t) => t.press(/^Trader type/)),
    scene('rule-edit', /^Position 1/, async (t) => {
      await t.press('Cancel');
      await t.press(/^Edit rule/);
    }),
    scene('rule-new-error', /already/, async (t) => {
      await t.press('Cancel');
      await t.press('Add a rule');
      await t.type('Rule', 'I checked today’s news calendar');
      await t.press('Add');
    }),
    scene('rule-discard', 'Discard this rule?', (t) => t.press('Cancel')),
    scene('home-every-limit', 'Anything to log?', (t) =>
      t.play({ do: 'settings', ...EVERY_LIMIT }, CHECKLIST, WIN, WIN, OPEN_METATRADER),
    ),
    scene('rules-locks', 'Save and lock', async (t) => {
      await t.openSetting('Rules');
      await t.press('Decrease Max trades per day');
    }),
    scene('rules-error', 'Not saved yet', async (t) => {
      await t.press('Increase Max trades per day');
      await t.press(/^Loss and profit/);
      await t.type('Daily loss limit amount', 'a lot');
      await t.press('Save');
    }),
    scene('apps-strict', 'In strict mode', async (t) => {
      await t.restart();
      await t.openSetting('Protected apps');
      await t.press('MetaTrader 5', 'checkbox');
    }),
    scene('rules-closed', '3 now, 10 from tomorrow', async (t) => {
      await t.page.evaluate((app) => window.phone.uninstall(app), TRADINGVIEW);
      await t.play(LOSS, { do: 'settings', maxTrades: 10, strict: false });
      await t.openSetting('Rules');
    }),
    scene('settings-closed', 'Changes wait for tomorrow', (t) => t.press('Back')),
    scene('apps-closed', 'You can add apps now', async (t) => {
      await t.press(/^Protected apps/);
      await t.page.getByRole('checkbox', { name: 'MetaTrader 5' }).click({ force: true });
    }),
    scene('apps-no-match', 'No apps found', (t) => t.type('Search apps', 'cocoa')),
  ],
};
