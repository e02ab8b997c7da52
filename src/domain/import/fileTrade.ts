import Big from 'big.js';

import type { Amount, DayDate, Direction, Instant, TradeResult } from '../model';
import { MAX_PLACES, signOf, sumAmounts, toAmount } from '../money/amount';
import { AMOUNT_CEILING } from '../money/parseAmount';
import { Refusal } from '../refusal';

/** What must be kept of a row, since a later file may change it or add another to its trade. */
export interface KeyedRow {
  /** The same in every file that holds the row, and in no two rows of one file. */
  key: string;
  /** Not rounded. Null only where the file states a result with no amount. */
  net: Amount | null;
  /** Already taken from `net`. Null if the file gives none. */
  costs: Amount | null;
  openedAt: Instant | null;
  closedAt: Instant;
}

export interface TradeFigures extends Pick<KeyedRow, 'costs' | 'openedAt' | 'closedAt'> {
  rows: KeyedRow[];
  pnl: Amount | null;
  result: TradeResult;
}

export interface TradeDetails {
  account: string | null;
  /** A code, or a sign such as "$" or "zł" where the file has only that. */
  currency: string | null;
  instrument: string;
  direction: Direction;
  /** False if the file gives only the date of the close, whose hour is then a guess. */
  hasTimeOfDay: boolean;
  note: string | null;
  tags: string[];
  /** Only Dawnlatch's own export states the day and the three marks. */
  tradingDay: DayDate | null;
  afterClose: boolean;
  addedLater: boolean;
  notLogged: boolean;
}

export type FileTrade = TradeDetails & TradeFigures;

const TOO_FINE = new RegExp(`\\.\\d{${MAX_PLACES + 1}}`);

function roundedSum(amounts: (Amount | null)[]): Amount | null {
  // Most trades are one row in cents, which needs no arithmetic.
  const sum = amounts.length === 1 ? (amounts[0] ?? null) : sumAmounts(amounts);
  return sum && TOO_FINE.test(sum) ? toAmount(Big(sum).round(MAX_PLACES, Big.roundHalfUp)) : sum;
}

const RESULT_BY_SIGN = { [-1]: 'loss', 0: 'breakeven', 1: 'win' } as const;

/** Makes a trade of one row or more, which may have come from several files. */
export function tradeOf(rows: KeyedRow[], statedResult: TradeResult | null = null): TradeFigures {
  const pnl = roundedSum(rows.map(({ net }) => net));
  if (Math.abs(Number(pnl)) >= AMOUNT_CEILING) {
    throw new Refusal('A trade in this file comes to ten billion or more. Check its amounts.');
  }
  const openedAt = rows.reduce((first, row) => Math.min(first, row.openedAt ?? first), Infinity);
  return {
    rows,
    pnl,
    result: statedResult ?? RESULT_BY_SIGN[signOf(pnl ?? '0')],
    costs: roundedSum(rows.map(({ costs }) => costs)),
    openedAt: openedAt === Infinity ? null : openedAt,
    closedAt: rows.reduce((last, row) => Math.max(last, row.closedAt), -Infinity),
  };
}
