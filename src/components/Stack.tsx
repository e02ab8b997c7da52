import { StyleSheet, View, type ViewProps } from 'react-native';

import { styleEach } from '@/theme/themedStyles';
import { space } from '@/theme/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Side by side, and centred across the row. */
  row?: boolean;
  wrap?: boolean;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
  align?: keyof typeof aligned | undefined;
  justify?: keyof typeof justified | undefined;
}

export function Stack({ gap, row, wrap, fill, align, justify, style, ...rest }: Props) {
  return (
    <View
      // Android gets no view for one that only lays out, and so would have no live region.
      collapsable={!rest['aria-live']}
      style={[
        row && styles.row,
        gap && gaps[gap],
        wrap && styles.wrap,
        fill && styles.fill,
        align && aligned[align],
        justify && justified[justify],
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});

const gaps = StyleSheet.create(styleEach(space, (gap) => ({ gap })));

const aligned = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});

const justified = StyleSheet.create({
  center: { justifyContent: 'center' },
  'space-between': { justifyContent: 'space-between' },
});
