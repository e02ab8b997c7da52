import Big from 'big.js';

import { DEFAULT_LIMITS } from '@/domain/lock/limits';
import type { SetUp } from '@/domain/lock/setUp';
import type { TradeEntry } from '@/domain/lock/trades';
import type { Reminder, TradeResult } from '@/domain/model';
import { toAmount } from '@/domain/money/amount';

import { DEFAULT_APPS, METATRADER, TRADINGVIEW, TRADOVATE } from '../../test/phone/apps';
import type { Dice } from './dice';

const RULES = [
  'I checked today’s news calendar',
  'Every entry has a stop before I take it',
  'I risk no more than 0.5% on a trade',
];

export const SET_UP: SetUp = {
  traderType: 'prop',
  limits: DEFAULT_LIMITS,
  strict: false,
  reset: { resetTime: '00:00', resetZone: null },
  rules: RULES.map((text, index) => ({ id: `sample-rule-${index + 1}`, text, enabled: true })),
  apps: DEFAULT_APPS.filter((app) => [METATRADER, TRADINGVIEW, TRADOVATE].includes(app.packageId)),
};

export const REMINDERS: Reminder[] = [
  { time: '08:30', weekdays: [1, 2, 3, 4, 5], label: 'Morning checklist', enabled: true },
  { time: '16:10', weekdays: [1, 2, 3, 4, 5], label: 'Write up today’s trades', enabled: true },
  { time: '18:00', weekdays: [7], label: 'Review the week', enabled: false },
].map((reminder, index) => ({
  ...reminder,
  id: `sample-reminder-${index + 1}`,
  notificationIds: [],
}));

const INSTRUMENTS = ['NQ', 'NQ', 'NQ', 'NQ', 'ES', 'ES', 'XAUUSD', 'XAUUSD', 'EURUSD', 'CL'];

const CENTS = { win: [4_500, 42_000], loss: [-26_000, -7_000], breakeven: [-600, 200] } as const;

const NOTES = {
  win: [
    'Waited for the retest of the opening range. Out at the first target.',
    'Swept the overnight low and reclaimed it. Textbook.',
    'Pullback to VWAP in a trend. Trailed the stop behind each swing.',
    'Took half off at 1R and let the rest run.',
    'Got out early, and it went another 30 points. The plan was right; I was nervous.',
    'Sat on my hands through the news, then took the second move.',
    'Failed breakout at yesterday’s high. Calm the whole way.',
  ],
  loss: [
    'Entered before the candle closed. The setup never formed.',
    'Good setup, stopped by two ticks. I would take it again.',
    'Chased it after missing the first entry.',
    'Faded a strong trend because it “had to” turn.',
    'Lunchtime chop. Nothing here was in my plan.',
    'Slept badly and it showed. At least the stop stayed put.',
  ],
  breakeven: [
    'Moved the stop to entry too soon.',
    'No follow-through after ten minutes, so I scratched it.',
    'Flattened ahead of the Fed speaker.',
  ],
};

const drawResult = (dice: Dice): TradeResult =>
  dice.chance(0.08) ? 'breakeven' : dice.chance(0.54) ? 'win' : 'loss';

export function drawTrade(dice: Dice, id: string, amountNeeded: boolean): TradeEntry {
  const result = drawResult(dice);
  const [least, most] = CENTS[result];
  const cents = dice.between(least / 25, most / 25) * 25;
  return {
    id,
    result,
    instrument: dice.pick(INSTRUMENTS),
    direction: dice.chance(0.58) ? 'long' : 'short',
    pnl: amountNeeded || dice.chance(0.93) ? toAmount(Big(cents).div(100)) : null,
    note: dice.chance(0.7) ? dice.pick(NOTES[result]) : null,
    at: null,
    tags: [],
  };
}
