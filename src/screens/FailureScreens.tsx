import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { causeOf, FREE_STORAGE, isDiskFull } from '@/domain/failure';
import { useRemainsWords } from '@/features/recovery/useRemainsWords';
import { WaysOut } from '@/features/recovery/WaysOut';
import { useAppStore } from '@/store/appStore';
import { useOverview } from '@/store/useOverview';

interface Props {
  icon: IconName;
  title: string;
  cause: string;
  onRetry: () => void;
}

function HelpAndCause({ cause }: Pick<Props, 'cause'>) {
  return (
    <>
      <Notice
        kind="info"
        lead="Position still open?"
        message="Close it on your broker’s website or by phone. If this screen keeps coming back, switching Dawnlatch off in the accessibility settings frees your apps."
      />
      <Text selectable variant="caption" color="inkSoft" align="center">
        {`Details: ${cause}`}
      </Text>
    </>
  );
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
      <HelpAndCause cause={cause} />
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

export function DamageScreen() {
  const { runner, catchUpOrShowFault } = useAppStore();
  const cause = useOverview(({ damage }) => causeOf(damage));
  const { eitherWay } = useRemainsWords();

  // Damage in an old part of the journal leaves the rest of the app working.
  function retry() {
    runner.retry();
    void catchUpOrShowFault();
  }

  return (
    <Screen footer={<WaysOut />}>
      <EmptyState
        icon="database-alert-outline"
        tone="caution"
        title="Your journal’s file is damaged"
        message={`Restore a backup, or start afresh. ${eitherWay ?? 'Neither deletes anything.'}`}
      />
      <HelpAndCause cause={cause} />
      <Button variant="quiet" label="Try the file again" onPress={retry} />
    </Screen>
  );
}
