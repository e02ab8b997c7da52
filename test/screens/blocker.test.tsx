import { BRIDGE_TIMEOUT_MS } from '@/device/blocker/blocker';

import { METATRADER, SETTINGS, TRADINGVIEW } from '../phone/apps';
import { HOUR, SECOND } from '../support/testPhone';
import { openDay } from './journalSteps';
import { expectNoText, expectText, renderSession } from './sessionSteps';

const DISCLOSURE = /Dawnlatch uses Android’s accessibility service/;
const systemPage = ({ phone }) => phone.showing(SETTINGS) && phone.settingsPage();

test('acceptance check 12: with the service off, Home warns and opens the system settings', async () => {
  const app = await renderSession({ steps: openDay(), serviceOn: false });
  expectText('The blocker is off');
  expectText(DISCLOSURE);
  await app.press('Agree and open settings');
  expect(systemPage(app)).toBe('accessibility');

  await app.restart();
  expectNoText(DISCLOSURE);
  await app.press('Open accessibility settings');
  expect(systemPage(app)).toBe('accessibility');

  await app.onPhone((phone) => phone.switchService(true));
  await app.back();
  expectNoText('The blocker is off');
  expectText('Blocker is on');
});

test('a service that is on but not running gets its own remedy, until it starts', async () => {
  const app = await renderSession({ steps: openDay() });
  await app.away((phone) => phone.stallService());
  expectText('The blocker is not running');
  expectText(/Switch it off and on again/);

  await app.onPhone((phone) => phone.reviveService());
  await app.wait(3 * SECOND);
  expectNoText('The blocker is not running');
});

test.each(['fail', 'hang'] as const)(
  'when bridge calls %s, a trade is saved and locks, with a warning',
  async (effect) => {
    const app = await renderSession({ steps: openDay() });
    await app.fillTrade('Loss');
    void app.phone.faults.inject({ kind: 'bridge', effect, times: Infinity });
    await app.press('Save and lock');
    await app.wait(BRIDGE_TIMEOUT_MS);
    expectText('The blocker is not answering');
    expectText('Done for today');
    expectNoText(/clean day/);
    expect(app.stored()).toMatchObject([{ instrument: 'NQ', result: 'loss' }]);

    await app.press('Check again');
    await app.press('Position still open?');
    expectText('Call your broker');
    await app.back();
    expect(await app.tryApp(METATRADER)).not.toBeNull();

    app.phone.faults.clear();
    await app.wait(3 * SECOND);
    expectNoText('The blocker is not answering');
    expectText(/Still a clean day/);
  },
);

test('a cold start on a hanging bridge reaches Home', async () => {
  const app = await renderSession({
    steps: openDay(),
    prepare: (phone) =>
      void phone.faults.inject({ kind: 'bridge', effect: 'hang', times: Infinity }),
  });
  await app.wait(BRIDGE_TIMEOUT_MS);
  expectText('The blocker is not answering');
  expectText('Session open');
});

test('if the system page will not open, the way there is given', async () => {
  const app = await renderSession({ steps: openDay(), serviceOn: false });
  void app.phone.faults.inject({ name: 'openAccessibilitySettings', effect: 'fail' });
  await app.press('Agree and open settings');
  expectText(/go to Accessibility, then Dawnlatch/);
});

describe('the Blocker screen', () => {
  test('shows the service’s health, and when it last saw each app', async () => {
    const app = await renderSession({ steps: openDay({ apps: [METATRADER, TRADINGVIEW] }) });
    await app.openSetting('Blocker');
    expectText('The blocker is running');
    await app.wait(HOUR);
    await app.tryApp(METATRADER);
    expectText('Last seen at 10:00 today');
    expectText('Not seen yet');

    await app.away((phone) => phone.switchService(false));
    expectText('The blocker is off');
    expectNoText('The blocker is running');
    await app.press('Open App info');
    expect(systemPage(app)).toBe('appInfo');
  });

  test('leads a trader with a position held overnight to the checklist', async () => {
    const app = await renderSession({ steps: [{ do: 'onboard', apps: [METATRADER] }] });
    await app.openSetting('Blocker');
    await app.press('Position still open?');
    await app.press('Go to the checklist');
    await app.tickAll();
    await app.press('Submit and unlock');
    expectText('0 / 3');
  });
});
