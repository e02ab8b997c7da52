import { BRIDGE_TIMEOUT_MS } from '@/device/blocker/blocker';

import { createPlayer } from '../../dev/replay/player';
import { METATRADER } from '../phone/apps';
import { testPhone, type TestPhoneOptions } from '../support/testPhone';

export const onboard = (fields = {}) => ({ do: 'onboard', apps: [METATRADER], ...fields });
export const checklist = { do: 'checklist' };
export const loss = { do: 'trade', result: 'loss', pnl: '80' };
export const home = { do: 'home' };
export const launch = { do: 'launch', app: METATRADER };

/** The first reset after the test phone's start. */
export const MIDNIGHT = '2027-01-08T00:00:00-05:00';

export const entry = (id: string, result: string, pnl: string | null = null) => ({
  id,
  instrument: 'NQ',
  direction: 'long',
  result,
  pnl,
  note: null,
  tags: [],
  at: null,
});

/** A phone on which these replay steps have been played. */
export async function traderAfter(steps, options?: TestPhoneOptions) {
  const phone = await testPhone(options);
  const player = createPlayer(phone);
  for (const step of steps) await player.play(step);
  return { phone, ...player };
}

export const fakeTimeouts = () =>
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

const TURNS_OF_THE_LONGEST_COMMAND = 100;

/** Needs `fakeTimeouts`. Lets every timeout of the bridge pass. */
export async function outcomeOf(command: Promise<unknown>) {
  let outcome = 'unfinished';
  command.then(
    () => (outcome = 'done'),
    () => (outcome = 'failed'),
  );
  for (let turn = 0; turn < TURNS_OF_THE_LONGEST_COMMAND && outcome === 'unfinished'; turn++) {
    await new Promise(setImmediate);
    jest.advanceTimersByTime(BRIDGE_TIMEOUT_MS);
  }
  return outcome;
}

/** From Home's "15:00:00". */
export const millisecondsOf = (countdown: string) =>
  1000 * countdown.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0);
