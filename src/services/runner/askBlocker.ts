import type { Blocker } from '@/device/blocker/blocker';
import { isTradingApp, TELLING_IDS } from '@/domain/apps/tradingApps';
import type { BlockerReport } from '@/domain/lock/catchUp';

/** The bridge answers in order, so the clocks are read after the log's last entry. */
export async function askBlocker(
  blocker: Blocker,
  logCursor: number,
  findsApps: boolean,
): Promise<BlockerReport> {
  try {
    const [entries, lastSign, reading, health, found] = await Promise.all([
      blocker.readLog(logCursor),
      blocker.readLastSignOfLife(),
      blocker.readClocks(),
      blocker.health(),
      findsApps ? blocker.findApps(TELLING_IDS).catch(() => null) : null,
    ]);
    const stoppedAt = health === 'running' ? null : lastSign;
    const tradingApps = found?.filter(isTradingApp) ?? null;
    return { health, news: { entries, stoppedAt, reading }, tradingApps };
  } catch {
    return { health: 'unreachable', news: null, tradingApps: null };
  }
}
