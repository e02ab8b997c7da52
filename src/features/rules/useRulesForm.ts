import { useFormik } from 'formik';
import { useMemo } from 'react';

import { fieldErrors } from '@/domain/forms/fieldErrors';
import { readLimits, rulesFormValues, rulesSchema } from '@/domain/forms/rulesForm';
import { rulesOutlook } from '@/domain/lock/rulesOutlook';
import type { Settings } from '@/domain/lock/settings';
import { useOccasion, useSession } from '@/store/useView';

/** The Rules form, and what saving it as it stands would do. */
export function useRulesForm(onSubmit: (change: Omit<Settings, 'reset'>) => Promise<void>) {
  const ledger = useSession((session) => session.ledger);
  const occasion = useOccasion();
  const schema = useMemo(() => rulesSchema(occasion.region), [occasion.region]);

  const form = useFormik({
    initialValues: rulesFormValues(ledger, occasion.region),
    validateOnChange: false,
    validateOnBlur: false,
    validate: (values) => fieldErrors(schema, values),
    onSubmit: (values) => onSubmit(schema.parse(values)),
  });

  const { values, initialValues } = form;
  const { limits, errors } = readLimits(schema.shape.limits, values.limits, initialValues.limits);
  const outlook = rulesOutlook(ledger, { limits, strict: values.strict }, occasion);
  return { form, limitErrors: errors, outlook };
}
