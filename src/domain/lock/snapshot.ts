import memoizeOne from 'memoize-one';

import type { Snapshot } from '../blocker';
import type { DayDate, Instant, LocalTime, TimeOfDay } from '../model';
import { addDays } from '../time/dates';
import { dateAt, endOfDate, resetOf } from '../time/reset';
import { closeSentence } from './closing';
import { type Calendar, dayInForce, spanInForce } from './ledger';

/** How long the overlay keeps its countdown while Dawnlatch is not opened. */
const RESETS_AHEAD = 35;

const resetsAfter = memoizeOne((end: Instant, date: DayDate, time: TimeOfDay, zone: string) => {
  const reset = { time, zone };
  const byClock = dateAt(end, reset);
  const first = byClock > date ? byClock : addDays(date, 1);
  return Array.from({ length: RESETS_AHEAD }, (_, day) => endOfDate(addDays(first, day), reset));
});

/** The ends of the days that follow the day in force. */
function comingResets(calendar: Calendar, phoneZone: string): Instant[] {
  const { time, zone } = resetOf(calendar.profile, phoneZone);
  const { hold, date } = calendar.checkpoint;
  // What follows a hold is up to the clock alone, which may be far from the held date.
  return resetsAfter(spanInForce(calendar).endsAt, hold ? '' : date, time, zone);
}

/** Where the countdown's ring starts: at the close, moved along with a hold. */
export function ringStart(calendar: Calendar): Instant {
  const day = dayInForce(calendar);
  return (day.closedAt ?? day.startsAt) + spanInForce(calendar).endsAt - day.endsAt;
}

/** With no profile there are no packages, so nothing is locked. */
export function snapshotOf(
  calendar: Calendar | null,
  logCursor: number,
  { now, region }: LocalTime,
): Snapshot {
  const day = calendar && dayInForce(calendar);
  const span = calendar ? spanInForce(calendar) : { startsAt: now, endsAt: now + 1 };
  return {
    packages: calendar?.apps.map((app) => app.packageId).sort() ?? [],
    state: day?.state ?? 'pre_checklist',
    reason: day ? closeSentence(day, region) : '',
    validFrom: span.startsAt,
    validUntil: span.endsAt,
    ringFrom: calendar ? ringStart(calendar) : now,
    resets: calendar ? comingResets(calendar, region.zone) : [],
    logCursor,
  };
}
