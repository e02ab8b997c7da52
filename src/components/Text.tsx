import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import type { TextColor } from '@/theme/themes';
import {
  FIGURE_SPACING,
  isDisplay,
  largestScale,
  typography,
  type TextVariant,
} from '@/theme/typography';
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

/** Text with an amount in the billions is enlarged less, so that the amount stays on one line. */
const BILLIONS = { pattern: /(?:\D\d{3}){3}/, largestScale: 1.15 };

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
  const hasBillions = typeof rest.children === 'string' && BILLIONS.pattern.test(rest.children);

  return (
    <NativeText
      role={header ? 'heading' : undefined}
      maxFontSizeMultiplier={hasBillions ? BILLIONS.largestScale : largestScale[variant]}
      style={[
        styles.wrapsInRows,
        styles[variant],
        tabular && (isDisplay(variant) ? styles.tabularDisplay : styles.tabular),
        { color: colors[color] },
        align && { textAlign: align },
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
  tabularDisplay: { fontVariant: ['tabular-nums'], letterSpacing: FIGURE_SPACING },
});
