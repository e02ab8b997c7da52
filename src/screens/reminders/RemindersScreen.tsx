import { useCallback } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { DeliveryHelp } from '@/features/reminders/DeliveryHelp';
import { hindranceTo, hindranceToSessionNotice } from '@/features/reminders/hindrance';
import { ReminderCard } from '@/features/reminders/ReminderCard';
import { SessionNoticeSwitch } from '@/features/reminders/SessionNoticeSwitch';
import { useDelivery, useReminders } from '@/features/reminders/useReminders';
import { usePreference } from '@/store/useOverview';

import type { StackProps } from '../routes';

export function RemindersScreen({ navigation }: StackProps<'Reminders'>) {
  const { data: reminders, isPending, isError, refetch } = useReminders();
  const { data: delivery } = useDelivery();
  const [wantsNotice] = usePreference('sessionNotice');
  const hindrance =
    delivery &&
    (hindranceTo(reminders ?? [], delivery) ?? (wantsNotice && hindranceToSessionNotice(delivery)));

  const open = useCallback(
    (reminderId: string) => navigation.navigate('EditReminder', { reminderId }),
    [navigation],
  );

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
      {hindrance && <DeliveryHelp hindrance={hindrance} />}
      {isPending && <LoadingState />}
      {isError && (
        <ErrorState title="Your reminders could not be read" onRetry={() => void refetch()} />
      )}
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
          hindrance={delivery && hindranceTo([reminder], delivery)}
          onOpen={open}
        />
      ))}
      <SessionNoticeSwitch />
    </Screen>
  );
}
