import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import {
  GROUP_NAMES,
  type GroupName,
  RULE_GROUPS,
  ruleTitle,
  summariseGroup,
} from '@/domain/forms/ruleGroups';
import type { LocalTime } from '@/domain/model';
import { useLocalTime } from '@/store/useClock';

import type { RuleFields } from './page';
import { strictCountdown } from './StrictPage';

const ICONS: Record<GroupName, IconName> = {
  limits: 'flag-checkered',
  pauses: 'pause-circle-outline',
  hours: 'clock-outline',
  strict: 'shield-lock-outline',
};

function valuesOf(group: GroupName, { read, meanwhile, strict }: RuleFields, localTime: LocalTime) {
  if (group === 'strict')
    return strictCountdown(strict, localTime) ?? (strict.value ? 'On' : 'Off');
  const next = summariseGroup(group, read, localTime.region);
  if (!meanwhile) return next;
  const now = summariseGroup(group, meanwhile.today, localTime.region);
  return now === next ? next : `Now: ${now}\nFrom ${meanwhile.until}: ${next}`;
}

interface Props {
  fields: RuleFields;
  onOpen: (group: GroupName) => void;
}

/** Leads to a group's page, and shows its values or the rule that needs mending. */
export function GroupRow({
  group,
  title,
  fields,
  onOpen,
}: Props & { group: GroupName; title: string }) {
  const localTime = useLocalTime();
  const atFault = RULE_GROUPS[group].keys.find(fields.errorOf);

  return (
    <Row
      icon={atFault ? 'alert-circle-outline' : ICONS[group]}
      iconTone={atFault ? 'loss' : 'brand'}
      title={title}
      subtitle={atFault ? `Check “${ruleTitle(atFault)}”` : valuesOf(group, fields, localTime)}
      onPress={() => onOpen(group)}
    />
  );
}

export function GroupRows(props: Props) {
  return (
    <Section label="More rules">
      <RowGroup>
        {GROUP_NAMES.map((group) => (
          <GroupRow key={group} group={group} title={RULE_GROUPS[group].title} {...props} />
        ))}
      </RowGroup>
    </Section>
  );
}
