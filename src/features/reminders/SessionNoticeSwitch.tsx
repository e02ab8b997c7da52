import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/Switch';
import { Text } from '@/components/Text';
import { useAskPermission } from '@/store/queries/reminders';
import { usePreference } from '@/store/usePreference';

export function SessionNoticeSwitch() {
  const [isOn, setOn] = usePreference('sessionNotice');
  const askPermission = useAskPermission();

  async function change(on: boolean) {
    // Android drops a notification that is posted before the trader has answered.
    if (on) await askPermission();
    setOn(on);
  }

  return (
    <Section label="During your session">
      <RowGroup>
        <SwitchRow
          title="Session notification"
          subtitle="Log a trade in one tap, from any app"
          value={isOn}
          onChange={(on) => void change(on)}
        />
      </RowGroup>
      <Text variant="caption" color="inkSoft">
        It shows the trades you have used and any pause, and warns you ten minutes before the reset
        locks your apps.
      </Text>
    </Section>
  );
}
