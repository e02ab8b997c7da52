import { Screen } from '@/components/Screen';
import type { TradeDraft } from '@/domain/forms/tradeDraft';
import { tradeFormValues } from '@/domain/forms/tradeForm';
import type { Trade } from '@/domain/model';
import { ChangeCaveat } from '@/features/trades/ChangeCaveat';
import { SaveTrade } from '@/features/trades/SaveTrade';
import { TradeFields } from '@/features/trades/TradeFields';
import { TradeUnavailable } from '@/features/trades/TradeUnavailable';
import { useTradeForm } from '@/features/trades/useTradeForm';
import { NO_HABITS } from '@/services/journal';
import { useHabits, useTrade } from '@/store/queries/journal';
import { useDraftToResume } from '@/store/queries/tradeDrafts';
import { useRegion } from '@/store/useOverview';

import type { StackProps } from '../routes';

interface Props {
  trade: Trade;
  resumed: TradeDraft | null;
  recentTags: string[];
  title: string;
  onBack: () => void;
}

function StoredTrade({ trade, resumed, recentTags, ...header }: Props) {
  const form = useTradeForm({
    initialValues: tradeFormValues(trade, useRegion()),
    resumed,
    stored: trade,
    onSaved: () => header.onBack(),
  });

  return (
    <Screen {...header} hasFields footer={<SaveTrade form={form} />}>
      <ChangeCaveat trade={trade} today={form.today} />
      <TradeFields form={form} habits={{ ...NO_HABITS, tags: recentTags }} />
    </Screen>
  );
}

export function EditTradeScreen({ navigation, route }: StackProps<'EditTrade'>) {
  const read = useTrade(route.params.tradeId);
  const resumed = useDraftToResume(route.params.tradeId);
  const habits = useHabits();
  const header = { title: 'Edit trade', onBack: navigation.goBack };

  return read.data && habits && resumed !== undefined ? (
    <StoredTrade {...header} trade={read.data} resumed={resumed} recentTags={habits.tags} />
  ) : (
    <TradeUnavailable {...header} read={read} />
  );
}
