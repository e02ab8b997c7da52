import { Button } from '@/components/Button';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { TradeRow } from '@/features/shared/TradeRow';
import { useSession } from '@/store/useOverview';

const MOST_SHOWN = 5;

interface Props {
  onOpen: (tradeId: string) => void;
  onSeeAll: () => void;
}

export function TodaysTrades({ onOpen, onSeeAll }: Props) {
  const trades = useSession(({ today }) => today.trades);
  if (trades.length === 0) return null;

  return (
    <Section label="Today’s trades">
      <RowGroup>
        {trades.slice(0, MOST_SHOWN).map((trade) => (
          <TradeRow key={trade.id} trade={trade} onOpen={onOpen} />
        ))}
      </RowGroup>
      {trades.length > MOST_SHOWN && (
        <Button variant="quiet" label={`See all ${trades.length} trades`} onPress={onSeeAll} />
      )}
    </Section>
  );
}
