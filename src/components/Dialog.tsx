import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { type ComponentProps, type ReactNode, use } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Dialog as PaperDialog } from 'react-native-paper';

import { themedStyles } from '@/theme/themedStyles';
import { radius, space } from '@/theme/tokens';
import { largestScale } from '@/theme/typography';

import { Button } from './Button';
import { ModalWindow } from './ModalWindow';
import { Stack } from './Stack';
import { Text } from './Text';
import { useTap } from './useTap';

interface Props {
  visible: boolean;
  title: string;
  /** Beside the title. */
  trailing?: ReactNode;
  children: ReactNode;
  /** Also called by Back, and by a tap outside. */
  onDismiss: () => void;
  dismissLabel?: string | undefined;
  action?: Omit<ComponentProps<typeof Button>, 'style'>;
  /** Gives the content the dialog's whole width. */
  flush?: boolean;
  /** Stays above the keyboard. */
  hasFields?: boolean;
  /** The moment to focus a field: before it, Android gives the dialog's window no keyboard. */
  onShow?: (() => void) | undefined;
}

const AboveKeyboard = ({ style, children }: ViewProps) => (
  <KeyboardAvoidingView behavior="padding" style={style}>
    <Stack fill>{children}</Stack>
  </KeyboardAvoidingView>
);

export function Dialog(props: Props) {
  const isInScreen = !!use(NavigationContext);
  if (!props.visible) return null;
  return isInScreen ? <ScreenDialog {...props} /> : <OpenDialog {...props} />;
}

/** Waits while another screen is in front, as after a tap on a notification. */
function ScreenDialog(props: Props) {
  return useIsFocused() ? <OpenDialog {...props} /> : null;
}

function OpenDialog({
  title,
  trailing,
  children,
  onDismiss,
  dismissLabel = 'Cancel',
  action,
  flush,
  hasFields,
  onShow,
}: Props) {
  const styles = useStyles();
  const onTapOutside = useTap(onDismiss);
  const Scrim = hasFields ? AboveKeyboard : View;

  return (
    <ModalWindow aria-label={title} onRequestClose={onDismiss} onShow={onShow}>
      <Scrim style={styles.scrim}>
        <PaperDialog
          visible
          onDismiss={onTapOutside}
          theme={withoutBackdrop}
          style={[styles.dialog, flush && styles.flush]}
          testID="dialog"
        >
          <Stack row gap="sm" justify="space-between" style={styles.inset}>
            <Text header variant="heading" maxFontSizeMultiplier={largestScale.title}>
              {title}
            </Text>
            {trailing}
          </Stack>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            contentContainerStyle={flush ? styles.flushContent : [styles.content, styles.inset]}
          >
            {children}
          </ScrollView>
          <Stack row gap="sm" style={styles.buttons}>
            <Button
              variant="quiet"
              label={dismissLabel}
              onPress={onDismiss}
              style={styles.button}
            />
            {action && <Button {...action} style={styles.button} />}
          </Stack>
        </PaperDialog>
      </Scrim>
    </ModalWindow>
  );
}

// Paper's backdrop would stop at the keyboard's edge.
const withoutBackdrop = { colors: { backdrop: 'transparent' } };

const useStyles = themedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 600,
    maxHeight: '94%',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.line,
  },
  flush: { minWidth: 304 },
  inset: { paddingHorizontal: space.xl },
  content: { gap: space.md, paddingTop: space.md, paddingBottom: space.lg },
  flushContent: { paddingBottom: space.md },
  buttons: {
    flexWrap: 'wrap-reverse',
    marginBottom: space.lg,
    marginHorizontal: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    backgroundColor: colors.surface,
    // Content fades out as it scrolls beneath.
    boxShadow: `0 -8px 8px ${colors.surface}`,
  },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
