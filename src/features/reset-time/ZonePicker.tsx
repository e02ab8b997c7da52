import type { ComponentProps } from 'react';
import { useDeferredValue, useState } from 'react';

import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';

import { ZoneList } from './ZoneList';

interface Props extends Omit<ComponentProps<typeof ZoneList>, 'search'> {
  onBack: () => void;
}

export function ZonePicker({ onBack, ...choice }: Props) {
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed.trim());

  return (
    <Screen
      hasFields
      title="Time zone"
      scroll={false}
      onBack={onBack}
      pinned={<SearchField label="Search by city" value={typed} onChangeText={setTyped} />}
    >
      <ZoneList {...choice} search={search} />
    </Screen>
  );
}
