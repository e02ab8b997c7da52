import { Mutex } from 'async-mutex';

import type { Repository } from '@/db/repository';
import { openRepository } from '@/db/sqlite/openRepository';
import type { Device } from '@/device/device';
import { settle } from '@/domain/lock/catchUp';
import type { Ledger } from '@/domain/lock/ledger';
import { todayOf } from '@/domain/lock/today';
import type { LocalTime } from '@/domain/model';
import { Refusal } from '@/domain/refusal';
import { type DayVerdict, replaceVerdicts } from '@/domain/review/streak';

import { askBlocker } from './runner/askBlocker';
import { commit, commitWithoutBridge, republish } from './runner/commit';
import { loadLedger } from './runner/loadLedger';
import type { Overview } from './overview';

export interface Host {
  device: Device;
  databaseName: string;
}

export interface Command {
  /** Pure. Throws a Refusal to change nothing. The ledger is null before onboarding. */
  decide(ledger: Ledger | null, localTime: LocalTime): Ledger | null;
  /** Brings this trade's day into the ledger. */
  tradeId?: string;
}

type Run = (command: Command) => Promise<Overview>;

export interface Runner {
  device: Device;
  repository(): Promise<Repository>;
  /** Catches up, decides, saves and publishes, one command at a time. */
  run: Run;
  /** Holds back other commands while `work` writes to the repository by itself. */
  exclusively<T>(work: (run: Run) => Promise<T>): Promise<T>;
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

export function createRunner(
  { device, databaseName }: Host,
  onOverview?: (overview: Overview) => void,
): Runner {
  const { blocker, clock } = device;
  const mutex = new Mutex();
  let opening: Promise<Repository> | null = null;
  let verdicts: DayVerdict[] | null = null;

  const repository = () =>
    (opening ??= openRepository(databaseName).catch((error: unknown) => {
      opening = null;
      throw error;
    }));

  async function execute(command: Command) {
    const { health, news } = await askBlocker(blocker);
    const region = clock.region();
    const localTime = { now: news?.sighting.wall ?? clock.now(), region };
    try {
      const store = await repository();
      const { stored, current } = await loadLedger(store, news, localTime, command.tradeId);
      const storedVerdicts = verdicts ?? (await store.readVerdicts());
      const { decided, refusal } = tryDeciding(command, current.ledger, localTime);
      const ledger = decided && settle(decided, { health, news }, localTime);

      const change = { before: stored, after: { ...current, ledger }, localTime };
      const isPublished = await (news ? commit : commitWithoutBridge)(store, blocker, change);

      verdicts = ledger
        ? replaceVerdicts(storedVerdicts, stored.ledger?.days ?? [], ledger.days)
        : [];
      const session = ledger && { ledger, today: todayOf(ledger, verdicts, region) };
      const overview: Overview = { region, health: isPublished ? health : 'unreachable', session };
      return { overview, refusal };
    } catch (error) {
      verdicts = null;
      await republish(repository, blocker, localTime);
      throw error;
    }
  }

  async function run(command: Command): Promise<Overview> {
    const { overview, refusal } = await execute(command);
    onOverview?.(overview);
    if (refusal) throw refusal;
    return overview;
  }

  function runAfresh(command: Command): Promise<Overview> {
    verdicts = null;
    return run(command);
  }

  return {
    device,
    repository,
    run: (command) => mutex.runExclusive(() => run(command)),
    exclusively: (work) => mutex.runExclusive(() => work(runAfresh)),
  };
}
