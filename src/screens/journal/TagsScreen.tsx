import { useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { RowGroupSlice } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScreenList } from '@/components/ScreenList';
import { Skeleton, SkeletonRows } from '@/components/Skeleton';
import { countedInFull } from '@/domain/backup/words';
import type { UsedTag } from '@/domain/tags';
import { DeleteTagDialog, RenameTagDialog } from '@/features/journal/TagDialogs';
import { useTags } from '@/store/queries/journal';
import { useRegion } from '@/store/useOverview';

import type { StackProps } from '../routes';

export function TagsScreen({ navigation }: StackProps<'Tags'>) {
  const region = useRegion();
  const read = useTags();
  const tags = (!read.isError && read.data) || [];
  const [renaming, setRenaming] = useState<UsedTag | null>(null);
  const [deleting, setDeleting] = useState<UsedTag | null>(null);

  const drawTag = ({ item: tag, index }: { item: UsedTag; index: number }) => (
    <RowGroupSlice first={index === 0} last={index === tags.length - 1}>
      <Row
        icon="tag-outline"
        title={tag.name}
        subtitle={countedInFull(tag.trades, 'trade', region)}
        control={
          <>
            <IconButton
              icon="pencil-outline"
              label={`Rename ${tag.name}`}
              onPress={() => setRenaming(tag)}
            />
            <IconButton
              icon="trash-can-outline"
              label={`Delete ${tag.name}`}
              onPress={() => setDeleting(tag)}
            />
          </>
        }
      />
    </RowGroupSlice>
  );

  function drawNone() {
    if (read.isError) return <ErrorState title="Your tags could not be read" read={read} />;
    return read.isPending ? (
      <Skeleton>
        <SkeletonRows count={4} />
      </Skeleton>
    ) : (
      <EmptyState
        icon="tag-outline"
        title="No tags"
        message="Tag a trade with its set-up, mistake or account as you log it."
      />
    );
  }

  return (
    <Screen title="Tags" scroll={false} onBack={navigation.goBack}>
      <ScreenList
        data={tags}
        keyExtractor={({ name }) => name}
        renderItem={drawTag}
        ListEmptyComponent={drawNone()}
      />
      {renaming && <RenameTagDialog tag={renaming} tags={tags} onClose={() => setRenaming(null)} />}
      {deleting && <DeleteTagDialog tag={deleting} onClose={() => setDeleting(null)} />}
    </Screen>
  );
}
