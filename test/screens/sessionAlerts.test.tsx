import { screen } from '@testing-library/react-native';

import type { Step } from '../../dev/replay/caseFile';
import { INEXACT_DELAY } from '../phone/notificationsShade';
import { timesSet, titlesInShade, withoutOpening } from '../reminders/support';
import { DAY, HOUR, MINUTE } from '../support/testPhone';
import { openDay } from './journalSteps';
import { expectText, HOURS, renderSession, WEEKDAYS } from './sessionSteps';

const BREAK: Step = { do: 'break', minutes: 30 };
const at = (time) => Date.parse(`2027-01-07T${time}-05:00`);

const begin = (steps: Step[], { sessionNotice = false, exactAlarms = true } = {}) =>
  renderSession({
    steps,
    prepare(phone) {
      phone.notifications.allow({ notifications: true, exactAlarms });
      phone.flags.values.set(
        'preferences',
        JSON.stringify({ state: { sessionNotice }, version: 0 }),
      );
    },
  });

/** What sounds while the app is never run again, with the minutes from now. */
async function heardWithin(app, length) {
  const start = app.phone.now();
  await app.onPhone((phone) => phone.kill());
  await app.wait(length);
  return app.phone.notifications
    .history()
    .filter(({ ongoing }) => !ongoing)
    .map((shown) => [(shown.at - start) / MINUTE, shown.title]);
}

const notices = ({ phone }) => phone.notifications.shown().filter(({ ongoing }) => ongoing);

describe('alerts, with the session notification off', () => {
  test('there are none on the usual rules', async () => {
    expect(timesSet((await begin(openDay())).phone)).toEqual([]);
  });

  test('mark the start of each window, and warn of its end', async () => {
    expect(await heardWithin(await begin(openDay({ hours: HOURS })), DAY)).toEqual([
      [30, 'Your trading hours have begun'],
      [140, 'Your apps lock at 11:30'],
      [300, 'Your trading hours have begun'],
      [350, 'Your apps lock at 15:00'],
    ]);
  });

  test('tell of the end of a break', async () => {
    const app = await begin(openDay());
    await app.press('Take a break');
    await app.press('Lock for 30 minutes');
    expect(await heardWithin(app, DAY)).toEqual([[30, 'Your break is over']]);
  });

  test('tell of the next window when a break outlasts its own', async () => {
    const late: Step = { do: 'wait', until: '2027-01-07T11:10-05:00' };
    const app = await begin([...openDay({ hours: HOURS }), late, BREAK]);
    expect(await heardWithin(app, 3 * HOUR)).toEqual([[170, 'Your trading hours have begun']]);
  });

  test('are dropped when the day is ended in the pause', async () => {
    const app = await begin([...openDay({ hours: HOURS }), BREAK]);
    await app.press('End my day');
    await app.press('End and lock');
    expect(await heardWithin(app, DAY)).toEqual([]);
  });

  test.each([
    ['tonight', [1, 2, 3, 4], 15 * 60 - 10],
    ['after a day on which the app is not opened', WEEKDAYS, 39 * 60 - 10],
  ])('warn once of a day off that begins %s', async (_, days, minutes) => {
    expect(await heardWithin(await begin(openDay({ days })), 5 * DAY)).toEqual([
      [minutes, 'Your day off begins at 00:00'],
    ]);
  });

  test('do not warn of a day off when the apps are locked until then', async () => {
    const app = await begin([...openDay({ days: [1, 2, 3, 4] }), { do: 'endDay' }]);
    expect(await heardWithin(app, 5 * DAY)).toEqual([]);
  });
});

describe('the session notification', () => {
  test('follows pauses and windows with no JavaScript running', async () => {
    const app = await begin(
      [...openDay({ hours: HOURS }), { do: 'wait', until: '2027-01-07T10:00-05:00' }, BREAK],
      { sessionNotice: true },
    );
    await app.onPhone((phone) => phone.kill());

    for (const [title, body, end] of [
      ['Paused until 10:30 · 0 / 3 trades', /^You started a break at 10:00/, at('10:30')],
      ['0 / 3 trades', /open until 11:30/, at('11:30')],
      ['Paused until 14:00 · 0 / 3 trades', /outside your trading hours/, at('14:00')],
      ['0 / 3 trades', /open until 15:00/, at('15:00')],
      ['Paused for today · 0 / 3 trades', /hours are over/, at('00:00') + DAY],
    ] as const) {
      expect(notices(app)).toMatchObject([
        { title, body: expect.stringMatching(body), countsDownTo: end },
      ]);
      await app.wait(end - app.phone.now());
    }
    expect(titlesInShade(app.phone)).toEqual([]);
  });

  test('that came by itself opens Log trade, and is not doubled', async () => {
    const app = await begin([...openDay(), BREAK], { sessionNotice: true });
    await app.onPhone((phone) => phone.kill());
    await app.wait(HOUR);
    await app.onPhone((phone) => phone.notifications.tap(notices(app)[0].id));
    expectText('Trade 1 of 3');
    expect(titlesInShade(app.phone)).toEqual(['0 / 3 trades']);
  });

  test('that Android delivers late still goes on time', async () => {
    const app = await begin(openDay({ hours: HOURS }), { sessionNotice: true, exactAlarms: false });
    await app.onPhone((phone) => phone.kill());
    screen.unmount();
    await withoutOpening(app.phone, () => app.phone.wait(30 * MINUTE + INEXACT_DELAY));
    expect(notices(app)).toMatchObject([{ title: '0 / 3 trades', countsDownTo: at('11:30') }]);

    app.phone.wait(at('11:30') - app.phone.now());
    expect(notices(app)).toEqual([]);
  });

  test.each([3, -3])('keeps real time when a strict day’s clock moves %d hours', async (hours) => {
    const app = await begin([...openDay({ strict: true }), BREAK], { sessionNotice: true });
    await app.onPhone((phone) => phone.setClock(phone.now() + hours * HOUR));
    await app.wait(MINUTE);
    // A move forward sets off the alarms that it passes, which must then leave the shade.
    expect(app.phone.notifications.shown()).toMatchObject([
      { countsDownTo: at('09:30') + hours * HOUR },
    ]);
    expect((await heardWithin(app, HOUR)).at(-1)).toEqual([29, 'Your break is over']);
  });
});
