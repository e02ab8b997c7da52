import { type Counter, createSlices, outcomeOf, type ReviewedTrade, type Slice } from './slices';

export const MARKS = ['afterClose', 'notLogged', 'addedLater'] as const;

export type Mark = (typeof MARKS)[number];

/** The trades that were not logged in their session. One can have several marks. */
export interface MarkedTrades extends Record<Mark, Slice> {
  /** How many trades were logged on their own day, even if after its close. */
  logged: number;
}

export function createMarksCounter(): Counter<ReviewedTrade, MarkedTrades> {
  const slices = createSlices<Mark>();
  let logged = 0;
  return {
    add(trade) {
      if (!trade.notLogged && !trade.addedLater) logged++;
      for (const mark of MARKS) if (trade[mark]) slices.add(mark, outcomeOf(trade));
    },
    figures: () => ({
      logged,
      afterClose: slices.of('afterClose'),
      notLogged: slices.of('notLogged'),
      addedLater: slices.of('addedLater'),
    }),
  };
}
