import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import type { TextColor } from '@/theme/themes';
import { largestScale, typography, type TextVariant } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: TextColor | undefined;
  align?: 'center' | 'right' | undefined;
  /** Digits of one width, for money and countdowns. */
  tabular?: boolean;
  /** Lets a screen reader jump here. */
  header?: boolean;
}

export function Text({
  variant = 'body',
  color = 'ink',
  align,
  tabular,
  header,
  style,
  ...rest
}: Props) {
  const { colors } = useTheme();

  return (
    <NativeText
      role={header ? 'heading' : undefined}
      maxFontSizeMultiplier={largestScale[variant]}
      style={[
        styles.wrapsInRows,
        styles[variant],
        tabular && styles.tabular,
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  wrapsInRows: { flexShrink: 1, minWidth: 0 },
  tabular: { fontVariant: ['tabular-nums'] },
});
