import type { Phone } from '../phone/phone';

/** For scenes past the first day, where the offer of a test would hide Home's other suggestions. */
export function passLockTest({ flags: { values } }: Phone) {
  const { state } = JSON.parse(values.get('preferences') ?? '{}');
  values.set(
    'preferences',
    JSON.stringify({ state: { ...state, lockTestPassed: true }, version: 0 }),
  );
}
