import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { themedStyles } from '@/theme/themedStyles';
import { radius, space } from '@/theme/tokens';
import { useCramped } from '@/theme/useCramped';
import { useEasing } from '@/theme/useEasing';

import { Icon } from './Icon';
import { RowContent, rowStyles, type RowContentProps } from './RowContent';
import { Stack } from './Stack';
import { Tooltip } from './Tooltip';
import { Touchable } from './Touchable';

interface Props extends RowContentProps {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

const asCheckbox = ({ checked, onChange }: Props) =>
  ({ role: 'checkbox', 'aria-checked': checked, onPress: () => onChange(!checked) }) as const;

/** Only the picture: the row around it is the control. */
function CheckMark({ checked }: { checked: boolean }) {
  return checked ? (
    <Icon name="checkbox-marked" color="brand" size={26} />
  ) : (
    <Icon name="checkbox-blank-outline" size={26} />
  );
}

function LockedMark({ checked }: { checked: boolean }) {
  const styles = useStyles();
  const cramped = useCramped();

  return (
    <Stack row={!cramped} gap={cramped ? 'xxs' : 'md'} align="center">
      <Icon name="lock-outline" />
      <View style={styles.locked}>
        <CheckMark checked={checked} />
      </View>
    </Stack>
  );
}

/** With a `lockedReason` the row is disabled, and a tap says why. */
export function CheckRow({
  lockedReason,
  ...props
}: Props & { lockedReason?: string | undefined }) {
  const locked = !!lockedReason;
  const row = (
    <Touchable
      {...asCheckbox(props)}
      accessibilityHint={lockedReason}
      disabled={locked}
      style={rowStyles.row}
    >
      <RowContent {...props} />
      {locked ? <LockedMark checked={props.checked} /> : <CheckMark checked={props.checked} />}
    </Touchable>
  );

  return locked ? <Tooltip text={lockedReason}>{row}</Tooltip> : row;
}

/** A card of its own, which turns green when ticked. */
export function CheckCard(props: Pick<Props, 'title' | 'subtitle' | 'checked' | 'onChange'>) {
  const styles = useStyles();
  const easing = useEasing('backgroundColor', 'quick');

  return (
    <Animated.View style={[styles.card, props.checked && styles.cardTicked, easing]}>
      <Touchable {...asCheckbox(props)} style={[rowStyles.row, styles.cardRow]}>
        <RowContent {...props} leading={<CheckMark checked={props.checked} />} />
      </Touchable>
    </Animated.View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  locked: { opacity: 0.45 },
  card: {
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  cardTicked: { borderColor: colors.brandSoft, backgroundColor: colors.brandSoft },
  cardRow: { minHeight: 66, paddingVertical: space.md },
}));
