import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';

import type { Destination } from '@/device/notifications/notificationDevice';
import { syncReminders } from '@/services/reminders';
import { syncSessionNotice } from '@/services/sessionNotice';
import { useAppStore } from '@/store/appStore';
import { keys } from '@/store/queries/keys';
import { useOverview } from '@/store/useOverview';
import { usePreference } from '@/store/usePreference';

interface Props {
  onOpenHome: () => void;
  onLogTrade: () => void;
}

/** Runs `sync` at once, when it changes, and on each return to the front. */
function useSync(sync: () => Promise<void>) {
  useEffect(() => {
    void sync();
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') void sync();
    });
    return () => returns.remove();
  }, [sync]);
}

/** Keeps the phone's notifications in step with the records, and follows taps on them. */
export function NotificationUpkeep({ onOpenHome, onLogTrade }: Props) {
  const { runner, overviewStore, queryClient } = useAppStore();
  const [wantsNotice] = usePreference('sessionNotice');
  const today = useOverview(({ session }) => (wantsNotice && session ? session.today : null));

  useSync(useCallback(() => syncSessionNotice(runner.device, today), [runner, today]));
  useSync(useCallback(() => syncReminders(runner), [runner]));

  useEffect(() => {
    const { shade } = runner.device;

    function onTap(destination: Destination | null) {
      // Android hands an old tap over again when it restores the app from Recents.
      const isOpen = overviewStore.getState().overview?.session?.today.access.inSession;
      if (destination === 'logTrade' && isOpen) onLogTrade();
      else if (destination) onOpenHome();
    }

    function onReminderShown(triggerId: string) {
      void syncReminders(runner, triggerId);
      void queryClient.invalidateQueries({ queryKey: keys.reminders });
    }

    shade.openingTap().then(onTap, () => undefined);
    return shade.listen({ onTap, onReminderShown });
  }, [runner, overviewStore, queryClient, onOpenHome, onLogTrade]);

  return null;
}
