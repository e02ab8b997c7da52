import { useKeyboardState } from 'react-native-keyboard-controller';

import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import type { NewLock } from '@/domain/lock/newLock';
import { useCramped, useShort } from '@/theme/useCramped';

import { useLockConsequence } from './useLockConsequence';

/** Said of a lock that is taken by hand, which has no cause to give. */
const FINAL = 'This cannot be undone.';

/**
 * Stands above any "Save and lock". With large text or the keyboard up it is shorter, or it would
 * hide the form.
 */
export function LockWarning(props: { lock: NewLock; cause?: string | undefined }) {
  const { lock } = props;
  const cause = props.cause ?? lock.warning;
  const { full, outcome, brief, advice } = useLockConsequence()(lock.until);
  const cramped = useCramped();
  const short = useShort();
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);

  if (!isTyping && !cramped) {
    return cause ? (
      <Notice icon="lock-clock" lead={cause} message={full} />
    ) : (
      <Notice icon="lock-clock" lead={outcome} message={`${FINAL} ${advice}`.trim()} />
    );
  }
  const sentences = [
    !(isTyping ? cramped : short) && cause,
    brief,
    !cause && FINAL,
    !isTyping && advice,
  ];
  return (
    <Text variant="captionStrong" color="caution" align="center" accessibilityLiveRegion="polite">
      {sentences.filter(Boolean).join(' ')}
    </Text>
  );
}
