import { screen } from '@testing-library/react-native';

import { NOTIFICATION_TIMEOUT_MS } from '@/services/notificationQueue';

import type { Step } from '../../dev/replay/caseFile';
import { METATRADER } from '../phone/apps';
import { openSettings } from '../reminders/openSettings';
import { allowEverything, timesSet, titlesInShade } from '../reminders/support';
import { HOUR, MINUTE } from '../support/testPhone';

const ONE_WIN: Step[] = [{ do: 'checklist' }, { do: 'trade', result: 'win' }];

async function withNoticeOn(options: Parameters<typeof openSettings>[0] = {}) {
  const app = await openSettings({ steps: ONE_WIN, prepare: allowEverything, ...options });
  await app.press(/^Reminders/);
  expect(titlesInShade(app.phone)).toEqual([]);
  await app.press(/^Session notification/, 'switch');
  return app;
}

type App = Awaited<ReturnType<typeof withNoticeOn>>;

const tapNotice = (app: App) => app.onPhone((phone) => phone.notifications.tap('session'));

async function fillInTrade(app: App, result: 'Win' | 'Loss') {
  await app.user.paste(screen.getByLabelText('Instrument'), 'NQ');
  await app.press('Long', 'radio');
  await app.press(result, 'radio');
  await app.press(/^Save/);
}

test('it comes with the checklist, counts the trades, and goes with its warning at the close', async () => {
  const app = await withNoticeOn({ steps: [] });
  expect(titlesInShade(app.phone)).toEqual([]);

  await app.back();
  await app.press('Home', 'tab');
  await app.press('Complete checklist to unlock');
  for (const item of screen.getAllByRole('checkbox')) await app.user.press(item);
  await app.settle();
  await app.press('Submit and unlock');
  expect(titlesInShade(app.phone)).toEqual(['0 / 3 trades']);

  await app.onPhone((phone) => phone.launch(METATRADER));
  await tapNotice(app);
  await fillInTrade(app, 'Win');
  expect(titlesInShade(app.phone)).toEqual(['1 / 3 trades']);
  expect(timesSet(app.phone)).toEqual(['Thu 7 Jan 23:50']);

  await tapNotice(app);
  await fillInTrade(app, 'Loss');
  expect(titlesInShade(app.phone)).toEqual([]);
  expect(timesSet(app.phone)).toEqual([]);
});

test('a tap opens Log Trade from a cold start, and the next start is an ordinary one', async () => {
  const app = await withNoticeOn();

  await app.onPhone((phone) => phone.kill());
  await tapNotice(app);
  expect(screen.getByText('Trade 2 of 3')).toBeOnTheScreen();

  await app.restart();
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a trade logged over a changed form leaves Log Trade ready for the next one', async () => {
  const app = await withNoticeOn();
  await app.press('Add reminder');
  await app.user.paste(screen.getByLabelText('Label'), 'Lunch');
  await tapNotice(app);
  await fillInTrade(app, 'Win');
  await app.back();
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Lunch');

  await tapNotice(app);
  await fillInTrade(app, 'Loss');
  expect(await app.tryApp(METATRADER)).not.toBeNull();
});

test('with the app not running, it warns ten minutes before the reset and goes at the reset', async () => {
  const app = await withNoticeOn();
  await app.onPhone((phone) => phone.kill());

  await app.wait(15 * HOUR - 10 * MINUTE - 1);
  expect(titlesInShade(app.phone)).toEqual(['1 / 3 trades']);
  await app.wait(1);
  expect(titlesInShade(app.phone)).toEqual(['Your apps lock at 00:00', '1 / 3 trades']);
  await app.wait(10 * MINUTE);
  expect(titlesInShade(app.phone)).toEqual([]);
});

test('after a reboot it is back once the app is opened', async () => {
  const app = await withNoticeOn();

  await app.onPhone((phone) => phone.reboot());
  expect(titlesInShade(app.phone)).toEqual([]);
  await app.open();

  expect(titlesInShade(app.phone)).toEqual(['1 / 3 trades']);
});

test('switching it off takes it and its warning away', async () => {
  const app = await withNoticeOn();
  expect(titlesInShade(app.phone)).toEqual(['1 / 3 trades']);

  await app.press(/^Session notification/, 'switch');

  expect(titlesInShade(app.phone)).toEqual([]);
  expect(timesSet(app.phone)).toEqual([]);
});

test('its switch asks for permission, and it shows as soon as that is given', async () => {
  const app = await withNoticeOn({ prepare: () => undefined });
  await app.onPhone((phone) => phone.notifications.answer(true));
  expect(titlesInShade(app.phone)).toEqual(['1 / 3 trades']);
});

test('if permission is refused, it shows after a later grant', async () => {
  const app = await withNoticeOn({ prepare: () => undefined });
  await app.onPhone((phone) => phone.notifications.answer(false));

  await app.press('Open settings');
  await app.onPhone(allowEverything);
  await app.back();

  expect(titlesInShade(app.phone)).toEqual(['1 / 3 trades']);
});

test.each(['fail', 'hang'] as const)(
  'a loss locks at once though all notification calls %s',
  async (effect) => {
    const app = await withNoticeOn();
    await app.onPhone((phone) => phone.launch(METATRADER));
    void app.phone.faults.inject({ kind: 'notifications', effect, times: Infinity });
    await tapNotice(app);

    await fillInTrade(app, 'Loss');
    await app.onPhone((phone) => phone.launch(METATRADER));
    expect(app.phone.covers()).toHaveLength(1);

    app.phone.faults.clear();
    await app.wait(NOTIFICATION_TIMEOUT_MS);
    await app.open();
    expect(titlesInShade(app.phone)).toEqual([]);
  },
);
