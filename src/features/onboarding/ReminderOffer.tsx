import { useEffect } from 'react';

import { type SuggesterProps, Suggestion } from '@/features/shared/Suggestion';
import { useReminders } from '@/store/queries/reminders';
import { useSession } from '@/store/useOverview';
import { usePreference } from '@/store/usePreference';

interface Props extends SuggesterProps {
  onAdd: () => void;
}

function UntilThereIsOne({ otherwise, onAdd, onSettled }: Props & { onSettled: () => void }) {
  const { data: reminders, isError } = useReminders();
  const hasOne = !!reminders?.length;

  useEffect(() => {
    if (hasOne) onSettled();
  }, [hasOne, onSettled]);

  if (hasOne || isError) return otherwise;
  if (!reminders) return null;
  return (
    <Suggestion
      icon="bell-outline"
      title="Add a morning reminder"
      subtitle="A nudge to do your checklist before you trade"
      onPress={onAdd}
      dismiss={{ label: 'No reminder', onPress: onSettled }}
    />
  );
}

/** Stands from set-up until it is turned down or a reminder is added, but not during a session. */
export function ReminderOffer(props: Props) {
  const [isOffered, setOffered] = usePreference('offersReminder');
  const inSession = useSession(({ today }) => today.access.inSession);
  if (!isOffered || inSession) return props.otherwise;
  return <UntilThereIsOne {...props} onSettled={() => setOffered(false)} />;
}
