import type { LogEntry } from '../blocker';
import type { DayDate, DayEvent, Instant, ProtectedApp, SessionState } from '../model';
import { isKnownZone } from '../time/zones';
import { dayAt } from './dayAt';
import { type Calendar, dayOn, withDay, withCheckpoint } from './ledger';
import { advance, isAlreadyPast } from './steadyTime';
import { endStrictIfDue, hasLeft } from './strictMode';

/** An outage is noted once, however often it is seen; every attempt is noted. */
export function noteEvent<T extends Calendar>(calendar: T, date: DayDate, event: DayEvent): T {
  const { events } = dayOn(calendar, date);
  const last = events.at(-1)?.kind;
  const isKnown = last === event.kind || (last === 'switched_off' && event.kind === 'found_off');
  if (isKnown && event.kind !== 'attempt') return calendar;
  return withDay(calendar, date, { events: [...events, event] });
}

function stateAt(calendar: Calendar, date: DayDate, at: Instant): SessionState {
  const { state, checklistCompletedAt, closedAt } = dayOn(calendar, date);
  if (calendar.checkpoint.missedLog) {
    if (checklistCompletedAt !== null && at < checklistCompletedAt) return 'pre_checklist';
    if (closedAt !== null && at < closedAt) return 'open';
  }
  return state === 'open' && date !== calendar.checkpoint.date ? 'pre_checklist' : state;
}

function importArrival(stored: Calendar, entry: LogEntry, app: ProtectedApp): Calendar {
  const at = entry.wall;
  const appLabel = app.label;
  const apps = stored.apps.map((other) => (other === app ? { ...app, lastSeenAt: at } : other));
  const seen = { ...stored, apps };
  if (hasLeft(seen, app)) return seen;
  if (entry.kind === 'visit') return withCheckpoint(seen, { unloggedVisit: { appLabel, at } });

  const { calendar, date } = dayAt(seen, at, entry.zone);
  // The service can be a step behind the database, and that is not the trader's fault.
  if (stateAt(calendar, date, at) === 'open') return seen;
  return noteEvent(calendar, date, { kind: 'attempt', at, appLabel });
}

function importOutage(stored: Calendar, entry: LogEntry, kind: DayEvent['kind']): Calendar {
  const { calendar, date } = dayAt(stored, entry.wall, entry.zone);
  if (stateAt(calendar, date, entry.wall) !== 'closed') return stored;
  return noteEvent(calendar, date, { kind, at: entry.wall, appLabel: null });
}

function importEntry(stored: Calendar, entry: LogEntry): Calendar {
  const { checkpoint } = stored;
  const calendar = isAlreadyPast(checkpoint, entry)
    ? stored
    : endStrictIfDue(withCheckpoint(stored, advance(checkpoint, entry)));

  switch (entry.kind) {
    case 'attempt':
    case 'visit': {
      const app = calendar.apps.find(({ packageId }) => packageId === entry.packageId);
      return app ? importArrival(calendar, entry, app) : calendar;
    }
    case 'switched_off':
      return importOutage(calendar, entry, 'switched_off');
    case 'started':
      // A start that follows a boot is no outage: the phone was off.
      return entry.boot === checkpoint.sighting?.boot
        ? importOutage(calendar, entry, 'restarted')
        : calendar;
    case 'clock_changed':
      return calendar;
  }
}

/** Puts each new entry of the service's log on the day that it happened. */
export const importLog = (calendar: Calendar, entries: LogEntry[], phoneZone: string): Calendar =>
  entries
    .map((entry) => (isKnownZone(entry.zone) ? entry : { ...entry, zone: phoneZone }))
    .reduce(importEntry, calendar);
