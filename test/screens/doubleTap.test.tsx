import { fireEvent, screen } from '@testing-library/react-native';

import { button, openDay } from './journalSteps';
import { expectText, renderSession } from './sessionSteps';

let timeStamp = 0;

async function tap(app, control, { after = 1000, pageY = 600 } = {}) {
  timeStamp += after;
  fireEvent.press(control, { timeStamp, nativeEvent: { pageX: 180, pageY } });
  await app.settle();
}

async function atFirstStep() {
  const app = await renderSession({});
  await app.press('Set my rules');
  return app;
}

test('a double tap on Continue goes on by one step, and a later tap by another', async () => {
  const app = await atFirstStep();
  await tap(app, button('Continue'));
  await tap(app, button('Continue'), { after: 150, pageY: 608 });
  expectText('Build your checklist');

  await tap(app, button('Continue'), { after: 300 });
  expectText('Turn on the blocker');
});

test('quick taps all count on one control, and on controls in different places', async () => {
  const app = await atFirstStep();
  for (let taps = 0; taps < 3; taps++)
    await tap(app, button(/^Increase/), { after: 100, pageY: 300 });
  expect(screen.getByLabelText('Max trades per day')).toHaveDisplayValue('6');

  await tap(app, button('Continue'), { after: 100 });
  expectText('Build your checklist');
});

test.each([
  ['confirm', () => button('End and lock')],
  ['dismiss', () => screen.getByTestId('dialog-backdrop', { includeHiddenElements: true })],
])('a double tap on End my day does not %s its question', async (_, underFinger) => {
  const app = await renderSession({ steps: openDay() });
  await tap(app, button('End my day'));
  await tap(app, underFinger(), { after: 150 });
  expectText('End and lock');

  await tap(app, underFinger());
  expect(screen.queryByText('End and lock')).toBeNull();
});
