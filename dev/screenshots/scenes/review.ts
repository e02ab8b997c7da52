import { scene, type Tour } from '../tour';

export const review: Tour = {
  name: 'looking back',
  address: { locale: 'en-GB' },
  scenes: [
    scene('journal', /^(Long|Short)\s· /, async (t) => {
      await t.loadSample();
      await t.press('Journal', 'tab');
    }),
    scene('trade', 'Open screenshot 1', (t) =>
      t.page
        .getByRole('button', { name: /, (Long|Short), / })
        .filter({ has: t.page.locator('img') })
        .first()
        .click(),
    ),
    scene('trade-screenshot', 'Pinch or double-tap', (t) => t.press('Open screenshot 1')),
    scene('trade-delete', 'Delete this trade?', async (t) => {
      await t.press('Back');
      await t.press('Delete trade');
    }),
    scene('trade-edit', 'Saves as', async (t) => {
      await t.press('Cancel');
      await t.press('Edit trade');
    }),
    scene('journal-no-match', 'No trades found', async (t) => {
      await t.press('Back');
      await t.press('Back');
      await t.type(/^Search/, 'cocoa');
    }),
    scene('history', 'Net P&L · 14 trading days', (t) => t.press('History', 'tab')),
    scene('history-weeks', /Net P&L · \d+ weeks/, (t) => t.press('Week', 'radio')),
    scene('streak', 'Broken days', async (t) => {
      await t.press(/-day streak$/);
      await t.press('Earlier month');
    }),
    scene('streak-day', 'Open in Journal', (t) => t.press(/: Broken$/)),
    scene('journal-day', 'The story of the day', (t) => t.press('Open in Journal')),
  ],
};
