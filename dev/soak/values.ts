import fc from 'fast-check';

import { BINANCE, METATRADER, TRADINGVIEW } from '../../test/phone/apps';
import { DAY, HOUR, MINUTE, SECOND } from './oracle/calendar';

export const APPS = [METATRADER, TRADINGVIEW, BINANCE];
/** A trading app that the phone starts without. */
export const NEW_BROKER = 'net.metaquotes.metatrader4';

// Each is two days before a change of daylight saving there, or early in a week.
const STARTS = [
  ['America/New_York', '2027-01-11'],
  ['America/New_York', '2027-03-12'],
  ['America/New_York', '2027-11-05'],
  ['Europe/London', '2027-03-23'],
  ['Europe/London', '2027-03-26'],
  ['Europe/London', '2027-10-29'],
  ['America/Santiago', '2027-04-02'],
  ['America/Santiago', '2027-09-03'],
  ['Australia/Lord_Howe', '2027-10-01'],
  ['Asia/Kolkata', '2026-12-29'],
];

export const zone = fc.constantFrom(
  ...new Set(STARTS.map(([name]) => name)),
  ...['Pacific/Kiritimati', 'Pacific/Pago_Pago'],
);
const orOff = (...values: unknown[]) => fc.constantFrom(null, ...values);
const halfHours = (min: number, max: number) =>
  fc.integer({ min: 2 * min, max: 2 * max }).map((count) => count * 30 * MINUTE);

export const start = fc
  .tuple(fc.constantFrom(...STARTS), halfHours(0, 60))
  .map(([[name, date], offset]) => ({ zone: name, at: Date.parse(date) + offset }));

export const limits = {
  maxTrades: fc.constantFrom(50, 50, 1, 2, 3, 5),
  firstLoss: fc.constantFrom(false, false, false, true),
  lossLimit: orOff(100, 200),
  weeklyLoss: orOff(100, 300),
  giveBack: orOff(50, 150),
  maxLosses: orOff(1, 2, 3),
  profitTarget: orOff(100, 300),
};

const hoursOf = (text: string) => ({ windows: text.split(' ').map((one) => one.split('-')) });

export const timeRules = {
  hours: orOff(
    hoursOf('06:00-22:00'),
    hoursOf('09:30-11:30 14:00-15:00'),
    hoursOf('18:00-17:00'),
    hoursOf('01:30-02:30 08:00-12:30 20:00-00:00'),
    { ...hoursOf('02:15-16:00'), zone: 'America/New_York' },
    { ...hoursOf('09:30-16:00'), zone: 'America/New_York' },
  ),
  days: orOff([1, 2, 3, 4, 5], [1, 3, 5], [2, 3, 4, 5, 6, 7]),
  pauseAfter: orOff(
    { losses: 1, minutes: 15 },
    { losses: 1, minutes: 240 },
    { losses: 2, minutes: 60 },
  ),
  promptAfter: orOff(5, 30, 120),
};

export const reset = {
  resetTime: fc.constantFrom('00:00', '01:30', '02:15', '11:59', '12:00', '17:00', '23:30'),
  resetZone: fc.option(zone, { freq: 2 }),
};

export const outcome = {
  result: fc.constantFrom('win', 'loss', 'win', 'loss', 'breakeven'),
  pnl: fc.constantFrom(100, 50, 50, 100, 200, null),
};

/** A time is an offset from one of the bases in stepsOf.ts. */
const fromNow = (offset) => fc.record({ base: fc.constant('now'), offset });
export const near = (...bases: string[]) =>
  fc.record({ base: fc.constantFrom(...bases), offset: fc.constantFrom(0, -SECOND, SECOND) });

export const aWhile = fromNow(
  fc.constantFrom(3 * MINUTE, 5 * MINUTE, 15 * MINUTE, 30 * MINUTE, 2 * HOUR),
);
export const soon = fc.oneof(near('nextEdge'), aWhile);
export const later = fc.oneof(
  soon,
  fromNow(halfHours(0, 12)),
  near('until', 'until', 'timeOffEnd'),
  fromNow(fc.constantFrom(DAY - SECOND, DAY, 30 * HOUR, 8 * DAY)),
);
export const correction = fromNow(fc.constantFrom(-2 * SECOND, -2 * MINUTE, 3 * MINUTE));
export const beforeToday = fc.record({ base: fc.constant('from'), offset: halfHours(-50, -0.5) });
export const trueTime = fc.constant({ base: 'trueTime', offset: 0 });
export const daysAhead = fromNow(fc.constantFrom(DAY, DAY, 3 * DAY, 400 * DAY));
export const anyTime = fc.oneof(
  fromNow(halfHours(-12, 12)),
  fromNow(halfHours(-50, 50)),
  near('from', 'until'),
  trueTime,
  correction,
  fromNow(fc.constantFrom(DAY, -DAY, DAY, -DAY, 400 * DAY, -400 * DAY)),
);
export const tradeTime = fc.oneof(
  fromNow(halfHours(-3, 0.5)),
  fromNow(halfHours(-100, 0)),
  near('from'),
);
