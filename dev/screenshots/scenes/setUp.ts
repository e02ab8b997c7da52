import { scene, type Tour } from '../tour';

export const setUp: Tour = {
  name: 'setting up',
  address: { service: 'off' },
  scenes: [
    scene('welcome', 'Trade your plan.', async () => {}),
    scene('set-up-limits', 'Set your limits', (t) => t.press('Set my rules')),
    scene('set-up-limits-error', 'Enter a whole number', (t) => t.type('Max trades per day', '51')),
    scene('set-up-prop', 'From your firm’s rules', async (t) => {
      await t.page.evaluate(() =>
        window.phone.notifications.allow({ notifications: true, exactAlarms: true }),
      );
      await t.press('Use these');
      await t.type('Your daily loss limit', '1000');
    }),
    scene('set-up-scalper', '12 trades a day', async (t) => {
      await t.press('Reset all limits');
      await t.press('Scalper', 'radio');
    }),
    scene('set-up-rules', 'I skip the first five minutes', async (t) => {
      await t.press('Continue');
      await t.press(/./, 'checkbox');
      await t.type('Your own rule', 'I skip the first five minutes');
      await t.press('Add rule');
    }),
    scene('set-up-blocker', 'Agree and turn on', (t) => t.press('Continue')),
    scene('set-up-apps-blocker-off', 'The blocker is off', (t) => t.press('Not now')),
    scene('set-up-blocker-on', 'The blocker is switched on.', async (t) => {
      await t.press('Back');
      await t.press('Agree and turn on');
      await t.press('Use Dawnlatch', 'switch');
      await t.press('Previous screen');
    }),
    scene('set-up-apps', '1 selected', async (t) => {
      await t.press('Continue');
      await t.press('MetaTrader 5', 'checkbox');
    }),
    scene('home-first-day', '1 app locked', (t) => t.press('Save')),
    scene('home-blocker-off', 'The blocker is off', (t) => t.play({ do: 'service', on: false })),
    scene('blocker-off', 'Apps it watches', (t) => t.openSetting('Blocker')),
    scene('home-no-apps', 'No apps are protected', (t) =>
      t.play({ do: 'service', on: true }, { do: 'protect', apps: [] }),
    ),
    scene('journal-empty', 'No trades logged yet.', (t) => t.press('Journal', 'tab')),
    scene('history-empty', 'No history yet', (t) => t.press('History', 'tab')),
    scene('streak-empty', 'None with a P&L', (t) => t.press('0-day streak')),
  ],
};
