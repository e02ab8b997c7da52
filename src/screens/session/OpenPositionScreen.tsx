import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { HelpPoints } from '@/components/HelpPoints';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { WAYS_TO_A_POSITION } from '@/features/blocker/help';
import { AFTERWARDS, costOfSwitchingOff, describeAccess } from '@/features/blocker/positionWords';
import { useLockAfterChecklist } from '@/features/checklist/useLockAfterChecklist';
import type { StackProps } from '@/screens/routes';
import { useLocalTime } from '@/store/useClock';
import { useSession } from '@/store/useOverview';

export function OpenPositionScreen({ navigation }: StackProps<'OpenPosition'>) {
  const today = useSession((session) => session.today);
  const isStrict = useSession(({ ledger }) => ledger.profile.strict);
  const localTime = useLocalTime();
  const ahead = useLockAfterChecklist();
  const { kind, refuses } = today.access;
  const checklistHelps = !refuses.checklist && (!ahead || ahead.lock.access.endsToday);

  return (
    <Screen
      title="Position still open?"
      onBack={navigation.goBack}
      footer={
        checklistHelps && (
          <Button
            icon="format-list-checks"
            label="Go to the checklist"
            onPress={() => navigation.navigate('Checklist')}
          />
        )
      }
    >
      <Stack gap="xs">
        <Text variant="bodyStrong">
          {ahead ? `${ahead.why} ${ahead.until}` : describeAccess(today, localTime)}
        </Text>
        <Text color="inkSoft">
          A lock never touches your account. Positions stay open, and orders held by your broker
          keep working.
        </Text>
      </Stack>
      <Section label="Reach it another way">
        <Card>
          <HelpPoints points={WAYS_TO_A_POSITION} />
        </Card>
      </Section>
      <Section label="If nothing else works">
        <Notice
          lead="Your money comes before your streak."
          message={`You can switch Dawnlatch off in your phone’s accessibility settings. ${costOfSwitchingOff(kind, isStrict)} Close the position, then switch it back on.`}
        />
      </Section>
      <Section label="Afterwards">
        <Text color="inkSoft">{AFTERWARDS[kind]}</Text>
      </Section>
    </Screen>
  );
}
