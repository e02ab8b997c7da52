import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChoiceChips';
import { Dialog } from '@/components/Dialog';
import { TextField } from '@/components/TextField';
import { useForm } from '@/components/useForm';
import { newTagsSchema } from '@/domain/forms/tagForm';
import { tagKey } from '@/domain/tags';
import { useTags } from '@/store/queries/journal';

const MOST_OFFERED = 12;

interface Props {
  has: string[];
  onAdd: (tags: string[]) => void;
  onDismiss: () => void;
}

export function AddTagDialog({ has, onAdd, onDismiss }: Props) {
  const input = useRef<TextInput>(null);
  // Earlier tags only save typing, so one can be added even if they cannot be read.
  const used = new Map(useTags().data?.map(({ name }) => [tagKey(name), name]));
  const form = useForm(newTagsSchema(has), { typed: '' }, ({ typed }) =>
    onAdd(typed.map((tag) => used.get(tagKey(tag)) ?? tag)),
  );
  const typedKey = tagKey(form.values.typed);
  const hasKeys = has.map(tagKey);
  const offered = [...used].filter(([key]) => key.includes(typedKey) && !hasKeys.includes(key));
  const submit = () => void form.submitForm();

  return (
    <Dialog
      visible
      hasFields
      title="Add a tag"
      action={{ label: 'Add', onPress: submit }}
      onShow={() => input.current?.focus()}
      onDismiss={onDismiss}
    >
      <TextField
        ref={input}
        label="Tag"
        hint="A set-up, a mistake or an account"
        autoCapitalize="none"
        value={form.values.typed}
        error={form.shownErrors.typed}
        onChangeText={(typed) => void form.setValues({ typed })}
        onSubmitEditing={submit}
      />
      {offered.length > 0 && (
        <ChipGroup role="group" aria-label="Used before">
          {offered.slice(0, MOST_OFFERED).map(([key, name]) => (
            <Chip key={key} label={name} onPress={() => onAdd([name])} />
          ))}
        </ChipGroup>
      )}
    </Dialog>
  );
}
