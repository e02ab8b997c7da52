import { screen, within } from '@testing-library/react-native';

import { BINANCE, DEFAULT_APPS, METATRADER, TRADINGVIEW } from '../phone/apps';
import { HOUR } from '../support/testPhone';
import { button, openDay, trade } from './journalSteps';
import { checkbox, expectNoText, expectText, renderSession } from './sessionSteps';

const apps = [METATRADER, TRADINGVIEW];
const published = ({ phone }) => phone.service.lastPublished().packages;
const offered = () =>
  screen.queryAllByRole('checkbox').map((row) => within(row).getAllByText(/\w/)[0].props.children);

async function openPicker(options) {
  const app = await renderSession(options);
  await app.openSetting('Protected apps');
  return app;
}

test('acceptance check 5: while closed, a protected app cannot be unticked', async () => {
  const app = await openPicker({ steps: [...openDay(), trade('NQ', 'loss')] });
  expect(checkbox('MetaTrader 5')).toBeDisabled();
  await app.tick('MetaTrader 5');
  expect(checkbox('MetaTrader 5')).toBeChecked();
  expectText('Your session is closed. You can remove this app after 00:00 tomorrow.');

  await app.press('Save');
  expectText('Done for today');
  expect(published(app)).toEqual([METATRADER]);
});

test('while closed an app can be added, and unticked until it is saved', async () => {
  const app = await openPicker({ steps: [...openDay(), trade('NQ', 'loss')] });
  for (const name of ['Binance', 'Music', 'Music']) await app.tick(name);
  expectText('2 selected');
  await app.press('Save');
  expect(await app.tryApp(BINANCE)).not.toBeNull();

  await app.press('2 apps locked');
  expect(checkbox('Binance')).toBeDisabled();
});

test('while open an app can be removed; leaving asks, and a failed save keeps the ticks', async () => {
  const app = await openPicker({ steps: openDay({ apps }) });
  await app.tick('TradingView');
  await app.back();
  await app.press('Keep editing');

  void app.phone.faults.inject({ kind: 'write', effect: 'fail' });
  await app.press('Save');
  expectText(/That was not saved/);
  expect(published(app)).toHaveLength(2);

  await app.press('Save');
  expect(button('1 app unlocked')).toBeOnTheScreen();
  expect(published(app)).toEqual([METATRADER]);
});

test('among 300 apps, trading apps come first and search finds the last', async () => {
  const many = Array.from({ length: 292 }, (_, n) => ({
    packageId: `com.example.a${n}`,
    label: `App ${n + 100}`,
  }));
  const app = await openPicker({ steps: openDay(), apps: [...many, ...DEFAULT_APPS] });
  expect(offered().slice(0, 5)).toEqual([
    'MetaTrader 5',
    'Binance',
    'TradingView',
    'Tradovate',
    'App 100',
  ]);
  expect(offered().length).toBeLessThan(40);
  expectText(/^Tick the apps to lock\..*also approve desktop logins/);

  await app.enter('Search apps', ' NOTES');
  expect(offered()).toEqual(['Notes']);
  await app.tick('Notes');
  await app.enter('Search apps', 'zzz');
  expectText('No apps found');
  await app.press('Save');
  expect(published(app)).toEqual(['com.example.notes', METATRADER]);
});

test('an uninstalled app is kept and marked, and is covered when it comes back', async () => {
  const app = await openPicker({ steps: [{ do: 'onboard', apps }] });
  await app.away((phone) => phone.uninstall(METATRADER));
  expect(checkbox('MetaTrader 5')).toHaveTextContent(/Not installed/);
  await app.press('Save');

  await app.away((phone) => phone.install({ packageId: METATRADER, label: 'MetaTrader 5' }));
  expect(await app.tryApp(METATRADER)).not.toBeNull();
});

test('it warns when the service is off', async () => {
  const app = await openPicker({ steps: openDay(), serviceOn: false });
  await app.press('Turn it on');
  await app.press('Agree and open settings');
  expect(app.phone.settingsPage()).toBe('accessibility');
});

test('a list that cannot be read offers another try', async () => {
  const app = await openPicker({
    steps: openDay(),
    prepare: (phone) =>
      void phone.faults.inject({ name: 'listApps', effect: 'fail', times: Infinity }),
  });
  expectText('Your apps could not be listed');
  expectNoText('Save');
  app.phone.faults.clear();
  await app.press('Try again');
  expect(checkbox('MetaTrader 5')).toBeChecked();
  expect(button('Save')).toBeEnabled();
});

test('commands do not list the phone’s apps again', async () => {
  const app = await renderSession({ steps: [{ do: 'onboard', apps }] });
  const calls = app.phone.faults.record();
  await app.checkIn();
  expect(calls.map(({ name }) => name)).toContain('publish');
  expect(calls.map(({ name }) => name)).not.toContain('listApps');
});

describe('in strict mode, an unticked app', () => {
  async function untick() {
    const app = await openPicker({ steps: [{ do: 'onboard', apps, strict: true }] });
    await app.tick('TradingView');
    expectText('Protected until 09:00 tomorrow');
    await app.press('Save');
    return app;
  }

  test('stays protected for 24 hours, whatever the clock says', async () => {
    const app = await untick();
    await app.wait(23 * HOUR);
    await app.away((phone) => phone.setClock(phone.now() + 2 * HOUR));
    expect(await app.tryApp(TRADINGVIEW)).not.toBeNull();
    await app.press('2 apps locked');
    expect(checkbox('TradingView')).not.toBeChecked();
    expectText('Protected until 09:00 today');

    await app.away((phone) => phone.wait(HOUR));
    expectNoText(/Protected until/);
    expect(await app.tryApp(TRADINGVIEW)).toBeNull();
  });

  test('stays until the end of a closed day in which its time runs out', async () => {
    const app = await untick();
    await app.wait(23 * HOUR);
    await app.checkIn();
    await app.press('End my day');
    await app.press('End and lock');
    await app.away((phone) => phone.wait(2 * HOUR));
    await app.press('2 apps locked');
    expectText('Protected until 00:00 tomorrow');
    expect(await app.tryApp(TRADINGVIEW)).not.toBeNull();

    await app.wait(14 * HOUR);
    expect(published(app)).toEqual([METATRADER]);
  });
});
