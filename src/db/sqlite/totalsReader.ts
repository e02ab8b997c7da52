import Big from 'big.js';

import type { DayDate } from '@/domain/model';
import { MAX_PLACES, toAmount } from '@/domain/money/amount';
import { type JournalTotals, NO_TOTALS } from '@/domain/review/journalTotals';

import type { TotalsReader } from '../repository';
import type { Connection } from './connection';
import { matchesOf, whereOf } from './tradeMatches';

// SQLite would add amounts as floating point, so it is given whole numbers of their last place.
const UNITS = 10 ** MAX_PLACES;
const inUnits = (column: string) => `CAST(round(${column} * ${UNITS}) AS INTEGER)`;

const sumOf = (days: string) =>
  `SELECT sum(trades) AS trades, sum(wins) AS wins, sum(losses) AS losses,
     CAST(sum(units) AS TEXT) AS units, count(*) AS days, max(date) AS lastDate
   FROM (${days})`;

type Sum = Omit<JournalTotals, 'net'> & { units: string | null; days: number; lastDate: DayDate };

function toTotals(sum: Sum | undefined): JournalTotals {
  if (!sum?.days) return NO_TOTALS;
  const { trades, wins, losses, units } = sum;
  return { trades, wins, losses, net: units === null ? null : toAmount(Big(units).div(UNITS)) };
}

export const totalsReader = ({ query }: Connection): TotalsReader => ({
  async sumDays({ from, to }) {
    const days = `SELECT date, trades, wins, losses, ${inUnits('net')} AS units
      FROM day_sessions WHERE date BETWEEN ? AND ?`;
    return toTotals((await query<Sum>(sumOf(days), [from, to]))[0]);
  },

  async sumMatches(filter, mostDays) {
    const { from, date, conditions } = matchesOf(filter);
    const { where, params } = whereOf(conditions);
    const days = `SELECT ${date} AS date, count(*) AS trades, sum(result = 'win') AS wins,
        sum(result = 'loss') AS losses, sum(${inUnits('pnl')}) AS units
      FROM ${from} WHERE ${where} GROUP BY ${date} ORDER BY ${date} LIMIT ?`;
    const [sum] = await query<Sum>(sumOf(days), [...params, mostDays]);
    return { totals: toTotals(sum), stoppedAt: sum?.days === mostDays ? sum.lastDate : null };
  },
});
