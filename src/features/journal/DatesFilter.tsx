import { useState } from 'react';

import { datePresets, sameRange } from '@/domain/review/journalDates';
import type { DateRange } from '@/domain/review/journalFilter';
import { rangeLabel } from '@/domain/review/journalWords';
import { DateRangePicker } from '@/features/shared/DateRangePicker';
import { useSession } from '@/store/useOverview';

import { FilterDialog } from './FilterDialog';

interface Props {
  value: DateRange | null;
  onChoose: (range: DateRange | null) => void;
  onDismiss: () => void;
}

export function DatesFilter({ value, onChoose, onDismiss }: Props) {
  const today = useSession((session) => session.today.day.date);
  const [isPicking, setPicking] = useState(false);
  if (isPicking)
    return <DateRangePicker value={value} onConfirm={onChoose} onDismiss={onDismiss} />;

  const presets = datePresets(today).map(({ label, range }) => ({
    title: label,
    selected: sameRange(range, value),
    onSelect: () => onChoose(range),
  }));
  const picked = presets.some(({ selected }) => selected) ? null : value;
  const other = {
    title: 'Choose dates',
    subtitle: picked ? rangeLabel(picked, today) : undefined,
    selected: !!picked,
    onSelect: () => setPicking(true),
  };
  return <FilterDialog title="Dates" choices={[...presets, other]} onDismiss={onDismiss} />;
}
