import { Pressable, View } from 'react-native';

import { themedStyles } from '@/theme/themedStyles';
import { radius, size, space } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTap } from './useTap';

interface Props {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  icon?: IconName | undefined;
  trailingIcon?: IconName;
  'aria-label'?: string | undefined;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  selected = false,
  icon,
  trailingIcon,
  ...rest
}: Props) {
  const styles = useStyles();
  const color = selected ? 'brand' : 'ink';

  // The target is taller than the pill, so a ripple would spill past the pill's edge.
  return (
    <Pressable
      {...rest}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={useTap(onPress)}
      style={styles.target}
    >
      {({ pressed }) => (
        <View style={[styles.pill, selected && styles.selected, pressed && styles.pressed]}>
          {icon && <Icon name={icon} color={color} size={16} />}
          <Text variant="control" color={color}>
            {label}
          </Text>
          {trailingIcon && <Icon name={trailingIcon} color={color} size={16} />}
        </View>
      )}
    </Pressable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { minWidth: size.touch, maxWidth: '100%', paddingVertical: space.xs },
  pill: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    minHeight: size.touch - space.sm,
    gap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandSoft },
  pressed: { backgroundColor: colors.line },
}));
