import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { HelpPoints } from '@/components/HelpPoints';
import { HeroCard } from '@/components/HeroCard';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { BlockerWarning } from '@/features/blocker/BlockerWarning';
import { KEEPING_IT_ON, LIMITS_OF_THE_LOCK } from '@/features/blocker/help';
import { showDirections } from '@/features/blocker/showDirections';
import { WatchedApps } from '@/features/blocker/WatchedApps';
import type { StackProps } from '@/screens/routes';
import { useDevice } from '@/store/appStore';
import { useOverview } from '@/store/useOverview';

export function BlockerScreen({ navigation }: StackProps<'Blocker'>) {
  const { blocker } = useDevice();
  const isRunning = useOverview((overview) => overview.health === 'running');
  const openAppInfo = () =>
    void blocker
      .openAppInfo()
      .catch(showDirections('In your phone’s Settings, go to Apps, then Dawnlatch.'));

  return (
    <Screen title="Blocker" onBack={navigation.goBack}>
      <BlockerWarning />
      {isRunning && (
        <HeroCard tone="brand" icon="shield-check-outline" eyebrow="Accessibility service">
          <Text header variant="title">
            The blocker is running
          </Text>
          <Text>
            It covers your protected apps while they are locked, even with Dawnlatch closed.
          </Text>
        </HeroCard>
      )}
      <RowGroup>
        <Row
          icon="lifebuoy"
          iconTone="caution"
          title="Position still open?"
          subtitle="How to reach it while locked"
          onPress={() => navigation.navigate('OpenPosition')}
        />
      </RowGroup>
      <WatchedApps onChooseApps={() => navigation.navigate('ProtectedApps')} />
      <Section label="Keeping it running">
        <Card>
          <HelpPoints points={KEEPING_IT_ON} />
          <Button variant="outline" label="Open App info" onPress={openAppInfo} />
        </Card>
        <RowGroup>
          <Row
            icon="stethoscope"
            title="Diagnostics"
            subtitle="A short report to read or share"
            onPress={() => navigation.navigate('Diagnostics')}
          />
        </RowGroup>
      </Section>
      <Section label="What the lock cannot stop">
        <Card>
          <HelpPoints points={LIMITS_OF_THE_LOCK} />
        </Card>
      </Section>
    </Screen>
  );
}
