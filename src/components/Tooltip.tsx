import { type ReactNode, type RefObject, useEffect, useId, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { create } from 'zustand';

import { themedStyles } from '@/theme/themedStyles';
import { radius, space } from '@/theme/tokens';

import { Text } from './Text';

const SHOWN_FOR_MS = 5000;

const useShownId = create<string | null>(() => null);

export const hideTooltip = () => useShownId.setState(null);

/** Wraps a disabled control, and says why on a tap. Paper's own tooltip needs a long press. */
export function Tooltip({ text, children }: { text: string; children: ReactNode }) {
  const styles = useStyles();
  const id = useId();
  const anchor = useRef<View>(null);
  const shown = useShownId((shownId) => shownId === id);

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(hideTooltip, SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <Pressable
      ref={anchor}
      accessible={false}
      focusable={false}
      tabIndex={-1}
      onPress={() => useShownId.setState(id)}
    >
      <View style={styles.untouchable}>{children}</View>
      {shown && (
        <Portal>
          <Bubble text={text} anchor={anchor} />
        </Portal>
      )}
    </Pressable>
  );
}

// Drawn over the whole app, since a card or a list would clip it.
function Bubble({ text, anchor }: { text: string; anchor: RefObject<View | null> }) {
  const styles = useStyles();
  const layer = useRef<View>(null);
  const [bottom, setBottom] = useState<number>();

  const placeAboveAnchor = () =>
    layer.current?.measureInWindow((_left, top, _width, height) =>
      anchor.current?.measureInWindow((_anchorLeft, anchorTop) =>
        setBottom(top + height - anchorTop),
      ),
    );

  return (
    <View
      ref={layer}
      onLayout={placeAboveAnchor}
      style={[StyleSheet.absoluteFill, styles.untouchable]}
    >
      <View
        accessible
        role="alert"
        aria-live="polite"
        style={[styles.bubble, { bottom: bottom ?? '100%' }]}
      >
        <View style={styles.arrow} />
        <Text variant="captionMedium" color="onSolid">
          {text}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  untouchable: { pointerEvents: 'none' },
  bubble: {
    position: 'absolute',
    end: space.gutter,
    maxWidth: 272,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.ink,
  },
  arrow: {
    position: 'absolute',
    end: space.xl,
    bottom: -space.xs,
    width: space.md,
    height: space.md,
    transform: [{ rotate: '45deg' }],
    backgroundColor: colors.ink,
  },
}));
