import { useState } from 'react';

import { Button } from '@/components/Button';
import { ChoiceChips } from '@/components/ChoiceChips';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { limitOf } from '@/domain/lock/limitTable';
import { nextReset } from '@/domain/lock/resetOutlook';
import { TRADER_TYPES } from '@/domain/model';
import { TRADER_TYPE_WORDS } from '@/domain/traderTypes';
import { describeReset } from '@/features/reset-time/describeReset';
import { dayEndSentence } from '@/features/reset-time/outlookWords';
import { ResetEditor } from '@/features/reset-time/ResetEditor';
import { FirstLossNotice } from '@/features/rules/FirstLossNotice';
import { GroupRows } from '@/features/rules/GroupRows';
import { LimitControl } from '@/features/rules/LimitControl';
import { useLocalTime } from '@/store/useClock';
import { useShort } from '@/theme/useCramped';

import { StartingPointCard } from './StartingPointCard';
import type { RuleStepProps } from './step';
import { StepScreen } from './StepScreen';

const TYPE_CHOICES = TRADER_TYPES.map((value) => ({
  value,
  label: TRADER_TYPE_WORDS[value].label,
}));

const HEIGHT_OF_CARD_AND_CONTROLS = 760;

export function LimitsStep({
  draft,
  fields,
  isValid,
  turnTo,
  onChange,
  onNext,
  onBack,
}: RuleStepProps) {
  const { reset } = draft;
  const localTime = useLocalTime();
  const [isEditingReset, setEditingReset] = useState(false);
  // Seen alone above Continue, the starting point would pass for the limits that will be saved.
  const controlsFirst = useShort(HEIGHT_OF_CARD_AND_CONTROLS);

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

  const startingPoint = <StartingPointCard draft={draft} fields={fields} onChange={onChange} />;
  return (
    <StepScreen
      step="limits"
      title="Set your limits"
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
      {!controlsFirst && startingPoint}
      <RowGroup>
        <LimitControl limit={limitOf('maxTradesPerDay')} fields={fields} />
        <LimitControl limit={limitOf('firstLossEndsDay')} fields={fields} />
        <Row
          title="Day reset time"
          subtitle={describeReset(reset, localTime.region)}
          onPress={() => setEditingReset(true)}
        />
      </RowGroup>
      <FirstLossNotice fields={fields} />
      {controlsFirst && startingPoint}
      <GroupRows fields={fields} onOpen={turnTo} />
    </StepScreen>
  );
}
