import { Row } from '@/components/Row';
import { useDelivery, useReminders } from '@/store/queries/reminders';
import { useRegion } from '@/store/useOverview';

import { summariseReminders } from './summaries';

export function RemindersRow({ onPress }: { onPress: () => void }) {
  const region = useRegion();
  const { data: reminders } = useReminders();
  const { data: delivery } = useDelivery();
  const isMuted = delivery?.reminders === false && reminders?.some(({ enabled }) => enabled);
  // A space holds the line while they are read.
  const summary = reminders ? summariseReminders(reminders, region) : ' ';

  return (
    <Row
      icon={isMuted ? 'bell-off-outline' : 'bell-outline'}
      iconTone={isMuted ? 'caution' : 'brand'}
      title="Reminders"
      subtitle={isMuted ? 'Notifications are off' : summary}
      onPress={onPress}
    />
  );
}
