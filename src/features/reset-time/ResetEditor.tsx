import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { HeroCard } from '@/components/HeroCard';
import { RadioGroup, RadioRow } from '@/components/RadioRow';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TimePicker } from '@/components/TimePicker';
import { useSystemBack } from '@/components/useSystemBack';
import { nextReset } from '@/domain/lock/resetOutlook';
import type { ResetSetting } from '@/domain/model';
import { RESET_PRESETS, sameReset } from '@/domain/time/resetPresets';
import { formatTime, formatTimeOfDay } from '@/domain/time/words';
import { zoneCity } from '@/domain/time/zoneNames';
import { useLocalTime } from '@/store/useClock';
import { space } from '@/theme/tokens';
import { useNarrow } from '@/theme/useCramped';

import { describeReset } from './describeReset';
import { ZonePicker } from './ZonePicker';

interface Props {
  value: ResetSetting;
  onChange: (setting: ResetSetting) => void;
  onBack: () => void;
  /** When today will end, in a sentence. */
  summary: string;
  footer: ReactNode;
}

/** A whole screen, for onboarding and Settings alike. */
export function ResetEditor({ value, onChange, onBack, summary, footer }: Props) {
  const localTime = useLocalTime();
  const { region } = localTime;
  // On a narrow screen each preset's time goes beneath its name.
  const timeSlot = useNarrow() ? 'subtitle' : 'value';
  const [picking, setPicking] = useState<'time' | 'zone' | null>(null);
  const closePicker = () => setPicking(null);
  useSystemBack(picking ? closePicker : onBack);

  function pick(change: Partial<ResetSetting>) {
    onChange({ ...value, ...change });
    closePicker();
  }

  if (picking === 'zone') {
    return (
      <ZonePicker
        value={value.resetZone}
        onChoose={(resetZone) => pick({ resetZone })}
        onBack={closePicker}
      />
    );
  }

  return (
    <Screen title="Reset time" onBack={onBack} footer={footer}>
      <HeroCard tone="brand" icon="weather-sunset-up" eyebrow="Each day starts at">
        <Stack gap="xs" aria-live="polite">
          <Stack row wrap align="baseline" style={styles.time}>
            <Text variant="display">{formatTime(nextReset(value, localTime), region)}</Text>
            <Text color="inkSoft">local time</Text>
          </Stack>
          <Text>{summary}</Text>
        </Stack>
      </HeroCard>
      <RowGroup>
        <Row
          title="Time"
          value={formatTimeOfDay(value.resetTime, region)}
          onPress={() => setPicking('time')}
        />
        <Row
          title="Time zone"
          value={value.resetZone === null ? 'Local time' : zoneCity(value.resetZone)}
          onPress={() => setPicking('zone')}
        />
      </RowGroup>
      <Section label="Match your market">
        <RadioGroup label="Match your market">
          {RESET_PRESETS.map(({ name, setting }) => (
            <RadioRow
              key={name}
              title={name}
              {...{ [timeSlot]: describeReset(setting, region) }}
              selected={sameReset(setting, value)}
              onSelect={() => onChange(setting)}
            />
          ))}
        </RadioGroup>
      </Section>
      <TimePicker
        visible={picking === 'time'}
        title="Day reset time"
        value={value.resetTime}
        uses24Hour={region.uses24Hour}
        onConfirm={(resetTime) => pick({ resetTime })}
        onDismiss={closePicker}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ time: { columnGap: space.sm } });
