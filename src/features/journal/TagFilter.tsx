import { ReadFailure } from '@/components/ReadFailure';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { formatCount } from '@/domain/money/amount';
import { sameTag } from '@/domain/tags';
import { useTags } from '@/store/queries/journal';
import { useRegion } from '@/store/useOverview';

import { FilterDialog } from './FilterDialog';

/** A dialog draws all its rows at once. */
const MOST_LISTED = 40;

interface Props {
  value: string | null;
  onChoose: (tag: string | null) => void;
  onEditTags: () => void;
  onDismiss: () => void;
}

export function TagFilter({ value, onChoose, onEditTags, onDismiss }: Props) {
  const region = useRegion();
  const read = useTags();
  const tags = read.data ?? [];
  const choices = tags.slice(0, MOST_LISTED).map(({ name, trades }) => ({
    title: name,
    value: formatCount(trades, region),
    selected: value !== null && sameTag(name, value),
    onSelect: () => onChoose(name),
  }));

  function drawEnd() {
    if (read.isError) return <ReadFailure subject="Your tags" read={read} />;
    if (read.isPending) {
      return (
        <Skeleton>
          <SkeletonBlock width="45%" />
        </Skeleton>
      );
    }
    if (tags.length > MOST_LISTED)
      return <Text color="inkSoft">Search finds your other tags.</Text>;
    if (tags.length > 0) return null;
    return <Text color="inkSoft">No tags yet. Add them as you log or edit a trade.</Text>;
  }

  return (
    <FilterDialog
      title="Tag"
      choices={[{ title: 'Any tag', selected: !value, onSelect: () => onChoose(null) }, ...choices]}
      {...(tags.length > 0 && {
        action: { label: 'Edit tags', variant: 'outline', onPress: onEditTags },
      })}
      onDismiss={onDismiss}
    >
      {drawEnd()}
    </FilterDialog>
  );
}
