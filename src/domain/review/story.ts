import { closeWords } from '../lock/limitTable';
import type { DayEvent, DaySession, Instant, Verdict } from '../model';
import { blockedAttempts, verdictOf } from './verdict';

export interface Happening {
  at: Instant;
  kind: DayEvent['kind'] | 'checklist' | 'close';
  words: string;
}

export interface Story {
  verdict: Verdict;
  title: string;
  /** Why the day has its verdict, and what that does to the streak. */
  reason: string;
  /** In order of time. */
  happenings: Happening[];
}

const OUTAGE_WORDS = {
  switched_off: 'The blocker was switched off',
  found_off: 'The blocker was not running',
  restarted: 'The blocker came back after a stop',
};

function happeningsOf(day: DaySession): Happening[] {
  const { checklistCompletedAt, closedAt, closeReason, events } = day;
  const happenings: Happening[] = [];
  if (checklistCompletedAt !== null) {
    happenings.push({ at: checklistCompletedAt, kind: 'checklist', words: 'Checklist done' });
  }
  if (closeReason && closedAt !== null) {
    happenings.push({ at: closedAt, kind: 'close', words: closeWords(closeReason).ended });
  }
  for (const { at, kind, appLabel } of events) {
    const words =
      kind === 'attempt' ? `Tried to open ${appLabel ?? 'a protected app'}` : OUTAGE_WORDS[kind];
    happenings.push({ at, kind, words });
  }
  return happenings.sort((a, b) => a.at - b.at);
}

function whatBroke(day: DaySession): string {
  const attempts = blockedAttempts(day);
  const often = attempts > 2 ? ` ${attempts} times` : attempts === 2 ? ' twice' : '';
  const causes = attempts ? [`You tried to open a locked app${often}.`] : [];
  if (day.events.some(({ kind }) => kind === 'switched_off')) {
    causes.push('The blocker was switched off after the close.');
  }
  return causes.join(' ');
}

function judge(day: DaySession | null, verdict: Verdict, isToday: boolean): [string, string] {
  if (day && verdict === 'broken') {
    return ['Broken day', `${whatBroke(day)} That sets the streak back to 0.`];
  }
  if (verdict === 'unguarded') {
    return [
      'Unguarded day',
      'The blocker was off for a time after the close. The streak stays as it was.',
    ];
  }
  if (verdict === 'clean') {
    return [
      isToday ? 'Clean so far' : 'Clean day',
      'You did your checklist and left your locked apps alone.',
    ];
  }
  return isToday
    ? ['No checklist yet', 'Today joins your streak once the checklist is done.']
    : ['No checklist', 'A day off leaves the streak as it was.'];
}

/** `day` is null for a date with no record. */
export function storyOf(day: DaySession | null, isToday: boolean): Story {
  const verdict = day ? verdictOf(day) : 'neutral';
  const [title, reason] = judge(day, verdict, isToday);
  return { verdict, title, reason, happenings: day ? happeningsOf(day) : [] };
}
