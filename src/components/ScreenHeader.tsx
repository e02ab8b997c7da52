import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space } from '@/theme/tokens';
import { largestScale } from '@/theme/typography';
import { useCramped } from '@/theme/useCramped';

import { HeaderButton } from './HeaderButton';
import { Spread } from './Spread';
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
  const heading = (
    <>
      <View style={cramped ? styles.wrapping : styles.filling}>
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
    </>
  );

  return (
    <Stack row gap="md" style={styles.header}>
      {onBack ? <HeaderButton icon="arrow-left" label="Back" onPress={onBack} /> : leading}
      {cramped ? (
        <Stack fill>
          <Spread>{heading}</Spread>
        </Stack>
      ) : (
        heading
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: size.touch, paddingHorizontal: space.gutter, marginBottom: space.sm },
  wrapping: { flexShrink: 1 },
  filling: { flex: 1 },
});
