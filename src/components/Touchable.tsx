import type { ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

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
  return (
    <TouchableRipple borderless role={role} disabled={disabled} onPress={() => onPress()} {...rest}>
      <>{children}</>
    </TouchableRipple>
  );
}
