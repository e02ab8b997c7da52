import moment from 'moment';
import { useState } from 'react';
import { TimePicker as Dial } from 'react-native-paper-dates';

import type { TimeOfDay } from '@/domain/model';
import { typography } from '@/theme/typography';

import { Dialog } from './Dialog';
import { IconButton } from './IconButton';
import { Stack } from './Stack';
import { TextField } from './TextField';

interface Props {
  title: string;
  value: TimeOfDay;
  uses24Hour: boolean;
  onConfirm: (time: TimeOfDay) => void;
  onDismiss: () => void;
}

/** Takes "8:30", "0830", "8.30 pm" or "17". Without am or pm, the clock has 24 hours. */
function readTime(text: string) {
  const [, hour, minute = '00', half = ''] =
    /^(\d{1,2}?)(?:[:.,h ]?(\d\d))?\s*(?:([ap])\.?m?\.?)?$/i.exec(text.trim()) ?? [];
  return moment.utc(`${Number(hour)}:${minute}${half}`, half ? 'h:mma' : 'H:mm', true);
}

export function TimePicker({ visible, ...props }: Props & { visible: boolean }) {
  return visible ? <OpenPicker {...props} /> : null;
}

// The library's own modal is wider than a small phone, and takes a typed 12 AM for noon.
function OpenPicker({ title, value, uses24Hour, onConfirm, onDismiss }: Props) {
  const [dialled, setDialled] = useState(() => readTime(value));
  const [hand, setHand] = useState<'hours' | 'minutes'>('hours');
  const [typed, setTyped] = useState<string | null>(null);
  const [refused, setRefused] = useState(false);
  const typing = typed !== null;
  const time = typing ? readTime(typed) : dialled;
  const format = uses24Hour ? 'HH:mm' : 'h:mm A';
  const advice = `Enter a time such as ${readTime('17:30').format(format)}.`;

  const confirm = () => (time.isValid() ? onConfirm(time.format('HH:mm')) : setRefused(true));

  function switchInput() {
    if (time.isValid()) setDialled(time);
    setTyped(typing ? null : time.format(format));
  }

  return (
    <Dialog
      visible
      hasFields
      flush={!typing}
      title={title}
      trailing={
        <IconButton
          icon={typing ? 'clock-outline' : 'keyboard-outline'}
          label={typing ? 'Use the dial' : 'Type the time'}
          onPress={switchInput}
        />
      }
      action={{ label: 'Set time', onPress: confirm }}
      onDismiss={onDismiss}
    >
      {typing ? (
        <TextField
          autoFocus
          selectTextOnFocus
          label="Time"
          inputMode={uses24Hour ? 'decimal' : 'text'}
          autoCorrect={false}
          value={typed}
          hint={time.isValid() ? `Sets ${time.format(format)}` : advice}
          error={refused && !time.isValid() ? advice : undefined}
          onChangeText={setTyped}
          onSubmitEditing={confirm}
        />
      ) : (
        <Stack align="center">
          <Dial
            // It reads AM or PM from the hours only as it mounts.
            key={uses24Hour ? 'day' : time.format('A')}
            inputType="picker"
            inputFontSize={typography.display.fontSize}
            use24HourClock={uses24Hour}
            hours={time.hours()}
            minutes={time.minutes()}
            focused={hand}
            onFocusInput={setHand}
            onChange={({ hours, minutes, focused }) => {
              setDialled(time.clone().set({ hours, minutes }));
              if (focused) setHand(focused);
            }}
          />
        </Stack>
      )}
    </Dialog>
  );
}
