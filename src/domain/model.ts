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
export const DAY_EVENT_KINDS = ['attempt', 'switched_off', 'found_off', 'restarted'] as const;

export type TraderType = (typeof TRADER_TYPES)[number];
export type SessionState = (typeof SESSION_STATES)[number];
export type Direction = (typeof DIRECTIONS)[number];
export type TradeResult = (typeof RESULTS)[number];
export type Verdict = 'broken' | 'neutral' | 'unguarded' | 'clean';
export type CloseReason =
  'loss' | 'loss_limit' | 'max_losses' | 'profit_target' | 'max_trades' | 'manual';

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

export interface Limits {
  maxTradesPerDay: number;
  firstLossEndsDay: boolean;
  lossLimit: Amount | null;
  maxLosses: number | null;
  profitTarget: Amount | null;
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
  /** Taken at the first checklist. From then on the day's date and end are fixed. */
  limitsSnapshot: Limits | null;
  closedAt: Instant | null;
  closeReason: CloseReason | null;
  /** What the blocker saw, in order. The attempts and the verdict are read from these. */
  events: DayEvent[];
  tally: Tally;
  /** Trades as they stood before an edit or a deletion in strict mode. */
  firstLogged: TradeOutcome[];
}

export interface DayEvent {
  at: Instant;
  kind: (typeof DAY_EVENT_KINDS)[number];
  /** The app's name, for an attempt. */
  appLabel: string | null;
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
  loggedAt: Instant;
  instrument: string;
  direction: Direction;
  result: TradeResult;
  pnl: Amount | null;
  note: string | null;
  afterClose: boolean;
  updatedAt: Instant;
  screenshots: Screenshot[];
}

export type TradeOutcome = Pick<Trade, 'id' | 'result' | 'pnl'>;

export interface Reminder {
  id: string;
  time: TimeOfDay;
  /** 1 is Monday and 7 is Sunday. */
  weekdays: number[];
  label: string;
  enabled: boolean;
  notificationIds: string[];
}
