import { plusDays } from './calendar';
import { addDay, dayDated } from './days';
import { streakOf, verdictsAllowed } from './verdicts';

export const storedDays = ({ query }) =>
  query(
    'SELECT date, startsAt, endsAt, closeReason, events, verdict, net FROM day_sessions ORDER BY date',
  ).map(({ startsAt, endsAt, closeReason, events, ...row }) => ({
    ...row,
    from: startsAt,
    until: endsAt,
    reason: closeReason,
    attempts: JSON.parse(events).filter(({ kind }) => kind === 'attempt').length,
  }));

/** What Home must show of the stored days, which `checkDays` then holds to the rules. */
export function scoreOf({ user }, stored) {
  if (!user) return {};
  const { date } = user.today;
  return { attempts: stored.find((row) => row.date === date)?.attempts, ...streakOf(stored, date) };
}

function among(claim: string, actual: unknown, ...allowed: unknown[]) {
  const [got, ...wanted] = [actual, ...allowed].map((value) => JSON.stringify(value));
  if (!wanted.includes(got)) {
    throw new Error(`${claim}: expected ${[...new Set(wanted)].join(' or ')}, got ${got}`);
  }
}

function checkOrder(row, next) {
  among(`${row.date} ends after it starts`, row.from <= row.until, true);
  if (!next) return;
  among(`${row.date} is over before ${next.date}`, row.until <= next.from, true);
  if (plusDays(row.date, 1) === next.date) among(`${next.date}'s start`, next.from, row.until);
}

const NO_ROW = { attempts: 0, verdict: 'neutral', reason: null, net: null, until: null };

function checkDay({ trades }, day, row = NO_ROW) {
  const { date, attempts } = day;
  const nearest = Math.min(Math.max(row.attempts, attempts.least), attempts.most);
  among(`The attempts of ${date}`, row.attempts, nearest);
  day.attempts = { least: nearest, most: nearest };
  among(`The verdict of ${date}`, row.verdict, ...verdictsAllowed(day));
  among(`The reason of ${date}`, row.reason, day.reason);
  if (day.checklist) among(`The end of ${date}`, row.until, day.until);
  const amounts = trades.map(({ current }) => (current?.date === date && current.pnl) || 0);
  among(
    `The net of ${date}`,
    Number(row.net),
    amounts.reduce((sum, pnl) => sum + pnl, 0),
  );
}

/**
 * The rules do not say which empty days are stored. Once the stored days are found to be in order,
 * the oracle takes that from them.
 */
export function checkDays(model, stored) {
  const { user } = model;
  if (!user) return among('The days before set-up', stored, []);
  stored.forEach((row, index) => checkOrder(row, stored[index + 1]));
  for (const row of stored) if (!dayDated(model, row.date)) addDay(model, row);
  for (const day of user.days)
    checkDay(
      model,
      day,
      stored.find(({ date }) => date === day.date),
    );
  user.days = stored.map(({ date, from, until }) =>
    Object.assign(dayDated(model, date), { from, until, isStored: true }),
  );
  return undefined;
}

export function checkTrades({ trades }, { query }, ids: string[]) {
  const rows = query('SELECT id, sessionDate, loggedAt, result, pnl, NOT afterClose FROM trades');
  const kept = trades.flatMap(({ current: one }, index) =>
    one ? [[ids[index], one.date, one.at, one.result, one.pnl, Number(one.counts)].join()] : [],
  );
  among('The journal', rows.map((row) => Object.values(row).join()).sort(), kept.sort());
}
