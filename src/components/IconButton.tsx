import { type StyleProp, View, type ViewStyle } from 'react-native';

import { themedStyles } from '@/theme/themedStyles';
import type { TextColor } from '@/theme/themes';
import { radius, size } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const iconColors = { plain: 'inkSoft', outlined: 'ink', tinted: 'brand' } as const;

interface Props {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof iconColors;
  color?: TextColor;
  disabled?: boolean | undefined;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, variant = 'plain', color, style, ...rest }: Props) {
  const styles = useStyles();
  const glyph = <Icon name={icon} color={color ?? iconColors[variant]} />;

  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={[styles.round, styles.target, rest.disabled && styles.disabled, style]}
    >
      {variant === 'plain' ? (
        glyph
      ) : (
        <View style={[styles.round, styles.face, styles[variant]]}>{glyph}</View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  target: { minWidth: size.touch, minHeight: size.touch },
  face: { width: 40, height: 40 },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.line },
  tinted: { backgroundColor: colors.brandSoft },
  disabled: { opacity: 0.4 },
}));
