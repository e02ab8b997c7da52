import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { Skeleton, SkeletonBlock, SkeletonFigure } from '@/components/Skeleton';
import { DeliveryHelp } from '@/features/reminders/DeliveryHelp';
import { reminderProblem, sessionNoticeProblem } from '@/features/reminders/deliveryProblem';
import { ReminderCard } from '@/features/reminders/ReminderCard';
import { SessionNoticeSwitch } from '@/features/reminders/SessionNoticeSwitch';
import { useDelivery, useReminders } from '@/store/queries/reminders';
import { usePreference } from '@/store/usePreference';

import type { StackProps } from '../routes';

export function RemindersScreen({ navigation }: StackProps<'Reminders'>) {
  const read = useReminders();
  const reminders = read.data;
  const { data: delivery } = useDelivery();
  const [wantsNotice] = usePreference('sessionNotice');
  const problem =
    delivery &&
    (reminderProblem(reminders ?? [], delivery) ?? (wantsNotice && sessionNoticeProblem(delivery)));

  return (
    <Screen
      title="Reminders"
      onBack={navigation.goBack}
      footer={
        <Button
          icon="plus"
          label="Add reminder"
          onPress={() => navigation.navigate('EditReminder')}
        />
      }
    >
      {problem && <DeliveryHelp problem={problem} />}
      {read.isPending && (
        <Skeleton>
          <Card>
            <SkeletonFigure />
            <SkeletonBlock height={34} corners="pill" />
          </Card>
        </Skeleton>
      )}
      {read.isError && <ErrorState title="Your reminders could not be read" read={read} />}
      {reminders?.length === 0 && (
        <EmptyState
          icon="bell-outline"
          title="No reminders yet"
          message="Add one for your morning checklist, or to log your trades at the close."
        />
      )}
      {reminders?.map((reminder) => (
        <ReminderCard
          key={reminder.id}
          reminder={reminder}
          problem={delivery && reminderProblem([reminder], delivery)}
          onOpen={(reminderId) => navigation.navigate('EditReminder', { reminderId })}
        />
      ))}
      <SessionNoticeSwitch />
    </Screen>
  );
}
