import { closeWords } from '../lock/limitTable';
import type { DayEvent, DaySession, Instant } from '../model';
import { formatDuration } from '../time/duration';
import { isLongOutage } from './verdict';

export interface Happening {
  at: Instant;
  kind: DayEvent['kind'] | 'checklist' | 'close';
  words: string;
}

const appOf = ({ appLabel }: DayEvent) => appLabel ?? 'a protected app';
const lengthOf = ({ length = 0 }: DayEvent) => formatDuration(length);

const outage = (event: DayEvent) =>
  isLongOutage(event) ? `The blocker was not running for ${lengthOf(event)}` : null;

/** Null leaves an event out of the story. */
const EVENT_WORDS: Record<DayEvent['kind'], (event: DayEvent) => string | null> = {
  attempt: (event) => `Tried to open ${appOf(event)}`,
  visit: (event) => `Opened ${appOf(event)}`,
  covered: (event) => `Found ${appOf(event)} covered`,
  answered: () => 'Had nothing new to log',
  losses: (event) => `Paused for ${lengthOf(event)} after a loss`,
  break: (event) => `Took a break of ${lengthOf(event)}`,
  day_off: () => null,
  clock_moved: (event) =>
    `The clock was moved ${(event.length ?? 0) < 0 ? 'back' : 'forward'} by ${lengthOf(event)}`,
  switched_off: () => 'The blocker was switched off',
  found_off: () => 'The blocker was not running',
  outage,
  outage_while_closed: outage,
  restarted: () => 'The blocker came back after a stop',
};

export const howOften = (count: number): string =>
  count > 2 ? ` ${count} times` : count === 2 ? ' twice' : '';

/** Visits that follow each other share a line. */
function withVisitsJoined(events: DayEvent[]): DayEvent[] {
  const joined: DayEvent[] = [];
  for (const event of events) {
    const last = joined.at(-1);
    const isRepeat =
      event.kind === 'visit' && last?.kind === 'visit' && last.appLabel === event.appLabel;
    if (isRepeat) last.count = (last.count ?? 1) + (event.count ?? 1);
    else joined.push({ ...event });
  }
  return joined;
}

/** In order of time. */
export function happeningsOf(day: DaySession): Happening[] {
  const { checklistCompletedAt, closedAt, closeReason, events } = day;
  const happenings: Happening[] = [];
  if (checklistCompletedAt !== null) {
    happenings.push({ at: checklistCompletedAt, kind: 'checklist', words: 'Checklist done' });
  }
  if (closeReason && closedAt !== null) {
    happenings.push({ at: closedAt, kind: 'close', words: closeWords(closeReason).ended });
  }
  for (const event of withVisitsJoined(events)) {
    const words = EVENT_WORDS[event.kind](event);
    if (words)
      happenings.push({
        at: event.at,
        kind: event.kind,
        words: words + howOften(event.count ?? 1),
      });
  }
  return happenings.sort((a, b) => a.at - b.at);
}
