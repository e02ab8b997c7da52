import { fireEvent, screen, within } from '@testing-library/react-native';

import type { Step } from '../../dev/replay/caseFile';
import { METATRADER } from '../phone/apps';
import { renderApp } from '../support/renderApp';

export const openDay = (settings = {}): Step[] => [
  { do: 'onboard', apps: [METATRADER], ...settings },
  { do: 'checklist' },
];

export const trade = (instrument, result, more = {}): Step => ({
  do: 'trade',
  instrument,
  result,
  ...more,
});

export const button = (name) => screen.getByRole('button', { name });
export const radio = (name) => screen.getByRole('radio', { name });
export const dialog = () => within(screen.getByTestId('dialog'));

/** The instruments of the trade cards on screen, from the top. */
export const listed = () =>
  screen
    .queryAllByLabelText(/, (Long|Short), /)
    .map(({ props }) => (props['aria-label'] ?? props.accessibilityLabel).split(', ')[0]);

/** The app, with what a trader does in the journal's screens. */
export async function renderJournal(options: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);

  async function press(name, role = 'button') {
    await app.user.press(screen.getByRole(role, { name }));
    await app.settle();
  }

  return {
    ...app,
    press,
    choose: (name) => press(name, 'radio'),
    async enter(label, text) {
      fireEvent.changeText(screen.getByLabelText(label), text);
      await app.settle();
    },
    async pick(...charts: number[]) {
      await press('Add screenshots');
      await app.onPhone((phone) => phone.pictures.choose(...charts));
    },
    async filterBy(part, choice) {
      await press(new RegExp(`^${part}: `));
      await press(choice, 'radio');
    },
    async openTrade(instrument) {
      await press('Journal', 'tab');
      await press(new RegExp(`^${instrument}, `));
    },
    stored: () => app.phone.database.query('SELECT * FROM trades ORDER BY sessionDate, position'),
  };
}
