import { StyleSheet } from 'react-native';

import type { IconName } from '@/components/Icon';
import { QuietLine } from '@/components/QuietLine';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { counted } from '@/domain/counted';
import { lockWordsOf } from '@/domain/lock/accessWords';
import type { Today } from '@/domain/lock/today';
import { useRegion, useSession } from '@/store/useOverview';
import { useCramped } from '@/theme/useCramped';

import { Countdown } from './Countdown';

interface Remark {
  icon: IconName;
  text: string;
}

const PRAISE: Remark = {
  icon: 'check-circle-outline',
  text: 'Still a clean day. Your rules worked.',
};

function whyNotClean({ verdict, blockedAttempts }: Today): string {
  if (verdict !== 'broken')
    return 'The blocker was not on throughout, so today adds nothing to your streak.';
  const cause = blockedAttempts > 0 ? 'A locked app was opened' : 'The blocker was switched off';
  return `${cause}. Your next clean day starts a new streak.`;
}

function remarksOn(today: Today, missedLog: boolean): Remark[] {
  const remarks: Remark[] = [];
  const late = today.trades.filter((trade) => trade.afterClose).length;
  if (today.verdict !== 'clean')
    remarks.push({ icon: 'information-outline', text: whyNotClean(today) });
  if (late > 0)
    remarks.push({
      icon: 'clock-outline',
      text: `${counted(late, 'trade')} logged after the close.`,
    });
  // No praise while the blocker's log is unread: it may show that a locked app was opened.
  return remarks.length > 0 || missedLog ? remarks : [PRAISE];
}

export function ClosedSummary() {
  const today = useSession((session) => session.today);
  const missedLog = useSession(({ ledger }) => ledger.checkpoint.missedLog);
  const region = useRegion();
  const cramped = useCramped();

  return (
    <Stack gap="md">
      <Stack gap="xxs">
        <Text header variant={cramped ? 'heading' : 'title'} color="onNight">
          Done for today
        </Text>
        <Text color="onNightSoft">{lockWordsOf(today.access, region)?.reason}</Text>
      </Stack>
      <Countdown />
      <Stack gap="sm" style={!cramped && styles.remarks}>
        {remarksOn(today, missedLog).map((remark) => (
          <QuietLine key={remark.icon} {...remark} color="onNightSoft" />
        ))}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ remarks: { alignSelf: 'center', maxWidth: '100%' } });
