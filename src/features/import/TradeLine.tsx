import { AmountText } from '@/components/AmountText';
import { Badge } from '@/components/Badge';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import type { FileTrade } from '@/domain/import/fileTrade';
import type { Trade } from '@/domain/model';
import { formatAmount } from '@/domain/money/amount';
import { formatDay } from '@/domain/review/dateWords';
import { calendarDateAt, formatTime } from '@/domain/time/words';
import { DIRECTION_LOOKS } from '@/features/shared/tradeLooks';
import { useRegion, useSession } from '@/store/useOverview';
import { useCramped } from '@/theme/useCramped';

export interface LineMark {
  label: string;
  tone: 'caution' | 'neutral' | 'brand';
}

interface Props {
  trade: Trade | FileTrade;
  mark?: LineMark | null | undefined;
}

/** A trade that is not in the journal yet, at its time on this phone. */
export function TradeLine({ trade, mark }: Props) {
  const region = useRegion();
  const today = useSession((session) => session.today.day.date);
  const figure = formatAmount(trade.pnl, region);
  const cramped = useCramped(figure);
  const at = 'closedAt' in trade ? trade.closedAt : trade.loggedAt;
  const day = formatDay(calendarDateAt(at, region), today);

  return (
    <Row
      title={`${trade.instrument} · ${DIRECTION_LOOKS[trade.direction].label}`}
      subtitle={`${day}, ${formatTime(at, region)}`}
      figure={figure}
      trailing={
        <Stack gap="xxs" align={cramped ? 'flex-start' : 'flex-end'}>
          <AmountText amount={trade.pnl} />
          {mark && <Badge small label={mark.label} tone={mark.tone} />}
        </Stack>
      }
    />
  );
}
