import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChoiceChips';
import { Section } from '@/components/Section';
import { hasRule } from '@/domain/forms/rulesForm';
import type { RuleEntry } from '@/domain/lock/settings';
import type { TraderType } from '@/domain/model';
import { HOURS_IDEA, TRADER_TYPE_WORDS } from '@/domain/traderTypes';

import { newRule } from './newRule';

const SHOWN_AT_ONCE = 3;

interface Props {
  traderType: TraderType;
  rules: RuleEntry[];
  onChange: (rules: RuleEntry[]) => void;
  /** Null once there are trading hours. */
  onSetHours: (() => void) | null;
}

export function RuleIdeas({ traderType, rules, onChange, onSetHours }: Props) {
  const { ideas, audience } = TRADER_TYPE_WORDS[traderType];
  const unused = ideas
    .filter((idea) => (idea === HOURS_IDEA ? onSetHours : !hasRule(rules, idea)))
    .slice(0, SHOWN_AT_ONCE);
  if (unused.length === 0) return null;

  return (
    <Section label={`Ideas for ${audience}`}>
      <ChipGroup>
        {unused.map((idea) =>
          idea === HOURS_IDEA && onSetHours ? (
            <Chip key={idea} label={idea} trailingIcon="chevron-right" onPress={onSetHours} />
          ) : (
            <Chip
              key={idea}
              icon="plus"
              label={idea}
              aria-label={`Add: ${idea}`}
              onPress={() => onChange([...rules, newRule(idea)])}
            />
          ),
        )}
      </ChipGroup>
    </Section>
  );
}
