import { screen } from '@testing-library/react-native';

import { METATRADER } from '../phone/apps';
import { button, dialog, listed, openDay, renderJournal, trade } from './journalSteps';

async function openNq(steps) {
  const app = await renderJournal({ steps });
  await app.openTrade('NQ');
  return app;
}

test('an edit shows in Trade Detail and then in the Journal', async () => {
  const app = await openNq([...openDay(), trade('NQ', 'win', { pnl: '240', note: 'Waited.' })]);
  expect(screen.getByText('Waited.')).toBeVisible();
  await app.press('Edit trade');
  expect(screen.getByLabelText('P&L (optional)')).toHaveDisplayValue('240.00');
  await app.enter('Instrument', 'MNQ');
  await app.enter('P&L (optional)', '24');
  await app.press('Save');
  expect(screen.getByRole('heading', { name: 'MNQ' })).toBeVisible();

  await app.back();
  expect(button(/^MNQ, Long, Win, \+24.00/)).toBeVisible();
});

test('a win edited to a loss warns, and locks', async () => {
  const app = await openNq([...openDay(), trade('NQ', 'win', { pnl: '80' })]);
  await app.press('Edit trade');
  await app.choose('Loss');
  await app.press('Save and lock');
  expect(screen.getByText('−80.00')).toBeVisible();
  expect(await app.tryApp(METATRADER)).not.toBeNull();
});

test('a closed day says that an edit will not reopen it, and stays closed', async () => {
  const app = await openNq([...openDay(), trade('NQ', 'loss')]);
  expect(screen.getByText(/will not reopen the day/)).toBeVisible();
  await app.press('Edit trade');
  await app.choose('Win');
  await app.press('Save');
  expect(app.stored()).toMatchObject([{ result: 'win' }]);
  expect(await app.tryApp(METATRADER)).not.toBeNull();
});

test('an earlier day’s trade needs no amount and locks nothing', async () => {
  const app = await openNq([
    ...openDay(),
    trade('NQ', 'win'),
    { do: 'wait', until: '2027-01-08T09:00:00-05:00' },
    { do: 'settings', lossLimit: '100' },
    { do: 'checklist' },
  ]);
  await app.press('Edit trade');
  await app.choose('Loss');
  await app.press('Save');
  expect(app.stored()).toMatchObject([{ result: 'loss', pnl: null }]);
  expect(await app.tryApp(METATRADER)).toBeNull();
});

test('deleting asks first, shows a failure, and gives the slot back', async () => {
  const app = await openNq([...openDay(), trade('NQ', 'win'), trade('ES', 'win')]);
  await app.press('Delete trade');
  await app.press('Cancel');
  await app.press('Delete trade');
  app.phone.faults.inject({ kind: 'write', effect: 'fail' });
  await app.press('Delete');
  expect(dialog().getByText(/That was not saved/)).toBeOnTheScreen();
  expect(app.stored()).toHaveLength(2);

  await app.press('Delete');
  expect(listed()).toEqual(['ES']);
  await app.press('Home', 'tab');
  await app.press('Log trade');
  expect(screen.getByText('Trade 2 of 3')).toBeVisible();
});

test('a deletion that reaches the loss limit says so first', async () => {
  const app = await openNq([
    ...openDay({ firstLoss: false, lossLimit: '100' }),
    trade('NQ', 'win', { pnl: '200' }),
    trade('ES', 'loss', { pnl: '150' }),
  ]);
  await app.press('Delete trade');
  expect(
    dialog().getByText(/daily loss limit\. Your apps lock until midnight tonight/),
  ).toBeOnTheScreen();
  await app.press('Delete and lock');
  expect(await app.tryApp(METATRADER)).not.toBeNull();
});

test('in strict mode a deleted trade still counts, and the screens say so', async () => {
  const app = await openNq([...openDay({ strict: true, maxTrades: 2 }), trade('NQ', 'win')]);
  await app.press('Edit trade');
  expect(screen.getByText(/still counts .* as first logged/)).toBeVisible();
  await app.back();
  await app.press('Delete trade');
  expect(dialog().getByText(/still counts .* as first logged/)).toBeOnTheScreen();
  await app.press('Delete');
  expect(app.stored()).toEqual([]);

  await app.press('Home', 'tab');
  await app.press('Log trade');
  expect(screen.getByText('Trade 2 of 2')).toBeVisible();
  await app.enter('Instrument', 'ES');
  await app.choose('Win');
  await app.press('Save and lock');
  expect(await app.tryApp(METATRADER)).not.toBeNull();
});
