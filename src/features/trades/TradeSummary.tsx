import { AmountText } from '@/components/AmountText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { LeadingIcon } from '@/components/LeadingIcon';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Trade } from '@/domain/model';
import { formatTradeTime } from '@/domain/review/journalWords';
import { DIRECTION_LOOKS, RESULT_LOOKS } from '@/features/shared/tradeLooks';
import { useLocalTime } from '@/store/useClock';
import { themedStyles } from '@/theme/themedStyles';
import { space } from '@/theme/tokens';

export function TradeSummary({ trade }: { trade: Trade }) {
  const styles = useStyles();
  const localTime = useLocalTime();
  const direction = DIRECTION_LOOKS[trade.direction];
  const result = RESULT_LOOKS[trade.result];

  return (
    <Card>
      <Stack gap="xxs">
        <Text header variant="heading">
          {trade.instrument}
        </Text>
        {trade.pnl === null ? (
          <Text color="inkSoft">No amount logged</Text>
        ) : (
          <AmountText amount={trade.pnl} variant="display" />
        )}
      </Stack>
      <Stack row wrap gap="sm">
        <Badge label={result.label} tone={result.tone} />
        <Badge label={direction.label} icon={direction.icon} tone="neutral" />
        {trade.afterClose && <Badge label="After close" icon="weather-night" tone="caution" />}
      </Stack>
      <Stack row gap="sm" align="flex-start" style={styles.when}>
        <LeadingIcon beside="caption" name="clock-outline" size={18} />
        <Text variant="caption" color="inkSoft">
          {formatTradeTime(trade.sessionDate, trade.loggedAt, localTime)}
        </Text>
      </Stack>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  when: { marginTop: space.xs, paddingTop: space.md, borderTopWidth: 1, borderColor: colors.line },
}));
