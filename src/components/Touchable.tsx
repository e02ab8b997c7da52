import type { ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useTheme } from '@/theme/useTheme';

interface Props extends AccessibilityProps {
  onPress: () => void;
  disabled?: boolean | undefined;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: one role, and a ripple clipped to its corners. */
export function Touchable({
  role = 'button',
  disabled = false,
  onPress,
  children,
  ...rest
}: Props) {
  // Left to itself, Paper works both colours out on every render.
  const { ripple } = useTheme().colors;

  return (
    <TouchableRipple
      borderless
      rippleColor={ripple}
      underlayColor={ripple}
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      {...rest}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
