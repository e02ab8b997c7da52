import type { Region } from './region';

export type { Region };

/** Milliseconds since the epoch, by the phone's clock. */
export type Instant = number;
/** Milliseconds of real time, on a scale that setting the clock does not move. */
export type SteadyTime = number;
/** A trading day's date, as YYYY-MM-DD. */
export type DayDate = string;
/** HH:MM, on a 24-hour clock. */
export type TimeOfDay = string;
/** An exact decimal in plain notation, such as "-85.5". */
export type Amount = string;

export const TRADER_TYPES = ['prop', 'personal', 'scalper', 'swing', 'other'] as const;
export const SESSION_STATES = ['pre_checklist', 'open', 'closed'] as const;
export const DIRECTIONS = ['long', 'short'] as const;
export const RESULTS = ['win', 'loss', 'breakeven'] as const;
export const PAUSE_CAUSES = ['losses', 'break'] as const;
export const TIME_OFF_CAUSES = ['time_off', 'weekly_loss'] as const;
export const DAY_EVENT_KINDS = [
  // A protected app was opened: while locked, while usable, or under a cover that does not count.
  'attempt',
  'visit',
  'covered',
  // "Nothing new", to the log prompt.
  'answered',
  ...PAUSE_CAUSES,
  'day_off',
  'clock_moved',
  'switched_off',
  'found_off',
  'outage',
  'outage_while_closed',
  // An outage while closed, from a release that did not measure them.
  'restarted',
] as const;

export type TraderType = (typeof TRADER_TYPES)[number];
export type SessionState = (typeof SESSION_STATES)[number];
export type Direction = (typeof DIRECTIONS)[number];
export type TradeResult = (typeof RESULTS)[number];
export type Verdict = 'broken' | 'neutral' | 'unguarded' | 'clean';
export type LimitReason =
  | 'loss'
  | 'loss_limit'
  | 'weekly_loss'
  | 'give_back'
  | 'max_losses'
  | 'profit_target'
  | 'max_trades';
/** `precaution` closes a day that may have been locked, when the record of that was lost. */
export type CloseReason = LimitReason | 'manual' | 'precaution';

/** The phone's three clocks, read together. */
export interface ClockReading {
  wall: Instant;
  /** Milliseconds since the phone started, sleep included. */
  elapsed: number;
  boot: number;
}

/** When and where a command runs. */
export interface LocalTime {
  now: Instant;
  region: Region;
}

/** From `startsAt` until just before `endsAt`. */
export interface Span {
  startsAt: Instant;
  endsAt: Instant;
}

/** The limits that close the day. Each needs an entry in `lock/limitTable.ts`. */
export interface ClosingLimits {
  maxTradesPerDay: number;
  firstLossEndsDay: boolean;
  lossLimit: Amount | null;
  weeklyLoss: Amount | null;
  giveBack: Amount | null;
  maxLosses: number | null;
  profitTarget: Amount | null;
}

export interface TradingHours {
  /** One whose end is not after its start runs past midnight. */
  windows: [start: TimeOfDay, end: TimeOfDay][];
  /** Null follows the phone's zone. */
  zone: string | null;
}

/** The rules that go by time. Each needs an entry in `lock/timeRuleTable.ts`. Null is off. */
export interface TimeRules {
  hours: TradingHours | null;
  /** The trading days: 1 is Monday and 7 is Sunday. */
  days: number[] | null;
  pauseAfter: { losses: number; minutes: number } | null;
  /** The log prompt, in minutes. */
  promptAfter: number | null;
}

export type Limits = ClosingLimits & TimeRules;

/** A pause after losses, or a break. Trading hours need no record. */
export interface Pause {
  cause: (typeof PAUSE_CAUSES)[number];
  /** It ends with this day. */
  date: DayDate;
  startedAt: SteadyTime;
  endsAt: SteadyTime;
}

export interface TimeOff {
  cause: (typeof TIME_OFF_CAUSES)[number];
  /** The date on which trading resumes. */
  until: DayDate;
  endsAt: SteadyTime;
  /** The weekly loss limit that started it. */
  limit: Amount | null;
  /** The corrected week no longer meets that limit, so it ends at the next reset. */
  isLifted: boolean;
}

export interface ResetSetting {
  resetTime: TimeOfDay;
  /** Null follows the phone's zone. */
  resetZone: string | null;
}

export interface Profile extends ResetSetting {
  id: string;
  traderType: TraderType;
  limits: Limits;
  strict: boolean;
  /** Set once strict mode is switched off; it holds until then. */
  strictEndsAt: SteadyTime | null;
  /** The account's currency, such as "USD". */
  currency: string | null;
  createdAt: Instant;
}

/** Limits that were saved too late for the day in force. */
export interface PendingSettings {
  limits: Limits;
  effectiveDate: DayDate;
}

export interface Rule {
  id: string;
  text: string;
  enabled: boolean;
  sortOrder: number;
  createdAt: Instant;
}

export interface ProtectedApp {
  packageId: string;
  label: string;
  addedAt: Instant;
  /** When the service last saw the trader open it. */
  lastSeenAt: Instant | null;
  /** Set when it is unticked in strict mode; it stays protected until then. */
  leavesAt: SteadyTime | null;
}

export type AppChoice = Pick<ProtectedApp, 'packageId' | 'label'>;

export interface Tally {
  trades: number;
  wins: number;
  losses: number;
  breakevens: number;
  /** Null when no trade has an amount. */
  net: Amount | null;
  /** The wins and the losses that have an amount, and their sums. */
  pricedWins: number;
  pricedLosses: number;
  won: Amount | null;
  lost: Amount | null;
}

export interface DaySession extends Span {
  date: DayDate;
  state: SessionState;
  checklistCompletedAt: Instant | null;
  /**
   * Taken at the first checklist, or as a strict day or a day off begins. From then on the day is
   * fixed: its date and end stay, and its limits can only tighten.
   */
  limitsSnapshot: Limits | null;
  /** The phone's zone when the day's trading hours were fixed. */
  hoursZone: string | null;
  closedAt: Instant | null;
  closeReason: CloseReason | null;
  /** Every app that was protected while the day was closed. */
  closedApps: AppChoice[];
  /** What happened, in order. The attempts and the verdict are read from these. */
  events: DayEvent[];
  tally: Tally;
  /** Trades as they stood before an edit or a deletion in strict mode. */
  firstLogged: FirstLogged[];
}

export interface DayEvent {
  at: Instant;
  kind: (typeof DAY_EVENT_KINDS)[number];
  /** The app's name, if one was opened. */
  appLabel: string | null;
  /** In milliseconds: a pause, an outage, or a move of the clock, which is negative if back. */
  length?: number;
  /** On a day with hundreds of events, how many of its kind this one stands for. */
  count?: number;
}

export interface ChecklistItem {
  label: string;
  ruleId: string | null;
  checked: boolean;
}

export interface Checklist {
  sessionDate: DayDate;
  items: ChecklistItem[];
}

export interface Screenshot {
  id: string;
  tradeId: string;
  /** A file name in the app's screenshot folder, whose own path differs between phones. */
  fileUri: string;
  createdAt: Instant;
}

export interface Trade {
  id: string;
  sessionDate: DayDate;
  /** Order of saving within its day; the clock cannot be trusted for that. */
  position: number;
  /** When it happened: as it was saved, unless the trader or a broker's file says otherwise. */
  loggedAt: Instant;
  /** Known only from a broker's file. */
  openedAt: Instant | null;
  instrument: string;
  direction: Direction;
  result: TradeResult;
  pnl: Amount | null;
  note: string | null;
  tags: string[];
  afterClose: boolean;
  /** The trader put it on a day that was already over. */
  addedLater: boolean;
  /** Only a broker's file told of it, on a day that had a checklist. */
  notLogged: boolean;
  updatedAt: Instant;
  screenshots: Screenshot[];
}

export type TradeOutcome = Pick<Trade, 'id' | 'result' | 'pnl'>;

/** Releases before 1.1 kept no position, and no trade from after the close. */
export type FirstLogged = TradeOutcome & Partial<Pick<Trade, 'position' | 'afterClose'>>;

export interface Reminder {
  id: string;
  time: TimeOfDay;
  /** 1 is Monday and 7 is Sunday. */
  weekdays: number[];
  label: string;
  enabled: boolean;
  notificationIds: string[];
}
