import { TRADING_PACKAGES } from '../apps/tradingApps';
import type { AppChoice } from '../model';
import { type Calendar, withCheckpoint } from './ledger';
import { addApps, isProtected } from './protectedApps';

/** In strict mode a listed app that is new since the last look is protected. Home asks of the rest. */
export function noteInstalledApps<T extends Calendar>(stored: T, installed: AppChoice[]): T {
  const { installedTradingApps: known, newApps } = stored.checkpoint;
  const isNew = ({ packageId }: AppChoice) => known !== null && !known.includes(packageId);
  const isWaiting = (app: AppChoice) =>
    newApps.some(({ packageId }) => packageId === app.packageId);
  const joining = installed.filter((app) => isNew(app) && TRADING_PACKAGES.includes(app.packageId));
  const calendar = stored.profile.strict ? addApps(stored, joining) : stored;
  return withCheckpoint(calendar, {
    installedTradingApps: installed.map((app) => app.packageId).sort(),
    newApps: installed
      .filter((app) => (isNew(app) || isWaiting(app)) && !isProtected(calendar, app.packageId))
      .map(({ packageId, label }) => ({ packageId, label })),
  });
}

export function answerNewApp<T extends Calendar>(
  calendar: T,
  packageId: string,
  protect: boolean,
): T {
  const { newApps } = calendar.checkpoint;
  const chosen = newApps.filter((app) => protect && app.packageId === packageId);
  return withCheckpoint(addApps(calendar, chosen), {
    newApps: newApps.filter((app) => app.packageId !== packageId),
  });
}

/** The packages that strict mode covers from the moment that one is installed. */
export function newcomersOf(calendar: Calendar): string[] {
  const known = calendar.checkpoint.installedTradingApps;
  if (!calendar.profile.strict || !known) return [];
  return TRADING_PACKAGES.filter((id) => !known.includes(id) && !isProtected(calendar, id));
}
