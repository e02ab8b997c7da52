import { screen } from '@testing-library/react-native';

import { MOST_REMINDERS_ON } from '@/domain/reminders/triggers';

import { button, openSettings } from '../reminders/openSettings';
import { addReminder, allowEverything } from '../reminders/support';

async function withReminders(count: number) {
  const app = await openSettings({
    async prepare(phone) {
      allowEverything(phone);
      for (let n = 0; n < count; n++) await addReminder(phone, { id: `${n}`, weekdays: [5] });
    },
  });
  await app.press(/^Reminders/);
  return app;
}

test('an edit that the phone refuses to schedule is flagged, in Settings too', async () => {
  const app = await withReminders(1);
  await app.press(/^Morning checklist/);
  await app.user.paste(screen.getByLabelText('Label'), 'Lunch');

  void app.phone.faults.inject({ name: 'schedule', effect: 'fail', times: Infinity });
  await app.press('Save');
  expect(button('Lunch, Fridays at 08:30, not scheduled')).toBeOnTheScreen();

  await app.back();
  expect(button(/^Reminders/)).toHaveTextContent(/Not all are scheduled/);
});

test('a reminder past the limit is refused with the reason, and its form stays', async () => {
  const app = await withReminders(MOST_REMINDERS_ON);
  await app.press('Add reminder');
  await app.user.paste(screen.getByLabelText('Label'), 'Lunch');
  await app.press('Save');

  expect(screen.getByText(/40 reminders can be on at once/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Lunch');
});
