import type { ComponentProps } from 'react';

import { Screen } from '@/components/Screen';
import { ScopeSearchField, SearchScope } from '@/components/SearchScope';

import { ZoneList } from './ZoneList';

interface Props extends ComponentProps<typeof ZoneList> {
  onBack: () => void;
}

export function ZonePicker({ onBack, ...choice }: Props) {
  return (
    <SearchScope>
      <Screen
        hasFields
        title="Time zone"
        scroll={false}
        onBack={onBack}
        pinned={<ScopeSearchField label="Search by city" />}
      >
        <ZoneList {...choice} />
      </Screen>
    </SearchScope>
  );
}
