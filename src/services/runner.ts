import { Mutex } from 'async-mutex';

import type { Repository } from '@/db/repository';
import type { Device } from '@/device/device';
import { todayOf } from '@/domain/lock/today';
import { Refusal } from '@/domain/refusal';
import { type DayVerdict, replaceVerdicts } from '@/domain/review/streak';

import { CATCH_UP } from './command';
import type { Overview } from './overview';
import { createDatabase } from './runner/database';
import { type Command, execute, type Memory } from './runner/execute';
import { dropSnapshot } from './runner/publish';
import { createReserve } from './runner/reserve';
import type { Spare } from './runner/spare';
import { watchFailures } from './runner/watchFailures';

export type { Command };

export interface Host {
  device: Device;
  databaseName: string;
}

type Run = (command: Command) => Promise<Overview>;

export interface Runner {
  device: Device;
  /** This and `run` reject from the moment that damage is met, until `retry` or `rebuild`. */
  repository(): Promise<Repository>;
  /** Catches up, decides, saves and publishes, one command at a time. */
  run: Run;
  /** Holds back other commands while `work` writes to the repository by itself. */
  exclusively<T>(work: (run: Run) => Promise<T>): Promise<T>;
  /** What is in force and is not in the database. */
  unsaved(): Spare | null;
  /** Gives a damaged database another try. */
  retry(): void;
  /** Moves a damaged database and its screenshots into `folder`, and has `fill` make the next. */
  rebuild(folder: string, fill: (blank: Repository) => Promise<void>): Promise<void>;
}

const NO_MEMORY: Memory = { unsaved: null, logCursor: 0 };

export function createRunner(
  { device, databaseName }: Host,
  onOverview?: (overview: Overview) => void,
  /** Told of each failure that a command goes on without. */
  onFailure?: (error: unknown) => void,
): Runner {
  const blocker = watchFailures(device.blocker, (error) => {
    onFailure?.(error);
    throw error;
  });
  const mutex = new Mutex();
  const reserve = createReserve(device.storage);
  const onDamage = () => void mutex.runExclusive(showDamage);
  const database = createDatabase(databaseName, device, reserve, onDamage);
  let storedVerdicts: DayVerdict[] | null = null;
  let memory = NO_MEMORY;

  /** No loss can be logged meanwhile, so the blocker locks. */
  async function showDamage() {
    const [health] = await Promise.all([
      device.blocker.health().catch(() => 'unreachable' as const),
      dropSnapshot(device.blocker),
    ]);
    const damage = database.damage();
    if (!damage) return;
    const region = device.clock.region();
    onOverview?.({ region, health, damage, saveFailure: null, isLowOnRoom: false, session: null });
  }

  async function runAndShow(command: Command) {
    const repository = await database.forWriting();
    storedVerdicts ??= await repository.readVerdicts();
    const stores = { device: { ...device, blocker }, repository, reserve };
    const outcome = await execute(stores, command, memory);
    const { before, inForce, region, failure, unsaved } = outcome;
    const { ledger } = inForce;
    if (failure) onFailure?.(failure.cause);
    memory = { unsaved, logCursor: (failure ? before : inForce).logCursor };

    const verdicts = ledger
      ? replaceVerdicts(storedVerdicts, before.ledger?.days ?? [], ledger.days)
      : [];
    storedVerdicts = failure ? null : verdicts;
    const overview: Overview = {
      region,
      health: outcome.health,
      damage: null,
      saveFailure: failure && { cause: failure.cause, unsavedTrades: outcome.unsavedTrades },
      isLowOnRoom: reserve.isSpent(),
      session: ledger && { ledger, today: todayOf(ledger, verdicts, region) },
    };
    if (!database.damage()) onOverview?.(overview);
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
    repository: database.repository,
    run: (command) => mutex.runExclusive(() => run(command)),
    exclusively: (work) => mutex.runExclusive(() => work(runAfresh)),
    unsaved: () => memory.unsaved?.spare ?? null,
    retry: database.forgetDamage,
    rebuild: (folder, fill) =>
      mutex.runExclusive(async () => {
        if (!database.damage()) throw new Refusal('Your data is not damaged.');
        await database.replace(folder, fill);
        [storedVerdicts, memory] = [null, NO_MEMORY];
      }),
  };
}
