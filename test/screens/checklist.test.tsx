import { screen } from '@testing-library/react-native';

import type { Step } from '../../dev/replay/caseFile';
import { METATRADER } from '../phone/apps';
import { HOUR } from '../support/testPhone';
import { button, openDay } from './journalSteps';
import { checkbox, expectText, renderSession } from './sessionSteps';

const ITEMS = [
  'I know my max trades: 3',
  'I accept the first loss ends the day',
  'No revenge trades',
];
const onboard: Step = { do: 'onboard', apps: [METATRADER], rules: ['No revenge trades'] };

async function openChecklist() {
  const app = await renderSession({ steps: [onboard] });
  await app.press('Complete checklist to unlock');
  return app;
}

const ticked = () => screen.queryAllByRole('checkbox', { checked: true }).length;

test('acceptance check 2: only a fully ticked checklist opens the session', async () => {
  const app = await openChecklist();
  expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  await app.tick(ITEMS[0]);
  await app.tick(ITEMS[1]);
  await app.press('Submit and unlock');
  expect(button('Submit and unlock')).toBeDisabled();
  expectText('1 left to tick');
  expect(await app.tryApp(METATRADER)).toMatchObject({ title: 'Checklist first' });

  await app.tick(ITEMS[2]);
  await app.press('Submit and unlock');
  expectText('Session open');
  expectText('0 / 3');
  ITEMS.forEach(expectText);
  expect(app.phone.haptics.felt).toEqual(['light', 'light', 'light', 'firm']);
  expect(await app.tryApp(METATRADER)).toBeNull();
});

test('ticks survive a restart, but not the reset', async () => {
  const app = await openChecklist();
  await app.tick(ITEMS[2]);
  await app.restart();
  await app.press('Complete checklist to unlock');
  expect(checkbox(ITEMS[2])).toBeChecked();
  expect(ticked()).toBe(1);

  await app.wait(15 * HOUR);
  expect(ticked()).toBe(0);
});

test.each(['bridge', 'write'])(
  'taps show at once behind a slow %s, and all are saved',
  async (kind) => {
    const app = await openChecklist();
    void app.phone.faults.inject({ kind, effect: 'hang' });
    await app.tickAll();
    await app.tick(ITEMS[0]);
    expectText('2 of 3');
    expect(checkbox(ITEMS[0])).not.toBeChecked();

    await app.onPhone((phone) => phone.faults.release());
    await app.restart();
    await app.press('Complete checklist to unlock');
    expect(ticked()).toBe(2);
    expect(checkbox(ITEMS[0])).not.toBeChecked();
  },
);

test('a submit waits its turn behind unsaved ticks, even if the trader goes back', async () => {
  const app = await openChecklist();
  void app.phone.faults.inject({ kind: 'write', effect: 'hang' });
  await app.tickAll();
  await app.press('Submit and unlock');
  await app.back();
  expectText('Apps locked');

  await app.onPhone((phone) => phone.faults.release());
  expectText('Session open');
});

test('a tick that cannot be saved is taken back, and says so', async () => {
  const app = await openChecklist();
  void app.phone.faults.inject({ kind: 'write', effect: 'fail' });
  await app.tick(ITEMS[0]);
  expect(ticked()).toBe(0);
  expectText(/That was not saved/);

  await app.tick(ITEMS[0]);
  expectText('2 left to tick');
});

test('a submit that cannot be saved keeps the ticks and the lock', async () => {
  const app = await openChecklist();
  await app.tickAll();
  await app.settle();
  void app.phone.faults.inject({ kind: 'write', effect: 'fail' });
  await app.press('Submit and unlock');
  expectText(/That was not saved/);
  expect(ticked()).toBe(3);
  expect(await app.tryApp(METATRADER)).not.toBeNull();
});

test('it returns to a Log Trade form that was left open over the reset', async () => {
  const app = await renderSession({ steps: openDay() });
  await app.fillTrade('Win', '40');
  await app.wait(15 * HOUR);
  await app.press('Put it on today');
  await app.press('Complete checklist first');
  await app.tickAll();
  await app.press('Submit and unlock');
  expect(screen.getByLabelText('Instrument')).toHaveDisplayValue('NQ');

  await app.press('Save');
  expectText('Friday 8 January');
  expectText('1 / 3');
});
