import type { ViewProps } from 'react-native';

import { space } from '@/theme/tokens';

import { Chip } from './Chip';
import type { ChoiceProps } from './choice';
import { Field } from './Field';
import { Stack } from './Stack';

/** Chips that wrap. Their touch targets already space the lines. */
export function ChipGroup(props: Omit<ViewProps, 'style'>) {
  return <Stack row wrap style={{ columnGap: space.sm }} {...props} />;
}

export function ChoiceChips<const Value>({
  label,
  showLabel,
  options,
  value,
  onChange,
  error,
}: ChoiceProps<Value>) {
  return (
    <Field label={showLabel ? label : undefined} error={error}>
      <ChipGroup role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
