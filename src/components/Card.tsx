import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Card as PaperCard } from 'react-native-paper';

import { themedStyles } from '@/theme/themedStyles';
import { radius, space } from '@/theme/tokens';

import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: (() => void) | undefined;
  'aria-label'?: string;
  padding?: 'roomy' | 'tight' | 'none';
  /** Draws the border in the caution colour. */
  warning?: boolean;
  /** Lays out the content. */
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, padding = 'roomy', warning, style, ...content }: Props) {
  const styles = useStyles();
  const frame = [styles.card, warning && styles.warning];
  const layout = [styles[padding], style];

  // Lists are made of these, so the ripple is its own frame and saves two views.
  if (onPress) return <Touchable {...content} onPress={onPress} style={[frame, layout]} />;

  return (
    <PaperCard mode="contained" style={frame}>
      <View {...content} role={content['aria-label'] ? 'group' : undefined} style={layout} />
    </PaperCard>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
  warning: { borderColor: colors.caution },
  roomy: { padding: space.lg, gap: space.md },
  tight: { padding: space.md, gap: space.md },
  none: {},
}));
