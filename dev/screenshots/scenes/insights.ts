import type { Step } from '../../replay/caseFile';
import { scene, type Tour } from '../tour';
import type { Trader } from '../trader';
import { at, CHECKLIST, LOSS, onboard, OPEN_METATRADER, WIN } from './steps';

async function openInsights(t: Trader) {
  await t.press('History', 'tab');
  await t.press(/^Insights/);
}

async function reviewAfresh(t: Trader, ...steps: Step[]) {
  const limits = { firstLoss: false, pauseAfter: { losses: 2, minutes: 15 } };
  await t.play({ do: 'deleteAll' }, onboard(limits), CHECKLIST, ...steps);
  await openInsights(t);
}

const scrollTo = (t: Trader, card: string) =>
  t.page.getByRole('group', { name: card, exact: true }).evaluate((view) => view.scrollIntoView());

export const sundayReview: Tour = {
  name: 'a Sunday review',
  address: { start: '2027-01-10T18:00-05:00' },
  scenes: [
    scene('insights-entry', 'See what pays', async (t) => {
      await t.page.evaluate(() => window.phone.loadSample({ currency: 'USD' }));
      await t.press('History', 'tab');
    }),
    scene('insights', 'By trade of the day', (t) => t.press(/^Insights/)),
    scene('insights-discipline', 'Not logged', async (t) => {
      await t.press('All', 'radio');
      await t.page.locator('[aria-busy="true"]').waitFor({ state: 'detached' });
      await scrollTo(t, 'Outside your rules');
    }),
    scene('insights-times', 'By weekday', (t) => scrollTo(t, 'By hour')),
    scene('insights-tags', 'By tag', (t) => scrollTo(t, 'By instrument')),
    scene('try-rule', /You would have been/, (t) => t.press('Try a rule on these trades')),
    scene('try-rule-amount', /You would have been/, async (t) => {
      await t.press(/^First loss ends the day/, 'switch');
      await t.press(/^Daily loss limit/, 'switch');
      await t.type('Daily loss limit amount', '200');
    }),
    scene('try-rule-adopted', 'What would change', (t) => t.press('Make these my rules')),
  ],
};

export const firstReviews: Tour = {
  name: 'the first reviews',
  scenes: [
    scene('insights-empty', 'No trades in this period', (t) => reviewAfresh(t)),
    scene('insights-no-amounts', 'By trade of the day', (t) =>
      reviewAfresh(t, { do: 'trade', result: 'win' }, at('09:10'), { do: 'trade', result: 'loss' }),
    ),
    scene('insights-only-losses', 'By trade of the day', (t) =>
      reviewAfresh(t, at('09:35'), OPEN_METATRADER, at('09:42'), LOSS, at('10:15'), LOSS),
    ),
    scene('insights-unread', 'Your trades could not be read', async (t) => {
      await t.suffer({ effect: 'fail', kind: 'read' });
      await t.press('All', 'radio');
    }),
    scene('wrap-up-offer', 'Wrap up the day', async (t) => {
      await t.restart();
      await t.play(at('10:20'), OPEN_METATRADER, at('11:00'), WIN, at('12:30'), LOSS);
    }),
    scene('wrap-up', 'Which rules did you keep?', async (t) => {
      await t.press(/^Wrap up the day/);
      await t.press('Kept', 'radio');
      await t.page.getByRole('radio', { name: 'Did not' }).last().click();
      await t.type('One thing for tomorrow (optional)', 'Stop first, then the entry.');
    }),
    scene('wrap-up-line', 'From yesterday:', async (t) => {
      await t.press('Done');
      await t.page.getByRole('tab', { name: 'Home' }).waitFor();
      await t.play({ do: 'wait', until: '2027-01-08T08:30-05:00' });
      await t.press('Complete checklist to unlock');
    }),
    scene('story-of-a-day', '1 trade after the close', async (t) => {
      await t.press('Back');
      await t.press('History', 'tab');
      await t.press(/^Thu 7 Jan/);
    }),
    scene('story-wrap-up', 'Your wrap-up', (t) =>
      t.page.getByText('Your wrap-up').evaluate((view) => view.scrollIntoView({ block: 'center' })),
    ),
  ],
};
