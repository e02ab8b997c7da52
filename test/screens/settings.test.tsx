import { screen } from '@testing-library/react-native';

import { darkTheme, lightTheme } from '@/theme/themes';

import { version } from '../../package.json';
import { METATRADER, TRADINGVIEW } from '../phone/apps';
import { button, openSettings } from '../reminders/openSettings';
import { addReminder, allowEverything } from '../reminders/support';

test('each row shows its current value', async () => {
  await openSettings();

  expect(screen.getByText('3 trades, first loss')).toBeOnTheScreen();
  expect(button(/^Protected apps/)).toHaveTextContent(/1 app/);
  expect(button(/^Reset time/)).toHaveTextContent(/00:00, local time/);
  expect(button(/^Reminders/)).toHaveTextContent(/None yet/);
  expect(button(/^Blocker/)).toHaveTextContent(/On/);
  expect(button(/^Appearance/)).toHaveTextContent(/System/);
});

test('the values follow what is set', async () => {
  await openSettings({
    serviceOn: false,
    steps: [
      { do: 'settings', maxTrades: 1, firstLoss: false, lossLimit: '500', strict: true },
      { do: 'settings', resetTime: '17:00', resetZone: 'America/Chicago' },
      { do: 'addRule', text: 'I use a stop' },
      { do: 'protect', apps: [METATRADER, TRADINGVIEW] },
    ],
    async prepare(phone) {
      allowEverything(phone);
      await addReminder(phone);
      await addReminder(phone, { id: 'evening', time: '18:00' });
    },
  });

  expect(button(/^Rules/)).toHaveTextContent(
    /1 trade, 1 other limit, 1 checklist rule, strict mode/,
  );
  expect(button(/^Protected apps/)).toHaveTextContent(/2 apps/);
  expect(button(/^Reset time/)).toHaveTextContent(/17:00 Chicago/);
  expect(button(/^Reminders/)).toHaveTextContent(/Weekdays at 08:30, and 1 more/);
  expect(button(/^Blocker/)).toHaveTextContent(/Off/);
});

test('a looser limit is shown as waiting, beside the one in force', async () => {
  await openSettings({ steps: [{ do: 'checklist' }, { do: 'settings', maxTrades: 10 }] });
  expect(button(/^Rules/)).toHaveTextContent(/3 trades, first loss\. Changes wait for tomorrow\./);
});

test('Appearance follows the phone until one is chosen, which outlasts a restart', async () => {
  const app = await openSettings({ colorScheme: 'dark' });
  const heading = () => screen.getByRole('heading', { name: 'Appearance' });
  await app.press(/^Appearance/);
  expect(screen.getByRole('radio', { name: /^System/ })).toBeChecked();
  expect(heading()).toHaveStyle({ color: darkTheme.colors.ink });

  await app.onPhone((phone) => phone.setColorScheme('light'));
  expect(heading()).toHaveStyle({ color: lightTheme.colors.ink });

  await app.press('Dark', 'radio');
  await app.restart();
  await app.press('Settings', 'tab');
  await app.press(/^Appearance/);
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  expect(heading()).toHaveStyle({ color: darkTheme.colors.ink });

  await app.onPhone((phone) => phone.setColorScheme('dark'));
  await app.press('Light', 'radio');
  expect(heading()).toHaveStyle({ color: lightTheme.colors.ink });
});

test('About has the version, the privacy statement and the licences', async () => {
  const app = await openSettings();

  await app.press(/^About/);
  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  expect(screen.getByText('Nothing is sent anywhere')).toBeOnTheScreen();

  await app.press(/^Licences/);
  await app.press(/^Outfit/);
  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
  await app.press('Close');
  await app.press(/^@notifee/);
  expect(screen.getByText(/^Copyright .* Invertase/)).toBeOnTheScreen();
});
