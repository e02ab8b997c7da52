import { unbroken } from '../lineBreaks';
import { closeWords } from '../lock/limitTable';
import type { DayEvent, DaySession, Instant } from '../model';
import { formatDuration } from '../time/duration';
import { isLongOutage } from './verdict';

export interface Happening {
  at: Instant;
  kind: DayEvent['kind'] | 'checklist' | 'close';
  words: string;
}

type Counted = Happening & { count: number };

const appOf = ({ appLabel }: DayEvent) => appLabel ?? 'a protected app';
const lengthOf = ({ length = 0 }: DayEvent) => formatDuration(length);

const outage = (event: DayEvent) =>
  isLongOutage(event) ? `The blocker was not running for ${lengthOf(event)}` : null;

/** Null leaves an event out of the story. */
const EVENT_WORDS: Record<DayEvent['kind'], (event: DayEvent) => string | null> = {
  attempt: (event) => `Tried to open ${appOf(event)}`,
  visit: (event) => `Opened ${appOf(event)}`,
  covered: (event) => `Kept out of ${appOf(event)}`,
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

/** In brackets, since an app's name can end in a figure: "MetaTrader 5 (4 times)". */
const repeats = (count: number) =>
  count > 2 ? ` (${unbroken(`${count} times`)})` : howOften(count);

const isRoutine = (kind: Happening['kind']) =>
  kind === 'visit' || kind === 'covered' || kind === 'answered';

/** Between one turn of the day and the next, the same routine thing takes one line. */
function withRepeatsJoined(happenings: Counted[]): Happening[] {
  const joined: Counted[] = [];
  const routine = new Map<string, Counted>();
  for (const happening of happenings) {
    const first = routine.get(happening.words);
    if (first) {
      first.count += happening.count;
      continue;
    }
    joined.push(happening);
    if (isRoutine(happening.kind)) routine.set(happening.words, happening);
    else routine.clear();
  }
  return joined.map(({ at, kind, words, count }) => ({ at, kind, words: words + repeats(count) }));
}

/** The check that found the blocker off adds nothing once the outage has been measured. */
const isToldByAnOutage = ({ kind, at }: DayEvent, events: DayEvent[]) =>
  kind === 'found_off' &&
  events.some(
    (other) =>
      other.kind === 'outage_while_closed' &&
      isLongOutage(other) &&
      other.at <= at &&
      at <= other.at + (other.length ?? 0),
  );

/** In order of time. */
export function happeningsOf(day: DaySession): Happening[] {
  const { checklistCompletedAt, closedAt, closeReason, events } = day;
  const happenings: Counted[] = [];
  function add(at: Instant | null, kind: Happening['kind'], words: string | null, count = 1) {
    if (at !== null && words !== null) happenings.push({ at, kind, words, count });
  }
  add(checklistCompletedAt, 'checklist', 'Checklist done');
  add(closedAt, 'close', closeReason && closeWords(closeReason).ended);
  for (const event of events.filter((each) => !isToldByAnOutage(each, events)))
    add(event.at, event.kind, EVENT_WORDS[event.kind](event), event.count);
  return withRepeatsJoined(happenings.sort((a, b) => a.at - b.at));
}
