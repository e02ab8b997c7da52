import type { TradeResult } from '../model';
import { foldForSearch } from '../searchText';
import { tagKey } from '../tags';
import { weekdayOf } from '../time/dates';
import { hoursIn } from '../time/hours';
import { createCurve, type Curve } from './curve';
import { createMarksCounter, type MarkedTrades } from './marks';
import { createMoneyCounter, type MoneyFigures } from './money';
import {
  type Counter,
  createNamedSlices,
  createSlices,
  type NamedSlice,
  outcomeOf,
  type ReviewedTrade,
  type Slice,
} from './slices';

/** The last stands for itself and every later trade of the day. */
const TRADE_NUMBERS = [1, 2, 3, 4];

export interface Insights extends Slice, MoneyFigures {
  curve: Curve;
  /** The day's first trade, its second, its third, and the rest. */
  byNumber: Slice[];
  /** By the result of the trade before, on the same day. */
  afterWin: Slice;
  afterLoss: Slice;
  /** The hours that have a trade, from 0 to 23 in the phone's zone. */
  byHour: (Slice & { key: number })[];
  /** By the trading day's date. 1 is Monday. */
  byWeekday: (Slice & { key: number })[];
  byInstrument: NamedSlice[];
  byTag: NamedSlice[];
  marked: MarkedTrades;
}

const byKey = (a: { key: number }, b: { key: number }) => a.key - b.key;

export function createInsightsCounter(zone: string): Counter<ReviewedTrade, Insights> {
  const [money, curve, marked] = [createMoneyCounter(), createCurve(), createMarksCounter()];
  const numbers = createSlices<number>();
  const hours = createSlices<number>();
  const weekdays = createSlices<number>();
  const following = createSlices<TradeResult>();
  const instruments = createNamedSlices(foldForSearch);
  const tags = createNamedSlices(tagKey);
  const hourAt = hoursIn(zone);
  const counts = { trades: 0, wins: 0 };
  let day = { date: '', weekday: 0, trades: 0, lastResult: null as TradeResult | null };

  return {
    add(trade) {
      const date = trade.sessionDate;
      if (date !== day.date) day = { date, weekday: weekdayOf(date), trades: 0, lastResult: null };
      const outcome = outcomeOf(trade);

      counts.trades++;
      if (outcome.isWin) counts.wins++;
      if (outcome.amount) money.add(outcome.amount);
      curve.add(trade.pnl);
      marked.add(trade);
      numbers.add(Math.min(++day.trades, TRADE_NUMBERS.length), outcome);
      hours.add(hourAt(trade.loggedAt), outcome);
      weekdays.add(day.weekday, outcome);
      instruments.add([trade.instrument], outcome);
      tags.add(trade.tags, outcome);
      if (day.lastResult) following.add(day.lastResult, outcome);
      day.lastResult = trade.result;
    },

    figures: () => ({
      ...counts,
      ...money.figures(),
      curve: curve.figures(),
      byNumber: TRADE_NUMBERS.map(numbers.of),
      afterWin: following.of('win'),
      afterLoss: following.of('loss'),
      byHour: hours.all().sort(byKey),
      byWeekday: weekdays.all().sort(byKey),
      byInstrument: instruments.all(),
      byTag: tags.all(),
      marked: marked.figures(),
    }),
  };
}
