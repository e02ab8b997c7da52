import type { IconName } from '@/components/Icon';
import type { Verdict } from '@/domain/model';
import type { Tone } from '@/theme/themes';

/** Each verdict has a shape and a name as well as a colour. */
export const VERDICT_LOOKS: Record<Verdict, { name: string; icon: IconName; tone: Tone }> = {
  clean: { name: 'Clean', icon: 'check', tone: 'brand' },
  broken: { name: 'Broken', icon: 'close', tone: 'loss' },
  unguarded: { name: 'Unguarded', icon: 'shield-alert-outline', tone: 'caution' },
  neutral: { name: 'No checklist', icon: 'minus', tone: 'neutral' },
};
