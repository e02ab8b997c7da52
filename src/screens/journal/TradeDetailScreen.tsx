import { useState } from 'react';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { HeaderButton } from '@/components/HeaderButton';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Trade } from '@/domain/model';
import { ChangeCaveat } from '@/features/trades/ChangeCaveat';
import { DeleteTradeDialog } from '@/features/trades/DeleteTradeDialog';
import { ScreenshotGrid } from '@/features/trades/ScreenshotGrid';
import { TradeSummary } from '@/features/trades/TradeSummary';
import { TradeUnavailable } from '@/features/trades/TradeUnavailable';
import { useTrade } from '@/store/queries/journal';
import { useSession } from '@/store/useOverview';

import type { StackProps } from '../routes';

export function TradeDetailScreen({ navigation, route }: StackProps<'TradeDetail'>) {
  const { tradeId } = route.params;
  const read = useTrade(tradeId);
  const today = useSession((session) => session.today);
  // Keeps a deleted trade in view until the screen has slid away.
  const [deleting, setDeleting] = useState<{ trade: Trade; done: boolean } | null>(null);
  const trade = (read.isError ? null : read.data) ?? deleting?.trade;
  const header = { title: 'Trade', onBack: navigation.goBack };

  if (!trade) return <TradeUnavailable {...header} read={read} />;

  return (
    <Screen
      {...header}
      trailing={
        <HeaderButton
          icon="trash-can-outline"
          color="loss"
          label="Delete trade"
          onPress={() => setDeleting({ trade, done: false })}
        />
      }
      footer={
        <Button
          variant="outline"
          icon="pencil-outline"
          label="Edit trade"
          onPress={() => navigation.navigate('EditTrade', { tradeId })}
        />
      }
    >
      <TradeSummary trade={trade} />
      <ChangeCaveat trade={trade} today={today} />
      {trade.tags.length > 0 && (
        <Section label="Tags">
          <Stack row wrap gap="sm">
            {trade.tags.map((tag, index) => (
              <Badge key={index} label={tag} icon="tag-outline" tone="neutral" />
            ))}
          </Stack>
        </Section>
      )}
      {trade.note !== null && (
        <Section label="Note">
          <Card>
            <Text selectable>{trade.note}</Text>
          </Card>
        </Section>
      )}
      {trade.screenshots.length > 0 && (
        <Section label="Screenshots">
          <ScreenshotGrid
            screenshots={trade.screenshots}
            onOpen={(index) => navigation.navigate('Screenshots', { tradeId, index })}
          />
        </Section>
      )}
      {deleting?.done === false && (
        <DeleteTradeDialog
          trade={trade}
          onDismiss={() => setDeleting(null)}
          onDeleted={() => {
            setDeleting({ trade, done: true });
            navigation.goBack();
          }}
        />
      )}
    </Screen>
  );
}
