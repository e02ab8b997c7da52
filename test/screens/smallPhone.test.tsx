import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { SETTINGS } from '../phone/apps';
import { onSmallPhone } from '../support/smallPhone';
import { day, loss, renderHistory } from './historySteps';
import { button, dialog, openDay, trade } from './journalSteps';
import { expectNoText, expectText, renderSession } from './sessionSteps';

const DISCLOSURE = /Dawnlatch uses Android’s accessibility service/;

onSmallPhone(1.5);

test('the blocker’s banner asks for agreement in a dialog, once, before the system settings', async () => {
  const app = await renderSession({ steps: openDay(), serviceOn: false });
  expectNoText(DISCLOSURE);
  for (const decline of [() => app.press('Not now'), app.back]) {
    await app.press('Turn it on');
    expect(dialog().getByText(DISCLOSURE)).toBeOnTheScreen();
    await decline();
    expectNoText(DISCLOSURE);
    expect(app.phone.showing(SETTINGS)).toBe(false);
  }

  await app.press('Turn it on');
  await app.press('Agree and open settings');
  expect(app.phone.settingsPage()).toBe('accessibility');

  await app.back();
  expectNoText(DISCLOSURE);
  await app.press('Open accessibility settings');
  expect(app.phone.settingsPage()).toBe('accessibility');
});

test('a day’s checklist is folded until it is tapped', async () => {
  const app = await renderHistory([day('2027-01-04', loss())]);
  await app.press(/^Today\. /);
  expectNoText('I know my max trades: 3');
  await app.press('2 items ticked');
  expect(button('2 items ticked')).toBeExpanded();
  expectText('I know my max trades: 3');
});

test('a save that would lock still says why', async () => {
  const app = await renderSession({ steps: [...openDay({ maxTrades: 2 }), trade('NQ', 'win')] });
  await app.openSetting('Rules');
  await app.press('Decrease Max trades per day');
  expectText(/^Today’s trades already meet “Max trades per day”\. Locks until 00:00 tomorrow/);
});

test('set-up shows the limits that Continue would save before the starting point', async () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), height: 640 } });
  const app = await renderSession({ steps: [] });
  await app.press('Set my rules');
  const [first, second] = screen.getAllByText(/^(Max trades per day|5 trades a day)$/);
  expect(first).toHaveTextContent('Max trades per day');
  expect(second).toHaveTextContent('5 trades a day');
});
