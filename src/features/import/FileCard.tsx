import { AmountText } from '@/components/AmountText';
import { HeroCard } from '@/components/HeroCard';
import { Spread } from '@/components/Spread';
import { Text } from '@/components/Text';
import { countedInFull } from '@/domain/backup/words';
import { describeSpan } from '@/domain/import/words';
import type { ImportPreview } from '@/services/import/importFile';
import { useRegion, useSession } from '@/store/useOverview';

export function FileCard({ preview: { request, summary } }: { preview: ImportPreview }) {
  const region = useRegion();
  const today = useSession((session) => session.today.day.date);
  const { source, trades } = request;

  return (
    <HeroCard tone="brand" icon="file-check-outline" eyebrow={source}>
      <Spread>
        <Text variant="title">{countedInFull(trades.length, 'trade', region)}</Text>
        <AmountText variant="heading" amount={summary.net} />
      </Spread>
      {trades.length > 0 && (
        <Text variant="caption" color="inkSoft">
          {describeSpan(trades, summary, today, region)}
        </Text>
      )}
    </HeroCard>
  );
}
