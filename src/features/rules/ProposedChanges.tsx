import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { RULE_KEYS, ruleTitle, ruleValue } from '@/domain/forms/ruleGroups';
import { savedLimits } from '@/domain/lock/ledger';
import { useRegion, useSession } from '@/store/useOverview';

import { type LimitFields, waitOf } from './limitFields';

/** For Rules that opened already filled in: each rule that a save would change, and when. */
export function ProposedChanges({ fields }: { fields: LimitFields }) {
  const region = useRegion();
  const saved = useSession(({ ledger }) => savedLimits(ledger));
  const changes = RULE_KEYS.map((key) => ({
    key,
    from: ruleValue(key, saved, region),
    to: ruleValue(key, fields.read, region),
    waits: !!waitOf(key, fields, region),
  })).filter(({ from, to }) => from !== to);

  if (changes.length === 0)
    return <Notice kind="info" icon="check" message="These are your saved limits." />;

  return (
    <Section label="What would change" trailing="Not saved yet">
      <RowGroup>
        {changes.map(({ key, from, to, waits }) => (
          <Row
            key={key}
            icon={waits ? 'calendar-arrow-right' : 'arrow-right'}
            iconTone={waits ? 'caution' : 'brand'}
            title={ruleTitle(key)}
            subtitle={`From ${from} to ${to}, starting ${waits ? fields.meanwhile?.until : 'now'}`}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
