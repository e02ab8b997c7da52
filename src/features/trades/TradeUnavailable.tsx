import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';

import type { useTrade } from './useTrade';

interface Props {
  title: string;
  read: ReturnType<typeof useTrade>;
  onBack: () => void;
}

/** Stands in for a trade's screen while the trade is loading, unreadable or gone. */
export function TradeUnavailable({ read, ...header }: Props) {
  return (
    <Screen {...header}>
      {read.isPending && <LoadingState />}
      {read.isError && (
        <ErrorState title="This trade could not be read" onRetry={() => void read.refetch()} />
      )}
      {read.isSuccess && (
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
