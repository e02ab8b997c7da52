import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { LoadingState } from '@/components/LoadingState';
import { SectionLabel } from '@/components/Section';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { counted } from '@/domain/counted';
import { ReadFailure } from '@/features/history/ReadFailure';
import { VERDICT_LOOKS } from '@/features/history/verdictLooks';
import { AmountText } from '@/features/trades/AmountText';
import type { AverageDay } from '@/services/history';
import { useSession } from '@/store/useOverview';

import { useAverageDays } from './streakReads';

export function AverageDays() {
  const today = useSession((session) => session.today.day.date);
  const read = useAverageDays(today);
  if (read.isError) return <ReadFailure subject="Your averages" onRetry={read.refetch} />;

  return (
    <Card aria-label="Averages">
      <SectionLabel label="Average net P&L a day" />
      {read.data ? (
        <Stack row wrap gap="lg" align="flex-start">
          {read.data.map((average) => (
            <Average key={average.verdict} {...average} />
          ))}
        </Stack>
      ) : (
        <LoadingState />
      )}
    </Card>
  );
}

function Average({ verdict, net, days }: AverageDay) {
  const { name, icon, tone } = VERDICT_LOOKS[verdict];

  return (
    <Stack accessible gap="xxs" style={styles.average}>
      <Stack row gap="sm">
        <IconBadge icon={icon} tone={tone} size={22} />
        <Text variant="control">{name} days</Text>
      </Stack>
      <AmountText variant="title" amount={net} />
      <Text variant="caption" color="inkSoft">
        {days ? `${counted(days, 'day')} with a P&L` : 'None with a P&L'}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ average: { flexGrow: 1, maxWidth: '100%' } });
