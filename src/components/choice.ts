import type { Tone } from '@/theme/themes';

import type { IconName } from './Icon';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** A segment's tint while it is selected. */
  tone?: Tone;
}

export interface ChoiceProps<Value> {
  /** Names the group for a screen reader; `showLabel` also draws it. */
  label: string;
  showLabel?: boolean;
  options: readonly Choice<Value>[];
  /** Nothing is selected while no option has this value. */
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
  error?: string | undefined;
}
