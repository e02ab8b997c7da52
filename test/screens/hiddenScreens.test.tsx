import { screen } from '@testing-library/react-native';
import { ActivityIndicator } from 'react-native';

import { SWEEP_DELAY_MS } from '@/features/trades/ScreenshotUpkeep';
import * as journal from '@/services/journal';

import { rows } from './historySteps';
import { listed, openDay, trade } from './journalSteps';
import { renderSession } from './sessionSteps';

const skeleton = () => screen.queryByRole('progressbar', { name: 'Loading' });
const list = () => screen.UNSAFE_getByProps({ onEndReachedThreshold: 1 }).props;
const oneTrade = () => renderSession({ steps: [...openDay(), trade('ES', 'win')] });

/** A finished day of 200 trades, which is four pages of the Journal, and a new morning. */
const longJournal = () =>
  renderSession({
    steps: [
      ...openDay(),
      ...Array.from({ length: 200 }, () => trade('ES', 'win')),
      { do: 'wait', until: '2027-01-08T09:00-05:00' },
    ],
  });

async function loadWholeJournal(app) {
  await app.press('Journal', 'tab');
  for (let page = 1; page < 4; page++) await app.onPhone(() => list().onEndReached());
  expect(list().data.length).toBeGreaterThan(200);
}

async function sqlOf(app, action) {
  const { faults, database } = app.phone;
  const calls = faults.record();
  const before = database.statementCount();
  await action();
  await app.wait(1000);
  return {
    reads: calls.filter(({ kind }) => kind === 'read').map(({ name }) => name),
    statements: database.statementCount() - before,
  };
}

async function sqlOfTickAndSave(app) {
  await app.wait(SWEEP_DELAY_MS);
  await app.press('Complete checklist to unlock');
  const ticks = await sqlOf(app, app.tickAll);
  await app.press('Submit and unlock');
  await app.fillTrade('Loss');
  return { ticks, save: await sqlOf(app, () => app.press('Save and lock')) };
}

test('a tick and a save run no query for hidden screens, which are right when they show', async () => {
  const withHomeAlone = await sqlOfTickAndSave(await longJournal());
  expect(withHomeAlone.save.reads).not.toEqual([]);
  screen.unmount();

  const app = await longJournal();
  await loadWholeJournal(app);
  for (const tab of ['History', 'Settings', 'Home']) await app.press(tab, 'tab');
  expect(await sqlOfTickAndSave(app)).toEqual(withHomeAlone);

  await app.press('Journal', 'tab');
  expect(listed()).toContain('NQ');
  await app.press('History', 'tab');
  expect(rows()[0]).toContain('1 trade');
});

test('the Journal stops refreshing its pages once it is left', async () => {
  const app = await longJournal();
  await app.wait(SWEEP_DELAY_MS);
  await loadWholeJournal(app);
  await app.press('Home', 'tab');
  await app.checkIn();
  await app.fillTrade('Win');
  await app.press('Save');

  const pageReads = jest.spyOn(journal, 'readJournalPage');
  app.phone.faults.inject({ kind: 'read', effect: 'hang' });
  await app.press('Journal', 'tab');
  await app.press('Home', 'tab');
  await app.onPhone((phone) => phone.faults.release());
  expect(pageReads).toHaveBeenCalledTimes(1);

  await app.press('Journal', 'tab');
  expect(pageReads).toHaveBeenCalledTimes(1 + 4);
  pageReads.mockRestore();
  expect(listed()).toContain('NQ');
});

test('a save has the screen in front read once', async () => {
  const app = await oneTrade();
  await app.openTrade('ES');
  await app.press('Edit trade');
  const reads = jest.spyOn(journal, 'readTradeInForce');
  await app.press('Save');
  expect(reads).toHaveBeenCalledTimes(1);
  reads.mockRestore();
});

test.each([
  ['Journal', 'tab'],
  ['History', 'tab'],
  ['Log trade', 'button'],
  ['1-day streak', 'button'],
  [/^ES, /, 'button'],
])('%s shows a skeleton until it has been read', async (name, role) => {
  const app = await oneTrade();
  app.phone.faults.inject({ kind: 'read', effect: 'hang' });
  await app.press(name, role);
  expect(skeleton()).toBeOnTheScreen();

  await app.onPhone((phone) => phone.faults.release());
  expect(skeleton()).not.toBeOnTheScreen();
});

test('a read that failed gives its cause, and is tried again when its tab next shows', async () => {
  const app = await oneTrade();
  app.phone.faults.inject({ kind: 'read', effect: 'fail' });
  await app.press('Journal', 'tab');
  expect(screen.getByText(/Details: .*Simulated failure/)).toBeOnTheScreen();

  await app.press('Home', 'tab');
  await app.press('Journal', 'tab');
  expect(listed()).toEqual(['ES']);
});

test('only a slow save shows a spinner, and a second tap never saves twice', async () => {
  const app = await oneTrade();
  await app.fillTrade('Win');
  app.phone.faults.inject({ kind: 'write', effect: 'hang' });
  await app.press('Save');
  expect(screen.UNSAFE_queryByType(ActivityIndicator)).toBeNull();
  await app.press('Save');
  await app.wait(1000);
  expect(screen.UNSAFE_queryByType(ActivityIndicator)).not.toBeNull();

  await app.onPhone((phone) => phone.faults.release());
  expect(listed().sort()).toEqual(['ES', 'NQ']);
});
