import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Dialog } from '@/components/Dialog';
import { Row } from '@/components/Row';
import { RowGroup, RowGroupSlice } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScreenList } from '@/components/ScreenList';
import { Section, SectionLabel } from '@/components/Section';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import licences from '@/features/settings/licences.json';
import { space } from '@/theme/tokens';

import type { StackProps } from '../routes';

// Written by `npm run licences`.
const { artwork, libraries, texts } = licences;

type Work = (typeof libraries)[number];

export function LicencesScreen({ navigation }: StackProps<'Licences'>) {
  const [opened, setOpened] = useState<Work | null>(null);
  const rowFor = (work: Work) => (
    <Row title={work.name} subtitle={work.licence} onPress={() => setOpened(work)} />
  );

  return (
    <Screen title="Licences" onBack={navigation.goBack} scroll={false}>
      <ScreenList
        data={libraries}
        keyExtractor={({ name }) => name}
        ListHeaderComponent={
          <Stack gap="lg" style={styles.header}>
            <Section label="Fonts and icons">
              <RowGroup>
                {artwork.map((work) => (
                  <Fragment key={work.name}>{rowFor(work)}</Fragment>
                ))}
              </RowGroup>
            </Section>
            <SectionLabel label="Libraries" />
          </Stack>
        }
        renderItem={({ item, index }) => (
          <RowGroupSlice first={index === 0} last={index === libraries.length - 1}>
            {rowFor(item)}
          </RowGroupSlice>
        )}
      />
      {opened && (
        <Dialog visible title={opened.name} dismissLabel="Close" onDismiss={() => setOpened(null)}>
          {!!opened.credit && <Text variant="captionMedium">{opened.credit}</Text>}
          <Text variant="caption" color="inkSoft">
            {texts[opened.text]}
          </Text>
        </Dialog>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: space.sm } });
