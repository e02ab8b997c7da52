import type { Blocker } from '@/device/blocker/blocker';
import { TRADING_PACKAGES } from '@/domain/apps/tradingApps';
import type { BlockerReport } from '@/domain/lock/catchUp';

interface Question {
  /** The last log number that is already taken into account. */
  after: number;
  zone: string;
  findsApps: boolean;
}

/** The bridge answers in order, so the clocks are read after the log's last entry. */
export async function askBlocker(
  blocker: Blocker,
  { after, zone, findsApps }: Question,
): Promise<BlockerReport> {
  try {
    const [entries, lastSign, reading, health, tradingApps] = await Promise.all([
      blocker.readLog(after),
      blocker.readLastSignOfLife(),
      blocker.readClocks(),
      blocker.health(),
      findsApps ? blocker.findApps(TRADING_PACKAGES).catch(() => null) : null,
    ]);
    // A service that has died cannot log that until it starts again.
    if (health !== 'running' && lastSign) {
      const last = entries.at(-1);
      const number = last?.number ?? after;
      entries.push({
        ...lastSign,
        number,
        kind: 'stopped',
        packageId: '',
        zone: last?.zone ?? zone,
      });
    }
    return { health, news: { entries, reading }, tradingApps };
  } catch {
    return { health: 'unreachable', news: null, tradingApps: null };
  }
}
