import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';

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
  return (
    <Stack row gap="md">
      {onBack ? (
        <View style={styles.back}>
          <IconButton variant="outlined" icon="arrow-left" label="Back" onPress={onBack} />
        </View>
      ) : (
        leading
      )}
      <Stack row wrap fill justify="space-between" style={styles.line}>
        <View style={styles.titles}>
          {!!title && (
            <Text header variant={onBack || leading ? 'heading' : 'title'}>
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
  line: { columnGap: space.sm },
  titles: { flexShrink: 1 },
});
