import { useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { SearchField } from '@/components/SearchField';
import { RESULTS } from '@/domain/model';
import { datesLabel } from '@/domain/review/journalDates';
import type { JournalFilter } from '@/domain/review/journalFilter';
import { RESULT_PLURALS } from '@/domain/review/journalWords';
import { useSession } from '@/store/useOverview';
import { space } from '@/theme/tokens';

import { DatesFilter } from './DatesFilter';
import { FilterDialog } from './FilterDialog';
import { TagFilter } from './TagFilter';

type Part = 'Dates' | 'Result' | 'Tag';

interface Props {
  filter: JournalFilter;
  onChange: (change: Partial<JournalFilter>) => void;
  onEditTags: () => void;
}

export function JournalFilters({ filter, onChange, onEditTags }: Props) {
  const { search, range, result, tag, instrument } = filter;
  const today = useSession((session) => session.today.day.date);
  const [open, setOpen] = useState<Part | null>(null);
  const dates = range && datesLabel(range, today);
  const chips = useRef<ScrollView>(null);
  // Brings a chip that another screen has set into sight.
  useLayoutEffect(() => chips.current?.scrollTo({ x: 0, animated: false }), [dates, instrument]);

  const close = () => setOpen(null);

  function choose(change: Partial<JournalFilter>) {
    close();
    onChange(change);
  }

  const drawChip = (part: Part, chosen: string | null) => (
    <Chip
      selected={chosen !== null}
      label={chosen ?? part}
      aria-label={`${part}: ${chosen ?? 'any'}`}
      trailingIcon="menu-down"
      onPress={() => setOpen(part)}
    />
  );

  return (
    <>
      <SearchField
        label="Search instrument, note or tag"
        value={search}
        onChangeText={(typed) => onChange({ search: typed })}
      />
      <ScrollView
        ref={chips}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.edgeToEdge}
        contentContainerStyle={styles.chips}
      >
        {instrument !== null && (
          <Chip
            selected
            label={instrument}
            aria-label={`Remove instrument filter: ${instrument}`}
            trailingIcon="close"
            onPress={() => onChange({ instrument: null })}
          />
        )}
        {drawChip('Dates', dates)}
        {drawChip('Result', result && RESULT_PLURALS[result])}
        {drawChip('Tag', tag)}
      </ScrollView>
      {open === 'Dates' && (
        <DatesFilter value={range} onChoose={(next) => choose({ range: next })} onDismiss={close} />
      )}
      {open === 'Result' && (
        <FilterDialog
          title="Result"
          choices={[null, ...RESULTS].map((next) => ({
            title: next ? RESULT_PLURALS[next] : 'Any result',
            selected: next === result,
            onSelect: () => choose({ result: next }),
          }))}
          onDismiss={close}
        />
      )}
      {open === 'Tag' && (
        <TagFilter
          value={tag}
          onChoose={(next) => choose({ tag: next })}
          onEditTags={() => {
            close();
            onEditTags();
          }}
          onDismiss={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The chips' touch targets already give some of the gap above.
  edgeToEdge: { marginHorizontal: -space.gutter, marginTop: -space.xs },
  chips: { gap: space.sm, paddingHorizontal: space.gutter },
});
