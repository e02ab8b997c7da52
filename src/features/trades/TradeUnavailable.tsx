import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { Skeleton, SkeletonFigure, SkeletonRows } from '@/components/Skeleton';
import type { useTrade } from '@/store/queries/journal';

interface Props {
  title: string;
  read: ReturnType<typeof useTrade>;
  onBack: () => void;
}

/** Stands in for a trade's screen while the trade is loading, unreadable or gone. */
export function TradeUnavailable({ read, ...header }: Props) {
  const isGone = read.isSuccess && read.data === null;

  return (
    <Screen {...header}>
      {!read.isError && !isGone && (
        <Skeleton>
          <Card>
            <SkeletonFigure />
            <SkeletonRows count={1} />
          </Card>
        </Skeleton>
      )}
      {read.isError && <ErrorState title="This trade could not be read" read={read} />}
      {isGone && (
        <EmptyState
          icon="notebook-remove-outline"
          tone="neutral"
          title="Trade not found"
          message="It is no longer in your journal."
        />
      )}
    </Screen>
  );
}
