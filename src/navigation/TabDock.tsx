import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { themedStyles } from '@/theme/themedStyles';
import { radius, space } from '@/theme/tokens';

const icons: Record<string, { active: IconName; idle: IconName }> = {
  Home: { active: 'home-variant', idle: 'home-variant-outline' },
  Journal: { active: 'notebook', idle: 'notebook-outline' },
  History: { active: 'chart-box', idle: 'chart-box-outline' },
  Settings: { active: 'cog', idle: 'cog-outline' },
};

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
        {state.routes.map(({ key, name, params }, index) => {
          const active = index === state.index;
          const color = active ? 'brand' : 'inkSoft';
          const icon = icons[name]?.[active ? 'active' : 'idle'];

          function open() {
            const press = navigation.emit({
              type: 'tabPress',
              target: key,
              canPreventDefault: true,
            });
            if (!active && !press.defaultPrevented) navigation.navigate(name, params);
          }

          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={active}
              onPress={open}
              style={[styles.tab, active && styles.active]}
            >
              {icon && <Icon name={icon} color={color} />}
              <Text
                variant={active ? 'microStrong' : 'micro'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {name}
              </Text>
            </Touchable>
          );
        })}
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
  // From the pill's widest point down, so that rows slide behind it and do not come out beneath.
  ground: {
    position: 'absolute',
    top: space.xxl,
    bottom: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.canvas,
  },
  pill: {
    flexDirection: 'row',
    padding: 6,
    backgroundColor: colors.surface,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  active: { backgroundColor: colors.brandSoft },
}));
