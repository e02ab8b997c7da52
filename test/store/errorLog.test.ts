import { failureMessage } from '@/domain/failure';
import { Refusal } from '@/domain/refusal';
import { readErrors, recordError } from '@/services/errorLog';
import { createRunner } from '@/services/runner';

import { testPhone } from '../support/testPhone';

async function start() {
  const phone = await testPhone();
  return { phone, runner: createRunner(phone.openApp()) };
}

const causes = async (runner) => (await readErrors(runner)).map(({ cause }) => cause);

test('the last twenty errors outlive the app, newest first, and refusals are left out', async () => {
  const { phone, runner } = await start();
  for (let count = 1; count <= 25; count++) recordError(runner, { message: `Error ${count}` });
  recordError(runner, new Refusal('Your session is closed.'));
  await readErrors(runner);

  phone.kill();
  const kept = await readErrors(createRunner(phone.openApp()));
  expect(kept).toHaveLength(20);
  expect(kept[0]).toEqual({ at: phone.now(), cause: 'Error 25' });
});

test('an error that cannot be stored is still listed, and is stored with the next', async () => {
  const { phone, runner } = await start();
  void phone.faults.inject({ kind: 'flags', name: 'setItem', effect: 'fail' });
  recordError(runner, 'First');
  expect(await causes(runner)).toEqual(['First']);

  recordError(runner, 'Second');
  await readErrors(runner);
  expect(await causes(createRunner(phone.openApp()))).toEqual(['Second', 'First']);
});

test.each([
  ['near "my "big" loss": syntax error', 'near …: syntax error'],
  ["Couldn't parse 'revenge trade'", "Couldn't parse …"],
  ['/storage/0/Anna trades.zip: open failed: EACCES', '…: open failed: EACCES'],
  ['No file at content://docs/Anna (1).csv', 'No file at …'],
  ['disk I/O error (code 10)', 'disk I/O error (code 10)'],
])('%s is kept without the trader’s words', async (message, kept) => {
  const { runner } = await start();
  recordError(runner, new Error(message));
  expect(await causes(runner)).toEqual([kept]);
});

test.each([
  [{ message: 'disk I/O error' }, 'That was not saved. Try again. Details: disk I/O error'],
  [{ code: 0 }, 'That was not saved. Try again. Details: No reason was given'],
  [
    { message: 'database or disk is full (code 13 SQLITE_FULL)' },
    'That was not saved. Your phone has no free storage. Make some room, then try again.',
  ],
  [new Refusal('Set up Dawnlatch first.'), 'Set up Dawnlatch first.'],
])('the message for %j gives its real cause', (error, message) => {
  expect(failureMessage(error)).toBe(message);
});
