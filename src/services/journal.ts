import type { Amount, DayDate, Direction, Trade } from '@/domain/model';
import { sumAmounts } from '@/domain/money/amount';
import { distinctInstruments } from '@/domain/review/instruments';
import {
  BEFORE_EVERY_DATE,
  type JournalFilter,
  splitsDays,
  type TradeKey,
} from '@/domain/review/journalFilter';
import { addTotals, type JournalTotals, NO_TOTALS } from '@/domain/review/journalTotals';
import { distinctTags } from '@/domain/tags';
import { addDays } from '@/domain/time/dates';

import type { Runner } from './runner';

const TRADES_A_PAGE = 50;
/** The database answers one query at a time, so a command may have to wait for this many. */
const DAYS_A_SUM = 100;
const RECENT_TRADES = 100;
const RECENT_INSTRUMENTS = 4;
const RECENT_TAGS = 5;

export interface JournalPage {
  /** Newest first. */
  trades: Trade[];
  /** For each day that starts on this page, the net of its matches. */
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
  const trades = await repository.readJournal(filter, after, TRADES_A_PAGE + 1);
  const [following] = trades.splice(TRADES_A_PAGE);
  const nets: JournalPage['nets'] = {};
  for (const { sessionDate: date, pnl } of trades) {
    if (date !== after?.sessionDate) nets[date] = sumAmounts([nets[date] ?? null, pnl]);
  }
  const last = trades.at(-1);
  if (!last || !following) return { trades, nets, next: null };

  const { sessionDate, loggedAt, position } = last;
  if (following.sessionDate in nets) {
    const range = { from: sessionDate, to: sessionDate };
    nets[sessionDate] = (await repository.sumMatches({ ...filter, range }, 1)).totals.net;
  }
  return { trades, nets, next: { sessionDate, loggedAt, position } };
}

/** Leaves out the days after `today`. An abort stops the sum, with an error. */
export async function readJournalTotals(
  runner: Runner,
  filter: JournalFilter,
  today: DayDate,
  signal?: AbortSignal,
): Promise<JournalTotals> {
  const repository = await runner.repository();
  const { from = BEFORE_EVERY_DATE, to = today } = filter.range ?? {};
  let range = { from, to: to < today ? to : today };
  if (!splitsDays(filter)) return repository.sumDays(range);

  let sum = NO_TOTALS;
  while (!signal?.aborted) {
    const { totals, stoppedAt } = await repository.sumMatches({ ...filter, range }, DAYS_A_SUM);
    sum = addTotals(sum, totals);
    if (!stoppedAt) return sum;
    range = { ...range, from: addDays(stoppedAt, 1) };
  }
  throw new Error('The totals are no longer wanted.');
}

export const readTrade = async (runner: Runner, id: string): Promise<Trade | null> =>
  (await runner.repository()).readTrade(id);

/** As `readTrade`, but it also finds one that waits to be saved. */
export const readTradeInForce = async (runner: Runner, id: string): Promise<Trade | null> =>
  runner.unsaved()?.ledger.trades.find((trade) => trade.id === id) ?? readTrade(runner, id);

export const readTradesOn = async (runner: Runner, dates: DayDate[]): Promise<Trade[]> =>
  (await Promise.all(dates.map((await runner.repository()).readTradesOn))).flat();

/** What a new trade's form starts from. The latest come first. */
export interface Habits {
  instruments: string[];
  tags: string[];
  lastDirection: Direction | null;
}

export const NO_HABITS: Habits = { instruments: [], tags: [], lastDirection: null };

export async function readHabits(runner: Runner, today: DayDate): Promise<Habits> {
  const latest = await (await runner.repository()).readLatestTrades(today, RECENT_TRADES);
  return {
    instruments: distinctInstruments(latest).slice(0, RECENT_INSTRUMENTS),
    tags: distinctTags([...new Set(latest.flatMap(({ tags }) => tags))]).slice(0, RECENT_TAGS),
    lastDirection: latest[0]?.direction ?? null,
  };
}
