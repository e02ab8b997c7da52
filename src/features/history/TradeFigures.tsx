import { View } from 'react-native';

import { AmountText } from '@/components/AmountText';
import { Text } from '@/components/Text';
import { formatAmount, NO_AMOUNT } from '@/domain/money/amount';
import type { Results } from '@/domain/review/results';
import { useRegion } from '@/store/useOverview';
import { themedStyles } from '@/theme/themedStyles';
import { space } from '@/theme/tokens';
import { useCramped } from '@/theme/useCramped';

export function TradeFigures({
  results: { winRate, averageWin, averageLoss },
}: {
  results: Results;
}) {
  const styles = useStyles();
  const cramped = useCramped(formatAmount(averageWin ?? averageLoss, useRegion()));
  const figures = {
    'Win rate': (
      <Text tabular variant="bodyStrong" color={winRate === null ? 'inkSoft' : 'ink'}>
        {winRate === null ? NO_AMOUNT : `${winRate}%`}
      </Text>
    ),
    'Average win': <AmountText amount={averageWin} />,
    'Average loss': <AmountText amount={averageLoss} />,
  };

  return (
    <View style={[styles.figures, !cramped && styles.across]}>
      {Object.entries(figures).map(([label, figure]) => (
        <View key={label} accessible style={cramped && styles.across}>
          <Text variant="caption" color="inkSoft">
            {label}
          </Text>
          {figure}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  figures: { rowGap: space.xs, borderTopWidth: 1, borderColor: colors.line, paddingTop: space.md },
  across: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
}));
