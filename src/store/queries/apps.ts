import { READ_ONCE, useRead } from '../useRead';
import { keys } from './keys';

/** Listing every app is slow, and no command changes the list, so only `refetch` renews it. */
export const useInstalledApps = () =>
  useRead(keys.installedApps, ({ device }) => device.blocker.listApps(), READ_ONCE);
