import { screen } from '@testing-library/react-native';

import { MESSAGES, METATRADER } from '../phone/apps';
import { drive } from './rulesDriver';

const FIRST_LOSS = 'I accept the first loss ends the day';

async function begin(options = {}) {
  const app = await drive({ serviceOn: false, ...options });
  await app.press('Set my rules');
  return app;
}

async function finishFromRules(app) {
  await app.press('Continue');
  await app.press('Not now');
  await app.press('MetaTrader 5', 'checkbox');
  await app.press('Save');
}

const expectStep = (now) =>
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now });

test('acceptance check 1: onboarding with max 2 leads to the checklist, with the app covered', async () => {
  const app = await begin();
  await app.press('Decrease Max trades per day');
  await app.press('Continue');
  await app.press('Continue');
  await app.press('Agree and turn on');
  expect(app.phone.settingsPage()).toBe('accessibility');
  await app.onPhone((phone) => phone.switchService(true));
  await app.back();
  await app.press('Continue');
  await app.press('MetaTrader 5', 'checkbox');
  await app.press('Save');

  expect(await app.checklist()).toEqual(['I know my max trades: 2', FIRST_LOSS]);
  expect((await app.tryApp(METATRADER)).reason).toMatch(/checklist/);
  expect(await app.tryApp(MESSAGES)).toBeNull();
  expect(app.phone.flags.values.has('setUpDraft')).toBe(false);
});

test('the welcome says what Dawnlatch cannot do', async () => {
  await drive();
  expect(screen.getByText(/only the trades that you log/)).toHaveTextContent(
    /locks only this phone\. Opening a locked app ends your streak/,
  );
});

test('starter rules suit the trader type, and none is preselected', async () => {
  const app = await begin();
  await app.press('Swing', 'radio');
  await app.press('First loss ends the day', 'switch');
  await app.press('Continue');
  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(5);
  await app.press('I size for an overnight gap', 'checkbox');
  for (const text of ['  No trades   after lunch ', 'A mistake']) {
    await app.enter('Your own rule', text);
    await app.press('Add rule');
  }
  await app.press('Remove: A mistake');
  await finishFromRules(app);

  expect(await app.checklist()).toEqual([
    'I know my max trades: 3',
    'I size for an overnight gap',
    'No trades after lunch',
  ]);
});

test('Continue adds a rule that was only typed, or says what is wrong with it', async () => {
  const app = await begin();
  await app.press('Continue');
  await app.enter('Your own rule', 'x'.repeat(121));
  await app.press('Continue');
  expect(screen.getByText('Use at most 120 characters.')).toBeOnTheScreen();
  expectStep(2);

  await app.enter('Your own rule', 'No revenge trades');
  await finishFromRules(app);
  expect(await app.checklist()).toContain('No revenge trades');
});

test('a max that is not from 1 to 50 goes no further', async () => {
  const app = await begin();
  for (const typed of ['0', '51', '2.5', '']) {
    await app.enter('Max trades per day', typed);
    expect(screen.getByText('Enter a whole number from 1 to 50.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  }
});

test.each([
  ['button', (app) => app.press('Back')],
  ['of the system', (app) => app.back()],
])('the Back %s goes a step back and keeps what was entered', async (_, back) => {
  const app = await begin();
  await app.enter('Max trades per day', '7');
  await app.press('Continue');
  await app.press('Continue');
  await app.press('Not now');
  await app.press('MetaTrader 5', 'checkbox');
  await back(app);
  expectStep(3);
  await back(app);
  await app.enter('Your own rule', 'Half a thou');
  await back(app);
  await app.press('Day reset time');
  await back(app);
  expectStep(1);
  await back(app);

  await app.press('Set my rules');
  expect(screen.getByLabelText('Max trades per day')).toHaveDisplayValue('7');
  await app.press('Continue');
  expect(screen.getByLabelText('Your own rule')).toHaveDisplayValue('Half a thou');
  await app.press('Continue');
  await app.press('Not now');
  expect(screen.getByRole('checkbox', { name: 'MetaTrader 5' })).toBeChecked();
});

test('everything entered survives the app being killed in system settings', async () => {
  const app = await begin();
  await app.enter('Max trades per day', '5');
  await app.press('Strict mode');
  await app.press('Strict mode', 'switch');
  await app.press('Done');
  await app.press('Day reset time');
  await app.press('Futures', 'radio');
  expect(screen.getByText('This trading day ends at 18:00 today.')).toBeOnTheScreen();
  await app.press('Done');
  await app.press('Continue');
  await app.enter('Your own rule', 'No revenge trades');
  await app.press('Continue');
  await app.press('Agree and turn on');
  await app.onPhone((phone) => phone.switchService(true));
  await app.restart();

  expect(screen.getByText('The blocker is switched on.')).toBeOnTheScreen();
  await app.press('Continue');
  await app.press('Save');
  expect(await app.checklist()).toEqual([
    'I know my max trades: 5',
    FIRST_LOSS,
    'No revenge trades',
  ]);
  await app.press('Settings', 'tab');
  expect(screen.getByText('17:00 Chicago')).toBeOnTheScreen();
  await app.press('Rules');
  await app.press('Strict mode');
  expect(screen.getByRole('switch', { name: 'Strict mode' })).toBeChecked();
});

test.each([
  ['is damaged', (phone) => phone.flags.values.set('setUpDraft', '{"step":"ap')],
  ['is of another shape', (phone) => phone.flags.values.set('setUpDraft', '{"step":"apps"}')],
])('a draft that %s gives a fresh start', async (_, prepare) => {
  await begin({ prepare });
  expectStep(1);
});

test('a failed save is shown, and can be tried again', async () => {
  const app = await begin();
  await app.press('Continue');
  app.phone.faults.inject({ kind: 'write', effect: 'fail' });
  await finishFromRules(app);
  expect(screen.getByText(/That was not saved/)).toBeOnTheScreen();

  await app.press('Save');
  expect(screen.getByRole('button', { name: 'Complete checklist to unlock' })).toBeOnTheScreen();
});

test('an app that is uninstalled after its tick can be unticked', async () => {
  const app = await begin();
  for (const step of ['Continue', 'Continue', 'Not now']) await app.press(step);
  await app.press('MetaTrader 5', 'checkbox');
  await app.onPhone((phone) => phone.goHome());
  await app.onPhone((phone) => phone.uninstall(METATRADER));
  await app.open();
  expect(screen.getByText('Not installed')).toBeOnTheScreen();

  await app.press('MetaTrader 5', 'checkbox');
  expect(screen.getByText('0 selected')).toBeOnTheScreen();
});
