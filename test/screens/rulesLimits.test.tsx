import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { METATRADER } from '../phone/apps';
import { DAY, HOUR, MINUTE } from '../support/testPhone';
import { driveSetting, INTO, LIMITS, STRICT } from './rulesDriver';

const openRules = (profile, steps, options) => driveSetting('Rules', profile, steps, options);
async function openLimits(profile, steps, options) {
  const app = await openRules(profile, steps, options);
  await app.press(LIMITS);
  return app;
}
const trade = (result, pnl) => ({ do: 'trade', result, pnl });

test('acceptance check 6: max trades raised to 10 while closed waits for the next checklist', async () => {
  const app = await openRules({}, [...INTO.open, trade('loss')]);
  expect(screen.getByText(/Your session is closed\. Changes are saved now/)).toBeOnTheScreen();
  await app.enter('Max trades per day', '10');
  await app.press('Save');
  expect((await app.tryApp(METATRADER)).reason).toMatch(/first loss/);

  await app.openSetting('Rules');
  expect(screen.getByText('3 now, 10 from tomorrow')).toBeOnTheScreen();
  await app.back();
  await app.wait(DAY);
  expect(await app.checklist()).toContain('I know my max trades: 10');
});

test('before the checklist, looser limits apply today', async () => {
  const app = await openRules();
  expect(screen.getByText(/changes apply today/)).toBeOnTheScreen();
  await app.press('Increase Max trades per day');
  await app.press('First loss ends the day', 'switch');
  expect(screen.queryByText(/from tomorrow/)).toBeNull();
  await app.press('Save');
  expect(await app.checklist()).toEqual(['I know my max trades: 4']);
});

test('while open, a tighter limit applies at once and a looser one waits', async () => {
  const app = await openRules({}, [...INTO.open, trade('win')]);
  await app.press('Decrease Max trades per day');
  await app.press('First loss ends the day', 'switch');
  expect(screen.getByText(/from tomorrow/)).toHaveTextContent('On now, off from tomorrow');
  await app.press('Save');

  await app.press('Home', 'tab');
  expect(screen.getByText('1 / 2')).toBeOnTheScreen();
  expect(screen.getByText('I accept the first loss ends the day')).toBeOnTheScreen();
  await app.wait(DAY);
  expect(await app.checklist()).toEqual(['I know my max trades: 2']);
});

test('while closed, tighter limits wait too, and a bad field hides no other’s wait', async () => {
  const app = await openRules({}, INTO.closed);
  await app.enter('Max trades per day', 'many');
  await app.press(LIMITS);
  await app.press('Daily loss limit', 'switch');
  await app.enter('Daily loss limit amount', '500');
  expect(screen.getByText(/from tomorrow/)).toHaveTextContent('Off now, 500.00 from tomorrow');
  await app.press('Save');
  expect(screen.getByText('Not saved yet. Check “Max trades per day”.')).toBeOnTheScreen();
});

const NOT_A_COUNT = 'Enter a whole number from 1 to 50.';
const NOT_ABOVE_ZERO = 'Enter an amount above zero.';

describe.each([
  {
    title: 'Daily loss limit',
    field: 'Daily loss limit amount',
    typed: '-1,250.5',
    pledge: 'I know my daily loss limit: 1,250.50',
    metBy: [trade('loss', '1300')],
    reason: /daily loss limit/,
    bad: [
      ['', NOT_ABOVE_ZERO],
      ['0', NOT_ABOVE_ZERO],
      ['2%', /not an amount/],
    ],
  },
  {
    title: 'Give-back limit',
    field: 'Give-back limit amount',
    typed: '200',
    pledge: 'I stop if I give back 200.00 from my peak',
    metBy: [trade('win', '300'), trade('loss', '200')],
    reason: /give-back limit/,
    bad: [['half', /not an amount/]],
  },
  {
    title: 'Max losses per day',
    field: 'Number allowed',
    typed: '2',
    pledge: 'I know my max losses: 2',
    metBy: [trade('loss'), trade('loss')],
    reason: /max losses/,
    bad: [
      ['', NOT_A_COUNT],
      ['0', NOT_A_COUNT],
      ['51', NOT_A_COUNT],
      ['1.5', NOT_A_COUNT],
    ],
  },
  {
    title: 'Profit target',
    field: 'Profit target amount',
    typed: '$400',
    pledge: 'I stop at my profit target: 400.00',
    metBy: [trade('win', '400')],
    reason: /profit target/,
    bad: [
      ['-400', NOT_ABOVE_ZERO],
      ['1.00001', /four decimal places/],
      ['10000000000', /ten billion/],
    ],
  },
])('$title', ({ title, field, typed, pledge, metBy, reason, bad }) => {
  test('refuses bad input, then joins the checklist, and leaves it when switched off', async () => {
    const app = await openLimits({ firstLoss: false });
    await app.press(title, 'switch');
    expect(screen.queryByRole('alert')).toBeNull();
    for (const [text, message] of bad) {
      await app.enter(field, text);
      await app.press('Save');
      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(screen.getByLabelText(field)).toHaveProp('value', text);
    }
    await app.enter(field, typed);
    await app.saveFromGroup();
    expect(await app.checklist()).toEqual(['I know my max trades: 3', pledge]);

    await app.openSetting('Rules');
    await app.press(LIMITS);
    await app.press(title, 'switch');
    await app.saveFromGroup();
    expect(await app.checklist()).toEqual(['I know my max trades: 3']);
  });

  test('warns, then locks, when today’s trades already meet it', async () => {
    const app = await openLimits({ firstLoss: false }, [...INTO.open, ...metBy]);
    await app.press(title, 'switch');
    await app.enter(field, typed);
    expect(screen.getByText(/Your apps lock until 00:00 tomorrow/)).toHaveTextContent(title, {
      exact: false,
    });
    await app.press('Save and lock');
    expect(screen.getByRole('button', { name: 'Log a late trade' })).toBeOnTheScreen();
    expect((await app.tryApp(METATRADER)).reason).toMatch(reason);
  });
});

test('with large text and the keyboard up, Save and lock stays, under a short warning', async () => {
  const window = Dimensions.get('window');
  const keyboard = jest.mocked(useKeyboardState);
  const closed = keyboard.getMockImplementation();
  const app = await openRules({ maxTrades: 2 }, [...INTO.open, trade('win')]);
  keyboard.mockImplementation((select) => select({ isVisible: true }));
  try {
    await app.onPhone(() => Dimensions.set({ window: { ...window, width: 320, fontScale: 1.5 } }));
    await app.press('Decrease Max trades per day');
    expect(screen.getByText('Locks until 00:00 tomorrow.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save and lock' })).toBeEnabled();
  } finally {
    keyboard.mockImplementation(closed);
    await app.onPhone(() => Dimensions.set({ window }));
  }
});

test('an amount comes back when its switch does, and follows the phone’s decimal mark', async () => {
  const app = await openLimits({ lossLimit: '1.250,5' }, [], { locale: 'de-DE' });
  await app.press('Daily loss limit', 'switch');
  await app.press('Daily loss limit', 'switch');
  expect(screen.getByLabelText('Daily loss limit amount')).toHaveDisplayValue('1250,50');
  expect(screen.getByText(/^Saves as 1\.250,50/)).toBeOnTheScreen();
});

test('strict mode is on at once, and off 24 hours after it is switched off', async () => {
  const app = await openRules();
  const deleteAll = () => screen.getByRole('button', { name: 'Delete all data' });
  await app.press(STRICT);
  await app.press(STRICT, 'switch');
  await app.saveFromGroup();
  expect(deleteAll()).toBeDisabled();

  await app.press('Rules');
  await app.wait(HOUR);
  await app.press(STRICT);
  await app.press(STRICT, 'switch');
  expect(screen.getByText('Stays on until 10:00 tomorrow')).toBeOnTheScreen();
  await app.saveFromGroup();

  await app.wait(DAY - MINUTE);
  expect(deleteAll()).toBeDisabled();
  await app.press('Rules');
  expect(screen.getByText('Stays on until 10:00 today')).toBeOnTheScreen();
  await app.press('Save');

  await app.wait(MINUTE);
  await app.restart();
  await app.press('Settings', 'tab');
  expect(deleteAll()).toBeEnabled();
  await app.press('Rules');
  expect(screen.queryByText(/Stays on until/)).toBeNull();
});
