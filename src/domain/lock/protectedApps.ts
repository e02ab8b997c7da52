import type { Instant, ProtectedApp } from '../model';
import { Refusal } from '../refusal';
import { dayInForce, type Ledger } from './ledger';
import { afterCoolingOff } from './strictMode';

export type AppChoice = Pick<ProtectedApp, 'packageId' | 'label'>;

/** `chosen` is the whole new list. */
export function chooseApps(ledger: Ledger, chosen: readonly AppChoice[], now: Instant): Ledger {
  const labels = new Map(chosen.map(({ packageId, label }) => [packageId, label]));
  const unticked = ledger.apps.filter((app) => !labels.has(app.packageId));
  if (dayInForce(ledger).state === 'closed' && unticked.some((app) => app.leavesAt === null)) {
    throw new Refusal('Apps cannot be removed while your session is closed.');
  }

  const ticked = [...labels].map(([packageId, label]) => ({
    packageId,
    addedAt: now,
    lastSeenAt: null,
    ...ledger.apps.find((app) => app.packageId === packageId),
    label,
    leavesAt: null,
  }));
  const leaving = unticked
    .filter((app) => ledger.profile.strict || app.leavesAt !== null)
    .map((app) => ({ ...app, leavesAt: app.leavesAt ?? afterCoolingOff(ledger, now) }));
  return { ...ledger, apps: [...ticked, ...leaving] };
}
