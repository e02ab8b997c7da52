import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { LeadingIcon } from '@/components/LeadingIcon';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { counted } from '@/domain/counted';
import type { ChecklistItem } from '@/domain/model';
import { radius, size, space } from '@/theme/tokens';
import { useNarrow } from '@/theme/useCramped';

const MOST_UNFOLDED = 4;

/** A day's checklist. It starts folded where it would hide the rest of the day. */
export function TickedItems({ items }: { items: ChecklistItem[] }) {
  const folds = useNarrow() || items.length > MOST_UNFOLDED;
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      {folds && (
        <Touchable
          role="button"
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
          style={styles.fold}
        >
          <Text variant="captionStrong" color="brand">
            {`${counted(items.length, 'item')} ticked`}
          </Text>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="brand" size={20} />
        </Touchable>
      )}
      {(isOpen || !folds) &&
        items.map(({ label }, position) => (
          <Stack key={position} row gap="xs" align="flex-start">
            <LeadingIcon beside="caption" name="check" color="brand" size={14} />
            <Text variant="caption" color="inkSoft">
              {label}
            </Text>
          </Stack>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  fold: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    // The touch target reaches into the gaps around it.
    marginVertical: -space.sm,
    borderRadius: radius.sm,
  },
});
