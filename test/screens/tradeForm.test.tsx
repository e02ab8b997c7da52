import { fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SWEEP_DELAY_MS } from '@/features/trades/ScreenshotUpkeep';

import { METATRADER } from '../phone/apps';
import { DAY } from '../support/testPhone';
import { button, dialog, listed, openDay, radio, renderJournal, trade } from './journalSteps';

async function openForm(steps = openDay(), options = {}) {
  const app = await renderJournal({ steps, ...options });
  await app.press('Log trade');
  return app;
}

test('a repeat takes three taps, and the result is never preselected', async () => {
  const app = await openForm([...openDay(), trade('EURUSD', 'win', { direction: 'short' })]);
  expect(screen.getByText('Trade 2 of 3')).toBeVisible();
  for (const result of ['Win', 'Loss', 'Breakeven']) expect(radio(result)).not.toBeChecked();

  await app.choose('Breakeven');
  await app.press('Save');

  expect(app.stored()[1]).toMatchObject({
    instrument: 'EURUSD',
    direction: 'short',
    result: 'breakeven',
    pnl: null,
  });
  expect(listed()).toEqual(['EURUSD', 'EURUSD']);
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('recent instruments are chips, each once', async () => {
  const earlier = ['CL', 'GC', 'nq', 'ES', 'DAX', 'NQ'].map((name) => trade(name, 'win'));
  const app = await openForm([...openDay({ maxTrades: 10 }), ...earlier]);
  expect(radio('NQ')).toBeChecked();
  expect(screen.queryByRole('radio', { name: /^(nq|CL)$/ })).toBeNull();

  await app.choose('GC');
  expect(screen.getByLabelText('Instrument')).toHaveDisplayValue('GC');
});

test('the form opens even when recent instruments cannot be read', async () => {
  const app = await renderJournal({ steps: [...openDay(), trade('NQ', 'win')] });
  app.phone.faults.inject({ effect: 'fail', name: /SELECT instrument/, times: Infinity });
  await app.press('Log trade');
  await app.enter('Instrument', 'ES');
  await app.choose('Win');
  await app.press('Save');
  expect(listed()).toEqual(['ES', 'NQ']);
});

test('each mistake is named, and what was typed stays', async () => {
  const app = await openForm();
  await app.enter('P&L (optional)', '12x');
  await app.enter('Note (optional)', 'n'.repeat(1001));
  await app.press('Save');

  for (const message of [
    /Enter the instrument/,
    /Choose win/,
    /Remove “x”|not an amount/,
    /at most 1,000/,
  ]) {
    expect(screen.getByText(message)).toBeVisible();
  }
  expect(screen.getByLabelText('P&L (optional)')).toHaveDisplayValue('12x');
  expect(app.stored()).toEqual([]);

  await app.enter('Instrument', 'NQ');
  expect(screen.queryByText(/Enter the instrument/)).toBeNull();
});

test('the amount is shown as it was understood, with the sign of its result', async () => {
  const app = await openForm(openDay(), { locale: 'de-DE' });
  await app.choose('Loss');
  await app.enter('P&L (optional)', '(1.250)');
  expect(screen.getByText('Saves as −1.250,00')).toBeVisible();

  await app.choose('Win');
  expect(screen.getByText('Saves as +1.250,00')).toBeVisible();
});

test.each([
  [{}, 'Loss', 'This loss ends your day.'],
  [{ maxTrades: 1 }, 'Win', 'This is your last trade today.'],
  [{ firstLoss: false, lossLimit: '80' }, 'Loss', 'This reaches your daily loss limit.'],
  [{ firstLoss: false, maxLosses: 1 }, 'Loss', 'This is your last allowed loss.'],
  [{ profitTarget: '80' }, 'Win', 'This reaches your profit target.'],
])('with %j, a %s warns before it locks', async (limits, result, warning) => {
  const app = await openForm(openDay(limits));
  expect(button('Save')).toBeEnabled();
  await app.choose(result);
  await app.enter(/^P&L/, '80');
  expect(screen.getByText(warning)).toBeVisible();
  expect(screen.getByText(/lock until midnight tonight/)).toBeVisible();

  await app.enter('Instrument', 'NQ');
  await app.press('Save and lock');
  expect(screen.queryByText('Trade logged')).toBeNull();
  expect(await app.tryApp(METATRADER)).not.toBeNull();
});

test('a money limit needs the amount of a win, but not of a breakeven', async () => {
  const app = await openForm(openDay({ lossLimit: '500' }));
  await app.enter('Instrument', 'NQ');
  await app.choose('Win');
  await app.press('Save');
  expect(screen.getByLabelText('P&L')).toBeVisible();
  expect(screen.getByText(/Enter the amount/)).toBeVisible();

  await app.choose('Breakeven');
  await app.press('Save');
  expect(app.stored()).toMatchObject([{ result: 'breakeven', pnl: null }]);
});

test('a form left open over the reset can go on the new day, after its checklist', async () => {
  const app = await openForm();
  await app.enter('Instrument', 'GBPJPY');
  await app.choose('Win');
  await app.pick(0);
  await app.wait(DAY);
  await app.press('Put it on today');
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();

  await app.press('Complete checklist first');
  for (const item of screen.getAllByRole('checkbox')) {
    await app.user.press(item);
    await app.settle();
  }
  await app.press(/unlock/i);
  await app.press('Save');

  expect(app.stored()).toMatchObject([{ instrument: 'GBPJPY', sessionDate: '2027-01-08' }]);
  expect(app.phone.pictures.files.size).toBe(1);
});

test('two quick taps make one trade, with one set of screenshots', async () => {
  const app = await openForm();
  await app.enter('Instrument', 'NQ');
  await app.choose('Win');
  await app.pick(0);
  const save = button('Save');
  await app.onPhone(() => [save, save].forEach((tapped) => fireEvent.press(tapped)));

  expect(app.stored()).toHaveLength(1);
  expect(app.phone.pictures.files.size).toBe(1);
});

test('a trade that cannot be saved yet says so, and gets its picture once it is', async () => {
  const app = await openForm();
  await app.enter('Instrument', 'NQ');
  await app.choose('Win');
  await app.pick(0);
  app.phone.faults.inject({ kind: 'write', effect: 'fail', times: Infinity });
  await app.press('Save');
  expect(screen.getByText('This trade is not saved yet')).toBeOnTheScreen();
  expect(listed()).toEqual(['NQ']);

  await app.restart();
  await app.wait(SWEEP_DELAY_MS);
  expect(screen.queryByText('Finish your trade')).toBeNull();
  app.phone.faults.clear();
  await app.tryApp(METATRADER);
  expect(app.stored()).toMatchObject([{ instrument: 'NQ' }]);
  expect(app.phone.pictures.files.size).toBe(1);
});

test('if its picture cannot be kept either, the trader is told', async () => {
  const app = await openForm([...openDay(), trade('NQ', 'win')]);
  await app.choose('Win');
  await app.pick(0);
  app.phone.faults.inject({ kind: 'write', effect: 'fail', times: Infinity });
  app.phone.faults.inject({ name: 'setItem', effect: 'fail', times: Infinity });
  await app.press('Save');
  expect(screen.getByText('A screenshot could not be added')).toBeOnTheScreen();
});

test('with the blocker off, a loss says that nothing will be covered', async () => {
  const app = await openForm([...openDay(), { do: 'service', on: false }]);
  await app.choose('Loss');
  expect(screen.getByText(/nothing will be covered/)).toBeVisible();
  expect(screen.queryByText(/Your apps lock/)).toBeNull();
});

test('a loss that starts a pause says until when', async () => {
  const app = await openForm(openDay({ firstLoss: false, pauseAfter: { losses: 1, minutes: 15 } }));
  await app.enter('Instrument', 'NQ');
  await app.choose('Loss');
  expect(screen.getByText(/This loss starts a pause.*until 9:15\sAM/)).toBeVisible();
  await app.press('Save and pause');
  expect(screen.queryByText('Trade logged')).toBeNull();
  expect(await app.tryApp(METATRADER)).not.toBeNull();
});

test('a loss that meets the weekly limit asks first', async () => {
  const app = await openForm(openDay({ firstLoss: false, weeklyLoss: '500' }));
  await app.enter('Instrument', 'NQ');
  await app.choose('Loss');
  await app.enter('P&L', '8550');
  await app.press('Save and lock');
  expect(dialog().getByText(/−8,550\.00.*Mon 11 Jan/)).toBeOnTheScreen();
  await app.press('Check the amounts');
  expect(app.stored()).toEqual([]);

  await app.press('Save and lock');
  await app.press('Lock the week');
  expect(app.stored()).toMatchObject([{ pnl: '-8550' }]);
});

test('tags are picked or typed, case makes no new one, and a trade holds five', async () => {
  const app = await openForm([...openDay(), trade('NQ', 'win', { tags: ['Chased', 'news'] })]);
  await app.press('news', 'checkbox');
  await app.press('Add tag');
  await app.enter('Tag', 'a, b, c, d, e');
  await app.press('Add');
  expect(screen.getByText('A trade holds at most 5 tags.')).toBeOnTheScreen();
  await app.enter('Tag', ' CHASED, late  entry ,News,');
  await app.press('Add');
  await app.choose('Win');
  await app.press('Save');
  expect(JSON.parse(app.stored()[1].tags)).toEqual(['news', 'Chased', 'late entry']);
});

test('a late trade says so, is marked, and leaves the apps locked', async () => {
  const app = await renderJournal({ steps: [...openDay(), trade('NQ', 'loss')] });
  await app.press('Log a late trade');
  expect(screen.getByText('This is a late trade.')).toBeVisible();
  await app.choose('Win');
  await app.press('Save');

  await app.press('Journal', 'tab');
  expect(button(/^NQ, Long, Win, .*after close$/)).toBeVisible();
  expect(await app.tryApp(METATRADER)).not.toBeNull();
});

test('above the keyboard the warning is shorter, and still gives the time', async () => {
  const keyboard = jest.mocked(useKeyboardState);
  const closed = keyboard.getMockImplementation();
  keyboard.mockImplementation((select) => select({ isVisible: true }));
  const app = await openForm();
  await app.choose('Loss');
  keyboard.mockImplementation(closed);

  expect(screen.getByText('This loss ends your day. Locks until midnight tonight.')).toBeVisible();
});
