import { EmptyState } from './EmptyState';

interface Props {
  /** What did not load. */
  title: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title,
  message = 'Nothing has changed. If this keeps happening, restart your phone.',
  onRetry,
}: Props) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="caution"
      title={title}
      message={message}
      action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}
