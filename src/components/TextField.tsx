import type { TextColor } from '@/theme/themes';

import { Field } from './Field';
import { InputBox, type InputProps } from './InputBox';
import { Text } from './Text';

interface Props extends InputProps {
  label: string;
  error?: string | undefined;
  hint?: string | undefined;
  prefix?: string | undefined;
  prefixColor?: TextColor | undefined;
  /** Shows a counter as the text nears this length. Nothing is cut: the form refuses the excess. */
  limit?: number;
}

const COUNTED_FROM = 0.8;

export function TextField({
  label,
  error,
  hint,
  prefix,
  prefixColor = 'inkSoft',
  limit = Infinity,
  ...input
}: Props) {
  const length = [...input.value].length;
  const counter = length >= limit * COUNTED_FROM ? `${length} / ${limit}` : undefined;

  return (
    <Field label={label} error={error} hint={hint} counter={counter}>
      <InputBox
        {...input}
        name={label}
        description={error || hint}
        invalid={!!error}
        leading={
          !!prefix && (
            <Text variant="lead" color={prefixColor}>
              {prefix}
            </Text>
          )
        }
      />
    </Field>
  );
}
