import { type ReactNode, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { size } from '@/theme/tokens';

interface Props extends ScrollViewProps {
  footer: ReactNode;
  /** The part of the footer that only clears the bars, which the keyboard covers. */
  bottomBars: number;
}

/** Keeps the footer above the keyboard, and the focused field and its message above the footer. */
export function FormScroll({ footer, bottomBars, ...scroller }: Props) {
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        {...scroller}
        bottomOffset={(footer ? footerHeight : 0) + size.control}
      />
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
