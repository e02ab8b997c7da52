import { useNavigation } from '@react-navigation/native';
import { createContext, use, useEffect } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useOnScreen } from '@/components/useOnScreen';
import type { AppChoice } from '@/domain/model';
import { returnToBroker } from '@/services/session';
import { useCommand } from '@/store/useCommand';
import { useSession } from '@/store/useOverview';

/** A trip to Log trade that began on the log prompt. */
export interface Errand {
  /** The app that the prompt was covering. */
  broker: AppChoice;
  tradesBefore: number;
  end: () => void;
}

export const ErrandContext = createContext<Errand | null>(null);

function WayBack({ broker, tradesBefore, end }: Errand) {
  const navigation = useNavigation();
  const isSaved = useSession(({ today }) => today.trades.length > tradesBefore);
  const isAllowed = useSession(({ today }) => !today.access.covered);
  const isOnScreen = useOnScreen();
  const { run, busy, error } = useCommand(returnToBroker, { ifFailed: 'It did not open.' });

  // The errand ends on coming back to Home with no trade, or on leaving Home after one.
  useEffect(() => {
    if (!isSaved) return navigation.addListener('focus', end);
    return isOnScreen ? end : undefined;
  }, [isSaved, isOnScreen, navigation, end]);

  if (!isSaved || !isAllowed) return null;
  return (
    <>
      {!!error && <Notice kind="error" message={error} />}
      <Button
        variant="outline"
        icon="arrow-u-left-top"
        label={`Back to ${broker.label}`}
        busy={busy}
        onPress={() => void run(broker.packageId)}
      />
    </>
  );
}

export function BackToBroker() {
  const errand = use(ErrandContext);
  return errand && <WayBack {...errand} />;
}
