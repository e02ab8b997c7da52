import type { Amount, DayDate, Direction, Trade } from '@/domain/model';
import type { JournalFilter, TradeKey } from '@/domain/review/journalFilter';
import { distinctInstruments } from '@/domain/review/instruments';

import type { Runner } from './runner';

const TRADES_A_PAGE = 50;
const RECENT_TRADES = 100;
const RECENT_INSTRUMENTS = 4;

export interface JournalPage {
  /** Newest first. */
  trades: Trade[];
  /** Each whole day's net, whatever the filter leaves of the day. */
  nets: Record<DayDate, Amount | null>;
  /** Where the next page goes on from; null on the last one. */
  next: TradeKey | null;
}

export async function readJournalPage(
  runner: Runner,
  filter: JournalFilter,
  after: TradeKey | null,
): Promise<JournalPage> {
  const repository = await runner.repository();
  const read = await repository.readJournal(filter, after, TRADES_A_PAGE + 1);
  const trades = read.slice(0, TRADES_A_PAGE);
  const last = read.length > TRADES_A_PAGE ? trades.at(-1) : undefined;
  return {
    trades,
    nets: await repository.readDayNets([...new Set(trades.map((trade) => trade.sessionDate))]),
    next: last ? { sessionDate: last.sessionDate, position: last.position } : null,
  };
}

export const readTrade = async (runner: Runner, id: string): Promise<Trade | null> =>
  (await runner.repository()).readTrade(id);

export interface Habits {
  /** The latest first. */
  instruments: string[];
  lastDirection: Direction | null;
}

export async function readHabits(runner: Runner): Promise<Habits> {
  const latest = await (await runner.repository()).readLatestTrades(RECENT_TRADES);
  return {
    instruments: distinctInstruments(latest).slice(0, RECENT_INSTRUMENTS),
    lastDirection: latest[0]?.direction ?? null,
  };
}
