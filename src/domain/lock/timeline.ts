import type { DaySession, Instant, Span } from '../model';
import {
  type Access,
  accessFor,
  accessOf,
  beforeChecklist,
  byTheHours,
  nextTradingStart,
  runningPause,
  whileClosed,
} from './access';
import { runsOnRealTime } from './clock';
import { comingDays } from './comingDays';
import { type Calendar, dayInForce, isClosed, savedLimits } from './ledger';
import { isProtected } from './protectedApps';
import { timeOf } from './steadyTime';
import { isTradingDate, runningTimeOff, timeOffEnd } from './timeOff';

/** Applies while the phone's clock is within `wall` and real time within `real`. */
export interface TimelinePeriod {
  wall?: Partial<Span>;
  real?: Partial<Span>;
  access: Access;
  /** The access's instants are real time, which no move of the clock shifts. */
  isReal: boolean;
  /** Only a move of the clock that the app has not seen leads here, so nothing counts. */
  isAfterMove?: true;
  alsoCovers?: string[];
}

/** When strict mode ends, if that is today and the clock will count again from then. */
export function clockCountsFrom(calendar: Calendar): Instant | null {
  const { profile, checkpoint } = calendar;
  if (profile.strictEndsAt === null || checkpoint.movedInStrict) return null;
  const at = timeOf(checkpoint, profile.strictEndsAt);
  return at < dayInForce(calendar).endsAt ? at : null;
}

const span = (startsAt: Instant, endsAt: Instant): Span => ({ startsAt, endsAt });

function today(calendar: Calendar, zone: string): TimelinePeriod[] {
  const day = dayInForce(calendar);
  const isReal = runsOnRealTime(calendar);
  const during = (when: Span, access: Access): TimelinePeriod =>
    isReal ? { real: when, access, isReal } : { wall: when, access, isReal };
  const access = accessOf(calendar, zone);
  const allDay = during(span(day.startsAt, day.endsAt), access);
  if (access.kind === 'day_off' && access.until < day.endsAt) {
    const restOfTimeOff = { ...allDay, real: { endsAt: access.until }, isReal: true };
    return [restOfTimeOff, { ...allDay, access: beforeChecklist(day) }];
  }
  if (!access.inSession) return [allDay];

  const periods: TimelinePeriod[] = [];
  const pause = runningPause(calendar);
  if (pause) {
    const end = timeOf(calendar.checkpoint, pause.endsAt);
    const endsAt = isReal ? Math.min(end, day.endsAt) : end;
    periods.push({ ...allDay, real: { endsAt }, isReal: isReal || access.until === end });
  }
  const parts: Access[] = [];
  for (let at = day.startsAt; at < day.endsAt;) {
    const part = byTheHours(day, at);
    parts.push(part);
    at = part.until;
  }
  // Only the app can tell whether a move came before strict mode ended, so both clocks must allow.
  const startsAt = clockCountsFrom(calendar);
  if (startsAt !== null) {
    for (const part of parts.filter(({ covered }) => covered)) {
      const wall = span(part.since, part.until);
      periods.push({ wall, real: { startsAt, endsAt: day.endsAt }, access: part, isReal: false });
    }
  }
  return [...periods, ...parts.map((part) => during(span(part.since, part.until), part))];
}

/** A clock set back to before a closed day leaves it in force for the real time that it had left. */
function hold(calendar: Calendar): TimelinePeriod[] {
  const day = dayInForce(calendar);
  if (!isClosed(day) || runsOnRealTime(calendar)) return [];
  const held = { wall: { endsAt: day.startsAt }, real: { endsAt: day.endsAt }, isReal: true };
  const isUnseen = calendar.checkpoint.clockOffset === 0;
  return [{ ...held, access: whileClosed(day), ...(isUnseen && { isAfterMove: true }) }];
}

/** A clock that is set back to this day may have been in a later closed one, which is then held. */
function removedAppsFrom(calendar: Calendar, day: DaySession): string[] {
  const mayBeHeld = ({ date }: DaySession) => date > day.date && date < calendar.checkpoint.date;
  const apps = [day, ...calendar.days.filter(mayBeHeld)].flatMap(({ closedApps }) => closedApps);
  return [...new Set(apps.map((app) => app.packageId))].filter((id) => !isProtected(calendar, id));
}

/** A date that was closed ahead of time, or an earlier one that keeps an app since removed. */
const otherClosedDays = (calendar: Calendar): TimelinePeriod[] =>
  calendar.days.flatMap((day) => {
    if (!isClosed(day) || day.date === calendar.checkpoint.date) return [];
    const alsoCovers = removedAppsFrom(calendar, day);
    const period = {
      wall: span(day.startsAt, day.endsAt),
      access: whileClosed(day),
      isReal: false,
      alsoCovers,
    };
    if (day.date > calendar.checkpoint.date) return period;
    return alsoCovers.length > 0 ? { ...period, isAfterMove: true as const } : [];
  });

function timeOff(calendar: Calendar, zone: string): TimelinePeriod[] {
  const running = runningTimeOff(calendar);
  const endsAt = timeOffEnd(calendar);
  if (!running || endsAt <= calendar.checkpoint.now) return [];
  const situation = { kind: 'day_off', cause: running.cause } as const;
  const access = accessFor(
    situation,
    dayInForce(calendar).startsAt,
    nextTradingStart(calendar, zone),
  );
  return [{ real: { endsAt }, access, isReal: true }];
}

function daysToCome(calendar: Calendar, zone: string): TimelinePeriod[] {
  const { clockOffset } = calendar.checkpoint;
  const days = comingDays(calendar, zone);
  return days.map(({ date, startsAt, endsAt }, index) => {
    const access = isTradingDate(savedLimits(calendar), date)
      ? beforeChecklist({ startsAt, endsAt })
      : accessFor(
          { kind: 'day_off', cause: 'weekday' },
          startsAt,
          nextTradingStart(calendar, zone, endsAt - clockOffset) + clockOffset,
        );
    // The first starts early if real time ends today with the clock still inside it.
    const from = index === 0 ? Math.min(startsAt, dayInForce(calendar).startsAt) : startsAt;
    const wall = index === days.length - 1 ? { startsAt } : span(from, endsAt);
    return { wall, access, isReal: false };
  });
}

/** What access will be from now on if the app never runs again. The first period that applies decides. */
export const timelineOf = (calendar: Calendar, zone: string): TimelinePeriod[] => [
  ...today(calendar, zone),
  ...hold(calendar),
  ...otherClosedDays(calendar),
  ...timeOff(calendar, zone),
  ...daysToCome(calendar, zone),
];
