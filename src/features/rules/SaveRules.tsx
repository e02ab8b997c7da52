import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { Limit } from '@/domain/lock/limitTable';
import { lockConsequence } from '@/features/trades/lockWords';
import { useOccasion, useSession } from '@/store/useView';
import { useCramped } from '@/theme/useCramped';

interface Props {
  limitMet: Limit | null;
  /** The limit that stopped the last try. Its field may have scrolled out of sight. */
  atFault: Limit | undefined;
  busy: boolean;
  error: string | null;
  onSave: () => void;
}

export function SaveRules({ limitMet, atFault, busy, error, onSave }: Props) {
  const today = useSession((session) => session.today);
  const occasion = useOccasion();
  const cramped = useCramped();
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  const problem = atFault ? `Not saved yet. Check “${atFault.title}”.` : error;

  // In large text the warning would cover the field, and the button never shows without it.
  if (limitMet && cramped && isTyping) return null;

  return (
    <>
      {!!problem && <Notice kind="error" message={problem} />}
      {limitMet && !atFault && (
        <Notice
          icon="lock-clock"
          lead={`Today’s trades already meet “${limitMet.title}”.`}
          message={lockConsequence(today, occasion)}
        />
      )}
      <Button label={limitMet ? 'Save and lock' : 'Save'} busy={busy} onPress={onSave} />
    </>
  );
}
