import type { NativeClocks, NativeSnapshot } from '@/device/blocker/NativeBlocker';

import { METATRADER } from '../phone/apps';

/** Protects MetaTrader for the next hour, for tests of the phone that do without the app. */
export function sampleSnapshot(state: 'open' | 'closed', clocks: NativeClocks): NativeSnapshot {
  const from = clocks.wall;
  const until = from + 3_600_000;
  const closed = state === 'closed';
  return {
    packages: [METATRADER],
    newcomers: [],
    clocks,
    now: from,
    words: [
      {
        look: 'ring',
        title: '{app} is locked',
        reason: 'Your first loss ended the day.',
        countdownLabel: 'New day in',
        note: '',
      },
    ],
    periods: [
      {
        wallFrom: from,
        wallUntil: until,
        realFrom: null,
        realUntil: null,
        words: closed ? 0 : null,
        counts: closed,
        alsoCovers: [],
        ringFrom: from,
        ringUntil: until,
        ringIsReal: false,
      },
    ],
    lease: { from, until, slack: 0 },
    prompt: null,
    test: null,
    logSeen: 0,
    logCursor: 0,
  };
}
