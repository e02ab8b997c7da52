import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { type JournalFilter, splitsDays } from '@/domain/review/journalFilter';
import { useSession } from '@/store/useOverview';

export interface EmptyActions {
  onClearFilter: () => void;
  onStart: (route: 'Checklist' | 'LogTrade' | 'Import') => void;
}

interface Props extends EmptyActions {
  filter: JournalFilter;
}

export function JournalEmpty({ filter, onClearFilter, onStart }: Props) {
  const { range } = filter;
  const needsChecklist = useSession(({ today }) => !!today.access.refuses.logTrade);
  const showAll = { label: 'Show all trades', onPress: onClearFilter };

  if (splitsDays(filter)) {
    return (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title="No trades found"
        message="Try other words, or fewer filters."
        action={showAll}
      />
    );
  }
  if (range) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        tone="neutral"
        title={range.from === range.to ? 'No trades on this day' : 'No trades on these days'}
        message="If you made one, you can still add it with the plus above."
        action={showAll}
      />
    );
  }
  return (
    <EmptyState
      icon="notebook-outline"
      title="No trades logged yet."
      message="Each trade you log is kept here, with its note and screenshots."
      action={
        needsChecklist
          ? { label: 'Go to the checklist', onPress: () => onStart('Checklist') }
          : { label: 'Log your first trade', icon: 'plus', onPress: () => onStart('LogTrade') }
      }
    >
      <Button
        variant="quiet"
        icon="tray-arrow-down"
        label="Import from your broker"
        onPress={() => onStart('Import')}
      />
    </EmptyState>
  );
}
