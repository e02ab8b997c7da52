import { useState } from 'react';

import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChoiceChips';
import { HeaderButton } from '@/components/HeaderButton';
import { NAMED_PERIODS, nameOfPeriod, type ReviewPeriod } from '@/domain/insights/reviewPeriod';
import { DateRangePicker } from '@/features/shared/DateRangePicker';
import { useSession } from '@/store/useOverview';

interface Props {
  period: ReviewPeriod;
  onChange: (period: ReviewPeriod) => void;
}

/** Dates that were chosen get a chip of their own. */
export function PeriodChips({ period, onChange }: Props) {
  const today = useSession((session) => session.today.day.date);
  return (
    <ChipGroup role="radiogroup" aria-label="Period">
      {[...new Set([...NAMED_PERIODS, period])].map((choice) => (
        <Chip
          key={nameOfPeriod(choice, today)}
          role="radio"
          label={nameOfPeriod(choice, today)}
          selected={choice === period}
          onPress={() => onChange(choice)}
        />
      ))}
    </ChipGroup>
  );
}

export function ChooseDates({ period, onChange }: Props) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <HeaderButton
        icon="calendar-range-outline"
        label="Choose dates"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <DateRangePicker
          value={typeof period === 'string' ? null : period}
          onConfirm={(range) => {
            setOpen(false);
            onChange(range);
          }}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}
