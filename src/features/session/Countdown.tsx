import { ProgressRing } from '@/components/ProgressRing';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatCountdown, formatWhen } from '@/domain/time/words';
import { useLocalTime, useNow } from '@/store/useClock';
import { useSession } from '@/store/useOverview';
import { useCramped } from '@/theme/useCramped';

export function Countdown() {
  const endsAt = useSession(({ today }) => today.access.until);
  const ringFrom = useSession(({ today }) => today.access.since);
  const now = useNow('bySecond');
  const localTime = useLocalTime();
  const cramped = useCramped();
  const when = formatWhen(endsAt, localTime);

  // The label leaves the seconds out, or a screen reader would speak at every tick.
  const timer = (
    <Stack
      accessible
      role="timer"
      aria-label={`New day: ${when}`}
      align={cramped ? 'flex-start' : 'center'}
    >
      <Text variant="eyebrow" color="onNightSoft">
        New day in
      </Text>
      <Text tabular variant="display" color="onNight" maxFontSizeMultiplier={1.1}>
        {formatCountdown(endsAt - now)}
      </Text>
      <Text variant="caption" color="onNightSoft" maxFontSizeMultiplier={cramped ? undefined : 1.2}>
        {when}
      </Text>
    </Stack>
  );

  if (cramped) return timer;
  return <ProgressRing progress={(now - ringFrom) / (endsAt - ringFrom)}>{timer}</ProgressRing>;
}
