import type { TraderType } from './model';

interface TraderTypeWords {
  label: string;
  /** Follows "for", in a heading. */
  audience: string;
  /** Starter rules, in the order offered. */
  ideas: readonly string[];
}

/** Dawnlatch can hold a trader to this one, so it leads to the trading hours. */
export const HOURS_IDEA = 'I trade only in my chosen hours';

const NEWS = 'I checked today’s news calendar';
const STOP = 'Every entry has a stop before I take it';
const NO_AVERAGING = 'I will not add to a losing trade';
const PLAN = 'I take only the setups in my plan';
const RESTED = 'I am rested and calm enough to trade';

export const TRADER_TYPE_WORDS: Record<TraderType, TraderTypeWords> = {
  prop: {
    label: 'Prop / challenge',
    audience: 'prop traders',
    ideas: [
      NEWS,
      STOP,
      'I risk no more than 0.5% on a trade',
      'I know my distance to the daily limit',
      NO_AVERAGING,
    ],
  },
  personal: {
    label: 'Personal',
    audience: 'your own account',
    ideas: [
      'I risk no more than 1% on a trade',
      'I trade only money I can afford to lose',
      'I will not deposit to win back a loss',
      STOP,
      PLAN,
    ],
  },
  scalper: {
    label: 'Scalper',
    audience: 'scalpers',
    ideas: [
      HOURS_IDEA,
      'I check the spread before each entry',
      'I will not chase a missed move',
      'I am flat before major news',
      RESTED,
    ],
  },
  swing: {
    label: 'Swing',
    audience: 'swing traders',
    ideas: [
      'Every open position has a stop',
      'I wait for the candle to close',
      'I size for an overnight gap',
      'I checked this week’s earnings and news',
      'I will not move a stop further away',
    ],
  },
  other: {
    label: 'Other',
    audience: 'any trader',
    ideas: [PLAN, STOP, NEWS, NO_AVERAGING, RESTED],
  },
};
