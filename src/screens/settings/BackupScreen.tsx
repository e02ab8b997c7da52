import { StyleSheet } from 'react-native';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { BackUpButton } from '@/features/backup/BackUpButton';
import { ExportSection } from '@/features/backup/ExportSection';
import { JournalSizeFigures } from '@/features/backup/JournalSizeFigures';
import { LastBackupCard } from '@/features/backup/LastBackupCard';
import { RestoreRow } from '@/features/backup/RestoreRow';
import { AsideSection } from '@/features/recovery/AsideSection';
import { useJournalSize } from '@/store/queries/journal';
import { space } from '@/theme/tokens';

import type { StackProps } from '../routes';

export function BackupScreen({ navigation }: StackProps<'Backup'>) {
  const journalSize = useJournalSize();
  const showHome = () => navigation.popTo('Tabs', { screen: 'Home' });

  return (
    <Screen title="Backup and export" onBack={navigation.goBack} footer={<BackUpButton />}>
      <LastBackupCard />
      <Section label="On this phone">
        <RowGroup>
          <Stack style={styles.figures}>
            <JournalSizeFigures journalSize={journalSize} />
          </Stack>
          <RestoreRow onRestored={showHome} />
          <Row
            icon="tray-arrow-down"
            title="Import trades"
            subtitle="Adds a broker’s file or a CSV to your journal"
            onPress={() => navigation.navigate('Import')}
          />
        </RowGroup>
      </Section>
      <ExportSection isEmpty={journalSize?.trades === 0} />
      <AsideSection />
      <Text variant="caption" color="inkSoft">
        Files go only to the folder you choose, such as Documents. Backups and exports are not
        encrypted, so anyone who has one can read it.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ figures: { padding: space.lg } });
