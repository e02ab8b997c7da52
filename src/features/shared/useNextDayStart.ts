import { formatDayStart } from '@/domain/time/words';
import { useLocalTime } from '@/store/useClock';
import { useSession } from '@/store/useOverview';

/** When changes that wait take effect: "tomorrow", or "17:00 today". */
export function useNextDayStart(): string {
  const endsAt = useSession(({ today }) => today.day.endsAt);
  return formatDayStart(endsAt, useLocalTime());
}
