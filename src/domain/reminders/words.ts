import moment from 'moment-timezone';

import type { LocalTime, Region, Reminder } from '../model';
import { formatTimeOfDay } from '../time/words';
import { nextFiring, type Timing } from './triggers';

export const WEEK = [1, 2, 3, 4, 5, 6, 7];

const NAMED_SETS: Record<string, string> = {
  '1234567': 'Every day',
  '12345': 'Weekdays',
  '67': 'Weekends',
};

export const weekdayName = (weekday: number): string => moment.weekdays(weekday % 7);

export const shortWeekdayName = (weekday: number): string => moment.weekdaysShort(weekday % 7);

export const reminderTitle = ({ label }: Pick<Reminder, 'label'>): string =>
  label || 'Session reminder';

/** What its notification says. */
export const reminderMessage = (reminder: Reminder) => ({
  title: reminderTitle(reminder),
  body: 'Tap to see where your day stands.',
});

export function describeWeekdays(weekdays: number[]): string {
  const [first, second] = weekdays;
  if (first && !second) return `${weekdayName(first)}s`;
  return NAMED_SETS[weekdays.join('')] ?? weekdays.map(shortWeekdayName).join(', ');
}

/** "Weekdays at 08:30", "Sundays at 18:00" or "Mon, Thu at 09:00". */
export const describeTiming = ({ time, weekdays }: Timing, region: Region): string =>
  `${describeWeekdays(weekdays)} at ${formatTimeOfDay(time, region)}`;

/** "today", "tomorrow", "Sunday", or "Thu 14 Jan" when it is a whole week away. */
export function describeNextDay(timing: Timing, localTime: LocalTime): string {
  const { zone } = localTime.region;
  return moment.tz(nextFiring(timing, localTime), zone).calendar(moment.tz(localTime.now, zone), {
    sameDay: '[today]',
    nextDay: '[tomorrow]',
    nextWeek: 'dddd',
    sameElse: 'ddd D MMM',
  });
}
