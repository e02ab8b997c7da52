import { z } from 'zod';

import { useForm } from '@/components/useForm';
import { limitsFormValues, limitsSchema } from '@/domain/forms/limitsForm';
import { type DailyLimits, dailyLimitsOf } from '@/domain/insights/trial';
import { savedLimits } from '@/domain/lock/ledger';
import { useLimitFields } from '@/features/rules/limitFields';
import { useRegion, useSession } from '@/store/useOverview';

/** Starts from the trader's own limits. */
export function useTrialForm(onAdopt: (limits: DailyLimits) => void) {
  const region = useRegion();
  const saved = useSession(({ ledger }) => savedLimits(ledger));
  const form = useForm(
    z.object({ limits: limitsSchema(region) }),
    { limits: limitsFormValues(saved, region) },
    ({ limits }) => onAdopt(dailyLimitsOf(limits)),
  );
  const fields = useLimitFields(form, form.initialValues.limits, region);
  return { fields, limits: dailyLimitsOf(fields.read), adopt: form.submitForm };
}
