/**
 * What the trader can do now. A paused day is stored as open, and a day off as before its
 * checklist.
 */
export type AccessKind = 'checklist' | 'open' | 'paused' | 'day_off' | 'closed';

export type Action = 'checklist' | 'logTrade' | 'endDay' | 'takeBreak';

export interface Terms {
  /** The protected apps are covered. */
  covered: boolean;
  /** Opening one is an attempt. */
  countsAttempts: boolean;
  /** The limits are checked, and a trade counts towards them. */
  inSession: boolean;
  /** Changes to the rules wait for the next day, the tighter ones too. */
  defersChanges: boolean;
  /**
   * Set if apps cannot be removed, nor all data deleted, nor a backup restored. It ends a sentence
   * that says so.
   */
  holding: string | null;
  /** Why each action is refused, or null if it is allowed. */
  refuses: Record<Action, string | null>;
}

const ALREADY_DONE = 'Today’s checklist is already done.';
const NO_SESSION = {
  endDay: 'Only an open session can be ended.',
  takeBreak: 'Only an open session can be paused.',
};

/** The one statement of what each state allows. Screens, commands and the snapshot all read it. */
export const ACCESS_TABLE: Record<AccessKind, Terms> = {
  checklist: {
    covered: true,
    countsAttempts: true,
    inSession: false,
    defersChanges: false,
    holding: null,
    refuses: {
      ...NO_SESSION,
      checklist: null,
      logTrade: 'Complete today’s checklist before you log a trade.',
    },
  },
  open: {
    covered: false,
    countsAttempts: false,
    inSession: true,
    defersChanges: false,
    holding: null,
    refuses: { checklist: ALREADY_DONE, logTrade: null, endDay: null, takeBreak: null },
  },
  paused: {
    covered: true,
    countsAttempts: false,
    inSession: true,
    defersChanges: false,
    holding: 'during a pause',
    refuses: { checklist: ALREADY_DONE, logTrade: null, endDay: null, takeBreak: null },
  },
  day_off: {
    covered: true,
    countsAttempts: false,
    inSession: false,
    defersChanges: true,
    holding: 'on a day off',
    refuses: { ...NO_SESSION, checklist: 'Today is a day off.', logTrade: null },
  },
  closed: {
    covered: true,
    countsAttempts: true,
    inSession: false,
    defersChanges: true,
    holding: 'while your session is closed',
    refuses: {
      ...NO_SESSION,
      checklist: 'Your session is closed until the next day.',
      logTrade: null,
    },
  },
};
