import { StyleSheet } from 'react-native';

import { tones } from '@/theme/themes';
import { radius, size, space } from '@/theme/tokens';
import { useCramped } from '@/theme/useCramped';
import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { LeadingIcon } from './LeadingIcon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const kinds = {
  caution: { ...tones.caution, usualIcon: 'alert-outline' },
  info: { ...tones.brand, usualIcon: 'information-outline' },
  error: { ...tones.loss, usualIcon: 'alert-circle-outline' },
} as const;

interface Props {
  kind?: keyof typeof kinds;
  icon?: IconName;
  /** A first sentence, in bold. */
  lead?: string | undefined;
  message: string;
  action?: { label: string; onPress: () => void } | undefined;
}

export function Notice({ kind = 'caution', icon, lead, message, action }: Props) {
  const { fill, text, usualIcon } = kinds[kind];
  const showsIcon = !useCramped() || kind === 'error';
  const backgroundColor = useTheme().colors[fill];

  return (
    <Stack
      row
      gap="sm"
      align="flex-start"
      style={[styles.notice, action && styles.withAction, { backgroundColor }]}
    >
      {showsIcon && (
        <LeadingIcon beside="caption" name={icon ?? usualIcon} color={text} size={20} />
      )}
      <Stack fill align="flex-start">
        <Text
          variant="caption"
          color={text}
          role={kind === 'error' ? 'alert' : undefined}
          accessibilityLiveRegion="polite"
        >
          {!!lead && (
            <Text variant="captionStrong" color={text}>
              {`${lead} `}
            </Text>
          )}
          {message}
        </Text>
        {action && (
          <Touchable role="button" onPress={action.onPress} style={styles.action}>
            <Text variant="controlStrong" color={text}>
              {action.label}
            </Text>
            <Icon name="chevron-right" color={text} size={18} />
          </Touchable>
        )}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.lg, paddingVertical: space.md, borderRadius: radius.md },
  withAction: { paddingBottom: 0 },
  action: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.sm,
  },
});
