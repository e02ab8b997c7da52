import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, size, space } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const looks = {
  caution: { text: 'caution', rule: 'track' },
  brand: { text: 'brand', rule: 'track' },
  night: { text: 'onNight', rule: 'nightTrack' },
} as const;

export type HeroTone = keyof typeof looks;

export interface HeroLink {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** The last line of the hero card. */
export function HeroLinks({ tone, links }: { tone: HeroTone; links: HeroLink[] }) {
  const { text, rule } = looks[tone];
  const borderColor = useTheme().colors[rule];

  return (
    <View style={[styles.foot, { borderColor }]}>
      {links.map(({ icon, label, onPress }) => (
        <Touchable key={label} role="button" onPress={onPress} style={styles.link}>
          <Icon name={icon} color={text} size={18} />
          <Text variant="controlStrong" color={text}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
    borderTopWidth: 1,
    marginTop: space.sm,
    // The touch targets take the place of most of the card's own padding.
    marginBottom: -space.lg,
    paddingTop: space.xxs,
  },
  link: {
    minHeight: size.touch,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: -space.sm,
    padding: space.sm,
    borderRadius: radius.md,
  },
});
