import type { AppChoice, ProtectedApp } from '../model';
import { Refusal } from '../refusal';
import { holdingOf } from './access';
import { type Calendar, dayInForce, isClosed, withToday } from './ledger';
import { afterCoolingOff } from './strictMode';

export const isProtected = ({ apps }: Calendar, packageId: string): boolean =>
  apps.some((app) => app.packageId === packageId);

const ticked = (calendar: Calendar, { packageId, label }: AppChoice): ProtectedApp => ({
  packageId,
  addedAt: calendar.checkpoint.now,
  lastSeenAt: null,
  ...calendar.apps.find((app) => app.packageId === packageId),
  label,
  leavesAt: null,
});

export function addApps<T extends Calendar>(calendar: T, apps: readonly AppChoice[]): T {
  const missing = apps.filter((app) => !isProtected(calendar, app.packageId));
  return { ...calendar, apps: [...calendar.apps, ...missing.map((app) => ticked(calendar, app))] };
}

/** While a closed day is in force, every app that was protected while it was closed is on the list. */
export function keepClosedApps<T extends Calendar>(stored: T): T {
  const day = dayInForce(stored);
  if (!isClosed(day)) return stored;
  const calendar = addApps(stored, day.closedApps);
  const added = calendar.apps
    .filter((app) => !day.closedApps.some(({ packageId }) => packageId === app.packageId))
    .map(({ packageId, label }) => ({ packageId, label }));
  return withToday(calendar, { closedApps: [...day.closedApps, ...added] });
}

/** `chosen` is the whole new list. */
export function chooseApps<T extends Calendar>(calendar: T, chosen: readonly AppChoice[]): T {
  const wanted = new Map(chosen.map((app) => [app.packageId, ticked(calendar, app)]));
  const unticked = calendar.apps.filter((app) => !wanted.has(app.packageId));
  const holding = holdingOf(calendar);
  if (holding && unticked.some((app) => app.leavesAt === null)) {
    throw new Refusal(`Apps cannot be removed ${holding}.`);
  }
  const leaving = unticked
    .filter((app) => calendar.profile.strict || app.leavesAt !== null)
    .map((app) => ({ ...app, leavesAt: app.leavesAt ?? afterCoolingOff(calendar) }));
  return { ...calendar, apps: [...wanted.values(), ...leaving] };
}
