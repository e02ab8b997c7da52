import { useState } from 'react';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChoiceChips';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { TextField } from '@/components/TextField';
import { useForm } from '@/components/useForm';
import { useLeaveGuard } from '@/components/useLeaveGuard';
import {
  MAX_LABEL_LENGTH,
  NEW_REMINDER,
  type ReminderFormValues,
  reminderSchema,
} from '@/domain/forms/reminderForm';
import type { Reminder } from '@/domain/model';
import { reminderTitle } from '@/domain/reminders/words';
import { newId } from '@/services/newId';
import { saveReminder } from '@/services/reminders';
import { useAskPermission } from '@/store/queries/reminders';
import { useCommand } from '@/store/useCommand';

import { DeleteReminder } from './DeleteReminder';
import { ReminderTime } from './ReminderTime';
import { WeekdayChips } from './WeekdayChips';

const LABEL_IDEAS = ['Morning checklist', 'Log your trades', 'Plan the week'];

interface Props {
  /** Left out for a new one. */
  reminder?: Reminder | undefined;
  onBack: () => void;
}

export function ReminderForm({ reminder, onBack }: Props) {
  // As it was opened, so that the form stays the same while it slides away.
  const [opened] = useState(reminder);
  const [id] = useState(() => opened?.id ?? newId());
  const save = useCommand(saveReminder);
  const askPermission = useAskPermission();
  const { values, dirty, errors, setValues, submitForm } = useForm(
    reminderSchema,
    opened ?? NEW_REMINDER,
    keep,
  );
  const guard = useLeaveGuard(dirty);

  async function keep(entry: ReminderFormValues): Promise<void> {
    // Saving switches the reminder on, as an alarm clock does.
    if (!(await save.run({ ...entry, id, enabled: true }))) return;
    guard.leave();
    await askPermission();
  }

  const set = (change: Partial<ReminderFormValues>) =>
    void setValues((typed) => ({ ...typed, ...change }));

  return (
    <Screen
      hasFields
      title={opened ? 'Edit reminder' : 'New reminder'}
      onBack={onBack}
      trailing={opened && <DeleteReminder reminder={opened} onDeleted={() => guard.leave()} />}
      footer={
        <>
          {!!save.error && <Notice kind="error" message={save.error} />}
          <Button
            label={opened?.enabled === false ? 'Save and switch on' : 'Save'}
            busy={save.busy}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <ReminderTime timing={values} onChange={(time) => set({ time })} />
      <WeekdayChips
        value={values.weekdays}
        error={errors.weekdays}
        onChange={(weekdays) => set({ weekdays })}
      />
      <Stack gap="sm">
        <TextField
          label="Label"
          placeholder={reminderTitle(NEW_REMINDER)}
          value={values.label}
          limit={MAX_LABEL_LENGTH}
          error={errors.label}
          returnKeyType="done"
          onChangeText={(label) => set({ label })}
        />
        {values.label === '' && (
          <ChipGroup>
            {LABEL_IDEAS.map((label) => (
              <Chip key={label} label={label} onPress={() => set({ label })} />
            ))}
          </ChipGroup>
        )}
      </Stack>
      {guard.dialog}
    </Screen>
  );
}
