import isEqual from 'fast-deep-equal';

import type { Stored } from '@/db/repository';
import { termsOf } from '@/domain/lock/access';
import { settle } from '@/domain/lock/catchUp';
import type { Ledger } from '@/domain/lock/ledger';
import { newLockOf } from '@/domain/lock/newLock';
import type { LocalTime, Region, Trade } from '@/domain/model';
import { Refusal } from '@/domain/refusal';

import { askBlocker } from './askBlocker';
import { commit, type Stores } from './commit';
import { loadLedger, type Scope } from './loadLedger';
import { readUnsaved, type Unsaved } from './unsaved';

export interface Command extends Scope {
  /** Pure. Throws a Refusal to change nothing. The ledger is null before onboarding. */
  decide(ledger: Ledger | null, localTime: LocalTime): Ledger | null;
  /** It logs a trade, which is kept even if it cannot be saved yet. */
  logsTrade?: true;
  /** It also looks for newly installed trading apps. */
  findsApps?: true;
}

/** A refusal still leaves the catching up to be saved. */
function tryDeciding(command: Command, ledger: Ledger | null, localTime: LocalTime) {
  try {
    return { decided: command.decide(ledger, localTime), refusal: null };
  } catch (error) {
    if (error instanceof Refusal) return { decided: ledger, refusal: error };
    throw error;
  }
}

const inCurrencyOf = (ledger: Ledger | null, region: Region): Region => ({
  ...region,
  currency: ledger?.profile.currency ?? null,
});

function countUnsaved(stored: Stored, { ledger }: Stored): number {
  const isSaved = (trade: Trade) => stored.ledger?.trades.some((other) => isEqual(other, trade));
  return ledger?.trades.filter((trade) => !isSaved(trade)).length ?? 0;
}

/** What one command leaves for the next. */
export interface Memory {
  /** Null until it has been read. */
  unsaved: Unsaved | null;
  /** The database holds the log at least this far. */
  logCursor: number;
}

/** One command, from asking the blocker to publishing. */
export async function execute(stores: Stores, command: Command, memory: Memory) {
  const { device, repository } = stores;
  const { blocker, clock } = device;
  const phoneRegion = clock.region();
  const [report, sync, settings] = await Promise.all([
    askBlocker(blocker, memory.logCursor, command.findsApps ?? false),
    repository.readSync(),
    repository.readSettings(),
  ]);
  const unsaved = memory.unsaved ?? (await readUnsaved(blocker, sync, settings?.profile.id));
  const seen = unsaved.spare ?? sync;
  const news = report.news && {
    ...report.news,
    entries: report.news.entries.filter((entry) => entry.number > seen.logCursor),
  };

  const localTime = { now: news?.reading.wall ?? clock.now(), region: phoneRegion };
  const loaded =
    settings && (await loadLedger(repository, { ...command, settings, unsaved, news, localTime }));
  const current = loaded?.current ?? null;
  const now = current?.checkpoint.now ?? localTime.now;
  const { decided, refusal } = tryDeciding(command, current, {
    now,
    region: inCurrencyOf(current, phoneRegion),
  });

  const region = inCurrencyOf(decided, phoneRegion);
  const before: Stored = { ...sync, ledger: loaded?.stored ?? null };
  const settled = (ledger: Ledger | null): Stored => ({
    ...sync,
    ledger: ledger && settle(ledger, report, region),
    logCursor: news?.entries.at(-1)?.number ?? seen.logCursor,
    revision: sync.revision + 1,
  });
  const isChanged = current && decided && decided !== current;
  const locks = !!isChanged && newLockOf(current, decided, region) !== null;
  const outcome = await commit(stores, {
    before,
    after: settled(decided),
    otherwise: () => settled(current),
    locks,
    mustHold: (locks && termsOf(current).inSession) || (!!command.logsTrade && !refusal),
    unsaved,
    region,
    hasBridge: news !== null,
  });
  const { failure, isPublished, inForce } = outcome;
  const isLost = failure && decided !== current && !failure.isKept;
  return {
    ...outcome,
    before,
    region,
    // A disk that takes no save takes no snapshot either, which is not the blocker's fault.
    health: isPublished || failure ? report.health : 'unreachable',
    unsavedTrades: failure ? countUnsaved(before, inForce) : 0,
    error: refusal ?? (isLost ? failure.cause : null),
  };
}
