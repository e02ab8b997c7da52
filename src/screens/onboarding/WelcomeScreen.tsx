import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Wordmark } from '@/components/Logo';
import { QuietLine } from '@/components/QuietLine';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { FIRST_DRAFT } from '@/domain/forms/setUpDraft';
import { RestoreButton } from '@/features/backup/RestoreButton';
import { LockCycleCard } from '@/features/onboarding/LockCycleCard';
import type { StackProps } from '@/screens/routes';
import { readDraft } from '@/services/setUpDraft';
import { useAppStore } from '@/store/appStore';
import { useNarrow } from '@/theme/useCramped';

export function WelcomeScreen({ navigation }: StackProps<'Welcome'>) {
  const { runner } = useAppStore();
  const narrow = useNarrow();

  // A set-up that was cut short carries on where it was.
  useEffect(() => {
    void readDraft(runner).then((draft) => draft && navigation.navigate('SetUp', { draft }));
  }, [runner, navigation]);

  async function start() {
    navigation.navigate('SetUp', { draft: (await readDraft(runner)) ?? FIRST_DRAFT });
  }

  return (
    <Screen
      leading={<Wordmark />}
      footer={
        <Stack gap="xs">
          <Button label="Set my rules" onPress={() => void start()} />
          <RestoreButton />
        </Stack>
      }
    >
      <Stack gap="xl" justify="center" style={styles.pitch}>
        <Stack gap="md">
          <Text header variant={narrow ? 'title' : 'display'}>
            {'Trade your plan.\nThen stop.'}
          </Text>
          <Text variant="lead" color="inkSoft">
            Set your limits while you are calm. Dawnlatch holds you to them when you are not.
          </Text>
        </Stack>
        <Stack gap="lg">
          <LockCycleCard />
          <QuietLine
            icon="information-outline"
            color="inkSoft"
            text="Dawnlatch sees only the trades that you log or import, and locks only this phone. Opening a locked app ends your streak of clean days."
          />
          <QuietLine
            icon="shield-check-outline"
            color="inkSoft"
            text="No account. Everything stays on this phone."
          />
        </Stack>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({ pitch: { flexGrow: 1 } });
