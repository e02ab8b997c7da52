import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { themedStyles } from '@/theme/themedStyles';
import type { Tone } from '@/theme/themes';
import { radius, space } from '@/theme/tokens';

import type { IconName } from './Icon';
import { RowContent } from './RowContent';
import { Stack } from './Stack';

interface CardProps extends ToastConfigParams<unknown> {
  icon: IconName;
  tone: Tone;
}

function ToastCard({ isVisible, text1 = '', text2, icon, tone }: CardProps) {
  const styles = useStyles();

  // The live region stays mounted, so that a screen reader hears what enters it.
  return (
    <Stack aria-live="polite" style={styles.region}>
      {isVisible && (
        <Stack row accessible gap="md" role="alert" style={styles.card}>
          <RowContent icon={icon} iconTone={tone} title={text1} subtitle={text2} />
        </Stack>
      )}
    </Stack>
  );
}

const cards = {
  success: (toast) => <ToastCard {...toast} icon="check" tone="brand" />,
  info: (toast) => <ToastCard {...toast} icon="information-outline" tone="caution" />,
  error: (toast) => <ToastCard {...toast} icon="alert-circle-outline" tone="loss" />,
  locked: (toast) => <ToastCard {...toast} icon="weather-night" tone="night" />,
} satisfies ToastConfig;

interface Message {
  kind?: keyof typeof cards;
  title: string;
  message?: string | undefined;
}

export function showToast({ kind = 'success', title, message = '' }: Message) {
  Toast.show({
    type: kind,
    text1: title,
    text2: message,
    visibilityTime: kind === 'success' && !message ? 2500 : 6000,
  });
}

/** Mounted once, after the navigator. */
export function ToastHost() {
  return <Toast config={cards} swipeable={false} topOffset={useSafeAreaInsets().top + space.sm} />;
}

const useStyles = themedStyles(({ colors }) => ({
  // A toast lies over the header, whose buttons must still work.
  region: { alignSelf: 'stretch', marginHorizontal: space.lg, pointerEvents: 'none' },
  card: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
}));
