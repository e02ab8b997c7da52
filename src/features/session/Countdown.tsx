import { useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ProgressRing } from '@/components/ProgressRing';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useOnScreen } from '@/components/useOnScreen';
import type { Instant } from '@/domain/model';
import { formatCountdown, formatWhen } from '@/domain/time/words';
import { useDevice } from '@/store/appStore';
import { useRegion, useSession } from '@/store/useView';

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

  return (
    <ProgressRing progress={(now - ringFrom) / (endsAt - ringFrom)}>
      {/* Its name holds no seconds, so a screen reader has nothing to repeat. */}
      <Stack accessible role="timer" aria-label={`New day: ${when}`} align="center">
        <Text variant="eyebrow" color="onNightSoft">
          New day in
        </Text>
        <Text
          tabular
          variant="display"
          color="onNight"
          maxFontSizeMultiplier={1.1}
          style={styles.digits}
        >
          {formatCountdown(endsAt - now)}
        </Text>
        <Text variant="caption" color="onNightSoft" maxFontSizeMultiplier={1.2}>
          {when}
        </Text>
      </Stack>
    </ProgressRing>
  );
}

// At the display face's own tight spacing, its tabular zeros touch.
const styles = StyleSheet.create({ digits: { letterSpacing: 0.4 } });
