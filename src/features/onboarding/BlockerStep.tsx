import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Disclosure } from '@/features/blocker/Disclosure';
import { useTurnOnBlocker } from '@/features/blocker/useTurnOnBlocker';
import { useOverview } from '@/store/useOverview';

import type { StepProps } from './step';
import { StepScreen } from './StepScreen';

export function BlockerStep({ onNext, onBack }: StepProps) {
  const health = useOverview((overview) => overview.health);
  const turnOn = useTurnOnBlocker();

  // Android lists a service as running only a few seconds after it is switched on.
  const isOn = health === 'running' || health === 'stalled';

  const footer = isOn ? (
    <>
      <Notice kind="info" icon="shield-check-outline" message="The blocker is switched on." />
      <Button label="Continue" onPress={onNext} />
    </>
  ) : (
    <>
      <Text variant="caption" color="inkSoft" align="center">
        In Settings, switch on Dawnlatch, then come back.
      </Text>
      <Stack gap="xs">
        <Button label="Agree and turn on" onPress={turnOn} />
        <Button variant="quiet" label="Not now" onPress={onNext} />
      </Stack>
    </>
  );

  return (
    <StepScreen
      step="blocker"
      title="Turn on the blocker"
      intro="Without it, nothing is locked."
      onBack={onBack}
      footer={footer}
    >
      <Card>
        <Disclosure />
      </Card>
    </StepScreen>
  );
}
