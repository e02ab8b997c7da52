import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SegmentBar } from '@/components/SegmentBar';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { ChecklistCard } from '@/features/checklist/ChecklistCard';
import { useLockAfterChecklist } from '@/features/checklist/useLockAfterChecklist';
import { useTicks } from '@/features/checklist/useTicks';
import { useWeeklyQuestion } from '@/features/shared/useWeeklyQuestion';
import { LineFromLastSession } from '@/features/wrap-up/LineFromLastSession';
import type { StackProps } from '@/screens/routes';
import { submitChecklist } from '@/services/session';
import { useDevice } from '@/store/appStore';
import { useCommand } from '@/store/useCommand';
import { useSession } from '@/store/useOverview';
import { useCramped } from '@/theme/useCramped';

import { closeToHome } from '../closeToHome';

export function ChecklistScreen({ navigation }: StackProps<'Checklist'>) {
  const { haptics } = useDevice();
  const { items, tick, error: tickError } = useTicks();
  const submit = useCommand(submitChecklist);
  const ahead = useLockAfterChecklist();
  const weekly = useWeeklyQuestion();
  const cramped = useCramped();
  const ticked = items.filter((item) => item.checked).length;
  const left = items.length - ticked;
  const error = tickError ?? submit.error;

  // It stops being due once it is submitted, or if the clock moves into a closed day.
  const isDue = useSession(({ today }) => !today.access.refuses.checklist);
  useFocusEffect(
    useCallback(() => {
      if (isDue) return;
      const beneath = navigation.getState().routes.at(-2)?.name;
      const tradeIsWaiting = beneath === 'LogTrade' || beneath === 'AddTrade';
      if (tradeIsWaiting) navigation.goBack();
      else closeToHome(navigation);
    }, [isDue, navigation]),
  );

  async function unlock() {
    if (!(await weekly.confirm(ahead?.lock ?? null))) return;
    const overview = await submit.run();
    if (overview?.session?.today.access.inSession) haptics.firm();
  }

  const staysLocked = ahead && <Notice icon="lock-clock" lead={ahead.why} message={ahead.until} />;

  return (
    <Screen
      title="Morning checklist"
      onBack={navigation.goBack}
      trailing={<Badge label={`${ticked} of ${items.length}`} />}
      pinned={<SegmentBar label="Items ticked" value={ticked} total={items.length} />}
      footer={
        <>
          {!cramped && staysLocked}
          {error ? (
            <Notice kind="error" message={error} />
          ) : (
            <Text variant="caption" color="inkSoft" align="center">
              {left > 0 ? `${left} left to tick` : `All ticked.${ahead ? '' : ' Trade your plan.'}`}
            </Text>
          )}
          <Button
            icon={ahead ? 'check' : 'lock-open-variant-outline'}
            label={ahead ? 'Submit checklist' : 'Submit and unlock'}
            disabled={left > 0}
            busy={submit.busy}
            onPress={() => void unlock()}
          />
        </>
      }
    >
      {cramped && staysLocked}
      <LineFromLastSession />
      <Text color="inkSoft">Read each one, and tick it if you mean it.</Text>
      <Stack gap="sm">
        {items.map(({ key, label, checked }) => (
          <ChecklistCard key={key} itemKey={key} title={label} checked={checked} onTick={tick} />
        ))}
      </Stack>
      {weekly.dialog}
    </Screen>
  );
}
