import { useState } from 'react';
import { TextInput } from 'react-native';

import { themedStyles } from '@/theme/themedStyles';
import { radius, size, space } from '@/theme/tokens';
import { largestScale, typography } from '@/theme/typography';

import { FieldError } from './Field';
import { IconButton } from './IconButton';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  subtitle?: string | undefined;
  value: number;
  /** A typed number arrives as it is, or as NaN: the form refuses it, and no other is saved. */
  onChange: (value: number) => void;
  min: number;
  max: number;
  /** The buttons go to the next multiple of this. */
  stride?: number;
}

const wholeNumber = (text: string) => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN);

export function Stepper({ label, subtitle, value, onChange, min, max, stride = 1 }: Props) {
  const styles = useStyles();
  const [typed, setTyped] = useState('');
  const valid = value >= min && value <= max;
  const goTo = (strides: number) => onChange(Math.min(max, Math.max(min, strides * stride || min)));

  return (
    <Stack gap="xs" style={styles.row}>
      <Stack row wrap gap="xs">
        <Stack style={styles.rowLabel}>
          <Text variant="bodyMedium">{label}</Text>
          {!!subtitle && (
            <Text variant="caption" color="inkSoft">
              {subtitle}
            </Text>
          )}
        </Stack>
        <Stack row justify="space-between" aria-live="polite">
          <IconButton
            variant="tinted"
            icon="minus"
            label={`Decrease ${label}`}
            disabled={value <= min}
            onPress={() => goTo(Math.ceil(value / stride) - 1)}
          />
          <TextInput
            accessibilityLabel={label}
            aria-invalid={!valid}
            inputMode="numeric"
            selectTextOnFocus
            maxFontSizeMultiplier={largestScale.title}
            value={Object.is(wholeNumber(typed), value) ? typed : String(value)}
            onChangeText={(text) => {
              setTyped(text);
              onChange(wholeNumber(text));
            }}
            style={[styles.number, !valid && styles.invalid]}
          />
          <IconButton
            variant="tinted"
            icon="plus"
            label={`Increase ${label}`}
            disabled={value >= max}
            onPress={() => goTo(Math.floor(value / stride) + 1)}
          />
        </Stack>
      </Stack>
      {!valid && <FieldError message={`Enter a whole number from ${min} to ${max}.`} />}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { paddingStart: space.lg, paddingEnd: space.md, paddingVertical: space.row },
  rowLabel: { flexGrow: 1, flexBasis: 120 },
  number: {
    ...typography.heading,
    width: size.touch,
    minHeight: size.touch,
    padding: 0,
    borderRadius: radius.sm,
    textAlign: 'center',
    color: colors.ink,
  },
  invalid: { color: colors.loss },
}));
