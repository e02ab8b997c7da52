import memoizeOne from 'memoize-one';

import type { DaySession, Instant, Span, TimeOfDay, TradingHours } from '../model';
import { addDays } from '../time/dates';
import { instantOn, localDateAt } from '../time/reset';

const MINUTES_A_DAY = 24 * 60;

const minuteOf = (time: TimeOfDay) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** For each minute from midnight, whether a window holds it. */
export function openMinutes({ windows }: Pick<TradingHours, 'windows'>): boolean[] {
  const open = Array<boolean>(MINUTES_A_DAY).fill(false);
  for (const [start, end] of windows) {
    if (start < end) open.fill(true, minuteOf(start), minuteOf(end));
    else open.fill(true, minuteOf(start)).fill(true, 0, minuteOf(end));
  }
  return open;
}

export function isWhollyInside(inner: TradingHours, outer: TradingHours, phoneZone: string) {
  if ((inner.zone ?? phoneZone) !== (outer.zone ?? phoneZone)) return false;
  const allowed = openMinutes(outer);
  return openMinutes(inner).every((isOpen, minute) => !isOpen || allowed[minute]);
}

const windowsWithin = memoizeOne(
  ({ windows }: TradingHours, zone: string, from: Instant, until: Instant): Span[] => {
    const parts: Span[] = [];
    const lastDate = localDateAt(until, zone);
    for (
      let date = addDays(localDateAt(from, zone), -1);
      date <= lastDate;
      date = addDays(date, 1)
    ) {
      for (const [start, end] of windows) {
        const startsAt = Math.max(from, instantOn(date, start, zone));
        const endsAt = Math.min(until, instantOn(start < end ? date : addDays(date, 1), end, zone));
        if (startsAt < endsAt) parts.push({ startsAt, endsAt });
      }
    }

    const joined: Span[] = [];
    for (const part of parts.sort((a, b) => a.startsAt - b.startsAt)) {
      const last = joined.at(-1);
      if (last && part.startsAt <= last.endsAt) last.endsAt = Math.max(last.endsAt, part.endsAt);
      else joined.push(part);
    }
    return joined;
  },
);

/** The parts of a fixed day that are inside its trading hours, in order. Without hours, all of it. */
export function windowsOf({ limitsSnapshot, hoursZone, startsAt, endsAt }: DaySession): Span[] {
  const hours = limitsSnapshot?.hours;
  if (!hours || !hoursZone) return [{ startsAt, endsAt }];
  return windowsWithin(hours, hours.zone ?? hoursZone, startsAt, endsAt);
}
