import { Logo } from '@/components/Logo';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { APP_VERSION } from '@/features/settings/appVersion';
import { PrivacyStatement } from '@/features/settings/PrivacyStatement';

import type { StackProps } from '../routes';

export function AboutScreen({ navigation }: StackProps<'About'>) {
  return (
    <Screen title="About" onBack={navigation.goBack}>
      <Stack align="center" gap="xxs">
        <Logo size={64} />
        <Text variant="title">Dawnlatch</Text>
        <Text variant="caption" color="inkSoft">
          {APP_VERSION}
        </Text>
      </Stack>
      <Section label="Privacy">
        <PrivacyStatement />
      </Section>
      <RowGroup>
        <Row
          icon="script-text-outline"
          title="Licences"
          subtitle="Fonts, icons and libraries"
          onPress={() => navigation.navigate('Licences')}
        />
      </RowGroup>
    </Screen>
  );
}
