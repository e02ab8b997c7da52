import { contains, plusDays } from './calendar';
import { verdictOf } from './home';

export const storedDays = ({ query }) =>
  query(
    'SELECT date, startsAt, endsAt, closeReason, events, verdict, net FROM day_sessions ORDER BY date',
  ).map(({ startsAt, endsAt, closeReason, events, ...row }) => ({
    ...row,
    from: startsAt,
    until: endsAt,
    reason: closeReason,
    attempts: JSON.parse(events).flatMap(({ kind, at }) => (kind === 'attempt' ? [at] : [])),
  }));

function same(claim: string, actual: unknown, expected: unknown) {
  const [got, wanted] = [actual, expected].map((value) => JSON.stringify(value));
  if (got !== wanted) throw new Error(`${claim}: expected ${wanted}, got ${got}`);
}

export function checkDays(model, stored) {
  stored.forEach((day, index) => {
    const next = stored[index + 1];
    same(`${day.date} ends after it starts`, day.from <= day.until, true);
    same(`The verdict of ${day.date}`, day.verdict, verdictOf(model, day));
    if (!next) return;
    same(`${day.date} is over before ${next.date}`, day.until <= next.from, true);
    if (plusDays(day.date, 1) === next.date) same(`${next.date}'s start`, next.from, day.until);
  });
  for (const { date, from, until, reason } of model.user?.days.values() ?? []) {
    const day = stored.find((other) => other.date === date);
    const trades = model.trades.filter((trade) => trade.date === date);
    const net = trades.reduce((sum, trade) => sum + (trade.current?.pnl ?? 0), 0);
    same(`The record of ${date}`, [day?.from, day?.until, day?.reason], [from, until, reason]);
    same(`The net of ${date}`, Number(day.net), net);
  }
}

/** Runs before the model follows the app to the front, while it knows if the clock was moved. */
export function checkAttempts({ user }, stored) {
  const attempts = user?.attempts ?? [];
  const counted = stored.flatMap((day) => day.attempts);
  same('The attempts', counted.sort(), attempts.map(({ at }) => at).sort());
  for (const attempt of attempts.filter(({ isNew }) => isNew)) {
    const { at, date } = attempt;
    attempt.isNew = false;
    if (!date && user.today.clockMoved) continue;
    const day = stored.find((other) => (date ? other.date === date : contains(other, at)));
    same(`The attempt at ${at} is on ${day?.date}`, day?.attempts.includes(at), true);
  }
}

export function checkTrades({ trades }, { query }, ids: string[]) {
  const rows = query('SELECT id, sessionDate, result, pnl, afterClose FROM trades');
  const kept = trades.flatMap(({ date, current, afterClose }, index) =>
    current ? [[ids[index], date, current.result, current.pnl, Number(afterClose)].join()] : [],
  );
  same('The journal', rows.map((row) => Object.values(row).join()).sort(), kept.sort());
}
