import { useDeferredValue } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Outdated } from '@/components/Outdated';
import { Screen } from '@/components/Screen';
import { datesOf } from '@/domain/insights/reviewPeriod';
import { Breakdowns } from '@/features/insights/Breakdowns';
import { ChartSkeleton } from '@/features/insights/ChartSkeleton';
import { NetCard } from '@/features/insights/NetCard';
import { ChooseDates, PeriodChips } from '@/features/insights/PeriodChips';
import { useInsights } from '@/store/queries/insights';
import { useOpenTrades } from '@/store/useJournalFilter';
import { useSession } from '@/store/useOverview';
import { useReviewPeriod } from '@/store/useReviewPeriod';
import { useCramped } from '@/theme/useCramped';

import type { StackProps } from '../routes';

const TRY_A_RULE = 'Try a rule on these trades';

export function InsightsScreen({ navigation }: StackProps<'Insights'>) {
  const today = useSession((session) => session.today.day.date);
  const [period, setPeriod] = useReviewPeriod();
  const cramped = useCramped();
  const range = datesOf(period, today);
  const read = useInsights(range);
  const insights = !read.isError && read.data?.trades ? read.data : null;
  // Most of the breakdowns are out of sight, so the first card does not wait for them.
  const brokenDown = useDeferredValue(insights);
  const openTrades = useOpenTrades(() => navigation.popTo('Tabs', { screen: 'Journal' }));

  function drawFigures() {
    if (read.isError) return <ErrorState title="Your trades could not be read" read={read} />;
    if (insights) {
      return (
        <Outdated when={read.isPlaceholderData}>
          <NetCard insights={insights} />
          {brokenDown && (
            <Breakdowns
              insights={brokenDown}
              range={range}
              onOpenTrades={(filter) =>
                openTrades({ ...filter, range: period === 'All' ? null : range })
              }
            />
          )}
        </Outdated>
      );
    }
    if (!read.data || read.isPlaceholderData) return <ChartSkeleton />;
    return period === 'All' ? (
      <EmptyState
        icon="chart-line"
        title="No trades to review yet"
        message="Log or import some, and see when you win and what your rules are worth."
        action={{ label: 'Go to the Journal', onPress: () => openTrades({}) }}
      />
    ) : (
      <EmptyState
        icon="calendar-blank-outline"
        title="No trades in this period"
        message="Choose other dates, or look at your whole journal."
        action={{ label: 'Show all', onPress: () => setPeriod('All') }}
      />
    );
  }

  return (
    <Screen
      title="Insights"
      onBack={navigation.goBack}
      trailing={<ChooseDates period={period} onChange={setPeriod} />}
      footer={
        insights && (
          <Button
            icon="flask-outline"
            label={cramped ? 'Try a rule' : TRY_A_RULE}
            aria-label={TRY_A_RULE}
            onPress={() => navigation.navigate('TryRule', { period })}
          />
        )
      }
    >
      <PeriodChips period={period} onChange={setPeriod} />
      {drawFigures()}
    </Screen>
  );
}
