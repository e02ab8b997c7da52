import { useLayoutEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { SearchField } from '@/components/SearchField';
import { Stack } from '@/components/Stack';
import type { JournalFilter } from '@/domain/review/journalFilter';
import { rangeLabel } from '@/domain/review/journalWords';
import { useSession } from '@/store/useOverview';
import { space } from '@/theme/tokens';

const RESULT_FILTERS = [
  { result: null, label: 'All' },
  { result: 'win', label: 'Wins' },
  { result: 'loss', label: 'Losses' },
  { result: 'breakeven', label: 'Breakeven' },
] as const;

interface Props {
  filter: JournalFilter;
  onChange: (change: Partial<JournalFilter>) => void;
}

export function JournalFilters({ filter, onChange }: Props) {
  const today = useSession((session) => session.today.day.date);
  const dates = filter.range && rangeLabel(filter.range, today);
  const chips = useRef<ScrollView>(null);
  // Brings the chip of new dates into sight.
  useLayoutEffect(() => chips.current?.scrollTo({ x: 0, animated: false }), [dates]);

  return (
    <>
      <SearchField
        label="Search instrument or note"
        value={filter.search}
        onChangeText={(search) => onChange({ search })}
      />
      <ScrollView
        ref={chips}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.edgeToEdge}
        contentContainerStyle={styles.chips}
      >
        {dates !== null && (
          <Chip
            selected
            label={dates}
            aria-label={`Remove date filter: ${dates}`}
            trailingIcon="close"
            onPress={() => onChange({ range: null })}
          />
        )}
        <Stack row gap="sm" role="radiogroup" aria-label="Show">
          {RESULT_FILTERS.map(({ result, label }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              selected={result === filter.result}
              onPress={() => onChange({ result })}
            />
          ))}
        </Stack>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  // The chips' touch targets already give some of the gap above.
  edgeToEdge: { marginHorizontal: -space.gutter, marginTop: -space.xs },
  chips: { gap: space.sm, paddingHorizontal: space.gutter },
});
