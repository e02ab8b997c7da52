import { screen } from '@testing-library/react-native';

import { driveSetting, INTO } from './rulesDriver';
import { expectText } from './sessionSteps';

const SEARCH = 'Search by name or code';

test('a currency found by search is on the checklist at once, until None is chosen', async () => {
  const app = await driveSetting('Currency', { lossLimit: '500' });
  expect(screen.getByRole('radio', { name: 'None' })).toBeChecked();
  await app.enter(SEARCH, 'doubloons');
  expectText('No currencies found');
  await app.enter(SEARCH, ' sterling');
  await app.press('GBP', 'radio');
  expect(screen.getByRole('button', { name: 'Currency' })).toHaveTextContent(/GBP/);
  expect(await app.checklist()).toContain('I know my daily loss limit: £500.00');

  await app.restart();
  await app.openSetting('Currency');
  expect(screen.getByRole('radio', { name: 'GBP' })).toBeChecked();
  await app.press('None', 'radio');
  expect(await app.checklist()).toContain('I know my daily loss limit: 500.00');
});

test('amounts that were already shown take the currency at once, unconverted', async () => {
  const steps = [...INTO.open, { do: 'trade', result: 'win', pnl: '240' }];
  const app = await driveSetting('Currency', { lossLimit: '500', firstLoss: false }, steps);
  await app.back();
  const tabs = ['Journal', 'History', 'Home'];
  for (const tab of tabs) await app.press(tab, 'tab');
  await app.openSetting('Currency');
  await app.press('EUR', 'radio');

  for (const tab of tabs) {
    await app.press(tab, 'tab');
    expect(screen.getAllByText(/\+€240\.00/)).not.toHaveLength(0);
    expect(screen.queryAllByText(/[^€](240|500)\.00/).map(({ props }) => props.children)).toEqual(
      [],
    );
  }
  await app.openSetting('Rules');
  expectText('Down €500.00 a day');
});

test('a choice that cannot be saved says so, and can be made again', async () => {
  const app = await driveSetting('Currency');
  app.phone.faults.inject({ kind: 'write', effect: 'fail' });
  await app.press('USD', 'radio');
  expectText(/That was not saved/);
  await app.press('USD', 'radio');
  expect(screen.getByRole('button', { name: 'Currency' })).toHaveTextContent(/USD/);
});
