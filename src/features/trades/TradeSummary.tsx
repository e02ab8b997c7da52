import { AmountText } from '@/components/AmountText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { QuietLine } from '@/components/QuietLine';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Trade } from '@/domain/model';
import { formatTradeTime } from '@/domain/review/journalWords';
import { formatTimeAndDay } from '@/domain/time/words';
import { DIRECTION_LOOKS, RESULT_LOOKS } from '@/features/shared/tradeLooks';
import { marksOf } from '@/features/shared/tradeMarks';
import { useLocalTime } from '@/store/useClock';
import { useSession } from '@/store/useOverview';
import { themedStyles } from '@/theme/themedStyles';
import { space } from '@/theme/tokens';

export function TradeSummary({ trade }: { trade: Trade }) {
  const styles = useStyles();
  const localTime = useLocalTime();
  const today = useSession((session) => session.today.day.date);
  const marks = marksOf(trade, today);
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
        {marks.map(({ label, icon, tone }) => (
          <Badge key={label} label={label} icon={icon} tone={tone} />
        ))}
      </Stack>
      <Stack gap="sm" style={styles.when}>
        <QuietLine
          icon="clock-outline"
          color="inkSoft"
          text={formatTradeTime(trade.sessionDate, trade.loggedAt, localTime)}
        />
        {trade.openedAt !== null && (
          <QuietLine
            icon="clock-start"
            color="inkSoft"
            text={`Opened at ${formatTimeAndDay(trade.openedAt, localTime)}`}
          />
        )}
        {marks.map(({ label, icon, meaning }) => (
          <QuietLine key={label} icon={icon} color="inkSoft" text={meaning} />
        ))}
      </Stack>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  when: { marginTop: space.xs, paddingTop: space.md, borderTopWidth: 1, borderColor: colors.line },
}));
