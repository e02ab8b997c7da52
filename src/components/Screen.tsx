import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, type ReactNode, type Ref } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '@/theme/themedStyles';
import { size, space } from '@/theme/tokens';
import { useWindow } from '@/theme/useWindow';

import { FormScroll } from './FormScroll';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { hideTooltip } from './Tooltip';

interface Props extends ScreenHeaderProps {
  /** Stays beneath the title while the content scrolls. */
  pinned?: ReactNode;
  /** The main action: in the thumb zone, above the tab bar and the keyboard. */
  footer?: ReactNode;
  /** Off when the content is a `ScreenList`, which scrolls by itself. */
  scroll?: boolean;
  /** The scroller of a screen without fields. */
  scrollRef?: Ref<ScrollView>;
  /** Follows the keyboard, which is too much work for a screen that never opens it. */
  hasFields?: boolean;
  children: ReactNode;
}

/** The room that content leaves at its end, to scroll clear of the bars that float over it. */
export const EndClearance = createContext(0);

function noticeTouch() {
  hideTooltip();
  return false;
}

export function Screen({
  pinned,
  footer,
  scroll = true,
  scrollRef,
  hasFields,
  children,
  ...header
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomBars = useContext(BottomTabBarHeightContext) ?? insets.bottom + space.xs;
  const margin = (useWindow().width - size.column) / 2;
  const clearance = space.lg + (footer ? 0 : bottomBars);

  const footerBar = !!footer && (
    <View style={[styles.footer, { paddingBottom: bottomBars + space.md }]}>{footer}</View>
  );

  function drawBody() {
    if (scroll) {
      const scroller = {
        keyboardShouldPersistTaps: 'handled',
        tabIndex: 0,
        style: styles.fill,
        contentContainerStyle: [styles.content, { paddingBottom: clearance }],
        children,
      } satisfies ScrollViewProps;
      if (hasFields) return <FormScroll {...scroller} footer={footerBar} bottomBars={bottomBars} />;
      return (
        <>
          <ScrollView {...scroller} ref={scrollRef} />
          {footerBar}
        </>
      );
    }
    const list = (
      <>
        <View style={styles.fill}>
          <EndClearance value={clearance}>{children}</EndClearance>
        </View>
        {footerBar}
      </>
    );
    if (!hasFields) return list;
    return (
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomBars}
        style={styles.fill}
      >
        {list}
      </KeyboardAvoidingView>
    );
  }

  return (
    <View
      onStartShouldSetResponderCapture={noticeTouch}
      style={[
        styles.fill,
        styles.ground,
        {
          paddingTop: insets.top + space.md,
          paddingLeft: Math.max(insets.left, margin),
          paddingRight: Math.max(insets.right, margin),
        },
      ]}
    >
      {!!(header.title || header.onBack || header.leading) && <ScreenHeader {...header} />}
      {!!pinned && <View style={styles.pinned}>{pinned}</View>}
      {drawBody()}
      {!footer && <View style={[styles.ground, styles.systemBar, { height: insets.bottom }]} />}
    </View>
  );
}

const gutters = { paddingHorizontal: space.gutter };

const useStyles = themedStyles(({ colors }) => ({
  fill: { flex: 1 },
  ground: { backgroundColor: colors.canvas },
  systemBar: { position: 'absolute', bottom: 0, left: 0, right: 0 },
  pinned: { ...gutters, gap: space.md, paddingTop: space.xs, paddingBottom: space.sm },
  content: { ...gutters, flexGrow: 1, gap: space.lg, paddingTop: space.xs },
  footer: {
    ...gutters,
    gap: space.md,
    paddingTop: space.sm,
    backgroundColor: colors.canvas,
    // Content fades out as it scrolls beneath.
    boxShadow: `0 -8px 8px ${colors.canvas}`,
  },
}));
