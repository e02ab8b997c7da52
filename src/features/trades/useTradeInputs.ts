import type { FormikHelpers } from 'formik';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

type FieldSetters = Pick<FormikHelpers<unknown>, 'setFieldValue' | 'setFieldTouched'>;

function useInput({ setFieldValue, setFieldTouched }: FieldSetters, name: string) {
  const ref = useRef<TextInput>(null);
  return {
    ref,
    onChangeText: (text: string) => void setFieldValue(name, text),
    onBlur: () => void setFieldTouched(name),
  };
}

/** The typed fields' handlers. They stay the same, so that typing in one field draws no other. */
export const useTradeInputs = (form: FieldSetters) => ({
  instrument: useInput(form, 'instrument'),
  pnl: useInput(form, 'pnl'),
  note: useInput(form, 'note'),
});
