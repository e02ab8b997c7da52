import { useMemo } from 'react';

import { useForm } from '@/components/useForm';
import { readLimits, rulesFormValues, rulesSchema } from '@/domain/forms/rulesForm';
import { rulesOutlook } from '@/domain/lock/rulesOutlook';
import type { Settings } from '@/domain/lock/settings';
import { useOccasion, useSession } from '@/store/useView';

/** The Rules form, and what saving it as it stands would do. */
export function useRulesForm(onSubmit: (change: Omit<Settings, 'reset'>) => Promise<void>) {
  const ledger = useSession((session) => session.ledger);
  const occasion = useOccasion();
  const schema = useMemo(() => rulesSchema(occasion.region), [occasion.region]);
  const form = useForm(schema, rulesFormValues(ledger, occasion.region), onSubmit);

  const { values, initialValues, errors } = form;
  const limits = readLimits(schema.shape.limits, values.limits, initialValues.limits, errors);
  const outlook = rulesOutlook(ledger, { limits, strict: values.strict }, occasion);
  return { form, outlook };
}
