import type { Today } from '../lock/today';
import type { Instant, LocalTime } from '../model';
import { formatTime } from '../time/words';
import type { Alert, Message } from './alerts';

const WARNING_LEAD_MS = 10 * 60 * 1000;

/** What the notification shade says about an open session. */
export interface SessionNotice extends Message {
  endsAt: Instant;
}

/** Null unless the session is open. */
export function sessionNoticeOf(today: Today, now: Instant): SessionNotice | null {
  const { access, used, limits } = today;
  const { endsAt } = today.day;
  if (!access.inSession || now >= endsAt) return null;
  return {
    title: `${used} / ${limits.maxTradesPerDay} trades`,
    body: 'Your session is open. Tap to log a trade.',
    endsAt,
  };
}

export function sessionAlertsOf(
  { access, day: { endsAt } }: Today,
  { region }: LocalTime,
): Alert[] {
  if (!access.inSession) return [];
  return [
    {
      kind: 'reset',
      // The time and not "in ten minutes", because Android may deliver it late.
      title: `Your apps lock at ${formatTime(endsAt, region)}`,
      body: 'Check your open positions and log your trades.',
      at: endsAt - WARNING_LEAD_MS,
      endsAt,
    },
  ];
}
