import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '@/theme/themedStyles';
import { radius, size, space } from '@/theme/tokens';
import { largestScale } from '@/theme/typography';

import { IconButton } from './IconButton';
import { ModalWindow } from './ModalWindow';
import { Stack } from './Stack';
import { Text } from './Text';
import { useTap } from './useTap';

interface Props {
  title: string;
  children: ReactNode;
  /** Stays in view while the content scrolls. */
  footer: ReactNode;
  /** Called by Close, by Back and by a tap outside. */
  onDismiss: () => void;
}

/** Scrolls to what a choice adds at the end, which on a small screen would be out of view. */
function useFollowGrowth() {
  const ref = useRef<ScrollView>(null);
  const lastHeight = useRef(Infinity);

  function onContentSizeChange(_width: number, height: number) {
    if (height > lastHeight.current) ref.current?.scrollToEnd({ animated: false });
    lastHeight.current = height;
  }
  return { ref, onContentSizeChange };
}

/** A choice at the foot of the screen. Like a dialog, it waits while another screen is in front. */
export function Sheet({ title, children, footer, onDismiss }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const onTapOutside = useTap(onDismiss);
  const following = useFollowGrowth();
  if (!useIsFocused()) return null;

  return (
    <ModalWindow aria-label={title} onRequestClose={onDismiss}>
      <View style={[styles.scrim, { paddingTop: insets.top + space.sm }]}>
        <Pressable
          aria-hidden
          accessibilityRole="none"
          tabIndex={-1}
          onPress={onTapOutside}
          style={StyleSheet.absoluteFill}
          testID="dialog-backdrop"
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]} testID="dialog">
          <Stack row justify="space-between" style={styles.header}>
            <Text header variant="heading" maxFontSizeMultiplier={largestScale.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onDismiss} />
          </Stack>
          <ScrollView {...following} tabIndex={0}>
            {children}
          </ScrollView>
          <View style={styles.footer}>{footer}</View>
        </View>
      </View>
    </ModalWindow>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    flexShrink: 1,
    // Rows bring the rest of the gutter with them.
    paddingHorizontal: space.sm,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.surface,
  },
  header: { paddingTop: space.md, paddingStart: space.lg, paddingEnd: space.xs },
  footer: { gap: space.md, padding: space.lg, paddingTop: space.sm },
}));
