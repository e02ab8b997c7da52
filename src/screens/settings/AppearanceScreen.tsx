import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { AppearanceCard } from '@/features/settings/AppearanceCard';

import type { StackProps } from '../routes';

export function AppearanceScreen({ navigation }: StackProps<'Appearance'>) {
  return (
    <Screen title="Appearance" onBack={navigation.goBack}>
      <Text color="inkSoft">Keep Dawnlatch light or dark, or let it change with your phone.</Text>
      <Stack gap="md" role="radiogroup" aria-label="Appearance">
        <AppearanceCard value="system" subtitle="Changes with your phone" />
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
