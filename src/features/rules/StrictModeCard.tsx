import { StyleSheet } from 'react-native';

import type { IconName } from '@/components/Icon';
import { LeadingIcon } from '@/components/LeadingIcon';
import { RowGroup } from '@/components/RowGroup';
import { Stack } from '@/components/Stack';
import { SwitchRow } from '@/components/Switch';
import { Text } from '@/components/Text';
import type { Instant } from '@/domain/model';
import { formatTimeAndDay } from '@/domain/time/words';
import { useLocalTime } from '@/store/useClock';
import { space } from '@/theme/tokens';

const EFFECTS: { icon: IconName; text: string }[] = [
  { icon: 'clock-outline', text: 'Changing the clock does not end a lock.' },
  { icon: 'cellphone-lock', text: 'Removing an app takes 24 hours.' },
  { icon: 'pencil-outline', text: 'Edited or deleted trades still count today.' },
  { icon: 'trash-can-outline', text: 'You cannot delete all data.' },
];

interface Props {
  value: boolean;
  onChange: (on: boolean) => void;
  /** Set while it is switched off but still holds. */
  endsAt?: Instant | null;
}

export function StrictModeCard({ value, onChange, endsAt = null }: Props) {
  const localTime = useLocalTime();

  return (
    <RowGroup>
      <SwitchRow
        icon="shield-lock-outline"
        iconTone={endsAt === null ? 'brand' : 'caution'}
        title="Strict mode"
        subtitle={
          endsAt === null
            ? 'Starts at once, and takes 24 hours to turn off'
            : `Stays on until ${formatTimeAndDay(endsAt, localTime)}`
        }
        value={value}
        onChange={onChange}
      />
      <Stack gap="sm" style={styles.effects}>
        {EFFECTS.map(({ icon, text }) => (
          <Stack key={icon} row gap="sm" align="flex-start">
            <LeadingIcon
              beside="caption"
              name={icon}
              size={18}
              color={value || endsAt !== null ? 'brand' : 'inkSoft'}
            />
            <Text variant="caption" color="inkSoft">
              {text}
            </Text>
          </Stack>
        ))}
      </Stack>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ effects: { padding: space.lg, paddingTop: space.md } });
