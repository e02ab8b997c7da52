import { DAILY_LIMITS } from '@/domain/insights/trial';
import { DEFAULT_LIMITS, firstLimitMet, needsAmounts } from '@/domain/lock/limits';
import { countTrade, NO_USAGE } from '@/domain/lock/limitUsage';
import { lacksAmount } from '@/domain/lock/trades';
import { RESULTS } from '@/domain/model';
import { tallyOf } from '@/domain/money/tally';
import { verdictOf } from '@/domain/review/verdict';
import { addDays, isWithin } from '@/domain/time/dates';
import { catchUp } from '@/services/session';

import { loadSample } from '../../dev/sample/loadSample';
import { BINANCE, METATRADER } from '../phone/apps';
import { playSteps } from '../support/playSteps';
import { testPhone } from '../support/testPhone';

async function sample(options = {}, phoneOptions = {}, before = []) {
  const phone = await testPhone(phoneOptions);
  await playSteps(phone, before);
  phone.kill();
  const runner = await loadSample(phone, options);
  const repository = await runner.repository();
  const days = [];
  for (const day of await repository.readDays({ from: '2000-01-01', to: '2100-01-01' })) {
    const [trades, checklist] = await Promise.all([
      repository.readTradesOn(day.date),
      repository.readChecklist(day.date),
    ]);
    days.push({ ...day, trades, checklist });
  }
  const { session } = await catchUp(runner);
  return { phone, repository, days, trades: days.flatMap((day) => day.trades), ...session };
}

function reasonAfter(trades, limits) {
  const usage = trades.reduce((sum, trade) => countTrade(sum, trade), NO_USAGE);
  return firstLimitMet(limits, usage)?.reason ?? null;
}

test.each([
  [{ days: 154, trades: 187 }, 'America/New_York'],
  [{ days: 30, trades: 850, seed: 2 }, 'Asia/Kolkata'],
  [{ days: 400, trades: 110, seed: 3 }, 'Europe/London'],
])('the sample %j in %s obeys the rules of stored days', async (options, zone) => {
  const { days, trades, today } = await sample(options, { zone });
  expect(trades).toHaveLength(options.trades);
  expect(days[0].date >= addDays(today.day.date, -options.days)).toBe(true);

  for (const [index, day] of days.slice(1).entries()) {
    const before = days[index];
    const gap = Math.sign(day.startsAt - before.endsAt);
    expect(gap).toBe(addDays(before.date, 1) === day.date ? 0 : 1);
  }

  for (const day of days) {
    const logged = day.trades.map((trade) => trade.loggedAt);
    const instants = [
      day.checklistCompletedAt,
      day.closedAt,
      ...logged,
      ...day.events.map(({ at }) => at),
    ];
    expect(instants.filter((at) => at !== null && !isWithin(day, at))).toEqual([]);
    expect(logged.filter((at) => at <= (day.checklistCompletedAt ?? Infinity))).toEqual([]);
    expect(day.tally).toEqual(tallyOf(day.trades));
    expect(day.state === 'closed').toBe(day.closeReason !== null);
    expect(day.checklist.length > 0).toBe(day.limitsSnapshot !== null);
    expect(day.trades.map((trade) => trade.afterClose)).toEqual(
      logged.map((at) => at > (day.closedAt ?? Infinity)),
    );
  }

  for (const { trades: all, limitsSnapshot: limits, closeReason } of days.filter(
    (day) => day.limitsSnapshot,
  )) {
    const counted = all.filter((trade) => !trade.afterClose);
    expect(reasonAfter(counted.slice(0, -1), limits)).toBeNull();
    expect(reasonAfter(counted, limits)).toBe(closeReason === 'manual' ? null : closeReason);
    expect(needsAmounts(limits) && all.some(lacksAmount)).toBe(false);
  }
});

test('the usual sample shows everything that a history can hold', async () => {
  const { days, trades, today, repository } = await sample();
  const seen = (records, pick) => new Set(records.map(pick));

  expect(seen(days, (day) => day.closeReason)).toEqual(
    new Set([null, 'manual', ...DAILY_LIMITS.map((limit) => limit.reason)]),
  );
  expect(seen(days, verdictOf)).toEqual(new Set(['clean', 'broken', 'unguarded', 'neutral']));
  expect(seen(trades, (trade) => trade.result)).toEqual(new Set(RESULTS));
  for (const has of [
    (t) => t.afterClose,
    (t) => t.notLogged,
    (t) => !t.tags[0],
    (t) => !t.pnl,
    (t) => !t.note,
    (t) => !t.screenshots[0],
  ]) {
    expect(seen(trades, has)).toEqual(new Set([true, false]));
  }
  expect(days.flatMap((day) => day.events).map(({ kind }) => kind)).toEqual(
    expect.arrayContaining(['visit', 'answered', 'losses', 'break']),
  );
  expect(days.some(({ limitsSnapshot }) => limitsSnapshot?.hours && limitsSnapshot.days)).toBe(
    true,
  );
  expect(await repository.readReminders()).toHaveLength(3);
  expect(days.at(-2).date).toBe('2027-01-06');
  expect(today).toMatchObject({
    day: { state: 'pre_checklist' },
    limits: DEFAULT_LIMITS,
    streak: { current: 11 },
  });
});

test('a busy trader’s Saturday is before its checklist too, in the currency asked for', async () => {
  const options = { days: 14, trades: 60, currency: 'USD' };
  const { today, ledger } = await sample(options, { start: '2027-01-09T09:00-05:00' });
  expect(today).toMatchObject({ access: { kind: 'checklist' }, limits: DEFAULT_LIMITS });
  expect(ledger.profile.currency).toBe('USD');
});

test('a seed always gives the same history, in place of what the phone held', async () => {
  const history = ({ days }) => days.map(({ trades, ...day }) => day);
  const fresh = await sample({ days: 30 });
  const used = await sample({ days: 30 }, {}, [
    { do: 'onboard', apps: [BINANCE], strict: true },
    { do: 'checklist' },
    { do: 'trade', result: 'loss' },
    { do: 'launch', app: BINANCE },
  ]);

  expect(history(used)).toEqual(history(fresh));
  expect(history(await sample({ days: 30, seed: 2 }))).not.toEqual(history(fresh));
  used.phone.launch(METATRADER);
  expect(used.phone.covers()).toHaveLength(1);
});
