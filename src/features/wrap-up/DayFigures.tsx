import { AmountText } from '@/components/AmountText';
import { Card } from '@/components/Card';
import { Figures } from '@/components/Figures';
import { counted } from '@/domain/counted';
import type { DaySession } from '@/domain/model';
import { formatAmount } from '@/domain/money/amount';
import { countEvents } from '@/domain/review/verdict';
import { useRegion } from '@/store/useOverview';

export function DayFigures({ day }: { day: DaySession }) {
  const { trades, net } = day.tally;
  const most = day.limitsSnapshot?.maxTradesPerDay;

  return (
    <Card aria-label="The day’s figures">
      <Figures
        longest={formatAmount(net, useRegion())}
        figures={{
          Trades: most && trades <= most ? `${trades} of ${most}` : String(trades),
          'Broker opened': counted(countEvents(day, 'visit'), 'time'),
          Net: <AmountText amount={net} />,
        }}
      />
    </Card>
  );
}
