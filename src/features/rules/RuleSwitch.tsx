import { useState } from 'react';

import { SwitchRow } from '@/components/Switch';
import type { LimitsFormValues } from '@/domain/forms/limitsForm';
import { type RuleKey, ruleTitle } from '@/domain/forms/ruleGroups';
import { useRegion } from '@/store/useOverview';

import { type LimitFields, waitOf } from './limitFields';

interface Props {
  rule: RuleKey;
  hint: string;
  /** The value that it has when it is first switched on. */
  startsAs: LimitsFormValues[RuleKey];
  fields: LimitFields;
}

/** Switched off and on again, a rule gets its value back. */
export function RuleSwitch({ rule, hint, startsAs, fields }: Props) {
  const region = useRegion();
  const [lastOn, setLastOn] = useState(startsAs);
  const value = fields.typed[rule];
  const off = startsAs === true ? false : null;

  function turn(isOn: boolean) {
    if (!isOn) setLastOn(value);
    fields.set(rule, isOn ? lastOn : off);
  }

  return (
    <SwitchRow
      title={ruleTitle(rule)}
      subtitle={waitOf(rule, fields, region) ?? hint}
      value={value !== off}
      onChange={turn}
    />
  );
}
