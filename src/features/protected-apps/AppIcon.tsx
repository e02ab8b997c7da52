import { Image } from 'expo-image';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { useInstalledApps } from '@/store/queries/apps';
import { themedStyles } from '@/theme/themedStyles';
import { radius } from '@/theme/tokens';

export function AppIcon({ uri }: { uri: string | null }) {
  const styles = useStyles();

  return uri ? (
    <Image
      aria-hidden
      accessibilityIgnoresInvertColors
      source={{ uri }}
      recyclingKey={uri}
      style={styles.tile}
    />
  ) : (
    <View style={[styles.tile, styles.blank]}>
      <Icon name="apps" />
    </View>
  );
}

/** For an app on the saved list, which holds no icons. */
export function ProtectedAppIcon({ packageId }: { packageId: string }) {
  const installed = useInstalledApps().data?.find((app) => app.packageId === packageId);
  return <AppIcon uri={installed?.iconUri ?? null} />;
}

const useStyles = themedStyles(({ colors }) => ({
  tile: { width: 38, height: 38, borderRadius: radius.sm },
  blank: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.line },
}));
