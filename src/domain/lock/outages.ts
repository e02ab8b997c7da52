import type { BlockerHealth } from '../blocker';
import { accessOf, termsOf } from './access';
import { hasEvent, noteEvent, noteOnce, replaceEvent } from './events';
import { type Calendar, dayInForce, isClosed, withCheckpoint } from './ledger';
import { timeOf } from './steadyTime';

/** A log that was missed can tell of times before the close. */
function wasClosed(calendar: Calendar): boolean {
  const { missedLog, now } = calendar.checkpoint;
  const day = dayInForce(calendar);
  return isClosed(day) && !(missedLog && now < (day.closedAt ?? now));
}

function lengthenOutage<T extends Calendar>(calendar: T, length: number): T {
  const { now } = calendar.checkpoint;
  const kind = wasClosed(calendar) ? 'outage_while_closed' : 'outage';
  const last = dayInForce(calendar).events.findLast((event) => event.kind === kind);
  // The clocks are read a moment apart, so one stretch ends only about where the next begins.
  const goesOn = last?.length !== undefined && Math.abs(last.at + last.length - now) < 1000;
  return goesOn
    ? replaceEvent(calendar, last, { ...last, length: now + length - last.at })
    : noteEvent(calendar, { kind, length });
}

/** In strict mode, leaving the blocker off breaks the day as soon as the apps should be covered. */
function breakIfDueCover<T extends Calendar>(calendar: T, length: number, zone: string): T {
  const { profile, checkpoint } = calendar;
  if (!profile.strict || checkpoint.blockerDown !== 'switched_off') return calendar;
  const { covered, until } = accessOf(calendar, zone);
  const at = covered ? checkpoint.now : until;
  const strictEnd = timeOf(checkpoint, profile.strictEndsAt ?? Infinity);
  const isDue = at < Math.min(checkpoint.now + length, strictEnd);
  return isDue ? noteOnce(calendar, { kind: 'switched_off', at }) : calendar;
}

/** Records the next `length` of the day in force, if the blocker is down. */
export const noteDowntime = <T extends Calendar>(calendar: T, length: number, zone: string): T =>
  calendar.checkpoint.blockerDown && length > 0
    ? lengthenOutage(breakIfDueCover(calendar, length, zone), length)
    : calendar;

const isOffInStrictLock = (calendar: Calendar) =>
  calendar.checkpoint.blockerDown === 'switched_off' &&
  calendar.profile.strict &&
  termsOf(calendar).covered;

export function noteSwitchedOff(stored: Calendar): Calendar {
  const calendar = withCheckpoint(stored, { blockerDown: 'switched_off' });
  const breaksDay = wasClosed(calendar) || isOffInStrictLock(calendar);
  return breaksDay ? noteEvent(calendar, { kind: 'switched_off' }) : calendar;
}

/** Takes in what a check has just found. */
export function noteHealth<T extends Calendar>(stored: T, health: BlockerHealth): T {
  if (health === 'unreachable') return stored;
  if (health === 'running') return withCheckpoint(stored, { blockerDown: null });

  // A blocker that has not yet started after a shutdown is stalled, but that is no outage.
  const stalled = stored.checkpoint.blockerDown && 'stopped';
  const calendar = withCheckpoint(stored, {
    blockerDown: health === 'off' ? 'switched_off' : stalled,
  });
  if (isOffInStrictLock(calendar)) return noteOnce(calendar, { kind: 'switched_off' });
  const isNews = isClosed(dayInForce(calendar)) && !hasEvent(calendar, 'switched_off');
  return isNews ? noteOnce(calendar, { kind: 'found_off' }) : calendar;
}
