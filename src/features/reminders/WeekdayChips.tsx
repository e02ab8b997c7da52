import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChoiceChips';
import { Field } from '@/components/Field';
import { shortWeekdayName, WEEK, weekdayName } from '@/domain/reminders/words';

interface Props {
  value: number[];
  error: string | undefined;
  onChange: (weekdays: number[]) => void;
}

export function WeekdayChips({ value, error, onChange }: Props) {
  const toggle = (pressed: number) =>
    onChange(WEEK.filter((weekday) => value.includes(weekday) !== (weekday === pressed)));

  return (
    <Field label="Repeat on" error={error}>
      <ChipGroup>
        {WEEK.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={shortWeekdayName(weekday)}
            aria-label={weekdayName(weekday)}
            icon={value.includes(weekday) ? 'check' : 'plus'}
            selected={value.includes(weekday)}
            onPress={() => toggle(weekday)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
