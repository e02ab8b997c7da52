import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/theme/themedStyles';
import { space } from '@/theme/tokens';
import { useCramped } from '@/theme/useCramped';

import { Text } from './Text';

interface Props {
  /** By their labels. A string is drawn as a plain figure. */
  figures: Record<string, ReactNode>;
  /** The text of the longest figure. Where it is too long, each figure takes a line. */
  longest?: string;
  /** Draws a line above, to part them from a chart. */
  ruled?: boolean;
}

/** Up to three small figures side by side, or four in a square. */
export function Figures({ figures, longest, ruled }: Props) {
  const styles = useStyles();
  const cramped = useCramped(longest);
  const entries = Object.entries(figures);
  const cell = cramped ? styles.across : entries.length > 3 && styles.half;

  return (
    <View style={[cramped ? styles.lines : [styles.across, styles.cells], ruled && styles.ruled]}>
      {entries.map(([label, figure]) => (
        <View key={label} accessible style={cell}>
          <Text variant="caption" color="inkSoft">
            {label}
          </Text>
          {typeof figure === 'string' ? (
            <Text tabular variant="bodyStrong">
              {figure}
            </Text>
          ) : (
            figure
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  lines: { rowGap: space.xs },
  cells: { rowGap: space.md },
  half: { width: '48%' },
  ruled: { borderTopWidth: 1, borderColor: colors.line, paddingTop: space.md },
  across: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
}));
