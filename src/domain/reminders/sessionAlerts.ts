import { nextTradingStart } from '../lock/access';
import { comingDays } from '../lock/comingDays';
import { type Calendar, savedLimits } from '../lock/ledger';
import { isTradingDate } from '../lock/timeOff';
import type { Today } from '../lock/today';
import type { Instant, Region } from '../model';
import { HOUR, MINUTE } from '../time/units';
import { formatTime, formatTimeThroughout } from '../time/words';
import type { Alert, Message } from './alerts';
import { noticeFor, type Stretch, stretchesOf } from './sessionNotice';

const WARNING_LEAD_MS = 10 * MINUTE;
const CHECK_POSITIONS = 'Check your open positions and log your trades.';

/** It gives the time and not "in ten minutes", because Android may deliver it late. */
const warningOf = (endsAt: Instant, { title, body }: Message, region: Region): Alert => ({
  kind: 'lock',
  title: `${title} at ${formatTime(endsAt, region)}`,
  body,
  at: endsAt - WARNING_LEAD_MS,
  endsAt,
});

function endOfPause({ access }: Stretch, open: Stretch, region: Region): Alert {
  const pause = access.cause === 'break' ? 'break' : 'pause';
  const startsWindow = open.access.since === access.until;
  return {
    kind: 'unlock',
    title: startsWindow ? 'Your trading hours have begun' : `Your ${pause} is over`,
    body: `Your apps are unlocked until ${formatTimeThroughout(open.endsAt, open, region)}.`,
    at: open.startsAt,
    endsAt: Math.min(open.startsAt + HOUR, open.endsAt),
  };
}

/** The next day off that begins while the apps are open, or a checklist could open them. */
function nextDayOffStart(calendar: Calendar, last: Stretch['access'], zone: string) {
  const from = last.holding ? nextTradingStart(calendar, zone) : last.until;
  return comingDays(calendar, zone).find(
    ({ date, startsAt }) =>
      startsAt >= from + calendar.checkpoint.clockOffset &&
      !isTradingDate(savedLimits(calendar), date),
  )?.startsAt;
}

/**
 * All that the phone is to show of the session from now on, with no need of the app: warnings, the
 * ends of pauses and, if it is wanted, the session notice for each stretch.
 */
export function sessionAlertsOf(
  { ledger, today }: { ledger: Calendar; today: Today },
  region: Region,
  wantsNotice: boolean,
): Alert[] {
  const stretches = stretchesOf(today, ledger.checkpoint.clockOffset);
  const last = stretches.at(-1);
  const dayOffAt = nextDayOffStart(ledger, (last ?? today).access, region.zone);
  const dayOff = { title: 'Your day off begins', body: CHECK_POSITIONS };
  // A trader with neither hours nor the notice has not asked to hear of every reset.
  const lock = (wantsNotice || today.limits.hours) && {
    title: 'Your apps lock',
    body: CHECK_POSITIONS,
  };

  const alerts = stretches.flatMap((stretch, index): Alert | [] => {
    const next = stretches[index + 1];
    if (stretch.access.covered) return next ? endOfPause(stretch, next, region) : [];
    const message = stretch.endsAt === dayOffAt ? dayOff : lock;
    if (!message) return [];
    const warning = warningOf(stretch.endsAt, message, region);
    return { ...warning, at: Math.max(warning.at, stretch.startsAt) };
  });
  // With trading hours the apps lock as the last window ends, which has its own warning.
  if (dayOffAt && dayOffAt !== last?.endsAt && !savedLimits(ledger).hours)
    alerts.push(warningOf(dayOffAt, dayOff, region));
  const notices = wantsNotice ? stretches.map((stretch) => noticeFor(stretch, today, region)) : [];
  return [...notices, ...alerts];
}
