import { screen } from '@testing-library/react-native';

import { DAWNLATCH, METATRADER } from '../phone/apps';
import { HOUR, MINUTE } from '../support/testPhone';
import { button, dialog, listed, openDay, trade } from './journalSteps';
import { expectNoText, expectText, renderSession } from './sessionSteps';

const MIDNIGHT = Date.parse('2027-01-08T00:00-05:00');
const TOAST = 'Your apps are locked until 00:00 tomorrow.';
const PRAISE = 'Still a clean day. Your rules worked.';
const closedDay = [...openDay(), trade('NQ', 'loss')];

describe('the lock cycle', () => {
  test('acceptance check 3: a first loss closes the day until the reset', async () => {
    const app = await renderSession({ steps: openDay() });
    await app.wait(102 * MINUTE);
    await app.fillTrade('Loss');
    await app.press('Save and lock');

    const reason = 'Your first loss ended the day at 10:42.';
    [reason, '13:18:00', 'Tomorrow, 00:00', PRAISE, TOAST].forEach(expectText);
    expect(app.phone.haptics.felt).toEqual(['firm']);
    expect(await app.tryApp(METATRADER)).toMatchObject({ reason, until: MIDNIGHT });
  });

  test('acceptance check 4: the second of two trades closes the day', async () => {
    const app = await renderSession({ steps: openDay({ maxTrades: 2, firstLoss: false }) });
    await app.fillTrade('Win');
    await app.press('Save');
    expectText('1 / 2');
    expect(await app.tryApp(METATRADER)).toBeNull();

    await app.fillTrade('Win');
    await app.press('Save and lock');
    expectText('2 / 2 trades');
    expectText('You reached your max trades at 09:00.');
    expect(await app.tryApp(METATRADER)).not.toBeNull();
  });

  test('acceptance check 7: past the reset, apps stay locked until the checklist', async () => {
    const app = await renderSession({ steps: closedDay });
    await app.away((phone) => phone.setClock(MIDNIGHT + MINUTE));
    expectText('Friday 8 January');
    expect(await app.tryApp(METATRADER)).toMatchObject({
      title: 'Checklist first',
    });
    expectText(/A locked app was opened today/);

    await app.checkIn();
    expect(await app.tryApp(METATRADER)).toBeNull();
  });
});

describe('End my day', () => {
  test('asks first, then locks a clean day', async () => {
    const app = await renderSession({ steps: openDay() });
    await app.press('End my day');
    expect(dialog().getByText(/until 00:00 tomorrow.*open positions/)).toBeOnTheScreen();
    await app.press('Close');
    expectText('Session open');

    await app.press('End my day');
    await app.press('End and lock');
    const reason = 'You ended your day at 09:00.';
    [reason, PRAISE, TOAST].forEach(expectText);
    expectNoText('End and lock');
    expect(await app.tryApp(METATRADER)).toMatchObject({ reason });
  });
});

describe('the session-closed toast', () => {
  test('follows a tighter limit, saved on another screen', async () => {
    const app = await renderSession({ steps: [...openDay({ maxTrades: 2 }), trade('NQ', 'win')] });
    await app.openSetting('Rules');
    await app.press('Decrease Max trades per day');
    await app.press('Save and lock');
    expectText(TOAST);
    expect(app.phone.haptics.felt).toEqual(['firm']);
  });

  test('follows an edit', async () => {
    const app = await renderSession({ steps: [...openDay(), trade('NQ', 'win')] });
    await app.press(/^NQ, /);
    await app.press(/^Edit/);
    await app.choose('Loss');
    await app.press('Save and lock');
    expectText(TOAST);
    expect(app.phone.haptics.felt).toEqual(['firm']);
  });

  test('is not repeated by a cold start or a late trade', async () => {
    const app = await renderSession({ steps: closedDay });
    expectNoText(TOAST);
    await app.fillTrade('Win', '', 'Log a late trade');
    await app.press('Save');
    expectNoText(TOAST);
    expect(app.phone.haptics.felt).toEqual([]);
  });
});

describe('the closed card withholds its praise', () => {
  test('for late trades, which it counts apart', async () => {
    await renderSession({ steps: [...closedDay, trade('ES', 'win'), trade('CL', 'win')] });
    expectText('2 trades logged after the close.');
    expectText('1 / 3 trades');
    expectNoText(PRAISE);
  });

  test('for a trade whose time was changed to after the close', async () => {
    const at = '2027-01-07T10:00-05:00';
    await renderSession({
      steps: [...closedDay, { do: 'wait', until: at }, { do: 'editTrade', n: 1, at }],
    });
    expectText('1 trade logged after the close.');
    expectNoText(PRAISE);
  });

  test.each([
    ['an attempt', (phone) => phone.launch(METATRADER), /^A locked app was opened\./],
    ['switching off', (phone) => phone.switchService(false), /^The blocker was switched off\./],
    ['an outage', (phone) => phone.stallService(), /today adds nothing to your streak/],
  ])('after %s', async (_, happen, words) => {
    const app = await renderSession({ steps: closedDay });
    await app.away(happen);
    expectText(words);
    expectNoText(PRAISE);
  });
});

describe('Back from Home', () => {
  const launcherCalls = (calls) => calls.filter(({ name }) => name === 'openLauncher').length;

  test.each([
    ['before the checklist', closedDay.slice(0, 1), 1],
    ['while open', openDay(), 0],
    ['while closed', closedDay, 1],
  ])('asks for the launcher only if locked: %s', async (_, steps, expected) => {
    const app = await renderSession({ steps });
    const calls = app.phone.faults.record();
    await app.back();
    expect(launcherCalls(calls)).toBe(expected);
    expect(app.phone.showing(DAWNLATCH)).toBe(false);
  });

  test('leaves Back alone on the screens above Home', async () => {
    const app = await renderSession({ steps: closedDay });
    await app.press('Position still open?');
    expectText('Your session is closed. Your apps are locked until 00:00 tomorrow.');
    await app.back();
    expectText('Done for today');
  });

  test('stays in Dawnlatch if the launcher cannot be opened', async () => {
    const app = await renderSession({ steps: closedDay });
    void app.phone.faults.inject({ name: 'openLauncher', effect: 'fail' });
    await app.back();
    expect(app.phone.showing(DAWNLATCH)).toBe(true);
    expectText(/go to your phone’s home screen/);
  });
});

describe('the nudge to log', () => {
  test('follows a visit, until it is dismissed', async () => {
    const app = await renderSession({ steps: openDay() });
    expectNoText('Anything to log?');
    await app.wait(HOUR);
    await app.tryApp(METATRADER);
    expectText('MetaTrader 5, opened 10:00');

    await app.press('Nothing to log');
    expectNoText('Anything to log?');
    await app.restart();
    expectNoText('Anything to log?');
  });

  test('opens Log Trade, and goes once a trade is logged', async () => {
    const app = await renderSession({ steps: openDay() });
    await app.tryApp(METATRADER);
    await app.fillTrade('Win', '', 'Anything to log?');
    await app.press('Save');
    expectText('1 / 3');
    expectNoText('Anything to log?');
  });
});

test('Home lists the latest trades, and leads to the rest', async () => {
  const trades = [...'ABCDEF'].map((name) => trade(name, 'win', { pnl: '10.10' }));
  const app = await renderSession({ steps: [...openDay({ maxTrades: 10 }), ...trades] });
  expectText('+60.60');
  expect(listed()).toEqual([...'FEDCB']);
  await app.press('See all 6 trades');
  expect(listed()).toEqual([...'FEDCBA']);
});

test.each([/1-day streak/, /This week/])('%s opens the streak', async (name) => {
  const app = await renderSession({ steps: openDay() });
  await app.press(name);
  expect(screen.getByLabelText('Current streak: 1 day')).toBeOnTheScreen();
});

test('with no app protected, Home warns and does not speak of locked apps', async () => {
  const app = await renderSession({ steps: [{ do: 'onboard', apps: [] }] });
  expectText('No apps are protected');
  expectNoText('Apps locked');

  await app.press('Choose apps');
  await app.tick('Binance');
  await app.press('Save');
  expectNoText('No apps are protected');
  expect(button('1 app locked')).toBeOnTheScreen();
});
