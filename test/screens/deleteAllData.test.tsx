import { screen } from '@testing-library/react-native';

import { attachScreenshots } from '@/services/screenshots';

import type { Step } from '../../dev/replay/caseFile';
import { METATRADER } from '../phone/apps';
import type { Phone } from '../phone/phone';
import { button, openSettings } from '../reminders/openSettings';
import { addReminder, allowEverything } from '../reminders/support';
import { playSteps } from '../support/playSteps';
import { DAY } from '../support/testPhone';

const OPEN: Step[] = [
  { do: 'checklist' },
  { do: 'launch', app: METATRADER },
  { do: 'trade', result: 'win' },
];
const LOSS: Step = { do: 'trade', result: 'loss' };

/** How much of the trader's is in each place that the app writes to. */
function traces({ database, pictures, notifications, flags, service }: Phone) {
  const tables = database.query(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name != 'sync'",
  );
  return {
    rows: tables.flatMap(({ name }) => database.query(`SELECT * FROM ${name}`)).length,
    screenshots: pictures.files.size,
    triggers: notifications.triggers().length,
    notifications: notifications.shown().length,
    flags: flags.values.size,
    blockerFiles: Object.values(service.files).filter((text) => `${text}`.includes(METATRADER))
      .length,
  };
}

const placesInUse = (phone: Phone) =>
  Object.entries(traces(phone)).flatMap(([place, count]) => (count > 0 ? place : []));

async function withEverything() {
  const app = await openSettings({
    steps: OPEN,
    async prepare(phone) {
      allowEverything(phone);
      phone.flags.values.set('preferences', '{"state":{"sessionNotice":true},"version":0}');
      const [trade] = phone.database.query('SELECT id FROM trades');
      const picture = phone.pictures.stage(Uint8Array.of(1, 2, 3));
      await attachScreenshots(await addReminder(phone), `${trade?.id}`, [picture]);
    },
  });
  expect(placesInUse(app.phone)).toEqual(Object.keys(traces(app.phone)));
  return app;
}

async function deleteAll(app: Awaited<ReturnType<typeof openSettings>>) {
  await app.press(/^Delete all data/);
  await app.press('Delete everything');
}

test('before the checklist, it frees the apps and returns to onboarding', async () => {
  const app = await openSettings();
  expect(await app.tryApp(METATRADER)).not.toBeNull();

  await deleteAll(app);

  expect(button('Set my rules')).toBeOnTheScreen();
  expect(await app.tryApp(METATRADER)).toBeNull();
});

test('while open, it leaves no row, screenshot, trigger, notification, flag or blocker record', async () => {
  const app = await withEverything();

  await deleteAll(app);

  expect(placesInUse(app.phone)).toEqual([]);
  await app.restart();
  expect(button('Set my rules')).toBeOnTheScreen();
});

test('cancelling deletes nothing', async () => {
  const app = await withEverything();
  const before = traces(app.phone);

  await app.press(/^Delete all data/);
  await app.press('Cancel');

  expect(traces(app.phone)).toEqual(before);
});

test('while closed it is refused with the reason, until the reset', async () => {
  const app = await openSettings({ steps: [...OPEN, LOSS] });
  expect(button(/^Delete all data/)).toBeDisabled();
  expect(screen.getByText('Not while your session is closed')).toBeOnTheScreen();

  await app.wait(DAY);

  expect(button(/^Delete all data/)).toBeEnabled();
});

test('in strict mode it is refused with the reason, until a day after that is switched off', async () => {
  const app = await openSettings({
    steps: [
      { do: 'settings', strict: true },
      { do: 'settings', strict: false },
    ],
  });
  expect(button(/^Delete all data/)).toBeDisabled();
  expect(screen.getByText('Not while strict mode is on')).toBeOnTheScreen();

  await app.wait(DAY);

  expect(button(/^Delete all data/)).toBeEnabled();
});

test('it is refused beneath the screen if the session closed behind the confirmation', async () => {
  const app = await withEverything();
  await app.press(/^Delete all data/);
  await app.onPhone((phone) => playSteps(phone, [LOSS]));

  await app.press('Delete everything');

  expect(screen.getByText('Not while your session is closed.')).toBeOnTheScreen();
  expect(traces(app.phone)).toMatchObject({ screenshots: 1, triggers: 5 });
  expect(await app.tryApp(METATRADER)).not.toBeNull();
});

test('if the rows cannot be deleted, it says so and nothing else goes', async () => {
  const app = await withEverything();
  const before = traces(app.phone);

  void app.phone.faults.inject({ kind: 'write', effect: 'fail' });
  await deleteAll(app);

  expect(screen.getByRole('alert')).toHaveTextContent(
    /^Nothing was deleted\. Try again\. Details: .*Simulated failure/,
  );
  // The new flag is the error log.
  expect(traces(app.phone)).toEqual({ ...before, flags: before.flags + 1 });
});

test('if the database deletes the rows and then reports a failure, the rest goes too', async () => {
  const app = await withEverything();

  void app.phone.faults.inject({ name: 'COMMIT', effect: 'fail', when: 'after' });
  await deleteAll(app);

  expect(screen.getByText('All data deleted')).toBeOnTheScreen();
  expect(placesInUse(app.phone)).toEqual([]);
});

test('if only the tidying fails, it is reported as done, and the next start finishes it', async () => {
  const app = await withEverything();

  const name = /^(eraseRecords|clear|remove|cancel|hide)$/;
  void app.phone.faults.inject({ name, effect: 'fail', times: Infinity });
  await deleteAll(app);
  expect(screen.getByText('All data deleted')).toBeOnTheScreen();
  expect(traces(app.phone)).toMatchObject({ rows: 0, screenshots: 1, triggers: 6 });

  app.phone.faults.clear();
  await app.restart();
  await app.wait(10_000);
  expect(placesInUse(app.phone)).toEqual(['flags']);
  expect(app.phone.flags.values.get('preferences')).toContain('"sessionNotice":false');
});
