import { screen } from '@testing-library/react-native';

import { METATRADER } from '../phone/apps';
import { expectNoText, expectText, renderSession } from './sessionSteps';

const TITLE = 'Your data could not be opened';
const steps = [{ do: 'onboard', apps: [METATRADER] }, { do: 'checklist' }];

it('offers no fresh start for a newer version’s database, keeps it and locks the apps', async () => {
  const app = await renderSession({
    steps,
    prepare: (phone) => phone.database.query('PRAGMA user_version = 999'),
  });
  expectText(/^Details: .*newer version/);
  expectNoText('Start afresh');

  const calls = app.phone.faults.record();
  await app.press('Try again');
  expectText(TITLE);
  expect(calls).toContainEqual({ kind: 'read', name: 'open' });
  expect(calls.filter(({ kind }) => kind === 'write')).toEqual([]);
  expect(await app.tryApp(METATRADER)).not.toBeNull();
});

it('carries on where it was once a retry opens the database', async () => {
  const app = await renderSession({
    steps,
    prepare: (phone) => void phone.faults.inject({ name: 'open', effect: 'fail', times: Infinity }),
  });
  expectText(TITLE);

  app.phone.faults.clear();
  await app.press('Try again');
  expectNoText(TITLE);
  expect(screen.getByRole('button', { name: 'Log trade' })).toBeOnTheScreen();
  expect(await app.tryApp(METATRADER)).toBeNull();
});

it('keeps a half-typed trade behind the error screen', async () => {
  const app = await renderSession({ steps });
  await app.fillTrade('Win', '120');

  await app.away((phone) => {
    void phone.faults.inject({ kind: 'read', effect: 'fail', times: Infinity });
  });
  expectText(TITLE);

  app.phone.faults.clear();
  await app.press('Try again');
  expect(screen.getByDisplayValue('120')).toBeOnTheScreen();
});
