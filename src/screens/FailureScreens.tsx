import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { causeOf, FREE_STORAGE, isDiskFull } from '@/domain/failure';

interface Props {
  icon: IconName;
  title: string;
  cause: string;
  onRetry: () => void;
}

function FailureScreen({ cause, onRetry, ...heading }: Props) {
  const advice = isDiskFull(cause)
    ? FREE_STORAGE
    : 'If trying again does not help, restart your phone.';

  return (
    <Screen footer={<Button label="Try again" icon="refresh" onPress={onRetry} />}>
      <EmptyState
        {...heading}
        tone="caution"
        message={`Nothing has been deleted, and locked apps stay locked. ${advice}`}
      />
      <Notice
        kind="info"
        lead="Position still open?"
        message="Close it on your broker’s website or by phone. If this screen keeps coming back, switching Dawnlatch off in the accessibility settings frees your apps."
      />
      <Text selectable variant="caption" color="inkSoft" align="center">
        {`Details: ${cause}`}
      </Text>
    </Screen>
  );
}

export const DataErrorScreen = (props: Pick<Props, 'cause' | 'onRetry'>) => (
  <FailureScreen {...props} icon="database-alert-outline" title="Your data could not be opened" />
);

/** Shown by the error boundary. Trying again starts from Home. */
export const CrashScreen = ({ error, resetErrorBoundary }: FallbackProps) => (
  <FailureScreen
    icon="alert-circle-outline"
    title="This screen could not be shown"
    cause={causeOf(error)}
    onRetry={resetErrorBoundary}
  />
);
