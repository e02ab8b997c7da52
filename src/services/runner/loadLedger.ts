import type { Repository } from '@/db/repository';
import { type BlockerNews, catchUpCalendar, timeInPlay } from '@/domain/lock/catchUp';
import { closeSession } from '@/domain/lock/closing';
import type { Calendar, Ledger } from '@/domain/lock/ledger';
import { inWeekOf } from '@/domain/lock/limitUsage';
import type { DayDate, DaySession, Instant, LocalTime } from '@/domain/model';
import { byDate, isWithin } from '@/domain/time/dates';
import { DAY } from '@/domain/time/units';

import { daysWithSpare, tradesWithSpare } from './spare';
import type { Unsaved } from './unsaved';

/** What a command needs in its ledger, beside the day in force. */
export interface Scope {
  /** This trade's day. */
  tradeId?: string;
  /** The day that this instant falls in. */
  tradeAt?: Instant | null;
}

interface Request extends Scope {
  settings: Omit<Calendar, 'days'>;
  unsaved: Unsaved;
  news: BlockerNews | null;
  /** By the phone's clock. */
  localTime: LocalTime;
}

/** The weekly loss limit needs the week's days. */
const A_WEEK_AND_MORE = 8 * DAY;
/** These keep their apps covered if the clock goes back into one, before Dawnlatch is opened. */
const CLOSED_DAYS_KEPT = 7;

async function readDays(
  repository: Repository,
  request: Request,
  dates: DayDate[],
): Promise<DaySession[]> {
  const { settings, unsaved, news, localTime, tradeAt = null } = request;
  const { checkpoint } = unsaved.spare?.ledger ?? settings;
  const { startsAt, endsAt } = timeInPlay(checkpoint, news, localTime.now);
  const lists = await Promise.all([
    repository.readDaysAround({
      startsAt: startsAt - A_WEEK_AND_MORE,
      endsAt: endsAt + A_WEEK_AND_MORE,
    }),
    repository.readLatestClosedDays(CLOSED_DAYS_KEPT),
    tradeAt === null ? [] : repository.readDaysAround({ startsAt: tradeAt, endsAt: tradeAt }),
    ...dates.map((date) => repository.readDays({ from: date, to: date })),
  ]);
  return [...new Map(lists.flat().map((day) => [day.date, day])).values()].sort(byDate);
}

/** Strict mode compares the week's changed trades with what they are now, wherever they went. */
function datesOfChangedWeek({ profile, days, checkpoint }: Calendar): DayDate[] {
  if (!profile.strict) return [];
  const isInWeek = inWeekOf(checkpoint.date);
  const week = days.filter((day) => isInWeek(day.date));
  const hasChanged = week.some((day) => day.firstLogged.length > 0);
  return week.filter((day) => hasChanged && day.tally.trades > 0).map((day) => day.date);
}

/**
 * Reads only what a command can touch, so its cost does not grow with the journal. `current` has
 * the unsaved changes, the blocker's log and the time that has passed taken in.
 */
export async function loadLedger(
  repository: Repository,
  request: Request,
): Promise<{ stored: Ledger; current: Ledger }> {
  const { settings, unsaved, news, localTime, tradeId, tradeAt = null } = request;
  const spare = unsaved.spare;
  const trade = tradeId ? await repository.readTrade(tradeId) : null;
  const tradeDates = [...(trade ? [trade.sessionDate] : []), ...(spare?.tradeDates ?? [])];
  const spareDates = spare
    ? [...spare.droppedDates, ...spare.ledger.days.map((day) => day.date)]
    : [];
  const days = await readDays(repository, request, [...new Set([...tradeDates, ...spareDates])]);

  const known = spare
    ? { ...spare.ledger, days: daysWithSpare(days, spare) }
    : { ...settings, days };
  const safe = unsaved.seal === 'found_broken' ? closeSession(known, 'precaution') : known;
  const calendar = catchUpCalendar(safe, news, localTime);

  const sessionDate = calendar.checkpoint.date;
  const timed = calendar.days.filter((day) => tradeAt !== null && isWithin(day, tradeAt));
  const dates = [
    sessionDate,
    ...tradeDates,
    ...timed.map((day) => day.date),
    ...datesOfChangedWeek(calendar),
  ];
  const [items, ...tradesByDay] = await Promise.all([
    repository.readChecklist(sessionDate),
    ...[...new Set(dates)].map((date) => repository.readTradesOn(date)),
  ]);
  const [submitted, trades] = [{ sessionDate, items }, tradesByDay.flat()];
  return {
    stored: { ...settings, days, submitted, trades },
    current: {
      ...calendar,
      submitted:
        spare?.ledger.submitted.sessionDate === sessionDate ? spare.ledger.submitted : submitted,
      trades: spare ? tradesWithSpare(trades, spare) : trades,
    },
  };
}
