// The oracle is docs/lock-rules.md written a second time. It imports nothing from src/.
// The app works out afterwards what happened while it was shut. The oracle lives through it.
import { HOUR } from './calendar';

export const createModel = (clock: number, zone: string) => ({
  /** The phone as it is, whether or not anything of Dawnlatch's is running. */
  phone: { clock, zone, uptime: HOUR, boot: 0, service: 'running', installed: [] },
  /** The phone as the app or the service last saw it. */
  seen: { clock, zone, uptime: HOUR, boot: 0 },
  /** Real time, as far as the phone's clocks have let it be known. */
  real: 0,
  /** The time that the rules go by: the clock, less any move that they ignore. */
  now: clock,
  /** Every trade ever saved, deleted ones too, so that a step can name the nth. */
  trades: [],
  /** Null before set-up. */
  user: null,
});

export const newUser = () => ({
  /** As last saved. A day that is fixed has its own. */
  limits: {
    maxTrades: 3,
    firstLoss: true,
    lossLimit: null,
    weeklyLoss: null,
    giveBack: null,
    maxLosses: null,
    profitTarget: null,
    hours: null,
    days: null,
    pauseAfter: null,
    promptAfter: null,
  },
  resetTime: '00:00',
  resetZone: null,
  ownRules: 0,
  /** In order of date. */
  days: [],
  today: null,
  /** Each protected app, and until when. This and the other ends here are in real time. */
  apps: new Map(),
  /** Trading apps installed since Dawnlatch was last opened. */
  newApps: [],
  /** Those that a closed day has brought back since then. */
  returnedApps: new Set(),
  strictUntil: -Infinity,
  pause: null,
  timeOffUntil: -Infinity,
  /** The time off that the weekly limit started. */
  weekOff: null,
  promptTimerFrom: null,
  /** The net of the clock's moves, and when the last was made. */
  moves: { net: 0, at: 0 },
  movedToday: 0,
  movedInStrict: false,
  openedAt: 0,
  movedSinceOpened: false,
  /** As Dawnlatch was last opened. */
  wasStrict: false,
  /** Those that have been in force before. */
  knownDays: [],
  /** How much of the outage that is going on fell in the closed day in force. */
  unguardedFor: 0,
});

export const REFUSED = { refused: true };

export const isStrict = ({ user, real }) => real < user.strictUntil;

export const limitsToday = ({ user }) => user.today.limits ?? user.limits;
