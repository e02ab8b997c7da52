import { StyleSheet } from 'react-native';

import { AmountText } from '@/components/AmountText';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { ReadFailure } from '@/components/ReadFailure';
import { SectionLabel } from '@/components/Section';
import { Skeleton, SkeletonBlock, SkeletonFigure } from '@/components/Skeleton';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { counted } from '@/domain/counted';
import type { DateRange } from '@/domain/review/journalFilter';
import { VERDICT_LOOKS } from '@/features/history/verdictLooks';
import type { AverageDay } from '@/services/history';
import { useAverageDays } from '@/store/queries/history';

interface Props {
  range: DateRange;
  hidesIfEmpty?: boolean;
}

export function AverageDays({ range, hidesIfEmpty }: Props) {
  const read = useAverageDays(range);
  if (read.isError) return <ReadFailure subject="Your averages" read={read} />;
  if (hidesIfEmpty && !read.data?.some(({ days }) => days > 0)) return null;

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
        <Skeleton>
          <SkeletonFigure />
          <SkeletonBlock width="45%" />
        </Skeleton>
      )}
    </Card>
  );
}

function countOf({ days, pricedDays }: AverageDay): string {
  if (pricedDays) return `${counted(pricedDays, 'day')} with a P&L`;
  return days ? `${counted(days, 'day')}, with no P&L` : 'None with a P&L';
}

function Average(average: AverageDay) {
  const { verdict, net } = average;
  const { name, icon, tone } = VERDICT_LOOKS[verdict];

  return (
    <Stack accessible gap="xxs" style={styles.average}>
      <Stack row gap="sm">
        <IconBadge icon={icon} tone={tone} size={22} />
        <Text variant="control">{name} days</Text>
      </Stack>
      <AmountText variant="title" amount={net} />
      <Text variant="caption" color="inkSoft">
        {countOf(average)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ average: { flexGrow: 1, maxWidth: '100%' } });
