import type { IconName } from '@/components/Icon';
import { counted } from '@/domain/counted';
import type { Access } from '@/domain/lock/access';
import { daysOffFollow } from '@/domain/lock/reopening';
import type { Today } from '@/domain/lock/today';

interface Remark {
  icon: IconName;
  text: string;
}

const reassurance = (text: string): Remark => ({ icon: 'check-circle-outline', text });

export function headlineOf({ kind, cause, endsToday }: Access): string | null {
  switch (kind) {
    case 'checklist':
    case 'open':
      return null;
    case 'paused':
      if (cause !== 'hours') return 'Step away for a bit';
      return endsToday ? 'Not time yet' : 'That’s it for today';
    case 'day_off':
      return 'No trading today';
    case 'closed':
      return 'Done for today';
  }
}

/** What the countdown runs to. */
export function awaitedEvent({ access, day, reopensAt }: Today): string {
  if (access.endsToday) return 'Apps open';
  return access.kind === 'day_off' || daysOffFollow(day, reopensAt) ? 'Trading resumes' : 'New day';
}

function whyNotClean({ verdict, blockedAttempts }: Today): string | null {
  if (verdict === 'unguarded')
    return 'The blocker was not on throughout, so today adds nothing to your streak.';
  if (verdict !== 'broken') return null;
  const cause = blockedAttempts > 0 ? 'A locked app was opened' : 'The blocker was switched off';
  return `${cause}. Your next clean day starts a new streak.`;
}

function blemishesOf(today: Today): Remark[] {
  const remarks: Remark[] = [];
  const notClean = whyNotClean(today);
  const closedAt = today.day.closedAt ?? Infinity;
  const late = today.trades.filter((trade) => trade.afterClose || trade.loggedAt > closedAt).length;
  if (notClean) remarks.push({ icon: 'information-outline', text: notClean });
  if (late > 0) {
    const when = today.access.kind === 'day_off' ? 'on a day off' : 'after the close';
    remarks.push({ icon: 'clock-outline', text: `${counted(late, 'trade')} logged ${when}.` });
  }
  return remarks;
}

export function remarksOnLock(today: Today, missedLog: boolean): Remark[] {
  const { kind, cause, endsToday } = today.access;
  if (kind === 'paused') {
    const isBrief = endsToday && cause !== 'hours';
    return [reassurance(isBrief ? 'Your session is still open.' : 'You can still log trades.')];
  }

  const remarks = blemishesOf(today);
  if (kind === 'day_off')
    return remarks.length > 0 ? remarks : [reassurance('A day off leaves your streak alone.')];

  // No praise while the blocker's log is unread: it may show that a locked app was opened.
  if (remarks.length === 0 && !missedLog && cause !== 'precaution')
    remarks.push(reassurance('Still a clean day. Your rules worked.'));
  if (daysOffFollow(today.day, today.reopensAt))
    remarks.push({ icon: 'beach', text: 'Time off follows.' });
  return remarks;
}
