import { Notice } from '@/components/Notice';
import { type GroupName, groupOf, outdoneByFirstLoss, ruleTitle } from '@/domain/forms/ruleGroups';

import type { LimitFields } from './limitFields';

interface Props {
  fields: LimitFields;
  /** Speaks only of this group's rules. */
  group?: GroupName;
}

/** Says which rules the first loss leaves with nothing to do, and offers to switch it off. */
export function FirstLossNotice({ fields, group }: Props) {
  const { typed, meanwhile } = fields;
  const firstLossEndsDay = typed.firstLossEndsDay || !!meanwhile?.today.firstLossEndsDay;
  const titles = outdoneByFirstLoss({ ...typed, firstLossEndsDay })
    .filter((key) => !group || groupOf(key) === group)
    .map((key) => `“${ruleTitle(key)}”`);
  if (titles.length === 0) return null;

  const lead = 'Your first loss still ends the day.';
  return typed.firstLossEndsDay ? (
    <Notice
      lead={lead}
      message={`It locks before ${titles.join(' or ')} can.`}
      action={{
        label: 'Switch off “First loss”',
        onPress: () => fields.set('firstLossEndsDay', false),
      }}
    />
  ) : (
    <Notice lead={lead} message={`That rule is off from ${meanwhile?.until}.`} />
  );
}
