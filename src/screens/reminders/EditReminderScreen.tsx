import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { ReminderForm } from '@/features/reminders/ReminderForm';
import { useReminders } from '@/features/reminders/useReminders';

import type { StackProps } from '../routes';

export function EditReminderScreen({ navigation, route }: StackProps<'EditReminder'>) {
  const reminderId = route.params?.reminderId;
  const { data: reminders, isError, refetch } = useReminders();

  if (reminderId && !reminders) {
    return (
      <Screen title="Edit reminder" onBack={navigation.goBack}>
        {isError ? (
          <ErrorState title="This reminder could not be read" onRetry={() => void refetch()} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }
  return (
    <ReminderForm
      reminder={reminders?.find(({ id }) => id === reminderId)}
      onBack={navigation.goBack}
    />
  );
}
