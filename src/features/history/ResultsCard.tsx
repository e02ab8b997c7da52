import { useState } from 'react';
import { View } from 'react-native';

import { AmountText } from '@/components/AmountText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Figures } from '@/components/Figures';
import { SectionLabel } from '@/components/Section';
import { Spread } from '@/components/Spread';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { counted } from '@/domain/counted';
import { formatAmount, NO_AMOUNT } from '@/domain/money/amount';
import { chartSummary, periodName, spanEnds, spanName } from '@/domain/review/historyWords';
import type { ResultPoint, Results } from '@/domain/review/results';
import { useRegion, useSession } from '@/store/useOverview';
import { themedStyles } from '@/theme/themedStyles';
import { radius, space } from '@/theme/tokens';
import { useCramped } from '@/theme/useCramped';

import { hasTotalLane } from './chartLayout';
import { ResultsChart } from './ResultsChart';

export function ResultsCard({ results }: { results: Results }) {
  const styles = useStyles();
  const region = useRegion();
  const today = useSession((session) => session.today.day.date);
  const [lastPicked, pick] = useState<ResultPoint | null>(null);
  const { points, net, cleanDays, winRate, averageWin, averageLoss } = results;
  const picked = points.find((point) => point === lastPicked) ?? null;
  const summary = chartSummary(results, today, region);
  const clean = counted(cleanDays, 'clean day');
  const cramped = useCramped(clean);
  const underOneBar = { minWidth: `${100 / points.length}%` } as const;

  return (
    <Card aria-label="Results">
      <Stack gap="xxs">
        <SectionLabel
          label={`Net P&L · ${picked ? periodName(picked.period, today) : spanName(results)}`}
        />
        <Spread stacked={cramped}>
          <AmountText variant="title" amount={picked ? picked.period.tally.net : net} />
          <View aria-hidden={!!picked} style={picked && styles.unseen}>
            {results.judgedDays > 0 && (
              <Badge tone={cleanDays ? 'brand' : 'neutral'} label={clean} />
            )}
          </View>
        </Spread>
      </Stack>
      {net === null ? (
        <Text variant="caption" color="inkSoft">
          Add the P&L to your trades, and it is charted here.
        </Text>
      ) : (
        <Stack gap="xs">
          {hasTotalLane(points) && (
            <Stack accessible row wrap gap="sm">
              <View style={styles.lineKey} />
              <Text variant="micro" color="inkSoft">
                Running total
              </Text>
              {picked && <AmountText variant="microStrong" amount={picked.runningTotal} />}
            </Stack>
          )}
          <ResultsChart points={points} summary={summary} picked={picked} onPick={pick} />
          <Stack row justify="space-between">
            {spanEnds(results, today).map((end) => (
              <Text key={end} variant="micro" color="inkSoft" align="center" style={underOneBar}>
                {end}
              </Text>
            ))}
          </Stack>
        </Stack>
      )}
      <Figures
        ruled
        longest={formatAmount(averageWin ?? averageLoss, region)}
        figures={{
          'Win rate': winRate === null ? NO_AMOUNT : `${winRate}%`,
          'Average win': <AmountText amount={averageWin} />,
          'Average loss': <AmountText amount={averageLoss} />,
        }}
      />
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // The hidden badge keeps its space, so that the chart does not move under the finger.
  unseen: { opacity: 0 },
  lineKey: { width: space.md, height: 2, borderRadius: radius.pill, backgroundColor: colors.ink },
}));
