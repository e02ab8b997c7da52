import type { Monitor } from '@/services/backup/monitor';

const SHOWN_AFTER_MS = 250;

/** Most files are read sooner than a dialog could be, and it would only flash. */
export function whenSlow(monitor: Monitor): Monitor {
  let startedAt: number | undefined;
  return {
    ...monitor,
    advance(done, total) {
      startedAt ??= Date.now();
      if (Date.now() - startedAt >= SHOWN_AFTER_MS) monitor.advance(done, total);
    },
  };
}
