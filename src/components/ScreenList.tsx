import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useContext, type Ref } from 'react';

import { space } from '@/theme/tokens';

import { EndClearance } from './Screen';

type Props<Item> = Omit<FlashListProps<Item>, 'contentContainerStyle'> & {
  ref?: Ref<FlashListRef<Item>>;
};

// By default FlashList holds its place, which hides a row that is added at the top.
const showNewRows = { disabled: true };

/** A virtualised list for `<Screen scroll={false}>`, with the screen's gutters and clearance. */
export function ScreenList<Item>(props: Props<Item>) {
  const paddingBottom = useContext(EndClearance);

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={showNewRows}
      contentContainerStyle={{
        paddingHorizontal: space.gutter,
        paddingTop: space.xs,
        paddingBottom,
      }}
      {...props}
    />
  );
}
