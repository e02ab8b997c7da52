import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, size, space } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const looks = {
  brand: { text: 'brand', rule: 'track' },
  night: { text: 'onNight', rule: 'nightTrack' },
} as const;

interface Props {
  tone: keyof typeof looks;
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** The last line of the hero card. */
export function HeroLink({ tone, icon, label, onPress }: Props) {
  const { text, rule } = looks[tone];
  const borderColor = useTheme().colors[rule];

  return (
    <View style={[styles.foot, { borderColor }]}>
      <Touchable role="button" onPress={onPress} style={styles.link}>
        <Icon name={icon} color={text} size={18} />
        <Stack fill>
          <Text variant="controlStrong" color={text}>
            {label}
          </Text>
        </Stack>
        <Icon name="chevron-right" color={text} size={20} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target takes the place of most of the card's own padding.
  foot: { borderTopWidth: 1, marginTop: space.sm, marginBottom: -space.lg, paddingTop: space.xxs },
  link: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: -space.sm,
    padding: space.sm,
    borderRadius: radius.md,
  },
});
