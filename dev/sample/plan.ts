import { COUNT_RANGE } from '@/domain/forms/limitsForm';
import { DEFAULT_LIMITS } from '@/domain/lock/limits';
import type { DayDate, Limits, TimeRules } from '@/domain/model';
import { addDays, calendarDate } from '@/domain/time/dates';

import type { Dice } from './dice';

/** The last days are all clean, so that there is a streak to keep. */
const LIVE_STREAK = 11;
const DAYS_A_PHASE = 30;
const MARKET_HOLIDAY = /(12-25|01-01)$/;
/** "First loss ends the day" allows about this many trades a day, and no more. */
const FIRST_LOSS_PACE = 2;

const MISHAPS = [
  'attempts',
  'stalled',
  'switchedOff',
  'early',
  'attempts',
  'restarted',
  'peek',
] as const;

export type Mishap = (typeof MISHAPS)[number];

export interface DayPlan {
  date: DayDate;
  limits: Limits;
  /** How many trades the journal should hold by the end of the day. */
  tradesBy: number;
  mishap: Mishap | null;
  isLast: boolean;
}

function challengeLimits(pace: number): Limits {
  const scale = Math.max(1, pace / FIRST_LOSS_PACE);
  const count = (usual: number) => Math.min(COUNT_RANGE.max, Math.round(usual * scale));
  return {
    ...DEFAULT_LIMITS,
    firstLossEndsDay: false,
    maxTradesPerDay: count(4),
    maxLosses: count(2),
    lossLimit: String(350 * Math.round(scale)),
    profitTarget: String(600 * Math.round(scale)),
  };
}

const CHALLENGE_TIME_RULES: TimeRules = {
  hours: { windows: [['09:15', '16:30']], zone: null },
  days: [1, 2, 3, 4, 5],
  pauseAfter: { losses: 1, minutes: 15 },
  promptAfter: 20,
};

/** The weekdays that the trader turned up, among the `days` before `today`. */
export function planDays(dice: Dice, today: DayDate, days: number, trades: number): DayPlan[] {
  const dates = Array.from({ length: days }, (_, index) => addDays(today, index - days))
    .filter((date) => calendarDate(date).isoWeekday() <= 5 && !MARKET_HOLIDAY.test(date))
    .filter((_, index, all) => all.length - index <= LIVE_STREAK || dice.chance(0.95));
  if (!dates.length) throw new RangeError('The sample needs at least one weekday.');

  const mishaps = new Map<number, Mishap>();
  for (let back = LIVE_STREAK; back < dates.length; back += dice.pick([3, 5, 8, 13, 21])) {
    mishaps.set(back, MISHAPS[mishaps.size % MISHAPS.length]);
  }

  const pace = trades / dates.length;
  return dates.map((date, index) => {
    const back = dates.length - 1 - index;
    const isCautious = pace <= FIRST_LOSS_PACE && Math.floor(back / DAYS_A_PHASE) % 2 === 0;
    const onPace = Math.round(pace * (index + 1) + (pace * dice.between(-3, 3)) / 10);
    // None on the last day, or a today at the weekend would be a day off.
    const timeRules = back > 0 && CHALLENGE_TIME_RULES;
    return {
      date,
      limits: isCautious ? DEFAULT_LIMITS : { ...challengeLimits(pace), ...timeRules },
      tradesBy: back === 0 ? trades : onPace,
      mishap: mishaps.get(back) ?? null,
      isLast: back === 0,
    };
  });
}
