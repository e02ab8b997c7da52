import type { TraderType } from './model';

interface TraderTypeWords {
  label: string;
  ideasTitle: string;
  /** Starter rules, in the order offered. */
  ideas: readonly string[];
}

const NEWS = 'I checked today’s news calendar';
const STOP = 'Every entry has a stop before I take it';
const NO_AVERAGING = 'I will not add to a losing trade';
const PLAN = 'I take only the setups in my plan';
const RESTED = 'I am rested and calm enough to trade';

export const TRADER_TYPE_WORDS: Record<TraderType, TraderTypeWords> = {
  prop: {
    label: 'Prop / challenge',
    ideasTitle: 'Ideas for prop traders',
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
    ideasTitle: 'Ideas for your own account',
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
    ideasTitle: 'Ideas for scalpers',
    ideas: [
      'I trade only in my chosen hours',
      'I check the spread before each entry',
      'I will not chase a missed move',
      'I am flat before major news',
      RESTED,
    ],
  },
  swing: {
    label: 'Swing',
    ideasTitle: 'Ideas for swing traders',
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
    ideasTitle: 'Ideas for any trader',
    ideas: [PLAN, STOP, NEWS, NO_AVERAGING, RESTED],
  },
};
