import { StyleSheet } from 'react-native';

import { styleEach, themedStyles } from '@/theme/themedStyles';
import { tones, type Tone } from '@/theme/themes';
import { radius, size, space } from '@/theme/tokens';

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
  const { text } = tones[tone];
  const shape = [styles.pill, small && styles.small, onPress && styles.large, useToneFills()[tone]];
  const words = (
    <Text variant="badge" color={text} style={!icon && shape}>
      {label}
    </Text>
  );
  const pill = icon ? (
    <Stack row gap="xs" style={shape}>
      <Icon name={icon} color={text} size={15} />
      {words}
    </Stack>
  ) : (
    words
  );

  return onPress ? (
    <Touchable {...name} onPress={onPress} style={styles.target}>
      {pill}
    </Touchable>
  ) : (
    pill
  );
}

const useToneFills = themedStyles(({ colors }) =>
  styleEach(tones, ({ fill }) => ({ backgroundColor: colors[fill] })),
);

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
