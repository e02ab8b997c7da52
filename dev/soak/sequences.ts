import fc from 'fast-check';

import * as some from './values';

const someOf = (fields) => fc.record(fields, { requiredKeys: [] });
const oneOf = (fields) =>
  fc.oneof(...Object.entries(fields).map(([name, value]) => fc.record({ [name]: value })));

const move = (weight: number, name: string, fields = {}) => ({
  weight,
  arbitrary: fc.record({ do: fc.constant(name), ...fields }),
});

const tradesBack = fc.nat(2);
const strictSwitch = move(2, 'settings', { change: fc.record({ strict: fc.boolean() }) });
const launch = move(12, 'launch', {
  app: fc.constantFrom(...some.APPS, some.NEW_BROKER),
  answer: fc.boolean(),
});
const timeOff = move(2, 'timeOff', { daysOn: fc.constantFrom(1, 2, 2, 3, 14, 0, 15) });
const protect = move(2, 'protect', { apps: fc.subarray(some.APPS) });

const clockMoves = [
  move(9, 'home'),
  launch,
  move(10, 'wait', { time: some.later }),
  move(12, 'setClock', { time: some.anyTime }),
  move(2, 'setZone', { zone: some.zone }),
  move(3, 'service'),
  move(1, 'stall'),
  move(1, 'kill'),
  move(1, 'install', { app: fc.constant(some.NEW_BROKER) }),
  move(3, 'reboot', { time: fc.option(some.later, { freq: 3 }) }),
  move(2, 'settings', { change: oneOf(some.reset) }),
  protect,
  strictSwitch,
];
const tradingMoves = [
  move(10, 'openAndTrade', some.outcome),
  move(3, 'trade', { time: some.tradeTime, ...some.outcome }),
  move(3, 'editTrade', { tradesBack, ...some.outcome }),
  move(3, 'editTrade', { tradesBack, time: some.tradeTime, ...some.outcome }),
  move(3, 'deleteTrade', { tradesBack }),
  move(3, 'settings', { change: oneOf(some.limits) }),
  move(2, 'wait', { time: some.near('until') }),
  strictSwitch,
];
const timedMoves = [
  launch,
  move(8, 'wait', { time: some.soon }),
  move(2, 'setClock', { time: some.correction }),
  move(3, 'openAndTrade', some.outcome),
  move(2, 'openAndBreak', { minutes: fc.constantFrom(15, 30, 60) }),
  move(3, 'settings', { change: oneOf(some.timeRules) }),
];
const untimelyMoves = [
  move(4, 'checklist'),
  move(1, 'trade', some.outcome),
  move(1, 'endDay'),
  move(1, 'break', { minutes: fc.constant(15) }),
  timeOff,
  move(1, 'addRule'),
  move(2, 'deleteAll'),
];

const upTo = (maxLength: number, ...moves) =>
  fc.array(fc.oneof(...moves.flat()), { maxLength, size: 'max' });
const after = (first: string, moves) => moves.map((rest) => [{ do: first }, ...rest]);

const { maxTrades, firstLoss, ...optionalLimits } = some.limits;
const { hours, days, pauseAfter, promptAfter } = some.timeRules;

const sequencesOf = (rules, moves) =>
  fc.record({
    start: some.start,
    onboarding: fc
      .tuple(
        fc.record({ apps: fc.subarray(some.APPS, { minLength: 2 }), strict: fc.boolean() }),
        fc.record({ maxTrades, firstLoss }),
        someOf(some.reset),
        ...rules,
      )
      .map((parts) => Object.assign({ do: 'onboard' }, ...parts)),
    moves,
  });

// With every move in every sequence, few would go deep into a closed day, a pause or the limits.
export const sequences = fc.oneof(
  sequencesOf([], after('openAndEnd', upTo(20, clockMoves, move(3, 'openAndEnd')))),
  sequencesOf([oneOf({ days })], upTo(16, clockMoves, timeOff, timeOff, move(4, 'checklist'))),
  sequencesOf([oneOf({ ...optionalLimits, pauseAfter })], upTo(12, tradingMoves)),
  sequencesOf(
    [oneOf({ hours, pauseAfter, promptAfter })],
    after('checklist', upTo(24, timedMoves, timedMoves, timedMoves, clockMoves)),
  ),
  sequencesOf(
    [oneOf(optionalLimits), someOf(some.timeRules)],
    upTo(24, clockMoves, tradingMoves, timedMoves, untimelyMoves),
  ),
);
