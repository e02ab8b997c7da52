import { useIsFocused } from '@react-navigation/native';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Notice } from '@/components/Notice';
import { useCommand } from '@/store/useCommand';
import { usePreference } from '@/store/usePreference';

import { type DeliveryProblem, INEXACT } from './deliveryProblem';

/** Says what is in the way. Exact alarms are also offered in a dialog, the first time only. */
export function DeliveryHelp({ problem }: { problem: DeliveryProblem }) {
  const { icon, lead, message, remedyLabel, remedy } = problem;
  const { run } = useCommand(remedy);
  const [wasOffered, setOffered] = usePreference('exactAlarmsOffered');
  const isFocused = useIsFocused();

  return (
    <>
      <Notice
        icon={icon}
        lead={lead}
        message={message}
        action={{ label: remedyLabel, onPress: () => void run() }}
      />
      <ConfirmDialog
        visible={problem === INEXACT && !wasOffered && isFocused}
        title="Get reminders on the minute?"
        message="Android can hold a reminder back for up to an hour, unless you allow “Alarms & reminders” for Dawnlatch."
        confirmLabel="Allow"
        dismissLabel="Not now"
        onDismiss={() => setOffered(true)}
        onConfirm={() => {
          setOffered(true);
          void run();
        }}
      />
    </>
  );
}
