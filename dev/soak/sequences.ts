import fc from 'fast-check';

import * as some from './values';

const someOf = (fields) => fc.record(fields, { requiredKeys: [] });
const oneOf = (fields) =>
  fc.oneof(...Object.entries(fields).map(([name, value]) => fc.record({ [name]: value })));

/** A move's `next` field is a move that follows it at once. */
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
const openAndTrade = move(10, 'openAndTrade', some.outcome);
const look = fc.oneof(move(12, 'home'), launch);
const protect = move(2, 'protect', { apps: fc.subarray(some.APPS) });
const whileAhead = fc.oneof(launch, move(4, 'home'), move(2, 'checklist'), move(2, 'openAndEnd'));
const putClockRight = fc.record({ do: fc.constant('setClock'), time: some.trueTime });

const clockMoves = [
  move(9, 'home'),
  launch,
  move(10, 'wait', { time: some.later }),
  move(10, 'setClock', { time: some.anyTime }),
  move(4, 'setClock', { time: some.beforeToday, next: look }),
  move(3, 'setClock', {
    time: some.daysAhead,
    next: fc.tuple(whileAhead, whileAhead, putClockRight),
  }),
  move(2, 'setZone', { zone: some.zone }),
  move(3, 'service'),
  move(2, 'stall', {
    next: fc.record({ do: fc.constantFrom('wait', 'reboot'), time: some.later }),
  }),
  move(1, 'kill'),
  move(2, 'install', {
    app: fc.constant(some.NEW_BROKER),
    next: fc.constant({ do: 'launch', app: some.NEW_BROKER }),
  }),
  move(3, 'reboot', { time: fc.option(some.later, { freq: 3 }) }),
  move(2, 'settings', { change: oneOf(some.reset) }),
  protect,
  strictSwitch,
];
const tradingMoves = [
  openAndTrade,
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
  move(3, 'launch', {
    app: fc.constantFrom(...some.APPS),
    next: fc.tuple(fc.record({ do: fc.constant('wait'), time: some.aWhile }), launch.arbitrary),
  }),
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
const { weeklyLoss, giveBack, ...dailyLimits } = optionalLimits;
const { hours, days, pauseAfter, promptAfter } = some.timeRules;

const usualLimits = fc.record({ maxTrades, firstLoss });
const oneOn = (fields) => oneOf(fields).filter((rule) => Object.values(rule).every(Boolean));

const sequencesOf = (moves, ...rules) =>
  fc.record({
    start: some.start,
    onboarding: fc
      .tuple(
        fc.record({ apps: fc.subarray(some.APPS, { minLength: 2 }), strict: fc.boolean() }),
        someOf(some.reset),
        ...rules,
      )
      .map((parts) => Object.assign({ do: 'onboard', maxTrades: 50, firstLoss: false }, ...parts)),
    moves,
  });

// With every move in every sequence, few would go deep into a closed day, a pause or the limits.
export const sequences = fc.oneof(
  sequencesOf(after('openAndEnd', upTo(16, clockMoves, move(3, 'openAndEnd')))),
  sequencesOf(upTo(16, clockMoves, timeOff, timeOff, move(4, 'checklist')), oneOf({ days })),
  sequencesOf(upTo(8, tradingMoves), usualLimits, oneOn({ ...optionalLimits, pauseAfter })),
  sequencesOf(upTo(10, tradingMoves, openAndTrade), oneOn({ weeklyLoss, giveBack })),
  sequencesOf(upTo(8, tradingMoves, openAndTrade, openAndTrade), oneOn(dailyLimits)),
  sequencesOf(
    after('checklist', upTo(20, timedMoves, timedMoves, timedMoves, clockMoves)),
    oneOn({ hours, pauseAfter, promptAfter }),
  ),
  sequencesOf(
    upTo(24, clockMoves, tradingMoves, timedMoves, untimelyMoves),
    usualLimits,
    oneOf(optionalLimits),
    someOf(some.timeRules),
  ),
);
