import { AmountText } from '@/components/AmountText';
import { Card } from '@/components/Card';
import { Figures } from '@/components/Figures';
import { Spread } from '@/components/Spread';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Trial } from '@/domain/insights/trial';
import { trialCaveats, trialSummary } from '@/domain/insights/words';
import type { Amount } from '@/domain/model';
import { formatCount } from '@/domain/money/amount';
import { useRegion } from '@/store/useOverview';

import { CurveChart, CurveKey } from './CurveChart';

export function TrialCard({ trial }: { trial: Trial }) {
  const region = useRegion();
  const { trades, kept, realNet } = trial;
  const count = (number: number) => formatCount(number, region);
  const leftOut = `${count(trades - kept.trades)} of ${count(trades)}`;

  return (
    <Card aria-label="The result">
      {realNet !== null && (
        <>
          <Spread>
            <Net name="With these rules" net={kept.net} />
            <Net dashed name="As you traded" net={realNet} />
          </Spread>
          <CurveChart
            curve={trial.keptCurve}
            against={trial.realCurve}
            summary={trialSummary(trial, region)}
          />
        </>
      )}
      <Figures
        ruled={realNet !== null}
        longest={leftOut}
        figures={{
          'Trades left out': leftOut,
          ...(realNet !== null && {
            'Days better': count(trial.betterDays),
            'Days worse': count(trial.worseDays),
          }),
        }}
      />
      <Text variant="caption" color="inkSoft">
        {trialCaveats(trial, region)}
      </Text>
    </Card>
  );
}

interface NetProps {
  name: string;
  net: Amount | null;
  dashed?: boolean;
}

const Net = ({ name, net, dashed = false }: NetProps) => (
  <Stack accessible gap="xxs">
    <Stack row gap="xs">
      <CurveKey dashed={dashed} />
      <Text variant="caption" color="inkSoft">
        {name}
      </Text>
    </Stack>
    <AmountText variant="heading" amount={net} />
  </Stack>
);
