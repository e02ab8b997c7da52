import { EmptyState } from './EmptyState';

interface Props {
  title?: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title = 'That did not load', message, onRetry }: Props) {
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
