import * as words from '@/domain/time/words';
import { readErrors } from '@/services/errorLog';
import { createRunner } from '@/services/runner';

import { METATRADER } from '../phone/apps';
import { openDay, trade } from './journalSteps';
import { expectText, renderSession } from './sessionSteps';

afterEach(() => jest.restoreAllMocks());

test('a screen that throws gives way to its cause, keeps the lock and can be tried again', async () => {
  // React reports what a boundary has caught.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const broken = jest.spyOn(words, 'formatCountdown').mockImplementation(() => {
    throw new RangeError('Invalid time value');
  });
  const app = await renderSession({ steps: [...openDay(), trade('NQ', 'loss')] });
  expectText('This screen could not be shown');
  expectText('Details: Invalid time value');
  expect(await app.tryApp(METATRADER)).not.toBeNull();

  broken.mockRestore();
  await app.press('Try again');
  expectText('Done for today');
  const kept = await app.onPhone((phone) => readErrors(createRunner(phone.openApp())));
  expect(kept).toEqual([{ at: app.phone.now(), cause: 'Invalid time value' }]);
});
