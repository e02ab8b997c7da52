import { screen } from '@testing-library/react-native';

import { MINUTE } from '@/domain/time/units';
import { formatLongDate } from '@/domain/time/words';

import type { Step } from '../../dev/replay/caseFile';
import { METATRADER } from '../phone/apps';
import { button, openDay, radio, renderJournal, trade } from './journalSteps';

const until = (time): Step => ({ do: 'wait', until: `2027-01-${time}:00-05:00` });
const instant = (time) => Date.parse(`2027-01-${time}:00-05:00`);

async function setDate(app, date) {
  await app.press(/^Date: /);
  await app.choose(formatLongDate(date));
}

async function setTime(app, time) {
  await app.press(/^Time: /);
  await app.press('Type the time');
  await app.enter('Time', time);
  await app.press('Set time');
}

async function addFromJournal(steps: Step[], result = 'Loss') {
  const app = await renderJournal({ steps });
  await app.press('Journal', 'tab');
  await app.press('Add an earlier trade');
  await app.enter('Instrument', 'NQ');
  await app.choose(result);
  return app;
}

async function edit(instrument, steps: Step[]) {
  const app = await renderJournal({ steps });
  await app.openTrade(instrument);
  await app.press('Edit trade');
  return app;
}

test('a loss typed at 23:58 and saved at 00:01 goes on its own day, and locks no other', async () => {
  const app = await renderJournal({ steps: [...openDay(), trade('NQ', 'win'), until('07T23:58')] });
  await app.press('Log trade');
  await app.choose('Loss');
  await app.wait(3 * MINUTE);
  await app.press('Save on Thu 7 Jan');

  expect(app.stored()[1]).toMatchObject({
    sessionDate: '2027-01-07',
    loggedAt: instant('07T23:58'),
  });
  expect(button('Complete checklist to unlock')).toBeVisible();
});

test('a form that was only opened before the reset is for the new day, and offers the old', async () => {
  const app = await renderJournal({ steps: [...openDay(), until('07T23:58')] });
  await app.press('Log trade');
  await app.wait(3 * MINUTE);
  await app.choose('Loss');
  expect(button('Complete checklist first')).toBeVisible();
  await app.press(/^Put it at 11:58\sPM yesterday/);
  expect(button('Save on Thu 7 Jan')).toBeVisible();
});

test('before the checklist, an earlier trade can go on any day but today', async () => {
  const app = await addFromJournal([{ do: 'onboard', apps: [METATRADER] }]);
  await app.press('Date: Wed 6 Jan');
  expect(radio('Thursday 7 January')).toBeDisabled();
  await app.press('Earlier month');
  await app.choose('Friday 18 December');
  await setTime(app, '11:27');
  await app.press('Save on Fri 18 Dec 2026');
  expect(button(/^NQ, Long, Loss, 11:27\sAM, added later$/)).toBeVisible();
});

test('after an evening reset, a time past it needs the checklist', async () => {
  const app = await addFromJournal([{ do: 'onboard', apps: [METATRADER], resetTime: '17:00' }]);
  await setTime(app, '18:00');
  expect(screen.getByText(/Complete today’s checklist/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Save/ })).toBeNull();
});

test('a time that is still to come is refused, and an earlier one today still locks', async () => {
  const app = await addFromJournal(openDay());
  await setTime(app, '15:00');
  await app.press('Save');
  expect(screen.getByText(/still to come/)).toBeVisible();
  expect(app.stored()).toEqual([]);

  await setTime(app, '8:30');
  await app.press('Save and lock');
  expect(await app.tryApp(METATRADER)).not.toBeNull();
});

test('on a day off the form says so', async () => {
  const app = await addFromJournal([...openDay({ days: [1, 2, 3, 4] }), until('08T10:00')]);
  expect(screen.getByText('Today is a day off.')).toBeVisible();
  await app.press('Save');
  expect(button(/^NQ, .*after close$/)).toBeVisible();
});

test('moving a win off today warns if what is left meets a limit', async () => {
  const app = await edit('ES', [
    ...openDay({ firstLoss: false, lossLimit: '100' }),
    trade('ES', 'win', { pnl: '80' }),
    trade('NQ', 'loss', { pnl: '120' }),
  ]);
  await setDate(app, '2027-01-06');
  expect(screen.getByText('Without this trade, today meets one of your limits.')).toBeVisible();
  await app.press('Save and lock');
  expect(await app.tryApp(METATRADER)).not.toBeNull();
});

describe('a loss that moves within the week is counted once by the weekly limit', () => {
  const week = (lossAt) => [
    ...openDay({ firstLoss: false, weeklyLoss: '500' }),
    trade('ES', 'win', { pnl: '200', at: '2027-01-06T08:00:00-05:00' }),
    trade('NQ', 'loss', { pnl: '600', at: `${lossAt}T08:30:00-05:00` }),
  ];

  test.each([
    ['2027-01-06', '2027-01-07', 'Save'],
    ['2027-01-07', '2027-01-06', 'Save on Wed 6 Jan'],
  ])('from %s to %s', async (from, to, label) => {
    const app = await edit('NQ', week(from));
    await setDate(app, to);
    await app.press(label);
    expect(app.stored()[1]).toMatchObject({ sessionDate: to });
    expect(await app.tryApp(METATRADER)).toBeNull();
  });
});

describe('a save that loses the week asks first, though it starts no lock itself', () => {
  const strictDay = openDay({ strict: true, weeklyLoss: '1000' });
  const QUESTION =
    /comes to −8,0\d0.00.*At your next checklist or trade, your apps lock until .*Mon/;

  async function expectQuestion(app, label) {
    const before = app.stored();
    await app.enter(/^P&L/, '8000');
    await app.press(label);
    expect(screen.getByText(QUESTION)).toBeVisible();
    await app.press('Check the amounts');
    expect(app.stored()).toEqual(before);

    await app.press(label);
    await app.press('Lock the week');
    expect(app.stored().map(({ pnl }) => pnl)).toContain('-8000');
  }

  test('after the close', async () => {
    const app = await addFromJournal([...strictDay, trade('ES', 'loss', { pnl: '80' })]);
    await setDate(app, '2027-01-07');
    await expectQuestion(app, 'Save');
  });

  test('on an earlier day', async () => {
    const app = await addFromJournal(strictDay);
    await setDate(app, '2027-01-05');
    await expectQuestion(app, 'Save on Tue 5 Jan');
  });

  test('by an edit', async () => {
    const earlier = trade('NQ', 'loss', { pnl: '80', at: '2027-01-05T08:00:00-05:00' });
    await expectQuestion(await edit('NQ', [...strictDay, earlier]), 'Save');
  });

  test('but not when no day of the week is left to lock', async () => {
    const thursdays = openDay({ weeklyLoss: '1000', days: [4] });
    const app = await edit('NQ', [...thursdays, trade('NQ', 'loss', { pnl: '80' })]);
    await app.enter(/^P&L/, '8000');
    await app.press('Save');
    expect(app.stored()).toMatchObject([{ pnl: '-8000' }]);
  });
});

test('a loss that brings back a week that was corrected asks again', async () => {
  const app = await edit('NQ', [
    ...openDay({ weeklyLoss: '1000' }),
    trade('NQ', 'loss', { pnl: '8000' }),
    { do: 'editTrade', n: 1, pnl: '80' },
  ]);
  await app.enter(/^P&L/, '5000');
  await app.press('Save and lock');
  expect(button('Lock the week')).toBeVisible();
});

test('moving an old loss onto today warns that it ends the day', async () => {
  const app = await edit('NQ', [
    ...openDay(),
    trade('NQ', 'loss', { at: '2026-12-01T08:00:00-05:00' }),
  ]);
  await app.press(/^Date: /);
  await app.press('Later month');
  await app.choose('Thursday 7 January');
  expect(screen.getByText('This loss ends your day.')).toBeVisible();
});
