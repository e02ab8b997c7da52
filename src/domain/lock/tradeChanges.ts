import type { DayDate, DaySession, Instant, Trade } from '../model';
import { tallyOf } from '../money/tally';
import { closeIfLimitMet, reviewWeeklyTimeOff } from './closing';
import { dayOn, type Ledger, tradesOn, withCheckpoint, withDay } from './ledger';
import { inWeekOf } from './limitUsage';
import { pauseAfterLosses } from './pauses';

/** Whether a trade made at this time came after its day closed, or on a day off. */
export const wasAfterClose = (day: DaySession, at: Instant): boolean =>
  day.closedAt === null
    ? day.checklistCompletedAt === null && day.events.some(({ kind }) => kind === 'day_off')
    : at > day.closedAt;

/** A trade that strict mode still counts keeps its place in the order. */
export const nextPosition = (ledger: Ledger, date: DayDate): number =>
  [...tradesOn(ledger, date), ...dayOn(ledger, date).firstLogged].reduce(
    (last, { position = 0 }) => Math.max(last, position),
    0,
  ) + 1;

function keepFirstLogged(ledger: Ledger, trade: Trade): Ledger {
  const { id, result, pnl, position, afterClose, sessionDate } = trade;
  if (!ledger.profile.strict || !inWeekOf(ledger.checkpoint.date)(sessionDate)) return ledger;
  const { firstLogged } = dayOn(ledger, sessionDate);
  if (firstLogged.some((original) => original.id === id)) return ledger;
  const original = { id, result, pnl, position, afterClose };
  return withDay(ledger, sessionDate, { firstLogged: [...firstLogged, original] });
}

const retally = (ledger: Ledger, date: DayDate) =>
  withDay(ledger, date, { tally: tallyOf(tradesOn(ledger, date)) });

interface Changes {
  /** New trades, and new versions of stored ones. The ledger must hold their days, whole. */
  saved?: readonly Trade[];
  deleted?: readonly string[];
}

/** Every change to the journal goes through here, so that the limits and pauses see each one. */
export function changeTrades(
  stored: Ledger,
  { saved = [], deleted = [] }: Changes,
  phoneZone: string,
): Ledger {
  const today = stored.checkpoint.date;
  const ids = new Set([...deleted, ...saved.map(({ id }) => id)]);
  const replaced = stored.trades.filter(({ id }) => ids.has(id));
  const trades = [...stored.trades.filter(({ id }) => !ids.has(id)), ...saved].sort(
    (a, b) => a.position - b.position,
  );
  const dates = new Set([...replaced, ...saved].map((trade) => trade.sessionDate));
  const changed = { ...replaced.reduce(keepFirstLogged, stored), trades };
  const ledger = reviewWeeklyTimeOff([...dates].reduce(retally, changed));
  if (!dates.has(today)) return ledger;

  const isTodays = (trade: Trade) => trade.sessionDate === today;
  const before = new Map(replaced.filter(isTodays).map((trade) => [trade.id, trade]));
  const todays = saved.filter(isTodays);
  const newLosses = todays
    .filter(({ id, result }) => result === 'loss' && before.get(id)?.result !== 'loss')
    .map(({ id }) => id);
  const isLogged = todays.some(({ id }) => !before.has(id));
  const answered = isLogged ? withCheckpoint(ledger, { unloggedVisit: null }) : ledger;
  return pauseAfterLosses(closeIfLimitMet(answered, phoneZone), newLosses);
}
