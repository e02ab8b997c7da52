import type { DayEvent, DaySession, Verdict } from '../model';
import { MINUTE } from '../time/units';

/** Android restarts a service now and then. A shorter outage is neither judged nor mentioned. */
const BRIEF_OUTAGE_MS = 5 * MINUTE;

export const isLongOutage = ({ length = 0 }: DayEvent): boolean => length > BRIEF_OUTAGE_MS;

const breaksTheDay = ({ kind }: DayEvent) => kind === 'attempt' || kind === 'switched_off';

const leavesUnguarded = (event: DayEvent) =>
  event.kind === 'found_off' ||
  event.kind === 'restarted' ||
  (event.kind === 'outage_while_closed' && isLongOutage(event));

export const countEvents = (
  { events }: Pick<DaySession, 'events'>,
  kind: DayEvent['kind'],
): number =>
  events.reduce((sum, event) => (event.kind === kind ? sum + (event.count ?? 1) : sum), 0);

export const blockedAttempts = (day: DaySession): number => countEvents(day, 'attempt');

export const isDayOff = (day: DaySession): boolean =>
  day.checklistCompletedAt === null && countEvents(day, 'day_off') > 0;

export function verdictOf({ events, checklistCompletedAt }: DaySession): Verdict {
  if (events.some(breaksTheDay)) return 'broken';
  if (checklistCompletedAt === null) return 'neutral';
  return events.some(leavesUnguarded) ? 'unguarded' : 'clean';
}

/** History lists a day that has a verdict or a trade. */
export const isListed = (day: DaySession): boolean =>
  verdictOf(day) !== 'neutral' || day.tally.trades > 0;
