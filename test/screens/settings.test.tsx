import { screen } from '@testing-library/react-native';

import { METATRADER, TRADINGVIEW } from '../phone/apps';
import { renderApp } from '../support/renderApp';

const button = (name: string | RegExp) => screen.getByRole('button', { name });

async function openSettings(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({
    locale: 'en-GB',
    steps: [{ do: 'onboard', apps: [METATRADER] }],
    ...options,
  });
  await app.user.press(screen.getByRole('tab', { name: 'Settings' }));
  await app.settle();
  return app;
}

test('each row shows its current value', async () => {
  await openSettings({
    steps: [{ do: 'onboard', apps: [METATRADER, TRADINGVIEW], rules: ['I use a stop'] }],
  });

  expect(button(/^Rules/)).toHaveTextContent(/3 trades, first loss, 1 of your own/);
  expect(button(/^Protected apps/)).toHaveTextContent(/2 apps/);
  expect(button(/^Reset time/)).toHaveTextContent(/00:00, local time/);
  expect(button(/^Reminders/)).toHaveTextContent(/None yet/);
  expect(button(/^Blocker/)).toHaveTextContent(/On/);
  expect(button(/^Appearance/)).toHaveTextContent(/System/);
});
