import { Mutex } from 'async-mutex';

import type { Repository } from '@/db/repository';
import { openRepository } from '@/db/sqlite/openRepository';
import type { Device } from '@/device/device';
import { settle } from '@/domain/lock/catchUp';
import type { Ledger } from '@/domain/lock/ledger';
import { todayOf } from '@/domain/lock/today';
import type { Occasion } from '@/domain/model';
import { Refusal } from '@/domain/refusal';
import { type Mark, remark } from '@/domain/review/streak';

import { askBlocker } from './runner/askBlocker';
import { commit, commitWithoutBridge, republish } from './runner/commit';
import { loadLedger } from './runner/loadLedger';
import type { View } from './view';

export interface Host {
  device: Device;
  databaseName: string;
}

export interface Command {
  /** Pure. Throws a Refusal to change nothing. The ledger is null before onboarding. */
  decide(ledger: Ledger | null, occasion: Occasion): Ledger | null;
  /** Brings this trade's day into the ledger. */
  tradeId?: string;
}

type Run = (command: Command) => Promise<View>;

export interface Runner {
  device: Device;
  repository(): Promise<Repository>;
  /** Catches up, decides, saves and publishes, one command at a time. */
  run: Run;
  /** Holds back other commands while `work` writes to the repository by itself. */
  exclusively<T>(work: (run: Run) => Promise<T>): Promise<T>;
}

/** A refusal still leaves the catching up to be saved. */
function tryDeciding(command: Command, ledger: Ledger | null, occasion: Occasion) {
  try {
    return { decided: command.decide(ledger, occasion), refusal: null };
  } catch (error) {
    if (error instanceof Refusal) return { decided: ledger, refusal: error };
    throw error;
  }
}

export function createRunner(
  { device, databaseName }: Host,
  onView?: (view: View) => void,
): Runner {
  const { blocker, clock } = device;
  const mutex = new Mutex();
  let opening: Promise<Repository> | null = null;
  let marks: Mark[] | null = null;

  const repository = () =>
    (opening ??= openRepository(databaseName).catch((error: unknown) => {
      opening = null;
      throw error;
    }));

  async function execute(command: Command) {
    const { health, news } = await askBlocker(blocker);
    const region = clock.region();
    const occasion = { now: news?.sighting.wall ?? clock.now(), region };
    try {
      const store = await repository();
      const { stored, current } = await loadLedger(store, news, occasion, command.tradeId);
      const storedMarks = marks ?? (await store.readMarks());
      const { decided, refusal } = tryDeciding(command, current.ledger, occasion);
      const ledger = decided && settle(decided, { health, news }, occasion);

      const change = { before: stored, after: { ...current, ledger }, occasion };
      const isPublished = await (news ? commit : commitWithoutBridge)(store, blocker, change);

      marks = ledger ? remark(storedMarks, stored.ledger?.days ?? [], ledger.days) : [];
      const session = ledger && { ledger, today: todayOf(ledger, marks, region) };
      const view: View = { region, health: isPublished ? health : 'unreachable', session };
      return { view, refusal };
    } catch (error) {
      marks = null;
      await republish(repository, blocker, occasion);
      throw error;
    }
  }

  async function run(command: Command): Promise<View> {
    const { view, refusal } = await execute(command);
    onView?.(view);
    if (refusal) throw refusal;
    return view;
  }

  function runAfresh(command: Command): Promise<View> {
    marks = null;
    return run(command);
  }

  return {
    device,
    repository,
    run: (command) => mutex.runExclusive(() => run(command)),
    exclusively: (work) => mutex.runExclusive(() => work(runAfresh)),
  };
}
