import isEqual from 'fast-deep-equal';
import { useMemo } from 'react';

import { useForm } from '@/components/useForm';
import { limitsFormValues } from '@/domain/forms/limitsForm';
import { RULE_KEYS } from '@/domain/forms/ruleGroups';
import { rulesFormValues, rulesSchema } from '@/domain/forms/rulesForm';
import { type Ledger, savedLimits } from '@/domain/lock/ledger';
import type { RulesChange } from '@/domain/lock/missingAmounts';
import { rulesOutlook } from '@/domain/lock/rulesOutlook';
import type { RuleEntry } from '@/domain/lock/settings';
import type { ClosingLimits, TraderType } from '@/domain/model';
import { useNextDayStart } from '@/features/shared/useNextDayStart';
import { useLocalTime } from '@/store/useClock';
import { useSession } from '@/store/useOverview';

import { useLimitFields } from './limitFields';
import type { RuleFields } from './page';
import { useMissingAmounts } from './useMissingAmounts';

/** The one form behind every page of Rules, and what saving it as it stands would do. */
export function useRulesForm(proposed: Partial<ClosingLimits> | undefined) {
  const ledger = useSession((session) => session.ledger);
  const localTime = useLocalTime();
  const until = useNextDayStart();
  const { region } = localTime;

  const schema = useMemo(() => rulesSchema(region), [region]);
  const saved = rulesFormValues(ledger, region);
  const limits = limitsFormValues({ ...savedLimits(ledger), ...proposed }, region);
  const form = useForm(schema, { ...saved, limits }, (change) => change);
  const { values, setFieldValue } = form;

  const limitFields = useLimitFields(form, saved.limits, region);
  const missing = useMissingAmounts(limitFields.read);
  const amounts = Object.fromEntries(missing.map(({ trade, amount }) => [trade.id, amount]));
  const outlook = rulesOutlook(
    ledger,
    { limits: limitFields.read, strict: values.strict, amounts },
    localTime,
  );
  const fields: RuleFields = {
    ...limitFields,
    meanwhile: { today: outlook.today, until },
    strict: {
      value: values.strict,
      endsAt: outlook.strictEndsAt,
      onChange: (on) => void setFieldValue('strict', on),
    },
  };

  return {
    fields,
    outlook,
    missing,
    rules: values.rules,
    traderType: values.traderType,
    isChanged: !isEqual(values, saved),
    atFault: form.wasRefused ? RULE_KEYS.find(fields.errorOf) : undefined,
    setRules: (rules: RuleEntry[]) => void setFieldValue('rules', rules),
    setTraderType: (type: TraderType) => void setFieldValue('traderType', type),
    /** Gives the change to save, or shows the errors and gives null. */
    async submit(): Promise<RulesChange | null> {
      const change = (await form.submitForm()) as RulesChange | undefined;
      return change ? { ...change, amounts } : null;
    },
    startAgainFrom: (stored: Ledger) => form.resetForm({ values: rulesFormValues(stored, region) }),
  };
}

export type RulesForm = ReturnType<typeof useRulesForm>;
