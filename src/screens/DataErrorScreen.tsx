import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';

interface Props {
  fault: string;
  onRetry: () => void;
}

export function DataErrorScreen({ fault, onRetry }: Props) {
  return (
    <Screen footer={<Button label="Try again" icon="refresh" onPress={onRetry} />}>
      <EmptyState
        icon="database-alert-outline"
        tone="caution"
        title="Your data could not be opened"
        message="Nothing has been deleted, and locked apps stay locked. Check that your phone has free storage, then try again."
      />
      <Notice
        kind="info"
        lead="Position still open?"
        message="Close it on your broker’s website or by phone. If this screen keeps coming back, switching Dawnlatch off in the accessibility settings frees your apps."
      />
      <Text selectable variant="caption" color="inkSoft" align="center">
        {`Details: ${fault}`}
      </Text>
    </Screen>
  );
}
