import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { SWEEP_DELAY_MS } from '@/features/trades/ScreenshotUpkeep';

import { METATRADER } from '../phone/apps';
import { CHARTS } from '../phone/picturesCharts';
import { button, dialog, listed, openDay, renderJournal } from './journalSteps';

async function fillForm(result = 'Win') {
  const app = await renderJournal({ steps: openDay() });
  await app.press('Log trade');
  await app.enter('Instrument', 'NQ');
  await app.choose(result);
  return { ...app, ...app.phone.pictures };
}

async function openSaved(...charts: number[]) {
  const app = await fillForm();
  await app.pick(...charts);
  await app.press('Save');
  await app.openTrade('NQ');
  return app;
}

const chartsIn = (files) =>
  [...files.values()].map((bytes) =>
    CHARTS.findIndex((chart) => Buffer.from(chart.bytes()).equals(bytes)),
  );

test('acceptance check 8: deleting a trade with 2 screenshots removes its entry and its files', async () => {
  const app = await openSaved(0, 1);
  expect(chartsIn(app.files)).toEqual([0, 1]);
  expect(button('Open screenshot 2')).toBeVisible();

  await app.press('Delete trade');
  await app.press('Delete');

  expect(screen.getByText('No trades logged yet.')).toBeVisible();
  expect(app.phone.database.query('SELECT * FROM screenshots')).toEqual([]);
  expect([app.files.size, app.cache.size]).toEqual([0, 0]);
});

test('a denied picker shows a message, and the trade still saves', async () => {
  const app = await fillForm();
  await app.press('Add screenshots');
  await app.onPhone(app.deny);
  expect(screen.getByText(/not allowed to open your gallery/)).toBeVisible();
  await app.press('Save');
  expect(listed()).toEqual(['NQ']);
});

test('a picker that breaks shows a message, and cancelling is no error', async () => {
  const app = await fillForm();
  app.phone.faults.inject({ name: 'pick', effect: 'fail' });
  await app.press('Add screenshots');
  expect(screen.getByText(/You can still save/)).toBeVisible();

  await app.press('Add screenshots');
  await app.onPhone(app.cancel);
  expect(screen.queryByText(/You can still save/)).toBeNull();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('more than five are cut to five, and one can be removed before saving', async () => {
  const app = await fillForm();
  await app.pick(0, 1);
  await app.pick(2, 3, 4, 5, 6);
  expect(screen.getByText('Screenshots · 5 of 5')).toBeVisible();
  expect(screen.getByText(/the rest were left out/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Add screenshots' })).toBeNull();

  await app.press('Remove screenshot 2');
  await app.press('Save');
  expect(chartsIn(app.files)).toEqual([0, 2, 3, 4]);
  expect(app.cache.size).toBe(0);
});

test('a full disk keeps the trade and the lock, leaves no part of a file, and is reported', async () => {
  const app = await fillForm('Loss');
  await app.pick(0, 1, 2);
  app.fillDiskAfter(1);
  await app.press('Save and lock');

  expect(dialog().getByText('2 screenshots could not be added')).toBeOnTheScreen();
  await app.press('OK');
  expect(screen.queryByTestId('dialog')).toBeNull();
  expect(app.stored()).toHaveLength(1);
  expect(chartsIn(app.files)).toEqual([0]);
  expect(await app.tryApp(METATRADER)).not.toBeNull();
});

test('a copy that hangs delays neither the lock nor Home, and is attached when it ends', async () => {
  const app = await fillForm('Loss');
  await app.pick(0);
  app.phone.faults.inject({ name: 'copyIn', effect: 'hang' });
  await app.press('Save and lock');
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  expect(await app.tryApp(METATRADER)).not.toBeNull();

  await app.wait(SWEEP_DELAY_MS);
  await app.openTrade('NQ');
  expect(app.files.size).toBe(0);
  await app.onPhone((phone) => phone.faults.release());
  expect(button('Open screenshot 1')).toBeVisible();
});

test('an open form keeps its picks through a sweep, and an abandoned one leaves no file', async () => {
  const app = await fillForm();
  await app.pick(0, 1);
  await app.wait(SWEEP_DELAY_MS);
  await app.back();
  await app.press('Keep editing');
  expect(app.cache.size).toBe(2);

  await app.back();
  await app.press('Discard');
  expect([app.files.size, app.cache.size, app.stored().length]).toEqual([0, 0, 0]);
});

test.each([
  { name: 'copyIn', when: 'before' },
  { name: 'copyIn', when: 'after' },
  { name: 'removeItem', when: 'before' },
] as const)('a copy that is killed $when $name is finished at the next start', async (step) => {
  const app = await fillForm();
  await app.pick(0, 1);
  app.phone.faults.inject({ ...step, effect: 'kill' });
  await app.press('Save');
  expect(listed()).toEqual([]);
  await app.open();
  expect(listed()).toEqual(['NQ']);
  expect(screen.queryByText('Finish your trade')).toBeNull();

  await app.wait(SWEEP_DELAY_MS);
  expect([chartsIn(app.files), app.cache.size]).toEqual([[0, 1], 0]);
});

test('if the phone has emptied its cache by then, the trader is told', async () => {
  const app = await fillForm();
  await app.pick(0);
  app.phone.faults.inject({ name: 'copyIn', effect: 'kill' });
  await app.press('Save');
  app.cache.clear();
  await app.open();
  expect(dialog().getByText('A screenshot could not be added')).toBeOnTheScreen();
});

test('an edit changes files only when it is saved', async () => {
  const app = await openSaved(0, 1);
  async function swapFirst() {
    await app.press('Edit trade');
    await app.press('Remove screenshot 1');
    await app.pick(2);
  }

  await swapFirst();
  await app.back();
  await app.press('Discard');
  expect(chartsIn(app.files)).toEqual([0, 1]);

  await swapFirst();
  await app.press('Save');
  expect(chartsIn(app.files)).toEqual([1, 2]);
  expect(screen.getAllByRole('button', { name: /Open screenshot/ })).toHaveLength(2);
});

test('a missing file shows a placeholder, and its trade can still be deleted', async () => {
  const app = await openSaved(0, 1);
  app.files.delete([...app.files.keys()][0]);
  await app.restart();
  await app.openTrade('NQ');
  // Nothing is decoded under Jest, so each picture with no bytes is told that it failed.
  for (const image of screen.UNSAFE_getAllByType(Image)) {
    if (image.props.source.uri.includes('base64,#')) fireEvent(image, 'error');
  }
  expect(screen.getAllByText('Screenshot missing')).toHaveLength(1);

  await app.press('Delete trade');
  await app.press('Delete');
  expect([app.files.size, app.stored().length]).toEqual([0, 0]);
});

test('the viewer opens at the screenshot that was tapped, and steps between them', async () => {
  const app = await openSaved(0, 1);
  await app.press('Open screenshot 2');
  expect(screen.getByText('Screenshot 2 of 2')).toBeVisible();
  expect(button('Next screenshot')).toBeDisabled();

  await app.press('Previous screenshot');
  expect(await screen.findByText('Screenshot 1 of 2')).toBeVisible();
  await app.back();
  expect(button('Edit trade')).toBeVisible();
});
