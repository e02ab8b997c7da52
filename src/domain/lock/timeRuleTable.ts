import { counted } from '../counted';
import type { Region, TimeRules, TradingHours } from '../model';
import { describeWeekdays } from '../reminders/words';
import { formatTimeOfDay } from '../time/words';
import { zoneCity } from '../time/zoneNames';
import { isWhollyInside } from './tradingHours';

export const MOST_WINDOWS = 3;
export const PAUSE_LOSSES = { min: 1, max: 5 };
export const PAUSE_MINUTES = { min: 1, max: 240 };
export const PROMPT_MINUTES = { min: 5, max: 120 };

type Key = keyof TimeRules;
type Values = { [K in Key]: NonNullable<TimeRules[K]> };

interface TimeRule<Value> {
  title: string;
  /** Its value in a few words, for a row or a notice. */
  describe(value: Value, region: Region): string;
  /** Its checklist item, given those words. */
  pledge(words: string): string;
  /** No looser in any way. `phoneZone` is the zone of hours that name none. */
  isTighter(next: Value, current: Value, phoneZone: string): boolean;
}

export const describeWindow = ([start, end]: TradingHours['windows'][number], region: Region) =>
  `${formatTimeOfDay(start, region)} to ${formatTimeOfDay(end, region)}`;

/** In the checklist's order. */
export const TIME_RULES: { [K in Key]: TimeRule<Values[K]> } = {
  hours: {
    title: 'Trading hours',
    describe: ({ windows, zone }, region) =>
      windows.map((window) => describeWindow(window, region)).join(' and ') +
      (zone ? `, ${zoneCity(zone)} time` : ''),
    pledge: (hours) => `I trade only from ${hours}`,
    isTighter: isWhollyInside,
  },
  days: {
    title: 'Trading days',
    describe: describeWeekdays,
    pledge: (days) => `I know my trading days: ${days}`,
    isTighter: (next, current) => next.every((day) => current.includes(day)),
  },
  pauseAfter: {
    title: 'Pause after losses',
    describe: ({ losses, minutes }) =>
      `${counted(minutes, 'minute')} after ${losses === 1 ? 'each loss' : `${losses} losses in a row`}`,
    pledge: (pause) => `I step away for ${pause}`,
    isTighter: (next, current) => next.losses <= current.losses && next.minutes >= current.minutes,
  },
  promptAfter: {
    title: 'Log prompt',
    describe: (minutes) => counted(minutes, 'minute'),
    pledge: (minutes) => `I log each trade within ${minutes}`,
    isTighter: (next, current) => next <= current,
  },
};

export const TIME_RULE_KEYS = Object.keys(TIME_RULES) as Key[];

type Chosen = { [K in Key]: Values[K] | null };

/** Null when the rule is off. */
export function describeTimeRule<K extends Key>(key: K, rules: Chosen, region: Region) {
  const value: Values[K] | null = rules[key];
  return value === null ? null : TIME_RULES[key].describe(value, region);
}

export function tightensTimeRule<K extends Key>(
  key: K,
  next: Chosen,
  current: Chosen,
  phoneZone: string,
) {
  const [after, before]: (Values[K] | null)[] = [next[key], current[key]];
  return !!after && (!before || TIME_RULES[key].isTighter(after, before, phoneZone));
}
