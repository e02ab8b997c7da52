import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/components/IconBadge';
import { IconButton } from '@/components/IconButton';
import { ReadFailure } from '@/components/ReadFailure';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { DayDate } from '@/domain/model';
import { monthName, weekdayOfDate } from '@/domain/review/dateWords';
import { monthGrid, monthOf } from '@/domain/review/month';
import { VERDICT_LOOKS } from '@/features/history/verdictLooks';
import { useMonth } from '@/store/queries/history';
import { useSession } from '@/store/useOverview';
import { space } from '@/theme/tokens';
import { largestScale } from '@/theme/typography';

import { CalendarDay, DAY_WIDTH } from './CalendarDay';

const KEY = [VERDICT_LOOKS.clean, VERDICT_LOOKS.broken, VERDICT_LOOKS.unguarded];

interface Props {
  onOpenDay: (date: DayDate) => void;
}

export function MonthCalendar({ onOpenDay }: Props) {
  const today = useSession((session) => session.today.day.date);
  const thisWeek = useSession((session) => session.today.week);
  const [monthsAway, setMonthsAway] = useState(0);
  const wanted = monthOf(today, monthsAway);
  const read = useMonth(wanted);
  if (read.isError) return <ReadFailure subject="The calendar" read={read} />;

  // Until the first read ends, the dates stand without their marks.
  const {
    month,
    verdicts: days,
    hasEarlier,
  } = read.data ?? { month: wanted, verdicts: [], hasEarlier: false };
  const soFar = days.filter(({ date }) => date <= today);
  const verdicts = new Map(soFar.map(({ date, verdict }) => [date, verdict]));

  return (
    <Stack role="group" aria-label="Calendar" style={styles.calendar}>
      <Stack row justify="space-between">
        <IconButton
          variant="outlined"
          icon="chevron-left"
          label="Earlier month"
          disabled={!hasEarlier}
          onPress={() => setMonthsAway(monthsAway - 1)}
        />
        <Text
          header
          accessibilityLiveRegion="polite"
          variant="heading"
          maxFontSizeMultiplier={largestScale.figure}
          align="center"
        >
          {monthName(month)}
        </Text>
        <IconButton
          variant="outlined"
          icon="chevron-right"
          label="Later month"
          disabled={monthsAway === 0}
          onPress={() => setMonthsAway(monthsAway + 1)}
        />
      </Stack>
      <Stack row aria-hidden style={styles.weekdays}>
        {thisWeek.map(({ date }) => (
          <Text key={date} variant="micro" color="inkSoft" align="center" style={styles.column}>
            {weekdayOfDate(date).charAt(0)}
          </Text>
        ))}
      </Stack>
      {monthGrid(month).map((week, row) => (
        <Stack key={row} row align="stretch">
          {week.map((date, column) =>
            date ? (
              <CalendarDay
                key={column}
                date={date}
                verdict={verdicts.get(date) ?? 'neutral'}
                isToday={date === today}
                onPress={onOpenDay}
              />
            ) : (
              <View key={column} style={styles.column} />
            ),
          )}
        </Stack>
      ))}
      <Stack row wrap aria-hidden justify="center" style={styles.key}>
        {KEY.map(({ name, icon, tone }) => (
          <Stack key={name} row gap="xs">
            <IconBadge icon={icon} tone={tone} size={22} />
            <Text variant="caption" color="inkSoft">
              {name}
            </Text>
          </Stack>
        ))}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Lines up the tiles, not their larger touch targets, with the gutters.
  calendar: { marginHorizontal: -space.xxs },
  column: { width: DAY_WIDTH },
  weekdays: { paddingVertical: space.xs },
  key: { columnGap: space.lg, rowGap: space.xs, paddingTop: space.md, paddingBottom: space.xs },
});
