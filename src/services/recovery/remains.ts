import { closeAsPrecaution, standingAlone } from '@/domain/backup/recovering';
import { catchUpCalendar } from '@/domain/lock/catchUp';
import type { Ledger } from '@/domain/lock/ledger';
import type { AppChoice, LocalTime } from '@/domain/model';

import { noAnswer } from '../backup/swapIn';
import type { Runner } from '../runner';
import { askBlocker } from '../runner/askBlocker';
import { readSpare } from '../runner/spare';

/** What is known outside a damaged database. */
export interface Remains {
  /** The settings, today and its trades, brought up to now. Null if there is no spare. */
  survivor: Ledger | null;
  /** Without a survivor, the apps that the blocker was protecting. */
  apps: AppChoice[];
  logCursor: number;
  revision: number;
  localTime: LocalTime;
}

async function protectedApps({ device: { blocker } }: Runner): Promise<AppChoice[]> {
  const packages = await blocker.readPackages();
  const installed = await blocker.findApps(packages);
  return packages.map((packageId) => ({
    packageId,
    label: installed.find((app) => app.packageId === packageId)?.label ?? packageId,
  }));
}

export async function readRemains(runner: Runner): Promise<Remains> {
  const { blocker, clock } = runner.device;
  const spare = runner.unsaved() ?? (await readSpare(blocker));
  const { logCursor = 0, revision = 0 } = spare ?? {};
  const { news } = await askBlocker(blocker, logCursor, false);
  if (!news) throw noAnswer();

  const localTime = { now: news.reading.wall, region: clock.region() };
  const known = { logCursor: news.entries.at(-1)?.number ?? logCursor, revision, localTime };
  if (!spare) return { ...known, survivor: null, apps: await protectedApps(runner) };

  const last = standingAlone(spare.ledger, spare.tradeDates);
  const ledger = { ...last, ...catchUpCalendar(last, news, localTime) };
  const hasEveryLock = runner.unsaved() !== null || (await blocker.isSealIntact('spare-seal'));
  const survivor = hasEveryLock ? ledger : closeAsPrecaution(ledger, localTime.region.zone);
  return { ...known, survivor, apps: [] };
}
