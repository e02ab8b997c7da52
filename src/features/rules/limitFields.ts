import type { FormikHelpers } from 'formik';
import { useMemo } from 'react';

import { capitalised } from '@/domain/capitalised';
import { type LimitsFormValues, limitsSchema } from '@/domain/forms/limitsForm';
import { RULE_KEYS, type RuleKey, ruleValue } from '@/domain/forms/ruleGroups';
import type { Limits, Region } from '@/domain/model';
import type { NumberMarks } from '@/domain/money/amount';

/** What the controls of the limits and time rules need of the form that holds them. */
export interface LimitFields {
  typed: LimitsFormValues;
  /** What they would be saved as. One with an error stays as it was. */
  read: Limits;
  errorOf(key: RuleKey): string | undefined;
  /** An amount is not called wrong while it is first being typed. */
  shownErrorOf(key: RuleKey): string | undefined;
  set<Key extends RuleKey>(key: Key, value: LimitsFormValues[Key]): void;
  touch(key: RuleKey): void;
  /** Given where a change can wait: the limits that hold today, and when `read` takes over. */
  meanwhile?: { today: Limits; until: string };
}

interface Form extends Pick<FormikHelpers<unknown>, 'setFieldValue' | 'setFieldTouched'> {
  values: { limits: LimitsFormValues };
  errors: Record<string, string>;
  shownErrors: Record<string, string>;
}

const pathOf = (key: RuleKey) => `limits.${key}`;

const firstIn = (errors: Form['errors']) => (key: RuleKey) =>
  Object.entries(errors).find(([path]) => `${path}.`.startsWith(`${pathOf(key)}.`))?.[1];

/** For any form that has `limits`. `fallback` stands in for those that cannot be read yet. */
export function useLimitFields(
  { values, errors, shownErrors, setFieldValue, setFieldTouched }: Form,
  fallback: LimitsFormValues,
  marks: NumberMarks,
): LimitFields {
  const schema = useMemo(() => limitsSchema(marks), [marks]);
  const errorOf = firstIn(errors);
  const readable = RULE_KEYS.map((key) => [key, (errorOf(key) ? fallback : values.limits)[key]]);
  return {
    typed: values.limits,
    read: schema.parse(Object.fromEntries(readable)),
    errorOf,
    shownErrorOf: firstIn(shownErrors),
    set: (key, value) => void setFieldValue(pathOf(key), value),
    touch: (key) => void setFieldTouched(pathOf(key)),
  };
}

/** "3 now, 10 from tomorrow", for a rule whose change waits. */
export function waitOf(key: RuleKey, { read, meanwhile, errorOf }: LimitFields, region: Region) {
  if (!meanwhile || errorOf(key)) return undefined;
  const now = ruleValue(key, meanwhile.today, region);
  const next = ruleValue(key, read, region);
  return now === next ? undefined : `${capitalised(now)} now, ${next} from ${meanwhile.until}`;
}
