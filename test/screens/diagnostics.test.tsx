import { strFromU8 } from 'fflate';

import { version } from '../../package.json';
import type { Step } from '../../dev/replay/caseFile';
import { MESSAGES, METATRADER, TRADINGVIEW } from '../phone/apps';
import { trade } from './journalSteps';
import { expectNoText, expectText, renderSession } from './sessionSteps';

const steps: Step[] = [
  { do: 'onboard', apps: [METATRADER, TRADINGVIEW] },
  ...[TRADINGVIEW, MESSAGES, METATRADER].map((app): Step => ({ do: 'launch', app })),
  { do: 'protect', apps: [METATRADER] },
  { do: 'checklist' },
  trade('XAUUSD', 'loss', { pnl: '731.25', note: 'Chased it' }),
];

async function atBlocker() {
  const app = await renderSession({ steps });
  await app.openSetting('Blocker');
  return app;
}

test('it shares what it shows, with nothing of the journal or of other apps', async () => {
  const app = await atBlocker();
  void app.phone.faults.inject({ name: 'openApp', effect: 'fail' });
  await app.press('Test the lock on MetaTrader 5');
  await app.press('Diagnostics');
  await app.press('Share');

  const shared = app.phone.system.sharing();
  for (const line of [
    `Dawnlatch ${version}`,
    'Simulated phone, Android 14 (API 34)',
    'Service: running',
    'Snapshot: covered',
    '7 Jan 09:00:00: MetaTrader 5, 0 ms',
    '7 Jan 09:00:00: Simulated failure of openApp',
  ]) {
    expectText(line);
    expect(shared).toContain(line);
  }
  expect(shared).not.toMatch(/XAUUSD|731|Chased|loss|tradingview|messages/i);
});

test('it is saved as a file, unless no folder is chosen', async () => {
  const app = await atBlocker();
  await app.press('Diagnostics');
  await app.press('Save as a file');
  await app.onPhone((phone) => phone.documents.cancel());
  expectNoText('Diagnostics saved');

  await app.press('Save as a file');
  await app.onPhone((phone) => phone.documents.chooseFolder());
  expectText('Diagnostics saved');
  const file = app.phone.documents.saved.get('dawnlatch-diagnostics-2027-01-07-090000.txt');
  expect(strFromU8(file)).toContain('Service: running');
});

test('it can be read with the blocker not answering, and says if sharing fails', async () => {
  const app = await atBlocker();
  for (const kind of ['bridge', 'system'])
    void app.phone.faults.inject({ kind, effect: 'fail', times: Infinity });
  await app.press('Diagnostics');
  ['Service: no answer', 'Snapshot: no answer', `Dawnlatch ${version}`].forEach(expectText);
  await app.press('Share');
  expectText(/^It could not be shared/);
});

test('it has what failed behind the screens, each cause once, and the service’s errors', async () => {
  const app = await atBlocker();
  app.phone.service.noteError('BadTokenException at Overlays.kt:52');
  for (const calls of [{ name: 'publish' }, { kind: 'write' }])
    void app.phone.faults.inject({ ...calls, effect: 'fail', times: Infinity });
  await app.away(() => undefined);
  await app.away(() => undefined);
  app.phone.faults.clear();
  await app.press('Diagnostics');

  expectText(/: Simulated failure of publish$/);
  expectText(/: .*Simulated failure of (?!publish)/);
  expectText(/^7 Jan 09:00:00: BadTokenException at Overlays/);
});
