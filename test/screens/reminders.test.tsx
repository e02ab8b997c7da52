import { fireEvent, screen } from '@testing-library/react-native';

import { triggerId } from '@/domain/reminders/triggers';

import type { Phone } from '../phone/phone';
import {
  addReminder,
  allowEverything,
  timesSet,
  timesShown,
  titlesInShade,
} from '../reminders/support';
import { button, openSettings } from '../reminders/openSettings';
import { DAY, HOUR, MINUTE } from '../support/testPhone';

async function openReminders(options: Parameters<typeof openSettings>[0] = {}) {
  const app = await openSettings(options);
  await app.press(/^Reminders/);
  return app;
}

async function withMorningReminder(phone: Phone) {
  allowEverything(phone);
  await addReminder(phone);
}

test('acceptance check 11: a reminder for 08:30 on weekdays fires at 08:30 on the next weekday', async () => {
  const app = await openReminders({ start: '2027-01-08T09:00-05:00', prepare: allowEverything });
  const { phone } = app;
  expect(screen.getByText('No reminders yet')).toBeOnTheScreen();

  await app.press('Add reminder');
  await app.press('Morning checklist');
  await app.press('Save');

  expect(button('Morning checklist, Weekdays at 08:30, Next: Monday')).toBeOnTheScreen();
  const notificationIds = phone.notifications.triggers().map(({ id }) => id);
  expect(notificationIds).toHaveLength(5);
  expect(phone.notifications.calls).toMatchObject([
    { schedule: { time: '08:30', weekdays: [1, 2, 3, 4, 5], notificationIds } },
  ]);

  await app.onPhone(() => phone.kill());
  await app.wait(3 * DAY - 30 * MINUTE - 1);
  expect(timesShown(phone)).toEqual([]);
  await app.wait(1);
  expect(timesShown(phone)).toEqual(['Mon 11 Jan 08:30']);
  expect(titlesInShade(phone)).toEqual(['Morning checklist']);
});

test('a switch moves before it is saved, and moves back if that fails', async () => {
  const app = await openReminders({ prepare: withMorningReminder });
  const toggle = () => screen.getByRole('switch', { name: /Weekdays at/ });
  app.phone.faults.inject({ kind: 'write', effect: 'hang' });
  app.phone.faults.inject({ name: 'COMMIT', effect: 'fail' });
  await app.press(/Weekdays at/, 'switch');
  expect(toggle()).not.toBeChecked();

  await app.onPhone((phone) => phone.faults.release());
  expect(toggle()).toBeChecked();
  expect(screen.getByText(/That was not saved/)).toBeOnTheScreen();
});

test('a reminder that fires moves on in the list, and a tap on it opens Home', async () => {
  const app = await openReminders({ prepare: withMorningReminder });

  await app.wait(23.5 * HOUR);
  expect(screen.getByText('Morning checklist · Next: Monday')).toBeOnTheScreen();
  await app.onPhone((phone) => phone.goHome());
  await app.onPhone(({ notifications }) => notifications.tap(triggerId('morning', 5)));

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  expect(titlesInShade(app.phone)).toEqual([]);
});

test('coming to the front in another zone moves the triggers', async () => {
  const app = await openReminders({ prepare: withMorningReminder });

  await app.onPhone((phone) => phone.goHome());
  await app.onPhone((phone) => phone.setZone('Europe/Prague'));
  expect(timesSet(app.phone)[0]).toBe('Fri 8 Jan 14:30');
  await app.open();

  expect(timesSet(app.phone)[0]).toBe('Fri 8 Jan 08:30');
});

describe('permission', () => {
  async function saveAndAnswer(isAllowed: boolean) {
    const app = await openReminders();
    await app.press('Add reminder');
    expect(app.phone.notifications.isAsking()).toBe(false);
    await app.press('Save');
    await app.onPhone((phone) => phone.notifications.answer(isAllowed));
    return app;
  }

  test('refused: the reminder is saved and flagged, and works once it is given', async () => {
    const app = await saveAndAnswer(false);
    expect(screen.getByText('notifications off')).toBeOnTheScreen();
    expect(screen.queryByText(/Next:/)).toBeNull();
    await app.wait(DAY);
    expect(timesShown(app.phone)).toEqual([]);

    await app.press('Open settings');
    expect(app.phone.settingsPage()).toBe('appInfo');
    await app.onPhone(allowEverything);
    await app.back();

    expect(button('Session reminder, Weekdays at 08:30, Next: Monday')).toBeOnTheScreen();
    await app.wait(3 * DAY);
    expect(timesShown(app.phone)).toEqual(['Mon 11 Jan 08:30']);
  });

  test('refused: Settings says so too', async () => {
    const app = await saveAndAnswer(false);
    await app.back();
    expect(button(/^Reminders/)).toHaveTextContent(/Notifications are off/);
  });

  test('the form has closed by the time Android asks, so no later edit can be lost', async () => {
    const app = await openReminders();
    await app.press('Add reminder');
    await app.press('Save');

    expect(app.phone.notifications.isAsking()).toBe(true);
    expect(screen.queryByLabelText('Label')).toBeNull();
  });

  test('a double tap on Save adds one reminder, and leaves only the form', async () => {
    const app = await openReminders();
    await app.press('Add reminder');
    const save = button('Save');
    fireEvent.press(save);
    fireEvent.press(save);
    await app.wait(MINUTE);

    await app.onPhone(({ notifications }) => notifications.answer(false));
    expect(screen.getAllByRole('switch', { name: /Weekdays at/ })).toHaveLength(1);
  });

  test('a kill while the prompt is up loses nothing', async () => {
    const app = await openReminders();
    await app.press('Add reminder');
    await app.press('Save');
    expect(app.phone.notifications.isAsking()).toBe(true);

    await app.restart();

    expect(timesSet(app.phone)).toHaveLength(5);
  });

  test('exact alarms are offered once; without them a reminder is marked, and comes late', async () => {
    const app = await saveAndAnswer(true);
    await app.press('Not now');
    expect(screen.getByText('may be late')).toBeOnTheScreen();

    await app.wait(DAY);
    expect(timesShown(app.phone)).toEqual(['Fri 8 Jan 08:35']);

    await app.press('Add reminder');
    await app.press('Save');
    expect(screen.getAllByText('may be late')).toHaveLength(2);
    expect(screen.queryByTestId('dialog')).toBeNull();
  });

  test('allowing exact alarms puts the reminder on the minute', async () => {
    const app = await saveAndAnswer(true);
    await app.press('Allow');
    expect(app.phone.settingsPage()).toBe('appInfo');
    await app.onPhone(allowEverything);
    await app.back();

    expect(button('Session reminder, Weekdays at 08:30, Next: tomorrow')).toBeOnTheScreen();
    await app.wait(DAY);
    expect(timesShown(app.phone)).toEqual(['Fri 8 Jan 08:30']);
  });
});

describe('no stray trigger', () => {
  test('after an edit', async () => {
    const app = await openReminders({ prepare: withMorningReminder });

    await app.press(/^Morning checklist/);
    await app.press('Time, 08:30');
    await app.press('Type the time');
    fireEvent.changeText(screen.getByLabelText('Time'), '15:45');
    await app.press('Set time');
    for (const day of ['Monday', 'Tuesday', 'Wednesday', 'Friday', 'Sunday'])
      await app.press(day, 'checkbox');
    await app.press('Save');

    expect(button('Morning checklist, Thu, Sun at 15:45, Next: today')).toBeOnTheScreen();
    expect(timesSet(app.phone)).toEqual(['Thu 7 Jan 15:45', 'Sun 10 Jan 15:45']);
  });

  test('after switching off, until it is switched on again', async () => {
    const app = await openReminders({ prepare: withMorningReminder });

    await app.press(/^Morning checklist/, 'switch');
    expect(screen.getByRole('switch', { name: /^Morning checklist/ })).not.toBeChecked();
    expect(timesSet(app.phone)).toEqual([]);

    await app.press(/^Morning checklist/, 'switch');
    expect(timesSet(app.phone)).toHaveLength(5);
  });

  test('after deleting', async () => {
    const app = await openReminders({ prepare: withMorningReminder });

    await app.press(/^Morning checklist/);
    await app.press('Delete reminder');
    await app.press('Delete');

    expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
    expect(timesSet(app.phone)).toEqual([]);
  });
});

describe('when things go wrong', () => {
  test('no days, or too long a label, is named beside its field and nothing is saved', async () => {
    const app = await openReminders({ prepare: allowEverything });
    await app.press('Add reminder');

    for (const day of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'])
      await app.press(day, 'checkbox');
    await app.user.paste(screen.getByLabelText('Label'), 'x'.repeat(61));
    await app.press('Save');

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
    expect(screen.getByText('Use at most 60 characters.')).toBeOnTheScreen();
    expect(timesSet(app.phone)).toEqual([]);

    await app.back();
    await app.press('Discard');
    expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
  });

  test('a failed save keeps the form, and a second try makes one reminder', async () => {
    const app = await openReminders({ prepare: allowEverything });
    await app.press('Add reminder');
    await app.press('Plan the week');

    void app.phone.faults.inject({ kind: 'write', effect: 'fail' });
    await app.press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/not saved/);
    await app.press('Save');

    expect(button(/^Plan the week, Weekdays/)).toBeOnTheScreen();
    expect(timesSet(app.phone)).toHaveLength(5);
  });

  test('a reminder that the phone fails to schedule is kept, flagged and tried again', async () => {
    const app = await openReminders({ prepare: allowEverything });
    await app.press('Add reminder');

    void app.phone.faults.inject({ name: 'schedule', effect: 'fail' });
    await app.press('Save');
    expect(screen.getByText('not scheduled')).toBeOnTheScreen();
    await app.press('Try again');

    expect(screen.queryByText('not scheduled')).toBeNull();
    expect(timesSet(app.phone)).toHaveLength(5);
  });

  test('a list that cannot be read offers another try', async () => {
    const app = await openSettings({
      prepare: (phone) =>
        void phone.faults.inject({ name: /FROM reminders/, effect: 'fail', times: Infinity }),
    });
    await app.press(/^Reminders/);
    expect(screen.getByText('Your reminders could not be read')).toBeOnTheScreen();

    app.phone.faults.clear();
    await app.press('Try again');

    expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
  });
});
