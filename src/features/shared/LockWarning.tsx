import { useKeyboardState } from 'react-native-keyboard-controller';

import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import type { Today } from '@/domain/lock/today';
import { formatTimeAndDay } from '@/domain/time/words';
import { useLocalTime } from '@/store/useClock';
import { useCramped, useShort } from '@/theme/useCramped';

import { lockConsequence } from './lockWords';

/**
 * Stands above any "Save and lock". With large text or the keyboard up it is shorter, or it would
 * hide the form.
 */
export function LockWarning({ cause, today }: { cause: string; today: Today }) {
  const localTime = useLocalTime();
  const cramped = useCramped();
  const short = useShort();
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);

  if (!isTyping && !cramped)
    return <Notice icon="lock-clock" lead={cause} message={lockConsequence(today, localTime)} />;
  const sentences = [
    !(isTyping ? cramped : short) && cause,
    `Locks until ${formatTimeAndDay(today.endsAt, localTime)}.`,
    !isTyping && 'Close open positions or set stops first.',
  ];
  return (
    <Text variant="captionStrong" color="caution" align="center" accessibilityLiveRegion="polite">
      {sentences.filter(Boolean).join(' ')}
    </Text>
  );
}
