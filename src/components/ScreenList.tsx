import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useContext, useLayoutEffect, useRef, type PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

import { space } from '@/theme/tokens';

import { EndClearance } from './Screen';

type Props<Item> = Omit<FlashListProps<Item>, 'contentContainerStyle'> & {
  /** The search or filter behind the rows. A new one is shown from the top. */
  subject?: unknown;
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
export function ScreenList<Item>({ subject, ...props }: Props<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  useLayoutEffect(() => list.current?.scrollToTop({ animated: false }), [subject]);

  return (
    <FlashList
      ref={list}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={showNewRows}
      contentContainerStyle={usePadding()}
      {...props}
    />
  );
}
