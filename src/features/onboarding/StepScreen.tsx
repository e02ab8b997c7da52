import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { SegmentBar } from '@/components/SegmentBar';
import { Text } from '@/components/Text';
import { useSystemBack } from '@/components/useSystemBack';
import { SET_UP_STEPS, type SetUpStep } from '@/domain/forms/setUpDraft';

export function StepProgress({ step }: { step: SetUpStep }) {
  const number = SET_UP_STEPS.indexOf(step) + 1;
  return <SegmentBar label="Step" value={number} total={SET_UP_STEPS.length} />;
}

interface Props {
  step: SetUpStep;
  title: string;
  intro?: string;
  onBack: () => void;
  footer: ReactNode;
  children: ReactNode;
}

export function StepScreen({ step, intro, children, ...screen }: Props) {
  useSystemBack(screen.onBack);

  return (
    <Screen {...screen} hasFields pinned={<StepProgress step={step} />}>
      {!!intro && <Text color="inkSoft">{intro}</Text>}
      {children}
    </Screen>
  );
}
