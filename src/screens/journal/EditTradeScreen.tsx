import { Screen } from '@/components/Screen';
import { tradeFormValues } from '@/domain/forms/tradeForm';
import type { Trade } from '@/domain/model';
import { ChangeCaveat } from '@/features/trades/ChangeCaveat';
import { SaveTrade } from '@/features/trades/SaveTrade';
import { TradeFields } from '@/features/trades/TradeFields';
import { TradeUnavailable } from '@/features/trades/TradeUnavailable';
import { useTradeForm } from '@/features/trades/useTradeForm';
import { useTrade } from '@/store/queries/journal';
import { useRegion } from '@/store/useOverview';

import type { StackProps } from '../routes';

interface Props {
  trade: Trade;
  title: string;
  onBack: () => void;
}

function StoredTrade({ trade, ...header }: Props) {
  const form = useTradeForm({
    initialValues: tradeFormValues(trade, useRegion()),
    stored: trade,
    onSaved: header.onBack,
  });

  return (
    <Screen {...header} hasFields footer={<SaveTrade form={form} />}>
      <ChangeCaveat trade={trade} today={form.today} />
      <TradeFields form={form} />
    </Screen>
  );
}

export function EditTradeScreen({ navigation, route }: StackProps<'EditTrade'>) {
  const read = useTrade(route.params.tradeId);
  const header = { title: 'Edit trade', onBack: navigation.goBack };

  return read.data ? (
    <StoredTrade {...header} trade={read.data} />
  ) : (
    <TradeUnavailable {...header} read={read} />
  );
}
