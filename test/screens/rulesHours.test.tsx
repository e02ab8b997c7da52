import { screen } from '@testing-library/react-native';

import { METATRADER } from '../phone/apps';
import { allowEverything } from '../reminders/support';
import { MINUTE } from '../support/testPhone';
import { driveSetting, HOURS, INTO, PAUSES } from './rulesDriver';
import { expectNoText, expectText } from './sessionSteps';

const FRIDAY = { do: 'wait', until: '2027-01-08T09:00:00-05:00' };

async function openHours(profile = {}, steps = [], options = {}) {
  const app = await driveSetting('Rules', profile, steps, { prepare: allowEverything, ...options });
  await app.press(HOURS);
  return app;
}

async function setEdge(app, edge, time) {
  await app.press(edge);
  await app.press('Type the time');
  await app.enter('Time', time);
  await app.press('Set time');
}

async function addWindow(app) {
  await app.press('Add a window');
  await app.press('Add');
}

test('up to three windows, in a zone with the phone’s times beside them', async () => {
  const app = await openHours({}, [], { zone: 'Europe/London' });
  expectText('At any hour');
  for (let count = 0; count < 3; count++) await addWindow(app);
  expectNoText('Add a window');
  await app.press('19:00 to 21:00');
  await app.press('Remove window');
  await app.press('Time zone');
  await app.press('New York', 'radio');
  expectText('14:30 to 16:30 on this phone');
  await app.saveFromGroup();
  expect(await app.checklist()).toContain(
    'I trade only from 09:30 to 11:30 and 14:00 to 16:00, New York time',
  );
});

test('a window that would do nothing gets a message, and one past midnight says so', async () => {
  const app = await openHours({ hours: { windows: [['13:00', '17:00']] } });
  await addWindow(app);
  expectText('Your apps can already open in all of these hours.');
  await setEdge(app, 'Locks at', '14:00');
  expectText(/open all day/);
  await setEdge(app, 'Locks at', '2:00');
  await app.press('Add');
  expect(screen.getByRole('button', { name: '14:00 to 02:00' })).toHaveTextContent(/past midnight/);
});

test('hours that leave out now say when the apps open again, and then they do', async () => {
  const app = await openHours({}, INTO.open);
  await addWindow(app);
  expectText(/It is outside your trading hours\. Your apps lock until 09:30 today/);
  await app.press('Save and lock');
  expect((await app.tryApp(METATRADER)).reason).toMatch(/outside your trading hours/);
  await app.wait(30 * MINUTE);
  expect(await app.tryApp(METATRADER)).toBeNull();
});

test('removing the last window waits for the next day once the session is open', async () => {
  const app = await openHours({ hours: { windows: [['08:00', '12:00']] } }, INTO.open);
  await app.press('08:00 to 12:00');
  await app.press('Remove window');
  expectText('08:00 to 12:00 now, any hour from tomorrow');
});

test('making today a day off says so first, with the next trading day', async () => {
  const app = await openHours({ days: [1, 5] }, [FRIDAY]);
  await app.press('Friday', 'checkbox');
  expectText(/This makes today a day off\. Your apps lock until 00:00 Mon 11 Jan/);
  await app.press('Save and lock');
  expect((await app.tryApp(METATRADER)).reason).toMatch(/not one of your trading days/);
});

test('a day whose checklist is done stays a trading day, and one day must be left', async () => {
  const app = await openHours({ days: [1, 5] }, [FRIDAY, ...INTO.open]);
  await app.press('Friday', 'checkbox');
  expectText('Today has begun as a trading day, and stays one.');
  await app.press('Monday', 'checkbox');
  expectText('Choose at least one trading day.');
  await app.press('Save');
  expectText('Not saved yet. Check “Trading days”.');
});

test.each([
  ['hours', HOURS, addWindow],
  ['days', HOURS, (app) => app.press('Sunday', 'checkbox')],
  ['a pause', PAUSES, (app) => app.press('Pause after losses', 'switch')],
])('switching on %s asks for alerts, and warns while one is missing', async (_, page, switchOn) => {
  const app = await driveSetting('Rules');
  await app.press(page);
  expectNoText(/with no warning/);
  await switchOn(app);
  expectText(/with no warning/);
  await app.onPhone((phone) => phone.notifications.answer(true));
  expectText('Get warnings on the minute?');
  await app.press('Not now');
  expectText(/Warnings may come after your apps have locked/);
});

test('the suggestion to trade only in chosen hours leads to the trading hours', async () => {
  const idea = 'I trade only in my chosen hours';
  const app = await driveSetting('Rules', {}, [], { prepare: allowEverything });
  await app.press('Trader type');
  await app.press('Scalper', 'radio');
  await app.press('Add a rule');
  await app.enter('Rule', idea);
  await app.press('Add');
  expectText(/Set “Trading hours”/);
  await app.press('Cancel');
  await app.press('Discard');

  await app.press(idea);
  await addWindow(app);
  await app.back();
  expectNoText(idea);
});
