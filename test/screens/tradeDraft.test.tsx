import { screen } from '@testing-library/react-native';

import { SWEEP_DELAY_MS } from '@/features/trades/ScreenshotUpkeep';

import { METATRADER } from '../phone/apps';
import { openDay, radio, renderJournal, trade } from './journalSteps';

const offer = () => screen.queryByText(/^Finish your/);

async function killedInGallery() {
  const app = await renderJournal({ steps: openDay() });
  await app.press('Log trade');
  await app.enter('Instrument', 'NQ');
  await app.choose('Loss');
  await app.enter(/^P&L/, '85.5');
  await app.pick(0);
  await app.press('Add screenshots');
  await app.restart();
  await app.wait(SWEEP_DELAY_MS);
  return app;
}

test('a typed loss outlives the process, with its picture, and Home offers to finish it', async () => {
  const app = await killedInGallery();
  await app.press(/^Finish your trade/);
  await app.press('Save and lock');

  expect(app.stored()).toMatchObject([{ instrument: 'NQ', pnl: '-85.5' }]);
  expect([app.phone.pictures.files.size, app.phone.pictures.cache.size]).toEqual([1, 0]);
  expect(offer()).toBeNull();
  expect(await app.tryApp(METATRADER)).not.toBeNull();
});

test.each([
  ['Home', ['Discard what you typed']],
  ['the form', ['Log trade', 'Back']],
])('once it is discarded from %s, it and its picture stay gone', async (_, buttons) => {
  const app = await killedInGallery();
  for (const name of [...buttons, 'Discard']) await app.press(name);
  expect([offer(), app.phone.pictures.cache.size]).toEqual([null, 0]);

  await app.restart();
  await app.press('Log trade');
  expect(radio('Loss')).not.toBeChecked();
});

test('a form that was only opened is not offered', async () => {
  const app = await renderJournal({ steps: openDay() });
  await app.press('Log trade');
  await app.restart();
  expect(offer()).toBeNull();
});

test('an edit outlives the process too', async () => {
  const app = await renderJournal({ steps: [...openDay(), trade('NQ', 'win')] });
  await app.openTrade('NQ');
  await app.press('Edit trade');
  await app.enter(/^Note/, 'Held it');
  await app.restart();
  await app.press(/^Finish your edit/);
  await app.press('Save');
  expect(app.stored()).toMatchObject([{ note: 'Held it' }]);
  expect(offer()).toBeNull();
});

test('a trade that waits to be saved opens from Home, and is not said to be gone', async () => {
  const app = await renderJournal({ steps: openDay() });
  app.phone.disk.fillUp();
  await app.press('Log trade');
  await app.enter('Instrument', 'NQ');
  await app.choose('Win');
  await app.press('Save');
  await app.press(/^NQ/);
  expect(screen.queryByText('Trade not found')).toBeNull();
  expect(screen.getByRole('button', { name: 'Edit trade' })).toBeOnTheScreen();
});
