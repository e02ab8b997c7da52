import { Card } from '@/components/Card';
import { LeadingIcon } from '@/components/LeadingIcon';
import { SectionLabel } from '@/components/Section';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { timeRulePledges } from '@/domain/lock/limits';
import { useRegion, useSession } from '@/store/useOverview';

import { hasGauge } from './LimitsLeft';

export function TodaysRules() {
  const headroom = useSession(({ today }) => today.headroom);
  const checklist = useSession(({ today }) => today.checklist);
  const limits = useSession(({ today }) => today.limits);
  const region = useRegion();
  // A limit can be tightened after the checklist, so limits are shown as they are in force.
  const rules = [
    ...headroom.filter((each) => !hasGauge(each)).map(({ limit, value }) => limit.pledge(value)),
    ...timeRulePledges(limits, region),
    ...checklist.filter((item) => item.ruleId !== null).map((item) => item.label),
  ];

  return (
    <Card>
      <SectionLabel label="Today’s rules" />
      {rules.map((rule, position) => (
        <Stack key={position} row gap="sm" align="flex-start">
          <LeadingIcon beside="control" name="check" color="brand" size={20} />
          <Text variant="control">{rule}</Text>
        </Stack>
      ))}
    </Card>
  );
}
