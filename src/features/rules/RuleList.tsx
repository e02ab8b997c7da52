import { useState } from 'react';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Switch } from '@/components/Switch';
import type { RuleEntry } from '@/domain/lock/settings';

import { newRule } from './newRule';
import { moved } from './reorder';
import { RuleDialog } from './RuleDialog';
import { SortableRows } from './SortableRows';

interface Props {
  rules: RuleEntry[];
  onChange: (rules: RuleEntry[]) => void;
}

export function RuleList({ rules, onChange }: Props) {
  /** The index of the rule in the dialog; one past the last is a new rule. */
  const [opened, setOpened] = useState<number | null>(null);
  const edited = opened === null ? undefined : rules[opened];
  const others = rules.filter((rule) => rule !== edited);

  function finish(next: RuleEntry[]) {
    onChange(next);
    setOpened(null);
  }

  function place(text: string, index: number) {
    finish(moved([edited ? { ...edited, text } : newRule(text), ...others], 0, index));
  }

  const enable = (id: string, enabled: boolean) =>
    onChange(rules.map((rule) => (rule.id === id ? { ...rule, enabled } : rule)));

  const rows = rules.map(({ id, text, enabled }, index) => ({
    id,
    content: (
      <Row
        title={text}
        titleColor={enabled ? 'ink' : 'inkSoft'}
        aria-label={`Edit rule: ${text}`}
        onPress={() => setOpened(index)}
        control={<Switch label={text} value={enabled} onChange={(on) => enable(id, on)} />}
      />
    ),
  }));

  return (
    <Section label="Your checklist rules">
      <Card padding="none">
        <SortableRows rows={rows} onMove={(from, to) => onChange(moved(rules, from, to))} />
        <Row
          title="Add a rule"
          titleColor="brand"
          subtitle={
            rules.length
              ? 'Changes start with your next checklist'
              : 'You tick each one before you trade'
          }
          aria-label="Add a rule"
          leading={<Icon name="plus" color="brand" size={20} />}
          chevron={false}
          onPress={() => setOpened(rules.length)}
        />
      </Card>
      {opened !== null && (
        <RuleDialog
          text={edited?.text ?? ''}
          index={opened}
          others={others}
          onDone={place}
          onDelete={edited && (() => finish(others))}
          onDismiss={() => setOpened(null)}
        />
      )}
    </Section>
  );
}
