import moment from 'moment-timezone';
import { useState } from 'react';

import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChoiceChips';
import { DateCalendar } from '@/components/DateCalendar';
import { Dialog } from '@/components/Dialog';
import { Field } from '@/components/Field';
import { TimePicker } from '@/components/TimePicker';
import type { Instant } from '@/domain/model';
import { formatDay } from '@/domain/review/dateWords';
import { instantOn, localDateAt } from '@/domain/time/reset';
import { formatTime } from '@/domain/time/words';
import { useLocalTime } from '@/store/useClock';

interface Props {
  /** Null is now. */
  value: Instant | null;
  /** Set when nothing after it can be chosen, though it is not still to come. */
  latest: Instant | null;
  error: string | undefined;
  hint: string | undefined;
  onChange: (at: Instant) => void;
}

/** A date and a time on the phone's own calendar and clock. */
export function WhenField({ value, latest, error, hint, onChange }: Props) {
  const { now, region } = useLocalTime();
  const { zone } = region;
  const [picking, setPicking] = useState<'date' | 'time' | null>(null);
  const today = localDateAt(now, zone);
  const date = localDateAt(value ?? now, zone);
  const time = moment.tz(value ?? now, zone).format('HH:mm');
  const dateWords = date === today ? 'Today' : formatDay(date, today);
  const timeWords = value === null ? 'Now' : formatTime(value, region);

  const close = () => setPicking(null);

  function choose(at: Instant) {
    close();
    // Confirming what is shown changes nothing, not even the seconds.
    if (at !== instantOn(date, time, zone)) onChange(at);
  }

  return (
    <Field label="When" error={error} hint={hint}>
      <ChipGroup>
        <Chip
          icon="calendar-blank-outline"
          label={dateWords}
          aria-label={`Date: ${dateWords}`}
          onPress={() => setPicking('date')}
        />
        <Chip
          icon="clock-outline"
          label={timeWords}
          aria-label={`Time: ${timeWords}`}
          onPress={() => setPicking('time')}
        />
      </ChipGroup>
      <Dialog flush visible={picking === 'date'} title="Date of the trade" onDismiss={close}>
        <DateCalendar
          value={date}
          latest={localDateAt(latest ?? now, zone)}
          onChange={(picked) => choose(Math.min(instantOn(picked, time, zone), latest ?? now))}
        />
      </Dialog>
      <TimePicker
        visible={picking === 'time'}
        title="Time of the trade"
        value={time}
        uses24Hour={region.uses24Hour}
        onConfirm={(picked) => choose(instantOn(date, picked, zone))}
        onDismiss={close}
      />
    </Field>
  );
}
