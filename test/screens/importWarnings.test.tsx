import { screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import { onboard } from '../lock/trader';
import { renderApp } from '../support/renderApp';

it('asks whether the year is first, and warns of what is left out or may count twice', async () => {
  const app = await renderApp({ steps: [onboard()] });
  async function press(name: string, role = 'button') {
    await app.user.press(await screen.findByRole(role, { name }));
    await app.settle();
  }
  async function choose(...rows: string[]) {
    await press('Import trades');
    await press('Choose a file');
    const bytes = strToU8(['Date,Symbol,Side,P&L', ...rows].join('\n'));
    await app.onPhone(({ documents }) => documents.chooseFile(bytes));
    await app.settle();
  }

  await press('Journal', 'tab');
  await choose('26-11-05 10:00Z,ES,Long,100', 'Date,Symbol,Side,Win', '26-11-06,ES,Long,5');
  await press('Continue');
  expect(await screen.findByRole('radio', { name: /^Year first/ })).toBeChecked();
  await press('Continue');
  await screen.findByText('Dates have the year first');
  await screen.findByText(/from a table with other columns/);
  await press('Import');

  await choose('26-11-05 10:30Z,ES,Long,100');
  await screen.findByText(/they will count twice/);
});
