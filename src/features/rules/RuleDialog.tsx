import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Dialog } from '@/components/Dialog';
import { IconButton } from '@/components/IconButton';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useForm } from '@/components/useForm';
import { placedRuleSchema } from '@/domain/forms/rulesForm';
import type { RuleEntry } from '@/domain/lock/settings';

import { RuleField } from './RuleField';

interface Props {
  text: string;
  index: number;
  others: RuleEntry[];
  onDone: (text: string, index: number) => void;
  /** Given for a rule that is already on the list. */
  onDelete?: (() => void) | undefined;
  onDismiss: () => void;
}

export function RuleDialog({ text, index, others, onDone, onDelete, onDismiss }: Props) {
  const [isAsking, setAsking] = useState(false);
  const field = useRef<TextInput>(null);
  const { values, dirty, shownErrors, setFieldValue, submitForm } = useForm(
    placedRuleSchema(others, text),
    { text, index },
    (rule) => onDone(rule.text, rule.index),
  );
  const moveBy = (places: number) => void setFieldValue('index', values.index + places);
  // A notification or the overlay's button can lead to Home while the dialog is open.
  usePreventRemove(dirty, () => setAsking(true));

  if (isAsking) {
    return (
      <ConfirmDialog
        visible
        danger
        title={onDelete ? 'Discard this change?' : 'Discard this rule?'}
        message={onDelete ? 'The rule will stay as it was.' : 'It has not been added to your list.'}
        confirmLabel="Discard"
        dismissLabel="Keep editing"
        onConfirm={onDismiss}
        onDismiss={() => setAsking(false)}
      />
    );
  }

  return (
    <Dialog
      visible
      hasFields
      title={onDelete ? 'Edit rule' : 'New rule'}
      trailing={
        onDelete && (
          <IconButton
            icon="trash-can-outline"
            color="loss"
            label="Delete rule"
            onPress={onDelete}
          />
        )
      }
      action={{ label: onDelete ? 'Done' : 'Add', onPress: submitForm }}
      onDismiss={() => (dirty ? setAsking(true) : onDismiss())}
      onShow={onDelete ? undefined : () => field.current?.focus()}
    >
      <RuleField
        multiline
        ref={field}
        label="Rule"
        value={values.text}
        error={shownErrors.text}
        onChangeText={(typed) => void setFieldValue('text', typed)}
        onSubmitEditing={submitForm}
      />
      {onDelete && others.length > 0 && (
        <Stack row>
          <Stack fill aria-live="polite">
            <Text color="inkSoft">{`Position ${values.index + 1}\u00a0of\u00a0${others.length + 1}`}</Text>
          </Stack>
          <IconButton
            variant="tinted"
            icon="arrow-up"
            label="Move up"
            disabled={values.index === 0}
            onPress={() => moveBy(-1)}
          />
          <IconButton
            variant="tinted"
            icon="arrow-down"
            label="Move down"
            disabled={values.index === others.length}
            onPress={() => moveBy(1)}
          />
        </Stack>
      )}
    </Dialog>
  );
}
