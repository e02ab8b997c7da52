import { useEffect, useMemo, useState } from 'react';

import { ProgressRing } from '@/components/ProgressRing';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useOnScreen } from '@/components/useOnScreen';
import type { Instant } from '@/domain/model';
import { formatCountdown, formatWhen } from '@/domain/time/words';
import { useDevice } from '@/store/appStore';
import { useRegion, useSession } from '@/store/useOverview';
import { useCramped } from '@/theme/useCramped';

const SECOND = 1000;
const MINUTE = 60 * SECOND;

/** The time, renewed on each whole second before `target` for as long as anyone can see it. */
function useTickingNow(target: Instant): Instant {
  const { clock } = useDevice();
  const isOnScreen = useOnScreen();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    if (!isOnScreen) return;
    let timer: ReturnType<typeof setTimeout>;
    function tick() {
      const at = clock.now();
      setNow(at);
      timer = setTimeout(tick, Math.max(0, target - at) % SECOND || SECOND);
    }
    tick();
    return () => clearTimeout(timer);
  }, [clock, isOnScreen, target]);

  return now;
}

export function Countdown() {
  const endsAt = useSession(({ today }) => today.endsAt);
  const ringFrom = useSession(({ today }) => today.ringFrom);
  const region = useRegion();
  const now = useTickingNow(endsAt);
  const minute = now - (now % MINUTE);
  const when = useMemo(() => formatWhen(endsAt, { now: minute, region }), [endsAt, minute, region]);
  const cramped = useCramped();

  // Its name holds no seconds, so a screen reader has nothing to repeat.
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
