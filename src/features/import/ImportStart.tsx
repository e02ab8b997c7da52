import { Button } from '@/components/Button';
import { HeroCard } from '@/components/HeroCard';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { KNOWN_FORMATS, OTHER_TABLE } from '@/domain/import/formats/known';

import { LatestImport } from './LatestImport';

interface Props {
  onChoose: () => void;
  onLocked: () => void;
  onBack: () => void;
}

export function ImportStart({ onChoose, onLocked, onBack }: Props) {
  return (
    <Screen
      title="Import trades"
      onBack={onBack}
      footer={<Button icon="folder-open-outline" label="Choose a file" onPress={onChoose} />}
    >
      <HeroCard tone="brand" icon="tray-arrow-down" eyebrow="From your broker">
        <Text variant="heading">Skip the typing</Text>
        <Text color="inkSoft">
          Save a report of your closed trades to this phone. You see a preview first, and trades
          that you logged are not doubled.
        </Text>
      </HeroCard>
      <LatestImport onLocked={onLocked} />
      <Section label="Which file to save">
        <RowGroup>
          {[...KNOWN_FORMATS, OTHER_TABLE].map(({ id, name, help }) => (
            <Row key={id} title={name} subtitle={help} />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
