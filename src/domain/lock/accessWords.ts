import type { CoverWords } from '../blocker';
import type { Instant, Region } from '../model';
import { calendarDateAt, formatLongDate, formatTime, formatTimeThroughout } from '../time/words';
import type { Access } from './access';
import type { AccessKind } from './accessTable';
import { closeWords } from './limitTable';

export const STATE_SENTENCES: Record<AccessKind, string> = {
  checklist: 'Your session has not started.',
  open: 'Your session is open.',
  paused: 'Your session is paused.',
  day_off: 'Today is a day off.',
  closed: 'Your session is closed.',
};

const DAY_OFF_REASONS = {
  weekday: 'Today is not one of your trading days.',
  time_off: 'You are taking time off.',
  weekly_loss: 'You reached your weekly loss limit.',
};

const formatSince = ({ since, until }: Access, region: Region) =>
  formatTimeThroughout(since, { startsAt: since, endsAt: until }, region);

function pauseReason(access: Access & { kind: 'paused' }, region: Region): string {
  const since = formatSince(access, region);
  switch (access.cause) {
    case 'losses':
      return `Your loss at ${since} started a pause.`;
    case 'break':
      return `You started a break at ${since}.`;
    case 'hours':
      return access.endsToday
        ? 'It is outside your trading hours.'
        : 'Your trading hours are over for today.';
  }
}

/** What Home and the cover say of a lock; null if there is none. `{app}` is the app's name. */
export function lockWordsOf(access: Access, region: Region): CoverWords | null {
  switch (access.kind) {
    case 'open':
      return null;
    case 'checklist':
      return {
        look: 'card',
        title: 'Checklist first',
        reason: '{app} opens as soon as your morning checklist is done.',
        countdownLabel: 'Day resets in',
        note: 'Your rules, then the market',
      };
    case 'paused':
      return {
        look: 'ring',
        title: '{app} is paused',
        reason: pauseReason(access, region),
        countdownLabel: access.endsToday ? 'Apps open in' : 'New day in',
        note: 'This does not count against your streak.',
      };
    case 'day_off':
      return {
        look: 'ring',
        title: '{app} is locked',
        reason: DAY_OFF_REASONS[access.cause],
        countdownLabel: 'Trading resumes in',
        note: 'A day off leaves your streak alone.',
      };
    case 'closed':
      return {
        look: 'ring',
        title: '{app} is locked',
        reason: `${closeWords(access.cause).ended} at ${formatSince(access, region)}.`,
        countdownLabel: 'New day in',
        note: 'The market will be there tomorrow.',
      };
  }
}

/** The cover counts down to the reset, so it must say when that will unlock nothing. */
export const timeOffNote = (until: Instant, region: Region): string =>
  `Time off follows, until ${formatTime(until, region)} on ${formatLongDate(calendarDateAt(until, region))}.`;
