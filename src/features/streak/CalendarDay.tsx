import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { DayNumber } from '@/components/MonthGrid';
import { Touchable } from '@/components/Touchable';
import type { DayDate, Verdict } from '@/domain/model';
import { formatLongDate } from '@/domain/time/words';
import { VERDICT_LOOKS } from '@/features/history/verdictLooks';
import { tones } from '@/theme/themes';
import { radius, space } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface Props {
  date: DayDate;
  verdict: Verdict;
  isToday: boolean;
  onPress: (date: DayDate) => void;
}

export function CalendarDay({ date, verdict, isToday, onPress }: Props) {
  const { colors } = useTheme();
  const { name, icon, tone } = VERDICT_LOOKS[verdict];
  const { fill, text } = tones[tone];
  const isMarked = verdict !== 'neutral';

  const tile = (
    <View
      style={[
        styles.tile,
        isToday && { backgroundColor: colors.surface },
        isMarked && { backgroundColor: colors[fill] },
        isToday && [styles.today, { borderColor: colors[isMarked ? text : 'brand'] }],
      ]}
    >
      <DayNumber date={date} strong={isMarked || isToday} color={text} />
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

const styles = StyleSheet.create({
  cell: { flexGrow: 1, padding: space.xxs, borderRadius: radius.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: space.xs + 1,
    borderRadius: radius.sm,
  },
  today: { borderWidth: 2, borderStyle: 'dashed', paddingVertical: space.xs - 1 },
});
