import { causeOf } from '@/domain/failure';

import type { FailedRead } from './ErrorState';
import { Notice } from './Notice';

/** For one card that could not be read, on a screen that is otherwise whole. */
export const ReadFailure = ({ subject, read }: { subject: string; read: FailedRead }) => (
  <Notice
    kind="error"
    lead={`${subject} could not be read.`}
    message={`Details: ${causeOf(read.error)}`}
    action={{ label: 'Try again', onPress: () => read.refetch() }}
  />
);
