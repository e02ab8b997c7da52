import { Dialog } from '@/components/Dialog';
import type { DayDate } from '@/domain/model';
import { dayHeading } from '@/domain/review/journalWords';
import { StoryContent } from '@/features/history/StoryContent';
import { useSession } from '@/store/useOverview';

interface Props {
  date: DayDate;
  onOpenJournal: () => void;
  onWrapUp: (date: DayDate) => void;
  onDismiss: () => void;
}

export function DayDialog({ date, onOpenJournal, onWrapUp, onDismiss }: Props) {
  const today = useSession((session) => session.today.day.date);

  return (
    <Dialog
      visible
      title={dayHeading(date, today)}
      dismissLabel="Close"
      onDismiss={onDismiss}
      action={{ label: 'Open in Journal', variant: 'outline', onPress: onOpenJournal }}
    >
      <StoryContent date={date} onWrapUp={onWrapUp} />
    </Dialog>
  );
}
