import { type Access, byTheHours } from '../lock/access';
import { lockWordsOf } from '../lock/accessWords';
import type { Today } from '../lock/today';
import type { Instant, Region } from '../model';
import { formatTimeThroughout } from '../time/words';
import { type Alert, type Message, NOTICE_KIND } from './alerts';

/** What the notification shade says about a session, with a countdown to `endsAt`. */
export interface SessionNotice extends Message {
  endsAt: Instant;
}

/** An open or a paused part of the session. Its ends are by the phone's clock, as alarms are. */
export interface Stretch {
  access: Access;
  startsAt: Instant;
  endsAt: Instant;
}

/** The rest of the session, if nothing more is logged. */
export function stretchesOf({ access: current, day }: Today, clockOffset: number): Stretch[] {
  const stretches: Stretch[] = [];
  let access = current.inSession ? current : null;
  while (access) {
    const startsAt = stretches.at(-1)?.endsAt ?? access.since + clockOffset;
    stretches.push({ access, startsAt, endsAt: access.until + clockOffset });
    access = access.endsToday ? byTheHours(day, access.until) : null;
  }
  return stretches;
}

/** Each names its end, so that its words stay true if Android is late to replace it. */
export function noticeFor(stretch: Stretch, { used, limits }: Today, region: Region): Alert {
  const { access, startsAt: at, endsAt } = stretch;
  const trades = `${used} / ${limits.maxTradesPerDay} trades`;
  const until = `until ${formatTimeThroughout(endsAt, stretch, region)}`;
  const pause = lockWordsOf(access, region);
  return {
    kind: NOTICE_KIND,
    title: pause ? `Paused ${access.endsToday ? until : 'for today'} · ${trades}` : trades,
    body: `${pause?.reason ?? `Your session is open ${until}.`} Tap to log a trade.`,
    at,
    endsAt,
  };
}
