import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { tones } from '@/theme/themes';
import { radius, space } from '@/theme/tokens';
import { useEasing } from '@/theme/useEasing';
import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Spread } from './Spread';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  tone: 'caution' | 'brand' | 'night';
  icon: IconName;
  eyebrow: string;
  trailing?: string | undefined;
  children: ReactNode;
}

export function HeroCard({ tone, icon, eyebrow, trailing, children }: Props) {
  const backgroundColor = useTheme().colors[tones[tone].fill];
  const easing = useEasing('backgroundColor', 'slow');
  const color = tone === 'night' ? 'onNightSoft' : tone;

  return (
    <Animated.View style={[styles.card, easing, { backgroundColor }]}>
      <Spread>
        <Stack row gap="sm" style={styles.eyebrow}>
          <Icon name={icon} color={color} size={20} />
          <Text variant="eyebrow" color={color}>
            {eyebrow}
          </Text>
        </Stack>
        {!!trailing && (
          <Text variant="captionStrong" color={color}>
            {trailing}
          </Text>
        )}
      </Spread>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.xl, padding: space.xl - space.xxs, gap: space.sm },
  eyebrow: { flexShrink: 1 },
});
