import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { DayDate, Verdict } from '@/domain/model';
import { formatLongDate } from '@/domain/time/words';
import { VERDICT_LOOKS } from '@/features/history/verdictLooks';
import { styleEach, themedStyles } from '@/theme/themedStyles';
import { tones } from '@/theme/themes';
import { radius, size, space } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

export const DAY_WIDTH = `${100 / 7}%` as const;

interface Props {
  date: DayDate;
  verdict: Verdict;
  isToday: boolean;
  onPress: (date: DayDate) => void;
}

export function CalendarDay({ date, verdict, isToday, onPress }: Props) {
  const { colors } = useTheme();
  const fills = useFills();
  const { name, icon, tone } = VERDICT_LOOKS[verdict];
  const { text } = tones[tone];
  const isMarked = verdict !== 'neutral';
  const day = Number(date.slice(-2));

  if (!isMarked && !isToday) {
    return (
      <Text
        aria-hidden
        tabular
        numberOfLines={1}
        variant="caption"
        color={text}
        align="center"
        style={styles.bare}
      >
        {day}
      </Text>
    );
  }

  const tile = (
    <View
      style={[
        styles.tile,
        fills[tone],
        !isMarked && fills.blank,
        isToday && [styles.today, { borderColor: colors[isMarked ? text : 'brand'] }],
      ]}
    >
      <Text tabular numberOfLines={1} variant="captionStrong" color={text}>
        {day}
      </Text>
      {isMarked && <Icon name={icon} color={text} size={16} />}
    </View>
  );

  return isMarked ? (
    <Touchable
      role="button"
      aria-label={`${formatLongDate(date)}: ${name}`}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      {tile}
    </Touchable>
  ) : (
    <View aria-hidden style={styles.cell}>
      {tile}
    </View>
  );
}

const useFills = themedStyles(({ colors }) => ({
  ...styleEach(tones, ({ fill }) => ({ backgroundColor: colors[fill], borderColor: colors[fill] })),
  blank: { backgroundColor: colors.surface },
}));

const styles = StyleSheet.create({
  cell: { width: DAY_WIDTH, minHeight: size.touch, padding: space.xxs, borderRadius: radius.sm },
  // Lines an unmarked day's number up with those of marked days.
  bare: { width: DAY_WIDTH, minHeight: size.touch, paddingVertical: space.xxs + space.xs + 1 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    borderWidth: 1,
  },
  today: { borderWidth: 2, borderStyle: 'dashed', paddingVertical: space.xs - 1 },
});
