import { useOverview } from '../useOverview';
import { READ_ONCE, useRead } from '../useRead';
import { keys } from './keys';

/** Listing every app is slow, and no command changes the list, so only `refetch` renews it. */
export const useInstalledApps = () =>
  useRead(keys.installedApps, ({ device }) => device.blocker.listApps(), READ_ONCE);

/** The saved list, by whether each app is on this phone. Until that is known, all are taken to be. */
export function useProtectedApps() {
  const apps = useOverview(({ session }) => session?.ledger.apps) ?? [];
  const packageIds = apps.map((app) => app.packageId);
  const { data: missingIds } = useRead(keys.missingApps(packageIds), async ({ device }) => {
    const found = await device.blocker.findApps(packageIds);
    return packageIds.filter((id) => !found.some((app) => app.packageId === id));
  });

  return {
    installed: apps.filter((app) => !missingIds?.includes(app.packageId)),
    missing: apps.filter((app) => missingIds?.includes(app.packageId)),
  };
}
