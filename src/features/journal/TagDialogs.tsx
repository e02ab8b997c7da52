import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Dialog } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/Toast';
import { useForm } from '@/components/useForm';
import { countedInFull } from '@/domain/backup/words';
import { tagNameSchema } from '@/domain/forms/tagForm';
import { MAX_TAG_LENGTH, sameTag, type UsedTag } from '@/domain/tags';
import { retag } from '@/services/tags';
import { useCommand } from '@/store/useCommand';
import { useJournalFilter } from '@/store/useJournalFilter';
import { useRegion } from '@/store/useOverview';

interface Props {
  tag: UsedTag;
  onClose: () => void;
}

function useRetag({ tag, onClose }: Props) {
  const command = useCommand(retag);
  const [filter, changeFilter] = useJournalFilter();

  async function run(name: string | null) {
    if (!(await command.run(tag.name, name))) return;
    if (filter.tag && sameTag(filter.tag, tag.name)) changeFilter({ tag: name });
    showToast({ title: name ? 'Tag renamed' : 'Tag deleted' });
    onClose();
  }

  return { ...command, run };
}

export function RenameTagDialog({ tags, ...props }: Props & { tags: UsedTag[] }) {
  const { run, busy, error } = useRetag(props);
  const input = useRef<TextInput>(null);
  const otherNamed = (name: string) =>
    tags.find((tag) => sameTag(tag.name, name) && !sameTag(name, props.tag.name))?.name;
  const form = useForm(tagNameSchema, { name: props.tag.name }, ({ name }) =>
    run(otherNamed(name) ?? name),
  );
  const joins = otherNamed(form.values.name);
  const submit = () => void form.submitForm();

  return (
    <Dialog
      visible
      hasFields
      title="Rename tag"
      action={{ label: joins ? 'Merge' : 'Rename', busy, onPress: submit }}
      onShow={() => input.current?.focus()}
      onDismiss={props.onClose}
    >
      <TextField
        ref={input}
        label="Name"
        autoCapitalize="none"
        limit={MAX_TAG_LENGTH}
        value={form.values.name}
        error={form.shownErrors.name}
        hint={joins && `You already have “${joins}”. The two become one, for good.`}
        onChangeText={(name) => void form.setValues({ name })}
        onSubmitEditing={submit}
      />
      {error !== null && <Notice kind="error" message={error} />}
    </Dialog>
  );
}

export function DeleteTagDialog({ tag, onClose }: Props) {
  const { run, busy, error } = useRetag({ tag, onClose });

  return (
    <ConfirmDialog
      visible
      danger
      title="Delete this tag?"
      message={`“${tag.name}” comes off ${countedInFull(tag.trades, 'trade', useRegion())}. No trade is deleted.`}
      confirmLabel="Delete"
      busy={busy}
      error={error ?? undefined}
      onConfirm={() => void run(null)}
      onDismiss={onClose}
    />
  );
}
