import type { AccessKind } from '@/domain/lock/accessTable';
import { STATE_SENTENCES } from '@/domain/lock/accessWords';
import type { Today } from '@/domain/lock/today';
import type { LocalTime } from '@/domain/model';
import { formatTimeAndDay } from '@/domain/time/words';

export function describeAccess({ access, reopensAt }: Today, localTime: LocalTime): string {
  switch (access.kind) {
    case 'checklist':
      return 'Your apps open as soon as your checklist is done.';
    case 'open':
      return `Your apps are unlocked until ${formatTimeAndDay(access.until, localTime)}, or until a trade locks them.`;
    case 'paused':
    case 'day_off':
    case 'closed':
      return `${STATE_SENTENCES[access.kind]} Your apps are locked until ${formatTimeAndDay(reopensAt, localTime)}.`;
  }
}

export function costOfSwitchingOff(kind: AccessKind, isStrict: boolean): string {
  if (isStrict) return 'In strict mode, that ends your streak whenever your apps should be locked.';
  return kind === 'closed'
    ? 'While your session is closed, that ends your streak.'
    : 'That ends your streak only once your session has closed.';
}

const IN_SESSION = 'Log the trade from Home. It counts towards today’s limits as usual.';

export const AFTERWARDS: Record<AccessKind, string> = {
  checklist: 'Do your checklist, then log the trade from Home. It counts towards today’s limits.',
  open: IN_SESSION,
  paused: IN_SESSION,
  day_off:
    'Log the trade from Home. One logged on a day off goes in your journal, and leaves your streak alone.',
  closed:
    'Log the trade from Home. One logged after the close goes in your journal, and does not end your streak.',
};
