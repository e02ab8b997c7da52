import type { Repository } from '@/db/repository';
import type { BulkChanges, Revision } from '@/domain/import/plan/records';
import { throughLock } from '@/domain/import/plan/throughLock';
import type { Ledger } from '@/domain/lock/ledger';
import { inWeekOf } from '@/domain/lock/limitUsage';
import type { NewLock } from '@/domain/lock/newLock';
import { type Outlook, outlookOf } from '@/domain/lock/outlook';
import type { LocalTime } from '@/domain/model';
import { Refusal } from '@/domain/refusal';

import { commitStaged } from '../backup/commitStaged';
import type { Monitor } from '../backup/monitor';
import { withScratch } from '../backup/scratch';
import { noAnswer } from '../backup/swapIn';
import { CATCH_UP } from '../command';
import type { Overview } from '../overview';
import type { Runner } from '../runner';
import { createPublisher } from '../runner/publish';
import { spareOf } from '../runner/spare';
import { partOf, type Report, reportTo } from './pace';

interface Moment {
  repository: Repository;
  ledger: Ledger;
  localTime: LocalTime;
}

/** Works out an import or an undo, from the journal as it is. */
export type Planner<Plan> = (
  moment: Moment,
  report: Report,
) => Promise<Plan & { revision: Revision }>;

/** A plan, with the lock that it would start. */
export type Previewed<Plan> = Plan & Outlook;

const RECORDS_A_WRITE = 150;

async function withWeeksTrades(repository: Repository, ledger: Ledger): Promise<Ledger> {
  const isInWeek = inWeekOf(ledger.checkpoint.date);
  const dates = ledger.days.map(({ date }) => date).filter(isInWeek);
  return { ...ledger, trades: (await Promise.all(dates.map(repository.readTradesOn))).flat() };
}

async function workOut<Plan>(
  repository: Repository,
  { session, region, saveFailure }: Overview,
  planner: Planner<Plan>,
  report: Report,
) {
  if (!session) throw new Refusal('Set up Dawnlatch first.');
  if (saveFailure) throw saveFailure.cause;
  const ledger = await withWeeksTrades(repository, session.ledger);
  const localTime = { now: ledger.checkpoint.now, region };
  const plan = await planner({ repository, ledger, localTime }, report);
  const revised = throughLock(ledger, plan.revision.week, region.zone);
  return { ledger, revised, plan: { ...plan, ...outlookOf(ledger, revised, region) } };
}

export async function preview<Plan>(
  runner: Runner,
  planner: Planner<Plan>,
  report: Report,
): Promise<Previewed<Plan>> {
  const overview = await runner.run(CATCH_UP);
  return (await workOut(await runner.repository(), overview, planner, report)).plan;
}

async function stage(repository: Repository, bulk: BulkChanges, report: Report) {
  const longest = Math.max(...Object.values(bulk).map(({ length }: unknown[]) => length));
  await repository.startStaging();
  for (let done = 0; done < longest; done += RECORDS_A_WRITE) {
    report(done / longest);
    const piece = <T>(records: T[]) => records.slice(done, done + RECORDS_A_WRITE);
    await repository.stageChanges({
      days: piece(bulk.days),
      droppedDates: piece(bulk.droppedDates),
      trades: piece(bulk.trades),
      deletedIds: piece(bulk.deletedIds),
      unlinkedIds: piece(bulk.unlinkedIds),
      rows: piece(bulk.rows),
      undoSteps: piece(bulk.undoSteps),
    });
  }
}

/**
 * All or nothing. The plan is made again while other commands wait, since the journal may have
 * changed after its preview. `warnedOf` is the lock that the trader was shown.
 */
export const revise = <Plan>(
  runner: Runner,
  planner: Planner<Plan>,
  warnedOf: NewLock | null,
  monitor: Monitor,
): Promise<Previewed<Plan>> =>
  withScratch(runner, () =>
    runner.exclusively(async (run) => {
      const report = reportTo(monitor);
      const repository = await runner.repository();
      const overview = await run(CATCH_UP);
      const planning = workOut(repository, overview, planner, partOf(report, 0, 0.3));
      const { ledger, revised, plan } = await planning;
      const { lock, revision } = plan;
      if (
        lock &&
        (lock.access.kind !== warnedOf?.access.kind || lock.weekNet !== warnedOf.weekNet)
      ) {
        throw new Refusal('Your day has changed since the preview. Look it over and try again.');
      }
      const hasBridge = overview.health !== 'unreachable';
      if (lock && !hasBridge) throw noAnswer();
      await stage(repository, revision.bulk, partOf(report, 0.3, 1));
      monitor.finish();

      const sync = await repository.readSync();
      const before = { ...sync, ledger };
      const after = { ...sync, ledger: revised, revision: sync.revision + 1 };
      const { blocker } = runner.device;
      const publisher = createPublisher(blocker, before, overview.region, hasBridge);
      await commitStaged(repository, run, async () => {
        await publisher.beforeSaving(after);
        // Its revision is not ahead, so this spare counts only if the write damages the database.
        if (lock) await blocker.writeSpare(JSON.stringify(spareOf(before, { ...after, ...sync })));
        await repository.saveWithStaged(before, after, revision.lastImport);
      });
      return plan;
    }),
  );
