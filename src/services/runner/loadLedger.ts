import type { Repository, Stored } from '@/db/repository';
import { type BlockerNews, catchUpCalendar } from '@/domain/lock/catchUp';
import type { Calendar } from '@/domain/lock/ledger';
import type { DayDate, LocalTime } from '@/domain/model';
import { byDate } from '@/domain/time/dates';

export interface Loaded {
  stored: Stored;
  /** With the blocker's log imported and the day rolled, not yet saved. */
  current: Stored;
}

async function including(repository: Repository, calendar: Calendar, date: DayDate | undefined) {
  if (!date || calendar.days.some((day) => day.date === date)) return calendar;
  const days = await repository.readDays({ from: date, to: date });
  return { ...calendar, days: [...calendar.days, ...days].sort(byDate) };
}

/** Reads only what a command can touch, so its cost does not grow with the journal. */
export async function loadLedger(
  repository: Repository,
  news: BlockerNews | null,
  localTime: LocalTime,
  tradeId?: string,
): Promise<Loaded> {
  const [storedCursor, trade] = await Promise.all([
    repository.readLogCursor(),
    tradeId ? repository.readTrade(tradeId) : null,
  ]);
  const entries = news?.entries.filter((entry) => entry.number > storedCursor) ?? [];
  const logCursor = entries.at(-1)?.number ?? storedCursor;

  const instants = [localTime.now, ...entries.map((entry) => entry.wall)];
  const around = await repository.readCalendar(Math.min(...instants), Math.max(...instants));
  if (!around) {
    return {
      stored: { ledger: null, logCursor: storedCursor },
      current: { ledger: null, logCursor },
    };
  }

  const tradeDate = trade?.sessionDate;
  const calendar = await including(repository, around, tradeDate);
  const caughtUp = catchUpCalendar(calendar, news && { ...news, entries }, localTime);

  const sessionDate = caughtUp.checkpoint.date;
  const dates = [...new Set([sessionDate, tradeDate ?? sessionDate])];
  const [items, ...trades] = await Promise.all([
    repository.readChecklist(sessionDate),
    ...dates.map((date) => repository.readTradesOn(date)),
  ]);
  const records = { submitted: { sessionDate, items }, trades: trades.flat() };
  return {
    stored: { ledger: { ...calendar, ...records }, logCursor: storedCursor },
    current: { ledger: { ...caughtUp, ...records }, logCursor },
  };
}
