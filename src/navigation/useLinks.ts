import { useEffect, useEffectEvent, useState } from 'react';
import { Linking } from 'react-native';

import type { Errand } from '@/features/session/BackToBroker';
import type { Session } from '@/services/overview';
import { useAppStore } from '@/store/appStore';

export type Entrance = 'Home' | 'LogTrade' | 'OpenPosition';

/** Sent by the Block Overlay's buttons. The log prompt's names the app that it was covering. */
const LINK = /^dawnlatch:\/\/(home|log|position)(?:\?app=(.*))?$/;

function entranceFor(place: string, { today, ledger }: Session, mayBeOld: boolean): Entrance {
  const { inSession, covered } = today.access;
  if (place === 'log' && inSession && (ledger.checkpoint.unloggedVisit || !mayBeOld))
    return 'LogTrade';
  return place === 'position' && (covered || !mayBeOld) ? 'OpenPosition' : 'Home';
}

/** Follows the overlay's links once the navigator is ready. Gives the errand that one began. */
export function useLinks(isReady: boolean, open: (entrance: Entrance) => void): Errand | null {
  const { overviewStore } = useAppStore();
  const [errand, setErrand] = useState<Errand | null>(null);

  const follow = useEffectEvent((url: string | null, mayBeOld: boolean) => {
    const session = overviewStore.getState().overview?.session;
    const [, place, packageId] = url?.match(LINK) ?? [];
    if (!place || !session) return;

    const entrance = entranceFor(place, session, mayBeOld);
    const broker = session.ledger.apps.find((app) => app.packageId === packageId);
    if (broker && entrance === 'LogTrade') {
      const begun: Errand = {
        broker,
        tradesBefore: session.today.trades.length,
        end: () => setErrand((latest) => (latest === begun ? null : latest)),
      };
      setErrand(begun);
    }
    open(entrance);
  });

  useEffect(() => {
    if (!isReady) return;
    // The activity keeps its last link, and gives it again whenever the screens start afresh.
    Linking.getInitialURL().then(
      (url) => follow(url, true),
      () => undefined,
    );
    const links = Linking.addEventListener('url', ({ url }) => follow(url, false));
    return () => links.remove();
  }, [isReady]);

  return errand;
}
