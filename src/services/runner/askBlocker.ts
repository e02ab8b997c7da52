import type { Blocker } from '@/device/blocker/blocker';
import type { BlockerReport } from '@/domain/lock/catchUp';

/** The bridge answers in order, so the clocks are read after the log's last entry. */
export async function askBlocker(blocker: Blocker): Promise<BlockerReport> {
  try {
    const [entries, sighting, health] = await Promise.all([
      blocker.readLog(),
      blocker.readClocks(),
      blocker.health(),
    ]);
    return { health, news: { entries, sighting } };
  } catch {
    return { health: 'unreachable', news: null };
  }
}
