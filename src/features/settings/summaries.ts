import { counted } from '@/domain/counted';
import { withWholeCounts } from '@/domain/lineBreaks';
import { type Calendar, limitsInForce } from '@/domain/lock/ledger';
import { limitsOn } from '@/domain/lock/limits';
import { TIME_RULE_KEYS } from '@/domain/lock/timeRuleTable';
import type { Region, Reminder } from '@/domain/model';
import { describeTiming } from '@/domain/reminders/words';

/** "3 trades, first loss, 3 checklist rules" */
export function summariseRules(calendar: Calendar, nextDayStart: string): string {
  const limits = limitsInForce(calendar);
  const others = [
    ...limitsOn(limits).filter(({ required, unit }) => !required && unit !== 'switch'),
    ...TIME_RULE_KEYS.filter((key) => limits[key] !== null),
  ];
  const own = calendar.rules.filter((rule) => rule.enabled);
  const inForce = [
    counted(limits.maxTradesPerDay, 'trade'),
    limits.firstLossEndsDay && 'first loss',
    others.length > 0 && counted(others.length, 'other limit'),
    own.length > 0 && counted(own.length, 'checklist rule'),
    calendar.profile.strict && 'strict mode',
  ];
  const waiting = calendar.pending ? `.\nChanges wait for ${nextDayStart}.` : '';
  return withWholeCounts(inForce.filter(Boolean).join(', ')) + waiting;
}

export const summariseApps = (count: number): string =>
  count > 0 ? counted(count, 'app') : 'None yet';

/** "Weekdays at 08:30, and 2 more" */
export function summariseReminders(reminders: Reminder[], region: Region): string {
  const [first, ...others] = reminders.filter((reminder) => reminder.enabled);
  if (!first) return reminders.length > 0 ? 'All switched off' : 'None yet';
  return describeTiming(first, region) + (others.length > 0 ? `, and ${others.length} more` : '');
}
