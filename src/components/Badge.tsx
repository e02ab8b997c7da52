import { StyleSheet } from 'react-native';

import { tones, type Tone } from '@/theme/themes';
import { radius, size, space } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName | undefined;
  small?: boolean;
  onPress?: () => void;
  'aria-label'?: string;
}

export function Badge({ label, tone = 'brand', icon, small, onPress, ...name }: Props) {
  const { fill, text } = tones[tone];
  const backgroundColor = useTheme().colors[fill];

  const pill = (
    <Stack
      row
      gap="xs"
      style={[styles.pill, small && styles.small, onPress && styles.large, { backgroundColor }]}
    >
      {icon && <Icon name={icon} color={text} size={15} />}
      <Text variant="badge" color={text}>
        {label}
      </Text>
    </Stack>
  );

  return onPress ? (
    <Touchable {...name} onPress={onPress} style={styles.target}>
      {pill}
    </Touchable>
  ) : (
    pill
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 0,
    maxWidth: '100%',
    borderRadius: radius.pill,
    paddingHorizontal: 10,
    paddingVertical: 5,
  },
  small: { paddingVertical: space.xxs },
  large: { paddingHorizontal: space.md, paddingVertical: space.sm },
  target: { minHeight: size.touch, justifyContent: 'center', borderRadius: radius.pill },
});
