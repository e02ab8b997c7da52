import type { InputProps } from '@/components/InputBox';
import { TextField } from '@/components/TextField';
import { readPnl } from '@/domain/forms/tradeForm';
import type { TradeResult } from '@/domain/model';
import { formatAmount } from '@/domain/money/amount';
import { useRegion } from '@/store/useOverview';

const SIGNS = {
  win: { prefix: '+', prefixColor: 'brand' },
  loss: { prefix: '−', prefixColor: 'loss' },
  breakeven: {},
} as const;
const TYPED_SIGN = /[-+−–(]/;

interface Props extends InputProps {
  result: TradeResult | null;
  needed: boolean;
  error: string | undefined;
}

/** Shows the sign that the result gives, and the amount as it was understood. */
export function PnlField({ result, needed, ...field }: Props) {
  const region = useRegion();
  const read = readPnl(field.value, result, region);
  const amount = result && 'amount' in read ? read.amount : null;

  return (
    <TextField
      {...field}
      {...(result && !TYPED_SIGN.test(field.value) && SIGNS[result])}
      label={needed ? 'P&L' : 'P&L (optional)'}
      placeholder={formatAmount('0', region)}
      hint={amount === null ? undefined : `Saves as ${formatAmount(amount, region)}`}
      keyboardType="numeric"
    />
  );
}
