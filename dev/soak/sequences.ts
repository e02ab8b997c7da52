import fc from 'fast-check';

import { BINANCE, METATRADER, TRADINGVIEW } from '../../test/phone/apps';
import { DAY, HOUR, MINUTE, SECOND } from './oracle/calendar';

const APPS = [METATRADER, TRADINGVIEW, BINANCE];

// Each is two days before a change of daylight saving there, or before New Year.
const STARTS = [
  ['America/New_York', '2027-03-12'],
  ['America/New_York', '2027-11-05'],
  ['Europe/London', '2027-03-26'],
  ['Europe/London', '2027-10-29'],
  ['America/Santiago', '2027-04-02'],
  ['America/Santiago', '2027-09-03'],
  ['Australia/Lord_Howe', '2027-10-01'],
  ['Asia/Kolkata', '2026-12-30'],
];

const zone = fc.constantFrom(
  ...new Set(STARTS.map(([name]) => name)),
  ...['Pacific/Kiritimati', 'Pacific/Pago_Pago'],
);
const orOff = (...values: number[]) => fc.constantFrom(null, ...values);
const halfHours = (min: number, max: number) =>
  fc.integer({ min: 2 * min, max: 2 * max }).map((count) => count * 30 * MINUTE);

const limits = {
  maxTrades: fc.constantFrom(1, 2, 3, 5, 50),
  firstLoss: fc.constantFrom(false, false, true),
  lossLimit: orOff(100, 200),
  maxLosses: orOff(1, 2, 3),
  profitTarget: orOff(100, 300),
};
const reset = {
  resetTime: fc.constantFrom('00:00', '01:30', '02:15', '11:59', '12:00', '17:00', '23:30'),
  resetZone: fc.option(zone, { freq: 2 }),
};
const someOf = (fields) => fc.record(fields, { requiredKeys: [] });
const oneOf = (fields) =>
  fc.oneof(...Object.entries(fields).map(([name, value]) => fc.record({ [name]: value })));

const outcome = {
  result: fc.constantFrom('win', 'loss', 'breakeven'),
  pnl: orOff(50, 100, 100, 200),
};
const tradesBack = fc.nat(2);

/** A time is an offset from now, or from an edge of the day in force. */
const fromNow = (offset) => fc.record({ base: fc.constant('now'), offset });
const near = (...edges: string[]) =>
  fc.record({ base: fc.constantFrom(...edges), offset: fc.constantFrom(0, -SECOND, SECOND) });
const later = fc.oneof(
  fromNow(halfHours(0, 12)),
  fromNow(halfHours(0, 12)),
  near('until'),
  fromNow(fc.constantFrom(DAY - SECOND, DAY, 30 * HOUR, 8 * DAY)),
);
const anyTime = fc.oneof(
  fromNow(halfHours(-12, 12)),
  fromNow(halfHours(-50, 50)),
  near('from', 'until'),
  fc.constant({ base: 'trueTime', offset: 0 }),
  fromNow(fc.constantFrom(DAY, -DAY, DAY, -DAY, 1100 * DAY, -400 * DAY)),
);

const move = (weight: number, name: string, fields = {}) => ({
  weight,
  arbitrary: fc.record({ do: fc.constant(name), ...fields }),
});

const strictSwitch = move(2, 'settings', { change: fc.record({ strict: fc.boolean() }) });

const clockMoves = [
  move(9, 'home'),
  move(8, 'launch', { app: fc.constantFrom(...APPS) }),
  move(10, 'wait', { time: later }),
  move(12, 'setClock', { time: anyTime }),
  move(2, 'setZone', { zone }),
  move(3, 'service'),
  move(1, 'kill'),
  move(3, 'reboot', { time: fc.option(later, { freq: 3 }) }),
  move(3, 'openAndEnd'),
  move(2, 'settings', { change: oneOf(reset) }),
  move(2, 'protect', { apps: fc.subarray(APPS) }),
  strictSwitch,
];
const tradingMoves = [
  move(10, 'openAndTrade', outcome),
  move(3, 'editTrade', { tradesBack, ...outcome }),
  move(3, 'deleteTrade', { tradesBack }),
  move(4, 'settings', { change: oneOf(limits) }),
  move(2, 'wait', { time: near('until') }),
  strictSwitch,
];
const untimelyMoves = [
  move(3, 'checklist'),
  move(2, 'trade', outcome),
  move(1, 'endDay'),
  move(1, 'addRule', { text: fc.constantFrom('Wait for the close', 'No news trades') }),
  move(2, 'deleteAll'),
];

const upTo = (maxLength: number, moves) => fc.array(fc.oneof(...moves), { maxLength, size: 'max' });

// With every move in every sequence, few would go deep into a closed day or a day's limits.
const moves = fc.oneof(
  upTo(20, clockMoves).map((rest) => [{ do: 'openAndEnd' }, ...rest]),
  upTo(10, tradingMoves),
  upTo(28, [...clockMoves, ...tradingMoves, ...untimelyMoves]),
);

export const sequences = fc.record({
  start: fc
    .tuple(fc.constantFrom(...STARTS), halfHours(0, 60))
    .map(([[name, date], offset]) => ({ zone: name, at: Date.parse(date) + offset })),
  onboarding: fc
    .tuple(someOf({ ...limits, ...reset }), fc.boolean(), fc.subarray(APPS, { minLength: 2 }))
    .map(([settings, strict, apps]) => ({ do: 'onboard', apps, strict, ...settings })),
  moves,
});
