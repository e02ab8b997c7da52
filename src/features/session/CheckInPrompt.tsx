import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import type { Today } from '@/domain/lock/today';
import { lockAfterChecklist } from '@/features/checklist/useLockAfterChecklist';
import { useGuard } from '@/features/shared/useGuard';
import { useLocalTime } from '@/store/useClock';
import { useSession } from '@/store/useOverview';
import { useCramped } from '@/theme/useCramped';

const NUMBERS = ['One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight', 'Nine'];

function promptFor(
  { checklist: { length }, blockedAttempts }: Today,
  guarding: boolean,
  opensApps: boolean,
): string {
  const things = `${NUMBERS[length - 1] ?? length} ${length === 1 ? 'thing' : 'things'}`;
  const task = `${things} to confirm, then your ${guarding && opensApps ? 'apps open' : 'session starts'}.`;
  if (blockedAttempts > 0)
    return `${task} A locked app was opened today, so your next clean day starts a new streak.`;
  if (!guarding) return `${task} It only takes a moment.`;
  return `${task} Opening ${opensApps ? 'one' : 'a locked app'} first ends your streak.`;
}

export function CheckInPrompt() {
  const { isGuarding } = useGuard();
  const localTime = useLocalTime();
  const opensApps = useSession((session) => !lockAfterChecklist(session, localTime));
  const prompt = useSession(({ today }) => promptFor(today, isGuarding, opensApps));
  const cramped = useCramped();

  return (
    <>
      <Text header variant="title" style={!cramped && styles.title}>
        Check in before you trade
      </Text>
      <Text>{prompt}</Text>
    </>
  );
}

// Narrow enough to wrap the title into two even lines.
const styles = StyleSheet.create({ title: { maxWidth: 230 } });
