import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { Skeleton, SkeletonFields } from '@/components/Skeleton';
import { ReminderForm } from '@/features/reminders/ReminderForm';
import { useReminders } from '@/store/queries/reminders';

import type { StackProps } from '../routes';

export function EditReminderScreen({ navigation, route }: StackProps<'EditReminder'>) {
  const reminderId = route.params?.reminderId;
  const read = useReminders();
  const reminders = read.data;

  if (reminderId && !reminders) {
    return (
      <Screen title="Edit reminder" onBack={navigation.goBack}>
        {read.isError ? (
          <ErrorState title="This reminder could not be read" read={read} />
        ) : (
          <Skeleton>
            <SkeletonFields count={3} />
          </Skeleton>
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
