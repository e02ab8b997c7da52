import { memo } from 'react';

import { AmountText } from '@/components/AmountText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Picture } from '@/components/Picture';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Trade } from '@/domain/model';
import { formatAmount } from '@/domain/money/amount';
import { formatTimeIn } from '@/domain/review/dateWords';
import { useDevice } from '@/store/appStore';
import { useRegion } from '@/store/useOverview';
import { themedStyles } from '@/theme/themedStyles';
import { radius, size, space } from '@/theme/tokens';
import { useCramped } from '@/theme/useCramped';

import { DIRECTION_LOOKS, RESULT_LOOKS } from './tradeLooks';

interface Props {
  trade: Trade;
  onOpen: (tradeId: string) => void;
}

export const TradeCard = memo(function TradeCard({ trade, onOpen }: Props) {
  const styles = useStyles();
  const region = useRegion();
  const { screenshots } = useDevice();
  const { instrument, pnl, afterClose } = trade;
  const amount = pnl === null ? '' : formatAmount(pnl, region);
  const cramped = useCramped(amount);
  const [cover] = trade.screenshots;
  const direction = DIRECTION_LOOKS[trade.direction];
  const result = RESULT_LOOKS[trade.result];
  const time = formatTimeIn(trade.sessionDate, trade.loggedAt, region);
  const spoken = [
    instrument,
    direction.label,
    result.label,
    amount,
    time,
    afterClose && 'after close',
  ];

  const outcome = (
    <Stack gap="xs" style={cramped ? styles.beneath : styles.beside}>
      {pnl !== null && <AmountText amount={pnl} />}
      <Badge small label={result.label} tone={result.tone} />
    </Stack>
  );

  return (
    <Card
      padding="tight"
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => onOpen(trade.id)}
      style={styles.card}
    >
      {cover ? (
        <Picture uri={screenshots.uriOf(cover.fileUri)} style={styles.thumbnail} />
      ) : (
        <Stack align="center" justify="center" style={[styles.thumbnail, styles.plain]}>
          <Icon name={direction.icon} />
        </Stack>
      )}
      <Stack fill gap="xxs">
        <Text variant="bodyStrong" numberOfLines={2}>
          {instrument}
        </Text>
        <Text variant="caption" color="inkSoft">{`${direction.label} · ${time}`}</Text>
        {afterClose && (
          <Text variant="captionMedium" color="caution">
            After close
          </Text>
        )}
        {cramped && outcome}
      </Stack>
      {!cramped && outcome}
    </Card>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  thumbnail: { width: size.control, height: size.control, borderRadius: radius.sm },
  beside: { alignItems: 'flex-end' },
  beneath: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  plain: { backgroundColor: colors.canvas },
}));
