import { type FormikValues, getIn, useFormik } from 'formik';
import { useMemo, useState } from 'react';
import type { z } from 'zod';

import { fieldErrors } from '@/domain/forms/fieldErrors';

/** Formik, checked by a zod schema. `onSubmit` gets the schema's output. */
export function useForm<Values extends FormikValues, Entry>(
  schema: z.ZodType<Entry>,
  startFrom: Values,
  onSubmit: (entry: Entry) => unknown,
) {
  const [initialValues] = useState(startFrom);
  const { values, dirty, touched, submitCount, ...formik } = useFormik({
    initialValues,
    validate: (entered) => fieldErrors(schema, entered),
    validateOnChange: false,
    validateOnBlur: false,
    onSubmit: async (entered) => onSubmit(schema.parse(entered)),
  });
  const { setValues, setFieldValue, setFieldTouched, submitForm, resetForm } = formik;

  const errors = useMemo(() => fieldErrors(schema, values), [schema, values]);
  const isValid = Object.keys(errors).length === 0;
  const isDue = ([field]: [string, string]) => submitCount > 0 || !!getIn(touched, field);

  return {
    initialValues,
    values,
    dirty,
    errors,
    isValid,
    /** The errors of fields that have been left, or all of them once the form is submitted. */
    shownErrors: Object.fromEntries(Object.entries(errors).filter(isDue)),
    wasRefused: submitCount > 0 && !isValid,
    setValues,
    setFieldValue,
    setFieldTouched,
    submitForm,
    resetForm,
  };
}
