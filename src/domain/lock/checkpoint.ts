import type {
  AppChoice,
  ClockReading,
  DayDate,
  Instant,
  LocalTime,
  Pause,
  SteadyTime,
  TimeOff,
} from '../model';

/** Where things stood after the last command. */
export interface Checkpoint {
  /** The day in force. */
  date: DayDate;
  /** The app's time: the phone's clock, less `clockOffset`. */
  now: Instant;
  /** The phone's zone. Null if an earlier release left none. */
  zone: string | null;
  /** The latest reading of the phone's clocks, and the steady time at that reading. */
  reading: ClockReading | null;
  steady: SteadyTime;
  /** How far the phone's clock is ahead of the app's, while a move of it is being ignored. */
  clockOffset: number;
  /** The sizes of the clock's moves during the day in force, added up. */
  movedToday: number;
  /** Strict mode ignored one, so this day runs on real time even if strict mode ends first. */
  movedInStrict: boolean;
  /** How far the clock's recent moves have left it ahead, and when the last one was. */
  lead: { by: number; at: SteadyTime } | null;
  /** The log could not be read, so its next entries may be older than the last command. */
  missedLog: boolean;
  /** Why the blocker is not running, if it is known not to be. */
  blockerDown: 'stopped' | 'switched_off' | null;
  /** The checklist items ticked so far. */
  ticks: string[];
  pause: Pause | null;
  /** At most one for each cause. */
  timeOff: TimeOff[];
  /** The first visit since the checklist, the last trade or the last answer to the log prompt. */
  unloggedVisit: (AppChoice & { at: Instant; steady: SteadyTime }) | null;
  /** The listed trading apps that are installed. Null until they have been looked for. */
  installedTradingApps: string[] | null;
  /** Trading apps installed since set-up that the trader has not yet been asked about. */
  newApps: AppChoice[];
  lockTest: { packageId: string; endsAt: SteadyTime; wasCovered: boolean } | null;
}

export const firstCheckpoint = (date: DayDate, { now, region }: LocalTime): Checkpoint => ({
  date,
  now,
  zone: region.zone,
  reading: null,
  steady: 0,
  clockOffset: 0,
  movedToday: 0,
  movedInStrict: false,
  lead: null,
  missedLog: false,
  blockerDown: null,
  ticks: [],
  pause: null,
  timeOff: [],
  unloggedVisit: null,
  installedTradingApps: null,
  newApps: [],
  lockTest: null,
});
