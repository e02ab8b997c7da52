import { Notice } from '@/components/Notice';
import { ScrolledTo } from '@/components/ScrolledTo';
import { formatLongDate, formatTimeAndDay } from '@/domain/time/words';
import { useLocalTime } from '@/store/useClock';

import type { TradeForm } from './useTradeForm';

/** For a form that was open over the reset: says which day its trade goes on, and offers the other. */
export function NewDayNotice({ form }: { form: TradeForm }) {
  const localTime = useLocalTime();
  const { openSince, isMovedBack, date, change, beginAgainNow } = form;
  if (openSince === null) return null;

  const words = isMovedBack
    ? {
        message: `You began this trade on ${formatLongDate(date)}, so it goes there.`,
        action: { label: 'Put it on today', onPress: beginAgainNow },
      }
    : {
        message: 'This trade goes on it.',
        action: {
          label: `Put it at ${formatTimeAndDay(openSince, localTime)}`,
          onPress: () => change((typed) => ({ ...typed, at: openSince })),
        },
      };

  return (
    <ScrolledTo cue>
      <Notice icon="weather-sunset-up" lead="A new day has begun." {...words} />
    </ScrolledTo>
  );
}
