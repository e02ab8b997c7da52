import { Text } from '@/components/Text';
import type { Amount } from '@/domain/model';
import { formatAmount, signOf } from '@/domain/money/amount';
import { useRegion } from '@/store/useOverview';
import type { TextVariant } from '@/theme/typography';
import { useFigureFit } from '@/theme/useFigureFit';

export const SIGN_COLORS = { '-1': 'loss', 0: 'inkSoft', 1: 'brand' } as const;

interface Props {
  amount: Amount | null;
  variant?: TextVariant;
}

/** A signed amount in the colour of its sign, or a dash for none. */
export function AmountText({ amount, variant = 'bodyStrong' }: Props) {
  const figure = formatAmount(amount, useRegion());
  const fit = useFigureFit(figure, variant);
  return (
    <Text {...fit} tabular variant={variant} color={SIGN_COLORS[signOf(amount ?? '0')]}>
      {figure}
    </Text>
  );
}
