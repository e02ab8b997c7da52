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
  isToday: boolean;
}

export function DayMark({ verdict, isToday }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { icon, tone } = VERDICT_LOOKS[verdict];
  const { fill, text } = tones[tone];
  const isBlank = verdict === 'neutral';

  return (
    <View
      style={[
        styles.mark,
        isBlank ? styles.blank : { backgroundColor: colors[fill] },
        isToday && styles.today,
        isToday && !isBlank && { borderColor: colors[text] },
      ]}
    >
      {!isBlank && <Icon name={icon} color={text} size={18} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  mark: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  blank: { borderWidth: 1, borderColor: colors.track },
  today: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.brand },
}));
