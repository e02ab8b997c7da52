import { useState } from 'react';

import { Button } from '@/components/Button';
import { AlertAccessWarning, useAskForAlerts } from '@/features/reminders/AlertAccess';
import { useDelivery } from '@/store/queries/reminders';

/** A break needs no rule, so nothing else may have asked to send the notification at its end. */
export function PauseAlertOffer() {
  const { data: delivery } = useDelivery();
  const { ask, dialog } = useAskForAlerts();
  const [hasAsked, setAsked] = useState(false);

  return (
    <>
      {hasAsked && <AlertAccessWarning />}
      {!hasAsked && delivery?.notifications === false && (
        <Button
          variant="quiet"
          icon="bell-outline"
          label="Notify me when my apps open"
          onPress={() => void ask().then(() => setAsked(true))}
        />
      )}
      {dialog}
    </>
  );
}
