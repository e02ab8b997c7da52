import { StyleSheet } from 'react-native';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Stack } from '@/components/Stack';
import { counted } from '@/domain/counted';
import { useProtectedApps } from '@/store/queries/apps';
import { useSession } from '@/store/useOverview';
import { space } from '@/theme/tokens';
import { useCramped, useNarrow } from '@/theme/useCramped';

import { ProtectedAppIcon } from './AppIcon';

/** For while the blocker is running. */
export function AppsCard({ onPress }: { onPress: () => void }) {
  const apps = useProtectedApps().installed;
  const isOpen = useSession(({ today }) => !today.access.covered);
  const [cramped, narrow] = [useCramped(), useNarrow()];
  const pictured = apps.slice(0, cramped ? 1 : narrow ? 2 : 3);

  return (
    <RowGroup>
      <Row
        leading={
          <Stack row gap="xs" style={styles.icons}>
            {pictured.map(({ packageId }) => (
              <ProtectedAppIcon key={packageId} packageId={packageId} />
            ))}
          </Stack>
        }
        title={`${counted(apps.length, 'app')} ${isOpen ? 'unlocked' : 'locked'}`}
        subtitle="Blocker is on"
        onPress={onPress}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ icons: { paddingVertical: space.sm } });
