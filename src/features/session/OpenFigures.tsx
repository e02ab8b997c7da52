import { AmountText } from '@/components/AmountText';
import { SegmentBar } from '@/components/SegmentBar';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatAmount } from '@/domain/money/amount';
import { useRegion, useSession } from '@/store/useOverview';
import { useCramped } from '@/theme/useCramped';

export function OpenFigures() {
  const { used, limits, day } = useSession(({ today }) => today);
  const cramped = useCramped(formatAmount(day.tally.net, useRegion()));
  const end = cramped ? 'stretch' : 'flex-end';
  const bar = <SegmentBar label="Trades used" value={used} total={limits.maxTradesPerDay} />;

  return (
    <Stack gap="md">
      <Stack row={!cramped} wrap={!cramped} gap="sm" align={end} justify="space-between">
        <Stack accessible aria-label={`${used} of ${limits.maxTradesPerDay} trades used`}>
          <Text variant="figure">{`${used} / ${limits.maxTradesPerDay}`}</Text>
          <Text variant="caption" color="inkSoft">
            trades used
          </Text>
        </Stack>
        {/* Stacked, the bar stays with the trade count, so that it is not read as money. */}
        {cramped && bar}
        {day.tally.trades > 0 && (
          <Stack accessible align={end}>
            <AmountText amount={day.tally.net} variant={cramped ? 'bodyStrong' : 'heading'} />
            <Text variant="caption" color="inkSoft">
              net today
            </Text>
          </Stack>
        )}
      </Stack>
      {!cramped && bar}
    </Stack>
  );
}
