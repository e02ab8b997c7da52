import type { DayDate, Trade, TradeResult } from '../model';

/** Both ends are included. */
export interface DateRange {
  from: DayDate;
  to: DayDate;
}

export interface JournalFilter {
  search: string;
  result: TradeResult | null;
  range: DateRange | null;
}

export const NO_FILTER: JournalFilter = { search: '', result: null, range: null };

/** The day whose story stands above the trades. In a search it would push the matches out of sight. */
export const storyDateOf = ({ range, search }: JournalFilter): DayDate | null =>
  range && range.from === range.to && !search ? range.from : null;

/** A trade's place in the journal, from which the next page goes on. */
export type TradeKey = Pick<Trade, 'sessionDate' | 'position'>;
