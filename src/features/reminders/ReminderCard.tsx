import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Stack } from '@/components/Stack';
import { Switch } from '@/components/Switch';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { DOT, unbroken } from '@/domain/lineBreaks';
import { describeTiming, reminderTitle } from '@/domain/reminders/words';
import { formatTimeOfDay } from '@/domain/time/words';
import { type ListedReminder, saveReminder } from '@/services/reminders';
import { useCommand } from '@/store/useCommand';
import { useRegion } from '@/store/useOverview';
import { size, space } from '@/theme/tokens';
import { useCramped } from '@/theme/useCramped';

import type { DeliveryProblem } from './deliveryProblem';
import { WeekdayDots } from './WeekdayDots';

interface Props {
  reminder: ListedReminder;
  problem: DeliveryProblem | null | undefined;
  onOpen: (reminderId: string) => void;
}

export function ReminderCard({ reminder, problem, onOpen }: Props) {
  const region = useRegion();
  const separator = useCramped() ? '\n' : DOT;
  const save = useCommand(saveReminder);
  const { time, weekdays, enabled, nextDay } = reminder;
  const title = reminderTitle(reminder);
  const name = `${title}, ${describeTiming(reminder, region)}`;
  const willFire = !problem || problem.onlyDelays;
  const status = enabled ? willFire && unbroken(`Next: ${nextDay}`) : 'Off';

  // The switch moves at once, and stays there until the reminder has been read again.
  const [flipped, setFlipped] = useState<ListedReminder | null>(null);
  const isFlipped = flipped === reminder;

  async function flip() {
    if (isFlipped) return;
    setFlipped(reminder);
    if (!(await save.run({ ...reminder, enabled: !enabled }))) setFlipped(null);
  }

  return (
    <Card padding="none">
      <Touchable
        role="button"
        aria-label={[name, status, problem?.flag].filter(Boolean).join(', ')}
        onPress={() => onOpen(reminder.id)}
        style={styles.body}
      >
        <Stack gap="xs">
          <Text variant="title" color={enabled ? 'ink' : 'inkSoft'} style={styles.time}>
            {formatTimeOfDay(time, region)}
          </Text>
          <Text variant="caption" color="inkSoft">
            {status ? title + separator + status : title}
          </Text>
        </Stack>
        <WeekdayDots weekdays={weekdays} enabled={enabled} />
        {problem && (
          <Stack align="flex-start">
            <Badge tone="caution" icon={problem.icon} label={problem.flag} />
          </Stack>
        )}
      </Touchable>
      <View style={styles.switch}>
        <Switch label={name} value={enabled !== isFlipped} onChange={() => void flip()} />
      </View>
      {!!save.error && (
        <View style={styles.error}>
          <Notice kind="error" message={save.error} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: space.lg, gap: space.md },
  time: { marginEnd: size.touch },
  switch: { position: 'absolute', top: space.md, end: space.xs },
  error: { padding: space.lg, paddingTop: 0 },
});
