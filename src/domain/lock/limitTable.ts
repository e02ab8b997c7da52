import type { BigSource } from 'big.js';

import type { CloseReason, ClosingLimits, LimitReason } from '../model';
import type { LimitUsage } from './limitUsage';

export interface CloseWords {
  /** Followed by the time, on Home and the overlay. */
  ended: string;
  /** In History. */
  summary: string;
}

/** A limit closes the day once `measure` reaches its value. A switch that is on has the value 1. */
export interface Limit extends CloseWords {
  key: keyof ClosingLimits;
  reason: LimitReason;
  unit: 'switch' | 'count' | 'money';
  /** Cannot be turned off, and leads the checklist. */
  required?: true;
  /** May be typed with a minus, as a loss is. */
  negative?: true;
  title: string;
  hint: string;
  measure(usage: LimitUsage): BigSource;
  /** Its checklist item. */
  pledge(value: string): string;
  /** Above the button of a save that would lock. */
  warning: string;
}

/** When several are met at once, the first one here gives the reason. */
const ENTRIES: Record<keyof ClosingLimits, Omit<Limit, 'key'>> = {
  firstLossEndsDay: {
    reason: 'loss',
    unit: 'switch',
    title: 'First loss ends the day',
    hint: 'One logged loss locks your apps',
    measure: ({ losses }) => losses,
    pledge: () => 'I accept the first loss ends the day',
    warning: 'This loss ends your day.',
    ended: 'Your first loss ended the day',
    summary: 'Closed by first loss',
  },
  lossLimit: {
    reason: 'loss_limit',
    unit: 'money',
    negative: true,
    title: 'Daily loss limit',
    hint: 'Locks when the day is down this much',
    measure: ({ lowestNet }) => lowestNet.neg(),
    pledge: (amount) => `I know my daily loss limit: ${amount}`,
    warning: 'This reaches your daily loss limit.',
    ended: 'You reached your daily loss limit',
    summary: 'Closed at loss limit',
  },
  weeklyLoss: {
    reason: 'weekly_loss',
    unit: 'money',
    negative: true,
    title: 'Weekly loss limit',
    hint: 'Locks until Monday when the week is down this much',
    measure: ({ weekNet }) => weekNet.neg(),
    pledge: (amount) => `I know my weekly loss limit: ${amount}`,
    warning: 'This reaches your weekly loss limit.',
    ended: 'You reached your weekly loss limit',
    summary: 'Closed at weekly limit',
  },
  giveBack: {
    reason: 'give_back',
    unit: 'money',
    negative: true,
    title: 'Give-back limit',
    hint: 'Locks when a winning day falls this far from its peak',
    measure: ({ givenBack }) => givenBack ?? 0,
    pledge: (amount) => `I stop if I give back ${amount} from my peak`,
    warning: 'This reaches your give-back limit.',
    ended: 'You reached your give-back limit',
    summary: 'Closed at give-back limit',
  },
  maxLosses: {
    reason: 'max_losses',
    unit: 'count',
    title: 'Max losses per day',
    hint: 'Locks after this many losing trades',
    measure: ({ losses }) => losses,
    pledge: (count) => `I know my max losses: ${count}`,
    warning: 'This is your last allowed loss.',
    ended: 'You reached your max losses',
    summary: 'Closed at max losses',
  },
  profitTarget: {
    reason: 'profit_target',
    unit: 'money',
    title: 'Profit target',
    hint: 'Locks when the day is up this much',
    measure: ({ highestNet }) => highestNet,
    pledge: (amount) => `I stop at my profit target: ${amount}`,
    warning: 'This reaches your profit target.',
    ended: 'You reached your profit target',
    summary: 'Closed at profit target',
  },
  maxTradesPerDay: {
    reason: 'max_trades',
    unit: 'count',
    required: true,
    title: 'Max trades per day',
    hint: 'Locks after this many trades',
    measure: ({ trades }) => trades,
    pledge: (count) => `I know my max trades: ${count}`,
    warning: 'This is your last trade today.',
    ended: 'You reached your max trades',
    summary: 'Closed at max trades',
  },
};

export const limitOf = (key: keyof ClosingLimits): Limit => ({ key, ...ENTRIES[key] });

export const LIMIT_TABLE: readonly Limit[] = (Object.keys(ENTRIES) as (keyof ClosingLimits)[]).map(
  limitOf,
);

/** As the checklist and the screens list them. */
export const LISTED_LIMITS: readonly Limit[] = [
  ...LIMIT_TABLE.filter((limit) => limit.required),
  ...LIMIT_TABLE.filter((limit) => !limit.required),
];

const WITHOUT_A_LIMIT: Record<Exclude<CloseReason, LimitReason>, CloseWords> = {
  manual: { ended: 'You ended your day', summary: 'Ended by you' },
  precaution: {
    ended: 'A lock may have been lost, so Dawnlatch closed the day',
    summary: 'Closed to be safe',
  },
};

const CLOSE_WORDS = {
  ...(Object.fromEntries<CloseWords>(LIMIT_TABLE.map((limit) => [limit.reason, limit])) as Record<
    LimitReason,
    CloseWords
  >),
  ...WITHOUT_A_LIMIT,
};

export const CLOSE_REASONS = Object.keys(CLOSE_WORDS) as CloseReason[];

export const closeWords = (reason: CloseReason): CloseWords => CLOSE_WORDS[reason];
