import type { ReactNode } from 'react';

import { LeadingIcon } from './LeadingIcon';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  label?: string | undefined;
  error?: string | undefined;
  hint?: string | undefined;
  counter?: string | undefined;
  children: ReactNode;
}

export function FieldError({ message }: { message: string | undefined }) {
  if (!message) return null;

  return (
    <Stack row accessible gap="xs" align="flex-start" role="alert" aria-live="polite">
      <LeadingIcon beside="caption" name="alert-circle-outline" color="loss" size={18} />
      <Text variant="caption" color="loss">
        {message}
      </Text>
    </Stack>
  );
}

/** Any control, with its label above and its error or hint beneath. */
export function Field({ label, error, hint, counter, children }: Props) {
  return (
    <Stack gap="xs">
      {!!label && (
        <Text variant="captionMedium" color="inkSoft">
          {label}
        </Text>
      )}
      {children}
      {!!(error || hint || counter) && (
        <Stack row gap="md" align="flex-start">
          <Stack fill>
            <FieldError message={error} />
            {!error && !!hint && (
              <Text variant="caption" color="inkSoft">
                {hint}
              </Text>
            )}
          </Stack>
          {!!counter && (
            <Text tabular variant="caption" color="inkSoft">
              {counter}
            </Text>
          )}
        </Stack>
      )}
    </Stack>
  );
}
