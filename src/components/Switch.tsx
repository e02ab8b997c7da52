import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { themedStyles } from '@/theme/themedStyles';
import { radius, size, space } from '@/theme/tokens';
import { useEasing } from '@/theme/useEasing';

import { RowContent, rowStyles, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface Props {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean | undefined;
}

const THUMB_TRAVEL = 20;

const asSwitch = ({ value, onChange, disabled }: Props) =>
  ({ role: 'switch', 'aria-checked': value, disabled, onPress: () => onChange(!value) }) as const;

function Track({ value, disabled }: Props) {
  const styles = useStyles();
  const easing = useEasing('transform', 'quick');
  const transform = [{ translateX: value ? THUMB_TRAVEL : 0 }];

  return (
    <View style={[styles.track, value && styles.trackOn, disabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, value && styles.thumbOn, easing, { transform }]} />
    </View>
  );
}

export function Switch({ label, ...state }: Props & { label: string }) {
  return (
    <Touchable {...asSwitch(state)} aria-label={label} style={useStyles().target}>
      <Track {...state} />
    </Touchable>
  );
}

/** The whole row is the switch. */
export function SwitchRow({
  value,
  onChange,
  disabled,
  ...content
}: Props & Omit<RowContentProps, 'value'>) {
  const state = { value, onChange, disabled };

  return (
    <Touchable {...asSwitch(state)} style={rowStyles.row}>
      <RowContent {...content} />
      <Track {...state} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: {
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  track: {
    width: size.touch,
    padding: 2,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.canvas,
  },
  trackOn: { borderColor: colors.brand, backgroundColor: colors.brand },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.onSolid },
  disabled: { opacity: 0.45 },
}));
