import { useState } from 'react';

import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { IconBadge } from '@/components/IconBadge';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TimePicker } from '@/components/TimePicker';
import type { TimeOfDay } from '@/domain/model';
import type { Timing } from '@/domain/reminders/triggers';
import { describeNextDay } from '@/domain/reminders/words';
import { formatTimeOfDay } from '@/domain/time/words';
import { useLocalTime } from '@/store/useClock';
import { useCramped, useNarrow } from '@/theme/useCramped';

interface Props {
  timing: Timing;
  onChange: (time: TimeOfDay) => void;
}

export function ReminderTime({ timing, onChange }: Props) {
  const localTime = useLocalTime();
  const cramped = useCramped();
  const narrow = useNarrow();
  const [isPicking, setPicking] = useState(false);
  const time = formatTimeOfDay(timing.time, localTime.region);

  return (
    <Field label="Time">
      <Card aria-label={`Time, ${time}`} onPress={() => setPicking(true)}>
        <Stack row gap="md">
          <Stack fill>
            <Text variant={cramped ? 'title' : narrow ? 'display' : 'figure'}>{time}</Text>
            <Text variant="caption" color="inkSoft">
              {timing.weekdays.length > 0
                ? `Next: ${describeNextDay(timing, localTime)}`
                : 'No day chosen'}
            </Text>
          </Stack>
          <IconBadge icon="clock-edit-outline" />
        </Stack>
      </Card>
      <TimePicker
        visible={isPicking}
        title="Reminder time"
        value={timing.time}
        uses24Hour={localTime.region.uses24Hour}
        onDismiss={() => setPicking(false)}
        onConfirm={(picked) => {
          setPicking(false);
          onChange(picked);
        }}
      />
    </Field>
  );
}
