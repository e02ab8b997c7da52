import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName, TextColor } from '@/theme/themes';
import { radius, size, space } from '@/theme/tokens';
import { useCramped } from '@/theme/useCramped';
import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Variant = 'action' | 'outline' | 'quiet' | 'danger';

interface Look {
  text: TextColor;
  fill?: ColorName;
  outlined?: boolean;
}

const looks: Record<Variant, Look> = {
  action: { text: 'onAction', fill: 'action' },
  outline: { text: 'brand', outlined: true },
  quiet: { text: 'brand' },
  danger: { text: 'onSolid', fill: 'loss' },
};

const greyed = (look: Look): Look => ({
  ...look,
  text: 'inkSoft',
  ...(look.fill && { fill: 'line' }),
});

interface Props {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName | undefined;
  /** Takes no press, and shows a spinner if that lasts. */
  busy?: boolean | undefined;
  disabled?: boolean | undefined;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

const SPINNER_DELAY_MS = 200;

/** Most saves end sooner than a spinner could be read, and it would only flash. */
function useIsSlow(busy: boolean | undefined): boolean {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    if (!busy) return;
    const timer = setTimeout(() => setSlow(true), SPINNER_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [busy]);
  return isSlow;
}

// Paper's own Button cuts its label to one line, which loses words at large text sizes.
export function Button({ label, variant = 'action', icon, busy, disabled, style, ...rest }: Props) {
  const { colors } = useTheme();
  const cramped = useCramped();
  const isSlow = useIsSlow(busy);
  const { text, fill, outlined } = disabled ? greyed(looks[variant]) : looks[variant];

  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        outlined && { borderWidth: 1, borderColor: colors[text] },
        style,
      ]}
    >
      {isSlow ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && !cramped && <Icon name={icon} color={text} />
      )}
      <Text variant="bodyStrong" color={text} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.xl,
  },
});
