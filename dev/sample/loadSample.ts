import type { Repository } from '@/db/repository';
import type { Ledger } from '@/domain/lock/ledger';
import { applySettings } from '@/domain/lock/settings';
import { startLedger } from '@/domain/lock/setUp';
import type { LocalTime } from '@/domain/model';
import { dateAt, resetOf, startOfDate } from '@/domain/time/reset';
import { CATCH_UP, onceSetUp } from '@/services/command';
import { createRunner } from '@/services/runner';

import type { Phone } from '../../test/phone/phone';
import { addSampleCharts } from './charts';
import { createDice } from './dice';
import { createHabits } from './habits';
import { planDays } from './plan';
import { playDay } from './playDay';
import { createSession } from './session';
import { REMINDERS, SET_UP } from './trader';

export interface SampleOptions {
  /** Calendar days, ending yesterday. */
  days?: number;
  /** The journal holds exactly this many. */
  trades?: number;
  seed?: number;
  /** With none, amounts are bare numbers. */
  currency?: string;
}

const USUAL_TRADES_A_WEEK = 8.5;
const HABITS_SEED = 1000;

/** Only what the next day needs, so that each save costs the same. */
const lastDaysOf = (ledger: Ledger): Ledger => ({
  ...ledger,
  days: ledger.days.slice(-2),
  trades: [],
  submitted: { ...ledger.submitted, items: [] },
});

async function writeHistory(
  save: (before: Ledger | null, after: Ledger) => Promise<void>,
  repository: Repository,
  { now, region }: LocalTime,
  { days = 154, trades = Math.round((days / 7) * USUAL_TRADES_A_WEEK), seed = 1 }: SampleOptions,
) {
  const dice = createDice(seed);
  const habits = createHabits(createDice(seed + HABITS_SEED));
  const reset = resetOf(SET_UP.reset, region.zone);
  const startOf = ({ date }) => ({ now: startOfDate(date, reset), region });
  const plans = planDays(dice, dateAt(now, reset), days, trades);

  let ledger = startLedger('sample-profile', SET_UP, startOf(plans[0]));
  let logged = 0;
  await save(null, ledger);
  for (const plan of plans) {
    const session = createSession(ledger, startOf(plan));
    playDay(session, dice, habits, plan, logged);
    await save(ledger, session.ledger());
    const wrapUp = habits.wrapUp(session, plan.isLast);
    if (wrapUp) await repository.saveWrapUp(wrapUp);
    logged += session.day().tally.trades;
    ledger = lastDaysOf(session.ledger());
  }
}

/**
 * Replaces the phone's data with a prop-firm trader's history up to yesterday. Today is before
 * its checklist, with the default limits.
 */
export async function loadSample(phone: Phone, options: SampleOptions = {}) {
  const runner = createRunner(phone.openApp());
  const repository = await runner.repository();

  await runner.exclusively(async (run) => {
    const { session, region } = await run(CATCH_UP);
    const sync = await repository.readSync();
    const save = (before: Ledger | null, after: Ledger | null) =>
      repository.save({ ...sync, ledger: before }, { ...sync, ledger: after });
    await save(session?.ledger ?? null, null);
    const { currency = null } = options;
    const localTime = { now: phone.now(), region: { ...region, currency } };
    await writeHistory(save, repository, localTime, options);
    for (const reminder of REMINDERS) await repository.saveReminder(reminder);
    const { limits } = SET_UP;
    await run(onceSetUp((ledger, today) => applySettings(ledger, { limits, currency }, today)));
  });
  await addSampleCharts(phone, runner);
  return runner;
}
