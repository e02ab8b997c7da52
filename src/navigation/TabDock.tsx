import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/theme/themedStyles';
import { radius, size, space } from '@/theme/tokens';

import { DockTab } from './DockTab';

/** Floats over the screens, and reports its height so that they scroll clear of it. */
export function TabDock({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  return (
    <View
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[
        styles.dock,
        { left: insets.left, right: insets.right, paddingBottom: insets.bottom + space.md },
      ]}
    >
      <View style={styles.ground} />
      <View role="tablist" style={styles.pill}>
        {state.routes.map(({ key, name }, index) => (
          <DockTab
            key={key}
            routeKey={key}
            name={name}
            active={index === state.index}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  dock: {
    position: 'absolute',
    bottom: 0,
    paddingHorizontal: space.gutter,
    pointerEvents: 'box-none',
  },
  // Covers the screen below the pill's middle, so that scrolled rows do not show beneath it.
  ground: {
    position: 'absolute',
    top: space.xxl,
    bottom: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.canvas,
  },
  pill: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column - 2 * space.gutter,
    flexDirection: 'row',
    padding: 6,
    backgroundColor: colors.surface,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
}));
