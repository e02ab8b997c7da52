import { useForm } from '@/components/useForm';
import { readLimits, rulesFormValues, rulesSchema } from '@/domain/forms/rulesForm';
import { rulesOutlook } from '@/domain/lock/rulesOutlook';
import type { Settings } from '@/domain/lock/settings';
import { useLocalTime } from '@/store/useClock';
import { useSession } from '@/store/useOverview';

/** The Rules form, and what saving it as it stands would do. */
export function useRulesForm(onSubmit: (change: Omit<Settings, 'reset'>) => Promise<void>) {
  const ledger = useSession((session) => session.ledger);
  const localTime = useLocalTime();
  const schema = rulesSchema(localTime.region);
  const form = useForm(schema, rulesFormValues(ledger, localTime.region), onSubmit);

  const { values, initialValues, errors } = form;
  const limits = readLimits(schema.shape.limits, values.limits, initialValues.limits, errors);
  const outlook = rulesOutlook(ledger, { limits, strict: values.strict }, localTime);
  return { form, outlook };
}
