import { screen } from '@testing-library/react-native';

import { renderJournal } from './journalSteps';

export const HOURS = {
  windows: [
    ['09:30', '11:30'],
    ['14:00', '15:00'],
  ],
};
export const WEEKDAYS = [1, 2, 3, 4, 5];

export const checkbox = (name) => screen.getByRole('checkbox', { name });
export const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
export const expectNoText = (text) => expect(screen.queryByText(text)).not.toBeOnTheScreen();

/** The app on a 24-hour clock, with what a trader does through the day. */
export async function renderSession(options: Parameters<typeof renderJournal>[0]) {
  const app = await renderJournal({ locale: 'en-GB', ...options });

  async function tickAll() {
    for (const item of screen.getAllByRole('checkbox')) await app.user.press(item);
  }

  return {
    ...app,
    tickAll,
    tick: (name) => app.press(name, 'checkbox'),
    async checkIn() {
      await app.press('Complete checklist to unlock');
      await tickAll();
      await app.press('Submit and unlock');
    },
    /** Fills in Log Trade, and leaves it unsaved. */
    async fillTrade(result, pnl = '', from = 'Log trade') {
      await app.press(from);
      await app.enter('Instrument', 'NQ');
      await app.choose(result);
      await app.enter(/^P&L/, pnl);
    },
    async openSetting(name) {
      await app.press('Settings', 'tab');
      await app.press(new RegExp(`^${name}`));
    },
    /** Leaves the app, does something on the phone, and comes back. */
    async away(action) {
      await app.onPhone((phone) => phone.goHome());
      await app.onPhone(action);
      await app.open();
    },
  };
}
