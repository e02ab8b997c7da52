import { StyleSheet } from 'react-native';

import { QuietLine } from '@/components/QuietLine';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { lockWordsOf } from '@/domain/lock/accessWords';
import { useRegion, useSession } from '@/store/useOverview';
import { useCramped } from '@/theme/useCramped';

import { Countdown } from './Countdown';
import { awaitedEvent, headlineOf, remarksOnLock } from './lockSummaryWords';

/** Why the apps are locked and for how long: in a pause, on a day off, or once closed. */
export function LockSummary() {
  const today = useSession((session) => session.today);
  const missedLog = useSession(({ ledger }) => ledger.checkpoint.missedLog);
  const region = useRegion();
  const cramped = useCramped();

  return (
    <Stack gap="md">
      <Stack gap="xxs">
        <Text header variant={cramped ? 'heading' : 'title'} color="onNight">
          {headlineOf(today.access)}
        </Text>
        <Text color="onNightSoft">{lockWordsOf(today.access, region)?.reason}</Text>
      </Stack>
      <Countdown event={awaitedEvent(today)} since={today.access.since} until={today.reopensAt} />
      <Stack gap="sm" style={!cramped && styles.remarks}>
        {remarksOnLock(today, missedLog).map((remark) => (
          <QuietLine key={remark.icon} {...remark} color="onNightSoft" />
        ))}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ remarks: { alignSelf: 'center', maxWidth: '100%' } });
