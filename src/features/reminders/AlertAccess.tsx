import { useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Notice } from '@/components/Notice';
import { useDelivery } from '@/store/queries/reminders';
import { useCommand } from '@/store/useCommand';

import { type DeliveryProblem, INEXACT, sessionNoticeProblem } from './deliveryProblem';

/** For a rule that locks by the clock: `ask` for notifications, and then for exact alarms. */
export function useAskForAlerts() {
  const [isOffering, setOffering] = useState(false);
  const openAlarmSettings = useCommand(INEXACT.remedy).run;
  const askPermission = useCommand(async ({ device }) => {
    await device.notificationAccess.ask();
    return device.notificationAccess.read();
  }).run;

  async function ask(): Promise<void> {
    const access = await askPermission();
    setOffering(!!access?.notifications && !access.exactAlarms);
  }

  const dialog = (
    <ConfirmDialog
      visible={isOffering}
      title="Get warnings on the minute?"
      message="Dawnlatch warns you ten minutes before your apps lock, and tells you when a pause ends. Android can hold that back for up to an hour, unless you allow “Alarms & reminders”."
      confirmLabel="Allow"
      dismissLabel="Not now"
      onDismiss={() => setOffering(false)}
      onConfirm={() => {
        setOffering(false);
        void openAlarmSettings();
      }}
    />
  );
  return { ask, dialog };
}

function Warning({ problem }: { problem: DeliveryProblem }) {
  const { run } = useCommand(problem.remedy);
  const words = problem.onlyDelays
    ? { lead: 'Warnings may come after your apps have locked.', message: problem.message }
    : { lead: problem.lead, message: 'Your apps will lock and open on time, with no warning.' };

  return (
    <Notice
      {...words}
      icon={problem.icon}
      action={{ label: problem.remedyLabel, onPress: () => void run() }}
    />
  );
}

/** Draws nothing while notifications and exact alarms are both allowed. */
export function AlertAccessWarning() {
  const { data: delivery } = useDelivery();
  const problem = delivery && sessionNoticeProblem(delivery);
  return problem ? <Warning problem={problem} /> : null;
}
