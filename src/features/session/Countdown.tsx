import { ProgressRing } from '@/components/ProgressRing';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { counted } from '@/domain/counted';
import type { Instant } from '@/domain/model';
import { DAY } from '@/domain/time/units';
import { formatCountdown, formatWhen } from '@/domain/time/words';
import { useLocalTime, useNow } from '@/store/useClock';
import { useCramped } from '@/theme/useCramped';

/** A longer wait is hard to read in hours. */
const LONGEST_IN_HOURS = 2 * DAY;

interface Props {
  /** What happens at the end: "New day". */
  event: string;
  since: Instant;
  until: Instant;
}

export function Countdown({ event, since, until }: Props) {
  const now = useNow('bySecond');
  const localTime = useLocalTime();
  const cramped = useCramped();
  const when = formatWhen(until, localTime);
  const left = until - now;
  const days = left > LONGEST_IN_HOURS ? Math.floor(left / DAY) : 0;
  const withinRing = cramped ? undefined : 1.1;

  // The label leaves the seconds out, or a screen reader would speak at every tick.
  const timer = (
    <Stack
      accessible
      role="timer"
      aria-label={`${event}: ${when}`}
      align={cramped ? 'flex-start' : 'center'}
    >
      <Text variant="eyebrow" color="onNightSoft" maxFontSizeMultiplier={withinRing}>
        {`${event} in`}
      </Text>
      {days > 0 && (
        <Text variant="heading" color="onNight" maxFontSizeMultiplier={1.1}>
          {counted(days, 'day')}
        </Text>
      )}
      <Text tabular variant="display" color="onNight" maxFontSizeMultiplier={1.1}>
        {formatCountdown(left - days * DAY)}
      </Text>
      <Text variant="caption" color="onNightSoft" maxFontSizeMultiplier={withinRing}>
        {when}
      </Text>
    </Stack>
  );

  if (cramped) return timer;
  return <ProgressRing progress={(now - since) / (until - since)}>{timer}</ProgressRing>;
}
