import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { WHEN_AHEAD, WHEN_LOSING } from '@/domain/forms/ruleGroups';
import { limitOf } from '@/domain/lock/limitTable';

import { FirstLossNotice } from './FirstLossNotice';
import { LimitControl } from './LimitControl';
import type { PageProps } from './page';

export function LimitsPage({ fields, above, beneath, ...screen }: PageProps) {
  return (
    <Screen hasFields {...screen}>
      {above}
      <Section label="When you are losing">
        <RowGroup>
          {WHEN_LOSING.map((key) => (
            <LimitControl key={key} limit={limitOf(key)} fields={fields} />
          ))}
        </RowGroup>
      </Section>
      <FirstLossNotice fields={fields} group="limits" />
      <Section label="When you are ahead">
        <RowGroup>
          {WHEN_AHEAD.map((key) => (
            <LimitControl key={key} limit={limitOf(key)} fields={fields} />
          ))}
        </RowGroup>
      </Section>
      {beneath}
    </Screen>
  );
}
