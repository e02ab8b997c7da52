import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useContext, type PropsWithChildren, type Ref } from 'react';
import { ScrollView } from 'react-native';

import { space } from '@/theme/tokens';

import { EndClearance } from './Screen';

type Props<Item> = Omit<FlashListProps<Item>, 'contentContainerStyle'> & {
  ref?: Ref<FlashListRef<Item>>;
};

// By default FlashList holds its place, which hides a row that is added at the top.
const showNewRows = { disabled: true };

const usePadding = () => ({
  paddingHorizontal: space.gutter,
  paddingTop: space.xs,
  paddingBottom: useContext(EndClearance),
});

/** Holds an empty or error state where the list would be, and scrolls if large text needs it. */
export function InPlaceOfList({ children }: PropsWithChildren) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={usePadding()}>
      {children}
    </ScrollView>
  );
}

/** A virtualised list for `<Screen scroll={false}>`, with the screen's gutters and clearance. */
export function ScreenList<Item>(props: Props<Item>) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={showNewRows}
      contentContainerStyle={usePadding()}
      {...props}
    />
  );
}
