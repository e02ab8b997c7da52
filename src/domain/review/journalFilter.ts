import type { DayDate, Trade, TradeResult } from '../model';
import { searchWords } from '../searchText';

/** Both ends are included. */
export interface DateRange {
  from: DayDate;
  to: DayDate;
}

/** The start of a range that has none. */
export const BEFORE_EVERY_DATE = '0';

/** A trade matches when it meets every part that is set. */
export interface JournalFilter {
  search: string;
  result: TradeResult | null;
  /** In any case. */
  tag: string | null;
  /** The whole name, as `sameInstrument` compares it. */
  instrument: string | null;
  range: DateRange | null;
}

export const NO_FILTER: JournalFilter = {
  search: '',
  result: null,
  tag: null,
  instrument: null,
  range: null,
};

/** Whether the filter can leave out some of a day's trades. */
export const splitsDays = ({ search, result, tag, instrument }: JournalFilter): boolean =>
  !!(result || tag || instrument) || searchWords(search).length > 0;

export const isFiltered = (filter: JournalFilter): boolean => !!filter.range || splitsDays(filter);

/** The day whose story stands above the trades. In a search it would push the matches out of sight. */
export const storyDateOf = ({ range, search }: JournalFilter): DayDate | null =>
  range && range.from === range.to && !search ? range.from : null;

/** A trade's place in the journal, from which the next page goes on. */
export type TradeKey = Pick<Trade, 'sessionDate' | 'loggedAt' | 'position'>;
