import type { Preferences } from '@/store/preferences';

export type Appearance = Preferences['appearance'];

export const APPEARANCE_NAMES: Record<Appearance, string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};
