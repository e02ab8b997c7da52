import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { space } from '@/theme/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Side by side, and centred across the row. */
  row?: boolean;
  wrap?: boolean;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Stack({ gap, row, wrap, fill, align, justify, style, ...rest }: Props) {
  return (
    <View
      // Android gets no view for one that only lays out, and so would have no live region.
      collapsable={!rest['aria-live']}
      style={[
        row && styles.row,
        gap && { gap: space[gap] },
        wrap && styles.wrap,
        fill && styles.fill,
        align && { alignItems: align },
        justify && { justifyContent: justify },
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
