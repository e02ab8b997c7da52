import { BRIDGE_TIMEOUT_MS } from '@/device/blocker/blocker';

import { METATRADER, TRADINGVIEW } from '../phone/apps';
import { DAY, MINUTE } from '../support/testPhone';
import { openDay, trade } from './journalSteps';
import { expectNoText, expectText, renderSession } from './sessionSteps';

const OFFER = 'Test the lock';
const closedDay = [...openDay({ apps: [METATRADER, TRADINGVIEW] }), trade('NQ', 'loss')];

const untested = (steps = closedDay) =>
  renderSession({ steps, prepare: (phone) => phone.flags.values.delete('preferences') });
const attempts = ({ phone }) => phone.service.readLog().filter(({ kind }) => kind === 'attempt');

test.each([
  ['before the checklist', 1, true],
  ['while open', 2, false],
  ['while closed', 3, true],
])('%s it covers the app, counts for nothing, and ends on return', async (_, steps, isLocked) => {
  const app = await untested(closedDay.slice(0, steps));
  await app.press(OFFER);
  expect(app.phone.covers()).toMatchObject([
    { packageId: METATRADER, reason: expect.stringMatching(/only a test/) },
  ]);

  await app.onPhone((phone) => phone.pressOverlayButton());
  expectText(/^MetaTrader 5 was covered/);
  await app.press('Done');
  expect(attempts(app)).toEqual([]);
  await app.restart();
  [OFFER, 'The lock works'].forEach(expectNoText);
  expect(app.phone.service.lastPublished().test).toBeNull();
  expect((await app.tryApp(METATRADER)) !== null).toBe(isLocked);
});

test('each app can be tested from the Blocker screen, though Dawnlatch is killed meanwhile', async () => {
  const app = await renderSession({ steps: closedDay });
  await app.openSetting('Blocker');
  await app.press('Test the lock on TradingView');
  await app.restart();
  expectText(/^TradingView was covered/);
  expect(attempts(app)).toEqual([]);
});

test('an app that was not covered brings what to do, and the offer stays', async () => {
  const app = await untested();
  void app.phone.faults.inject({ name: 'openApp', effect: 'hang' });
  await app.press(OFFER);
  await app.onPhone((phone) => {
    phone.stallService();
    phone.faults.release();
  });
  await app.away((phone) => phone.reviveService());
  ['The lock did not work', 'Restart the blocker'].forEach(expectText);
  await app.press('Done');
  expectText(OFFER);
});

test('an app that is slow to open still finds the test, which ends after a minute', async () => {
  const app = await untested();
  void app.phone.faults.inject({ name: 'openApp', effect: 'hang' });
  await app.press(OFFER);
  await app.wait(BRIDGE_TIMEOUT_MS);
  await app.onPhone((phone) => phone.faults.release());
  await app.wait(MINUTE);
  expect(app.phone.covers()).toMatchObject([{ title: 'MetaTrader 5 is locked' }]);
  expect(attempts(app)).toEqual([]);
});

test('with the blocker’s log unread, it claims no result', async () => {
  const app = await untested();
  await app.press(OFFER);
  void app.phone.faults.inject({ name: 'readLog', effect: 'fail', times: Infinity });
  await app.open();
  expectText('The test has no result');
});

test.each([{ name: 'publish' }, { name: 'readClocks' }, { kind: 'write' }])(
  'if %j fails, the app is not opened',
  async (calls) => {
    const app = await untested();
    void app.phone.faults.inject({ ...calls, effect: 'fail', times: Infinity });
    await app.press(OFFER);
    expectText(/the test did not start/i);
    expect(app.phone.showing(METATRADER)).toBe(false);
  },
);

test('with the blocker off, the app is not opened', async () => {
  const app = await renderSession({ steps: closedDay, serviceOn: false });
  await app.openSetting('Blocker');
  await app.press('Test the lock on MetaTrader 5');
  expectText('Get the blocker running first, then test it.');
  expect(app.phone.service.lastPublished().test).toBeNull();
});

test('an offer that is put off comes back in a week', async () => {
  const app = await untested();
  await app.press('Test it later');
  await app.wait(6 * DAY);
  expectNoText(OFFER);
  await app.wait(DAY);
  expectText(OFFER);
});
