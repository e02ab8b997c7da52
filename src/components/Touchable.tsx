import type { ReactNode } from 'react';
import {
  type AccessibilityProps,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '@/theme/useTheme';

import { useTap } from './useTap';

interface Props extends AccessibilityProps {
  onPress: () => void;
  disabled?: boolean | undefined;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: one role, and Android's ripple, clipped to its corners. */
export function Touchable({ role = 'button', disabled = false, onPress, style, ...rest }: Props) {
  const { ripple } = useTheme().colors;

  return (
    <Pressable
      role={role}
      disabled={disabled}
      android_ripple={{ color: ripple, borderless: true, foreground: true }}
      onPress={useTap(onPress)}
      style={[styles.clipped, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ clipped: { overflow: 'hidden' } });
