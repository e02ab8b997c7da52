import { screen } from '@testing-library/react-native';

import { SECOND } from '../support/testPhone';
import { rows } from './historySteps';
import { button, listed, openDay, radio, trade } from './journalSteps';
import { renderSession } from './sessionSteps';

async function renderAtRest() {
  const app = await renderSession({ steps: [...openDay(), trade('ES', 'win')] });
  for (let tab = 0; tab < 3; tab++) await app.wait(SECOND);

  return {
    ...app,
    /** What shows from then on was read before. */
    stopReads: () => void app.phone.faults.inject({ kind: 'read', effect: 'hang' }),
    async logWin() {
      await app.press('Log trade');
      await app.enter('Instrument', 'CL');
      await app.choose('Win');
      await app.press('Save');
    },
  };
}

test('the tabs, Log trade, the calendar and a listed trade open without waiting for a read', async () => {
  const app = await renderAtRest();
  app.stopReads();

  await app.press('Log trade');
  expect(radio('ES')).toBeChecked();
  await app.back();
  await app.press('History', 'tab');
  expect(rows()).toEqual([expect.stringContaining('1 trade')]);
  await app.choose('Week');
  expect(rows()).toEqual([expect.stringContaining('4 – 10 Jan')]);
  await app.press('1-day streak');
  expect(button('Thursday 7 January: Clean')).toBeOnTheScreen();
  await app.back();
  await app.openTrade('ES');
  expect(button('Edit trade')).toBeOnTheScreen();
});

describe('a day that is opened from History', () => {
  const journalTab = () => screen.getByRole('tab', { name: 'Journal' });

  async function openToday() {
    const app = await renderAtRest();
    await app.press('History', 'tab');
    app.stopReads();
    await app.press(/^Today/);
    return { ...app, answer: () => app.onPhone((phone) => phone.faults.release()) };
  }

  test('shows only once its story and trades are read', async () => {
    const app = await openToday();
    expect(journalTab()).not.toBeSelected();

    await app.answer();
    expect(screen.getByText('Checklist done')).toBeOnTheScreen();
    expect(listed()).toEqual(['ES']);
  });

  test('stays shut if the trader has gone elsewhere by then', async () => {
    const app = await openToday();
    await app.press('1-day streak');
    await app.answer();
    expect(button('Thursday 7 January: Clean')).toBeOnTheScreen();
  });

  test('does not wait long for a slow read', async () => {
    const app = await openToday();
    await app.wait(SECOND);
    expect(journalTab()).toBeSelected();
    expect(screen.queryByText('Checklist done')).toBeNull();

    await app.answer();
    expect(screen.getByText('Checklist done')).toBeOnTheScreen();
  });
});

test('hidden tabs catch up soon after a save', async () => {
  const app = await renderAtRest();
  await app.logWin();
  await app.wait(SECOND);
  app.stopReads();

  await app.press('Journal', 'tab');
  expect(listed().sort()).toEqual(['CL', 'ES']);
  await app.press('History', 'tab');
  expect(rows()).toEqual([expect.stringContaining('2 trades')]);
});

test('a save does not wait for hidden tabs, and one that is opened at once reads again', async () => {
  const app = await renderAtRest();
  const calls = app.phone.faults.record();
  await app.logWin();
  const historyReads = () => calls.filter(({ name }) => /WHERE date < \?/.test(name)).length;
  expect(historyReads()).toBe(0);

  await app.press('History', 'tab');
  expect(historyReads()).toBeGreaterThan(0);
  expect(rows()).toEqual([expect.stringContaining('2 trades')]);
});

test('a read that failed while its tab was hidden is tried again as the tab opens', async () => {
  const app = await renderSession({ steps: [...openDay(), trade('ES', 'win')] });
  const failed = app.phone.faults.inject({ kind: 'read', effect: 'fail' });
  await app.wait(SECOND);
  expect((await failed).name).toContain('FROM trades');

  await app.press('Journal', 'tab');
  expect(listed()).toEqual(['ES']);
});

test('only a slow save shows a busy button, and a second tap never saves twice', async () => {
  const app = await renderAtRest();
  app.phone.faults.inject({ kind: 'write', effect: 'hang' });
  await app.logWin();
  expect(button('Save')).not.toBeBusy();
  await app.press('Save');
  await app.wait(SECOND);
  expect(button('Save')).toBeBusy();

  await app.onPhone((phone) => phone.faults.release());
  expect(listed().sort()).toEqual(['CL', 'ES']);
});
