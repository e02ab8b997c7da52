import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';

interface Props {
  /** One above the other even where they would fit, so that the height is steady. */
  stacked?: boolean;
  children: ReactNode;
}

/** Two things at the ends of a line. The second moves beneath before they can run together. */
export function Spread({ stacked, children }: Props) {
  return <View style={stacked ? styles.stacked : styles.line}>{children}</View>;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    rowGap: space.xs,
  },
  stacked: { alignItems: 'flex-start', rowGap: space.xs },
});
