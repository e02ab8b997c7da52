import { screen, within } from '@testing-library/react-native';

import { backupOf, traderWithJournal } from '../backup/support';
import { checklist, loss, onboard } from '../lock/trader';
import { METATRADER } from '../phone/apps';
import { renderApp } from '../support/renderApp';
import { DAY } from '../support/testPhone';

const WIN = { do: 'trade', result: 'win', pnl: '40' };
const NEXT_MORNING = '2027-01-08T09:00:00-05:00';

const button = (name: string | RegExp) => screen.getByRole('button', { name });
const dialog = () => within(screen.getByTestId('dialog'));

async function start(options) {
  const app = await renderApp(options);
  async function press(name: string | RegExp, role = 'button') {
    await app.user.press(screen.getByRole(role, { name }));
    await app.settle();
  }
  async function inPicker(act) {
    await app.onPhone(({ documents }) => act(documents));
    await app.settle();
  }
  return { ...app, press, inPicker, saved: app.phone.documents.saved };
}

async function openBackup(steps = [], options = {}) {
  const app = await start({ steps: [onboard(), ...steps], ...options });
  await app.press('Settings', 'tab');
  await app.press(/^Backup and export/);
  return app;
}

const chooseFolder = (documents) => documents.chooseFolder();

it('saves a backup, even while closed, and remembers when', async () => {
  const app = await openBackup([checklist, loss]);
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  await app.press('Back up now');
  await app.inPicker(chooseFolder);

  expect(await screen.findByText('Backup saved')).toBeOnTheScreen();
  expect([...app.saved.keys()]).toEqual(['dawnlatch-backup-2027-01-07-090000.zip']);

  await app.wait(40 * DAY);
  await app.restart();
  await app.press('Settings', 'tab');
  await app.press(/Last backup 7 January 2027/);
  expect(screen.getByText('40 days ago')).toBeOnTheScreen();
});

it('shows progress, and stops only when asked twice', async () => {
  const app = await openBackup([checklist, loss]);
  await app.press('Back up now');
  void app.phone.faults.inject({ effect: 'hang', kind: 'handle', name: 'write' });
  await app.inPicker(chooseFolder);
  await app.press('Cancel');
  await app.press('Keep going');
  expect(dialog().getByRole('progressbar', { name: 'Backing up' })).toBeOnTheScreen();

  await app.press('Cancel');
  await app.press('Stop');
  await app.onPhone(({ faults }) => faults.release());
  expect(await screen.findByText('Backup cancelled')).toBeOnTheScreen();
  expect(app.saved.size).toBe(0);
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

it('asks before a link to Home stops a backup', async () => {
  const app = await openBackup([checklist, loss]);
  await app.press('Back up now');
  void app.phone.faults.inject({ effect: 'hang', kind: 'handle', name: 'write' });
  await app.inPicker(chooseFolder);
  await app.open('dawnlatch://home');
  const asked = screen.queryByText(/^Stop now/) !== null;

  await app.onPhone(({ faults }) => faults.release());
  expect(await screen.findByText(/^Backup (saved|cancelled)/)).toHaveTextContent('Backup saved');
  expect(asked).toBe(true);
});

it('records no backup when the picker is cancelled or the file cannot be saved', async () => {
  const app = await openBackup();
  await app.press('Back up now');
  await app.inPicker((documents) => documents.cancel());
  expect(screen.queryByTestId('dialog')).toBeNull();

  await app.press('Back up now');
  void app.phone.faults.inject({ effect: 'fail', name: 'deliver' });
  await app.inPicker(chooseFolder);
  expect(await screen.findByText('No backup was saved')).toBeOnTheScreen();
  expect(dialog().getByText(/Details: Simulated failure/)).toBeOnTheScreen();
  await app.press('OK');
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

it('restores from the welcome screen', async () => {
  const zip = await backupOf(await traderWithJournal('first', { strict: true }));
  const app = await start({ start: NEXT_MORNING });
  await app.press('Restore a backup');
  await app.inPicker((documents) => documents.chooseZip(zip));

  expect(await screen.findByText('8 January 2027, 9:00 AM')).toBeOnTheScreen();
  expect(dialog().getByText(/1 rule, 1 protected app and 1 reminder/)).toBeOnTheScreen();
  expect(dialog().getByText(/Strict mode is on/)).toBeOnTheScreen();
  await app.press('Restore');

  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  expect(button('Complete checklist to unlock')).toBeOnTheScreen();
  expect(await app.tryApp(METATRADER)).not.toBeNull();
});

it('asks before replacing a journal', async () => {
  const zip = await backupOf(await traderWithJournal());
  const app = await openBackup([checklist, WIN, WIN, { do: 'wait', until: NEXT_MORNING }]);
  const notes = () => app.phone.database.query('SELECT note FROM trades').map(({ note }) => note);
  async function answer(name: string) {
    await app.press(/^Restore a backup/);
    await app.inPicker((documents) => documents.chooseZip(zip));
    expect(await screen.findByText(/including its 2 trades/)).toBeOnTheScreen();
    await app.press(name);
  }

  await answer('Cancel');
  expect(notes()).toEqual([null, null]);
  await answer('Replace');
  expect(
    await screen.findByRole('button', { name: 'Complete checklist to unlock' }),
  ).toBeOnTheScreen();
  expect(notes()).toEqual(['first']);
});

it('names what is wrong with a file', async () => {
  const zip = await backupOf(await traderWithJournal());
  const app = await openBackup();
  await app.press(/^Restore a backup/);
  await app.inPicker((documents) => documents.chooseZip(zip.slice(0, 900)));

  expect(await screen.findByText('Nothing was restored')).toBeOnTheScreen();
  expect(dialog().getByText(/cut short/)).toBeOnTheScreen();
});

it.each([
  [[checklist], /Only before the day’s checklist/],
  [[checklist, loss], /Not while your session is closed/],
  [[{ do: 'settings', strict: true }], /Not while strict mode is on/],
])('says why restoring is locked after %j', async (steps, reason) => {
  await openBackup(steps);
  expect(button(reason)).toBeDisabled();
});

it('exports all trades, or those that the Journal shows', async () => {
  const app = await openBackup([checklist, WIN, loss]);
  expect(button(/^Filtered trades/)).toBeDisabled();
  await app.press(/^All trades/);
  await app.inPicker(chooseFolder);
  expect(await screen.findByText('2 trades exported')).toBeOnTheScreen();
  app.saved.clear();

  await app.press('Back');
  await app.press('Journal', 'tab');
  await app.press('Result: any');
  await app.press('Losses', 'radio');
  await app.press('Settings', 'tab');
  await app.press(/^Backup and export/);
  expect(button(/^Filtered trades/)).toHaveTextContent(/Losses/);
  await app.press(/^Filtered trades/);
  await app.inPicker(chooseFolder);
  expect(await screen.findByText('1 trade exported')).toBeOnTheScreen();
  expect(Buffer.from(app.saved.get('dawnlatch-trades-2027-01-07-090000.csv')).toString()).toContain(
    '-80.00',
  );
});
