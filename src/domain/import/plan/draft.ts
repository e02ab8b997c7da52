import { termsOf } from '../../lock/access';
import type { Ledger } from '../../lock/ledger';
import { inWeekOf } from '../../lock/limitUsage';
import type { DayDate, DaySession, LocalTime, Trade } from '../../model';
import { tallyOf } from '../../money/tally';
import { resetOf } from '../../time/reset';
import { eachOf, type Work } from '../work';
import { createDayFinder } from './dayFinder';
import type { BulkChanges, ImportedRow, JournalPart, WeekChanges } from './records';

export function addTo<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

function createDraft(storedDays: DaySession[], ledger: Ledger, { now, region }: LocalTime) {
  const today = ledger.checkpoint.date;
  const days = createDayFinder(storedDays, resetOf(ledger.profile, region.zone), today);
  const isInWeek = inWeekOf(today);
  const takesTrades = termsOf(ledger).refuses.logTrade === null;
  const stored = {
    trades: new Map<string, Trade>(),
    tradesOn: new Map<DayDate, Trade[]>(),
    rows: new Map<string, ImportedRow>(),
    rowsOf: new Map<string, ImportedRow[]>(),
  };
  const replacedIds = new Set<string>();
  const savedOn = new Map<DayDate, Trade[]>();
  const savedDates = new Map<string, DayDate>();
  const positions = new Map<DayDate, { taken: Set<number>; last: number }>();

  function positionsOn(date: DayDate) {
    const counted = [...(stored.tradesOn.get(date) ?? []), ...days.on(date).firstLogged];
    const taken = counted.map(({ position = 0 }) => position);
    return { taken: new Set(taken), last: taken.reduce((a, b) => Math.max(a, b), 0) };
  }

  /** The next in the day's order, unless the `wanted` one is free. */
  function takePosition(date: DayDate, wanted?: number): number {
    const { taken, last } = positions.get(date) ?? positionsOn(date);
    const position = wanted === undefined || taken.has(wanted) ? last + 1 : wanted;
    positions.set(date, { taken: taken.add(position), last: Math.max(last, position) });
    return position;
  }

  function remove(id: string): void {
    const date = stored.trades.get(id)?.sessionDate;
    if (!date) return;
    replacedIds.add(id);
    if (!savedOn.has(date)) savedOn.set(date, []);
  }

  /** At most once for each trade. */
  function save(trade: Trade): void {
    remove(trade.id);
    addTo(savedOn, trade.sessionDate, trade);
    savedDates.set(trade.id, trade.sessionDate);
  }

  /** Sorts the changes into this week's and the rest. `drops` picks among the days left empty. */
  function* finish(drops: (day: DaySession) => boolean = () => false) {
    const storedDates = new Set(storedDays.map(({ date }) => date));
    const week: WeekChanges = { newDays: [], droppedDates: [], saved: [], deleted: [] };
    const bulk: Pick<BulkChanges, 'days' | 'droppedDates' | 'trades' | 'deletedIds'> = {
      days: [],
      droppedDates: [],
      trades: [],
      deletedIds: [],
    };
    let done = 0;
    for (const [date, saved] of savedOn) {
      const day = days.on(date);
      const inWeek = isInWeek(date);
      const trades = [...saved];
      for (const trade of stored.tradesOn.get(date) ?? []) {
        const goesTo = savedDates.get(trade.id);
        if (!replacedIds.has(trade.id)) trades.push(trade);
        else if (!inWeek) bulk.deletedIds.push(trade.id);
        else if (!goesTo || !isInWeek(goesTo)) week.deleted.push(trade.id);
      }
      for (const trade of saved) (inWeek ? week.saved : bulk.trades).push(trade);

      if (trades.length === 0 && drops(day)) (inWeek ? week : bulk).droppedDates.push(date);
      else if (!inWeek) bulk.days.push({ ...day, tally: tallyOf(trades) });
      else if (!storedDates.has(date)) week.newDays.push(day);
      yield ++done / savedOn.size;
    }
    return { week, bulk, newDates: [...savedOn.keys()].filter((date) => !storedDates.has(date)) };
  }

  /** Today takes no trade before its checklist. */
  const mustWait = (date: DayDate) => date === today && !takesTrades;

  return { now, today, days, stored, isInWeek, mustWait, takePosition, save, remove, finish };
}

/** A working copy of part of the journal. `stored` stays as it was. */
export type Draft = ReturnType<typeof createDraft>;

export function* draftOf(journal: JournalPart, ledger: Ledger, localTime: LocalTime): Work<Draft> {
  const draft = createDraft(journal.days, ledger, localTime);
  const { trades, tradesOn, rows, rowsOf } = draft.stored;
  yield* eachOf(journal.trades, (trade) => {
    trades.set(trade.id, trade);
    addTo(tradesOn, trade.sessionDate, trade);
  });
  yield* eachOf(journal.rows, (row) => {
    rows.set(row.key, row);
    addTo(rowsOf, row.tradeId, row);
  });
  return draft;
}
