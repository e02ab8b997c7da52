import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { METATRADER, TRADINGVIEW } from '../phone/apps';
import { HOUR, SECOND } from '../support/testPhone';
import { button, dialog, openDay, trade } from './journalSteps';
import { expectNoText, expectText, renderSession } from './sessionSteps';

const A_LOOK = 3 * SECOND;
const CLOCK_MOVED = 'Your phone’s clock was moved.';

describe('while Home is in front', () => {
  test.each([
    ['switched off', (phone) => phone.switchService(false), 'The blocker is off'],
    ['stalled', (phone) => phone.stallService(), 'The blocker is not running'],
  ])('it sees the blocker %s, and started again', async (_, stop, warning) => {
    const app = await renderSession({ steps: openDay() });
    await app.onPhone(stop);
    await app.wait(A_LOOK);
    expectText(warning);

    await app.onPhone((phone) => phone.switchService(true));
    await app.wait(A_LOOK);
    expectNoText(warning);
  });

  test('a look that finds no change reads and writes no records', async () => {
    const app = await renderSession({ steps: openDay(), serviceOn: false });
    await app.wait(HOUR);
    const calls = app.phone.faults.record();
    await app.wait(A_LOOK);
    expect(calls.map(({ name }) => name)).toEqual(['health', 'readClocks']);
  });

  test.each([2, -2])(
    'it sees a strict day’s clock moved %d hours, and put right',
    async (hours) => {
      const app = await renderSession({
        steps: [...openDay({ strict: true }), trade('NQ', 'loss')],
      });
      await app.onPhone((phone) => phone.setClock(phone.now() + hours * HOUR));
      await app.wait(A_LOOK);
      [CLOCK_MOVED, /in Dawnlatch it is 09:00/, '14:59:57'].forEach(expectText);

      await app.onPhone((phone) => phone.setClock(phone.now() - hours * HOUR));
      await app.wait(A_LOOK);
      expectNoText(CLOCK_MOVED);
      expectText('14:59:54');
    },
  );

  test('a lock that could not be saved holds, and is saved once it can be', async () => {
    const app = await renderSession({ steps: openDay() });
    const stored = () => app.phone.database.query('SELECT state FROM day_sessions');
    await app.press('End my day');
    void app.phone.faults.inject({ kind: 'write', effect: 'fail', times: Infinity });
    await app.press('End and lock');
    await app.wait(A_LOOK);
    expectText('Done for today');
    expect(stored()).toEqual([{ state: 'open' }]);

    app.phone.faults.clear();
    await app.wait(A_LOOK);
    expect(stored()).toEqual([{ state: 'closed' }]);
  });
});

test('with the blocker off, each lock says that nothing will be covered', async () => {
  const NOTHING = /the blocker is not running, so nothing will be covered/;
  const app = await renderSession({ steps: openDay(), serviceOn: false });
  for (const link of ['End my day', 'Take a break']) {
    await app.press(link);
    expect(dialog().getByText(NOTHING)).toBeOnTheScreen();
    await app.press('Close');
  }
  await app.fillTrade('Loss');
  expectText(NOTHING);
  await app.press('Save and lock');
  expectText('Done for today');
  expectNoText(/apps are locked/);
});

test('Home goes back to its top for a new state or warning, and not otherwise', async () => {
  const app = await renderSession({ steps: openDay() });
  const home = screen.UNSAFE_getByType(ScrollView).instance;
  const { scrollTo } = home;
  const trips = () => scrollTo.mock.contexts.filter((view) => view === home).length;
  await app.fillTrade('Win');
  await app.press('Save');
  expect(trips()).toBe(0);

  await app.fillTrade('Loss');
  await app.press('Save and lock');
  expect(trips()).toBe(1);
  await app.onPhone((phone) => phone.stallService());
  await app.wait(A_LOOK);
  expect(trips()).toBe(2);
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 0, animated: false });
});

test('only the protected apps that are installed count', async () => {
  const app = await renderSession({ steps: openDay({ apps: [METATRADER, TRADINGVIEW] }) });
  await app.away((phone) => phone.uninstall(METATRADER));
  expect(button('1 app unlocked')).toBeOnTheScreen();

  await app.away((phone) => phone.uninstall(TRADINGVIEW));
  expectText('No apps are protected');
  await app.press('End my day');
  expectText(/nothing will be covered/);
  await app.press('Close');
  await app.press('Settings', 'tab');
  expect(button(/^Protected apps/)).toHaveTextContent(/None yet/);
  await app.press(/^Blocker/);
  expect(screen.getAllByText('Not installed')).toHaveLength(2);
  expectNoText('Test');
});

describe('a trading app that is newly installed', () => {
  const CTRADER = { packageId: 'com.spotware.ct', label: 'cTrader' };

  test.each([
    ['Protect it', true],
    ['Leave it', false],
  ])('is asked about until the answer “%s”', async (answer, isCovered) => {
    const app = await renderSession({ steps: [...openDay(), trade('NQ', 'loss')] });
    await app.away((phone) => phone.install(CTRADER));
    await app.restart();
    expectText('Protect cTrader?');
    await app.press(answer);
    expect((await app.tryApp(CTRADER.packageId)) !== null).toBe(isCovered);
    expectNoText('Protect cTrader?');
  });

  test('waits its turn behind “Anything to log?”', async () => {
    const app = await renderSession({ steps: openDay() });
    await app.onPhone((phone) => phone.install(CTRADER));
    await app.tryApp(METATRADER);
    expectNoText('Protect cTrader?');
    await app.press('Nothing to log');
    expectText('Protect cTrader?');
  });
});
