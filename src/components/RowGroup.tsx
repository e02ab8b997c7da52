import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/theme/themedStyles';
import { radius, space } from '@/theme/tokens';

import { Card } from './Card';

export function RowGroup({ children }: PropsWithChildren) {
  const styles = useStyles();

  return (
    <Card padding="none">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row's share of a group's card, for lists that mount their rows one by one. */
export function RowGroupSlice({
  first,
  last,
  children,
}: PropsWithChildren<{ first: boolean; last: boolean }>) {
  const styles = useStyles();

  return (
    <View style={[styles.slice, first && styles.first, last && styles.last]}>
      {!first && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  divider: { height: 1, marginHorizontal: space.lg, backgroundColor: colors.line },
  slice: {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
}));
