import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { HelpPoints } from '@/components/HelpPoints';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatTimeAndDay } from '@/domain/time/words';
import { WAYS_TO_A_POSITION } from '@/features/blocker/help';
import type { StackProps } from '@/screens/routes';
import { useLocalTime } from '@/store/useClock';
import { useSession } from '@/store/useOverview';

export function OpenPositionScreen({ navigation }: StackProps<'OpenPosition'>) {
  const { day } = useSession(({ today }) => today);
  const end = formatTimeAndDay(day.endsAt, useLocalTime());
  const situation = {
    pre_checklist: 'Your apps open as soon as your checklist is done.',
    open: `Your session is open until ${end}, or until you reach a limit.`,
    closed: `Your session is closed until ${end}.`,
  }[day.state];

  return (
    <Screen
      title="Position still open?"
      onBack={navigation.goBack}
      footer={
        day.state === 'pre_checklist' && (
          <Button
            icon="format-list-checks"
            label="Go to the checklist"
            onPress={() => navigation.navigate('Checklist')}
          />
        )
      }
    >
      <Stack gap="xs">
        <Text variant="bodyStrong">{situation}</Text>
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
          message="You can switch Dawnlatch off in your phone’s accessibility settings. While your session is closed, that ends your streak. Close the position, then switch it back on."
        />
      </Section>
      <Section label="Afterwards">
        <Text color="inkSoft">
          Log the trade from Home. One logged after the close goes in your journal, and does not
          spoil a clean day.
        </Text>
      </Section>
    </Screen>
  );
}
