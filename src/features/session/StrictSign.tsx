import { Stack } from '@/components/Stack';
import { wallTimeOf } from '@/domain/lock/steadyTime';
import { formatTimeAndDay } from '@/domain/time/words';
import { useOccasion, useSession } from '@/store/useView';

import { QuietLine } from './QuietLine';

export function StrictSign() {
  const { profile, watch } = useSession(({ ledger }) => ledger);
  const occasion = useOccasion();
  if (!profile.strict) return null;

  const until =
    profile.strictEndsAt === null
      ? ''
      : ` until ${formatTimeAndDay(wallTimeOf(watch, profile.strictEndsAt), occasion)}`;
  return (
    <Stack align="center">
      <QuietLine icon="shield-lock-outline" color="inkSoft" text={`Strict mode is on${until}`} />
    </Stack>
  );
}
