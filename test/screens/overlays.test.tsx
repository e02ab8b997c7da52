import { screen } from '@testing-library/react-native';
import { Appearance, Modal, TextInput } from 'react-native';

import { allowEverything } from '../reminders/support';
import { button, openDay } from './journalSteps';
import { renderSession } from './sessionSteps';

test('the session notification shows Log trade alone, and a dialog waits with its text', async () => {
  const app = await renderSession({ steps: openDay(), prepare: allowEverything });
  await app.openSetting('Reminders');
  await app.press(/^Session notification/, 'switch');
  await app.back();
  await app.press(/^Rules/);
  await app.press('Add a rule');
  await app.enter('Rule', 'I stop at');

  await app.onPhone((phone) => phone.notifications.tap('session'));
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  expect(button('Add screenshots')).toBeOnTheScreen();

  await app.back();
  expect(screen.getByLabelText('Rule')).toHaveDisplayValue('I stop at');
});

test('a new rule’s field takes the focus only once its dialog’s window is showing', async () => {
  const app = await renderSession({ steps: openDay() });
  await app.openSetting('Rules');
  await app.press('Add a rule');
  const focus = jest.mocked(TextInput.prototype.focus).mockClear();
  expect(screen.getByLabelText('Rule').props.autoFocus).toBeFalsy();

  await app.onPhone(() => screen.UNSAFE_getByType(Modal).props.onShow());
  expect(focus).toHaveBeenCalledTimes(1);
});

test('Android is told the chosen appearance, which its navigation bar follows', async () => {
  const app = await renderSession({ steps: openDay(), colorScheme: 'light' });
  await app.openSetting('Appearance');
  await app.choose('Dark');
  await app.restart();
  expect(Appearance.getColorScheme()).toBe('dark');

  await app.openSetting('Appearance');
  await app.choose(/^System/);
  expect(Appearance.getColorScheme()).toBe('light');
});
