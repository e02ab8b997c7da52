import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { SectionLabel } from '@/components/Section';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { weekdayOfDate } from '@/domain/review/dateWords';
import { isDayOff } from '@/domain/review/verdict';
import { useSession } from '@/store/useOverview';

import { DayMark } from './DayMark';
import { VERDICT_LOOKS } from './verdictLooks';

export function WeekStrip({ onPress }: { onPress: () => void }) {
  const week = useSession(({ today }) => today.week);
  const todaysDate = useSession(({ today }) => today.day.date);
  const best = `Best streak ${useSession(({ today }) => today.streak.best)}`;
  const days = useSession(({ ledger }) => ledger.days);
  const daysOff = days.filter(isDayOff).map(({ date }) => date);
  const soFar = week
    .filter(({ date }) => date <= todaysDate)
    .map(({ date, verdict }) => {
      const isOff = verdict === 'neutral' && daysOff.includes(date);
      return `${weekdayOfDate(date)}: ${isOff ? 'Day off' : VERDICT_LOOKS[verdict].name}`;
    });

  return (
    <Card onPress={onPress} aria-label={['This week', ...soFar, best].join('. ')}>
      <SectionLabel label="This week" trailing={best} />
      <Stack row gap="sm" justify="space-between">
        {week.map(({ date, verdict }) => {
          const isToday = date === todaysDate;
          return (
            <Stack key={date} fill gap="xs" align="center" style={styles.day}>
              <DayMark verdict={verdict} isToday={isToday} />
              <Text
                variant={isToday ? 'captionStrong' : 'caption'}
                color={isToday ? 'ink' : 'inkSoft'}
              >
                {weekdayOfDate(date).charAt(0)}
              </Text>
            </Stack>
          );
        })}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ day: { maxWidth: 34 } });
