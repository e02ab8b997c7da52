import { useState } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/ChoiceChips';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Stepper } from '@/components/Stepper';
import { SwitchRow } from '@/components/Switch';
import { COUNT_RANGE } from '@/domain/forms/limitsForm';
import { nextReset } from '@/domain/lock/resetOutlook';
import { TRADER_TYPES } from '@/domain/model';
import { TRADER_TYPE_WORDS } from '@/domain/traderTypes';
import { describeReset } from '@/features/reset-time/describeReset';
import { dayEndSentence } from '@/features/reset-time/outlookWords';
import { ResetEditor } from '@/features/reset-time/ResetEditor';
import { StrictModeCard } from '@/features/rules/StrictModeCard';
import { useLocalTime } from '@/store/useClock';

import type { StepProps } from './step';
import { StepScreen } from './StepScreen';

const TYPE_CHOICES = TRADER_TYPES.map((value) => ({
  value,
  label: TRADER_TYPE_WORDS[value].label,
}));

export function LimitsStep({
  draft,
  isValid,
  onChange,
  onNext,
  onBack,
}: StepProps & { isValid: boolean }) {
  const { limits, reset } = draft;
  const localTime = useLocalTime();
  const [isEditingReset, setEditingReset] = useState(false);

  if (isEditingReset) {
    const close = () => setEditingReset(false);
    return (
      <ResetEditor
        value={reset}
        summary={dayEndSentence(nextReset(reset, localTime), localTime)}
        onChange={(chosen) => onChange({ reset: chosen })}
        onBack={close}
        footer={<Button label="Done" onPress={close} />}
      />
    );
  }

  return (
    <StepScreen
      step="limits"
      title="Set your limits"
      intro="You can change these later."
      onBack={onBack}
      footer={<Button label="Continue" disabled={!isValid} onPress={onNext} />}
    >
      <ChoiceChips
        showLabel
        label="Trader type"
        options={TYPE_CHOICES}
        value={draft.traderType}
        onChange={(traderType) => onChange({ traderType })}
      />
      <Card>
        <Stepper
          {...COUNT_RANGE}
          label="Max trades per day"
          value={limits.maxTradesPerDay}
          onChange={(maxTradesPerDay) => onChange({ limits: { ...limits, maxTradesPerDay } })}
        />
      </Card>
      <RowGroup>
        <SwitchRow
          icon="trending-down"
          title="First loss ends the day"
          subtitle="One logged loss locks your apps"
          value={limits.firstLossEndsDay}
          onChange={(firstLossEndsDay) => onChange({ limits: { ...limits, firstLossEndsDay } })}
        />
        <Row
          icon="clock-outline"
          title="Day reset time"
          subtitle={describeReset(reset, localTime.region)}
          onPress={() => setEditingReset(true)}
        />
      </RowGroup>
      <StrictModeCard value={draft.strict} onChange={(strict) => onChange({ strict })} />
    </StepScreen>
  );
}
