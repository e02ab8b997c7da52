import { type ReactNode, useRef, useState } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { size, space } from '@/theme/tokens';

import { ScrollIntoView } from './ScrolledTo';

interface Props extends ScrollViewProps {
  footer: ReactNode;
  /** The part of the footer that only clears the bars, which the keyboard covers. */
  bottomBars: number;
}

const edgesOf = (view: View | null) =>
  new Promise<{ top: number; bottom: number }>((resolve) => {
    view?.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height }));
  });

/** Keeps the footer above the keyboard, and the focused field and its message above the footer. */
export function FormScroll({ footer, bottomBars, children, ...scroller }: Props) {
  const [footerHeight, setFooterHeight] = useState(0);
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  const frame = useRef<View>(null);
  const contentStart = useRef<View>(null);

  async function scrollIntoView(view: View) {
    const [part, shown, content] = await Promise.all([
      edgesOf(view),
      edgesOf(frame.current),
      edgesOf(contentStart.current),
    ]);
    // Of a part that is too tall, the top is shown.
    const by = Math.min(part.top - shown.top, Math.max(0, part.bottom + space.md - shown.bottom));
    if (by !== 0) scroll.current?.scrollTo({ y: shown.top - content.top + by });
  }

  return (
    <>
      <View ref={frame} collapsable={false} style={scroller.style}>
        <KeyboardAwareScrollView
          {...scroller}
          ref={scroll}
          bottomOffset={(footer ? footerHeight : 0) + size.control}
        >
          <View ref={contentStart} collapsable={false} style={styles.contentStart} />
          <ScrollIntoView value={scrollIntoView}>{children}</ScrollIntoView>
        </KeyboardAwareScrollView>
      </View>
      {!!footer && (
        <KeyboardStickyView
          offset={{ opened: bottomBars }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - bottomBars)}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({ contentStart: { position: 'absolute', top: 0 } });
