import { Row } from '@/components/Row';
import { reminderProblem } from '@/features/reminders/deliveryProblem';
import { useDelivery, useReminders } from '@/store/queries/reminders';
import { useRegion } from '@/store/useOverview';

import { summariseReminders } from './summaries';

export function RemindersRow({ onPress }: { onPress: () => void }) {
  const region = useRegion();
  const { data: reminders } = useReminders();
  const { data: delivery } = useDelivery();
  const problem = reminders && delivery && reminderProblem(reminders, delivery);
  const warning = problem?.summary ? problem : null;
  // A space holds the line while they are read.
  const summary = reminders ? summariseReminders(reminders, region) : ' ';

  return (
    <Row
      icon={warning?.icon ?? 'bell-outline'}
      iconTone={warning ? 'caution' : 'brand'}
      title="Reminders"
      subtitle={warning?.summary ?? summary}
      onPress={onPress}
    />
  );
}
