import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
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
          <LimitControl limit={limitOf('maxLosses')} fields={fields} />
          <LimitControl limit={limitOf('lossLimit')} fields={fields} />
          <LimitControl limit={limitOf('weeklyLoss')} fields={fields} />
        </RowGroup>
      </Section>
      <FirstLossNotice fields={fields} group="limits" />
      <Section label="When you are ahead">
        <RowGroup>
          <LimitControl limit={limitOf('giveBack')} fields={fields} />
          <LimitControl limit={limitOf('profitTarget')} fields={fields} />
        </RowGroup>
      </Section>
      {beneath}
    </Screen>
  );
}
