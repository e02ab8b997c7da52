import type { Instant } from '../model';

export interface Message {
  title: string;
  body: string;
}

/** A notification that comes once, at a set time. */
export interface Alert extends Message {
  /** Tells it from another alert that ends at the same time. */
  kind: string;
  at: Instant;
  /** When its words stop being true, and it is taken away. Later than `at`. */
  endsAt: Instant;
}

/** With the reminders' 280, well within the 500 alarms that Android allows an app. */
export const MOST_ALERTS = 100;

/** This kind is a session notice: it makes no sound, and opens Log trade and not Home. */
export const NOTICE_KIND = 'notice';

const ID_PREFIX = 'alert:';
/** An update can find this one waiting: it was the only alert up to 1.0.2. */
const EARLIER_ID = 'reset-warning';

/** An id carries its alert's end, so that a late arrival can be judged with no records read. */
export const alertId = ({ kind, endsAt }: Alert): string => `${ID_PREFIX}${kind}:${endsAt}`;

export const isAlert = (id: string): boolean => id.startsWith(ID_PREFIX) || id === EARLIER_ID;

export const isNotice = (id: string): boolean => id.startsWith(`${ID_PREFIX}${NOTICE_KIND}:`);

export const endOfAlert = (id: string): Instant => Number(id.split(':').at(-1));

export const hasEnded = (id: string, now: Instant): boolean =>
  id === EARLIER_ID || now >= endOfAlert(id);

/** What to cancel and schedule so that the phone's alerts, waiting or shown, are `alerts`. */
export function planAlerts(alerts: Alert[], idsOnPhone: string[], now: Instant) {
  const wanted = alerts
    .filter(({ endsAt }) => endsAt > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_ALERTS);
  const wantedIds = new Set(wanted.map(alertId));
  return {
    strayIds: idsOnPhone.filter((id) => isAlert(id) && !wantedIds.has(id)),
    // One that is due is left as it is: shown, dismissed, or held back by Android.
    toSchedule: wanted.filter(({ at }) => at > now),
  };
}
