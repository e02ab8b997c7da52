import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconBadge } from '@/components/IconBadge';
import { IconButton } from '@/components/IconButton';
import { MonthGrid } from '@/components/MonthGrid';
import { ReadFailure } from '@/components/ReadFailure';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { DayDate } from '@/domain/model';
import { monthName } from '@/domain/review/dateWords';
import { monthOf } from '@/domain/review/month';
import { VERDICT_LOOKS } from '@/features/history/verdictLooks';
import { useMonth } from '@/store/queries/history';
import { useSession } from '@/store/useOverview';
import { space } from '@/theme/tokens';
import { largestScale } from '@/theme/typography';

import { CalendarDay } from './CalendarDay';

const KEY = [VERDICT_LOOKS.clean, VERDICT_LOOKS.broken, VERDICT_LOOKS.unguarded];

interface Props {
  onOpenDay: (date: DayDate) => void;
}

export function MonthCalendar({ onOpenDay }: Props) {
  const today = useSession((session) => session.today.day.date);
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
      <MonthGrid
        month={month}
        drawDay={(date) => (
          <CalendarDay
            date={date}
            verdict={verdicts.get(date) ?? 'neutral'}
            isToday={date === today}
            onPress={onOpenDay}
          />
        )}
      />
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
  key: { columnGap: space.lg, rowGap: space.xs, paddingTop: space.md, paddingBottom: space.xs },
});
