import { scene, type Tour } from '../tour';
import { CHECKLIST, onboard } from './steps';

const NO_AMOUNT = { do: 'trade', instrument: 'NQ', result: 'loss' } as const;

export const ruleGroups: Tour = {
  name: 'a scalper’s rules',
  scenes: [
    scene('rules-groups', 'More rules', async (t) => {
      await t.play(
        onboard({
          rules: ['Every entry has a stop'],
          maxTrades: 12,
          firstLoss: false,
          maxLosses: 4,
          pauseAfter: { losses: 3, minutes: 15 },
          promptAfter: 20,
          days: [1, 2, 3, 4, 5],
          hours: {
            windows: [
              ['07:30', '10:30'],
              ['13:00', '15:00'],
            ],
            zone: 'America/Chicago',
          },
        }),
        CHECKLIST,
        NO_AMOUNT,
        NO_AMOUNT,
      );
      await t.openSetting('Rules');
    }),
    scene('rules-pauses', 'Losses in a row', (t) => t.press(/^Pauses and/)),
    scene('rules-strict', 'What it cannot stop', async (t) => {
      await t.press('Back');
      await t.press(/^Strict mode/);
    }),
    scene('rules-hours', /on this phone/, async (t) => {
      await t.press('Back');
      await t.press(/^Trading hours/);
    }),
    scene('rules-window', 'Edit window', (t) => t.press(/^7:30/)),
    scene('rules-hours-lock', 'Save and lock', (t) => t.press('Remove window')),
    scene('rules-limits', 'Saves as', async (t) => {
      await t.restart();
      await t.openSetting('Rules');
      await t.press(/^Loss and profit/);
      await t.press(/^Daily loss limit/, 'switch');
      await t.type('Daily loss limit amount', '500');
    }),
    scene('rules-amounts', 'Add today’s amounts', async (t) => {
      await t.press('Save');
      await t.type(/^1\. NQ/, '240');
      await t.type(/^2\. NQ/, '310');
    }),
    scene('rules-amounts-lock', 'Save and lock?', (t) => t.press('Continue')),
    scene('rules-first-loss', /first loss still ends the day/, async (t) => {
      await t.play({ do: 'endDay' }, { do: 'settings', firstLoss: true, lossLimit: '500' });
      await t.openSetting('Rules');
    }),
    scene('currency', 'Amounts are plain figures', async (t) => {
      await t.restart();
      await t.openSetting('Currency');
    }),
    scene('currency-no-match', 'No currencies found', (t) => t.type(/^Search/, 'doubloon')),
  ],
};
