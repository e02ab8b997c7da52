import { useState } from 'react';
import { View } from 'react-native';

import type { DayDate } from '@/domain/model';
import type { DateRange } from '@/domain/review/journalFilter';
import { monthOf } from '@/domain/review/month';
import { calendarDate } from '@/domain/time/dates';
import { formatLongDate } from '@/domain/time/words';
import { themedStyles } from '@/theme/themedStyles';
import { radius, size, space } from '@/theme/tokens';
import { largestScale } from '@/theme/typography';

import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { DayNumber, MonthGrid } from './MonthGrid';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  /** Its month is the one that shows first. */
  value: DayDate;
  /** Days to tint. */
  range?: DateRange;
  latest: DayDate;
  onChange: (date: DayDate) => void;
}

/**
 * A month to pick a date from, for a `flush` dialog. The calendar of react-native-paper-dates has
 * smaller targets, and tells a screen reader only a day's number, not whether it is chosen.
 */
export function DateCalendar({ value, range, latest, onChange }: Props) {
  const styles = useStyles();
  const [month, setMonth] = useState(monthOf(value < latest ? value : latest));
  const lastMonth = monthOf(latest);

  function drawStep(label: string, icon: IconName, months: number) {
    const next = monthOf(month, months);
    return (
      <IconButton
        icon={icon}
        label={label}
        disabled={months > 0 && month >= lastMonth}
        onPress={() => setMonth(next < lastMonth ? next : lastMonth)}
      />
    );
  }

  function drawDay(date: DayDate) {
    const isChosen = date === value;
    const isTinted = range && range.from <= date && date <= range.to;
    return (
      <Touchable
        role="radio"
        aria-label={formatLongDate(date)}
        aria-checked={isChosen}
        disabled={date > latest}
        onPress={() => onChange(date)}
        style={[styles.target, date > latest && styles.disabled]}
      >
        <View style={[styles.tile, isTinted && styles.tinted, isChosen && styles.chosen]}>
          <DayNumber date={date} strong={isChosen} color={isChosen ? 'onSolid' : 'ink'} />
        </View>
      </Touchable>
    );
  }

  return (
    <View role="group" aria-label="Calendar" style={styles.calendar}>
      <Stack row>
        {drawStep('Earlier year', 'chevron-double-left', -12)}
        {drawStep('Earlier month', 'chevron-left', -1)}
        <Stack fill aria-live="polite">
          <Text variant="bodyStrong" align="center" maxFontSizeMultiplier={largestScale.title}>
            {calendarDate(month).format('MMM YYYY')}
          </Text>
        </Stack>
        {drawStep('Later month', 'chevron-right', 1)}
        {drawStep('Later year', 'chevron-double-right', 12)}
      </Stack>
      <View role="radiogroup" aria-label="Days" style={styles.sixWeeks}>
        <MonthGrid month={month} drawDay={drawDay} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  calendar: { paddingTop: space.sm, paddingHorizontal: space.sm },
  // The arrows stay under the finger as the months change.
  sixWeeks: { minHeight: 6 * size.touch + space.xxl },
  target: { flexGrow: 1, padding: space.xxs, borderRadius: radius.sm },
  disabled: { opacity: 0.4 },
  tile: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.sm },
  tinted: { backgroundColor: colors.brandSoft },
  chosen: { backgroundColor: colors.brand },
}));
