import type { TradingWindow } from '@/domain/forms/windowForm';
import { describeWindow } from '@/domain/lock/timeRuleTable';
import type { LocalTime } from '@/domain/model';
import { addDays } from '@/domain/time/dates';
import { instantOn, localDateAt } from '@/domain/time/reset';
import { formatTime } from '@/domain/time/words';

function onThePhone([start, end]: TradingWindow, zone: string, { now, region }: LocalTime) {
  const date = localDateAt(now, zone);
  const startsAt = instantOn(date, start, zone);
  const endsAt = instantOn(start < end ? date : addDays(date, 1), end, zone);
  return `${formatTime(startsAt, region)} to ${formatTime(endsAt, region)}`;
}

/** What its two times do not show: today's times on this phone, and a run past midnight. */
export function windowNote(window: TradingWindow, zone: string | null, localTime: LocalTime) {
  const [start, end] = window;
  const own = describeWindow(window, localTime.region);
  const local = zone ? onThePhone(window, zone, localTime) : own;
  const notes = [
    local !== own && `${local} on this phone`,
    end < start && end !== '00:00' && 'Runs past midnight',
  ];
  return notes.filter(Boolean).join('\n');
}
