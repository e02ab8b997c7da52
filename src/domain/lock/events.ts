import type { DayEvent } from '../model';
import { type Calendar, dayInForce, withToday } from './ledger';

/** Past this, a day's events are only counted, so that its record stays small. */
const MOST_EVENTS = 300;

type NewEvent = Pick<DayEvent, 'kind'> & Partial<DayEvent>;

function folded(last: DayEvent, { length }: NewEvent): DayEvent {
  const longest = length === undefined ? {} : { length: Math.max(length, last.length ?? 0) };
  return { ...last, ...longest, count: (last.count ?? 1) + 1 };
}

export const replaceEvent = <T extends Calendar>(calendar: T, old: DayEvent, next: DayEvent): T =>
  withToday(calendar, {
    events: dayInForce(calendar).events.map((event) => (event === old ? next : event)),
  });

/** Adds an event to the day in force. It happened now, unless it says otherwise. */
export function noteEvent<T extends Calendar>(calendar: T, event: NewEvent): T {
  const { events } = dayInForce(calendar);
  const last = events.length >= MOST_EVENTS && events.findLast(({ kind }) => kind === event.kind);
  if (last) return replaceEvent(calendar, last, folded(last, event));
  const added = { at: calendar.checkpoint.now, appLabel: null, ...event };
  return withToday(calendar, { events: [...events, added] });
}

export const hasEvent = (calendar: Calendar, kind: DayEvent['kind']): boolean =>
  dayInForce(calendar).events.some((event) => event.kind === kind);

export const noteOnce = <T extends Calendar>(calendar: T, event: NewEvent): T =>
  hasEvent(calendar, event.kind) ? calendar : noteEvent(calendar, event);
