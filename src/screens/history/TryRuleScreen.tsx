import { SIGN_COLORS } from '@/components/AmountText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Outdated } from '@/components/Outdated';
import { ReadFailure } from '@/components/ReadFailure';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { datesOf, nameOfPeriod } from '@/domain/insights/reviewPeriod';
import { DAILY_LIMITS } from '@/domain/insights/trial';
import { trialVerdict } from '@/domain/insights/words';
import { signOf } from '@/domain/money/amount';
import { ChartSkeleton } from '@/features/insights/ChartSkeleton';
import { TrialCard } from '@/features/insights/TrialCard';
import { useTrialForm } from '@/features/insights/useTrialForm';
import { LimitControl } from '@/features/rules/LimitControl';
import { useTrial } from '@/store/queries/insights';
import { useRegion, useSession } from '@/store/useOverview';

import type { StackProps } from '../routes';

export function TryRuleScreen({ navigation, route }: StackProps<'TryRule'>) {
  const { period } = route.params;
  const region = useRegion();
  const today = useSession((session) => session.today.day.date);
  const { fields, limits, adopt } = useTrialForm((proposed) =>
    navigation.navigate('Rules', { proposed }),
  );
  const read = useTrial(datesOf(period, today), limits);
  const unfinished = DAILY_LIMITS.find(({ key }) => fields.errorOf(key));
  const result = read.isSuccess && !read.isPlaceholderData && !unfinished ? read.data : null;

  function verdict() {
    if (unfinished) return `Finish “${unfinished.title}” to see its result.`;
    if (read.isError) return 'There is no result to show.';
    return result ? trialVerdict(result, region) : 'Adding up…';
  }

  return (
    <Screen
      hasFields
      title="Try a rule"
      onBack={navigation.goBack}
      trailing={<Badge tone="neutral" label={nameOfPeriod(period, today)} />}
      footer={
        <>
          <Text
            accessibilityLiveRegion="polite"
            variant="controlStrong"
            color={SIGN_COLORS[signOf(result?.difference ?? '0')]}
            align="center"
          >
            {verdict()}
          </Text>
          <Button label="Make these my rules" onPress={() => void adopt()} />
        </>
      }
    >
      {read.isError && <ReadFailure subject="Your trades" read={read} />}
      {read.isPending && <ChartSkeleton />}
      {read.isSuccess && (
        <Outdated when={read.isPlaceholderData || !!unfinished}>
          <TrialCard trial={read.data} />
        </Outdated>
      )}
      <RowGroup>
        {DAILY_LIMITS.map((limit) => (
          <LimitControl key={limit.key} isTrial limit={limit} fields={fields} />
        ))}
      </RowGroup>
    </Screen>
  );
}
