import type { DayEvent, DaySession, Verdict } from '../model';

const breaksTheDay = ({ kind }: DayEvent) => kind === 'attempt' || kind === 'switched_off';

export const blockedAttempts = (day: DaySession): number =>
  day.events.filter((event) => event.kind === 'attempt').length;

export function verdictOf({ events, checklistCompletedAt }: DaySession): Verdict {
  if (events.some(breaksTheDay)) return 'broken';
  if (checklistCompletedAt === null) return 'neutral';
  // Any other event is an outage while closed.
  return events.length ? 'unguarded' : 'clean';
}
