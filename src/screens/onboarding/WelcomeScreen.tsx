import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Wordmark } from '@/components/Mark';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { RestoreButton } from '@/features/backup/RestoreButton';
import { LockCycleCard } from '@/features/onboarding/LockCycleCard';
import type { StackProps } from '@/screens/routes';
import { readDraft } from '@/services/setUpDraft';
import { useAppStore } from '@/store/appStore';

export function WelcomeScreen({ navigation }: StackProps<'Welcome'>) {
  const { runner } = useAppStore();

  // A set-up that was cut short carries on where it was.
  useEffect(() => {
    void readDraft(runner).then((draft) => draft && navigation.navigate('SetUp'));
  }, [runner, navigation]);

  return (
    <Screen
      leading={<Wordmark />}
      footer={
        <>
          <Stack row gap="xs" justify="center">
            <Icon name="shield-check-outline" size={18} />
            <Text variant="caption" color="inkSoft">
              No account. Everything stays on this phone.
            </Text>
          </Stack>
          <Button label="Set my rules" onPress={() => navigation.navigate('SetUp')} />
          <RestoreButton />
        </>
      }
    >
      <Stack gap="xl" justify="center" style={styles.pitch}>
        <Stack gap="md">
          <Text header variant="display">
            {'Trade your plan.\nThen stop.'}
          </Text>
          <Text variant="lead" color="inkSoft">
            Set your limits while you are calm. Dawnlatch holds you to them when you are not.
          </Text>
        </Stack>
        <Stack gap="lg">
          <LockCycleCard />
          <Text variant="caption" color="inkSoft">
            Dawnlatch sees only the trades that you log, and locks only this phone. Opening a locked
            app ends your streak of clean days.
          </Text>
        </Stack>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({ pitch: { flexGrow: 1 } });
