import { failureMessage } from '@/domain/failure';

import { EmptyState } from './EmptyState';

export interface FailedRead {
  error: unknown;
  refetch: () => unknown;
}

/** In place of a screen's content. The `title` says what did not load. */
export function ErrorState({ title, read }: { title: string; read: FailedRead }) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="caution"
      title={title}
      message={failureMessage(read.error, 'Nothing has changed.')}
      action={{ label: 'Try again', icon: 'refresh', onPress: () => read.refetch() }}
    />
  );
}
