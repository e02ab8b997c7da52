import type { LogEntry } from '../blocker';
import type { ClockReading, ProtectedApp } from '../model';
import { isKnownZone } from '../time/zones';
import { termsOf } from './access';
import { followClock } from './clock';
import { noteEvent } from './events';
import { type Calendar, withCheckpoint } from './ledger';
import { noteSwitchedOff } from './outages';
import { isEarlier } from './steadyTime';
import { hasLeft } from './strictMode';

function noteVisit(calendar: Calendar, { packageId, label }: ProtectedApp): Calendar {
  const { unloggedVisit, now: at, steady } = calendar.checkpoint;
  const noted = noteEvent(calendar, { kind: 'visit', appLabel: label });
  return withCheckpoint(noted, {
    unloggedVisit: unloggedVisit ?? { packageId, label, at, steady },
  });
}

/** "Nothing new", on the log prompt or on Home. */
export const noteAnswer = <T extends Calendar>(calendar: T): T =>
  withCheckpoint(noteEvent(calendar, { kind: 'answered' }), { unloggedVisit: null });

const noteSeen = (calendar: Calendar, packageId: string): Calendar => ({
  ...calendar,
  apps: calendar.apps.map((app) =>
    app.packageId === packageId ? { ...app, lastSeenAt: calendar.checkpoint.now } : app,
  ),
});

function noteArrival(stored: Calendar, { kind, packageId }: LogEntry): Calendar {
  const app = stored.apps.find((other) => other.packageId === packageId);
  if (!app) return stored;
  const calendar = noteSeen(stored, packageId);

  const { covered, countsAttempts, inSession } = termsOf(calendar);
  if (kind === 'visit') return inSession ? noteVisit(calendar, app) : calendar;
  if (hasLeft(calendar, app)) return calendar;
  // The service can be a step behind the database, so both must hold it an attempt. Of a log that
  // was missed, only the service can say.
  const counts = kind === 'attempt' && (countsAttempts || calendar.checkpoint.missedLog);
  if (counts) return noteEvent(calendar, { kind, appLabel: app.label });
  return covered ? noteEvent(calendar, { kind: 'covered', appLabel: app.label }) : calendar;
}

function noteTested(calendar: Calendar, { packageId }: LogEntry): Calendar {
  const { lockTest } = calendar.checkpoint;
  if (lockTest?.packageId !== packageId) return calendar;
  return withCheckpoint(noteSeen(calendar, packageId), {
    lockTest: { ...lockTest, wasCovered: true },
  });
}

/** A last sign of life comes late, so it can be from before a reading of the same instant. */
export function noteStopped(stored: Calendar, sign: ClockReading, phoneZone: string): Calendar {
  const { reading, zone, blockerDown } = stored.checkpoint;
  // With no reading yet the journal has just been restored, and no time before that counts.
  const isNews = reading !== null && isEarlier(reading, sign);
  const calendar = isNews ? followClock(stored, sign, zone ?? phoneZone) : stored;
  return withCheckpoint(calendar, { blockerDown: blockerDown ?? 'stopped' });
}

function importEntry(stored: Calendar, entry: LogEntry, zone: string): Calendar {
  if (entry.kind === 'stopped') return noteStopped(stored, entry, zone);
  const { reading } = stored.checkpoint;
  const calendar = reading && isEarlier(entry, reading) ? stored : followClock(stored, entry, zone);
  switch (entry.kind) {
    case 'attempt':
    case 'covered':
    case 'visit':
      return noteArrival(calendar, entry);
    case 'answered':
      return noteAnswer(calendar);
    case 'tested':
      return noteTested(calendar, entry);
    case 'switched_off':
      return noteSwitchedOff(calendar);
    case 'started':
      return withCheckpoint(calendar, { blockerDown: null });
    case 'clock_changed':
      return calendar;
  }
}

/** Goes through the service's new entries in order, and puts each on the day then in force. */
export const importLog = (calendar: Calendar, entries: LogEntry[], phoneZone: string): Calendar =>
  entries.reduce(
    (imported, entry) =>
      importEntry(imported, entry, isKnownZone(entry.zone) ? entry.zone : phoneZone),
    calendar,
  );
