import { RowGroup } from '@/components/RowGroup';
import { Stack } from '@/components/Stack';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { PAUSE_LOSSES, PAUSE_MINUTES, PROMPT_MINUTES } from '@/domain/lock/timeRuleTable';

import type { LimitFields } from './limitFields';
import { RuleSwitch } from './RuleSwitch';

const MINUTES_A_STEP = 5;

export function PauseControl({ fields }: { fields: LimitFields }) {
  const pause = fields.typed.pauseAfter;

  return (
    <Stack gap="sm">
      <RowGroup>
        <RuleSwitch
          rule="pauseAfter"
          hint="Covers your apps for a while, then opens them"
          startsAs={{ losses: 2, minutes: 15 }}
          fields={fields}
        />
        {pause && (
          <Stepper
            {...PAUSE_LOSSES}
            label="Losses in a row"
            value={pause.losses}
            onChange={(losses) => fields.set('pauseAfter', { ...pause, losses })}
          />
        )}
        {pause && (
          <Stepper
            {...PAUSE_MINUTES}
            stride={MINUTES_A_STEP}
            label="Minutes to pause"
            value={pause.minutes}
            onChange={(minutes) => fields.set('pauseAfter', { ...pause, minutes })}
          />
        )}
      </RowGroup>
      <Text variant="caption" color="inkSoft">
        A pause cannot be cut short, and leaves your streak alone.
      </Text>
    </Stack>
  );
}

export function PromptControl({ fields }: { fields: LimitFields }) {
  const minutes = fields.typed.promptAfter;

  return (
    <Stack gap="sm">
      <RowGroup>
        <RuleSwitch
          rule="promptAfter"
          hint="Asks “Anything to log?” as you return to a trading app"
          startsAs={30}
          fields={fields}
        />
        {minutes !== null && (
          <Stepper
            {...PROMPT_MINUTES}
            stride={MINUTES_A_STEP}
            label="Minutes before it asks"
            value={minutes}
            onChange={(next) => fields.set('promptAfter', next)}
          />
        )}
      </RowGroup>
      <Text variant="caption" color="inkSoft">
        It never comes up over an app that you are using, and one tap clears it.
      </Text>
    </Stack>
  );
}
