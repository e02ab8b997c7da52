import { screen, waitFor } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import { fixture } from '../import/files';
import { row, topstep, waitUntil } from '../import/journal';
import { checklist, onboard } from '../lock/trader';
import { renderApp } from '../support/renderApp';

const see = (text: string | RegExp) => screen.findByText(text);

async function openImport(...steps) {
  const app = await renderApp({ steps });
  async function press(name: string | RegExp, role = 'button') {
    await app.user.press(await screen.findByRole(role, { name }));
    await app.settle();
  }
  async function choose(bytes: Uint8Array) {
    await press('Choose a file');
    await app.onPhone(({ documents }) => documents.chooseFile(bytes));
    await app.settle();
  }
  await press('Journal', 'tab');
  await press('Import trades');
  const amounts = () => app.phone.database.query('SELECT pnl FROM trades').map(({ pnl }) => pnl);
  return { ...app, press, choose, amounts };
}

it('asks for the zone once, previews, imports and undoes', async () => {
  const app = await openImport(onboard(), waitUntil('12 09:00'));
  await app.choose(strToU8('Dear diary'));
  await see('Nothing was imported');
  await app.press('OK');

  await app.choose(fixture('mt5.html'));
  expect(await screen.findByRole('radio', { name: /^Broker server time/ })).toBeChecked();
  await app.press(/^UTC/, 'radio');
  await app.press('Continue');
  await see('+1,139.50');
  expect(app.amounts()).toEqual([]);
  await app.press('Import');
  await see('2 trades imported');
  expect(app.amounts()).toHaveLength(2);

  await app.press('Import trades');
  await app.choose(fixture('mt5.html'));
  await see('2 already in your journal');
  await app.press(/^Times are in UTC/);
  await app.press(/^Broker server time/, 'radio');
  await app.press('Continue');
  await see('This file updates 2');

  await app.press('Back');
  await app.press(/^Undo the latest import/);
  await see('2 trades leave your journal.');
  await app.press('Undo');
  await see('Import undone');
  expect(app.amounts()).toEqual([]);
  expect(screen.queryByText('Undo the latest import')).toBeNull();
});

it('matches columns, takes the chosen accounts, and lists what it cannot read', async () => {
  const app = await openImport(onboard());
  await app.choose(
    strToU8(`Symbol,Side,Closed,Account,Takings
NQ,buy,2027-01-05T10:00Z,Live,12.5
NQ,buy,2027-01-05T11:00Z,Sim,900
NQ,buy,2027-01-05T12:00Z,Live,lots`),
  );
  await see('Choose the column with the P&L.');
  await app.press(/^P&L after costs/);
  await app.press(/^Takings/, 'radio');
  await app.press('Continue');
  await app.press(/^Sim/, 'checkbox');
  await app.press('Continue');
  await app.press(/^1 row could not be read/);
  await see('Row 4');
  await app.press('Back');
  await app.press('Import');
  await see('1 trade imported');
  expect(app.amounts()).toEqual(['12.5']);
});

it('asks before earlier days lose the week, though nothing locks yet', async () => {
  const app = await openImport(onboard({ strict: true, weeklyLoss: '500' }));
  await app.choose(topstep(row(1, '05 10:00', '05 10:10', -810)));
  await app.press('Import');
  await app.press('Check the amounts');
  expect(app.amounts()).toEqual([]);

  await app.press('Import');
  await app.press('Lock the week');
  await waitFor(() => expect(app.amounts()).toEqual(['-810']));
});

it('parts a pair, and then asks before it locks the week', async () => {
  const logged = { do: 'trade', result: 'loss', pnl: '300' };
  const app = await openImport(
    onboard({ firstLoss: false, weeklyLoss: '500' }),
    checklist,
    waitUntil('07 12:00'),
    logged,
  );
  await app.choose(topstep(row(1, '07 10:00', '07 10:10', -310)));
  await app.press(/^1 that you logged/);
  await app.press(/You: NQ/, 'checkbox');
  await app.press('Back');
  await app.press('Import and lock');
  await app.press('Check the amounts');
  expect(app.amounts()).toEqual(['-300']);

  await app.press('Import and lock');
  await app.press('Lock the week');
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  expect(app.amounts()).toEqual(['-300', '-310']);
});
