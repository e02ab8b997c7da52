import { METATRADER } from '../phone/apps';
import { button, dialog, openDay, trade } from './journalSteps';
import { expectNoText, expectText, HOURS, renderSession } from './sessionSteps';

test.each([
  ['09:00', /your apps open at 09:30 today/, 'Not time yet'],
  ['16:00', /hours are over for today.*stay locked until 00:00 tomorrow/, 'That’s it for today'],
])('at %s, outside hours, the checklist does not promise to unlock', async (time, words, home) => {
  const app = await renderSession({
    start: `2027-01-07T${time}-05:00`,
    steps: openDay({ hours: HOURS }).slice(0, 1),
  });
  expectNoText(/then your apps open/);
  await app.press('Complete checklist to unlock');
  expectText(words);
  await app.tickAll();
  await app.press('Submit checklist');
  expectText(home);
});

test('a checklist that would meet the weekly limit asks first', async () => {
  const app = await renderSession({
    steps: [
      ...openDay(),
      trade('NQ', 'loss', { pnl: '600' }),
      { do: 'wait', until: '2027-01-08T09:00-05:00' },
      { do: 'settings', weeklyLoss: '500' },
    ],
  });
  await app.press('Complete checklist to unlock');
  await app.tickAll();
  await app.press('Submit checklist');
  expect(dialog().getByText(/600\.00.*until 00:00 Mon 11 Jan/)).toBeOnTheScreen();
  await app.press('Check the amounts');
  expect(button('Submit checklist')).toBeEnabled();

  await app.press('Submit checklist');
  await app.press('Lock the week');
  ['You reached your weekly loss limit at 09:00.', 'Mon 11 Jan, 00:00'].forEach(expectText);
  expect(await app.tryApp(METATRADER)).not.toBeNull();
});
