import { fireEvent, screen, within } from '@testing-library/react-native';

import { METATRADER } from '../phone/apps';
import { renderApp } from '../support/renderApp';

export const INTO = {
  open: [{ do: 'checklist' }],
  closed: [{ do: 'checklist' }, { do: 'endDay' }],
};

export const LIMITS = 'Loss and profit limits';
export const PAUSES = 'Pauses and the log prompt';
export const HOURS = 'Trading hours and days';
export const STRICT = 'Strict mode';

const wordsIn = (node) => (typeof node === 'string' ? node : node.children.map(wordsIn).join(''));
const ICON_GLYPHS = /\p{Private_Use}/gu;

/** The app, with the moves that the tests of onboarding, Rules and Reset time share. */
export async function drive(options = {}) {
  const app = await renderApp({ locale: 'en-GB', ...options });

  async function press(name, role = 'button') {
    await app.user.press(await screen.findByRole(role, { name }));
    await app.settle();
  }

  return {
    ...app,
    press,
    async pressInDialog(name) {
      await app.user.press(within(screen.getByTestId('dialog')).getByRole('button', { name }));
      await app.settle();
    },
    /** Saves on the page of a group of rules, and leaves Rules. */
    async saveFromGroup() {
      await press('Save');
      await app.back();
    },
    async enter(label, text) {
      fireEvent.changeText(screen.getByLabelText(label), text);
      await app.settle();
    },
    async openSetting(title) {
      await press('Settings', 'tab');
      await press(title);
    },
    /** Opens the checklist from any tab, and comes back with its items. */
    async checklist() {
      await press('Home', 'tab');
      await press('Complete checklist to unlock');
      const items = screen.getAllByRole('checkbox').map(wordsIn);
      await app.back();
      return items.map((item) => item.replace(ICON_GLYPHS, ''));
    },
  };
}

export async function driveSetting(title, profile = {}, steps = [], options = {}) {
  const onboard = { do: 'onboard', apps: [METATRADER], ...profile };
  const app = await drive({ ...options, steps: [onboard, ...steps] });
  await app.openSetting(title);
  return app;
}
