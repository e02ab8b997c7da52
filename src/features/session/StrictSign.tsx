import { QuietLine } from '@/components/QuietLine';
import { Stack } from '@/components/Stack';
import { timeOf } from '@/domain/lock/steadyTime';
import { formatTimeAndDay } from '@/domain/time/words';
import { useLocalTime } from '@/store/useClock';
import { useSession } from '@/store/useOverview';

export function StrictSign() {
  const { profile, checkpoint } = useSession(({ ledger }) => ledger);
  const localTime = useLocalTime();
  if (!profile.strict) return null;

  const until =
    profile.strictEndsAt === null
      ? ''
      : ` until ${formatTimeAndDay(timeOf(checkpoint, profile.strictEndsAt), localTime)}`;
  return (
    <Stack align="center">
      <QuietLine icon="shield-lock-outline" color="inkSoft" text={`Strict mode is on${until}`} />
    </Stack>
  );
}
