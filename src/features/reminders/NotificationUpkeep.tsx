import isEqual from 'fast-deep-equal';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Destination } from '@/device/notifications/notificationDevice';
import { sessionAlertsOf } from '@/domain/reminders/sessionAlerts';
import { syncReminders } from '@/services/reminders';
import { syncSessionNotice } from '@/services/sessionNotice';
import { useAppStore } from '@/store/appStore';
import { keys } from '@/store/queries/keys';
import { usePreference } from '@/store/usePreference';

/** Runs `sync` at once and on each return to the front. Gives the function that stops it. */
function nowAndOnReturn(sync: () => void) {
  sync();
  const returns = AppState.addEventListener('change', (state) => {
    if (state === 'active') sync();
  });
  return () => returns.remove();
}

function useSessionAlerts() {
  const { runner, overviewStore } = useAppStore();
  const [wantsNotice] = usePreference('sessionNotice');

  useEffect(() => {
    let lastSet: unknown;

    /** Most commands change no alert, and so ask nothing of the phone. */
    function syncIfChanged() {
      const { overview } = overviewStore.getState();
      const session = overview?.session;
      const alerts = session ? sessionAlertsOf(session, overview.region, wantsNotice) : [];
      // A notice's timeout is a length, which any move of the clock puts out.
      const wanted = [alerts, session?.ledger.checkpoint.movedToday];
      if (!isEqual(wanted, lastSet)) void syncSessionNotice(runner.device, alerts);
      lastSet = wanted;
    }

    const stops = [
      overviewStore.subscribe(syncIfChanged),
      nowAndOnReturn(() => {
        lastSet = null;
        syncIfChanged();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [runner, overviewStore, wantsNotice]);
}

/** Keeps the phone's notifications in step with the records, and follows taps on them. */
export function NotificationUpkeep({ onOpen }: { onOpen: (screen: 'Home' | 'LogTrade') => void }) {
  const { runner, overviewStore, queryClient } = useAppStore();

  useSessionAlerts();
  useEffect(() => nowAndOnReturn(() => void syncReminders(runner)), [runner]);

  useEffect(() => {
    const { shade } = runner.device;

    function onTap(destination: Destination | null) {
      // Android hands an old tap over again when it restores the app from Recents.
      const isOpen = overviewStore.getState().overview?.session?.today.access.inSession;
      if (destination) onOpen(destination === 'logTrade' && isOpen ? 'LogTrade' : 'Home');
    }

    function onReminderShown(triggerId: string) {
      void syncReminders(runner, triggerId);
      void queryClient.invalidateQueries({ queryKey: keys.reminders });
    }

    shade.openingTap().then(onTap, () => undefined);
    return shade.listen({ onTap, onReminderShown });
  }, [runner, overviewStore, queryClient, onOpen]);

  return null;
}
