import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import type { Verdict } from '@/domain/model';
import { themedStyles } from '@/theme/themedStyles';
import { tones } from '@/theme/themes';
import { radius } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { VERDICT_LOOKS } from './verdictLooks';

interface Props {
  verdict: Verdict;
  /** Today is ringed with dashes, since its verdict can still change. */
  isToday?: boolean;
  size?: number;
}

export function DayMark({ verdict, isToday, size = 32 }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { icon, tone } = VERDICT_LOOKS[verdict];
  const { fill, text } = tones[tone];
  const isBlank = verdict === 'neutral';

  return (
    <View
      style={[
        styles.mark,
        { width: size, height: size },
        isBlank ? styles.blank : { backgroundColor: colors[fill] },
        isToday && styles.today,
        isToday && !isBlank && { borderColor: colors[text] },
      ]}
    >
      {!isBlank && <Icon name={icon} color={text} size={Math.round(size * 0.6)} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  blank: { borderWidth: 1, borderColor: colors.track },
  today: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.brand },
}));
