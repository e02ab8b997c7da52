import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '@/components/Button';
import { CheckRow } from '@/components/CheckRow';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { hasRule, isSameRule, newRuleSchema } from '@/domain/forms/rulesForm';
import { HOURS_IDEA, TRADER_TYPE_WORDS } from '@/domain/traderTypes';
import { GroupRow } from '@/features/rules/GroupRows';
import { newRule } from '@/features/rules/newRule';
import { RuleField } from '@/features/rules/RuleField';

import type { RuleStepProps, StepProps } from './step';
import { StepScreen } from './StepScreen';

export function RulesStep({
  draft,
  fields,
  isValid,
  turnTo,
  onChange,
  onNext,
  onBack,
}: RuleStepProps) {
  const { rules, typedRule } = draft;
  const { ideas, audience } = TRADER_TYPE_WORDS[draft.traderType];
  const tickable = ideas.filter((idea) => idea !== HOURS_IDEA);
  const own = rules.filter(({ text }) => !tickable.some((idea) => isSameRule(idea, text)));
  const typed = newRuleSchema(rules).safeParse(typedRule);
  const [wasRefused, setRefused] = useState(false);
  const field = useRef<TextInput>(null);

  const withRule = (text: string) => [...rules, newRule(text)];
  const withoutRule = (text: string) => rules.filter((rule) => !isSameRule(rule.text, text));

  function addTyped(save: StepProps['onChange']) {
    setRefused(!typed.success);
    if (typed.success) save({ rules: withRule(typed.data), typedRule: '' });
    else field.current?.focus();
  }

  const add = () => addTyped(onChange);
  const carryOn = () => (typedRule.trim() ? addTyped(onNext) : onNext());

  return (
    <StepScreen
      step="rules"
      title="Build your checklist"
      intro="Your limits are already on it. Add any rules that you want to confirm each morning, or none."
      onBack={onBack}
      footer={<Button label="Continue" disabled={!isValid} onPress={carryOn} />}
    >
      <Section label={`Ideas for ${audience}`}>
        <RowGroup>
          {ideas.includes(HOURS_IDEA) && (
            <GroupRow group="hours" title={HOURS_IDEA} fields={fields} onOpen={turnTo} />
          )}
          {tickable.map((idea) => (
            <CheckRow
              key={idea}
              title={idea}
              checked={hasRule(rules, idea)}
              onChange={(checked) =>
                onChange({ rules: checked ? withRule(idea) : withoutRule(idea) })
              }
            />
          ))}
        </RowGroup>
      </Section>
      {own.length > 0 && (
        <RowGroup>
          {own.map(({ id, text }) => (
            <Row
              key={id}
              title={text}
              control={
                <IconButton
                  icon="close"
                  label={`Remove: ${text}`}
                  onPress={() => onChange({ rules: withoutRule(text) })}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      <RuleField
        ref={field}
        label="Your own rule"
        value={typedRule}
        error={wasRefused ? typed.error?.issues[0]?.message : undefined}
        onChangeText={(text) => onChange({ typedRule: text })}
        onSubmitEditing={add}
        trailing={<IconButton variant="tinted" icon="plus" label="Add rule" onPress={add} />}
      />
    </StepScreen>
  );
}
