import { fixDay } from '../lock/fixDay';
import {
  type Calendar,
  dayInForce,
  isClosed,
  type Ledger,
  limitsInForce,
  tradesOn,
  withCheckpoint,
  withToday,
} from '../lock/ledger';
import { addApps } from '../lock/protectedApps';
import type { AppChoice, DayDate, DaySession, Screenshot } from '../model';
import { tallyOf } from '../money/tally';
import { addDays, byDate } from '../time/dates';
import { DAY, MINUTE } from '../time/units';
import type { BackupDay } from './records';

/** Closes the day in force from any state, since the record of its checklist may be lost too. */
export function closeAsPrecaution<T extends Calendar>(calendar: T, phoneZone: string): T {
  if (isClosed(dayInForce(calendar))) return calendar;
  return withToday(fixDay(calendar, limitsInForce(calendar), phoneZone), {
    state: 'closed',
    closeReason: 'precaution',
    closedAt: calendar.checkpoint.now,
  });
}

const meets = (day: DaySession, next: DaySession) => addDays(day.date, 1) === next.date;

/**
 * Days from another reset or zone give way to the day in force. No time is left between two dates
 * in a row, since a trade made then would have no day.
 */
function fittedTogether(calendar: Calendar): Calendar {
  const today = dayInForce(calendar);
  const sorted = [...calendar.days].sort(byDate);
  const earlier = sorted.filter((day) => day.date < today.date).reverse();
  const days = [today];
  let [first, last] = [today, today];
  for (const day of earlier) {
    const endsAt = meets(day, first) ? first.startsAt : Math.min(day.endsAt, first.startsAt);
    first = { ...day, startsAt: Math.min(day.startsAt, endsAt - MINUTE), endsAt };
    days.push(first);
  }
  days.reverse();
  for (const day of sorted.slice(days.length)) {
    const startsAt = meets(last, day) ? last.endsAt : Math.max(day.startsAt, last.endsAt);
    last = { ...day, startsAt, endsAt: Math.max(day.endsAt, startsAt + MINUTE) };
    days.push(last);
  }
  return { ...calendar, days };
}

/** With only the list of apps left, today may have been closed until any reset: at most a day on. */
export function closeForADay(calendar: Calendar, apps: AppChoice[], phoneZone: string): Calendar {
  const closed = closeAsPrecaution(addApps(calendar, apps), phoneZone);
  const endsAt = Math.max(dayInForce(closed).endsAt, closed.checkpoint.now + DAY);
  return fittedTogether(withToday(closed, { endsAt }));
}

/** What can stand without the database. `wholeDates` are the days whose trades are all there. */
export function standingAlone(ledger: Ledger, wholeDates: DayDate[]): Ledger {
  const days = ledger.days.filter((day) => wholeDates.includes(day.date) || day.tally.trades === 0);
  // The week's losses may be gone, which must not pass for a correction that lifts its time off.
  const timeOff = ledger.checkpoint.timeOff.map((each) => ({ ...each, limit: null }));
  return withCheckpoint({ ...ledger, days }, { timeOff });
}

/** Lays the ledger that outlived the damage over a backup's journal, which comes a part at a time. */
export function createOverlay(survivor: Ledger) {
  const ownDates = new Set(survivor.days.map((day) => day.date));
  const ownTrades = new Set(survivor.trades.map((trade) => trade.id));
  const replaced = new Map<DayDate, BackupDay>();
  /** The survivor's own files are set aside, so its trades have only what the backup brings. */
  const screenshots = new Map<string, Screenshot[]>();
  const days: DaySession[] = [];

  function listed(records: BackupDay[]) {
    for (const { checklist, trades, importedRows, wrapUp, ...day } of records)
      days.push({ ...day, tally: tallyOf(trades) });
    return records;
  }

  function ownRecord({ tally, ...day }: DaySession): BackupDay {
    const { sessionDate, items } = survivor.submitted;
    const under = replaced.get(day.date);
    const own = tradesOn(survivor, day.date).map((trade) => ({
      ...trade,
      screenshots: screenshots.get(trade.id) ?? [],
    }));
    const hasBegun = own.length > 0 || day.checklistCompletedAt !== null;
    return {
      ...day,
      checklist: sessionDate === day.date ? items : (under?.checklist ?? []),
      wrapUp: under?.wrapUp ?? null,
      importedRows: under?.importedRows ?? [],
      trades: hasBegun ? own : (under?.trades ?? []),
    };
  }

  return {
    /** What is kept of one part of the backup. */
    under(part: BackupDay[]): BackupDay[] {
      const records = part.map((day) => {
        for (const trade of day.trades) {
          if (ownTrades.has(trade.id)) screenshots.set(trade.id, trade.screenshots);
        }
        const record = { ...day, trades: day.trades.filter(({ id }) => !ownTrades.has(id)) };
        if (ownDates.has(day.date)) replaced.set(day.date, record);
        return record;
      });
      return listed(records.filter((day) => !ownDates.has(day.date)));
    },

    /** After the last part: the survivor's own records, and the calendar of them all. */
    finish() {
      const records = listed(survivor.days.map(ownRecord));
      return { records, calendar: fittedTogether({ ...survivor, days }) };
    },
  };
}
