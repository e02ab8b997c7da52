import type { DaySession } from '../model';
import { tallyOf } from '../money/tally';
import type { DateRange } from '../review/journalFilter';
import { isListed } from '../review/verdict';
import { damaged } from './problems';
import type { BackupDay } from './records';

/** Days and trades together. A part is read, checked and written in one go. */
const RECORDS_A_PART = 250;

/** Splits the journal into parts of whole days. */
export function planParts(days: readonly DaySession[]): DateRange[] {
  const parts: DateRange[] = [];
  let records = 0;
  for (const { date, tally } of days) {
    const last = parts.at(-1);
    if (last && records < RECORDS_A_PART) {
      last.to = date;
    } else {
      parts.push({ from: date, to: date });
      records = 0;
    }
    records += 1 + tally.trades;
  }
  return parts;
}

function addOnce(seen: Set<string>, key: string, what: string) {
  if (seen.has(key)) throw damaged(`it holds the same ${what} twice`);
  seen.add(key);
}

/** Follows a journal part by part, as it is written or read, for faults that no one part shows. */
export function createJournalAudit() {
  const days: DaySession[] = [];
  const tradeIds = new Set<string>();
  const rowKeys = new Set<string>();
  const screenshotNames = new Set<string>();

  function add({ checklist, trades, importedRows, wrapUp, ...day }: BackupDay) {
    const last = days.at(-1);
    if (last && (day.date <= last.date || day.startsAt < last.endsAt)) {
      throw damaged(`its days are out of order at ${day.date}`);
    }
    days.push({ ...day, tally: tallyOf(trades) });
    for (const { key } of importedRows) addOnce(rowKeys, key, 'imported row');
    for (const { id, screenshots } of trades) {
      addOnce(tradeIds, id, 'trade');
      for (const { fileUri } of screenshots) addOnce(screenshotNames, fileUri, 'screenshot');
    }
  }

  const counts = () => ({
    days: days.filter(isListed).length,
    trades: tradeIds.size,
  });

  return { add, counts, days, screenshotNames };
}
