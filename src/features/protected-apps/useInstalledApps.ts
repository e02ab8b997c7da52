import { useQuery } from '@tanstack/react-query';

import { useAppStore } from '@/store/appStore';

/** Listing every app is slow, and no command changes the list, so only `refetch` renews it. */
export function useInstalledApps() {
  const { runner, reads } = useAppStore();
  return useQuery(
    {
      queryKey: ['installed apps'],
      queryFn: () => runner.device.blocker.listApps(),
      staleTime: 'static',
    },
    reads,
  );
}

/** Lists them while the trader is on the earlier steps of set-up. */
export function ReadAppsAhead() {
  useInstalledApps();
  return null;
}
