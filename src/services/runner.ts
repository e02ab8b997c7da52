import { Mutex } from 'async-mutex';

import type { Repository } from '@/db/repository';
import { openRepository } from '@/db/sqlite/openRepository';
import type { Device } from '@/device/device';
import { todayOf } from '@/domain/lock/today';
import { type DayVerdict, replaceVerdicts } from '@/domain/review/streak';

import { CATCH_UP } from './command';
import type { Overview } from './overview';
import { type Command, execute, type Memory } from './runner/execute';
import { dropSnapshot } from './runner/publish';

export type { Command };

export interface Host {
  device: Device;
  databaseName: string;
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

export function createRunner(
  { device, databaseName }: Host,
  onOverview?: (overview: Overview) => void,
): Runner {
  const mutex = new Mutex();
  let opening: Promise<Repository> | null = null;
  let storedVerdicts: DayVerdict[] | null = null;
  let memory: Memory = { unsaved: null, logCursor: 0 };

  const repository = () =>
    (opening ??= openRepository(databaseName).catch((error: unknown) => {
      opening = null;
      throw error;
    }));

  async function runAndShow(command: Command) {
    const store = await repository();
    storedVerdicts ??= await store.readVerdicts();
    const outcome = await execute(device, store, command, memory);
    const { before, inForce, region, failure, unsaved } = outcome;
    const { ledger } = inForce;
    memory = { unsaved, logCursor: (failure ? before : inForce).logCursor };

    const verdicts = ledger
      ? replaceVerdicts(storedVerdicts, before.ledger?.days ?? [], ledger.days)
      : [];
    storedVerdicts = failure ? null : verdicts;
    const overview: Overview = {
      region,
      health: outcome.isPublished ? outcome.health : 'unreachable',
      saveFailure: failure && { ...failure, hasUnsaved: !!unsaved?.spare },
      session: ledger && { ledger, today: todayOf(ledger, verdicts, region) },
    };
    onOverview?.(overview);
    return { overview, error: outcome.error };
  }

  /** With a database that cannot be read, the blocker locks. A passing fault mends at once. */
  async function lockUntilReadable(command: Command, error: unknown): Promise<never> {
    storedVerdicts = null;
    await dropSnapshot(device.blocker);
    if (command !== CATCH_UP) await runAndShow(CATCH_UP).catch(() => undefined);
    throw error;
  }

  async function run(command: Command): Promise<Overview> {
    const { overview, error } = await runAndShow(command).catch((fault: unknown) =>
      lockUntilReadable(command, fault),
    );
    if (error) throw error;
    return overview;
  }

  function runAfresh(command: Command): Promise<Overview> {
    storedVerdicts = null;
    return run(command);
  }

  return {
    device,
    repository,
    run: (command) => mutex.runExclusive(() => run(command)),
    exclusively: (work) => mutex.runExclusive(() => work(runAfresh)),
  };
}
