import type { Step } from '../../replay/caseFile';
import { scene, type Tour } from '../tour';
import { at, CHECKLIST, onboard } from './steps';

const trade = (when: string, result: string, pnl: string, more = {}): Step => ({
  do: 'trade',
  at: `${when}-05:00`,
  result,
  pnl,
  ...more,
});

const LONG_NOTE = `Waited for the open to settle, then took the break of the overnight high.
Volume was thin and I knew it. Moved the stop once, which is not in the plan.
Next time: no trade in the first ten minutes.`;

export const journal: Tour = {
  name: 'keeping the journal',
  address: { locale: 'en-GB' },
  scenes: [
    scene('journal-tagged', 'In all', async (t) => {
      await t.play(
        onboard({
          firstLoss: false,
          maxTrades: 5,
          weeklyLoss: '900',
          pauseAfter: { losses: 1, minutes: 15 },
        }),
        CHECKLIST,
        at('11:00'),
        trade('2026-12-15T09:51', 'win', '42', { note: 'Chased, and got lucky.' }),
        trade('2026-12-18T11:27', 'loss', '174.75', {
          instrument: 'ES',
          direction: 'short',
          note: 'Late on the break.',
          tags: ['chased', 'FTMO 100k'],
        }),
        trade('2027-01-07T09:40', 'win', '240', {
          note: 'Held to the target.',
          tags: ['breakout'],
        }),
        trade('2027-01-07T10:15', 'breakeven', '0', {
          instrument: 'EUR/USD',
          note: 'Missed the first move and chased the second.',
        }),
      );
      await t.press('Journal', 'tab');
    }),
    scene('journal-search', 'Matches', (t) => t.type(/^Search/, 'chased')),
    scene('journal-dates', 'Last month', (t) => t.press('Dates: any')),
    scene('journal-date-range', 'Set dates', (t) => t.press('Choose dates', 'radio')),
    scene('journal-tag-filter', 'Edit tags', async (t) => {
      await t.press('Cancel');
      await t.press('Tag: any');
    }),
    scene('tags', 'Rename chased', (t) => t.press('Edit tags')),
    scene('tags-rename', 'The two become one', async (t) => {
      await t.press('Rename chased');
      await t.type('Name', 'Breakout');
    }),
    scene('trade-added-later', 'after the day had ended', async (t) => {
      await t.press('Cancel');
      await t.press('Back');
      await t.press(/^ES, /);
    }),
    scene('add-trade-date', 'Date of the trade', async (t) => {
      await t.press('Back');
      await t.press('Add an earlier trade');
      await t.press('Date: Today');
    }),
    scene('add-trade', 'Save on Tue 5 Jan', (t) => t.press('Tuesday 5 January', 'radio')),
    scene('add-trade-tag', 'Used before', (t) => t.press('Add tag')),
    scene('log-trade-pause', 'Save and pause', async (t) => {
      await t.press('Cancel');
      await t.press('Back');
      await t.press('Discard');
      await t.press('Home', 'tab');
      await t.press('Log trade');
      await t.press('Loss', 'radio');
    }),
    scene('log-trade-long-note', 'Add screenshots', async (t) => {
      await t.type('Note (optional)', LONG_NOTE);
      await t.page.getByLabel('Add screenshots').scrollIntoViewIfNeeded();
    }),
    scene('log-trade-weekly-question', 'Check the amounts', async (t) => {
      await t.type('P&L', '8550');
      await t.press('Save and lock');
    }),
    scene('home-unfinished-trade', 'Finish your trade', (t) =>
      t.play({ do: 'wait', until: '2027-01-08T00:03-05:00' }),
    ),
    scene('log-trade-after-reset', 'Put it on today', (t) => t.press(/^Finish your trade/)),
  ],
};
