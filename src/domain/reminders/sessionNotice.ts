import type { Today } from '../lock/today';
import type { Instant, LocalTime } from '../model';
import { formatTime } from '../time/words';

const WARNING_LEAD_MS = 10 * 60 * 1000;

export interface Message {
  title: string;
  body: string;
}

/** What the notification shade says about an open session. */
export interface SessionNotice extends Message {
  endsAt: Instant;
  warning: Message & { at: Instant };
}

/** Null unless the session is open. */
export function sessionNoticeOf(today: Today, { now, region }: LocalTime): SessionNotice | null {
  const { day, endsAt, used, limits } = today;
  if (day.state !== 'open' || now >= endsAt) return null;
  return {
    title: `${used} / ${limits.maxTradesPerDay} trades`,
    body: 'Your session is open. Tap to log a trade.',
    endsAt,
    warning: {
      // The time and not "in ten minutes", because Android may deliver it late.
      title: `Your apps lock at ${formatTime(endsAt, region)}`,
      body: 'Check your open positions and log your trades.',
      at: endsAt - WARNING_LEAD_MS,
    },
  };
}
