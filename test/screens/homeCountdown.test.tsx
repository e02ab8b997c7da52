import { screen } from '@testing-library/react-native';

import * as text from '@/components/Text';
import * as words from '@/domain/time/words';

import { METATRADER } from '../phone/apps';
import { HOUR, SECOND } from '../support/testPhone';
import { button, openDay, trade } from './journalSteps';
import { expectText, renderSession } from './sessionSteps';

const closedDay = (settings = {}) => [...openDay(settings), trade('NQ', 'loss')];

afterEach(() => jest.clearAllMocks());

test('it rolls into the new day by itself', async () => {
  const app = await renderSession({ steps: closedDay() });
  await app.wait(15 * HOUR - SECOND);
  expectText('00:00:01');
  await app.wait(SECOND);
  expectText('Friday 8 January');
  expect(button('Complete checklist to unlock')).toBeOnTheScreen();
});

test('a tick draws only the countdown, asks nothing of the phone and keeps its name', async () => {
  const drawn = jest.spyOn(text, 'Text');
  const app = await renderSession({ steps: closedDay() });
  // The tab navigator draws once more as its opening animation ends.
  for (let second = 0; second < 3; second++) await app.wait(SECOND);
  const calls = app.phone.faults.record();
  drawn.mockClear();

  await app.wait(SECOND);
  expect(drawn.mock.calls.map(([props]) => props.children)).toEqual(['14:59:56']);
  expect(calls).toEqual([]);
  expect(screen.getByRole('timer')).toHaveAccessibleName('New day: Tomorrow, 00:00');
});

test.each([
  ['on another tab', (app) => app.press('Settings', 'tab'), (app) => app.press('Home', 'tab')],
  ['beneath a screen', (app) => app.press('Position still open?'), (app) => app.back()],
  ['in the background', (app) => app.onPhone((phone) => phone.goHome()), (app) => app.open()],
])('it stops %s, and is right on return', async (_, leave, comeBack) => {
  const ticks = jest.spyOn(words, 'formatCountdown');
  const app = await renderSession({ steps: closedDay() });
  await leave(app);
  ticks.mockClear();
  await app.wait(HOUR);
  expect(ticks).not.toHaveBeenCalled();

  await comeBack(app);
  expect(ticks).toHaveBeenCalled();
  expectText('14:00:00');
});

test.each([24, -24])(
  'in strict mode, moving the clock %d hours leaves the time to wait',
  async (hours) => {
    const app = await renderSession({ steps: closedDay({ strict: true }) });
    expectText('Strict mode is on');
    await app.wait(HOUR);
    await app.away((phone) => phone.setClock(phone.now() + hours * HOUR));
    expectText('14:00:00');
    expect(await app.tryApp(METATRADER)).toMatchObject({ until: app.phone.now() + 14 * HOUR });

    await app.away((phone) => phone.setClock(phone.now() - hours * HOUR));
    await app.wait(14 * HOUR);
    expect(button('Complete checklist to unlock')).toBeOnTheScreen();
  },
);
