import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';
import { largestScale } from '@/theme/typography';
import { useCramped } from '@/theme/useCramped';

import { IconButton } from './IconButton';
import { Stack } from './Stack';
import { Text } from './Text';

export interface ScreenHeaderProps {
  /** Large, unless there is a back button. */
  title?: string | undefined;
  subtitle?: string | undefined;
  onBack?: (() => void) | undefined;
  /** In place of the back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, leading, trailing }: ScreenHeaderProps) {
  const cramped = useCramped();

  return (
    <Stack row gap="md">
      {onBack ? (
        <View style={styles.back}>
          <IconButton variant="outlined" icon="arrow-left" label="Back" onPress={onBack} />
        </View>
      ) : (
        leading
      )}
      <Stack row fill wrap={cramped} gap="xs" justify="space-between">
        <View style={styles.titles}>
          {!!title && (
            <Text
              header
              maxFontSizeMultiplier={largestScale.title}
              variant={onBack || leading ? 'heading' : 'title'}
            >
              {title}
            </Text>
          )}
          {!!subtitle && (
            <Text variant="caption" color="inkSoft">
              {subtitle}
            </Text>
          )}
        </View>
        {trailing}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Lines up the button's face, not its larger touch target, with the gutter.
  back: { marginHorizontal: -space.xs },
  titles: { flexShrink: 1 },
});
