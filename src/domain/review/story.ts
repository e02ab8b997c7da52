import type { DaySession, Verdict } from '../model';
import { type Happening, happeningsOf, howOften } from './happenings';
import { blockedAttempts, countEvents, isDayOff, verdictOf } from './verdict';

export interface Story {
  verdict: Verdict;
  title: string;
  /** Why the day has its verdict, and what that does to the streak. */
  reason: string;
  /** In order of time. */
  happenings: Happening[];
}

function whatBroke(day: DaySession): string {
  const attempts = blockedAttempts(day);
  const causes = attempts ? [`You tried to open a locked app${howOften(attempts)}.`] : [];
  if (countEvents(day, 'switched_off')) causes.push('The blocker was switched off during a lock.');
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
  if (day && verdict === 'clean') {
    return [
      isToday ? 'Clean so far' : 'Clean day',
      countEvents(day, 'covered')
        ? 'You did your checklist, and nothing that was covered counts against you.'
        : 'You did your checklist and left your locked apps alone.',
    ];
  }
  if (day && isDayOff(day)) return ['Day off', 'It leaves the streak as it was.'];
  return isToday
    ? ['No checklist yet', 'Today joins your streak once the checklist is done.']
    : ['No checklist', 'A day without one leaves the streak as it was.'];
}

/** `day` is null for a date with no record. */
export function storyOf(day: DaySession | null, isToday: boolean): Story {
  const verdict = day ? verdictOf(day) : 'neutral';
  const [title, reason] = judge(day, verdict, isToday);
  return { verdict, title, reason, happenings: day ? happeningsOf(day) : [] };
}
