import { useColorScheme } from 'react-native';

import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { AppearanceCard } from '@/features/settings/AppearanceCard';

import type { StackProps } from '../routes';

export function AppearanceScreen({ navigation }: StackProps<'Appearance'>) {
  const phoneScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <Screen title="Appearance" onBack={navigation.goBack}>
      <Text color="inkSoft">Keep Dawnlatch light or dark, or let it change with your phone.</Text>
      <Stack gap="md" role="radiogroup" aria-label="Appearance">
        <AppearanceCard value="system" subtitle={`Your phone is ${phoneScheme} now`} />
        <Stack row gap="md">
          <Stack fill>
            <AppearanceCard value="light" />
          </Stack>
          <Stack fill>
            <AppearanceCard value="dark" />
          </Stack>
        </Stack>
      </Stack>
    </Screen>
  );
}
