import type { Snapshot } from '@/domain/blocker';

import { METATRADER } from '../phone/apps';

/** Protects MetaTrader for the hour from `now`, for tests of the phone that do without the app. */
export const sampleSnapshot = (state: Snapshot['state'], now: number): Snapshot => ({
  packages: [METATRADER],
  state,
  reason: state === 'closed' ? 'Your first loss ended the day.' : '',
  validFrom: now,
  validUntil: now + 3_600_000,
  ringFrom: now,
  resets: [now + 25 * 3_600_000],
  logCursor: 0,
});
