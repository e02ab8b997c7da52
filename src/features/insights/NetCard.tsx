import Big from 'big.js';

import { AmountText } from '@/components/AmountText';
import { Card } from '@/components/Card';
import { Figures } from '@/components/Figures';
import { SectionLabel } from '@/components/Section';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { countedInFull } from '@/domain/backup/words';
import type { Insights } from '@/domain/insights/insights';
import { curveSummary, unpricedNote } from '@/domain/insights/words';
import { formatAmount, NO_AMOUNT, toAmount } from '@/domain/money/amount';
import { winRateOf } from '@/domain/review/journalTotals';
import { useRegion } from '@/store/useOverview';

import { CurveChart } from './CurveChart';

export function NetCard({ insights }: { insights: Insights }) {
  const region = useRegion();
  const { net, priced, profitFactor, averageTrade, drawdown, curve } = insights;
  const trades = countedInFull(insights.trades, 'trade', region);
  const winRate = `${winRateOf(insights)}%`;

  if (net === null) {
    return (
      <Card aria-label="Results">
        <Stack gap="xxs">
          <SectionLabel label={`Win rate · ${trades}`} />
          <Text tabular variant="title">
            {winRate}
          </Text>
        </Stack>
        <Text variant="caption" color="inkSoft">
          Add the P&L to your trades, and your running net is charted here.
        </Text>
      </Card>
    );
  }

  const fall = toAmount(Big(drawdown ?? 0).neg());
  const note = unpricedNote(insights.trades - priced, region);
  return (
    <Card aria-label="Results">
      <Stack gap="xxs">
        <SectionLabel label={`Net P&L · ${trades}`} />
        <AmountText variant="title" amount={net} />
      </Stack>
      <CurveChart curve={curve} summary={curveSummary(insights, region)} />
      <Figures
        ruled
        longest={formatAmount(fall, region)}
        figures={{
          'Win rate': winRate,
          'Profit factor': profitFactor?.replace('.', region.decimalMark) ?? NO_AMOUNT,
          'Per trade': <AmountText amount={averageTrade} />,
          'Deepest fall': <AmountText amount={fall} />,
        }}
      />
      {note !== null && (
        <Text variant="caption" color="inkSoft">
          {note}
        </Text>
      )}
    </Card>
  );
}
