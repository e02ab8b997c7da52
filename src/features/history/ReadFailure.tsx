import { Notice } from '@/components/Notice';

/** For one card that could not be read, on a screen that is otherwise whole. */
export const ReadFailure = ({ subject, onRetry }: { subject: string; onRetry: () => unknown }) => (
  <Notice
    kind="error"
    message={`${subject} could not be read.`}
    action={{ label: 'Try again', onPress: () => onRetry() }}
  />
);
