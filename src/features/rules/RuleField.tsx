import type { ComponentProps } from 'react';

import { TextField } from '@/components/TextField';
import { MAX_RULE_LENGTH } from '@/domain/forms/settingsForm';

export function RuleField(props: ComponentProps<typeof TextField>) {
  return (
    <TextField
      placeholder="I stop at noon"
      autoCapitalize="sentences"
      returnKeyType="done"
      submitBehavior="submit"
      limit={MAX_RULE_LENGTH}
      {...props}
    />
  );
}
