import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { RowGroup } from '@/components/RowGroup';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { space } from '@/theme/tokens';

// The short form of docs/privacy.md. Change the two together.
const POINTS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'cloud-off-outline',
    title: 'Nothing is sent anywhere',
    text: 'Dawnlatch has no account, advertising or analytics, and no permission to use the internet.',
  },
  {
    icon: 'cellphone-lock',
    title: 'Your records stay on this phone',
    text: 'Your trades, screenshots and rules, and when you opened a protected app, are kept where other apps cannot read them. Android’s cloud backup leaves them out.',
  },
  {
    icon: 'eye-off-outline',
    title: 'The blocker reads no text',
    text: 'It sees which apps are on screen so that it can cover a locked one. It never reads passwords, balances or orders, and never taps or types for you.',
  },
  {
    icon: 'folder-lock-outline',
    title: 'Files go only where you put them',
    text: 'A backup or export is made only when you ask. It is not encrypted, so keep it somewhere private.',
  },
];

export function PrivacyStatement() {
  return (
    <RowGroup>
      {POINTS.map(({ icon, title, text }) => (
        <Stack key={title} accessible gap="xs" style={styles.point}>
          <Stack row gap="sm">
            <Icon name={icon} color="brand" size={20} />
            <Text variant="bodyMedium">{title}</Text>
          </Stack>
          <Text variant="caption" color="inkSoft">
            {text}
          </Text>
        </Stack>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  point: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
