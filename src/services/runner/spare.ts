import type { Stored } from '@/db/repository';
import type { Blocker } from '@/device/blocker/blocker';
import type { Ledger } from '@/domain/lock/ledger';
import type { DayDate } from '@/domain/model';
import { byDate } from '@/domain/time/dates';

/**
 * A copy, outside the database, of the settings, the day in force and whatever else the database
 * may lack. It carries a lock and its trade over a failed write, a kill or a damaged file.
 */
export interface Spare {
  /** The database has it all once its own revision is this one. */
  revision: number;
  logCursor: number;
  /** Only the days that may have changed. */
  ledger: Ledger;
  /** The days whose trades `ledger` holds, in whole. */
  tradeDates: DayDate[];
  droppedDates: DayDate[];
}

const notIn = <T>(others: readonly T[], records: readonly T[]) => {
  const known = new Set(others);
  return records.filter((record) => !known.has(record));
};

export function spareOf(before: Stored, { ledger, revision, logCursor }: Stored): Spare | null {
  if (!ledger) return null;
  const { days = [], trades = [] } = before.ledger ?? {};
  const changedTrades = [...notIn(trades, ledger.trades), ...notIn(ledger.trades, trades)];
  const tradeDates = new Set([
    ledger.checkpoint.date,
    ...changedTrades.map((trade) => trade.sessionDate),
  ]);
  const unchanged = new Set(days);
  return {
    revision,
    logCursor,
    ledger: {
      ...ledger,
      days: ledger.days.filter((day) => !unchanged.has(day) || tradeDates.has(day.date)),
      trades: ledger.trades.filter((trade) => tradeDates.has(trade.sessionDate)),
    },
    tradeDates: [...tradeDates],
    droppedDates: notIn(
      ledger.days.map((day) => day.date),
      days.map((day) => day.date),
    ),
  };
}

export function daysWithSpare(
  stored: Ledger['days'],
  { ledger, droppedDates }: Spare,
): Ledger['days'] {
  const replaced = new Set([...droppedDates, ...ledger.days.map((day) => day.date)]);
  return [...stored.filter((day) => !replaced.has(day.date)), ...ledger.days].sort(byDate);
}

export const tradesWithSpare = (
  stored: Ledger['trades'],
  { ledger, tradeDates }: Spare,
): Ledger['trades'] => [
  ...stored.filter((trade) => !tradeDates.includes(trade.sessionDate)),
  ...ledger.trades,
];

export async function readSpare(blocker: Blocker): Promise<Spare | null> {
  const text = await blocker.readSpare();
  try {
    return text === null ? null : (JSON.parse(text) as Spare);
  } catch {
    return null;
  }
}
