import { View } from 'react-native';

import { themedStyles } from '@/theme/themedStyles';
import { tones } from '@/theme/themes';
import { radius, size, space } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import type { Choice, ChoiceProps } from './choice';
import { Field } from './Field';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Segmented<const Value>({
  label,
  showLabel,
  options,
  value,
  onChange,
  error,
}: ChoiceProps<Value>) {
  const styles = useStyles();

  return (
    <Field label={showLabel ? label : undefined} error={error}>
      <View role="radiogroup" aria-label={label} style={[styles.track, !!error && styles.invalid]}>
        {options.map((option) => (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <Segment {...option} selected={option.value === value} />
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

function Segment({
  label,
  icon,
  tone = 'brand',
  selected,
}: Choice<unknown> & { selected: boolean }) {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[tones[tone].fill];
  // The neutral tone's own text is the colour of an unselected segment.
  const selectedColor = tone === 'neutral' ? 'ink' : tones[tone].text;
  const color = selected ? selectedColor : 'inkSoft';

  return (
    <Stack row gap="xs" justify="center" style={[styles.pill, selected && { backgroundColor }]}>
      {icon && <Icon name={icon} color={color} size={20} />}
      <Text variant="controlStrong" color={color}>
        {label}
      </Text>
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space.xs,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: size.control / 2,
  },
  invalid: { borderColor: colors.loss },
  target: { flexGrow: 1, paddingVertical: space.xs, borderRadius: radius.pill },
  pill: {
    overflow: 'hidden',
    minWidth: 68,
    minHeight: 42,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
  },
}));
