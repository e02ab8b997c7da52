import { screen } from '@testing-library/react-native';

import { METATRADER } from '../phone/apps';
import { renderApp } from '../support/renderApp';

export const button = (name: string | RegExp) => screen.getByRole('button', { name });

/** Starts on the Settings tab. `steps` follow onboarding. */
export async function openSettings({
  steps = [],
  ...options
}: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({
    locale: 'en-GB',
    steps: [{ do: 'onboard', apps: [METATRADER] }, ...steps],
    ...options,
  });

  async function press(name: string | RegExp, role = 'button') {
    await app.user.press(screen.getByRole(role, { name }));
    await app.settle();
  }

  await press('Settings', 'tab');
  return { ...app, press };
}
