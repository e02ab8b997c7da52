import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { themedStyles } from '@/theme/themedStyles';
import { radius, space } from '@/theme/tokens';
import { useWindow } from '@/theme/useWindow';

const icons: Record<string, { active: IconName; idle: IconName }> = {
  Home: { active: 'home-variant', idle: 'home-variant-outline' },
  Journal: { active: 'notebook', idle: 'notebook-outline' },
  History: { active: 'chart-box', idle: 'chart-box-outline' },
  Settings: { active: 'cog', idle: 'cog-outline' },
};

interface Props extends Pick<BottomTabBarProps, 'navigation'> {
  routeKey: string;
  name: string;
  active: boolean;
}

export function DockTab({ navigation, routeKey, name, active }: Props) {
  const styles = useStyles();
  const largestInPill = useWindow().width < 360 ? 1.1 : 1.3;
  const color = active ? 'brand' : 'inkSoft';
  const icon = icons[name]?.[active ? 'active' : 'idle'];

  function open() {
    const press = navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!active && !press.defaultPrevented) navigation.navigate(name);
  }

  return (
    <Touchable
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
        maxFontSizeMultiplier={largestInPill}
      >
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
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
