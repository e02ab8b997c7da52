import { screen } from '@testing-library/react-native';
import { unzipSync, zipSync } from 'fflate';
import { NativeModules } from 'react-native';

import { backupOf, traderWithJournal } from '../backup/support';
import { checklist, loss, onboard, traderAfter } from '../lock/trader';
import { sqliteModule } from '../phone/sqliteModule';
import { titlesInShade } from '../reminders/support';
import { renderApp } from '../support/renderApp';
import { DAY } from '../support/testPhone';

// Each backup is made on another phone, before any app is rendered.
NativeModules.SQLite = sqliteModule;

const NEXT_MORNING = '2027-01-08T09:00:00-05:00';
const OFFER = 'Turn on the blocker first';

/** A new phone, which is asking whether to restore this backup. */
async function askedToRestore(zip: Uint8Array, options) {
  const app = await renderApp(options);
  async function press(name: string) {
    await app.user.press(await screen.findByRole('button', { name }));
    await app.settle();
  }
  await press('Restore a backup');
  await app.onPhone(({ documents }) => documents.chooseZip(zip));
  await screen.findByText('Restore this backup?');
  return { ...app, press };
}

const closedToday = async () => backupOf(await traderAfter([onboard(), checklist, loss]));

it('offers to turn the blocker on before a closed day is restored, which keeps it guarded', async () => {
  const app = await askedToRestore(await closedToday(), { serviceOn: false });
  expect(screen.getByText(OFFER)).toBeOnTheScreen();

  await app.press('Turn it on');
  await app.press('Agree and open settings');
  await app.onPhone((phone) => phone.switchService(true));
  await app.back();
  expect(screen.queryByText(OFFER)).toBeNull();
  await app.press('Restore');

  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  expect(app.phone.database.query('SELECT verdict FROM day_sessions')).toEqual([
    { verdict: 'clean' },
  ]);
  expect(app.phone.notifications.isAsking()).toBe(false);
});

it('makes no such offer once that day has ended', async () => {
  await askedToRestore(await closedToday(), { serviceOn: false, start: NEXT_MORNING });
  expect(screen.queryByText(OFFER)).toBeNull();
});

it('makes it on any day in strict mode, where the streak would end', async () => {
  const zip = await backupOf(await traderAfter([onboard({ strict: true }), checklist]));
  await askedToRestore(zip, { serviceOn: false, start: NEXT_MORNING });
  expect(screen.getByText(OFFER)).toBeOnTheScreen();
  expect(screen.getByText(/breaks today/)).toBeOnTheScreen();
});

it('asks to notify after restoring a reminder, which then arrives', async () => {
  const zip = await backupOf(await traderWithJournal());
  const app = await askedToRestore(zip, { start: NEXT_MORNING });
  await app.press('Restore');
  await screen.findByText('Backup restored');

  await app.onPhone(({ notifications }) => notifications.answer(true));
  await app.wait(3 * DAY);

  expect(titlesInShade(app.phone)).toEqual(['first']);
});

it('offers the rest of a backup that has lost its screenshots', async () => {
  const zip = await backupOf(await traderWithJournal());
  const records = zipSync(unzipSync(zip, { filter: ({ name }) => name.endsWith('.json') }));
  const app = await askedToRestore(records, { start: NEXT_MORNING });
  const trades = () => app.phone.database.query('SELECT note FROM trades');

  await app.press('Restore');
  expect(await screen.findByText('Restore without 2 screenshots?')).toBeOnTheScreen();
  expect(trades()).toEqual([]);
  await app.press('Restore the rest');

  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  expect(trades()).toEqual([{ note: 'first' }]);
});
