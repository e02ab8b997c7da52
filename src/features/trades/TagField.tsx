import { useState } from 'react';

import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChoiceChips';
import { Field } from '@/components/Field';
import { distinctTags, MAX_TAGS, retagged, sameTag } from '@/domain/tags';

import { AddTagDialog } from './AddTagDialog';

interface Props {
  value: string[];
  recent: string[];
  error: string | undefined;
  onChange: (tags: string[]) => void;
}

export function TagField({ value, recent, error, onChange }: Props) {
  // A tag that is taken off stays in its place, to be put back.
  const [seen, setSeen] = useState(value);
  const [isAdding, setAdding] = useState(false);
  const hasRoom = value.length < MAX_TAGS;
  const isOn = (tag: string) => value.some((other) => sameTag(other, tag));
  const offered = distinctTags([...recent, ...seen]).filter((tag) => hasRoom || isOn(tag));

  function add(tags: string[]) {
    setAdding(false);
    setSeen([...seen, ...tags]);
    onChange(distinctTags([...value, ...tags]));
  }

  return (
    <Field
      label={value.length ? `Tags · ${value.length} of ${MAX_TAGS}` : 'Tags (optional)'}
      error={error}
    >
      <ChipGroup role="group" aria-label="Tags">
        {offered.map((tag) => (
          <Chip
            key={tag}
            role="checkbox"
            label={tag}
            selected={isOn(tag)}
            onPress={() => onChange(isOn(tag) ? retagged(value, tag, null) : [...value, tag])}
          />
        ))}
        {hasRoom && <Chip icon="plus" label="Add tag" onPress={() => setAdding(true)} />}
      </ChipGroup>
      {isAdding && <AddTagDialog has={value} onAdd={add} onDismiss={() => setAdding(false)} />}
    </Field>
  );
}
