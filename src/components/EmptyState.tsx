import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/theme/themes';
import { size, space } from '@/theme/tokens';
import { largestScale } from '@/theme/typography';
import { useShort } from '@/theme/useCramped';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress: () => void } | undefined;
  /** Beneath the action. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, action, children }: Props) {
  const short = useShort();

  return (
    <Stack gap="lg" align="center" style={[styles.state, short && styles.short]}>
      {!short && <IconBadge icon={icon} tone={tone} size={64} />}
      <Stack gap="sm" style={styles.words}>
        <Text header variant="heading" maxFontSizeMultiplier={largestScale.title} align="center">
          {title}
        </Text>
        <Text color="inkSoft" align="center">
          {message}
        </Text>
      </Stack>
      {action && <Button {...action} variant="outline" style={styles.action} />}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Near the top, so that it stands in one place on every screen, and above the keyboard.
  state: { flexGrow: 1, paddingTop: size.touch, paddingBottom: space.xl },
  short: { paddingTop: space.lg },
  words: { maxWidth: 272 },
  action: { maxWidth: 272, paddingHorizontal: space.xl },
});
