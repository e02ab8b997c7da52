import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import type { Limit } from '@/domain/lock/limitTable';
import type { Today } from '@/domain/lock/today';
import { formatTimeAndDay } from '@/domain/time/words';
import { useOccasion } from '@/store/useView';
import { useCramped } from '@/theme/useCramped';

import { lockConsequence } from './lockWords';
import type { TradeForm } from './useTradeForm';

/** Shortens above the keyboard, where it would otherwise hide the field being typed in. */
function LockWarning({ limit, today }: { limit: Limit; today: Today }) {
  const occasion = useOccasion();
  const cramped = useCramped();
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);

  if (!isTyping)
    return (
      <Notice icon="lock-clock" lead={limit.warning} message={lockConsequence(today, occasion)} />
    );
  const until = `Locks until ${formatTimeAndDay(today.endsAt, occasion)}.`;
  return (
    <Text variant="captionStrong" color="caution" align="center" accessibilityLiveRegion="polite">
      {cramped ? until : `${limit.warning} ${until}`}
    </Text>
  );
}

/** The form's footer: the button, and above it what saving would do. */
export function SaveTrade({
  form: { limitAhead, failure, today, busy, submit },
}: {
  form: TradeForm;
}) {
  return (
    <>
      {failure !== null && <Notice kind="error" message={failure} />}
      {limitAhead && <LockWarning limit={limitAhead} today={today} />}
      <Button label={limitAhead ? 'Save and lock' : 'Save'} busy={busy} onPress={submit} />
    </>
  );
}
