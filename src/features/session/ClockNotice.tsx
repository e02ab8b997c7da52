import { Notice } from '@/components/Notice';
import { formatTime } from '@/domain/time/words';
import { useLocalTime } from '@/store/useClock';

/** For while the app ignores a move of the phone's clock. */
export function ClockNotice() {
  const { now, region } = useLocalTime();

  return (
    <Notice
      icon="clock-alert-outline"
      lead="Your phone’s clock was moved."
      message={`Today goes on as if it had not been, so in Dawnlatch it is ${formatTime(now, region)}.`}
    />
  );
}
